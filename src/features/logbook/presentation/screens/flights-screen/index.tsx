import BookOpen from 'lucide-react-native/icons/book-open';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

export function FlightsScreen() {
  return (
    <Screen isTab title={t('common.tabs.flights')}>
      <EmptyState
        icon={BookOpen}
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
      />
    </Screen>
  );
}
