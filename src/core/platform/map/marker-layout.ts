import type { MapMarker } from './map-scene';

export const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 16;

/** Wider than the average character of the label's font, because a phone clips a marker. */
const LABEL_CHARACTER_WIDTH = 9;
const LABEL_PADDING = 10;
const MIN_TOUCH_SIZE = 44;

/** Sizes in points. The marker's position is at half the width, `anchorTop` below the top edge. */
export interface MarkerLayout {
  readonly width: number;
  readonly height: number;
  readonly anchorTop: number;
  readonly labelTop: number;
  readonly labelLines: readonly string[];
}

export function computeMarkerLayout(marker: MapMarker): MarkerLayout {
  const { symbol, label, isLabelAbove, onPress } = marker;
  const labelLines = label ? label.split('\n') : [];
  const labelHeight = labelLines.length * LABEL_LINE_HEIGHT;
  const labelWidth = Math.max(
    0,
    ...labelLines.map((line) => line.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING)
  );

  const symbolSize = symbol.kind === 'label' ? labelHeight : symbol.size;
  // A rotated icon extends as far as its diagonal.
  const symbolExtent = symbol.kind === 'icon' ? symbolSize * Math.SQRT2 : symbolSize;
  const boxSize = Math.ceil(Math.max(symbolExtent, onPress ? MIN_TOUCH_SIZE : 1));
  const anchorTop = boxSize / 2;
  const labelTop = anchorTop + (symbol.kind === 'label' ? -labelHeight : symbolSize) / 2;

  const height = Math.max(boxSize, labelTop + labelHeight);
  const layout = { width: Math.max(boxSize, labelWidth), height, anchorTop, labelTop, labelLines };
  if (!isLabelAbove) return layout;
  return { ...layout, anchorTop: height - anchorTop, labelTop: height - labelTop - labelHeight };
}
