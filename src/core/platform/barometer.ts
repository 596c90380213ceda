import type { Unsubscribe } from './common';

export interface PressureSample {
  /** Unix time in milliseconds. */
  readonly timeMs: number;
  readonly pressureHpa: number;
}

export interface BarometerService {
  /**
   * Runs the sensor while it has a listener, at 1 to 5 Hz. No sample arrives without a barometer,
   * without the iOS motion permission, or while an Android app is in the background.
   */
  subscribe(listener: (sample: PressureSample) => void): Unsubscribe;
}
