import { useState } from 'react';

import { Dialog } from '@/core/components/dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { TextField } from '@/core/components/text-field';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

import { useSession } from '../../account-context';

/** Asks for a typed word, because a logbook of decades must not go with two stray taps. */
export function DeleteAccountDialog({ onClose }: { readonly onClose: () => void }) {
  const deleteAccount = useSession((session) => session.deleteAccount);
  const { showSuccess } = useToast();
  const { isBusy, error, run } = useAsyncAction();
  const [typedWord, setTypedWord] = useState('');
  const word = t('account.deletion.word');
  const confirm = () =>
    run(() => deleteAccount().andTee(() => showSuccess(t('account.deletion.done'))));

  return (
    <Dialog
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
        {
          label: t('common.delete'),
          variant: 'destructive',
          isBusy,
          disabled: typedWord.trim().toUpperCase() !== word,
          onPress: confirm,
        },
      ]}
    >
      <TextField
        label={t('account.deletion.prompt', { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
