import { useMemo } from 'react';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { formatDate } from '@/core/units/time-format';
import { readTrackValue } from '@/features/flight/presentation/track-line';
import { useSetting } from '@/features/settings/presentation/settings-context';
import { SyncBadge } from '@/features/sync/presentation/components/sync-badge';

import { selectFlownPoints } from '../../../domain/track-analysis';
import { DeleteFlightDialog } from '../../components/delete-flight-dialog';
import { FlightNotices } from '../../components/flight-notices';
import { navigateToFlights, type OpenFlight, WithFlight } from '../../components/with-flight';
import { describeTimes } from '../../describe-flight';
import { createTrackScale } from '../../track-scale';
import { FlightMap } from './_flight-map';
import { NotesSection } from './_notes-section';

export function FlightDetailScreen() {
  return <WithFlight>{(open) => <FlightDetail {...open} />}</WithFlight>;
}

function FlightDetail({ flight, track }: OpenFlight) {
  const deleteDialog = useDisclosure();
  const { takeoffAtMs, landingAtMs } = flight.body;
  const points = useMemo(
    () =>
      track.status === 'loaded'
        ? selectFlownPoints(track.points, { takeoffAtMs, landingAtMs })
        : [],
    [track, takeoffAtMs, landingAtMs]
  );
  const [quantity] = useSetting('trackColor');
  const scale = useMemo(
    () =>
      createTrackScale(
        quantity,
        points.map((point) => readTrackValue(point, quantity))
      ),
    [points, quantity]
  );
  return (
    <Column grow>
      <FlightMap
        outline={flight.body.outline}
        points={points}
        scale={scale}
        cursor={null}
        sheetFraction={0.6}
      />
      <Sheet
        title={formatDate(takeoffAtMs)}
        subtitle={describeTimes(flight.body)}
        actions={<SyncBadge state={flight.syncState} />}
      >
        <FlightNotices flight={flight} onDiscarded={navigateToFlights} />
        <NotesSection flight={flight} />
        <Button
          variant="neutral"
          label={t('logbook.deletion.action')}
          onPress={deleteDialog.open}
        />
      </Sheet>
      {deleteDialog.isOpen && (
        <DeleteFlightDialog
          flight={flight}
          onDeleted={navigateToFlights}
          onClose={deleteDialog.close}
        />
      )}
    </Column>
  );
}
