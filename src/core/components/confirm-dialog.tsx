import { t } from '@/core/i18n/translate';

import type { ButtonProps } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly size?: ButtonProps['size'];
  readonly onConfirm: () => void;
  /** Called after either answer. */
  readonly onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = false,
  size,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={[
        { label: cancelLabel, variant: 'neutral', size, onPress: onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          size,
          onPress: confirm,
        },
      ]}
    />
  );
}
