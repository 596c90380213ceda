import { useMemo } from 'react';

import { useNowMs } from '@/core/context/use-now-ms';
import type { MapLayer } from '@/core/platform/map/map-scene';
import { HOUR_MS, SECOND_MS } from '@/core/units/time-format';
import { useUser } from '@/features/account/presentation/account-context';
import { STALE_AFTER_MS } from '@/features/flight/domain/estimation/flight-state';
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

/** An old prediction stays as the best guess of where to search, but without its time to landing. */
function usePredictionLayer(): MapLayer {
  const balloon = useTeamSession((session) => findPilot(session)?.position);
  const isStale = useNowMs(SECOND_MS) - (balloon?.fixAtMs ?? 0) > STALE_AFTER_MS;
  return useMemo(() => {
    const point = balloon?.landingPoint ?? null;
    return createLandingLayer({
      point: point && isStale ? { ...point, timeToLandingS: null } : point,
      area: balloon?.landingArea ?? null,
    });
  }, [balloon, isStale]);
}

/** The whole team as the crew see it, bottom first. */
export function useTeamLayers(): MapLayer[] {
  const session = useTeamSession((current) => current);
  const trail = session?.trail;
  return [
    useMemo(() => createTrailLayer(trail ?? []), [trail]),
    usePredictionLayer(),
    useMemo(
      () => createFieldLayer(session ? listRetrieveTargets(session)[0] : undefined),
      [session]
    ),
    useOwnMemberLayer(),
    useMembersLayer(),
  ];
}
