import { useMemo } from 'react';

import type { LatLon } from '@/core/geo/coordinates';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { useWeatherFeature, useWeatherSelection } from './weather-context';

/** Steps of about 1 km, so that a fix does not render the screen again. */
const STEPS_PER_DEGREE = 100;

const roundDegrees = (degrees: number | undefined) =>
  degrees === undefined ? undefined : Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export interface PlacePosition {
  /** Null while the phone has never had a fix. */
  readonly position: LatLon | null;
  /** Whether `position` is from an earlier launch of the app, for lack of a fix. */
  readonly isLastKnown: boolean;
}

/** Resolves the place that is chosen on the Weather tab. */
export function usePlacePosition(): PlacePosition {
  const { repository } = useWeatherFeature();
  const place = useWeatherSelection((selection) => selection.place);
  const lat = useRecording(({ flightState }) => roundDegrees(flightState?.position.lat));
  const lon = useRecording(({ flightState }) => roundDegrees(flightState?.position.lon));

  return useMemo(() => {
    if (place.kind !== 'here') return { position: place.position, isLastKnown: false };
    if (lat !== undefined && lon !== undefined)
      return { position: { lat, lon }, isLastKnown: false };
    const position = repository.getLastLocalPosition();
    return { position, isLastKnown: position !== null };
  }, [place, lat, lon, repository]);
}
