import { computeTotalKg, type GasSupply } from './gas-supply';

export const RESERVE_MINUTES = 30;

export interface Endurance {
  readonly totalKg: number;
  readonly remainingMinutes: number;
  /** Zero once the reserve is reached. */
  readonly minutesUntilReserve: number;
}

export function computeEndurance(supply: GasSupply, consumptionKgPerMin: number): Endurance {
  const totalKg = computeTotalKg(supply);
  const remainingMinutes = totalKg / consumptionKgPerMin;
  const minutesUntilReserve = Math.max(0, remainingMinutes - RESERVE_MINUTES);
  return { totalKg, remainingMinutes, minutesUntilReserve };
}
