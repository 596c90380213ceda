import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/core/components/button';
import { Screen } from '@/core/components/screen';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { formatDate } from '@/core/units/time-format';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { createUntrackedFlight } from '../../../domain/create-untracked-flight';
import { WithFlight } from '../../components/with-flight';
import {
  createEntryFields,
  createEntrySchema,
  type EntryChanges,
  type EntryFields,
} from '../../forms/entry-form';
import { FormExit } from '../../forms/form-exit';
import { useLogbookFeature } from '../../logbook-context';
import { DetailFields, TimeFields } from './_fields';

export function NewEntryScreen() {
  return <EntryForm flight={null} />;
}

export function EditEntryScreen() {
  return <WithFlight>{({ flight }) => <EntryForm flight={flight} />}</WithFlight>;
}

function EntryForm({ flight }: { readonly flight: FlightRecord | null }) {
  const { flights } = useLogbookFeature();
  const { clock, createId } = usePlatform();
  const { showSuccess, showFailure } = useToast();
  const format = useFormatter();
  const [isSaved, setIsSaved] = useState(false);
  const hasTrack = flight !== null && flight.body.pointCount > 0;
  const { control, handleSubmit, formState } = useForm<EntryFields, unknown, EntryChanges>({
    resolver: zodResolver(createEntrySchema(hasTrack, format, clock.nowMs())),
    defaultValues: createEntryFields(flight?.body ?? null, format, clock.nowMs()),
  });

  function saveEntry(changes: EntryChanges): void {
    const saved = flight
      ? flights.update(flight.id, changes)
      : flights.save(createId(), createUntrackedFlight(changes));
    saved.match(() => {
      showSuccess(t('logbook.form.saved'));
      setIsSaved(true);
    }, showFailure);
  }

  return (
    <Screen
      title={t(flight ? 'logbook.detail.edit' : 'logbook.form.newTitle')}
      subtitle={flight ? formatDate(flight.body.takeoffAtMs) : t('logbook.add.entryHint')}
      footer={
        <Button
          label={t('common.save')}
          disabled={isSaved || formState.isSubmitting}
          onPress={() => void handleSubmit(saveEntry)()}
        />
      }
    >
      {!hasTrack && <TimeFields control={control} />}
      <DetailFields control={control} />
      <FormExit isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
