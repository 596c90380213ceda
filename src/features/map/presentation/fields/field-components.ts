import type { ComponentType } from 'react';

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
  flightTime: FlightTimeField,
  clock: ClockField,
  waypointDistance: WaypointDistanceField,
  waypointBearing: WaypointBearingField,
};
