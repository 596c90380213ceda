import { ok, Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Flight } from '@/features/flight/domain/flight';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

import type { BalloonRecords } from '../balloon-records';
import { attachLoadSheet } from '../load/attach-load-sheet';
import { updateIfChanged } from '../update-if-changed';
import { computeMeasuredRateKgPerMin, type GasLedger } from './gas-ledger';
import type { GasSupply } from './gas-supply';

export function saveSupply(records: BalloonRecords, supply: GasSupply): Result<unknown, AppError> {
  return Result.combine(
    supply.cylinders.map(({ id, remainingKg, state, wasInUse }) =>
      updateIfChanged(records.cylinders, id, { remainingKg, state, wasInUse })
    )
  );
}

function saveMeasuredRate(records: BalloonRecords, ledger: GasLedger): Result<void, AppError> {
  const measuredConsumptionKgPerMin = computeMeasuredRateKgPerMin(ledger);
  if (measuredConsumptionKgPerMin === null) return ok();
  return updateIfChanged(records.balloons, ledger.balloonId, { measuredConsumptionKgPerMin });
}

/** Writes the result of a landed flight to every record that it concerns. It can be repeated. */
export function saveLedger(
  records: BalloonRecords,
  flights: RecordRepository<Flight>,
  ledger: GasLedger
): Result<unknown, AppError> {
  const { flightId, balloonId, supply, usedKg } = ledger;
  const gasUsedKg = supply.cylinders.length > 0 ? Math.max(0, usedKg) : undefined;
  return saveSupply(records, supply)
    .andThen(() => saveMeasuredRate(records, ledger))
    .andThen(() => flights.get(flightId))
    .andThen((flight) => {
      if (!flight) return ok();
      const changes = { gasUsedKg, balloonId: flight.body.balloonId ?? balloonId };
      return updateIfChanged(flights, flightId, changes).andThen(() =>
        attachLoadSheet(records, balloonId, flight)
      );
    });
}
