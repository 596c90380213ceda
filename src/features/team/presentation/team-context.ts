import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import { useUser } from '@/features/account/presentation/account-context';

import type { LoggedNotice } from '../domain/notice';
import type { TeamSession } from '../domain/team-session';
import type { TalkStore, TalkStoreState } from './stores/talk-store';
import type { TeamStore, TeamStoreState } from './stores/team-store';

export const [TeamContext, useTeamFeature] = createRequiredContext<{
  readonly store: TeamStore;
  readonly talkStore: TalkStore;
}>('TeamContext');

export function useTeam<Selected>(select: (state: TeamStoreState) => Selected): Selected {
  return useStore(useTeamFeature().store, select);
}

export function useTalk<Selected>(select: (state: TalkStoreState) => Selected): Selected {
  return useStore(useTeamFeature().talkStore, select);
}

/** Returns null without a team. */
export function useTeamSession<Selected>(
  select: (session: TeamSession) => Selected
): Selected | null {
  return useTeam(({ state }) => (state.status === 'member' ? select(state.session) : null));
}

/** The user's role in the current team, which can differ from the account's; null without a team. */
export function useTeamRole(): 'pilot' | 'crew' | null {
  const { id } = useUser();
  return useTeamSession(({ team }) => (team.pilotId === id ? 'pilot' : 'crew'));
}

/** The newest notice that the user has not dismissed. */
export function useUnreadNotice(): LoggedNotice | null {
  return useTeamSession(
    ({ notices }) => notices.filter(({ status }) => status === 'unread').at(-1) ?? null
  );
}

/** Reads the team from the server whenever the calling screen comes to the front. */
export function useTeamRefresh(): void {
  const refresh = useTeam((team) => team.refresh);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
}
