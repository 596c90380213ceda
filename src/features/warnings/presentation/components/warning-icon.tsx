import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hexagon from 'lucide-react-native/icons/hexagon';
import LocateOff from 'lucide-react-native/icons/locate-off';
import PawPrint from 'lucide-react-native/icons/paw-print';

import type { IconProps } from '@/core/components/icon';

import type { Warning } from '../../domain/warning';
import { obstacleIcons } from './obstacle-icons';
import { trafficIcons } from './traffic-icons';

const icons = {
  ...obstacleIcons,
  ...trafficIcons,
  airspace: Hexagon,
  sensitiveArea: PawPrint,
  gas: Flame,
  gpsLost: LocateOff,
  qnhMismatch: Gauge,
  storageFailure: HardDrive,
};

function getIconName(warning: Warning): keyof typeof icons {
  if (warning.kind === 'obstacle') return warning.obstacleType;
  return warning.kind === 'traffic' ? warning.category : warning.kind;
}

export function WarningIcon({ warning, ...iconProps }: IconProps & { readonly warning: Warning }) {
  const Icon = icons[getIconName(warning)];
  return <Icon {...iconProps} />;
}
