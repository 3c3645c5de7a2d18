import { Pressable, Text, View } from 'react-native';
import { useIsFront } from '../hooks/useIsFront';
import { useLargeText } from '../hooks/useLayout';
import { dismissToast, useToast } from './toast';

const GROUNDS = { ok: 'bg-ok', warn: 'bg-warn', bad: 'bg-bad' };

/** Shows the toast in whichever screen or dialog is in front. Taps pass through, except on its action. */
const ToastHost = ({ className }) => {
  const current = useToast((state) => state.current);
  const front = useIsFront();
  const largeText = useLargeText();
  if (!current || !front) return null;

  const handleAction = () => {
    dismissToast();
    current.onAction();
  };

  return (
    <View pointerEvents="box-none" className={`items-center ${className}`}>
      <View
        role="alert"
        pointerEvents={current.onAction ? 'auto' : 'none'}
        className={`min-h-12 w-full max-w-md rounded ${largeText ? 'items-end' : 'flex-row items-center'} ${GROUNDS[current.tone] ?? 'bg-ink'}`}
      >
        <Text
          numberOfLines={current.onAction ? 2 : undefined}
          className={`my-2 px-4 text-surface ${largeText ? 'w-full text-sm leading-4' : 'flex-1 text-base'}`}
        >
          {current.text}
        </Text>
        {current.onAction && (
          <Pressable
            role="button"
            onPress={handleAction}
            className="min-h-12 justify-center px-4 active:opacity-60"
          >
            <Text className="text-sm font-bold uppercase text-brand-soft underline">
              {current.actionLabel}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
};

export default ToastHost;
