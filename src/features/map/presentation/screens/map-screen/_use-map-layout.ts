import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapFrame } from '@/core/platform/map/map-geometry';
import { sizes, spacing } from '@/core/theme/tokens';

export const DOCK_HEIGHT = sizes.flightTarget + spacing.gutter;
/** Between the dock and the controls above it; it holds the map's attribution. */
export const CONTROLS_GAP = spacing.xl;

/** Measures the parts of the Map tab, and so what is left for the map and the sheets. */
export function useMapLayout(hasSheet: boolean) {
  const top = useSafeAreaInsets().top + spacing.sm;
  const [tabSize, setTabSize] = useState({ width: 0, height: 0 });
  const [instrumentsHeight, setInstrumentsHeight] = useState(0);
  const [alertsHeight, setAlertsHeight] = useState(0);
  const [sidePanelWidth, setSidePanelWidth] = useState(0);
  const instrumentsBottom = top + instrumentsHeight;

  const mapInsets = useMemo(
    () => ({ top: instrumentsBottom, right: 0, bottom: DOCK_HEIGHT, left: 0 }),
    [instrumentsBottom]
  );
  const measuredFrame = useMemo(
    (): MapFrame => ({
      width: tabSize.width,
      height: Math.max(0, tabSize.height - instrumentsBottom - DOCK_HEIGHT),
      insets: {
        top: spacing.sm + alertsHeight,
        right: 0,
        bottom: CONTROLS_GAP + sizes.flightTarget,
        left: sidePanelWidth > 0 ? spacing.gutter + sidePanelWidth : 0,
      },
    }),
    [tabSize, instrumentsBottom, alertsHeight, sidePanelWidth]
  );
  // A sheet hides the pills and the side panel; the map must not shift under the finger for that.
  const [innerFrame, setInnerFrame] = useState(measuredFrame);
  if (!hasSheet && innerFrame !== measuredFrame) setInnerFrame(measuredFrame);

  return {
    top,
    hasSheet,
    mapInsets,
    /** The map between `mapInsets`, with the edges that alerts and controls cover. */
    innerFrame,
    sheetTopInset: instrumentsBottom + spacing.sm,
    setTabSize,
    setInstrumentsHeight,
    setAlertsHeight,
    setSidePanelWidth,
  };
}
