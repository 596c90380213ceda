import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { LatLon } from '@/core/geo/coordinates';
import { projectToLocal } from '@/core/geo/local-projection';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { fixedColors, radii, sizes } from '@/core/theme/tokens';

const SIZE = 56;
const DRAWING_SIZE = 38;

/** North is up, and the longer side of the track fills the drawing. */
function fitOutline(outline: readonly LatLon[], origin: LatLon) {
  const offsets = outline.map((position) => projectToLocal(origin, position));
  const eastsM = offsets.map(({ eastM }) => eastM);
  const northsM = offsets.map(({ northM }) => northM);
  const [westM, eastM] = [Math.min(...eastsM), Math.max(...eastsM)];
  const [southM, northM] = [Math.min(...northsM), Math.max(...northsM)];
  const scale = DRAWING_SIZE / Math.max(eastM - westM, northM - southM, 1);
  return offsets.map((offset) => ({
    x: SIZE / 2 + (offset.eastM - (westM + eastM) / 2) * scale,
    y: SIZE / 2 - (offset.northM - (southM + northM) / 2) * scale,
  }));
}

interface TrackThumbnailProps {
  readonly outline: readonly LatLon[];
  readonly color: string;
}

/** The shape of a track with a dot at its landing, or a pen for an entry without one. */
export function TrackThumbnail({ outline, color }: TrackThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const vertices = outline[0] ? fitOutline(outline, outline[0]) : [];
  const landing = vertices.at(-1);
  const line = {
    points: vertices.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View aria-hidden style={styles.tile}>
      {landing ? (
        <Svg width={SIZE} height={SIZE}>
          <Polyline {...line} stroke={colors.text} strokeWidth={5} />
          <Polyline {...line} stroke={color} strokeWidth={3.25} />
          <Circle
            cx={landing.x}
            cy={landing.y}
            r={3.5}
            fill={fixedColors.white}
            stroke={fixedColors.ink}
            strokeWidth={1.5}
          />
        </Svg>
      ) : (
        <NotebookPen color={colors.accent} size={sizes.iconLarge} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
}));
