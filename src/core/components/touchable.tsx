import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { motion } from '@/core/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that fades while pressed and when disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: motion.pressedOpacity },
        disabled && { opacity: motion.disabledOpacity },
      ]}
    />
  );
}
