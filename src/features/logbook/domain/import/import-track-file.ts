import { err, ok, Result, type ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { PickedDocument } from '@/core/platform/document-picker';
import { computeFlightDurationMs, type FlightTimes } from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import { computeOverlapMs, findOverlappingFlights } from '../find-overlapping-flights';
import { detectFileFlights, type FileFlight, type FlightDetector } from './detect-file-flights';
import { type ImportFailure, MAX_FILE_SIZE_BYTES, type ReadTrackFile } from './track-file';

/** A flight is a duplicate when the logbook already covers this share of its time. */
const MIN_DUPLICATE_OVERLAP = 0.5;

export interface ImportedFlight extends FlightTimes {
  /** The new entry, or for a duplicate the entry that was there. */
  readonly id: string;
  readonly isDuplicate: boolean;
}

export type ImportResult = Result<ImportedFlight[], ImportFailure>;
export type ImportTrackFile = (document: PickedDocument) => Promise<ImportResult>;

interface Dependencies {
  readonly flights: FlightRepository;
  readonly readTrackFile: ReadTrackFile;
  readonly createDetector: () => FlightDetector;
  readonly createId: () => string;
}

export function isTooLarge({ sizeBytes }: PickedDocument): boolean {
  return sizeBytes > MAX_FILE_SIZE_BYTES;
}

function readDocument(document: PickedDocument): ResultAsync<Uint8Array, ImportFailure> {
  return document.readBytes().mapErr(() => ({ cause: 'unreadable' }));
}

export function createTrackImporter({
  flights,
  readTrackFile,
  createDetector,
  createId,
}: Dependencies): ImportTrackFile {
  function findDuplicateId(times: FlightTimes): Result<string | undefined, AppError> {
    return findOverlappingFlights(flights, times).map((overlapping) => {
      // A drive that was recorded by mistake must not keep a real flight out.
      const candidates = overlapping.filter(
        ({ body }) => times.isPossibleGroundMovement || !body.isPossibleGroundMovement
      );
      const coveredMs = candidates.reduce(
        (sum, { body }) => sum + computeOverlapMs(body, times),
        0
      );
      const isCovered = coveredMs >= MIN_DUPLICATE_OVERLAP * computeFlightDurationMs(times);
      return isCovered ? candidates[0]?.id : undefined;
    });
  }

  function saveFlight({ times, points }: FileFlight): Result<ImportedFlight, AppError> {
    return findDuplicateId(times).andThen((duplicateId) => {
      if (duplicateId) return ok({ ...times, id: duplicateId, isDuplicate: true });
      const id = createId();
      return flights
        .saveWithTrack(id, { ...times, balloonId: null, notes: '' }, points)
        .map(() => ({ ...times, id, isDuplicate: false }));
    });
  }

  return async (document) => {
    if (isTooLarge(document)) return err({ cause: 'tooLarge' });
    const bytes = await readDocument(document);
    if (bytes.isErr()) return err(bytes.error);
    const file = await readTrackFile(bytes.value);
    if (file.isErr()) return err(file.error);
    const detected = await detectFileFlights(file.value, createDetector());
    const fileFlights = detected.filter(({ times }) => computeFlightDurationMs(times) > 0);
    if (fileFlights.length === 0) return err({ cause: 'noFlight' });
    return Result.combine(fileFlights.map(saveFlight)).mapErr((error) => ({
      cause: 'storage',
      error,
    }));
  };
}
