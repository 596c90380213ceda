import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, motion, radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { IconComponent } from './icon';

interface FlightButtonProps {
  readonly icon: IconComponent;
  /** Read by screen readers. */
  readonly label: string;
  /** One short word under the icon. */
  readonly caption?: string;
  readonly onPress: () => void;
  readonly variant?: 'neutral' | 'primary' | 'danger';
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** An opaque control for a gloved hand in sunlight. It inverts while pressed. */
export function FlightButton({
  icon: Icon,
  label,
  caption,
  onPress,
  variant = 'neutral',
  disabled,
  style,
}: FlightButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, ink } = {
    neutral: { fill: colors.surface, ink: colors.text },
    primary: { fill: colors.accent, ink: colors.onAccent },
    danger: { fill: fixedColors.warningFill, ink: fixedColors.white },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? ink : fill },
        disabled && styles.disabled,
        style,
      ]}
    >
      {({ pressed }) => (
        <>
          <Icon color={pressed ? fill : ink} size={caption ? sizes.iconLarge : sizes.iconFlight} />
          {caption && (
            <AppText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={{ color: pressed ? fill : ink }}
            >
              {caption}
            </AppText>
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: sizes.flightTarget,
    height: sizes.flightTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.panel,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.instrumentBorder,
    boxShadow: colors.shadow,
  },
  disabled: { opacity: motion.disabledOpacity },
}));
