import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/core/components/dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { useIsOnline } from '@/core/context/use-is-online';
import type { AppError } from '@/core/errors/app-error';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';

import { MAX_REGION_NAME_LENGTH, type NewRegion } from '../../../domain/offline-region';
import { useOfflineFeature } from '../../offline-context';

const formSchema = z.object({ name: z.string().trim().min(1, t('offline.new.nameMissing')) });

interface NameDialogProps {
  readonly plan: Omit<NewRegion, 'name'>;
  readonly onClose: () => void;
}

export function NameDialog({ plan, onClose }: NameDialogProps) {
  const { regions, add } = useOfflineFeature().regionStore.getState();
  const isOnline = useIsOnline();
  const [error, setError] = useState<AppError | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: t('offline.new.defaultName', { number: regions.length + 1 }) },
    resolver: zodResolver(formSchema),
  });

  const submit = handleSubmit(({ name }) =>
    add({ ...plan, name }).match(() => {
      onClose();
      router.dismissTo('/offline-regions');
    }, setError)
  );

  return (
    <Dialog
      title={t('offline.new.nameTitle')}
      message={t(isOnline ? 'offline.new.nameMessage' : 'offline.new.nameMessageOffline')}
      onClose={onClose}
      actions={[
        { variant: 'neutral', label: t('common.cancel'), onPress: onClose },
        { label: t('offline.new.start'), onPress: () => void submit() },
      ]}
    >
      <FormField
        control={control}
        name="name"
        label={t('offline.new.name')}
        maxLength={MAX_REGION_NAME_LENGTH}
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
