import { MINUTE_MS } from '@/core/units/time-format';

import type { RefreshPolicy } from './place-data';

/** For the forecast that follows the phone. Models update hourly at best, and data may be metered. */
export const LOCAL_FORECAST_POLICY: RefreshPolicy = {
  refreshAfterMs: 30 * MINUTE_MS,
  refreshAfterM: 10_000,
  maxDistanceM: 100_000,
};

/** For a forecast on screen. The finest models have grid cells of about 2 km. */
export const PLACE_FORECAST_POLICY: RefreshPolicy = {
  refreshAfterMs: 30 * MINUTE_MS,
  refreshAfterM: 2_000,
  maxDistanceM: 25_000,
};

/** Airports report every 30 or 60 minutes. */
export const AIRPORT_WEATHER_POLICY: RefreshPolicy = {
  refreshAfterMs: 10 * MINUTE_MS,
  refreshAfterM: 10_000,
  maxDistanceM: 100_000,
};
