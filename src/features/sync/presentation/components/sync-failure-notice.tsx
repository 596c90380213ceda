import { Notice } from '@/core/components/notice';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

import type { SyncFailure } from '../../domain/record-repository';

interface SyncFailureNoticeProps {
  readonly failure: SyncFailure;
  readonly onRetry: () => void;
}

export function SyncFailureNotice({ failure, onRetry }: SyncFailureNoticeProps) {
  return (
    <Notice
      tone="danger"
      message={t('sync.failure', { reason: describeError(failure) })}
      action={{ label: t('sync.retry'), onPress: onRetry }}
    />
  );
}
