import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { StatusPill } from '@/core/components/status-pill';
import { t } from '@/core/i18n/translate';

import { useLocation, useRecording } from '../recording-context';

const phaseIcons = { armed: CircleDot, airborne: BalloonIcon, landed: CircleCheck };

/** `hidesAirborne` frees room on a crowded map, where the Stop button says as much. */
export function RecordingPills({ hidesAirborne }: { readonly hidesAirborne: boolean }) {
  const state = useRecording((recording) => recording.state);
  const hasFix = useRecording(
    ({ flightState }) => flightState !== null && !flightState.isPositionStale
  );
  const { permission, error, refresh } = useLocation((location) => location);
  const isPermitted = permission === 'granted';

  return (
    <>
      {state.phase !== 'idle' && !(hidesAirborne && state.phase === 'airborne') && (
        <StatusPill
          icon={phaseIcons[state.phase]}
          label={t(`recording.phase.${state.phase}`)}
          onPress={
            state.phase === 'landed' ? () => router.push(`/flights/${state.flightId}`) : undefined
          }
        />
      )}
      {isPermitted && error && (
        <StatusPill
          isCaution
          icon={LocateOff}
          label={t('recording.locationFailed')}
          onPress={() => void refresh()}
        />
      )}
      {isPermitted && !error && !hasFix && (
        <StatusPill isCaution icon={LocateOff} label={t('recording.waitingForGps')} />
      )}
    </>
  );
}
