import { useMemo } from 'react';

import { STANDARD_PRESSURE_HPA } from '@/core/atmosphere/standard-atmosphere';
import { DataField } from '@/core/components/data-field';
import { t } from '@/core/i18n/translate';
import { createPlainValue } from '@/core/units/formatter';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { findFisStation } from '../../domain/find-airspaces';
import { useHazards } from '../hazards-context';

/** Sectors are stacked thousands of feet apart, so coarse values spare a search with each fix. */
const ALTITUDE_STEP_M = 100;
const roundAltitude = (altitudeM: number | null = null) =>
  altitudeM && Math.round(altitudeM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M;

export function FisField() {
  const sectors = useHazards((hazards) => hazards.fisSectors);
  const position = useHazards((hazards) => hazards.position);
  const altitudeMslM = useRecording(({ flightState }) =>
    roundAltitude(flightState?.referenceAltitudeMslM)
  );
  const groundElevationM = useRecording(({ flightState }) =>
    roundAltitude(flightState?.groundElevationM)
  );
  const station = useMemo(
    () =>
      position &&
      findFisStation(sectors, position, altitudeMslM, {
        qnhHpa: STANDARD_PRESSURE_HPA,
        groundElevationM,
      }),
    [sectors, position, altitudeMslM, groundElevationM]
  );
  const note = station
    ? station.isInside
      ? undefined
      : t('hazards.fis.nearest')
    : t('hazards.fis.noData');
  return (
    <DataField
      label={t('map.fields.fis.label')}
      name={t('map.fields.fis.name')}
      reading={createPlainValue(station?.mhz ?? null, t('hazards.stack.megahertz'))}
      note={note}
    />
  );
}
