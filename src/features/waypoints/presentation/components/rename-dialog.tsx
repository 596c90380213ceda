import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/core/components/dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import type { AppError } from '@/core/errors/app-error';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';

import { MAX_WAYPOINT_NAME_LENGTH, type Waypoint } from '../../domain/waypoint';
import { useWaypointStore } from '../waypoints-context';

const renameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, t('waypoints.nameMissing'))
    .max(MAX_WAYPOINT_NAME_LENGTH, t('waypoints.nameTooLong', { max: MAX_WAYPOINT_NAME_LENGTH })),
});

interface RenameDialogProps {
  readonly waypoint: Waypoint;
  readonly onClose: () => void;
}

export function RenameDialog({ waypoint, onClose }: RenameDialogProps) {
  const rename = useWaypointStore((state) => state.rename);
  const [error, setError] = useState<AppError | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: waypoint.name },
    resolver: zodResolver(renameSchema),
  });
  const submit = handleSubmit(({ name }) => rename(waypoint.id, name).match(onClose, setError));

  return (
    <Dialog
      title={t('waypoints.renameTitle')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
        { label: t('common.save'), onPress: () => void submit() },
      ]}
    >
      <FormField
        control={control}
        name="name"
        label={t('waypoints.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
