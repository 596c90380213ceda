import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';

import { hues } from '@/core/theme/tokens';

import type { Waypoint } from '../domain/waypoint';

/** The icon and colour that a waypoint has on the map and in lists. */
export function getWaypointSymbol({ isActive }: Pick<Waypoint, 'isActive'>) {
  return isActive ? { icon: Target, color: hues.pink } : { icon: Flag, color: hues.slate };
}
