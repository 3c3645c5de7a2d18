import { toast } from '../components/toast';
import { openDrawer, print } from '../devices/printer/printer';
import { usePreferences } from '../preferences';
import { useAction } from './useAction';

/**
 * This device's printer. `printDocument(document, { drawer })` resolves with whether it printed and never rejects:
 * a fault is shown as a toast, or handed to `onFault`.
 */
export const usePrinter = ({ onFault } = {}) => {
  const printer = usePreferences((preferences) => preferences.printer);
  const onError = (error, text) => (onFault ? onFault(error) : toast(text, { tone: 'bad' }));

  const kick = useAction(() => openDrawer(printer), { onError });
  const { run, busy } = useAction(
    async (document, { drawer } = {}) => {
      if (drawer) await openDrawer(printer);
      return print(printer, document);
    },
    { onError },
  );

  return {
    printer,
    busy,
    printDocument: async (document, options) => Boolean(await run(document, options)),
    openDrawer: kick.run,
  };
};
