import type { Result } from 'neverthrow';

import type { LatLon } from '@/core/geo/coordinates';
import { sumBy } from '@/core/math/sum-by';

import type { AreaShape } from '../sensitive-area';

export const MAX_PLACE_FILE_SIZE_MB = 10;
export const MAX_PLACE_FILE_SIZE_BYTES = MAX_PLACE_FILE_SIZE_MB * 1024 * 1024;
export const MAX_IMPORTED_PLACE_COUNT = 3000;
export const MAX_IMPORTED_WAYPOINT_COUNT = 200;

export interface PlaceLabel {
  /** Empty when the file gives none. */
  readonly name: string;
  readonly note: string;
}

export interface FileArea extends PlaceLabel {
  readonly shape: AreaShape;
}

export interface FilePoint extends PlaceLabel {
  readonly position: LatLon;
}

/** The areas and points of a GPX, KML or KMZ file. */
export interface PlaceFile {
  readonly areas: readonly FileArea[];
  readonly points: readonly FilePoint[];
  /** Lines that enclose nothing, such as tracks and roads. */
  readonly openLineCount: number;
}

export type PlaceFileFailure =
  | {
      readonly cause:
        | 'tooLarge'
        | 'tooMany'
        | 'unreadable'
        | 'empty'
        | 'encoding'
        | 'damagedArchive'
        | 'unknownFormat'
        | 'noPlaces';
    }
  | { readonly cause: 'damaged'; readonly lineNumber: number }
  | { readonly cause: 'invalidPosition'; readonly lineNumber: number; readonly value: string };

export type ReadPlaceFile = (bytes: Uint8Array) => Promise<Result<PlaceFile, PlaceFileFailure>>;

export function mergePlaces(files: readonly PlaceFile[]): PlaceFile {
  return {
    areas: files.flatMap(({ areas }) => areas),
    points: files.flatMap(({ points }) => points),
    openLineCount: sumBy(files, ({ openLineCount }) => openLineCount),
  };
}
