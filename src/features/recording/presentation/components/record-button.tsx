import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { StyleProp, ViewStyle } from 'react-native';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { FlightButton } from '@/core/components/flight-button';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { useProGate } from '@/features/subscription/presentation/use-pro-gate';

import { useLocation, useRecording } from '../recording-context';

interface RecordButtonProps {
  /** Opens the sheet that arms the recording. */
  readonly onStart: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function RecordButton({ onStart, style }: RecordButtonProps) {
  const phase = useRecording(({ state }) => state.phase);
  const stop = useRecording((recording) => recording.stop);
  const hasPermission = useLocation(({ permission }) => permission === 'granted');
  const requirePro = useProGate();
  const confirmation = useDisclosure();

  if (phase === 'idle') {
    return (
      <FlightButton
        icon={Play}
        variant="primary"
        label={t('recording.startLabel')}
        caption={t('recording.start')}
        disabled={!hasPermission}
        onPress={() => requirePro(onStart)}
        style={style}
      />
    );
  }
  return (
    <>
      <FlightButton
        icon={Square}
        variant="primary"
        label={t('recording.stopLabel')}
        caption={t('recording.stop')}
        onPress={confirmation.open}
        style={style}
      />
      {confirmation.isOpen && (
        <ConfirmDialog
          isDestructive
          size="flight"
          title={t('recording.confirmStop.title')}
          message={t(`recording.confirmStop.${phase}`)}
          confirmLabel={t('recording.stop')}
          cancelLabel={t('recording.confirmStop.keepRecording')}
          onConfirm={stop}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
