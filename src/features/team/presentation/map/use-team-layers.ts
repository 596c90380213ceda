import { useMemo } from 'react';

import { useNowMs } from '@/core/context/use-now-ms';
import type { MapLayer } from '@/core/platform/map/map-scene';
import { HOUR_MS, SECOND_MS } from '@/core/units/time-format';
import { useUser } from '@/features/account/presentation/account-context';
import { createLandingLayer } from '@/features/prediction/presentation/layers/landing-layer';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { listRetrieveTargets } from '../../domain/retrieve';
import { findPilot } from '../../domain/team-session';
import { useTeamRole, useTeamSession } from '../team-context';
import {
  createFieldLayer,
  createMembersLayer,
  createOwnMemberLayer,
  createTrailLayer,
} from './team-layers';

/** The other members. It is all that the pilot's flight map shows of the team. */
export function useMembersLayer(): MapLayer {
  const { id } = useUser();
  const members = useTeamSession((session) => session.members);
  const intervalMs = members ? SECOND_MS : HOUR_MS;
  const nowMs = Math.floor(useNowMs(intervalMs) / intervalMs) * intervalMs;
  return useMemo(() => createMembersLayer(members ?? [], id, nowMs), [members, id, nowMs]);
}

function useOwnMemberLayer(): MapLayer {
  const { id } = useUser();
  const index = useTeamSession(({ members }) => members.findIndex(({ userId }) => userId === id));
  const role = useTeamRole() ?? 'crew';
  const position = useRecording(({ flightState }) => flightState?.position);
  return useMemo(() => createOwnMemberLayer(role, index ?? 1, position), [role, index, position]);
}

/** The whole team as the crew see it, bottom first. */
export function useTeamLayers(): MapLayer[] {
  const session = useTeamSession((current) => current);
  const trail = session?.trail;
  const balloon = session && findPilot(session)?.position;
  return [
    useMemo(() => createTrailLayer(trail ?? []), [trail]),
    useMemo(
      () =>
        createLandingLayer({
          point: balloon?.landingPoint ?? null,
          area: balloon?.landingArea ?? null,
        }),
      [balloon]
    ),
    useMemo(
      () => createFieldLayer(session ? listRetrieveTargets(session)[0] : undefined),
      [session]
    ),
    useOwnMemberLayer(),
    useMembersLayer(),
  ];
}
