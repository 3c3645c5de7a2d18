import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useIsManager } from '../../hooks/useData';
import { useWide } from '../../hooks/useLayout';
import HistoryExport from './HistoryExport';
import HistoryPanes from './HistoryPanes';
import SaleFinder from './SaleFinder';
import { useHistoryFilter } from './useHistoryFilter';

const SalesHistoryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const wide = useWide();
  const isManager = useIsManager();
  const choices = useHistoryFilter();
  const [openId, setOpenId] = useState(null);
  const [exporting, setExporting] = useState(false);

  const handleOpen = useCallback(
    (saleId) => (wide ? setOpenId(saleId) : navigation.navigate('SaleDetail', { saleId })),
    [wide, navigation],
  );

  const actions = isManager && (
    <IconButton icon="file-download" label={t('history.export.title')} onPress={() => setExporting(true)} />
  );
  return (
    <Screen wide title={t('history.title')} actions={actions}>
      <HistoryPanes
        choices={choices}
        wide={wide}
        finder={<SaleFinder choices={choices} onOpen={handleOpen} />}
        openId={wide ? openId : null}
        onOpen={handleOpen}
        onClose={() => setOpenId(null)}
      />
      {exporting && <HistoryExport filter={choices.filter} onClose={() => setExporting(false)} />}
    </Screen>
  );
};

export default SalesHistoryScreen;
