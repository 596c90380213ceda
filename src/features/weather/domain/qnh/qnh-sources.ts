import type { AirportWeather } from '../airport/airport-weather';
import type { Forecast } from '../forecast/forecast';
import type { QnhSources } from './select-qnh';

/** Returns the automatic sources that `selectQnh` chooses from. */
export function listAutomaticQnhSources(
  airportWeather: AirportWeather | null,
  forecast: Forecast | null
): Pick<QnhSources, 'reports' | 'forecast'> {
  return {
    reports: (airportWeather?.reports ?? []).map(
      ({ stationId, position, qnhHpa, observedAtMs }) => ({
        stationId,
        position,
        hpa: qnhHpa,
        observedAtMs,
      })
    ),
    forecast: forecast && {
      fetchedAtMs: forecast.fetchedAtMs,
      hours: forecast.hours.map(({ validAtMs, qnhHpa }) => ({ validAtMs, hpa: qnhHpa })),
    },
  };
}
