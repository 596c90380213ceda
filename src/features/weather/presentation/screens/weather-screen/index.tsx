import Wind from 'lucide-react-native/icons/wind';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

export function WeatherScreen() {
  return (
    <Screen isTab title={t('common.tabs.weather')}>
      <EmptyState
        icon={Wind}
        title={t('weather.empty.title')}
        message={t('weather.empty.message')}
      />
    </Screen>
  );
}
