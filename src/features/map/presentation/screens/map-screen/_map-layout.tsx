import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButtonSizeContext } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import { useToastOffset } from '@/core/toast/use-toast-offset';

import { CONTROLS_GAP, DOCK_HEIGHT, type useMapLayout } from './_use-map-layout';

/** A toast stays clear of push-to-talk. With a sheet open, it covers the tab bar and not the sheet. */
const TOAST_OFFSETS = {
  overMap: sizes.tabBar + DOCK_HEIGHT + CONTROLS_GAP + sizes.talkTarget + spacing.sm,
  underSheet: spacing.xxs,
};

interface MapLayoutProps {
  readonly layout: ReturnType<typeof useMapLayout>;
  readonly map: ReactNode;
  readonly instruments: ReactNode;
  readonly alerts: ReactNode;
  /** Takes the left edge below the alerts. */
  readonly sidePanel?: ReactNode;
  /** The row above the dock. */
  readonly controls: ReactNode;
  readonly dock: ReactNode;
  readonly sheet: ReactNode;
  readonly hidesInstruments?: boolean;
}

/** Stacks the parts of the Map tab, so that instruments and alerts lie over any sheet. */
export function MapLayout({ layout, hidesInstruments, ...parts }: MapLayoutProps) {
  const styles = useStyles();
  const { top, setTabSize, setInstrumentsHeight, setAlertsHeight } = layout;
  useToastOffset(layout.hasSheet ? TOAST_OFFSETS.underSheet : TOAST_OFFSETS.overMap);
  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setTabSize(nativeEvent.layout)}>
      {parts.map}
      <Column justify="flex-end" style={[styles.overlay, styles.bottom]}>
        <Row gap="md" align="flex-end" style={styles.passThrough}>
          {parts.controls}
        </Row>
        {parts.dock}
      </Column>
      <IconButtonSizeContext value="flight">{parts.sheet}</IconButtonSizeContext>
      <Column
        gap="sm"
        style={[styles.overlay, styles.top, { top }, hidesInstruments && styles.hidden]}
      >
        <View onLayout={(event) => setInstrumentsHeight(event.nativeEvent.layout.height)}>
          {parts.instruments}
        </View>
        <Column
          gap="sm"
          style={styles.passThrough}
          onLayout={(event) => setAlertsHeight(event.nativeEvent.layout.height)}
        >
          {parts.alerts}
        </Column>
        {parts.sidePanel}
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
  top: { bottom: DOCK_HEIGHT + CONTROLS_GAP + spacing.xs, maxWidth: sizes.panelMaxWidth },
  bottom: { bottom: spacing.gutter, gap: CONTROLS_GAP },
  passThrough: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
}));
