import { z } from 'zod';

import type { LatLon } from '@/core/geo/coordinates';

import { AIRSPACE_CLASSES, AIRSPACE_TYPES } from '../domain/airspace';
import { type CellContent, COVERAGES } from '../domain/cells/cell-storage';

const OBSTACLE_TYPES = {
  power_line: 'powerLine',
  cable: 'cable',
  wind_turbine: 'windTurbine',
  mast: 'mast',
} as const;

function pairCoordinates(coordinates: readonly number[]): LatLon[] {
  const points: LatLon[] = [];
  for (let index = 0; index + 1 < coordinates.length; index += 2) {
    points.push({ lon: coordinates[index] ?? 0, lat: coordinates[index + 1] ?? 0 });
  }
  return points;
}

/** A schema per number would take most of the time of reading a cell. */
const pointsSchema = z
  .custom<number[]>((value) => Array.isArray(value) && value.every(Number.isFinite))
  .transform(pairCoordinates);

const limitSchema = z.object({
  value: z.number(),
  unit: z.enum(['m', 'ft', 'fl']),
  reference: z.enum(['ground', 'msl', 'standard']),
});

// A type that only a newer server knows must not hide the rest of the cell.
const airspaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  class: z.enum(AIRSPACE_CLASSES),
  type: z.enum(AIRSPACE_TYPES).catch('other'),
  lower: limitSchema,
  secondLower: limitSchema.optional(),
  upper: limitSchema,
  frequencies: z.array(z.object({ mhz: z.string(), name: z.string() })),
  isPartTime: z.boolean(),
  rings: z.array(pointsSchema),
});

const obstacleSchema = z
  .object({
    id: z.string(),
    type: z.enum(['power_line', 'cable', 'wind_turbine', 'mast']).catch('mast'),
    heightM: z.number(),
    isHeightEstimated: z.boolean(),
    coordinates: pointsSchema,
  })
  .transform(({ type, coordinates, ...obstacle }) => ({
    ...obstacle,
    type: OBSTACLE_TYPES[type],
    points: coordinates,
  }));

/** Parses the API's `AirspaceList` or `ObstacleList`, which is also the stored form of a cell. */
export const cellPayloadSchema: z.ZodType<CellContent> = z
  .object({
    airspaces: z.array(airspaceSchema).default([]),
    obstacles: z.array(obstacleSchema).default([]),
    coverage: z.enum(COVERAGES),
    dataAt: z.number(),
    attribution: z.string(),
  })
  .transform(({ dataAt, ...content }) => ({ ...content, dataAtMs: dataAt }));
