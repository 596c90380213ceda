import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

/** The distance from the own position, or undefined while either is unknown. */
export function useDistanceText(position: LatLon | null): string | undefined {
  const format = useFormatter();
  return useRecording(({ flightState }) =>
    flightState && position
      ? format.range(computeDistanceM(flightState.position, position)).text
      : undefined
  );
}
