import { AppText } from '@/core/components/app-text';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Card } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { MINUTE_MS, SECOND_MS } from '@/core/units/time-format';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { describeDatum, formatRowHeight } from '../describe-steering';
import { useSteering } from '../prediction-context';

/** The height that passes closest to the active waypoint, or why there is none. */
export function BestHeightCard() {
  const format = useFormatter();
  const steering = useSteering();
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  const best = steering?.best;
  const row = steering?.rows.find(({ isBest }) => isBest);

  if (!best || !row) {
    const airborneReason = best ? 'unreachable' : 'unknown';
    return (
      <Card>
        <AppText variant="detail" color="secondary">
          {t(`prediction.target.${isAirborne ? airborneReason : 'onGround'}`)}
        </AppText>
      </Card>
    );
  }
  const minuteCount = Math.ceil((best.timeToClosestS * SECOND_MS) / MINUTE_MS);
  return (
    <Card>
      <FigureGrid>
        <Figure
          label={t('prediction.target.bestOn', { datum: describeDatum(row) })}
          {...formatRowHeight(row, format)}
        />
        <Figure label={t('prediction.target.miss')} {...format.range(best.missDistanceM)} />
        <Figure
          label={t('prediction.target.time')}
          value={String(minuteCount)}
          unit={t('prediction.minuteSymbol')}
        />
      </FigureGrid>
    </Card>
  );
}
