import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { AppText } from '@/core/components/app-text';
import type { IconComponent } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

interface PickerButtonProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly value: string;
  readonly onPress: () => void;
}

export function PickerButton({ icon: Icon, label, value, onPress }: PickerButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <Icon color={colors.accent} size={sizes.icon} />
      <AppText variant="label" numberOfLines={2} style={styles.value}>
        {value}
      </AppText>
      <ChevronDown color={colors.outline} size={sizes.iconSmall} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));
