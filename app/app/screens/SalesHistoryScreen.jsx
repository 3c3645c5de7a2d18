import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCESS, hasRole } from '../../../rules/index.js';
import EntryList from '../components/history/EntryList';
import SaleDetail from '../components/history/SaleDetail';
import SaleFinder from '../components/history/SaleFinder';
import SummaryPane from '../components/history/SummaryPane';
import { useHistoryFilter } from '../components/history/useHistoryFilter';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { summarize } from '../data/history/summary.js';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useSession } from '../hooks/useSession';
import { useWide } from '../hooks/useWide';
import HistoryExport from '../modals/HistoryExport';

const SalesHistoryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const wide = useWide();
  const isManager = useSession(({ user }) => Boolean(user) && hasRole(user, ACCESS.management));
  const choices = useHistoryFilter();
  const { filter } = choices;
  const [openId, setOpenId] = useState(null);
  const [exporting, setExporting] = useState(false);
  const { data: summary } = useLocalQuery(
    ['historySummary', filter],
    (data) => summarize(data, filter),
    ['ledger'],
    {
      placeholderData: keepPreviousData,
    },
  );

  const handleOpen = useCallback(
    (saleId) => (wide ? setOpenId(saleId) : navigation.navigate('SaleDetail', { saleId })),
    [wide, navigation],
  );

  const actions = isManager && (
    <IconButton icon="file-download" label={t('history.export.title')} onPress={() => setExporting(true)} />
  );
  return (
    <Screen wide title={t('history.title')} actions={actions}>
      <View className="flex-1 flex-row">
        <View className={wide ? 'w-[44%] min-w-[360px] border-r border-line' : 'flex-1'}>
          <SaleFinder choices={choices} onOpen={handleOpen} />
          <EntryList
            choices={choices}
            summary={summary}
            withChart={!wide}
            selectedId={wide ? openId : null}
            onOpen={handleOpen}
          />
        </View>
        {wide && (
          <View className="flex-1">
            {openId && <SaleDetail key={openId} saleId={openId} onClose={() => setOpenId(null)} />}
            {!openId && summary && <SummaryPane summary={summary} />}
          </View>
        )}
      </View>
      {exporting && <HistoryExport filter={filter} onClose={() => setExporting(false)} />}
    </Screen>
  );
};

export default SalesHistoryScreen;
