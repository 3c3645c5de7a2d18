import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitText, LIMITS, readBarcode } from '../../../../../rules/index.js';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Notice from '../../../components/Notice';
import ServerNotice from '../../../components/ServerNotice';
import { askStore } from '../../../data/warehouse/lookup.js';
import { useSession } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useServerPages } from '../../../hooks/useServerPages';
import CodeScanner from '../CodeScanner';
import LotNotes from '../lots/LotNotes';
import { useServerQuery } from '../useServerQuery';

const LotRow = ({ line }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const elsewhere = useSession(({ store, stores }) =>
    line.storeId === store?.id ? null : stores.find(({ id }) => id === line.storeId)?.name,
  );
  const facts = [
    elsewhere,
    t(`moves.movements.${line.kind}`),
    line.reference,
    line.party,
    format.date(line.at),
  ];
  return (
    <ListRow
      testID="lot-line"
      title={line.name ?? t('warehouse.unknownItem')}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={format.qty(line.qty, line.unit)}
    >
      <LotNotes warns lots={[line]} />
    </ListRow>
  );
};

const LotList = ({ source, lines, emptyMessage, ...list }) => {
  const { t } = useTranslation();
  return (
    <LongList
      {...list}
      data={lines}
      loading={source.loading}
      renderItem={({ item }) => <LotRow line={item} />}
      ListHeaderComponent={<ServerNotice source={source} offlineMessage={t('lots.offline')} />}
      empty={source.online && !source.error ? <EmptyState icon="event" message={emptyMessage} /> : null}
    />
  );
};

export const Expiring = () => {
  const { t } = useTranslation();
  const source = useServerQuery(['expiring'], (data) => askStore(data, 'expiring'));
  return (
    <LotList
      source={source}
      lines={source.data?.lots}
      emptyMessage={t('lots.noneExpiring')}
      ListFooterComponent={source.data?.hasMore ? <Notice className="m-4" message={t('lots.more')} /> : null}
    />
  );
};

const LotTrace = ({ lot }) => {
  const { t } = useTranslation();
  const storeId = useSession((session) => session.store?.id);
  const source = useServerPages(`/stores/${encodeURIComponent(storeId)}/lots`, 'lots', { lot });
  return (
    <LotList
      source={source}
      lines={source.rows}
      emptyMessage={t('lots.none', { lot })}
      onEndReached={source.loadMore}
    />
  );
};

export const LotSearch = () => {
  const { t } = useTranslation();
  const [camera, setCamera] = useState(false);
  const [lot, setLot] = useState('');
  const handleCode = (text) => {
    const label = readBarcode(text);
    // A lot number that begins with 10 would read as GS1's field for a lot, so only a product's label is taken apart.
    setLot(fitText((label.gtin && label.lot) || text.trim(), LIMITS.codeLength));
  };
  return (
    <>
      <CodeScanner label={t('lots.search')} camera={camera} onCamera={setCamera} onCode={handleCode} />
      {lot ? (
        <LotTrace lot={lot} />
      ) : (
        <EmptyState icon="search" title={t('lots.search')} message={t('lots.searchHint')} />
      )}
    </>
  );
};
