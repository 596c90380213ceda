import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import { RECORDING_USER_NAME } from './connect-sensors';
import type { LocationUpdates } from './location-updates';
import type { Recorder } from './recorder-types';

/** Arms the recorder only once background location runs; without permission it stays idle. */
export function startRecording(
  recorder: Recorder,
  locationUpdates: LocationUpdates,
  balloonId: string | null
): ResultAsync<void, AppError> {
  return locationUpdates
    .request(RECORDING_USER_NAME, 'background')
    .map(() => recorder.arm(balloonId))
    .orTee(() => {
      const isIdle = recorder.getSnapshot().computer.phase === 'idle';
      if (isIdle) locationUpdates.release(RECORDING_USER_NAME);
    });
}
