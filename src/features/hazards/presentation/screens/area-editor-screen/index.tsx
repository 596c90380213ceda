import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { navigateBack } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { FallbackScreen } from '@/core/components/fallback-screens';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { useDisclosure } from '@/core/components/use-disclosure';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { SensitiveArea } from '../../../domain/sensitive-area';
import { createAreaFormSchema, createAreaFormValues } from '../../area-form';
import { useHazardsFeature } from '../../hazards-context';
import { AreaFields } from './_area-fields';
import { DrawingMap } from './_drawing-map';

export function NewAreaScreen() {
  return <AreaEditor area={null} />;
}

/** Edits the area as it was on opening, so that a sync never replaces what is being typed. */
export function EditAreaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sensitiveAreaStore } = useHazardsFeature();
  const [area] = useState(() =>
    sensitiveAreaStore.getState().areas.find((stored) => stored.id === id)
  );
  if (area) return <AreaEditor area={area} />;
  return (
    <FallbackScreen
      icon={PawPrint}
      title={t('hazards.areas.missingTitle')}
      message={t('hazards.areas.missingMessage')}
      actionLabel={t('common.back')}
      onAction={navigateBack}
    />
  );
}

function AreaEditor({ area }: { readonly area: SensitiveArea | null }) {
  const format = useFormatter();
  const { showFailure } = useToast();
  const { save, remove } = useHazardsFeature().sensitiveAreaStore.getState();
  const deleteDialog = useDisclosure();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createAreaFormSchema(format)),
    defaultValues: createAreaFormValues(area, format),
  });
  const finish = () => setIsFinished(true);
  const submit = handleSubmit((body) => save(area?.id ?? null, body).match(finish, showFailure));

  // The guard has to be inactive before the screen is left.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return (
    <Screen
      title={t(area ? 'hazards.editor.editTitle' : 'hazards.editor.newTitle')}
      scrolls={false}
      actions={
        area && (
          <IconButton icon={Trash} label={t('hazards.editor.delete')} onPress={deleteDialog.open} />
        )
      }
      footer={
        <Button
          label={t('hazards.editor.save')}
          disabled={isFinished}
          onPress={() => void submit()}
        />
      }
    >
      <Column grow style={styles.column}>
        <DrawingMap control={control} savedShape={area?.shape ?? null} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.form}
          contentContainerStyle={styles.fields}
        >
          <AreaFields control={control} />
        </ScrollView>
      </Column>
      <UnsavedChangesGuard isActive={formState.isDirty && !isFinished} />
      {area && deleteDialog.isOpen && (
        <ConfirmDialog
          isDestructive
          title={t('hazards.editor.deleteTitle', { name: area.name })}
          message={t('hazards.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(area.id).match(finish, showFailure)}
          onClose={deleteDialog.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  form: { flex: 1.15 },
  fields: { gap: spacing.md, paddingVertical: spacing.md },
});
