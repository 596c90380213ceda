import { MINUTE_MS } from '@/core/units/time-format';
import type { GasAlarm, GasWarning } from '@/features/warnings/domain/warning';

import { type Cylinder, getFillFraction } from '../cylinder';
import { computeEndurance, RESERVE_MINUTES } from './endurance';
import { advanceLedger, type GasLedger } from './gas-ledger';
import {
  computeCapacityKg,
  computeTotalKg,
  findActiveCylinder,
  type GasSupply,
  listInOrderOfUse,
} from './gas-supply';

export const CYLINDER_CAUTION_PERCENT = 30;
export const CYLINDER_WARNING_PERCENT = 15;
const TOTAL_WARNING_PERCENT = 20;

export interface GasDeadline {
  readonly warning: GasWarning;
  readonly timeMs: number;
}

/** Every message of the same alarm has the same id, which makes it fire once. */
function createWarning(alarm: GasAlarm, ...idParts: (string | number)[]): GasWarning {
  const isCaution = alarm.type === 'cylinderLow' && alarm.percent === CYLINDER_CAUTION_PERCENT;
  const id = ['gas', alarm.type, ...idParts].join(':');
  return { kind: 'gas', id, severity: isCaution ? 'caution' : 'warning', alarm };
}

function listCylinderWarnings(supply: GasSupply, active: Cylinder): GasWarning[] {
  const warnings: GasWarning[] = [];
  const emptied = supply.cylinders.find(({ id }) => id === supply.switchedFromId);
  if (emptied) {
    const alarm = { type: 'switched', emptyLabel: emptied.label, nextLabel: active.label } as const;
    warnings.push(createWarning(alarm, emptied.id));
  }
  const percent = ([CYLINDER_WARNING_PERCENT, CYLINDER_CAUTION_PERCENT] as const).find(
    (threshold) => getFillFraction(active) <= threshold / 100
  );
  if (percent) {
    const alarm = { type: 'cylinderLow', cylinderLabel: active.label, percent } as const;
    warnings.push(createWarning(alarm, active.id, percent));
  }
  return warnings;
}

/** Returns every alarm whose condition holds at `timeMs`. */
export function evaluateGasAlarms(ledger: GasLedger, timeMs: number): GasWarning[] {
  const { supply, consumptionKgPerMin } = advanceLedger(ledger, timeMs);
  if (supply.cylinders.length === 0) return [];
  const active = findActiveCylinder(supply);
  if (!active) return [createWarning({ type: 'allEmpty' })];

  const warnings = listCylinderWarnings(supply, active);
  const { totalKg, remainingMinutes } = computeEndurance(supply, consumptionKgPerMin);
  if (remainingMinutes <= RESERVE_MINUTES)
    warnings.push(createWarning({ type: 'reserve', remainingMinutes }));
  if (totalKg / computeCapacityKg(supply) <= TOTAL_WARNING_PERCENT / 100)
    warnings.push(createWarning({ type: 'totalLow', percent: TOTAL_WARNING_PERCENT }));
  return warnings;
}

/** Lists each mass of gas burned at which an alarm can begin, in ascending order. */
function listThresholdsKg({ supply, consumptionKgPerMin }: GasLedger): number[] {
  const totalKg = computeTotalKg(supply);
  const thresholdsKg = [
    totalKg - RESERVE_MINUTES * consumptionKgPerMin,
    totalKg - (computeCapacityKg(supply) * TOTAL_WARNING_PERCENT) / 100,
  ];
  let emptyAtKg = 0;
  for (const cylinder of listInOrderOfUse(supply.cylinders, findActiveCylinder(supply)?.id)) {
    emptyAtKg += cylinder.remainingKg;
    for (const percent of [CYLINDER_CAUTION_PERCENT, CYLINDER_WARNING_PERCENT, 0])
      thresholdsKg.push(emptyAtKg - (cylinder.capacityKg * percent) / 100);
  }
  return thresholdsKg.filter((massKg) => massKg > 0).sort((first, second) => first - second);
}

/** Lists the alarms that will begin if the flight goes on untouched, earliest first. */
export function listGasDeadlines(ledger: GasLedger): GasDeadline[] {
  if (ledger.status !== 'burning') return [];
  const knownIds = new Set(evaluateGasAlarms(ledger, ledger.updatedAtMs).map(({ id }) => id));
  return listThresholdsKg(ledger).flatMap((massKg) => {
    // The added millisecond puts the time past the threshold despite rounding.
    const delayMs = Math.round((massKg / ledger.consumptionKgPerMin) * MINUTE_MS) + 1;
    const timeMs = ledger.updatedAtMs + delayMs;
    const warnings = evaluateGasAlarms(ledger, timeMs).filter(({ id }) => !knownIds.has(id));
    for (const { id } of warnings) knownIds.add(id);
    return warnings.map((warning) => ({ warning, timeMs }));
  });
}
