import CableCar from 'lucide-react-native/icons/cable-car';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Svg, { Path } from 'react-native-svg';

import type { IconComponent, IconProps } from '@/core/components/icon';
import { sizes } from '@/core/theme/tokens';

import type { ObstacleType } from '../../domain/warning';

function OutlineIcon({
  path,
  color,
  size = sizes.iconLarge,
  strokeWidth = 2,
}: IconProps & { readonly path: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function PylonIcon(props: IconProps) {
  return (
    <OutlineIcon {...props} path="M7.5 21.5 12 2.5l4.5 19M6 9V7h12v2M4 14v-2h16v2M7.5 21.5l7.5-6" />
  );
}

function WindTurbineIcon(props: IconProps) {
  return (
    <OutlineIcon {...props} path="M12 10v11.5M9 21.5h6M12 10 10.5 2.5M12 10l7.5 2.5M12 10l-6 5" />
  );
}

export const obstacleIcons: Readonly<Record<ObstacleType, IconComponent>> = {
  powerLine: PylonIcon,
  cable: CableCar,
  windTurbine: WindTurbineIcon,
  mast: RadioTower,
};
