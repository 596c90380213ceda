import { usePathname } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogOverlayContext } from '@/core/components/dialog';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { WarningBanner } from '@/features/warnings/presentation/components/warning-banner';

const MAP_PATH = '/';

/**
 * Shows warnings in flight above every dialog and every screen but the map, which has them
 * under its instruments. The screen moves down, so that its header stays usable.
 */
export function WarningOverlay({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMapShown = usePathname() === MAP_PATH;
  const hasWarning = useRecording(
    ({ state, warnings }) => state.phase === 'airborne' && warnings.length > 0
  );
  const showsBanner = hasWarning && !isMapShown;
  const screenInsets = useMemo(
    () => (showsBanner ? { ...insets, top: 0 } : insets),
    [showsBanner, insets]
  );
  const banner = <ActiveBanner top={insets.top + spacing.sm} />;

  return (
    <View style={styles.frame}>
      {showsBanner && banner}
      <DialogOverlayContext value={hasWarning && <View style={styles.inDialog}>{banner}</View>}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </DialogOverlayContext>
    </View>
  );
}

function ActiveBanner({ top }: { readonly top: number }) {
  const styles = useStyles();
  const warnings = useRecording((recording) => recording.warnings);
  const acknowledge = useRecording((recording) => recording.acknowledgeWarning);
  return (
    <View testID="warning-overlay" style={[styles.banner, { marginTop: top }]}>
      <WarningBanner warnings={warnings} onAcknowledge={acknowledge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  inDialog: { width: '100%', maxWidth: sizes.panelMaxWidth },
  banner: { marginHorizontal: spacing.gutter, maxWidth: sizes.panelMaxWidth },
}));
