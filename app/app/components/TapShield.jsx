import { View } from 'react-native';
import { noteTap, useShield } from './secondTap';

const handleTouchEnd = ({ nativeEvent }) => noteTap(nativeEvent.pageX, nativeEvent.pageY);

/** Wraps the whole app, to see where each tap lands and to draw the shield above every screen and dialog. */
const TapShield = ({ children }) => {
  const square = useShield((shield) => shield.square);
  return (
    <View testID="touch-area" className="flex-1" onTouchEnd={handleTouchEnd}>
      {children}
      {square && (
        <View
          testID="tap-shield"
          collapsable={false}
          className="absolute"
          style={square}
          onStartShouldSetResponder={() => true}
        />
      )}
    </View>
  );
};

export default TapShield;
