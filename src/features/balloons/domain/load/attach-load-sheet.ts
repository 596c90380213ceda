import { ok, Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Flight, FlightRecord } from '@/features/flight/domain/flight';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

import type { BalloonRecords } from '../balloon-records';
import { isSheetCurrent } from './load-sheet';

/** Copies the sheet prepared for `balloonId` to `flight`, unless it is old or the flight has one. */
export function attachLoadSheet(
  { loadSheets }: BalloonRecords,
  balloonId: string,
  flight: FlightRecord
): Result<void, AppError> {
  return Result.combine([loadSheets.get(balloonId), loadSheets.get(flight.id)]).andThen(
    ([prepared, attached]) => {
      if (attached || !prepared) return ok();
      const { takeoffAtMs, landingAtMs } = flight.body;
      const sheet = prepared.body;
      const isForFlight = isSheetCurrent(sheet, takeoffAtMs) && sheet.calculatedAtMs <= landingAtMs;
      return isForFlight ? loadSheets.save(flight.id, sheet) : ok();
    }
  );
}

/** Passengers' names and weights do not outlive their flight. */
export function removeSheetsOfDeletedFlights(
  { loadSheets }: BalloonRecords,
  flights: RecordRepository<Flight>,
  changedFlightIds: readonly string[]
): void {
  const hasSheet = (id: string) => loadSheets.get(id).unwrapOr(null) !== null;
  const isDeleted = (id: string) =>
    flights
      .get(id)
      .map((flight) => flight === null)
      .unwrapOr(false);
  for (const id of changedFlightIds) if (hasSheet(id) && isDeleted(id)) loadSheets.remove(id);
}
