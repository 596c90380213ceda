import { z } from 'zod';

import { createSyncedBalloonRecords } from '@/features/balloons/data/synced-balloon-records';
import { type GasLedger, gasLedgerSchema } from '@/features/balloons/domain/gas/gas-ledger';
import { createGasTracker, type FlightProgress } from '@/features/balloons/domain/gas/gas-tracker';
import { removeSheetsOfDeletedFlights } from '@/features/balloons/domain/load/attach-load-sheet';
import { scheduleGasAlarms } from '@/features/balloons/presentation/schedule-gas-alarms';
import { createGasStore } from '@/features/balloons/presentation/stores/gas-store';
import { createProfileStore } from '@/features/balloons/presentation/stores/profile-store';
import type {
  InputProvider,
  Recorder,
  RecorderEvent,
  RecorderSnapshot,
} from '@/features/recording/domain/recorder-types';

import type { AccountContext } from '../account-context';
import type { FlightFeature } from './flight';
import type { SettingsFeature } from './settings';

interface EarlierFeatures {
  readonly settings: SettingsFeature;
  readonly flight: FlightFeature;
}

function describeProgress(
  { computer, session: { flight, lastLandingAtMs } }: RecorderSnapshot,
  events: readonly RecorderEvent[]
): FlightProgress {
  const isAirborne = flight !== null && computer.phase === 'airborne' && computer.hasClimbed;
  if (!isAirborne) return { airborne: null, lastLandingAtMs };
  const continued = events.find((event) => event.type === 'flightContinued');
  const liftoffAtMs = continued?.liftoffAtMs ?? computer.timeMs;
  const airborne = { flightId: flight.id, takeoffAtMs: flight.takeoffAtMs, liftoffAtMs };
  return { airborne, lastLandingAtMs };
}

export function createBalloonsFeature(
  context: AccountContext,
  { settings, flight }: EarlierFeatures
) {
  const { platform, exportDirectory, createRecordRepository, createStoredValue } = context;
  const { clock } = platform;
  const flights = flight.repository;
  const records = createSyncedBalloonRecords(createRecordRepository);
  flights.subscribe((ids) => removeSheetsOfDeletedFlights(records, flights, ids));

  const profileStore = createProfileStore(
    records,
    createStoredValue('balloons.choice', z.object({ balloonId: z.string().nullable() })),
    platform.createId
  );
  const storedLedger = createStoredValue('balloons.gas-ledger', gasLedgerSchema);
  const tracker = createGasTracker({ records, flights, storedLedger, clock });
  const gasStore = createGasStore(tracker, profileStore, clock);

  function updateNotifications(previous: GasLedger | null): void {
    const { format } = settings.formatterStore.getState();
    scheduleGasAlarms(platform, format, { previous, current: tracker.getLedger() });
  }
  updateNotifications(null);
  tracker.subscribe(updateNotifications);

  const inputProvider: InputProvider = ({ session }) => {
    const ledger = tracker.getLedger();
    return ledger && ledger.flightId === session.flight?.id ? { gas: ledger } : {};
  };

  function followSnapshot(snapshot: RecorderSnapshot, events: readonly RecorderEvent[]): void {
    const armedBalloonId = snapshot.computer.phase === 'idle' ? null : snapshot.session.balloonId;
    gasStore.getState().followFlight(armedBalloonId, describeProgress(snapshot, events));
    if (events.some(({ type }) => type === 'flightSaved')) tracker.saveLanded();
  }

  /** It stays subscribed through sign-out, whose stop must close the ledger and cancel its alarms. */
  function followRecorder(recorder: Recorder): void {
    tracker.saveLanded();
    followSnapshot(recorder.getSnapshot(), []);
    recorder.subscribe((update) => followSnapshot(update, update.events));
  }

  return { records, exportDirectory, profileStore, gasStore, inputProvider, followRecorder };
}

export type BalloonsFeature = ReturnType<typeof createBalloonsFeature>;
