import { z } from 'zod';

import { getRegionalUnits } from '@/core/units/regional-units';
import { unitPreferencesSchema } from '@/core/units/units';

import { DEFAULT_WEATHER_LIMITS, weatherLimitsSchema } from './weather-limits';

export const MAX_DATA_FIELD_COUNT = 8;

export const DATA_FIELD_IDS = [
  'altitudeMsl',
  'verticalSpeed',
  'altitudeAgl',
  'groundSpeed',
  'track',
  'qnh',
  'fis',
  'flightTime',
  'clock',
  'gasTime',
  'gasTotal',
  'gasLandBy',
  'waypointDistance',
  'waypointBearing',
] as const;
export type DataFieldId = (typeof DATA_FIELD_IDS)[number];

export const settingsSchema = z.object({
  units: unitPreferencesSchema,
  northReference: z.enum(['true', 'magnetic']),
  theme: z.enum(['system', 'light', 'dark']),
  outdoorMode: z.boolean(),
  outdoorBrightness: z.number().min(0.1).max(1),
  markerStyle: z.enum(['balloon', 'arrow', 'dot']),
  headingLineStyle: z.enum(['solid', 'dashed', 'off']),
  headingLineMinutes: z.number().min(1).max(60),
  warningSound: z.boolean(),
  warningSpeech: z.boolean(),
  fields: z.array(z.enum(DATA_FIELD_IDS)).max(MAX_DATA_FIELD_COUNT),
  trackColor: z.enum(['altitude', 'speed']),
  recencyRule: z.enum(['easa', 'easaCommercial', 'faa']),
  /** The totals brought forward from a paper logbook. */
  openingBalance: z
    .object({ flightCount: z.number(), durationMs: z.number(), landingCount: z.number() })
    .nullable(),
  weatherLimits: weatherLimitsSchema,
  baseLayer: z.enum(['street', 'topographic', 'chart']),
  /** Hiding a layer from the map does not silence its warnings. */
  showAirspaces: z.boolean(),
  showObstacles: z.boolean(),
  showSensitiveAreas: z.boolean(),
  showTraffic: z.boolean(),
  showCourseTicks: z.boolean(),
  showDriftEnvelope: z.boolean(),
  showLandingPrediction: z.boolean(),
  showPlannedTrajectory: z.boolean(),
  pinWindLadder: z.boolean(),
});
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    units: getRegionalUnits(regionCode),
    northReference: 'true',
    theme: 'system',
    outdoorMode: false,
    outdoorBrightness: 0.5,
    markerStyle: 'balloon',
    headingLineStyle: 'solid',
    headingLineMinutes: 20,
    warningSound: true,
    warningSpeech: true,
    fields: [
      'altitudeMsl',
      'verticalSpeed',
      'altitudeAgl',
      'groundSpeed',
      'track',
      'qnh',
      'gasTime',
      'fis',
    ],
    trackColor: 'altitude',
    recencyRule: regionCode === 'US' ? 'faa' : 'easa',
    openingBalance: null,
    weatherLimits: DEFAULT_WEATHER_LIMITS,
    baseLayer: 'street',
    showAirspaces: true,
    showObstacles: true,
    showSensitiveAreas: true,
    showTraffic: true,
    showCourseTicks: true,
    showDriftEnvelope: true,
    showLandingPrediction: true,
    showPlannedTrajectory: true,
    pinWindLadder: false,
  };
}
