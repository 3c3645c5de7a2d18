import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The open dialogs of a phone, by layer. Whole-number keys keep them in order, back to front. */
export const useOverlays = create(() => ({}));

/** Draws a screen with its open dialogs over it. A screen reader meets only the one in front. */
const OverlayHost = ({ children }) => {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const open = useOverlays();
  const overlays = focused ? Object.entries(open) : [];
  const covered = overlays.length > 0;

  useEffect(() => navigation.setOptions({ gestureEnabled: !covered }), [navigation, covered]);

  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={covered}>
        {children}
      </View>
      {overlays.map(([layer, overlay], index) => (
        <View
          key={layer}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
          className="absolute inset-0"
        >
          {overlay.children}
        </View>
      ))}
    </View>
  );
};

export default OverlayHost;
