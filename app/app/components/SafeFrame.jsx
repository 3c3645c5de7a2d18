import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL = { flex: 1 };

/** Fills the window, and keeps its children clear of the system bars and of the keyboard. */
const SafeFrame = ({ className, children }) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${className}`}>
      {/* The keyboard covers the home bar, so the room kept for that bar is given back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
        <View
          style={{ flex: 1, paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

export default SafeFrame;
