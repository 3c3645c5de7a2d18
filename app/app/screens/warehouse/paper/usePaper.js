import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../../../rules/index.js';
import { printPage } from '../../../devices/printer/printPage';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';

/** An action that opens the system's print dialog on `draw({ t, format, data, store }, subject)`. */
export const usePaper = (draw) => {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useData();
  return useAction(async (subject) => {
    const html = await draw({ t, format, data, store: data.store() }, subject);
    await printPage(html).catch((error) => {
      throw new Refusal('print_failed', error.message);
    });
  });
};
