import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { navigateBack } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { RowGroup } from '@/core/components/section';
import { useDisclosure } from '@/core/components/use-disclosure';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { ProfileDraft } from '../../../domain/profiles';
import { useBalloonsFeature } from '../../balloons-context';
import { createProfileSchema, createProfileValues } from '../../forms/profile-form';
import { CylinderList } from './_cylinder-list';
import { BurnerFields, IdentityFields, LimitFields } from './_profile-fields';

interface BalloonFormProps {
  readonly balloonId: string;
  readonly initialDraft: ProfileDraft | null;
  readonly isNew?: boolean;
}

export function BalloonForm({ balloonId, initialDraft, isNew = false }: BalloonFormProps) {
  const format = useFormatter();
  const { save, remove } = useBalloonsFeature().profileStore.getState();
  const { showFailure } = useToast();
  const deletion = useDisclosure();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createProfileValues(format, initialDraft),
    resolver: zodResolver(createProfileSchema(format)),
    mode: 'onTouched',
  });

  // Leaving waits for the render that switches the guard off.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  const finish = () => setIsFinished(true);
  const submit = handleSubmit((draft) => save(balloonId, draft).match(finish, showFailure));

  return (
    <Screen
      title={t(isNew ? 'balloons.form.newTitle' : 'balloons.form.editTitle')}
      footer={<Button label={t('balloons.form.save')} onPress={() => void submit()} />}
    >
      <IdentityFields control={control} />
      <LimitFields control={control} />
      <CylinderList control={control} />
      <BurnerFields control={control} />
      {!isNew && (
        <RowGroup>
          <ListRow
            icon={Copy}
            title={t('balloons.form.duplicate')}
            onPress={() =>
              router.replace({ pathname: '/balloons/new', params: { copyOf: balloonId } })
            }
          />
          <ListRow
            icon={Trash2}
            iconColor={hues.red}
            isDestructive
            title={t('balloons.form.delete')}
            onPress={deletion.open}
          />
        </RowGroup>
      )}
      {deletion.isOpen && (
        <ConfirmDialog
          isDestructive
          title={t('balloons.form.deleteTitle', { name: initialDraft?.name ?? '' })}
          message={t('balloons.form.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(balloonId).match(finish, showFailure)}
          onClose={deletion.close}
        />
      )}
      <UnsavedChangesGuard isActive={formState.isDirty && !isFinished} />
    </Screen>
  );
}
