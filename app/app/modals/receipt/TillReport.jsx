import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import { tillReport } from './tillReport';
import Dialog from '../../components/Dialog';
import DocumentView from './DocumentView';
import { useData, useSession } from '../../hooks/useData';
import { usePrinter } from '../../hooks/usePrinter';

const TillReport = ({ report, duplicate, blind, onClose }) => {
  const { t, i18n } = useTranslation();
  const { tillCode } = useData();
  const store = useSession(
    (session) => session.stores.find(({ id }) => id === report.storeId) ?? session.store,
  );
  const printer = usePrinter();
  const document = tillReport(report, { store, tillCode, language: i18n.language, t, duplicate, blind });

  const footer = (
    <ActionButton
      icon="print"
      label={t('receipts.print')}
      busy={printer.busy}
      onPress={() => printer.printDocument(document)}
    />
  );

  return (
    <Dialog title={document.title} footer={footer} onClose={onClose}>
      <DocumentView document={document} />
    </Dialog>
  );
};

export default TillReport;
