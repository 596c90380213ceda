import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pin from 'lucide-react-native/icons/pin';

import { Button } from '@/core/components/button';
import { LoadingState } from '@/core/components/empty-state';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Notice } from '@/core/components/notice';
import { Card } from '@/core/components/section';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { formatTime } from '@/core/units/time-format';
import { useFormatterAt } from '@/features/settings/presentation/settings-context';
import type { ForecastSet } from '@/features/weather/domain/forecast/forecast';
import type { PlaceDataView } from '@/features/weather/presentation/use-place-weather';

import { getPlanEndMs, type PlannedTrajectory } from '../../../domain/plan/planned-trajectory';
import { isSameTrajectory, summarizePath } from '../../../domain/plan/summarize-trajectory';
import { usePlannedTrajectory, usePredictionFeature } from '../../prediction-context';

interface ResultSectionProps {
  readonly hasLaunchPoint: boolean;
  readonly forecasts: PlaceDataView<ForecastSet>;
  readonly trajectory: PlannedTrajectory | null;
}

function Summary({ trajectory }: { readonly trajectory: PlannedTrajectory }) {
  const format = useFormatterAt(trajectory.plan.launchPosition);
  const { showFailure } = useToast();
  const { keep } = usePredictionFeature().trajectoryStore.getInitialState();
  const kept = usePlannedTrajectory();
  const isKept = kept !== null && isSameTrajectory(kept, trajectory);
  const { distanceM, bearingDeg } = summarizePath(trajectory.path);
  return (
    <Card>
      <FigureGrid>
        <Figure label={t('prediction.trajectory.distance')} {...format.distance(distanceM)} />
        <Figure label={t('prediction.trajectory.bearing')} {...format.bearing(bearingDeg)} />
        <Figure
          label={t('prediction.trajectory.landsAt')}
          value={formatTime(getPlanEndMs(trajectory.plan))}
        />
      </FigureGrid>
      <Button
        icon={isKept ? Check : Pin}
        variant={isKept ? 'secondary' : 'primary'}
        label={t(isKept ? 'prediction.trajectory.kept' : 'prediction.trajectory.keep')}
        onPress={() => (isKept ? router.dismissTo('/') : void keep(trajectory).orTee(showFailure))}
      />
    </Card>
  );
}

/** Where the flight ends, or why that is not known. */
export function ResultSection({ hasLaunchPoint, forecasts, trajectory }: ResultSectionProps) {
  const { state, refresh } = forecasts;
  const retry = { label: t('common.retry'), onPress: refresh };
  if (!hasLaunchPoint) {
    return (
      <Notice
        icon={MapPin}
        title={t('prediction.trajectory.noLaunch.title')}
        message={t('prediction.trajectory.noLaunch.message')}
      />
    );
  }
  if (state.status === 'loading') {
    return (
      <Card>
        <LoadingState message={t('prediction.trajectory.loading')} />
      </Card>
    );
  }
  if (state.status === 'failed') {
    return (
      <Notice
        tone="caution"
        title={t('prediction.trajectory.failed')}
        message={describeError(state.error)}
        action={retry}
      />
    );
  }
  return (
    <>
      {trajectory ? (
        <Summary trajectory={trajectory} />
      ) : (
        <Notice
          tone="caution"
          title={t('prediction.trajectory.uncovered.title')}
          message={t('prediction.trajectory.uncovered.message')}
        />
      )}
      {state.error && (
        <Notice tone="caution" message={t('prediction.trajectory.stale')} action={retry} />
      )}
    </>
  );
}
