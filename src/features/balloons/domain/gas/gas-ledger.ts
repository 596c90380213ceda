import { z } from 'zod';

import { MINUTE_MS } from '@/core/units/time-format';

import type { Balloon } from '../balloon';
import { applyGasCommand, type GasCommand } from './gas-command';
import { burnGas, computeTotalKg, type GasSupply, gasSupplySchema } from './gas-supply';

/** A gauge is too coarse to measure the rate of a shorter flight. */
const MIN_MEASURED_DURATION_MS = 10 * MINUTE_MS;

/**
 * One flight's gas as of `updatedAtMs`. Any later state follows from the rate, so the ledger
 * changes only at takeoff, at landing and when the pilot acts, never with a fix.
 */
export const gasLedgerSchema = z.object({
  flightId: z.string(),
  balloonId: z.string(),
  /** `landed` becomes `saved` once the cylinder and flight records hold the result. */
  status: z.enum(['burning', 'landed', 'saved']),
  updatedAtMs: z.number(),
  supply: gasSupplySchema,
  consumptionKgPerMin: z.number(),
  inflationKg: z.number(),
  /** Inflation and corrections included. */
  usedKg: z.number(),
  burnDurationMs: z.number(),
  /** Whether the pilot has corrected the estimate. */
  isMeasured: z.boolean(),
  /** Whether gas was added since the landing, after which a gauge says nothing about the flight. */
  isRefilled: z.boolean(),
});
export type GasLedger = Readonly<z.infer<typeof gasLedgerSchema>>;

interface Takeoff {
  readonly flightId: string;
  readonly takeoffAtMs: number;
}

/** Starts a flight's ledger, and deducts the inflation allowance. */
export function openLedger(balloon: Balloon, supply: GasSupply, takeoff: Takeoff): GasLedger {
  const inflationKg = Math.min(balloon.inflationAllowanceKg, computeTotalKg(supply));
  return {
    flightId: takeoff.flightId,
    balloonId: balloon.id,
    status: 'burning',
    updatedAtMs: takeoff.takeoffAtMs,
    supply: burnGas(supply, inflationKg),
    consumptionKgPerMin: balloon.consumptionKgPerMin,
    inflationKg,
    usedKg: inflationKg,
    burnDurationMs: 0,
    isMeasured: false,
    isRefilled: false,
  };
}

function replaceSupply(ledger: GasLedger, supply: GasSupply): GasLedger {
  const usedKg = ledger.usedKg + computeTotalKg(ledger.supply) - computeTotalKg(supply);
  return { ...ledger, supply, usedKg };
}

/** Returns the estimate at `timeMs`. An earlier time gives no gas back. */
export function advanceLedger(ledger: GasLedger, timeMs: number): GasLedger {
  const elapsedMs = timeMs - ledger.updatedAtMs;
  if (ledger.status !== 'burning' || elapsedMs <= 0) return ledger;
  const burnedKg = (ledger.consumptionKgPerMin * elapsedMs) / MINUTE_MS;
  return {
    ...replaceSupply(ledger, burnGas(ledger.supply, burnedKg)),
    updatedAtMs: timeMs,
    burnDurationMs: ledger.burnDurationMs + elapsedMs,
  };
}

export function closeLedger(ledger: GasLedger, landingAtMs: number): GasLedger {
  return { ...advanceLedger(ledger, landingAtMs), status: 'landed' };
}

/** Continues after an intermediate landing, without a second inflation. */
export function reopenLedger(ledger: GasLedger, liftoffAtMs: number): GasLedger {
  return { ...ledger, status: 'burning', updatedAtMs: liftoffAtMs, isRefilled: false };
}

export function recordCommand(ledger: GasLedger, command: GasCommand, timeMs: number): GasLedger {
  const current = advanceLedger(ledger, timeMs);
  const supply = applyGasCommand(current.supply, command);
  if (command.type === 'fill' || command.type === 'refillAll')
    return { ...current, supply, isRefilled: current.status !== 'burning' };
  if (command.type === 'activate' || current.isRefilled) return { ...current, supply };
  return { ...replaceSupply(current, supply), isMeasured: true };
}

/** Returns the flight's average rate, or null when the figures are only the estimate itself. */
export function computeMeasuredRateKgPerMin(ledger: GasLedger): number | null {
  const burnedKg = ledger.usedKg - ledger.inflationKg;
  const isUsable =
    ledger.isMeasured && ledger.burnDurationMs >= MIN_MEASURED_DURATION_MS && burnedKg > 0;
  return isUsable ? burnedKg / (ledger.burnDurationMs / MINUTE_MS) : null;
}
