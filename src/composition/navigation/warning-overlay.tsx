import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/core/theme/tokens';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { WarningBanner } from '@/features/warnings/presentation/components/warning-banner';

const MAP_PATH = '/';

/** Shows warnings in flight over every screen but the map, which has them under its instruments. */
export function WarningOverlay() {
  const isMapShown = usePathname() === MAP_PATH;
  return isMapShown ? null : <InFlightWarnings />;
}

export function InFlightWarnings() {
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  return isAirborne ? <FloatingBanner /> : null;
}

function FloatingBanner() {
  const top = useSafeAreaInsets().top + spacing.sm;
  const warnings = useRecording((recording) => recording.warnings);
  const acknowledge = useRecording((recording) => recording.acknowledgeWarning);
  return (
    <View testID="warning-overlay" style={[styles.overlay, { top }]}>
      <WarningBanner warnings={warnings} onAcknowledge={acknowledge} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    maxWidth: sizes.panelMaxWidth,
  },
});
