import { useEffect, useState } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import { useNowMs } from '@/core/context/use-now-ms';
import { MINUTE_MS } from '@/core/units/time-format';
import {
  useRecording,
  useRecordingFeature,
} from '@/features/recording/presentation/recording-context';
import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';
import { useTerrain } from '@/features/terrain/presentation/terrain-context';
import { findForecastHour } from '@/features/weather/domain/forecast/forecast';
import { useLocalForecast } from '@/features/weather/presentation/weather-context';

/** Returns the forecast temperature and the terrain's elevation here; null where unknown. */
export function useSiteConditions() {
  usePositionUpdates('load');
  const forecast = useLocalForecast();
  const nowMs = useNowMs(MINUTE_MS);
  const terrain = useTerrain();
  const isOnline = useIsOnline();
  const { store } = useRecordingFeature();
  const hasPosition = useRecording(({ flightState }) => flightState?.isPositionStale === false);
  const [elevationM, setElevationM] = useState<number | null>(null);

  useEffect(() => {
    const position = store.getState().flightState?.position;
    if (hasPosition && position) void terrain.loadElevationM(position).then(setElevationM);
  }, [terrain, store, hasPosition, isOnline]);

  const temperatureC = forecast && (findForecastHour(forecast, nowMs)?.temperatureC ?? null);
  return { temperatureC, elevationM };
}
