import type { Clock } from '@/core/platform/clock';

import type { FakePlatform } from '../fakes/fake-platform';
import { parseCsvSamples } from '../simulator/csv-samples';
import { toLocationFix, toPressureSample } from '../simulator/sensor-events';
import { createSimulator } from '../simulator/simulator';
import type {
  PermissionName,
  SimulatedSample,
  SimulatorControls,
} from '../simulator/simulator-controls';
import type { BrowserStorage } from './storage/browser-storage';
import {
  type DeviceSettings,
  loadDeviceSettings,
  saveDeviceSettings,
} from './storage/device-settings';

/** Connects the simulator to the fakes, and returns its controls and the clock that follows it. */
export function createPreviewControls(
  fake: FakePlatform,
  storage: BrowserStorage
): { controls: SimulatorControls; clock: Clock } {
  const settings = loadDeviceSettings();
  const clock = { nowMs: () => Date.now() + settings.clockOffsetMs };
  const simulator = createSimulator({
    clock,
    deliverSample,
    initialState: settings.simulatorState,
  });
  const permissions = {
    location: fake.location.permission,
    notifications: fake.notifications.permission,
    microphone: fake.microphone.permission,
  };

  function updateSettings(changes: Partial<DeviceSettings>): void {
    saveDeviceSettings(Object.assign(settings, changes));
  }

  function advanceClock(durationMs: number): void {
    updateSettings({
      clockOffsetMs: settings.clockOffsetMs + durationMs,
      simulatorState: simulator.getState(),
    });
  }

  function deliverSample(sample: SimulatedSample): void {
    advanceClock(Math.max(0, sample.timeMs - clock.nowMs()));
    const pressureSample = toPressureSample(sample);
    if (settings.isBarometerEnabled && pressureSample) fake.barometer.emitSample(pressureSample);
    if (settings.isGpsEnabled) fake.location.emitFix(toLocationFix(sample));
  }

  fake.network.setOnline(settings.isOnline);
  fake.network.subscribe((isOnline) => updateSettings({ isOnline }));
  for (const name of Object.keys(permissions) as PermissionName[]) {
    permissions[name].set(settings.permissions[name]);
    permissions[name].subscribe((status) =>
      updateSettings({ permissions: { ...settings.permissions, [name]: status } })
    );
  }

  const controls: SimulatorControls = {
    ...simulator,
    replayCsv: (csvText, options) => simulator.feed(parseCsvSamples(csvText), options),
    placeAtCsvStart: (csvText) =>
      parseCsvSamples(csvText).slice(0, 1).forEach(simulator.placeAtSample),
    advanceClock,
    setClockOffset: (clockOffsetMs) => {
      updateSettings({ clockOffsetMs });
      simulator.placeAtSample(simulator.getState().sample);
    },
    getNowMs: clock.nowMs,
    setPermission: (name, status) => permissions[name].set(status),
    setGpsEnabled: (isGpsEnabled) => updateSettings({ isGpsEnabled }),
    setBarometerEnabled: (isBarometerEnabled) => updateSettings({ isBarometerEnabled }),
    setOnline: fake.network.setOnline,
    setForeground: fake.appState.setForeground,
    setDiskFull: fake.isDiskFull.set,
    setPickedFiles: (files) =>
      fake.documentPicker.setNextDocuments(
        files.map(({ name, base64 }) => ({
          name,
          bytes: Uint8Array.from(Buffer.from(base64, 'base64')),
        }))
      ),
    getOutputs: () => fake.outputs,
    flushStorage: async () => {
      fake.database.saveSnapshots();
      await storage.flush();
    },
  };
  return { controls, clock };
}
