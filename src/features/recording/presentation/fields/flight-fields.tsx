import { useShallow } from 'zustand/react/shallow';

import { DataField } from '@/core/components/data-field';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { createPlainValue, type FormattedValue } from '@/core/units/formatter';
import {
  formatHoursMinutes,
  formatShortAge,
  formatTime,
  SECOND_MS,
} from '@/core/units/time-format';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import type { DataFieldId } from '@/features/settings/domain/settings';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { useRecording } from '../recording-context';

interface SensorFieldProps {
  readonly id: DataFieldId;
  readonly staleFlag: 'isPositionStale' | 'isAltitudeStale';
  readonly read: (flightState: FlightState) => number | null;
  readonly formatValue: (value: number | null) => FormattedValue;
  readonly sourceNote?: string;
}

/** A stale value becomes a dash and its age. Re-renders only when the displayed text changes. */
function SensorField({ id, staleFlag, read, formatValue, sourceNote }: SensorFieldProps) {
  const { age, ...reading } = useRecording(
    useShallow(({ flightState, computer }) => {
      const isStale = flightState?.[staleFlag] ?? false;
      return {
        ...formatValue(flightState && !isStale ? read(flightState) : null),
        age:
          flightState && isStale
            ? formatShortAge(computer.timeMs - flightState.fixAtMs)
            : undefined,
      };
    })
  );
  return (
    <DataField
      label={t(`map.fields.${id}.label`)}
      name={t(`map.fields.${id}.name`)}
      reading={reading}
      note={age ?? sourceNote}
      color={age ? 'caution' : undefined}
    />
  );
}

export function AltitudeMslField() {
  const isGps = useRecording(({ flightState }) => flightState?.altitudeSource === 'gps');
  return (
    <SensorField
      id="altitudeMsl"
      staleFlag="isAltitudeStale"
      read={(state) => state.altitudeMslM}
      formatValue={useFormatter().altitude}
      sourceNote={isGps ? t('map.gps') : undefined}
    />
  );
}

export function AltitudeAglField() {
  return (
    <SensorField
      id="altitudeAgl"
      staleFlag="isPositionStale"
      // On the ground, sensor and terrain errors give small negative heights.
      read={({ altitudeAglM }) => (altitudeAglM === null ? null : Math.max(0, altitudeAglM))}
      formatValue={useFormatter().altitude}
    />
  );
}

export function VerticalSpeedField() {
  const format = useFormatter();
  return (
    <SensorField
      id="verticalSpeed"
      staleFlag="isAltitudeStale"
      read={(state) => state.verticalSpeedMps}
      formatValue={(value) => format.verticalSpeed(value, { signed: true })}
    />
  );
}

export function GroundSpeedField() {
  return (
    <SensorField
      id="groundSpeed"
      staleFlag="isPositionStale"
      read={(state) => state.groundSpeedMps}
      formatValue={useFormatter().speed}
    />
  );
}

export function TrackField() {
  return (
    <SensorField
      id="track"
      staleFlag="isPositionStale"
      read={(state) => state.trackDeg}
      formatValue={useFormatter().bearing}
    />
  );
}

export function FlightTimeField() {
  const duration = useRecording(({ computer: { takeoffAtMs, landingAtMs, timeMs } }) =>
    takeoffAtMs === null ? null : formatHoursMinutes((landingAtMs ?? timeMs) - takeoffAtMs)
  );
  return (
    <DataField
      label={t('map.fields.flightTime.label')}
      name={t('map.fields.flightTime.name')}
      reading={createPlainValue(duration, t('map.hourSymbol'))}
    />
  );
}

export function ClockField() {
  const time = formatTime(useNowMs(SECOND_MS));
  return (
    <DataField
      label={t('map.fields.clock.label')}
      name={t('map.fields.clock.name')}
      reading={createPlainValue(time)}
    />
  );
}
