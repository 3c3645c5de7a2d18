import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import FigureRow from '../../components/FigureRow';
import LanguageSwitch from '../../components/LanguageSwitch';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { getServerUrl } from '../../devices/server';
import { useData, useIsManager, useSession } from '../../hooks/useData';
import ChangePin from './ChangePin';
import PrinterSettings from './PrinterSettings';
import PrivacySettings from './PrivacySettings';
import ReaderSettings from './ReaderSettings';
import TerminalSettings from './TerminalSettings';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const { user, staff } = useSession((session) => session);
  const isManager = useIsManager();
  const [changingPin, setChangingPin] = useState(false);
  const hasPin = staff.some((person) => person.id === user.id && person.hasPin);

  return (
    <Screen title={t('home.modules.Settings')} scroll>
      <View className="gap-6">
        <Section title={t('settings.language')}>
          <LanguageSwitch />
        </Section>
        <PrinterSettings />
        <ReaderSettings />
        <TerminalSettings />
        {isManager && (
          <Section title={t('settings.pin.title')}>
            <Text className="text-base text-muted">
              {hasPin ? t('settings.pin.isSet') : t('settings.pin.isMissing')}
            </Text>
            <ActionButton
              variant="secondary"
              icon="password"
              label={hasPin ? t('settings.pin.change') : t('settings.pin.set')}
              onPress={() => setChangingPin(true)}
            />
          </Section>
        )}
        <PrivacySettings />
        <Section title={t('settings.device')}>
          <FigureRow label={t('settings.tillCode')} value={data.tillCode} />
          <FigureRow label={t('signIn.server')} value={getServerUrl()} />
          {isManager && (
            <ActionButton
              variant="secondary"
              icon="devices"
              label={t('devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
          )}
        </Section>
      </View>
      {changingPin && <ChangePin onClose={() => setChangingPin(false)} />}
    </Screen>
  );
};

export default SettingsScreen;
