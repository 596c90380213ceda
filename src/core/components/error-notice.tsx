import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { AppError } from '@/core/errors/app-error';
import { describeError } from '@/core/i18n/describe-error';

import { Notice } from './notice';

/** Shows a failed action beside its button; renders nothing without an error. */
export function ErrorNotice({ error }: { readonly error: AppError | null }) {
  if (error === null) return null;
  return (
    <Notice
      tone="danger"
      icon={error.kind === 'offline' ? WifiOff : undefined}
      message={describeError(error)}
    />
  );
}
