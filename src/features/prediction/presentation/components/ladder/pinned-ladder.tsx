import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Column, Row } from '@/core/components/layout';
import { radii, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Steering } from '../../../domain/compute-steering';
import { selectNearbyRows } from '../../../domain/select-nearby-rows';
import { formatRowHeight } from '../../describe-steering';
import { AltitudeRail } from './altitude-rail';
import { useLadderStyles } from './ladder-styles';
import { TurnArrow } from './turn-arrow';

const ROW_HEIGHT = 24;
const MARKER_SIZE = 18;
const ARROW_WIDTH = 68;
/** The panel's padding and border, above and below together. */
const FRAME_HEIGHT = 12;
/** On a small phone the ladder would otherwise take the map's whole left edge. */
const MAX_WINDOW_FRACTION = 0.27;

interface PinnedLadderProps {
  readonly steering: Steering;
  readonly maxHeight: number;
}

/** The heights and turns alone, for as many rows around the own altitude as fit. */
export function PinnedLadder({ steering, maxHeight }: PinnedLadderProps) {
  const format = useFormatter();
  const { figure, bestRow } = useLadderStyles();
  const height = Math.min(maxHeight, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const rowCount = Math.floor((height - FRAME_HEIGHT) / ROW_HEIGHT);

  const rows = selectNearbyRows(steering, rowCount).reverse();
  return (
    <InstrumentPanel style={styles.panel}>
      <AltitudeRail
        steering={steering}
        rows={rows}
        rowHeight={ROW_HEIGHT}
        markerSize={MARKER_SIZE}
      />
      <Column>
        {rows.map((row, index) => (
          <Row key={index} gap="xxs" justify="flex-end" style={[styles.row, row.isBest && bestRow]}>
            <AppText variant="tag" maxFontSizeMultiplier={1.05} style={figure}>
              {formatRowHeight(row, format).value}
            </AppText>
            <TurnArrow
              isCompact
              steering={steering}
              row={row}
              width={ARROW_WIDTH}
              height={ROW_HEIGHT}
            />
          </Row>
        ))}
      </Column>
    </InstrumentPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  row: { paddingLeft: spacing.xs },
});
