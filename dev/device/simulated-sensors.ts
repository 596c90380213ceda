import type { PlatformServices } from '@/core/platform/platform-services';

import { createFakeBarometer, createFakeLocation } from '../fakes/fake-sensors';
import { toLocationFix, toPressureSample } from '../simulator/sensor-events';
import { LAUNCH_SITE } from '../simulator/simulated-world';
import { createSimulator } from '../simulator/simulator';

/**
 * Sensors that rest at the simulated launch site, and fly the scripted flight in real time while
 * background updates run, as they do during a recording. They pause when the app is suspended.
 */
export function createSimulatedSensors({
  clock,
  appState,
}: PlatformServices): Pick<PlatformServices, 'location' | 'barometer'> {
  const location = createFakeLocation(appState);
  const barometer = createFakeBarometer();
  const simulator = createSimulator({
    clock,
    deliverSample: (sample) => {
      const pressureSample = toPressureSample(sample);
      if (pressureSample) barometer.emitSample(pressureSample);
      location.emitFix(toLocationFix(sample));
    },
  });

  return {
    barometer,
    location: {
      ...location,
      startBackgroundUpdates: (notice) =>
        location.startBackgroundUpdates(notice).andTee(() => simulator.fly({ durationS: 0 })),
      stopBackgroundUpdates: () =>
        location.stopBackgroundUpdates().andTee(() => simulator.place(LAUNCH_SITE)),
    },
  };
}
