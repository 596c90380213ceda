import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import type { AppError } from '@/core/errors/app-error';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

interface ReadFailureProps {
  readonly error: AppError;
  /** Buttons. */
  readonly children?: ReactNode;
}

export function ReadFailure({ error, children }: ReadFailureProps) {
  return (
    <EmptyState icon={HardDrive} title={t('logbook.readFailed')} message={describeError(error)}>
      {children}
    </EmptyState>
  );
}
