import { deflateSync, inflateSync } from 'fflate';
import { fromThrowable } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';

import type { TrackPoint } from '../domain/track-point';
import { decodeVarints, encodeVarints } from './varint';

/*
 * A segment is the bytes "CLT", a format version, then a raw DEFLATE stream of varints: the point
 * count and one column after another. Each column is stored as differences between successive
 * points, taken twice for values that change steadily.
 */
const SIGNATURE = [0x43, 0x4c, 0x54];
const FORMAT_VERSION = 1;
const HEADER = [...SIGNATURE, FORMAT_VERSION];

const UNITS_PER_DEGREE = 1e6;
const UNITS_PER_METRE = 10;

const toUnits = (metres: number | null) => Math.round((metres ?? 0) * UNITS_PER_METRE);
const fromUnits = (units: number, isKnown: number) => (isKnown ? units / UNITS_PER_METRE : null);

/** The bits of the column that tells which of a point's optional values are known. */
const HAS_MSL = 1;
const HAS_AGL = 2;
const HAS_VERTICAL_SPEED = 4;

function getKnownFlags({ altitudeMslM, altitudeAglM, verticalSpeedMps }: TrackPoint): number {
  return (
    (altitudeMslM === null ? 0 : HAS_MSL) |
    (altitudeAglM === null ? 0 : HAS_AGL) |
    (verticalSpeedMps === null ? 0 : HAS_VERTICAL_SPEED)
  );
}

interface Column {
  readonly differenceOrder: 1 | 2;
  readonly quantize: (point: TrackPoint) => number;
}

/** The ground elevation is stored in place of AGL, because it changes less. */
const COLUMNS: readonly Column[] = [
  { differenceOrder: 2, quantize: ({ timeMs }) => Math.round(timeMs) },
  { differenceOrder: 2, quantize: ({ lat }) => Math.round(lat * UNITS_PER_DEGREE) },
  { differenceOrder: 2, quantize: ({ lon }) => Math.round(lon * UNITS_PER_DEGREE) },
  { differenceOrder: 2, quantize: ({ altitudeMslM }) => toUnits(altitudeMslM) },
  { differenceOrder: 1, quantize: getKnownFlags },
  {
    differenceOrder: 1,
    quantize: ({ altitudeMslM, altitudeAglM }) =>
      altitudeAglM === null ? 0 : toUnits(altitudeMslM) - toUnits(altitudeAglM),
  },
  { differenceOrder: 1, quantize: ({ speedMps }) => toUnits(speedMps) },
  { differenceOrder: 1, quantize: ({ verticalSpeedMps }) => toUnits(verticalSpeedMps) },
];

function restorePoint(columns: readonly number[][], index: number): TrackPoint {
  const [timeMs = 0, lat = 0, lon = 0, altitude = 0, flags = 0, ground = 0, speed = 0, climb = 0] =
    columns.map((column) => column[index]);
  return {
    timeMs,
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    altitudeMslM: fromUnits(altitude, flags & HAS_MSL),
    altitudeAglM: fromUnits(altitude - ground, flags & HAS_AGL),
    speedMps: speed / UNITS_PER_METRE,
    verticalSpeedMps: fromUnits(climb, flags & HAS_VERTICAL_SPEED),
  };
}

function computeDifferences(values: number[], order: number): number[] {
  if (order === 0) return values;
  const differences = values.map((value, index) => value - (values[index - 1] ?? 0));
  return computeDifferences(differences, order - 1);
}

function sumDifferences(differences: number[], order: number): number[] {
  if (order === 0) return differences;
  let sum = 0;
  const sums = differences.map((difference) => (sum += difference));
  return sumDifferences(sums, order - 1);
}

/** Keeps 1 ms, 1e-6 degrees, 0.1 m and 0.1 m/s. */
export const encodeTrackSegment = fromThrowable(
  (points: readonly TrackPoint[]): Uint8Array => {
    const values = COLUMNS.flatMap(({ differenceOrder, quantize }) =>
      computeDifferences(points.map(quantize), differenceOrder)
    );
    const payload = deflateSync(encodeVarints([points.length].concat(values)));
    const bytes = new Uint8Array(HEADER.length + payload.length);
    bytes.set(HEADER);
    bytes.set(payload, HEADER.length);
    return bytes;
  },
  (cause) => createAppError('invalidInput', 'A track point holds a non-finite value', cause)
);

export const decodeTrackSegment = fromThrowable(
  (bytes: Uint8Array): TrackPoint[] => {
    if (HEADER.some((byte, index) => bytes[index] !== byte)) {
      throw new Error(`Header is ${bytes.subarray(0, HEADER.length).join()}, expected ${HEADER}`);
    }
    const values = decodeVarints(inflateSync(bytes.subarray(HEADER.length)));
    const pointCount = values.shift() ?? -1;
    if (values.length !== pointCount * COLUMNS.length) {
      throw new Error(`${values.length} values do not make ${pointCount} points`);
    }
    const columns = COLUMNS.map(({ differenceOrder }, index) =>
      sumDifferences(values.slice(index * pointCount, (index + 1) * pointCount), differenceOrder)
    );
    return Array.from({ length: pointCount }, (_, index) => restorePoint(columns, index));
  },
  (cause) => createAppError('unexpected', 'The track segment is damaged or too new', cause)
);
