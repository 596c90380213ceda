import { findForecastHour, type Forecast, type WeatherModelId } from './forecast';

export interface CompletedForecast extends Forecast {
  /** The other model that the visibility comes from. It must be shown with the values. */
  readonly visibilityModel: WeatherModelId | null;
}

const hasVisibility = ({ hours }: Forecast) => hours.some((hour) => hour.visibilityM !== null);

/** Most fine models publish no visibility, so it is taken from the finest that does. */
export function borrowVisibility(
  forecast: Forecast,
  forecasts: readonly Forecast[]
): CompletedForecast {
  const lender = hasVisibility(forecast) ? undefined : forecasts.find(hasVisibility);
  if (!lender) return { ...forecast, visibilityModel: null };
  return {
    ...forecast,
    visibilityModel: lender.model,
    hours: forecast.hours.map((hour) => ({
      ...hour,
      visibilityM: findForecastHour(lender, hour.validAtMs)?.visibilityM ?? null,
    })),
  };
}
