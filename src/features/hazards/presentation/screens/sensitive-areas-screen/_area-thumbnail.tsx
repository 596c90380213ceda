import Svg, { Polygon, Rect } from 'react-native-svg';

import { computeBoxCenter } from '@/core/geo/bounding-box';
import { projectToLocal } from '@/core/geo/local-projection';
import { useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import type { OutlinedSensitiveArea } from '../../../domain/hazard-index';
import { createAreaRing } from '../../../domain/sensitive-area';
import { AREA_STYLES, getAreaColor } from '../../hazard-styles';

const SIZE = sizes.control;

/** The area's outline, north up, scaled to fit. */
export function AreaThumbnail({ area }: { readonly area: OutlinedSensitiveArea }) {
  const { colors, isDark } = useTheme();
  const color = getAreaColor('sensitiveArea', isDark);
  const center = computeBoxCenter(area.box);
  const offsets = createAreaRing(area.shape).map((point) => projectToLocal(center, point));
  const extentM = Math.max(
    1,
    ...offsets.map(({ eastM, northM }) => Math.max(Math.abs(eastM), Math.abs(northM)))
  );
  const scale = (SIZE / 2 - spacing.sm) / extentM;
  const points = offsets.map(
    ({ eastM, northM }) => `${SIZE / 2 + eastM * scale},${SIZE / 2 - northM * scale}`
  );
  return (
    <Svg width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={radii.control} fill={colors.fill} />
      <Polygon
        points={points.join(' ')}
        fill={color}
        fillOpacity={AREA_STYLES.sensitiveArea.fillOpacity}
        stroke={color}
        strokeWidth={AREA_STYLES.sensitiveArea.lineWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
