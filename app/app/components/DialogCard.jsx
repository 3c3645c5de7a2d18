import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { LayerContext, useOpenLayers } from '../hooks/useIsFront';
import { useLargeText, useSideways } from '../hooks/useLayout';
import IconButton from './IconButton';
import SafeFrame from './SafeFrame';
import { useToast } from './toast';
import ToastHost from './ToastHost';

// A browser fades by CSS instead: there, each frame of this would be a React render, in the way of the next scan.
const FADES_NATIVELY = Platform.OS !== 'web';
const FADE = { toValue: 1, duration: 120, useNativeDriver: true };
const RAISED = { boxShadow: '0 8px 24px rgba(28, 25, 23, 0.25)', outlineStyle: 'solid', outlineWidth: 0 };

// The card takes a browser's first focus. On the close button, a reader's Enter would shut the dialog.
const FIRST_FOCUS = Platform.select({ web: { tabIndex: -1 } });

// In a lower window, a keypad that stayed in view would leave no room for what it is about.
const PINS_KEYPAD_FROM = 560;

const useKeypadPlace = () => {
  const { height } = useWindowDimensions();
  if (useSideways()) return 'beside';
  return height >= PINS_KEYPAD_FROM ? 'pinned' : 'inline';
};

const DialogCard = ({
  title,
  subtitle,
  onClose,
  footer,
  readout,
  keypad,
  wide,
  tall,
  rows,
  scroll,
  children,
}) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const layer = useContext(LayerContext);
  // Stacked dialogs share one scrim and show one card.
  const lowest = useOpenLayers(({ layers }) => layers.every((other) => other >= layer));
  const covered = useOpenLayers(({ layers }) => layers.some((other) => other > layer));
  const hasToast = useToast(({ current }) => Boolean(current)) && !covered;
  const keypadPlace = useKeypadPlace();
  const place = keypad ? keypadPlace : null;
  const [opacity] = useState(() => new Animated.Value(FADES_NATIVELY ? 0 : 1));
  useEffect(() => {
    if (FADES_NATIVELY) Animated.timing(opacity, FADE).start();
  }, [opacity]);

  // Only the card fades. A scrim that did would blink whenever one dialog gives way to the next.
  return (
    <SafeFrame className={lowest ? 'bg-ink/40' : 'bg-transparent'}>
      <Animated.View style={{ flex: 1, opacity }}>
        <View className="flex-1 items-center justify-center p-2 web:animate-fade-in">
          <ToastHost className="min-h-20 w-full justify-end px-2 pb-2" />
          <View
            {...FIRST_FOCUS}
            style={RAISED}
            className={`max-h-full w-full shrink rounded-dialog bg-surface ${wide || place === 'beside' ? 'max-w-column' : 'max-w-md'} ${tall || place === 'beside' ? 'h-[680px]' : ''} ${place === 'beside' ? 'pr-72' : ''} ${covered ? 'opacity-0' : 'opacity-100'}`}
          >
            <View className="min-h-14 flex-row items-center pl-4 pr-1">
              <View className="flex-1 pb-2 pr-1 pt-3">
                <Text
                  role="heading"
                  aria-level={2}
                  numberOfLines={3}
                  className={`font-bold text-ink ${largeText ? 'text-sm leading-4' : 'text-xl leading-6'}`}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text numberOfLines={2} className={`text-muted ${largeText ? 'text-xs' : 'text-sm'}`}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {onClose && (
                <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
              )}
            </View>
            {scroll ? (
              <ScrollView
                className="shrink grow"
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={`${rows ? '' : 'gap-3 px-4'} ${place === 'pinned' ? '' : 'pb-4'}`}
              >
                {children}
                {place !== 'pinned' && readout}
                {place === 'inline' && keypad}
              </ScrollView>
            ) : (
              <View className="shrink">{children}</View>
            )}
            {place === 'pinned' && (
              <View className="gap-2 px-4 py-2">
                {readout}
                {keypad}
              </View>
            )}
            {place === 'beside' && (
              <View className="absolute bottom-0 right-0 top-0 w-72 justify-center border-l border-line px-4">
                {keypad}
              </View>
            )}
            {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
          </View>
          {/* As high as a toast, so that the card moves for one only when it has to. */}
          {hasToast && <View className="h-20 shrink-[1000]" />}
        </View>
      </Animated.View>
    </SafeFrame>
  );
};

export default DialogCard;
