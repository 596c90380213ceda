import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { formatDate } from '@/core/units/time-format';
import type { FlightRecord } from '@/features/flight/domain/flight';

import { useLogbookFeature } from '../logbook-context';

interface DeleteFlightDialogProps {
  readonly flight: FlightRecord;
  readonly onDeleted?: () => void;
  readonly onClose: () => void;
}

export function DeleteFlightDialog({ flight, onDeleted, onClose }: DeleteFlightDialogProps) {
  const { flights } = useLogbookFeature();
  const { showSuccess, showFailure } = useToast();
  const deleteFlight = () =>
    flights.remove(flight.id).match(() => {
      showSuccess(t('logbook.deletion.done'));
      onDeleted?.();
    }, showFailure);

  return (
    <ConfirmDialog
      isDestructive
      title={t('logbook.deletion.title')}
      message={t('logbook.deletion.message', { date: formatDate(flight.body.takeoffAtMs) })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteFlight}
      onClose={onClose}
    />
  );
}
