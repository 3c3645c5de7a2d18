import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import LongList from '../../components/LongList';
import ServerNotice from '../../components/ServerNotice';
import { toast } from '../../components/toast';
import { markFlagSeen, readClosing, readLastEntry } from '../../data/activity/flags.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useServerPages } from '../../hooks/useServerPages';
import Confirm from '../../modals/Confirm';
import TillReport from '../../modals/receipt/TillReport';
import FlagRow, { isOnClosing } from './FlagRow';

const REFRESH_MS = 15_000;

const RECORD_SCREENS = {
  delivery: (deliveryId) => ['ReceivingDetail', { deliveryId }],
  count: (countId) => ['CountReview', { countId, ofStore: true }],
};

/** `onOpen` gets the flag's `id` with its `saleId`, or with an `entry` for a record that has no screen of its own. */
const FlagList = ({ date, unseen, openId, onOpen, onClear }) => {
  const { t } = useTranslation();
  const data = useData();
  const navigation = useNavigation();
  const flags = useServerPages('/flags', 'flags', { date, unseen }, REFRESH_MS);
  const [report, setReport] = useState(null);
  // Fixed when the question is asked, so that a flag that comes meanwhile stays unseen.
  const [asked, setAsked] = useState(null);
  const unseenCount = flags.firstPage?.unseenCount;

  const open = useAction(async (flag) => {
    const { id, saleId, entityType, entityId } = flag;
    if (saleId) return onOpen({ id, saleId });
    if (isOnClosing(flag)) return setReport(await readClosing(data, flag));
    if (RECORD_SCREENS[entityType]) return navigation.navigate(...RECORD_SCREENS[entityType](entityId));
    const entry = await readLastEntry(data, flag);
    return entry ? onOpen({ id, entry }) : toast(t('activity.noRecord'));
  });

  const markSeen = useAction(async (flag, options) => {
    await markFlagSeen(data, flag, options);
    await flags.refetch();
    setAsked(null);
  });

  const renderFlag = ({ item }) => (
    <FlagRow flag={item} selected={item.id === openId} onOpen={open.run} onSeen={markSeen.run} />
  );

  return (
    <>
      <LongList
        data={flags.rows}
        loading={flags.loading}
        renderItem={renderFlag}
        onEndReached={flags.loadMore}
        ListHeaderComponent={<ServerNotice source={flags} offlineMessage={t('activity.flagsOffline')} />}
        empty={
          flags.online && !flags.error ? (
            <EmptyState
              icon="flag"
              message={t(unseen ? 'activity.noUnseen' : 'activity.noFlags')}
              actionLabel={t('activity.clear')}
              onAction={onClear}
            />
          ) : null
        }
      />
      {unseen && !date && unseenCount > 1 && (
        <View className="border-t border-line px-4 py-3">
          <ActionButton
            variant="secondary"
            icon="done-all"
            label={t('activity.markAllSeen')}
            onPress={() => setAsked({ newest: flags.rows[0], count: unseenCount })}
          />
        </View>
      )}
      {asked && (
        <Confirm
          title={t('activity.markAllSeen')}
          message={t('activity.confirmAllSeen', { count: asked.count })}
          confirmLabel={t('activity.markAllSeen')}
          onConfirm={() => markSeen.run(asked.newest, { andEarlier: true })}
          onCancel={() => setAsked(null)}
        />
      )}
      {report && <TillReport duplicate report={report} onClose={() => setReport(null)} />}
    </>
  );
};

export default FlagList;
