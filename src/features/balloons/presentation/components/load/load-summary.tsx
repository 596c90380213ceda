import { AppText } from '@/core/components/app-text';
import { Figure } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { Card } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { type Lift, LIFT_RESERVE_PERCENT } from '../../../domain/load/lift';
import type { Load } from '../../../domain/load/load';
import { formatMargin } from '../../describe-load';
import { MassBar } from './mass-bar';

interface LoadSummaryProps {
  /** Known as soon as the conditions are, even while a weight is missing. */
  readonly lift: Lift | null;
  readonly load: Load | null;
}

export function LoadSummary({ lift, load }: LoadSummaryProps) {
  const styles = useStyles();
  const format = useFormatter();
  const isOverLimit = load?.isOverLimit ?? false;
  const altitude = format.altitude(lift?.altitudeM ?? null).text;
  return (
    <Card style={[styles.card, isOverLimit && styles.overLimit]}>
      <Row wrap gap="sm" justify="space-between">
        <Figure
          size="large"
          label={t('balloons.load.grossLift')}
          {...format.mass(lift?.grossLiftKg ?? null)}
        />
        <Figure
          size="large"
          label={t('balloons.load.totalMass')}
          color={isOverLimit ? 'danger' : undefined}
          {...format.mass(load?.totalMassKg ?? null)}
        />
        <Figure
          size="large"
          label={t('balloons.load.margin')}
          color={isOverLimit ? 'danger' : load ? 'success' : undefined}
          {...formatMargin(load, format)}
        />
      </Row>
      <MassBar load={load} />
      <AppText variant="footnote" color="secondary">
        {t('balloons.load.liftAltitude', { altitude, percent: LIFT_RESERVE_PERCENT })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: sizes.instrumentBorder, borderColor: colors.surface },
  overLimit: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
