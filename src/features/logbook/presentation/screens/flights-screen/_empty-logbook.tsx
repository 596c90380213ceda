import BookOpen from 'lucide-react-native/icons/book-open';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';

import { createAddRows } from './_add-menu';
import { PlanningLinks } from './_planning-links';

export function EmptyLogbook() {
  return (
    <Screen isTab title={t('common.tabs.flights')}>
      <SessionExpiredNotice />
      <PlanningLinks />
      <EmptyState
        icon={BookOpen}
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
      />
      <RowGroup>{createAddRows()}</RowGroup>
    </Screen>
  );
}
