import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { formatAge, MINUTE_MS } from '@/core/units/time-format';
import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';
import { useElevationM } from '@/features/terrain/presentation/use-elevation';
import { getLoadedData } from '@/features/weather/presentation/stores/place-data-store';
import { useForecasts } from '@/features/weather/presentation/use-place-weather';
import { useWeatherSelection } from '@/features/weather/presentation/weather-context';

import { planTrajectory } from '../../../domain/plan/plan-trajectory';
import type { ModelPath, TrajectoryPlan } from '../../../domain/plan/planned-trajectory';
import { usePlannedTrajectory } from '../../prediction-context';
import { useClearTrajectory } from '../../use-clear-trajectory';
import { LaunchSection } from './_launch-section';
import { ModelsSection } from './_models-section';
import { ProfileSection } from './_profile-section';
import { ResultSection } from './_result-section';
import { TrajectoryMap } from './_trajectory-map';
import { usePlanDraft } from './_use-plan-draft';

const SHEET_FRACTION = 0.52;
/** The sheet scrolls only at its highest detent, and every edit should show on the map. */
const DETENTS = [0.2, SHEET_FRACTION];

function useTrajectory(plan: TrajectoryPlan | null) {
  const launchPosition = plan?.launchPosition ?? null;
  const forecasts = useForecasts(launchPosition);
  const forecastSet = getLoadedData(forecasts.state);
  const terrainElevationMslM = useElevationM(launchPosition);
  const preferredModel = useWeatherSelection(({ model }) => model);
  const trajectory = useMemo(
    () =>
      plan &&
      forecastSet &&
      planTrajectory(plan, {
        forecasts: forecastSet.forecasts,
        preferredModel,
        terrainElevationMslM,
      }),
    [plan, forecastSet, preferredModel, terrainElevationMslM]
  );
  return { forecasts, trajectory };
}

function describeSource({ model, fetchedAtMs }: ModelPath, nowMs: number): string {
  return t('prediction.trajectory.source', {
    model: t(`weather.models.${model}`),
    age: formatAge(nowMs - fetchedAtMs),
  });
}

export function TrajectoryScreen() {
  usePositionUpdates('trajectory');
  const nowMs = useNowMs(MINUTE_MS);
  const { draft, plan, changeDraft } = usePlanDraft();
  const { forecasts, trajectory } = useTrajectory(plan);
  const hasKeptTrajectory = usePlannedTrajectory() !== null;
  const clearTrajectory = useClearTrajectory();
  const editor = { draft, onChange: changeDraft };

  return (
    <Column grow style={{ overflow: 'hidden' }}>
      <TrajectoryMap
        launchPosition={plan?.launchPosition ?? null}
        trajectory={trajectory}
        sheetFraction={SHEET_FRACTION}
        onChange={changeDraft}
      />
      <Sheet
        title={t('prediction.trajectory.title')}
        subtitle={trajectory ? describeSource(trajectory.path, nowMs) : undefined}
        detents={DETENTS}
        actions={
          hasKeptTrajectory && (
            <IconButton
              icon={Trash}
              label={t('prediction.trajectory.clear')}
              onPress={clearTrajectory}
            />
          )
        }
      >
        <ResultSection
          hasLaunchPoint={plan !== null}
          forecasts={forecasts}
          trajectory={trajectory}
        />
        <LaunchSection {...editor} />
        <ProfileSection {...editor} />
        {trajectory && <ModelsSection {...editor} trajectory={trajectory} />}
        <AppText variant="footnote" color="secondary">
          {t('prediction.trajectory.limits')}
        </AppText>
      </Sheet>
    </Column>
  );
}
