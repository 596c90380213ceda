import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { Card, Section } from '@/core/components/section';
import { TextField } from '@/core/components/text-field';
import { useDisclosure } from '@/core/components/use-disclosure';
import type { AppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import { type FlightRecord, MAX_NOTES_LENGTH } from '@/features/flight/domain/flight';

import { useLogbookFeature } from '../../logbook-context';

export function NotesSection({ flight }: { readonly flight: FlightRecord }) {
  const { isOpen, open, close } = useDisclosure();
  const { notes } = flight.body;
  return (
    <Section title={t('logbook.detail.notes')}>
      <Card>
        {notes !== '' && <AppText selectable>{notes}</AppText>}
        <Button
          variant="secondary"
          label={t(notes === '' ? 'logbook.detail.addNotes' : 'logbook.detail.editNotes')}
          onPress={open}
        />
      </Card>
      {isOpen && <NotesDialog flight={flight} onClose={close} />}
    </Section>
  );
}

interface NotesDialogProps {
  readonly flight: FlightRecord;
  readonly onClose: () => void;
}

function NotesDialog({ flight, onClose }: NotesDialogProps) {
  const { flights } = useLogbookFeature();
  const [notes, setNotes] = useState(flight.body.notes);
  const [error, setError] = useState<AppError | null>(null);
  const discardDialog = useDisclosure();
  const saveNotes = () =>
    flights.update(flight.id, { notes: notes.trim() }).match(onClose, setError);
  const cancelEditing = notes === flight.body.notes ? onClose : discardDialog.open;

  // The question reuses this Dialog's modal: iOS cannot dismiss two nested modals at once.
  if (discardDialog.isOpen) {
    return (
      <Dialog
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        onClose={discardDialog.close}
        actions={[
          {
            label: t('common.discardChanges.keepEditing'),
            variant: 'neutral',
            onPress: discardDialog.close,
          },
          { label: t('common.discardChanges.discard'), variant: 'destructive', onPress: onClose },
        ]}
      />
    );
  }

  return (
    <Dialog
      title={t('logbook.detail.editNotes')}
      onClose={cancelEditing}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: cancelEditing },
        { label: t('common.save'), onPress: saveNotes },
      ]}
    >
      <TextField
        autoFocus
        multiline
        label={t('logbook.detail.notes')}
        maxLength={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={setNotes}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
