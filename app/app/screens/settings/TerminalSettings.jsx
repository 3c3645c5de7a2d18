import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { chooseTerminal, chosenTerminal } from '../../data/cards/terminalChoice';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Chips from '../../components/Chips';
import Notice from '../../components/Notice';
import Section from '../../components/Section';

const TerminalSettings = () => {
  const { t } = useTranslation();
  const data = useData();
  const store = useSession((session) => session.store);
  const chosen = useLocalQuery(['terminal', store.terminalIds], () => chosenTerminal(data.db, store), [
    'terminal',
  ]);
  const { run: handleChoose } = useAction((terminalId) => chooseTerminal(data, terminalId));

  return (
    <Section title={t('cards.settings.title')}>
      <Text className="text-base text-muted">{t(`cards.settings.modes.${store.cardMode}`)}</Text>
      {store.cardMode === 'linked' && (
        <>
          <Text className="text-sm font-semibold text-ink">{t('cards.settings.terminalId')}</Text>
          <Chips
            label={t('cards.settings.terminalId')}
            options={store.terminalIds.map((id) => ({ value: id, label: id }))}
            value={chosen.data}
            onChange={handleChoose}
          />
          {chosen.data === null && <Notice tone="warn" message={t('cards.settings.choose')} />}
          {store.demoTerminal && <Notice message={t('cards.settings.demo')} />}
        </>
      )}
    </Section>
  );
};

export default TerminalSettings;
