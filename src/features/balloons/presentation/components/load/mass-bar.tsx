import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { useIsLargeText } from '@/core/components/use-is-large-text';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { fixedColors, radii, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { type Load, MASS_PARTS } from '../../../domain/load/load';
import { getBarPercent, MASS_PART_COLORS } from '../../describe-load';

const BAR_HEIGHT = 26;
const DOT_DIAMETER = 10;
/** The limit's label ends at its mark, but keeps at least this much of the width. */
const MIN_LABEL_PERCENT = 45;

/** What the mass is made of, against the limit that binds. A null `load` keeps the same height. */
export function MassBar({ load }: { readonly load: Load | null }) {
  const styles = useStyles();
  const format = useFormatter();
  const legendItemWidth = useIsLargeText() ? '100%' : '50%';
  const getPercent = (massKg: number) => (load ? getBarPercent(load, massKg) : 0);
  const limitPercent = getPercent(load?.bindingLimit.massKg ?? 0);
  const limitLabel = load
    ? `${t(`balloons.load.limits.${load.bindingLimit.type}`)} ${format.mass(load.bindingLimit.massKg).text}`
    : ' ';

  return (
    <Column gap="sm">
      <AppText
        variant="tag"
        align="right"
        style={{ width: `${Math.max(MIN_LABEL_PERCENT, limitPercent)}%` }}
      >
        {limitLabel}
      </AppText>
      <View aria-hidden>
        <Row align="stretch" style={styles.track}>
          {MASS_PARTS.filter((part) => load && load.massesKg[part] > 0).map((part) => (
            <View
              key={part}
              style={[
                styles.segment,
                {
                  width: `${getPercent(load?.massesKg[part] ?? 0)}%`,
                  backgroundColor: MASS_PART_COLORS[part],
                },
              ]}
            />
          ))}
        </Row>
        {load?.isOverLimit && (
          <View
            style={[
              styles.excess,
              { left: `${limitPercent}%`, width: `${getPercent(-load.marginKg)}%` },
            ]}
          />
        )}
        {load && <View style={[styles.limit, { left: `${limitPercent}%` }]} />}
      </View>
      <Row wrap style={styles.legend}>
        {MASS_PARTS.map((part) => (
          <Row key={part} gap="sm" style={[styles.legendItem, { width: legendItemWidth }]}>
            <View style={[styles.dot, { backgroundColor: MASS_PART_COLORS[part] }]} />
            <Row grow wrap justify="space-between">
              <AppText variant="footnote" color="secondary">
                {t(`balloons.load.parts.${part}`)}
              </AppText>
              <AppText variant="tag">{format.mass(load?.massesKg[part] ?? null).text}</AppText>
            </Row>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  segment: { borderRightWidth: spacing.hairline, borderRightColor: colors.surface },
  excess: { position: 'absolute', top: 0, bottom: 0, backgroundColor: fixedColors.warningFill },
  limit: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  legend: { marginTop: spacing.xs, marginHorizontal: -spacing.sm, rowGap: spacing.xs },
  legendItem: { paddingHorizontal: spacing.sm },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radii.round },
}));
