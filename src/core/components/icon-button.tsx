import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { radii, sizes } from '@/core/theme/tokens';

import type { IconComponent } from './icon';
import { Touchable } from './touchable';

const ICON_SIZES = { ground: sizes.icon, flight: sizes.iconFlight };

/** `flight` makes the icon buttons below it large enough for a glove. */
export const IconButtonSizeContext = createContext<keyof typeof ICON_SIZES>('ground');

interface IconButtonProps {
  readonly icon: IconComponent;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  /** `floating` stands on a map. */
  readonly variant?: 'neutral' | 'primary' | 'floating';
  readonly disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'neutral',
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const size = use(IconButtonSizeContext);
  const fill = {
    neutral: { backgroundColor: colors.fill },
    primary: { backgroundColor: colors.accent },
    floating: { backgroundColor: colors.surface, boxShadow: colors.shadow },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, size === 'flight' && styles.flight, fill]}
    >
      <Icon color={variant === 'primary' ? colors.onAccent : colors.text} size={ICON_SIZES[size]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flight: { width: sizes.flightTarget, height: sizes.flightTarget },
});
