import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Figure } from '@/core/components/figure';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { fixedColors, radii, sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { RESERVE_MINUTES } from '../../../domain/gas/endurance';
import { computeCapacityKg } from '../../../domain/gas/gas-supply';
import { formatLandBy, formatMinutes } from '../../format-gas';
import type { GasEstimate } from '../../stores/gas-store';

function describeReserve({ totalKg, minutesUntilReserve }: GasEstimate): string {
  if (totalKg === 0) return t('balloons.gas.noneLeft');
  if (minutesUntilReserve === 0) return t('balloons.gas.inReserve');
  const minutes = formatMinutes(minutesUntilReserve).value;
  return t('balloons.gas.untilReserve', { minutes, reserve: RESERVE_MINUTES });
}

/** The totals, over a bar whose full length is the time that full cylinders would last. */
export function EndurancePanel({ estimate }: { readonly estimate: GasEstimate }) {
  const styles = useStyles();
  const format = useFormatter();
  const { totalKg, remainingMinutes, minutesUntilReserve, consumptionKgPerMin } = estimate;
  const fullMinutes = computeCapacityKg(estimate.supply) / consumptionKgPerMin;
  const getWidth = (minutes: number) => `${(100 * minutes) / fullMinutes}%` as const;
  const isInReserve = minutesUntilReserve === 0;
  const color = isInReserve ? 'danger' : undefined;
  const landBy = formatLandBy(estimate);

  return (
    <InstrumentPanel style={styles.panel}>
      <Row justify="space-between" gap="sm" wrap>
        <Figure size="large" label={t('balloons.gas.total')} {...format.mass(totalKg)} />
        <Figure
          size="large"
          label={t('balloons.gas.timeLeft')}
          color={color}
          {...formatMinutes(remainingMinutes)}
        />
        {landBy === null ? (
          <Figure
            size="large"
            label={t('balloons.gas.toReserve')}
            color={color}
            {...formatMinutes(minutesUntilReserve)}
          />
        ) : (
          <Figure size="large" label={t('balloons.gas.landBy')} color={color} value={landBy} />
        )}
      </Row>
      <Row aria-hidden gap="xxs" align="stretch" style={styles.track}>
        <View
          style={[
            isInReserve ? styles.lastReserve : styles.reserve,
            { width: getWidth(remainingMinutes - minutesUntilReserve) },
          ]}
        />
        <View style={[styles.usable, { width: getWidth(minutesUntilReserve) }]} />
      </Row>
      <AppText variant="detail" color={color ?? 'secondary'}>
        {describeReserve(estimate)}
      </AppText>
    </InstrumentPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  track: {
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  reserve: { backgroundColor: fixedColors.cautionFill },
  lastReserve: { backgroundColor: colors.danger },
  usable: { backgroundColor: colors.accent },
}));
