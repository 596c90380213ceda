import { useMemo } from 'react';

import type { MapLayer } from '@/core/platform/map/map-scene';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter, useSetting } from '@/features/settings/presentation/settings-context';

import { NO_LANDING_PREDICTION } from '../../domain/predict-landing';
import { usePlannedTrajectory, useSteering } from '../prediction-context';
import { createBestRouteLayer } from './best-route-layer';
import { createCourseLayer } from './course-layer';
import { createEnvelopeLayer } from './envelope-layer';
import { createLandingLayer } from './landing-layer';
import { createTrajectoryLayer } from './trajectory-layer';

function useKeptTrajectoryLayer(): MapLayer {
  const [isShown] = useSetting('showPlannedTrajectory');
  const trajectory = usePlannedTrajectory();
  return useMemo(
    () => createTrajectoryLayer(isShown ? trajectory : null, 'kept'),
    [isShown, trajectory]
  );
}

function useEnvelopeLayer(): MapLayer {
  const [isShown] = useSetting('showDriftEnvelope');
  const format = useFormatter();
  const steering = useSteering();
  const shown = isShown && steering?.envelope ? steering : null;
  return useMemo(() => createEnvelopeLayer(shown, format), [shown, format]);
}

function useBestRouteLayer(): MapLayer {
  const best = useSteering()?.best ?? null;
  return useMemo(() => createBestRouteLayer(best), [best]);
}

function useCourseLayer(): MapLayer {
  const [isShown] = useSetting('showCourseTicks');
  const [lineStyle] = useSetting('headingLineStyle');
  const [lengthMinutes] = useSetting('headingLineMinutes');
  const flightState = useRecording(({ state, flightState }) =>
    isShown && lineStyle !== 'off' && state.phase === 'airborne' ? flightState : null
  );
  return useMemo(() => createCourseLayer(flightState, lengthMinutes), [flightState, lengthMinutes]);
}

function useLandingLayer(): MapLayer {
  const [isShown] = useSetting('showLandingPrediction');
  const landing = useRecording(({ computer }) =>
    isShown ? computer.landing : NO_LANDING_PREDICTION
  );
  return useMemo(() => createLandingLayer(landing), [landing]);
}

/** The Map tab's predictions, bottom first. */
export function usePredictionLayers(): MapLayer[] {
  return [
    useEnvelopeLayer(),
    useKeptTrajectoryLayer(),
    useCourseLayer(),
    useBestRouteLayer(),
    useLandingLayer(),
  ];
}
