import { ok, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';
import { MINUTE_MS, SECOND_MS } from '@/core/units/time-format';

import { computeEndurance, type Endurance, RESERVE_MINUTES } from '../../domain/gas/endurance';
import type { GasCommand } from '../../domain/gas/gas-command';
import { advanceLedger } from '../../domain/gas/gas-ledger';
import type { GasSupply } from '../../domain/gas/gas-supply';
import type { FlightProgress, GasRates, GasTracker } from '../../domain/gas/gas-tracker';
import type { Profile } from '../../domain/profiles';
import type { ProfileStore } from './profile-store';

const DISPLAY_INTERVAL_MS = SECOND_MS;

export interface GasEstimate extends Endurance {
  readonly profile: Profile;
  readonly supply: GasSupply;
  readonly consumptionKgPerMin: number;
  /** Null on the ground. */
  readonly flight: {
    /** When only the reserve remains. */
    readonly landByMs: number;
    readonly usedKg: number;
    readonly inflationKg: number;
  } | null;
}

export interface GasStoreState {
  /** Null without a balloon. In flight it changes once a second. */
  readonly estimate: GasEstimate | null;
  readonly runCommand: (command: GasCommand) => Result<unknown, AppError>;
  readonly setRates: (rates: GasRates) => Result<unknown, AppError>;
  /** To be called with every sample. `armedBalloonId` overrides the selected balloon. */
  readonly followFlight: (armedBalloonId: string | null, progress: FlightProgress) => void;
}

export type GasStore = StoreApi<GasStoreState>;

function createEstimate(tracker: GasTracker, profile: Profile, nowMs: number): GasEstimate {
  const ledger = tracker.getLedger();
  const burning = ledger?.status === 'burning' ? advanceLedger(ledger, nowMs) : null;
  const supply = tracker.getSupply(profile, nowMs);
  const { consumptionKgPerMin } = burning ?? profile;
  const endurance = computeEndurance(supply, consumptionKgPerMin);
  const flight = burning && {
    landByMs: nowMs + (endurance.remainingMinutes - RESERVE_MINUTES) * MINUTE_MS,
    usedKg: Math.max(0, burning.usedKg),
    inflationKg: burning.inflationKg,
  };
  return { ...endurance, profile, supply, consumptionKgPerMin, flight };
}

export function createGasStore(
  tracker: GasTracker,
  profileStore: ProfileStore,
  clock: Clock
): GasStore {
  let armedId: string | null = null;
  let publishedAtMs = 0;

  function findProfile(): Profile | null {
    const ledger = tracker.getLedger();
    const { profilesById, selectedId } = profileStore.getState();
    const id = ledger?.status === 'burning' ? ledger.balloonId : (armedId ?? selectedId);
    return profilesById.get(id ?? '') ?? null;
  }

  function publishEstimate(): void {
    const profile = findProfile();
    publishedAtMs = clock.nowMs();
    store.setState({ estimate: profile && createEstimate(tracker, profile, publishedAtMs) });
  }

  const store = createStore<GasStoreState>(() => ({
    estimate: null,
    runCommand(command) {
      const profile = findProfile();
      return profile ? tracker.runCommand(profile, command) : ok();
    },
    setRates(rates) {
      const profile = findProfile();
      return profile ? tracker.setRates(profile, rates) : ok();
    },
    followFlight(armedBalloonId, progress) {
      const isOtherBalloon = armedBalloonId !== armedId;
      armedId = armedBalloonId;
      tracker.followFlight(findProfile(), progress);
      const isDue = Math.abs(clock.nowMs() - publishedAtMs) >= DISPLAY_INTERVAL_MS;
      if (isOtherBalloon || (progress.airborne && isDue)) publishEstimate();
    },
  }));

  publishEstimate();
  tracker.subscribe(publishEstimate);
  profileStore.subscribe(publishEstimate);
  return store;
}
