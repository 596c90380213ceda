import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconComponent } from '@/core/components/icon';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

import { useTalk, useTeam, useTeamSession } from './team-context';

interface TalkStatus {
  readonly icon: IconComponent;
  readonly label: string;
  readonly isCaution?: boolean;
  readonly onPress?: () => void;
}

/** Who talks, or why nobody can; null while the channel is free. */
export function useTalkStatus(): TalkStatus | null {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  const { transmitter, speakerId, permission } = useTalk((talk) => talk);
  const connection = useTeam((team) => team.connection);
  const speakerName = useTeamSession(
    ({ members }) => members.find(({ userId }) => userId === speakerId)?.name
  );

  if (connection === 'connecting') return { icon: WifiOff, label: t('team.connection.connecting') };
  if (connection === 'disconnected') {
    return { icon: WifiOff, label: t('common.noConnection'), isCaution: true };
  }
  if (transmitter.status === 'cutOff') {
    return { icon: MicOff, label: t(`team.talk.cutOff.${transmitter.reason}`), isCaution: true };
  }
  if (transmitter.status === 'transmitting') {
    return { icon: AudioLines, label: t('team.talk.transmitting') };
  }
  if (speakerName)
    return { icon: AudioLines, label: t('team.talk.speaking', { name: speakerName }) };
  if (permission !== 'denied') return null;
  const onPress = () => void links.openSystemSettings().orTee(showFailure);
  return { icon: MicOff, label: t('team.talk.denied'), onPress };
}
