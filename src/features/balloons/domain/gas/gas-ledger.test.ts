import { createSampleProfile } from '@dev/fakes/sample-balloon';
import fc from 'fast-check';

import { MINUTE_MS } from '@/core/units/time-format';

import { computeVolumeDefaults } from '../balloon';
import { computeEndurance } from './endurance';
import { evaluateGasAlarms, listGasDeadlines } from './gas-alarms';
import type { GasCommand } from './gas-command';
import {
  advanceLedger,
  closeLedger,
  computeMeasuredRateKgPerMin,
  type GasLedger,
  gasLedgerSchema,
  openLedger,
  recordCommand,
  reopenLedger,
} from './gas-ledger';
import { computeTotalKg, createGasSupply } from './gas-supply';

const PROPERTY_OPTIONS = { seed: 60, numRuns: 1000 };

/** A flight that takes off at time 0 and burns 0.5 kg a minute. */
function createLedger(capacitiesKg = [30, 30], inflationAllowanceKg = 0): GasLedger {
  const profile = createSampleProfile(capacitiesKg, { inflationAllowanceKg });
  return openLedger(profile, createGasSupply(profile.cylinders), {
    flightId: 'flight',
    takeoffAtMs: 0,
  });
}

const listLevels = ({ supply }: GasLedger) =>
  supply.cylinders.map(({ state, remainingKg }) => [state, remainingKg]);

const runCommands = (ledger: GasLedger, ...commands: GasCommand[]) =>
  commands.reduce((result, command) => recordCommand(result, command, 0), ledger);

test.each([
  [2000, 0.6, 5],
  [3000, 0.6, 5],
  [6000, 1.2, 10],
])(
  '%i m³ defaults to %d kg/min and %d kg for inflation',
  (volumeM3, consumptionKgPerMin, inflationAllowanceKg) => {
    expect(computeVolumeDefaults(volumeM3)).toMatchObject({
      consumptionKgPerMin,
      inflationAllowanceKg,
    });
  }
);

test('60 kg at 0.5 kg/min is 120 minutes, with 90 until the reserve', () => {
  expect(computeEndurance(createLedger().supply, 0.5)).toEqual({
    totalKg: 60,
    remainingMinutes: 120,
    minutesUntilReserve: 90,
  });
});

test('the next cylinder takes over when one runs empty', () => {
  expect(listLevels(advanceLedger(createLedger(), 70 * MINUTE_MS))).toEqual([
    ['empty', 0],
    ['inUse', 25],
  ]);
});

test('after the last cylinder comes the first that still holds gas', () => {
  const ledger = runCommands(createLedger(), { type: 'activate', cylinderId: 'c2' });

  expect(listLevels(advanceLedger(ledger, 70 * MINUTE_MS))).toEqual([
    ['inUse', 25],
    ['empty', 0],
  ]);
});

test('the inflation is deducted once, and an intermediate stop burns nothing', () => {
  const landed = closeLedger(createLedger([30, 30], 5), 10 * MINUTE_MS);

  expect(closeLedger(reopenLedger(landed, 30 * MINUTE_MS), 40 * MINUTE_MS).usedKg).toBe(15);
});

test('undoing a mark restores the cylinder, and keeps what the next one burned meanwhile', () => {
  const marked = runCommands(createLedger(), { type: 'markEmpty', cylinderId: 'c1' });

  const restored = recordCommand(marked, { type: 'undoEmpty', cylinderId: 'c1' }, 2 * MINUTE_MS);

  expect(listLevels(restored)).toEqual([
    ['inUse', 30],
    ['full', 29],
  ]);
});

test('undoing the mark of a standby cylinder does not activate it', () => {
  const ledger = runCommands(
    createLedger(),
    { type: 'markEmpty', cylinderId: 'c2' },
    { type: 'undoEmpty', cylinderId: 'c2' }
  );

  expect(listLevels(ledger)).toEqual([
    ['inUse', 30],
    ['full', 30],
  ]);
});

test('a gauge reading gives the measured rate', () => {
  const reading = { type: 'readGauge', cylinderId: 'c1', fillFraction: 0.3 } as const;

  const ledger = recordCommand(createLedger([30, 30], 5), reading, 20 * MINUTE_MS);

  expect(computeMeasuredRateKgPerMin(ledger)).toBeCloseTo(0.8);
});

test('an uncorrected estimate gives no measured rate', () => {
  expect(computeMeasuredRateKgPerMin(closeLedger(createLedger(), 20 * MINUTE_MS))).toBeNull();
});

