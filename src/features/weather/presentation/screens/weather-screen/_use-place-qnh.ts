import type { AirportWeather } from '../../../domain/airport/airport-weather';
import type { Qnh } from '../../../domain/qnh/qnh';
import { listAutomaticQnhSources } from '../../../domain/qnh/qnh-sources';
import { selectQnh } from '../../../domain/qnh/select-qnh';
import { useQnh } from '../../qnh-context';
import { useWeatherSelection } from '../../weather-context';
import type { WeatherView } from '../../weather-view';

/** Returns the altimeter's setting for "here", and the automatic one for any other place. */
export function usePlaceQnh(view: WeatherView, airportWeather: AirportWeather | null): Qnh {
  const altimeterQnh = useQnh();
  const isHere = useWeatherSelection(({ place }) => place.kind === 'here');
  if (isHere) return altimeterQnh;
  return selectQnh({
    ...listAutomaticQnhSources(airportWeather, view.forecast),
    nowMs: view.nowMs,
    position: view.position,
    manual: null,
    recorder: { isAirborne: false, lastLandingAtMs: null, lastStopAtMs: null },
  });
}
