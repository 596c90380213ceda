import { router } from 'expo-router';

import { Notice } from '@/core/components/notice';
import { t } from '@/core/i18n/translate';

import { useSession } from '../account-context';

export function SessionExpiredNotice() {
  const isExpired = useSession(({ state }) => state.status === 'expired');
  if (!isExpired) return null;
  return (
    <Notice
      tone="caution"
      title={t('account.expired.title')}
      message={t('account.expired.message')}
      action={{ label: t('account.expired.action'), onPress: () => router.push('/sign-in') }}
    />
  );
}
