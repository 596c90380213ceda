import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Notice } from '@/core/components/notice';
import { useIsOnline } from '@/core/context/use-is-online';
import type { AppError } from '@/core/errors/app-error';
import { computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import { formatAge, HOUR_MS } from '@/core/units/time-format';

import { PLACE_FORECAST_POLICY } from '../../../domain/place/refresh-policies';
import { useWeatherSelection } from '../../weather-context';
import { getModelName } from '../../weather-format';
import type { WeatherView } from '../../weather-view';

/** The server's cache and the phone's together account for one hour. */
const OUTDATED_AFTER_MS = 1.5 * HOUR_MS;

interface ForecastNoticesProps {
  readonly view: WeatherView;
  readonly error: AppError | null;
}

/** Says when the forecast is old, from elsewhere, or from another model than the chosen one. */
export function ForecastNotices({ view, error }: ForecastNoticesProps) {
  const { forecast, format } = view;
  const chosenModel = useWeatherSelection((selection) => selection.model);
  const isOffline = !useIsOnline() || error?.kind === 'offline' || error?.kind === 'timeout';
  const ageMs = view.nowMs - forecast.fetchedAtMs;
  const distanceM = computeDistanceM(view.fetchedPosition, view.position);
  const isStale = isOffline || error !== null || ageMs > OUTDATED_AFTER_MS;

  return (
    <>
      {isStale && (
        <Notice
          tone="caution"
          icon={isOffline ? WifiOff : undefined}
          title={isOffline ? t('common.noConnection') : t('weather.notices.outdated')}
          message={t('weather.notices.lastFetch', { age: formatAge(ageMs) })}
        />
      )}
      {isStale && distanceM > PLACE_FORECAST_POLICY.refreshAfterM && (
        <Notice
          tone="caution"
          message={t('weather.notices.elsewhere', { distance: format.distance(distanceM).text })}
        />
      )}
      {chosenModel !== null && chosenModel !== forecast.model && (
        <Notice
          message={t('weather.notices.otherModel', {
            chosen: getModelName(chosenModel),
            shown: getModelName(forecast.model),
          })}
        />
      )}
    </>
  );
}
