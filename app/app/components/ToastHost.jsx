import { Pressable, Text, View } from 'react-native';
import { useIsFront } from '../hooks/useIsFront';
import { dismissToast, useToast } from './toast';

const GROUNDS = { ok: 'bg-ok', warn: 'bg-warn', bad: 'bg-bad' };

/** Shows the toast in whichever screen or dialog is in front. Taps pass through, except on its action. */
const ToastHost = ({ className }) => {
  const current = useToast((state) => state.current);
  const front = useIsFront();
  if (!current || !front) return null;

  const handleAction = () => {
    dismissToast();
    current.onAction();
  };

  return (
    <View pointerEvents="box-none" className={`absolute left-4 right-4 items-center ${className}`}>
      <View
        role="alert"
        pointerEvents={current.onAction ? 'auto' : 'none'}
        className={`min-h-12 w-full max-w-md flex-row items-center rounded ${GROUNDS[current.tone] ?? 'bg-ink'}`}
      >
        <Text className="flex-1 px-4 py-2 text-base text-surface">{current.text}</Text>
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
