import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { isZero, TENDERS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import FigureRow from '../../components/FigureRow';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import ServerNotice from '../../components/ServerNotice';
import { saveFile } from '../../devices/saveFile';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import ExportDialog from '../../modals/ExportDialog';
import TillReport from '../../modals/receipt/TillReport';
import HourChart from '../history/HourChart';
import { useManaged } from '../manage/kit';
import DayChart from './DayChart';
import { COLUMN_KINDS } from './reports.js';
import { toCsv } from './toCsv.js';

const Summary = ({ table, report, days }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = table.figures?.(report) ?? [];
  return (
    <View testID="report-figures" className="gap-1">
      {figures.map(([name, amount], place) => (
        <FigureRow
          key={name}
          label={t(`reports.figures.${name}`)}
          value={format.money(amount, report.currency)}
          strong={place === figures.length - 1}
        />
      ))}
      {table.id === 'days' && report.days.length > 0 && (
        <DayChart rows={report.days} {...days} spell={format.date} />
      )}
      {table.id === 'hours' && report.hours.length > 0 && (
        <HourChart
          tall
          currency={report.currency}
          hours={report.hours.map(({ hour, total }) => ({ hour, takings: total }))}
        />
      )}
    </View>
  );
};

const Row = ({ table, columns: [first, ...others], currency, row, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const spellers = {
    text: String,
    day: format.date,
    rate: format.percent,
    number: (qty) => format.qty(qty, row.unit),
  };
  const spell = (name) => spellers[COLUMN_KINDS[name]]?.(row[name]) ?? format.money(row[name], currency);
  const isWords = (name) => ['text', 'day'].includes(COLUMN_KINDS[name]);
  const details = others
    .filter((name) => name !== table.value && !table.fileOnly?.includes(name) && !TENDERS.includes(name))
    .filter((name) => row[name] != null && !(table.hidesZeros && !isWords(name) && isZero(row[name])))
    .map((name) =>
      isWords(name)
        ? spell(name)
        : t('reports.cell', { name: t(`reports.columns.${name}`), value: spell(name) }),
    );
  return (
    <ListRow
      testID="report-row"
      title={spell(first)}
      subtitle={details.join(' · ')}
      value={spell(table.value)}
      mark={onPress && 'chevron-right'}
      onPress={onPress}
    />
  );
};

/** One of `REPORTS` for the chosen `days` and `scope`, with its export. */
const Report = ({ table, days, scope, filters }) => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const stores = useSession((session) => session.stores);
  const [isExporting, setExporting] = useState(false);
  const [closing, setClosing] = useState(null);
  const [url, params] = [`/reports/${table.route}`, { ...scope.params, ...days }];
  const source = useManaged(url, params);
  const report = source.data;
  const storeName = (id) => stores.find((store) => store.id === id)?.name ?? id;
  const columns = report && table.columns(report);

  const openClosing = useAction(async ({ storeId, id }) => {
    const ofStore = `/stores/${encodeURIComponent(storeId)}/closings`;
    setClosing((await data.api({ url: ofStore, params: { closingId: id } })).closings[0]);
  });

  const save = useAction(async (language) => {
    const whole = table.fileParams
      ? await data.api({ url, params: { ...params, ...table.fileParams } })
      : report;
    const text = toCsv(table, whole, { language, t: i18n.getFixedT(language), storeName });
    const parts = [t(`reports.titles.${table.id}`), scope.store?.id ?? report.currency, days?.from, days?.to];
    await saveFile({ name: `${parts.filter(Boolean).join('_')}.csv`, text, mimeType: 'text/csv' });
    setExporting(false);
  });

  const header = (
    <View className="border-b border-line">
      <View className="gap-3 p-4">
        {filters}
        {report && <Summary table={table} report={report} days={days} />}
        <Text className="text-sm text-muted">{t(`reports.notes.${table.id}`)}</Text>
      </View>
      <ServerNotice source={source} offlineMessage={t('manage.needsNetwork')} />
    </View>
  );

  const renderRow = ({ item }) => (
    <Row
      {...{ table, columns, row: item, currency: item.currency ?? report.currency }}
      onPress={table.id === 'closings' ? () => openClosing.run(item) : undefined}
    />
  );

  return (
    <>
      <LongList
        data={report && table.rows(report, { t, storeName })}
        keyExtractor={(_, place) => String(place)}
        loading={source.loading}
        ListHeaderComponent={header}
        renderItem={renderRow}
        empty={report ? <EmptyState title={t(days ? 'reports.emptyPeriod' : 'common.nothingYet')} /> : null}
      />
      <View className="border-t border-line px-4 py-3">
        <ActionButton
          icon="file-download"
          label={t('history.export.title')}
          disabled={!report}
          onPress={() => setExporting(true)}
        />
      </View>
      {isExporting && (
        <ExportDialog message={t('reports.whichExcel')} save={save} onClose={() => setExporting(false)} />
      )}
      {closing && <TillReport duplicate report={closing} onClose={() => setClosing(null)} />}
    </>
  );
};

export default Report;
