import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Ban from 'lucide-react-native/icons/ban';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import FlagOff from 'lucide-react-native/icons/flag-off';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';

import { BalloonIcon } from '@/core/components/balloon-icon';
import type { IconComponent } from '@/core/components/icon';
import { hues } from '@/core/theme/tokens';

import type { NoticeKind } from '../domain/notice';
import type { RetrieveTarget } from '../domain/retrieve';
import type { Member } from '../domain/team';

interface TeamSymbol {
  readonly icon: IconComponent;
  readonly color: string;
}

const CREW_COLORS = [hues.orange, hues.teal, hues.purple, hues.pink];

export const BALLOON_SYMBOL: TeamSymbol = { icon: BalloonIcon, color: hues.blue };

export const NOTICE_SYMBOLS: Readonly<Record<NoticeKind, TeamSymbol>> = {
  landing_soon: { icon: ArrowDownToLine, color: hues.blue },
  permission_to_land: { icon: Check, color: hues.green },
  do_not_land_here: { icon: Ban, color: hues.red },
  intended_field: { icon: LandPlot, color: hues.green },
  field_cleared: { icon: FlagOff, color: hues.slate },
  landed: { icon: MapPinCheck, color: hues.green },
};

export const TARGET_SYMBOLS: Readonly<Record<RetrieveTarget['kind'], TeamSymbol>> = {
  landing: NOTICE_SYMBOLS.landed,
  intendedField: NOTICE_SYMBOLS.intended_field,
  predictedLanding: { icon: ArrowDownToLine, color: hues.green },
  balloon: BALLOON_SYMBOL,
};

/** The same on the map and in lists. `memberIndex` is the index in the team, the pilot being 0. */
export function getMemberSymbol(
  role: Member['role'],
  memberIndex: number,
  isStale: boolean
): TeamSymbol {
  const crewColor = CREW_COLORS.at((memberIndex - 1) % CREW_COLORS.length) ?? hues.orange;
  const symbol = role === 'pilot' ? BALLOON_SYMBOL : { icon: Car, color: crewColor };
  return isStale ? { ...symbol, color: hues.slate } : symbol;
}
