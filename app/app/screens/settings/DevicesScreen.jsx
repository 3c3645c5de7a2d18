import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ServerNotice from '../../components/ServerNotice';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import Screen from '../../components/Screen';
import StatusBadge from '../../components/StatusBadge';
import { tillCodeOf } from '../../data/ids.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useServerPages } from '../../hooks/useServerPages';
import Confirm from '../../modals/Confirm';

const STANDINGS = {
  revoked: { tone: 'bad', label: 'devices.revoked', verbs: ['reinstate'] },
  trusted: { tone: 'ok', label: 'devices.trusted', verbs: ['distrust', 'revoke'] },
  untrusted: { tone: 'warn', label: 'devices.untrusted', verbs: ['trust', 'revoke'] },
};
const CONFIRMED = ['trust', 'revoke'];

const standingOf = ({ revokedAt, trusted }) => {
  if (revokedAt) return 'revoked';
  return trusted ? 'trusted' : 'untrusted';
};

const DevicesScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const devices = useServerPages('/devices', 'devices');
  const [asking, setAsking] = useState(null);

  const change = useAction(async (id, verb) => {
    await data.api({ method: 'POST', url: `/devices/${encodeURIComponent(id)}/${verb}` });
    await devices.refetch();
    setAsking(null);
  });

  const buttonFor = (id, verb) => (
    <ActionButton
      key={verb}
      variant="secondary"
      label={t(`devices.${verb}`)}
      disabled={!devices.online}
      onPress={() => (CONFIRMED.includes(verb) ? setAsking({ id, verb }) : change.run(id, verb))}
    />
  );

  const renderDevice = ({ item }) => {
    const isOwn = item.id === data.deviceId;
    const { tone, label, verbs } = STANDINGS[standingOf(item)];
    return (
      <ListRow
        testID="device"
        title={tillCodeOf(item.id)}
        subtitle={t('devices.lastSignIn', { name: item.userName, when: format.dateTime(item.signedInAt) })}
      >
        <View className="flex-row flex-wrap gap-2 py-1">
          <StatusBadge tone={tone} label={t(label)} />
          {isOwn && <StatusBadge label={t('settings.device')} />}
        </View>
        <View className="flex-row flex-wrap gap-2 pb-1">
          {verbs.filter((verb) => !isOwn || verb !== 'revoke').map((verb) => buttonFor(item.id, verb))}
        </View>
      </ListRow>
    );
  };

  return (
    <Screen title={t('devices.title')}>
      <LongList
        data={devices.rows}
        loading={devices.loading}
        renderItem={renderDevice}
        ListHeaderComponent={<ServerNotice source={devices} offlineMessage={t('devices.offline')} />}
        empty={null}
      />
      {asking && (
        <Confirm
          danger={asking.verb === 'revoke'}
          title={t(`devices.${asking.verb}Title`, { code: tillCodeOf(asking.id) })}
          message={t(`devices.${asking.verb}Message`)}
          confirmLabel={t(`devices.${asking.verb}`)}
          onConfirm={() => change.run(asking.id, asking.verb)}
          onCancel={() => setAsking(null)}
        />
      )}
    </Screen>
  );
};

export default DevicesScreen;
