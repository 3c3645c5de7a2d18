import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { summarize } from '../../data/history/summary.js';
import { useIsManager } from '../../hooks/useData';
import { useWide } from '../../hooks/useLayout';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import EntryList from './EntryList';
import HistoryExport from './HistoryExport';
import ListHeading from './ListHeading';
import SaleDetail from './SaleDetail';
import SaleFinder from './SaleFinder';
import SummaryPane from './SummaryPane';
import { useEntries } from './useEntries';
import { useHistoryFilter } from './useHistoryFilter';

/** What a filter adds up to. A search's totals may take a pass over every sale, so they let its list go first. */
const useSummary = (filter, isListed) => {
  const read = (data, signal) => summarize(data, filter, signal);
  const query = useLocalQuery(['historySummary', filter], read, ['ledger', 'refunds'], {
    abortable: true,
    placeholderData: keepPreviousData,
    enabled: !filter.search || isListed,
  });
  return { summary: query.data, isAdding: Boolean(filter.search) && query.isPlaceholderData };
};

/** The list under its `finder`, and on a tablet a second pane with the open sale or the summary. */
const HistoryPanes = ({ choices, wide, finder, openId, onOpen, onClose }) => {
  const listed = useEntries(choices.filter);
  const { summary, isAdding } = useSummary(choices.filter, listed.isCurrent);
  // Drawn together, so that the rows are measured once and the takings never push them down.
  const isRead = Boolean(listed.entries && summary);
  const paneSummary = useDeferredValue(wide && isRead ? summary : null);

  return (
    <View className="flex-1 flex-row">
      <View className={wide ? 'w-[44%] min-w-[360px] border-r border-line' : 'flex-1'}>
        {finder}
        {isRead && (
          <EntryList
            choices={choices}
            listed={listed}
            heading={
              <ListHeading choices={choices} summary={summary} isAdding={isAdding} withChart={!wide} />
            }
            selectedId={openId}
            onOpen={onOpen}
          />
        )}
      </View>
      {wide && (
        <View className={`flex-1 ${openId ? '' : 'bg-ground'}`}>
          {openId && <SaleDetail key={openId} saleId={openId} onClose={onClose} />}
          {!openId && paneSummary && <SummaryPane summary={paneSummary} />}
        </View>
      )}
    </View>
  );
};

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