test('a gauge reading after a refill leaves the gas used as it was', () => {
  const landed = closeLedger(createLedger(), 20 * MINUTE_MS);

  const ledger = runCommands(
    landed,
    { type: 'refillAll' },
    { type: 'readGauge', cylinderId: 'c1', fillFraction: 0.9 }
  );

  expect(ledger.usedKg).toBe(10);
});

test('the alarms of a flight come at their thresholds', () => {
  const deadlines = listGasDeadlines(createLedger()).map(({ warning, timeMs }) => [
    warning.id,
    Math.round(timeMs / MINUTE_MS),
  ]);

  expect(deadlines).toEqual([
    ['gas:cylinderLow:c1:30', 42],
    ['gas:cylinderLow:c1:15', 51],
    ['gas:switched:c1', 60],
    ['gas:reserve', 90],
    ['gas:totalLow', 96],
    ['gas:cylinderLow:c2:30', 102],
    ['gas:cylinderLow:c2:15', 111],
    ['gas:allEmpty', 120],
  ]);
});

test('a balloon without cylinders raises no alarm', () => {
  expect(evaluateGasAlarms(createLedger([]), 0)).toEqual([]);
});

describe('any sequence of burning, commands, landings and restarts', () => {
  const cylinderId = fc.constantFrom('c1', 'c2', 'c3', 'c4');
  const switchCommand = fc.record({
    type: fc.constantFrom('activate' as const, 'markEmpty' as const, 'undoEmpty' as const),
    cylinderId,
  });
  const levelCommand = fc.record({
    type: fc.constantFrom('readGauge' as const, 'fill' as const),
    cylinderId,
    fillFraction: fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10),
  });
  const anyCapacities = fc.array(fc.integer({ min: 5, max: 40 }), { minLength: 1, maxLength: 4 });
  const createSteps = (command: fc.Arbitrary<GasCommand>) =>
    fc.array(
      fc.record({
        delayMs: fc.integer({ min: 0, max: 20 * MINUTE_MS }),
        action: fc.oneof(command, fc.constantFrom('restart' as const, 'landOrLiftOff' as const)),
      }),
      { maxLength: 30 }
    );
  type Steps = ReturnType<typeof createSteps> extends fc.Arbitrary<infer Value> ? Value : never;

  function listLedgers(capacitiesKg: number[], steps: Steps): GasLedger[] {
    let ledger = createLedger(capacitiesKg, 5);
    let timeMs = 0;
    return steps.map(({ delayMs, action }) => {
      timeMs += delayMs;
      if (action === 'restart') ledger = gasLedgerSchema.parse(JSON.parse(JSON.stringify(ledger)));
      else if (action !== 'landOrLiftOff') ledger = recordCommand(ledger, action, timeMs);
      else ledger = (ledger.status === 'burning' ? closeLedger : reopenLedger)(ledger, timeMs);
      return advanceLedger(ledger, timeMs);
    });
  }

  test('conserves gas: what is left and what was used make up the load at takeoff', () => {
    fc.assert(
      fc.property(anyCapacities, createSteps(switchCommand), (capacitiesKg, steps) => {
        const loadedKg = computeTotalKg(createLedger(capacitiesKg).supply);
        for (const { supply, usedKg } of listLedgers(capacitiesKg, steps))
          expect(computeTotalKg(supply) + usedKg).toBeCloseTo(loadedKg, 6);
      }),
      PROPERTY_OPTIONS
    );
  });

  test('takes only the inflation and rate × time from the cylinders', () => {
    fc.assert(
      fc.property(createSteps(switchCommand), (steps) => {
        // The fifth cylinder is never marked, and outlasts the longest sequence.
        for (const { supply, burnDurationMs } of listLedgers([5, 10, 20, 30, 400], steps)) {
          const heldKg = supply.cylinders.reduce((sum, { remainingKg }) => sum + remainingKg, 0);
          expect(heldKg).toBeCloseTo(465 - 5 - (0.5 * burnDurationMs) / MINUTE_MS, 6);
        }
      }),
      PROPERTY_OPTIONS
    );
  });

  test('keeps exactly one cylinder active while there is gas, and none without', () => {
    const anySteps = createSteps(fc.oneof(switchCommand, levelCommand));
    fc.assert(
      fc.property(anyCapacities, anySteps, (capacitiesKg, steps) => {
        for (const { supply } of listLedgers(capacitiesKg, steps)) {
          const activeCylinders = supply.cylinders.filter(({ state }) => state === 'inUse');
          expect(activeCylinders).toHaveLength(computeTotalKg(supply) > 0 ? 1 : 0);
        }
      }),
      PROPERTY_OPTIONS
    );
  });
});
