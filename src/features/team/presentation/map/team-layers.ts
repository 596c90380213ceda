import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapMarker } from '@/core/platform/map/map-scene';
import { fixedColors, hues } from '@/core/theme/tokens';
import { formatAge } from '@/core/units/time-format';

import type { RetrieveTarget } from '../../domain/retrieve';
import { hasTimedOut, type Member } from '../../domain/team';
import { getMemberSymbol, TARGET_SYMBOLS } from '../team-symbols';

const BALLOON_MARKER_SIZE = 42;
const MARKER_SIZE = 32;
const MAX_LABEL_NAME_LENGTH = 16;

function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_LABEL_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_LABEL_NAME_LENGTH - 1).join('')}…`;
}

function createMemberMarker(
  role: Member['role'],
  memberIndex: number,
  position: LatLon,
  isStale: boolean
): Omit<MapMarker, 'id'> {
  const size = role === 'pilot' ? BALLOON_MARKER_SIZE : MARKER_SIZE;
  return {
    position: { lat: position.lat, lon: position.lon },
    symbol: { kind: 'disc', size, ...getMemberSymbol(role, memberIndex, isStale) },
  };
}

/** Everyone but `ownUserId`, with the age of each position. The balloon is drawn on top. */
export function createMembersLayer(
  members: readonly Member[],
  ownUserId: string,
  nowMs: number
): MapLayer {
  const markers = members.flatMap((member, index) => {
    const { userId, name, role, position } = member;
    if (position === null || userId === ownUserId) return [];
    const age = formatAge(nowMs - position.fixAtMs);
    return {
      id: userId,
      ...createMemberMarker(role, index, position, hasTimedOut(position.fixAtMs, nowMs)),
      label: `${shortenName(name)}\n${age}`,
      accessibilityLabel: t('team.map.marker', { name, age }),
    };
  });
  return { id: 'team-members', markers: markers.reverse() };
}

export function createOwnMemberLayer(
  role: Member['role'],
  memberIndex: number,
  position: LatLon | undefined
): MapLayer {
  const marker = position && {
    id: 'own',
    ...createMemberMarker(role, memberIndex, position, false),
    label: t('team.members.you'),
    accessibilityLabel: t('map.ownPosition'),
  };
  return { id: 'own-member', markers: marker ? [marker] : [] };
}

export function createTrailLayer(points: readonly LatLon[]): MapLayer {
  const stroke = { color: hues.blue, width: 4 };
  const line = { id: 'trail', points, stroke, outlineColor: fixedColors.white };
  return { id: 'team-trail', lines: points.length > 1 ? [line] : [] };
}

/** The intended field or the landing site. The balloon and its prediction have their own layers. */
export function createFieldLayer(target: RetrieveTarget | undefined): MapLayer {
  if (target?.kind !== 'intendedField' && target?.kind !== 'landing') return { id: 'team-field' };
  const name = t(`team.retrieve.targets.${target.kind}`);
  const marker: MapMarker = {
    id: target.kind,
    position: target.position,
    symbol: { kind: 'disc', size: MARKER_SIZE, ...TARGET_SYMBOLS[target.kind] },
    label: name,
    accessibilityLabel: name,
  };
  return { id: 'team-field', markers: [marker] };
}
