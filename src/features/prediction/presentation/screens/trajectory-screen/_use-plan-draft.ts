import { useCallback, useMemo, useState } from 'react';

import { usePlatform } from '@/core/context/platform-context';
import { MINUTE_MS } from '@/core/units/time-format';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useSetting } from '@/features/settings/presentation/settings-context';
import type { WeatherPlace } from '@/features/weather/domain/place/weather-place';
import { useWeatherFeature } from '@/features/weather/presentation/weather-context';

import { listDefaultStageHeightsM } from '../../../domain/plan/climb-profile';
import type { TrajectoryPlan } from '../../../domain/plan/planned-trajectory';
import { usePlannedTrajectory } from '../../prediction-context';

export const TIME_STEP_MS = 15 * MINUTE_MS;
const DEFAULT_DURATION_S = 3_600;

export interface PlanDraft extends Omit<TrajectoryPlan, 'launchPosition' | 'launchName'> {
  readonly launch: WeatherPlace;
}

export interface DraftEditorProps {
  readonly draft: PlanDraft;
  readonly onChange: (changes: Partial<PlanDraft>) => void;
}

export function getEarliestStartMs(nowMs: number): number {
  return Math.round(nowMs / TIME_STEP_MS) * TIME_STEP_MS;
}

function convertToPlace({ launchName: name, launchPosition: position }: TrajectoryPlan) {
  return name === null
    ? ({ kind: 'point', position } as const)
    : ({ kind: 'waypoint', name, position } as const);
}

/** Continues the kept plan, except for a place or an hour that is chosen on the Weather tab. */
function useInitialDraft(): () => PlanDraft {
  const { clock } = usePlatform();
  const { selectionStore } = useWeatherFeature();
  const kept = usePlannedTrajectory()?.plan;
  const [units] = useSetting('units');
  return () => {
    const { place, hourMs } = selectionStore.getState();
    return {
      launch: kept && place.kind === 'here' ? convertToPlace(kept) : place,
      startAtMs: Math.max(hourMs ?? kept?.startAtMs ?? 0, getEarliestStartMs(clock.nowMs())),
      durationS: kept?.durationS ?? DEFAULT_DURATION_S,
      stageHeightsM: kept?.stageHeightsM ?? listDefaultStageHeightsM(units.altitude),
      comparesModels: kept?.comparesModels ?? false,
    };
  };
}

/** `plan` is null while the launch point is the own position and that is unknown. */
export function usePlanDraft() {
  const [draft, setDraft] = useState(useInitialDraft());

  // The own position is taken once, so that GPS noise does not redraw the trajectory.
  const [ownPosition, setOwnPosition] = useState<TrajectoryPlan['launchPosition'] | null>(null);
  const firstFix = useRecording(({ flightState }) => (ownPosition ? null : flightState?.position));
  if (firstFix) setOwnPosition({ lat: firstFix.lat, lon: firstFix.lon });

  const plan = useMemo((): TrajectoryPlan | null => {
    const { launch, ...schedule } = draft;
    const launchPosition = launch.kind === 'here' ? ownPosition : launch.position;
    const launchName = launch.kind === 'waypoint' ? launch.name : null;
    return launchPosition && { ...schedule, launchPosition, launchName };
  }, [draft, ownPosition]);

  const changeDraft = useCallback((changes: Partial<PlanDraft>) => {
    if (changes.launch?.kind === 'here') setOwnPosition(null);
    setDraft((previous) => ({ ...previous, ...changes }));
  }, []);

  return { draft, plan, changeDraft };
}
