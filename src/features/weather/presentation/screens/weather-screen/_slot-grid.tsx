import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { applyOpacity } from '@/core/theme/color-ramp';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, fonts, radii, sizes, spacing } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import { formatTime } from '@/core/units/time-format';

import { WindArrow } from '../../components/wind-arrow';
import type { SlotCell, SlotRow } from '../../slot-table';
import { getWindDirectionDeg } from '../../weather-format';
import { getSpeedColors } from '../../wind-chart';

const LABEL_WIDTH = 62;
const MARK_SIZE = 11;
const TINT_OPACITY = 0.22;
const MAX_FONT_SCALE = 1.15;

interface SlotGridProps {
  readonly hoursMs: readonly number[];
  readonly rows: readonly SlotRow[];
  readonly format: Formatter;
}

export function SlotGrid({ hoursMs, rows, format }: SlotGridProps) {
  const styles = useStyles();
  return (
    <Column gap="xxs">
      <Row aria-hidden gap="xxs" style={styles.header}>
        {hoursMs.map((hourMs) => (
          <Column key={hourMs} grow>
            <AppText variant="tag" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTime(hourMs)}
            </AppText>
          </Column>
        ))}
      </Row>
      {rows.map(({ label, unit, cells }) => (
        <Row key={label} gap="xxs" align="stretch">
          <Column aria-hidden justify="center" style={styles.label}>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
            <AppText color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.small}>
              {unit}
            </AppText>
          </Column>
          {cells.map((cell) => (
            <Cell key={cell.hourMs} rowLabel={label} cell={cell} format={format} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface CellProps {
  readonly rowLabel: string;
  readonly cell: SlotCell;
  readonly format: Formatter;
}

function Cell({ rowLabel, cell, format }: CellProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { wind, isPastLimit } = cell;
  const directionDeg = getWindDirectionDeg(wind);
  const tint = wind ? applyOpacity(getSpeedColors(wind.speedMps).fill, TINT_OPACITY) : colors.fill;
  const color = isPastLimit ? fixedColors.black : colors.text;
  const label = `${rowLabel}, ${formatTime(cell.hourMs)}: ${cell.spoken}`;

  return (
    <View
      accessible
      role="group"
      aria-label={isPastLimit ? `${label}, ${t('weather.slots.pastLimit')}` : label}
      style={[styles.cell, { backgroundColor: isPastLimit ? fixedColors.cautionFill : tint }]}
    >
      <Row gap="xxs">
        {wind && <WindArrow wind={wind} size={sizes.iconSmall} color={color} />}
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {cell.value}
        </AppText>
      </Row>
      {directionDeg !== null && (
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.small, { color }]}>
          {`${format.bearing(directionDeg).value}°`}
        </AppText>
      )}
      {isPastLimit && (
        <View style={styles.mark}>
          <TriangleAlert color={color} size={MARK_SIZE} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  header: { paddingLeft: LABEL_WIDTH + spacing.xxs, paddingBottom: spacing.xxs },
  label: { width: LABEL_WIDTH },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 13 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.button,
  },
  mark: { position: 'absolute', right: spacing.xxs, bottom: spacing.xxs },
}));
