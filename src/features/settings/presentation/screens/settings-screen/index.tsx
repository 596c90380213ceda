import SettingsIcon from 'lucide-react-native/icons/settings';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

export function SettingsScreen() {
  return (
    <Screen isTab title={t('common.tabs.settings')}>
      <EmptyState
        icon={SettingsIcon}
        title={t('settings.empty.title')}
        message={t('settings.empty.message')}
      />
    </Screen>
  );
}
