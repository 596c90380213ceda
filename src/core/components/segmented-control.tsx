import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { OptionGroupProps } from './option';
import { Touchable } from './touchable';

/** A choice among two to four short options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xxs,
  },
  selected: { backgroundColor: colors.accent },
  selectedLabel: { color: colors.onAccent },
}));
