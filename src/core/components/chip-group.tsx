import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { OptionGroupProps } from './option';
import { Touchable } from './touchable';

/** A choice among many short options, scrolling sideways to the screen's edges. */
export function ChipGroup<Value>({ label, options, value, onChange }: OptionGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText variant="label" style={isSelected && styles.selectedLabel}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  selectedLabel: { color: colors.onAccent },
}));
