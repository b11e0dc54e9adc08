import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export function Touchable({ style, ...props }: TouchableProps) {
  // NativeWind drops a function `style` on iOS and Android, so the state is kept here.
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED_STYLE]}
    />
  );
}
