import { useUser } from '@/features/account/presentation/account-context';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { useTeamRole } from './team-context';

/** True for crew, and for a pilot who chases another balloon. A recording always keeps its controls. */
export function useIsCrewView(): boolean {
  const accountRole = useUser().role;
  const role = useTeamRole() ?? accountRole;
  const isRecording = useRecording(({ state }) => state.phase !== 'idle');
  return role === 'crew' && !isRecording;
}
