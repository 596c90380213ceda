import { View } from 'react-native';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { createThemedStyles } from '@/core/theme/theme';
import { fixedColors, hues, radii } from '@/core/theme/tokens';

import type { Steering, SteeringRow } from '../../../domain/compute-steering';
import { getRowColor } from '../../describe-steering';

const RAIL_WIDTH = 6;

interface AltitudeRailProps {
  readonly steering: Steering;
  /** The rows beside the rail, highest first. */
  readonly rows: readonly SteeringRow[];
  readonly rowHeight: number;
  readonly markerSize: number;
}

/** The rows' colours as a vertical bar, with the balloon at its own altitude. */
export function AltitudeRail({ steering, rows, rowHeight, markerSize }: AltitudeRailProps) {
  const styles = useStyles();
  const { ownRowIndex } = steering;
  const topIndex = steering.rows.indexOf(rows[0]!);
  return (
    <View aria-hidden style={[styles.rail, { width: markerSize }]}>
      <View style={styles.bar}>
        {rows.map((row, index) => (
          <View
            key={index}
            style={{ height: rowHeight, backgroundColor: getRowColor(steering, row) }}
          />
        ))}
      </View>
      {ownRowIndex !== null && (
        <View
          style={[
            styles.marker,
            {
              top: (topIndex - ownRowIndex + 0.5) * rowHeight - markerSize / 2,
              width: markerSize,
              height: markerSize,
            },
          ]}
        >
          <BalloonIcon color={fixedColors.white} size={markerSize * 0.6} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { alignItems: 'center' },
  bar: { width: RAIL_WIDTH, overflow: 'hidden', borderRadius: radii.round },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: hues.blue,
  },
}));
