import { useTeamRefresh, useTeamRole } from '../../team-context';
import { ActiveTeam } from './_active-team';
import { NoTeam } from './_no-team';

export function TeamScreen() {
  const role = useTeamRole();
  useTeamRefresh();
  return role === null ? <NoTeam /> : <ActiveTeam role={role} />;
}
