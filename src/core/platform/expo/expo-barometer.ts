import { Barometer } from 'expo-sensors';

import type { BarometerService } from '../barometer';

/** iOS ignores the interval and reports about once a second. */
const UPDATE_INTERVAL_MS = 200;

export function createExpoBarometer(): BarometerService {
  return {
    subscribe: (listener) => {
      Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      // The first listener makes iOS ask for the motion permission. The sensor's own timestamp
      // counts from boot, so the time of arrival replaces it.
      const subscription = Barometer.addListener(({ pressure }) =>
        listener({ timeMs: Date.now(), pressureHpa: pressure })
      );
      return () => subscription.remove();
    },
  };
}
