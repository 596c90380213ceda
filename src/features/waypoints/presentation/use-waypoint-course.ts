import { useShallow } from 'zustand/react/shallow';

import type { LatLon } from '@/core/geo/coordinates';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import { type FormattedValue, UNKNOWN_VALUE } from '@/core/units/formatter';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

/** Re-renders only when the text changes. Without a target or a current position it is a dash. */
function useCourseValue(
  target: LatLon | null,
  compute: (from: LatLon, to: LatLon) => number,
  formatValue: (value: number | null) => FormattedValue
): FormattedValue {
  return useRecording(
    useShallow(({ flightState }) =>
      formatValue(
        target && flightState && !flightState.isPositionStale
          ? compute(flightState.position, target)
          : null
      )
    )
  );
}

export function useDistanceTo(target: LatLon | null): FormattedValue {
  return useCourseValue(target, computeDistanceM, useFormatter().range);
}

export function useBearingTo(target: LatLon | null): FormattedValue {
  return useCourseValue(target, computeBearingDeg, useFormatter().bearing);
}

export function describeCourse(distance: string, bearing: string): string {
  return distance === UNKNOWN_VALUE ? t('waypoints.noPosition') : `${distance} · ${bearing}`;
}
