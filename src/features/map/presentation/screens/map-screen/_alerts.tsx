import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { Row } from '@/core/components/layout';
import { StatusPill } from '@/core/components/status-pill';
import { useIsShortScreen } from '@/core/components/use-is-short-screen';
import { useIsOnline } from '@/core/context/use-is-online';
import { t } from '@/core/i18n/translate';
import { HazardPills } from '@/features/hazards/presentation/components/hazard-pills';
import { MapUnavailablePill } from '@/features/offline/presentation/components/map-unavailable-pill';
import { TargetPill } from '@/features/prediction/presentation/components/target-pill';
import { RecordingPills } from '@/features/recording/presentation/components/recording-pills';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { NoticeBanner } from '@/features/team/presentation/components/notice-banner';
import { TrafficPill } from '@/features/traffic/presentation/components/traffic-status';
import { WarningBanner } from '@/features/warnings/presentation/components/warning-banner';
import { useActiveWaypoint } from '@/features/waypoints/presentation/waypoints-context';
import { QnhFallbackPill } from '@/features/weather/presentation/components/qnh-field';

interface AlertsProps {
  readonly showsStatus: boolean;
  readonly onOpenTarget: () => void;
}

/** The warning banner, or else the standing conditions, directly under the instruments. */
export function Alerts({ showsStatus, onOpenTarget }: AlertsProps) {
  const isOnline = useIsOnline();
  const hasWarning = useRecording(({ warnings }) => warnings.length > 0);
  const isShort = useIsShortScreen();
  const hasTarget = Boolean(useActiveWaypoint());
  return (
    <>
      <ActiveWarning />
      {showsStatus && !hasWarning && <NoticeBanner />}
      {showsStatus && !hasWarning && (
        <Row wrap gap="xs" style={styles.pills}>
          <RecordingPills hidesAirborne={isShort && hasTarget} />
          <TargetPill onPress={onOpenTarget} />
          <QnhFallbackPill />
          <HazardPills />
          <MapUnavailablePill />
          <TrafficPill />
          {!isOnline && <StatusPill icon={WifiOff} label={t('common.noConnection')} />}
        </Row>
      )}
    </>
  );
}

function ActiveWarning() {
  const warnings = useRecording((recording) => recording.warnings);
  const acknowledge = useRecording((recording) => recording.acknowledgeWarning);
  return <WarningBanner warnings={warnings} onAcknowledge={acknowledge} />;
}

const styles = StyleSheet.create({ pills: { pointerEvents: 'box-none' } });
