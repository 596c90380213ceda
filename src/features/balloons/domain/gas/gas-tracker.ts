import { ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';
import type { Unsubscribe } from '@/core/platform/common';
import { createEmitter } from '@/core/platform/emitter';
import type { StoredValue } from '@/core/storage/stored-value';
import { HOUR_MS } from '@/core/units/time-format';
import type { Flight } from '@/features/flight/domain/flight';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

import type { BalloonBody } from '../balloon';
import type { BalloonRecords } from '../balloon-records';
import type { Profile } from '../profiles';
import { updateIfChanged } from '../update-if-changed';
import { applyGasCommand, type GasCommand } from './gas-command';
import {
  advanceLedger,
  closeLedger,
  type GasLedger,
  openLedger,
  recordCommand,
  reopenLedger,
} from './gas-ledger';
import { createGasSupply, type GasSupply } from './gas-supply';
import { saveLedger, saveSupply } from './save-gas';

/** A gauge read this soon after the landing still corrects the flight's gas. */
const READING_WINDOW_MS = 3 * HOUR_MS;

export interface FlightProgress {
  /** Null on the ground, and during a movement that may be a drive. */
  readonly airborne: {
    readonly flightId: string;
    readonly takeoffAtMs: number;
    /** The start of the current leg. */
    readonly liftoffAtMs: number;
  } | null;
  readonly lastLandingAtMs: number | null;
}

export type GasRates = Partial<Pick<BalloonBody, 'consumptionKgPerMin' | 'inflationAllowanceKg'>>;

/** The ledger holds the levels from takeoff until it is saved; the cylinder records otherwise. */
export interface GasTracker {
  /** The current flight's ledger, or the last one's. */
  getLedger(): GasLedger | null;
  getSupply(profile: Profile, timeMs: number): GasSupply;
  /** Opens, closes or reopens the ledger to match `progress`. Cheap enough for every sample. */
  followFlight(profile: Profile | null, progress: FlightProgress): void;
  /** Saves a landed ledger that storage refused earlier. */
  saveLanded(): Result<unknown, AppError>;
  runCommand(profile: Profile, command: GasCommand): Result<unknown, AppError>;
  setRates(profile: Profile, rates: GasRates): Result<unknown, AppError>;
  subscribe(listener: (previous: GasLedger | null) => void): Unsubscribe;
}

interface Dependencies {
  readonly records: BalloonRecords;
  readonly flights: RecordRepository<Flight>;
  readonly storedLedger: StoredValue<GasLedger>;
  readonly clock: Clock;
}

export function createGasTracker({
  records,
  flights,
  storedLedger,
  clock,
}: Dependencies): GasTracker {
  const changes = createEmitter<GasLedger | null>();
  let ledger = storedLedger.get();
  let releaseHold: (() => void) | null = null;

  function updateHold(): void {
    if (ledger?.status === 'burning') {
      releaseHold ??= records.cylinders.holdRemoteEdits(
        ledger.supply.cylinders.map(({ id }) => id)
      );
    } else {
      releaseHold?.();
      releaseHold = null;
    }
  }

  /** The ledger changes in memory even if storage fails, so that the alarms keep working. */
  function setLedger(next: GasLedger): Result<void, AppError> {
    const previous = ledger;
    ledger = next;
    const stored = storedLedger.set(next);
    updateHold();
    changes.emit(previous);
    return stored;
  }

  function saveLanded(): Result<unknown, AppError> {
    if (ledger?.status !== 'landed') return ok();
    const saved: GasLedger = { ...ledger, status: 'saved' };
    return saveLedger(records, flights, ledger).andThen(() => setLedger(saved));
  }

  /** Returns the profile's ledger with the levels that count now, if it is still in use. */
  function findOpenLedger(profile: Profile): GasLedger | null {
    if (ledger?.balloonId !== profile.id) return null;
    if (ledger.status !== 'saved') return ledger;
    if (clock.nowMs() - ledger.updatedAtMs > READING_WINDOW_MS) return null;
    const { cylinders } = createGasSupply(profile.cylinders);
    return { ...ledger, status: 'landed', supply: { ...ledger.supply, cylinders } };
  }

  function getSupply(profile: Profile, timeMs: number): GasSupply {
    const open = findOpenLedger(profile);
    return open ? advanceLedger(open, timeMs).supply : createGasSupply(profile.cylinders);
  }

  function startBurning(profile: Profile, airborne: NonNullable<FlightProgress['airborne']>): void {
    const open = findOpenLedger(profile);
    const { consumptionKgPerMin } = profile;
    if (open?.flightId === airborne.flightId) {
      setLedger(reopenLedger({ ...open, consumptionKgPerMin }, airborne.liftoffAtMs));
    } else {
      const supply = createGasSupply(open?.supply.cylinders ?? profile.cylinders);
      setLedger(openLedger(profile, supply, airborne));
    }
  }

  updateHold();
  return {
    getLedger: () => ledger,
    getSupply,
    saveLanded,
    followFlight(profile, { airborne, lastLandingAtMs }) {
      if (ledger?.status === 'burning') {
        if (ledger.flightId === airborne?.flightId) return;
        setLedger(closeLedger(ledger, lastLandingAtMs ?? ledger.updatedAtMs));
        saveLanded();
      }
      if (profile && airborne) startBurning(profile, airborne);
    },
    runCommand(profile, command) {
      const open = findOpenLedger(profile);
      return open
        ? setLedger(recordCommand(open, command, clock.nowMs())).andThen(saveLanded)
        : saveSupply(records, applyGasCommand(createGasSupply(profile.cylinders), command));
    },
    setRates(profile, rates) {
      const { consumptionKgPerMin } = rates;
      const applied =
        ledger?.status === 'burning' && consumptionKgPerMin !== undefined
          ? setLedger({ ...advanceLedger(ledger, clock.nowMs()), consumptionKgPerMin })
          : ok();
      return applied.andThen(() => updateIfChanged(records.balloons, profile.id, rates));
    },
    subscribe: changes.subscribe,
  };
}
