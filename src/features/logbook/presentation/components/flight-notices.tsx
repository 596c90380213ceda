import Car from 'lucide-react-native/icons/car';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { SyncFailureNotice } from '@/features/sync/presentation/components/sync-failure-notice';

import { useLogbookFeature } from '../logbook-context';
import { DeleteFlightDialog } from './delete-flight-dialog';

interface FlightNoticesProps {
  readonly flight: FlightRecord;
  readonly onDiscarded?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** What a flight needs from the pilot: a retry, or a decision about possible ground movement. */
export function FlightNotices({ flight, onDiscarded, style }: FlightNoticesProps) {
  const { flights } = useLogbookFeature();
  const { showFailure } = useToast();
  const discardDialog = useDisclosure();
  const { id, failure, body } = flight;
  if (failure === null && !body.isPossibleGroundMovement) return null;

  const keepFlight = () =>
    flights.update(id, { isPossibleGroundMovement: false }).orTee(showFailure);

  return (
    <Column gap="sm" style={style}>
      {failure && (
        <SyncFailureNotice failure={failure} onRetry={() => flights.retry(id).orTee(showFailure)} />
      )}
      {body.isPossibleGroundMovement && (
        <>
          <Notice
            icon={Car}
            title={t('logbook.groundMovement.title')}
            message={t('logbook.groundMovement.message')}
          />
          <Row gap="sm" align="stretch">
            <Button
              variant="neutral"
              label={t('logbook.groundMovement.discard')}
              onPress={discardDialog.open}
              style={styles.choice}
            />
            <Button
              variant="secondary"
              label={t('logbook.groundMovement.keep')}
              onPress={keepFlight}
              style={styles.choice}
            />
          </Row>
        </>
      )}
      {discardDialog.isOpen && (
        <DeleteFlightDialog flight={flight} onDeleted={onDiscarded} onClose={discardDialog.close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
