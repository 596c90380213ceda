import type { LatLon } from '@/core/geo/coordinates';

import type { AirportWeather } from './airport/airport-weather';
import type { ForecastSet } from './forecast/forecast';
import type { PlaceDataSource } from './place/place-data';

export interface WeatherRepository {
  /** Every model that covers the position. */
  readonly allForecasts: PlaceDataSource<ForecastSet>;
  /** Downloads one model only: the preferred one, or else the finest that covers the position. */
  readonly singleForecast: PlaceDataSource<ForecastSet>;
  readonly airportWeather: PlaceDataSource<AirportWeather>;
  /** Where `singleForecast` was last fetched, for a start without a fix. */
  getLastLocalPosition(): LatLon | null;
}
