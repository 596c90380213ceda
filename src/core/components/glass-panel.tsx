import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii } from '@/core/theme/tokens';

const BLUR_INTENSITY = 60;

/** A translucent surface that floats over a map on the ground. */
export function GlassPanel({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <BlurView intensity={BLUR_INTENSITY} tint={isDark ? 'dark' : 'light'} style={styles.backdrop}>
        <View style={styles.tint} />
      </BlurView>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { overflow: 'hidden', borderRadius: radii.panel, boxShadow: colors.shadow },
  backdrop: { ...StyleSheet.absoluteFill, zIndex: -1, pointerEvents: 'none' },
  tint: { flex: 1, backgroundColor: colors.glassTint },
}));
