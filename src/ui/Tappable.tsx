import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { tint } from './tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed and shows it. A long press is also a screen-reader action. */
export function Tappable({ style, onLongPress, onPressOut, disabled, ...rest }: TappableProps) {
  const { colors } = useTheme();
  // NativeWind drops a Pressable's style function on phones, so the state is kept here.
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
      onLongPress={onLongPress}
      {...(onLongPress && {
        accessibilityActions: [{ name: 'longpress', label: 'More actions' }],
        onAccessibilityAction: () => (onLongPress as () => void)(),
      })}
      style={[style, pressed && { backgroundColor: tint(colors.dim, 0.18) }]}
      {...rest}
    />
  );
}
