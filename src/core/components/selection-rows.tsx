import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { fixedColors, hues, radii, sizes, spacing } from '@/core/theme/tokens';

import { ListRow, type ListRowProps } from './list-row';

type RowContent = Omit<ListRowProps, 'onPress' | 'selection' | 'trailing'>;

interface SwitchRowProps extends RowContent {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row toggles, so the switch at its end only shows the state. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      selection={{ role: 'switch', isChecked: isOn }}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn ? styles.trackOn : { backgroundColor: colors.outline }]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

interface RadioRowProps extends RowContent {
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps) {
  const { colors } = useTheme();
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      {...content}
      selection={{ role: 'radio', isChecked: isSelected }}
      onPress={onSelect}
      trailing={<Mark color={isSelected ? colors.accent : colors.outline} size={sizes.iconLarge} />}
    />
  );
}

const THUMB_SIZE = 26;

const styles = StyleSheet.create({
  track: { width: 2 * THUMB_SIZE, padding: spacing.xxs, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end', backgroundColor: hues.blue },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: fixedColors.white,
  },
});
