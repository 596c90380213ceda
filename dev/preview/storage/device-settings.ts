import type { PermissionStatus } from '@/core/platform/common';

import type { SimulatorState } from '../../simulator/simulator';
import type { PermissionName } from '../../simulator/simulator-controls';
import { DEVICE_SETTINGS_STORAGE_KEY } from './storage-keys';

/** The state of the simulated device that survives a reload. */
export interface DeviceSettings {
  permissions: Record<PermissionName, PermissionStatus>;
  isGpsEnabled: boolean;
  isBarometerEnabled: boolean;
  isOnline: boolean;
  clockOffsetMs: number;
  simulatorState?: SimulatorState;
}

export function loadDeviceSettings(): DeviceSettings {
  const stored = JSON.parse(
    localStorage.getItem(DEVICE_SETTINGS_STORAGE_KEY) ?? '{}'
  ) as Partial<DeviceSettings>;
  return {
    isGpsEnabled: true,
    isBarometerEnabled: true,
    isOnline: true,
    clockOffsetMs: 0,
    ...stored,
    permissions: {
      location: 'undetermined',
      microphone: 'undetermined',
      notifications: 'undetermined',
      ...stored.permissions,
    },
  };
}

export function saveDeviceSettings(settings: DeviceSettings): void {
  localStorage.setItem(DEVICE_SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
