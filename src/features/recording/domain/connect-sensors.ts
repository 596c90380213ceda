import type { BarometerService } from '@/core/platform/barometer';
import type { Clock } from '@/core/platform/clock';
import type { Unsubscribe } from '@/core/platform/common';
import type { KeepAwakeService } from '@/core/platform/keep-awake';
import type { LocationFix, LocationService } from '@/core/platform/location';

import type { LocationUpdates } from './location-updates';
import type { Recorder } from './recorder-types';

export const RECORDING_USER_NAME = 'recording';
const TICK_INTERVAL_MS = 1_000;

interface Device {
  readonly location: LocationService;
  readonly barometer: BarometerService;
  readonly keepAwake: KeepAwakeService;
  readonly clock: Clock;
}

const keepFinite = (value: number | null) => (Number.isFinite(value) ? value : null);

/** One NaN would stay in the filters' state, and spoil every later point. */
function discardNonFiniteValues(fix: LocationFix): LocationFix {
  return {
    ...fix,
    altitudeMslM: keepFinite(fix.altitudeMslM),
    accuracyM: keepFinite(fix.accuracyM),
    speedMps: keepFinite(fix.speedMps),
    courseDeg: keepFinite(fix.courseDeg),
  };
}

/** Returns a function that runs `start` when called with true, and undoes it with false. */
function createToggle(start: () => Unsubscribe): (isActive: boolean) => void {
  let stop: Unsubscribe | null = null;
  return (isActive) => {
    if (isActive === (stop !== null)) return;
    stop?.();
    stop = isActive ? start() : null;
  };
}

/**
 * Feeds the recorder, and runs each device service only while it is needed. Sensor events drive
 * the recorder; the timer, which Android suspends in the background, only fills their gaps.
 */
export function connectSensors(
  recorder: Recorder,
  locationUpdates: LocationUpdates,
  { location, barometer, keepAwake, clock }: Device
): Unsubscribe {
  let hasRecentSample = false;

  const setRecording = createToggle(() => {
    void locationUpdates.request(RECORDING_USER_NAME, 'background');
    keepAwake.activate(RECORDING_USER_NAME);
    return () => {
      locationUpdates.release(RECORDING_USER_NAME);
      keepAwake.deactivate(RECORDING_USER_NAME);
    };
  });

  const setBarometer = createToggle(() =>
    barometer.subscribe((sample) => recorder.process({ type: 'pressure', ...sample }))
  );

  const setTicking = createToggle(() => {
    const timer = setInterval(() => {
      if (!hasRecentSample) recorder.process({ type: 'tick', timeMs: clock.nowMs() });
      hasRecentSample = false;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  function updateServices(): void {
    setRecording(recorder.getSnapshot().computer.phase !== 'idle');
    setBarometer(locationUpdates.hasRequests());
    setTicking(locationUpdates.hasRequests() || recorder.hasUnsavedData());
  }

  const subscriptions = [
    location.subscribe((fix) =>
      recorder.process({ type: 'fix', fix: discardNonFiniteValues(fix) })
    ),
    locationUpdates.subscribe(updateServices),
    recorder.subscribe(() => {
      hasRecentSample = true;
      updateServices();
    }),
  ];
  updateServices();
  // Background updates outlive the process, so this ends any that nothing has requested again.
  void locationUpdates.refresh();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const setActive of [setRecording, setBarometer, setTicking]) setActive(false);
    locationUpdates.releaseAll();
  };
}
