import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { SyncBadge } from '@/features/sync/presentation/components/sync-badge';

import { DeleteFlightDialog } from '../../components/delete-flight-dialog';
import { navigateToFlights } from '../../components/with-flight';
import { describeBalloon, useBalloonOptions } from '../../use-balloon-options';
import { useOpenFlightId } from '../../use-open-flight-id';
import { LoadSection } from './_load-section';
import { NotesSection } from './_notes-section';

export function EntrySections({ flight }: { readonly flight: FlightRecord }) {
  const { id, body, syncState } = flight;
  const deleteDialog = useDisclosure();
  const isOpenFlight = useOpenFlightId() === id;
  const details = [
    ['balloon', describeBalloon(useBalloonOptions(), body.balloonId)],
    ['role', t(`logbook.roles.${body.role}`)],
    ['flightType', t(`logbook.flightTypes.${body.flightType}`)],
  ] as const;

  return (
    <>
      <LoadSection flight={flight} />
      <Section title={t('logbook.detail.entry')} accessory={<SyncBadge state={syncState} />}>
        <RowGroup>
          {details.map(([field, value]) => (
            <ListRow
              key={field}
              title={t(`logbook.fields.${field}`)}
              value={value}
              onPress={() => router.push(`/flights/${id}/edit`)}
            />
          ))}
        </RowGroup>
      </Section>
      <NotesSection flight={flight} />
      <RowGroup>
        {body.pointCount > 0 && (
          <ListRow
            icon={Scissors}
            iconColor={hues.slate}
            title={t('logbook.detail.correct')}
            subtitle={isOpenFlight ? t('logbook.detail.stillRecording') : undefined}
            onPress={isOpenFlight ? undefined : () => router.push(`/flights/${id}/times`)}
          />
        )}
        <ListRow
          isDestructive
          icon={Trash}
          iconColor={hues.red}
          title={t('logbook.deletion.action')}
          onPress={deleteDialog.open}
        />
      </RowGroup>
      {deleteDialog.isOpen && (
        <DeleteFlightDialog
          flight={flight}
          onDeleted={navigateToFlights}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
