import type { ComponentType } from 'react';

import {
  GasLandByField,
  GasTimeField,
  GasTotalField,
} from '@/features/balloons/presentation/components/gas/gas-fields';
import { FisField } from '@/features/hazards/presentation/components/fis-field';
import {
  AltitudeAglField,
  AltitudeMslField,
  ClockField,
  FlightTimeField,
  GroundSpeedField,
  TrackField,
  VerticalSpeedField,
} from '@/features/recording/presentation/fields/flight-fields';
import type { DataFieldId } from '@/features/settings/domain/settings';
import {
  WaypointBearingField,
  WaypointDistanceField,
} from '@/features/waypoints/presentation/components/waypoint-fields';
import { QnhField } from '@/features/weather/presentation/components/qnh-field';

export const fieldComponents: Readonly<Record<DataFieldId, ComponentType>> = {
  altitudeMsl: AltitudeMslField,
  verticalSpeed: VerticalSpeedField,
  altitudeAgl: AltitudeAglField,
  groundSpeed: GroundSpeedField,
  track: TrackField,
  qnh: QnhField,
  fis: FisField,
  flightTime: FlightTimeField,
  clock: ClockField,
  gasTime: GasTimeField,
  gasTotal: GasTotalField,
  gasLandBy: GasLandByField,
  waypointDistance: WaypointDistanceField,
  waypointBearing: WaypointBearingField,
};
