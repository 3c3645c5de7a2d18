import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../components/ActionButton';
import ServerNotice from '../components/activity/ServerNotice';
import ListRow from '../components/ListRow';
import LongList from '../components/LongList';
import Screen from '../components/Screen';
import StatusBadge from '../components/StatusBadge';
import { tillCodeOf } from '../data/tillCode.js';
import { useAction } from '../hooks/useAction';
import { useData } from '../hooks/useData';
import { useFormat } from '../hooks/useFormat';
import { useServerPages } from '../hooks/useServerPages';
import Confirm from '../modals/Confirm';

const DevicesScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const devices = useServerPages('/devices', 'devices');
  const [revokingId, setRevokingId] = useState(null);

  const change = useAction(async (id, verb) => {
    await data.api({ method: 'POST', url: `/devices/${encodeURIComponent(id)}/${verb}` });
    await devices.refetch();
    setRevokingId(null);
  });

  const actionFor = ({ id, revokedAt }) => {
    if (id === data.deviceId) return <StatusBadge label={t('settings.device')} />;
    return (
      <ActionButton
        variant="secondary"
        label={revokedAt ? t('devices.reinstate') : t('devices.revoke')}
        disabled={!devices.online}
        onPress={() => (revokedAt ? change.run(id, 'reinstate') : setRevokingId(id))}
      />
    );
  };

  const renderDevice = ({ item }) => (
    <ListRow
      title={tillCodeOf(item.id)}
      subtitle={t('devices.lastSignIn', { name: item.userName, when: format.dateTime(item.signedInAt) })}
      trailing={actionFor(item)}
    >
      {item.revokedAt && <StatusBadge tone="bad" label={t('devices.revoked')} />}
    </ListRow>
  );

  return (
    <Screen title={t('devices.title')}>
      <LongList
        data={devices.rows}
        loading={devices.loading}
        renderItem={renderDevice}
        ListHeaderComponent={<ServerNotice source={devices} offlineMessage={t('devices.offline')} />}
        empty={null}
      />
      {revokingId && (
        <Confirm
          danger
          title={t('devices.revokeTitle', { code: tillCodeOf(revokingId) })}
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revoke')}
          onConfirm={() => change.run(revokingId, 'revoke')}
          onCancel={() => setRevokingId(null)}
        />
      )}
    </Screen>
  );
};

export default DevicesScreen;
