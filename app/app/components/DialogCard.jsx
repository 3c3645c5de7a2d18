import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, Text, View } from 'react-native';
import { LayerContext, useOpenLayers } from '../hooks/useIsFront';
import { useLargeText } from '../hooks/useLargeText';
import { useSideways } from '../hooks/useSideways';
import IconButton from './IconButton';
import SafeFrame from './SafeFrame';
import ToastHost from './ToastHost';

// A browser fades by CSS instead: there, each frame of this would be a React render, in the way of the next scan.
const FADES_NATIVELY = Platform.OS !== 'web';
const FADE = { toValue: 1, duration: 120, useNativeDriver: true };
const RAISED = { boxShadow: '0 8px 24px rgba(28, 25, 23, 0.25)', outlineStyle: 'solid', outlineWidth: 0 };

// The card takes a browser's first focus. On the close button, a reader's Enter would shut the dialog.
const FIRST_FOCUS = Platform.select({ web: { tabIndex: -1 } });

const DialogCard = ({ title, subtitle, onClose, footer, keypad, wide, scroll, children }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const layer = useContext(LayerContext);
  // Stacked dialogs share one scrim and show one card.
  const lowest = useOpenLayers(({ layers }) => layers.every((other) => other >= layer));
  const covered = useOpenLayers(({ layers }) => layers.some((other) => other > layer));
  const keypadBeside = useSideways() && Boolean(keypad);
  const [opacity] = useState(() => new Animated.Value(FADES_NATIVELY ? 0 : 1));
  useEffect(() => {
    if (FADES_NATIVELY) Animated.timing(opacity, FADE).start();
  }, [opacity]);

  return (
    <Animated.View style={{ flex: 1, opacity }}>
      <SafeFrame className={`web:animate-fade-in ${lowest ? 'bg-ink/40' : 'bg-transparent'}`}>
        <View className="flex-1 items-center justify-center p-2">
          <View
            {...FIRST_FOCUS}
            style={RAISED}
            className={`max-h-full w-full rounded-dialog bg-surface ${wide || keypadBeside ? 'max-w-column' : 'max-w-md'} ${keypadBeside ? 'h-full pr-72' : ''} ${covered ? 'opacity-0' : 'opacity-100'}`}
          >
            <View className="min-h-14 flex-row items-center pl-4 pr-1">
              <View className="flex-1 py-2 pr-3">
                <Text
                  role="heading"
                  aria-level={2}
                  className={`font-bold leading-6 text-ink ${largeText ? 'text-base' : 'text-xl'}`}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text numberOfLines={2} className="text-sm text-muted">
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
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
                {!keypadBeside && keypad}
              </ScrollView>
            ) : (
              <View className="shrink">{children}</View>
            )}
            {keypadBeside && (
              <View className="absolute bottom-0 right-0 top-0 w-72 justify-center border-l border-line px-4">
                {keypad}
              </View>
            )}
            {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
          </View>
          <ToastHost className="top-2" />
        </View>
      </SafeFrame>
    </Animated.View>
  );
};

export default DialogCard;
