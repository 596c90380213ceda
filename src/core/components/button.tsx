import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { fixedColors, radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { Touchable } from './touchable';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'primary' | 'secondary' | 'neutral' | 'destructive' | 'plain';
  /** `flight` is tall enough for a gloved hand. */
  readonly size?: 'regular' | 'flight';
  readonly icon?: IconComponent;
  readonly isBusy?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.accent, color: colors.onAccent },
    secondary: { backgroundColor: colors.accentSoft, color: colors.accent },
    neutral: { backgroundColor: colors.fill, color: colors.text },
    destructive: { backgroundColor: fixedColors.warningFill, color: fixedColors.white },
    plain: { backgroundColor: undefined, color: colors.accent },
  }[variant];
  const minHeight = size === 'flight' ? sizes.flightTarget : sizes.control;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor, minHeight }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon color={color} size={sizes.icon} />
      )}
      <AppText variant="headline" align="center" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
