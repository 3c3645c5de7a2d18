import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import FigureRow from '../../components/FigureRow';
import LongList from '../../components/LongList';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { toast } from '../../components/toast';
import { countQueue, listQueue, resolveItem, retryItems } from '../../data/outbox/queue.js';
import { useAction } from '../../hooks/useAction';
import { useData, useIsManager, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Confirm from '../../modals/Confirm';
import OtherServerNotice from '../signIn/OtherServerNotice';
import ErpFailures from './ErpFailures';
import QueueRow from './QueueRow';

const ResolveItem = ({ itemId, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const [note, setNote] = useState('');

  const handleConfirm = async () => {
    await resolveItem(data, itemId, note.trim());
    toast(t('sync.resolved'));
    onClose();
  };

  return (
    <Confirm
      danger
      title={t('sync.resolveTitle')}
      message={t('sync.resolveMessage')}
      confirmLabel={t('sync.resolve')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TextField label={t('sync.note')} value={note} maxLength={LIMITS.reasonLength} onChangeText={setNote} />
    </Confirm>
  );
};

const SyncCenterScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const isManager = useIsManager();
  const { online, otherServerId, pending, failed, lastSyncAt, error } = useSync((sync) => sync);
  const queue = useLocalQuery(['queue'], listQueue, ['outbox']);
  const [resolvingId, setResolvingId] = useState(null);

  const retry = useAction(async (ids) => {
    await retryItems(data, ids);
    const synced = await data.sync.once();
    // A sync leaves alone what this user may not send.
    const left = await countQueue(data.db);
    const passed = synced && left.pending + left.failed === 0;
    toast(passed ? t('sync.passed') : t('sync.notPassed'), { tone: passed ? 'ok' : 'warn' });
  });

  const header = (
    <View className="gap-2 border-b border-line p-4">
      {otherServerId && <OtherServerNotice />}
      {!online && !otherServerId && (
        <Notice tone="warn" title={t('sync.offline')} message={t('sync.offlineMessage')} />
      )}
      {online && error && <ErrorNotice error={{ code: error }} />}
      <FigureRow label={t('sync.last')} value={lastSyncAt ? format.dateTime(lastSyncAt) : t('sync.never')} />
      <FigureRow label={t('sync.waiting')} value={format.qty(pending)} />
      <FigureRow label={t('sync.inError')} value={format.qty(failed)} />
      <ErpFailures />
    </View>
  );

  const renderItem = ({ item }) => (
    <QueueRow
      item={item}
      canResolve={isManager}
      onRetry={() => retry.run([item.id])}
      onResolve={() => setResolvingId(item.id)}
    />
  );

  return (
    <Screen
      title={t('home.modules.SyncCenter')}
      badge={false}
      footer={
        <ActionButton
          icon="sync"
          label={failed > 0 ? t('sync.retryAll') : t('sync.now')}
          busy={retry.busy}
          onPress={retry.run}
        />
      }
    >
      <LongList
        data={queue.data}
        loading={queue.isPending}
        renderItem={renderItem}
        ListHeaderComponent={header}
        empty={<EmptyState icon="cloud-done" message={t('sync.empty')} />}
      />
      {resolvingId && <ResolveItem itemId={resolvingId} onClose={() => setResolvingId(null)} />}
    </Screen>
  );
};

export default SyncCenterScreen;
