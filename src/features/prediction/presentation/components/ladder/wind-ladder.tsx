import { useState } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { UNKNOWN_VALUE } from '@/core/units/formatter';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Steering, SteeringRow } from '../../../domain/compute-steering';
import {
  describeDatum,
  describeRow,
  describeSource,
  formatRowHeight,
} from '../../describe-steering';
import { AltitudeRail } from './altitude-rail';
import { useLadderStyles } from './ladder-styles';
import { TurnArrow } from './turn-arrow';

const MARKER_SIZE = 24;
/** Rows have a fixed height, so their text cannot follow the system's size far. */
const CELL = { align: 'right', numberOfLines: 1, maxFontSizeMultiplier: 1.05 } as const;

interface WindLadderProps {
  readonly steering: Steering;
  readonly rowHeight: number;
}

function Heading({ text, style }: { readonly text: string; readonly style?: TextStyle }) {
  return (
    <AppText {...CELL} variant="caption" color="secondary" style={style}>
      {text}
    </AppText>
  );
}

function LadderRow(props: WindLadderProps & { row: SteeringRow; arrowWidth: number }) {
  const { steering, row, rowHeight, arrowWidth } = props;
  const format = useFormatter();
  const { figure, bestRow } = useLadderStyles();
  const { wind } = row;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={describeRow(row, steering.timeMs, format)}
      style={[{ height: rowHeight }, row.isBest && bestRow]}
    >
      <AppText {...CELL} variant="headline" style={[figure, styles.height]}>
        {formatRowHeight(row, format).value}
      </AppText>
      <Column grow style={styles.arrows}>
        <TurnArrow steering={steering} row={row} width={arrowWidth} height={rowHeight} />
      </Column>
      <AppText {...CELL} variant="label" color="secondary" style={styles.track}>
        {format.bearing(wind && row.turnDeg !== null ? wind.trackDeg : null).value}
      </AppText>
      <AppText {...CELL} variant="headline" style={[figure, styles.speed]}>
        {format.speed(wind?.speedMps ?? null).value}
      </AppText>
      <AppText
        {...CELL}
        variant={wind?.source === 'measured' ? 'tag' : 'footnote'}
        color={wind?.source === 'measured' ? 'text' : 'secondary'}
        style={styles.source}
      >
        {wind ? describeSource(wind, steering.timeMs) : UNKNOWN_VALUE}
      </AppText>
    </Row>
  );
}

/** For each height, highest first: the turn, the track, the speed and where the wind is from. */
export function WindLadder({ steering, rowHeight }: WindLadderProps) {
  const format = useFormatter();
  const [arrowWidth, setArrowWidth] = useState(0);
  const rows = [...steering.rows].reverse();
  return (
    <InstrumentPanel style={styles.panel}>
      <Row aria-hidden>
        <Heading
          text={`${format.getSymbol('altitude')} ${describeDatum(rows[0]!)}`}
          style={styles.heightHeading}
        />
        <Row
          grow
          justify="space-between"
          style={styles.arrows}
          onLayout={({ nativeEvent }) => setArrowWidth(nativeEvent.layout.width)}
        >
          <Heading text={t('prediction.ladder.left')} />
          <Heading text={t('prediction.ladder.right')} />
        </Row>
        <Heading
          text={t('prediction.ladder.to', { unit: format.bearing(null).unit })}
          style={styles.track}
        />
        <Heading text={format.getSymbol('speed')} style={styles.speed} />
        <Heading text={t('prediction.ladder.age')} style={styles.source} />
      </Row>
      <Row align="flex-start">
        <AltitudeRail
          steering={steering}
          rows={rows}
          rowHeight={rowHeight}
          markerSize={MARKER_SIZE}
        />
        <Column grow role="list" aria-label={t('prediction.ladder.title')}>
          {rows.map((row, index) => (
            <LadderRow
              key={index}
              steering={steering}
              row={row}
              rowHeight={rowHeight}
              arrowWidth={arrowWidth}
            />
          ))}
        </Column>
      </Row>
    </InstrumentPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.sm, paddingRight: spacing.xs },
  heightHeading: { width: MARKER_SIZE + 56 },
  height: { width: 56 },
  arrows: { marginLeft: spacing.sm, overflow: 'hidden' },
  track: { width: 38, fontVariant: ['tabular-nums'] },
  speed: { width: 38 },
  source: { width: 56, paddingRight: spacing.xs + spacing.xxs },
});
