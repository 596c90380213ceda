import Gauge from 'lucide-react-native/icons/gauge';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { ListRow } from '@/core/components/list-row';
import { RowGroup } from '@/core/components/section';
import { Sheet } from '@/core/components/sheet';
import { useDisclosure } from '@/core/components/use-disclosure';
import { usePlatform } from '@/core/context/platform-context';
import { useNowMs } from '@/core/context/use-now-ms';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { MINUTE_MS } from '@/core/units/time-format';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';
import { useBalloonsFeature } from '@/features/balloons/presentation/balloons-context';
import {
  ArmingBalloon,
  BalloonsLink,
} from '@/features/balloons/presentation/components/arming-balloon';
import { OfflineDataRow } from '@/features/offline/presentation/components/offline-data-row';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import { QnhDialog } from '@/features/weather/presentation/components/qnh-dialog';
import { describeQnh } from '@/features/weather/presentation/describe-qnh';
import { useQnh } from '@/features/weather/presentation/qnh-context';

import { useRecording } from '../recording-context';

const DETENTS = [0.6, 1];

/** The last checks before takeoff, and the button that arms the recorder. */
export function ArmingSheet({ onClose }: { readonly onClose: () => void }) {
  const { notifications } = usePlatform();
  const start = useRecording((recording) => recording.start);
  const { profileStore } = useBalloonsFeature();
  const { isBusy, error, run } = useAsyncAction();

  const arm = () =>
    run(() =>
      start({ balloonId: profileStore.getState().selectedId }).andTee(() => {
        // Warnings reach a locked screen as notifications.
        void notifications.requestPermission();
        onClose();
      })
    );

  return (
    <Sheet
      title={t('recording.arm.title')}
      subtitle={t('recording.arm.subtitle')}
      detents={DETENTS}
      initialDetentIndex={1}
      onClose={onClose}
    >
      <Button
        size="flight"
        icon={Play}
        label={t('recording.arm.confirm')}
        isBusy={isBusy}
        onPress={arm}
      />
      <ErrorNotice error={error} />
      <SessionExpiredNotice />
      <ArmingBalloon />
      <RowGroup>
        <GpsRow />
        <QnhRow />
        <OfflineDataRow />
      </RowGroup>
      <BalloonsLink />
    </Sheet>
  );
}

function GpsRow() {
  const format = useFormatter();
  const hasFix = useRecording(
    ({ flightState }) => flightState !== null && !flightState.isPositionStale
  );
  const accuracy = useRecording(
    ({ flightState }) => format.altitude(flightState?.accuracyM ?? null).text
  );
  return (
    <ListRow
      icon={LocateFixed}
      iconColor={hasFix ? hues.green : hues.orange}
      title={t('recording.arm.position')}
      subtitle={hasFix ? t('recording.arm.accuracy', { accuracy }) : t('recording.waitingForGps')}
    />
  );
}

function QnhRow() {
  const format = useFormatter();
  const qnh = useQnh();
  const nowMs = useNowMs(MINUTE_MS);
  const dialog = useDisclosure();
  return (
    <>
      <ListRow
        icon={Gauge}
        iconColor={qnh.source === 'fallback' ? hues.orange : hues.green}
        title={t('weather.qnh.field')}
        subtitle={describeQnh(qnh, format, nowMs)}
        onPress={dialog.open}
      />
      {dialog.isOpen && <QnhDialog onClose={dialog.close} />}
    </>
  );
}
