import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useSession } from '../hooks/useSession';
import { TONES } from './tones';

/** Shows through a session's last 12 hours. A strip rather than a notice, to leave the till its room. */
const SessionWarning = ({ maxScale }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const endsAt = useSession((session) => session.endsAt);
  if (!endsAt) return null;
  return (
    <Text
      role="status"
      maxFontSizeMultiplier={maxScale}
      className={`px-4 py-1.5 text-[14px] font-bold leading-[20px] ${TONES.warn.ground} ${TONES.warn.text}`}
    >
      {t('shell.sessionEnds', { when: format.dateTime(endsAt) })}
    </Text>
  );
};

export default SessionWarning;
