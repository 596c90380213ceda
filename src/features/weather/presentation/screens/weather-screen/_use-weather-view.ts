import { useMemo } from 'react';

import type { LatLon } from '@/core/geo/coordinates';
import { useFormatterAt, useSetting } from '@/features/settings/presentation/settings-context';

import { borrowVisibility } from '../../../domain/forecast/borrow-visibility';
import { type ForecastSet, selectForecast } from '../../../domain/forecast/forecast';
import { useWeatherSelection } from '../../weather-context';
import type { WeatherView } from '../../weather-view';

export function useWeatherView(
  forecastSet: ForecastSet | null,
  position: LatLon | null,
  nowMs: number
): WeatherView | null {
  const model = useWeatherSelection((selection) => selection.model);
  const hourMs = useWeatherSelection((selection) => selection.hourMs);
  const [limits] = useSetting('weatherLimits');
  const format = useFormatterAt(position ?? undefined);

  const models = useMemo(() => {
    const selected = forecastSet && selectForecast(forecastSet, model);
    if (!forecastSet || !selected) return null;
    return {
      fetchedPosition: forecastSet.position,
      forecast: borrowVisibility(selected, forecastSet.forecasts),
      otherForecasts: forecastSet.forecasts.filter((forecast) => forecast !== selected),
    };
  }, [forecastSet, model]);

  if (!models || !position) return null;
  const timeMs = hourMs !== null && hourMs > nowMs ? hourMs : nowMs;
  return { ...models, position, timeMs, nowMs, limits, format };
}
