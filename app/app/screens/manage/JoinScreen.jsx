import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { getServerUrl } from '../../devices/server';

const OWN_MACHINE = /^\w+:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/i;

/** The server's address as a QR code. It holds no secret: whoever scans it still signs in. */
const JoinScreen = () => {
  const { t } = useTranslation();
  const address = getServerUrl();
  return (
    <Screen title={t('manage.rows.Join.title')} scroll>
      {OWN_MACHINE.test(address) && <Notice tone="warn" message={t('manage.join.ownMachine')} />}
      <Text className="text-base text-ink">{t('manage.join.steps')}</Text>
      <View role="img" aria-label={t('manage.join.code')} className="items-center">
        <QRCode value={address} size={240} quietZone={16} />
      </View>
      <Text selectable className="text-center text-row font-bold text-ink">
        {address}
      </Text>
    </Screen>
  );
};

export default JoinScreen;
