import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { type Unit, type UnitPreferences, unitPreferencesSchema } from '@/core/units/units';

import { useSetting } from '../../settings-context';

const MIN_CONTROL_WIDTH = 148;
const MIN_SEGMENT_WIDTH = 54;

/** The control wraps below the label when both do not fit on one line. */
export function UnitRow({ quantity }: { readonly quantity: keyof UnitPreferences }) {
  const [units, setUnits] = useSetting('units');
  const label = t(`settings.units.quantities.${quantity}`);
  const choices: readonly Unit[] = unitPreferencesSchema.shape[quantity].options;
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <AppText variant="headline">{label}</AppText>
      <View style={{ width: Math.max(MIN_CONTROL_WIDTH, choices.length * MIN_SEGMENT_WIDTH) }}>
        <SegmentedControl
          label={label}
          options={choices.map((value) => ({ value, label: t(`units.symbols.${value}`) }))}
          value={units[quantity]}
          onChange={(unit) => setUnits({ ...units, [quantity]: unit })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
