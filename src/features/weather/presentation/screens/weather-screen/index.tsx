import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from '@/core/components/button';
import { EmptyState, LoadingState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { useNowMs } from '@/core/context/use-now-ms';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';
import { formatAge, MINUTE_MS } from '@/core/units/time-format';
import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';

import { getLoadedData } from '../../stores/place-data-store';
import { usePlacePosition } from '../../use-place-position';
import { useAirportWeather, useForecasts } from '../../use-place-weather';
import { AirportSection } from './_airport-section';
import { ForecastContent } from './_forecast-content';
import { ForecastNotices } from './_forecast-notices';
import { ModelPicker } from './_model-picker';
import { NoPositionState } from './_no-position-state';
import { PlacePicker } from './_place-picker';
import { useWeatherView } from './_use-weather-view';

export function WeatherScreen() {
  usePositionUpdates('weather');
  const nowMs = useNowMs(MINUTE_MS);
  const { position, isLastKnown } = usePlacePosition();
  const { state, refresh: refreshForecasts } = useForecasts(position);
  const airports = useAirportWeather(position);
  const forecastSet = position && getLoadedData(state);
  const view = useWeatherView(forecastSet, position, nowMs);
  const isRefreshing = state.status === 'ready' ? state.isRefreshing : state.status === 'loading';

  function refresh(): void {
    refreshForecasts();
    airports.refresh();
  }

  function describeAge(): string | undefined {
    if (!view) return undefined;
    if (isRefreshing) return t('weather.updating');
    return t('weather.updated', { age: formatAge(nowMs - view.forecast.fetchedAtMs) });
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.weather')}
      subtitle={describeAge()}
      actions={
        view && (
          <IconButton
            icon={RefreshCw}
            label={t('weather.refresh')}
            disabled={isRefreshing}
            onPress={refresh}
          />
        )
      }
    >
      <Row gap="sm">
        <PlacePicker isLastKnown={isLastKnown} />
        {forecastSet && view && <ModelPicker forecastSet={forecastSet} view={view} />}
      </Row>
      {!position && <NoPositionState />}
      {position && state.status === 'loading' && <LoadingState message={t('weather.loading')} />}
      {position && state.status === 'failed' && (
        <>
          <EmptyState
            icon={CloudOff}
            title={t('weather.failed')}
            message={describeError(state.error)}
          >
            <Button label={t('common.retry')} onPress={refresh} />
          </EmptyState>
          {airports.state.status === 'ready' && (
            <AirportSection state={airports.state} position={position} nowMs={nowMs} />
          )}
        </>
      )}
      {view && state.status === 'ready' && (
        <>
          <ForecastNotices view={view} error={state.error} />
          <ForecastContent view={view} airportState={airports.state} />
        </>
      )}
    </Screen>
  );
}
