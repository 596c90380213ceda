import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/core/theme/tokens';
import type { FormattedValue } from '@/core/units/formatter';

import { AppText, type TextColor } from './app-text';
import { Row } from './layout';
import { Touchable } from './touchable';

/** The width of a bold tabular digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

/** The cell of the instrument grid that a field is drawn in. */
export const DataFieldCellContext = createContext({ isPrimary: false, width: 110 });

interface DataFieldProps {
  /** A few letters, such as "MSL". */
  readonly label: string;
  /** The full name, for screen readers. */
  readonly name: string;
  readonly reading: FormattedValue;
  /** The source or the age. A small cell shows it in place of the unit. */
  readonly note?: string;
  readonly color?: TextColor;
  readonly onPress?: () => void;
}

/** One instrument. A long value shrinks to fit, and nothing else moves. */
export function DataField({ label, name, reading, note, color, onPress }: DataFieldProps) {
  const { isPrimary, width } = useContext(DataFieldCellContext);
  const variant = isPrimary ? 'instrumentLarge' : 'instrument';
  const fittingSize = (width - 2 * spacing.sm) / (reading.value.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(typography[variant].fontSize, Math.floor(fittingSize));
  const suffix = isPrimary && note ? `${reading.unit} · ${note}` : (note ?? reading.unit);
  const description = [`${name}: ${reading.text}`, note].filter(Boolean).join(', ');

  const content = (
    <>
      <Row gap="xs" justify="space-between">
        <AppText variant="label" color="secondary" allowFontScaling={false}>
          {label}
        </AppText>
        <AppText
          variant="detail"
          color={color ?? 'secondary'}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.suffix}
        >
          {suffix}
        </AppText>
      </Row>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {reading.value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={description} onPress={onPress} style={styles.field}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={description} style={styles.field}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  suffix: { flexShrink: 1 },
});
