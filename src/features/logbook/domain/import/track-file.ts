import type { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { LocationFix } from '@/core/platform/location';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export interface FileFix extends LocationFix {
  readonly pressureAltitudeM: number | null;
}

export interface TrackFile {
  /** At least one, with strictly increasing times. */
  readonly fixes: readonly FileFix[];
  /** This app wrote the file, so it holds one flight from takeoff to landing. */
  readonly isOwnExport: boolean;
}

export type ImportFailure =
  | {
      readonly cause:
        | 'tooLarge'
        | 'unreadable'
        | 'empty'
        | 'notText'
        | 'unknownFormat'
        | 'noTrack'
        | 'noTimes'
        | 'noDate'
        | 'noFlight';
    }
  | { readonly cause: 'damaged'; readonly lineNumber: number }
  | { readonly cause: 'invalidValue'; readonly lineNumber: number; readonly value: string }
  | { readonly cause: 'storage'; readonly error: AppError };

export type ReadTrackFile = (bytes: Uint8Array) => Promise<Result<TrackFile, ImportFailure>>;
