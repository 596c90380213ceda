import { useMemo } from 'react';

import type { LatLon } from '@/core/geo/coordinates';
import { computeDeclinationDeg } from '@/core/units/declination';
import { createFormatter } from '@/core/units/formatter';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { borrowVisibility } from '../../../domain/forecast/borrow-visibility';
import { floorToHour } from '../../../domain/forecast/flying-slots';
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
  const [units] = useSetting('units');
  const [northReference] = useSetting('northReference');
  const currentHourMs = floorToHour(nowMs);

  const format = useMemo(() => {
    const isMagnetic = northReference === 'magnetic' && position !== null;
    const declinationDeg = isMagnetic ? computeDeclinationDeg(position, currentHourMs) : null;
    return createFormatter(units, declinationDeg);
  }, [units, northReference, position, currentHourMs]);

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
