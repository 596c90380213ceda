import Users from 'lucide-react-native/icons/users';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

export function TeamScreen() {
  return (
    <Screen isTab title={t('common.tabs.team')}>
      <EmptyState icon={Users} title={t('team.empty.title')} message={t('team.empty.message')} />
    </Screen>
  );
}
