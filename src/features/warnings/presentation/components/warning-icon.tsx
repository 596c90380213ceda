import CableCar from 'lucide-react-native/icons/cable-car';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hexagon from 'lucide-react-native/icons/hexagon';
import LocateOff from 'lucide-react-native/icons/locate-off';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import UtilityPole from 'lucide-react-native/icons/utility-pole';

import type { IconProps } from '@/core/components/icon';

import type { Warning } from '../../domain/warning';

const icons = {
  powerLine: UtilityPole,
  cable: CableCar,
  windTurbine: Fan,
  mast: RadioTower,
  airspace: Hexagon,
  sensitiveArea: PawPrint,
  traffic: Plane,
  gas: Flame,
  gpsLost: LocateOff,
  qnhMismatch: Gauge,
  storageFailure: HardDrive,
};

export function WarningIcon({ warning, ...iconProps }: IconProps & { readonly warning: Warning }) {
  const Icon = icons[warning.kind === 'obstacle' ? warning.obstacleType : warning.kind];
  return <Icon {...iconProps} />;
}
