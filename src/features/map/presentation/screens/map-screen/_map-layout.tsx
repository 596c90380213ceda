import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/core/components/layout';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';

const DOCK_HEIGHT = sizes.flightTarget + spacing.gutter;

/** Where the instruments end, and so what is left for the map and the sheets. */
export function useMapLayout() {
  const top = useSafeAreaInsets().top + spacing.sm;
  const [instrumentsHeight, setInstrumentsHeight] = useState(0);
  const instrumentsBottom = top + instrumentsHeight;
  const mapInsets = useMemo(
    () => ({ top: instrumentsBottom, right: 0, bottom: DOCK_HEIGHT, left: 0 }),
    [instrumentsBottom]
  );
  return { top, mapInsets, sheetTopInset: instrumentsBottom + spacing.sm, setInstrumentsHeight };
}

interface MapLayoutProps {
  readonly layout: ReturnType<typeof useMapLayout>;
  readonly map: ReactNode;
  readonly instruments: ReactNode;
  readonly alerts: ReactNode;
  /** The row above the dock. */
  readonly controls: ReactNode;
  readonly dock: ReactNode;
  readonly sheet: ReactNode;
  readonly hidesInstruments?: boolean;
}

/** Stacks the parts of the Map tab, so that instruments and alerts lie over any sheet. */
export function MapLayout({ layout, hidesInstruments, ...parts }: MapLayoutProps) {
  const styles = useStyles();
  const { top, setInstrumentsHeight } = layout;
  return (
    <View style={styles.screen}>
      {parts.map}
      <Column gap="md" justify="flex-end" style={[styles.overlay, styles.bottom]}>
        <Row gap="md" align="flex-end" style={styles.passThrough}>
          {parts.controls}
        </Row>
        {parts.dock}
      </Column>
      {parts.sheet}
      <Column
        gap="sm"
        style={[styles.overlay, styles.top, { top }, hidesInstruments && styles.hidden]}
      >
        <View onLayout={(event) => setInstrumentsHeight(event.nativeEvent.layout.height)}>
          {parts.instruments}
        </View>
        {parts.alerts}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  top: { bottom: DOCK_HEIGHT + spacing.md, maxWidth: sizes.panelMaxWidth },
  bottom: { bottom: spacing.gutter },
  passThrough: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
}));
