import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';

import { useToastStore } from './toast-context';

const DISPLAY_MS = 5000;
const DISPLAY_WITH_ACTION_MS = 10_000;
/** Above the tab bar and a screen's main action. */
const DEFAULT_BOTTOM_OFFSET = sizes.tabBar + sizes.flightTarget + 2 * spacing.gutter;

export function ToastHost() {
  const { toast, bottomOffset, dismiss } = useStore(useToastStore());
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  if (toast === null) return null;
  const { action } = toast;
  const Icon = toast.tone === 'danger' ? TriangleAlert : CircleCheck;
  return (
    <View
      style={[styles.position, { bottom: insets.bottom + (bottomOffset ?? DEFAULT_BOTTOM_OFFSET) }]}
    >
      <InstrumentPanel style={styles.card}>
        <Pressable role="status" onPress={dismiss} style={styles.message}>
          <Icon color={colors[toast.tone]} size={sizes.iconLarge} />
          <AppText variant="label" style={styles.text}>
            {toast.message}
          </AppText>
        </Pressable>
        {action && (
          <Button
            label={action.label}
            size="flight"
            variant="secondary"
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
      </InstrumentPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
