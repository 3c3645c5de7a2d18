import { useFocusEffect, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useSession } from '../hooks/useData';
import { useFormat } from '../hooks/useFormat';
import IconButton from './IconButton';
import SyncBadge from './SyncBadge';
import { leaveToastBehind } from './toast';
import ToastHost from './ToastHost';
import { TONES } from './tones';

// Like the platforms' own bars, the header grows little with large text, to leave the room to the content.
const HEADER_SCALE = 1.2;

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

/**
 * A header, a body and a footer that stays in view. `badge={false}` leaves out the sync badge and the
 * warning of a session's end.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  scroll = false,
  wide = false,
  badge = true,
  toastClassName = '',
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const first = useNavigationState((state) => state.routes[0].key === key);
  const column = `w-full self-center ${wide ? '' : 'max-w-column'}`;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useFocusEffect(leaveToastBehind);

  return (
    <View className="flex-1 bg-surface">
      <View className={`min-h-14 flex-row items-center border-b border-line pr-2 ${first ? 'pl-4' : 'pl-1'}`}>
        {!first && (
          <IconButton testID="back" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View className="min-w-20 flex-1 py-1.5">
          <Text
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_SCALE}
            className="text-[20px] font-bold leading-[24px] text-ink"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_SCALE}
              className="text-[14px] leading-[20px] text-muted"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge && <SyncBadge maxScale={HEADER_SCALE} />}
        {actions}
      </View>
      {badge && <SessionWarning maxScale={HEADER_SCALE} />}
      <View className="flex-1">
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerClassName={`grow gap-4 p-4 ${column}`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        <ToastHost className={`absolute bottom-3 left-4 right-4 ${toastClassName}`} />
      </View>
      {footer ? (
        <View className="border-t border-line">
          <View className={`gap-2 px-4 py-3 ${column}`}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
};

export default Screen;
