import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Switch, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { fixedColors, hues, sizes } from '@/core/theme/tokens';

import { ListRow, type ListRowProps } from './list-row';

type RowContent = Omit<ListRowProps, 'onPress' | 'selection' | 'trailing'>;

interface SwitchRowProps extends RowContent {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row toggles, so the small switch need not be hit. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      selection={{ role: 'switch', isChecked: isOn }}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ true: hues.blue, false: colors.outline }}
            thumbColor={fixedColors.white}
          />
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
