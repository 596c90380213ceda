import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

interface StatusPillProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly isCaution?: boolean;
  readonly onPress?: () => void;
}

/** A standing condition, shown over the map under the instruments. It makes no sound. */
export function StatusPill({ icon: Icon, label, isCaution = false, onPress }: StatusPillProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isCaution ? fixedColors.black : colors.text;
  const pill = (
    <Row gap="xs" role="status" style={[styles.pill, isCaution && styles.caution]}>
      <Icon color={color} size={sizes.iconSmall} />
      <AppText variant="tag" maxFontSizeMultiplier={1.2} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={label} hitSlop={spacing.md} onPress={onPress}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.instrumentBorder,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  caution: { backgroundColor: fixedColors.cautionFill },
  label: { flexShrink: 1 },
}));
