import { useTeamRestore, useTeamRole } from '../../team-context';
import { ActiveTeam } from './_active-team';
import { NoTeam } from './_no-team';

export function TeamScreen() {
  const role = useTeamRole();
  useTeamRestore();
  return role === null ? <NoTeam /> : <ActiveTeam role={role} />;
}
