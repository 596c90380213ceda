import { usePlatform } from '@/core/context/platform-context';

import { useTalk } from './team-context';

/** Returns a function that asks for notifications and the microphone, so that no prompt comes in flight. */
export function useTeamPermissions(): () => void {
  const { notifications } = usePlatform();
  const requestMicrophone = useTalk((talk) => talk.requestPermission);
  return () => void notifications.requestPermission().then(requestMicrophone);
}
