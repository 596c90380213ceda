import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { Column } from './layout';
import { useIsLargeText } from './use-is-large-text';

/** Drawn above every dialog's card. A dialog has its own native window, which covers all other views. */
export const DialogOverlayContext = createContext<ReactNode>(null);

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Up to two stand side by side at equal width; more are stacked. */
  readonly actions: readonly ButtonProps[];
  /** Called by the Android back button. */
  readonly onClose: () => void;
  /** Lets rows run to the dialog's edges. */
  readonly isList?: boolean;
  readonly children?: ReactNode;
}

/** Visible while mounted. Only its buttons close it, so a stray touch loses no input. */
export function Dialog({
  title,
  message,
  actions,
  onClose,
  isList = false,
  children,
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overlay = use(DialogOverlayContext);
  // `children` may open the keyboard, which leaves no height for stacked buttons.
  const isStackedForLargeText = useIsLargeText() && !children;
  const isSideBySide = actions.length <= 2 && !isStackedForLargeText;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {overlay}
        <View
          style={[
            styles.card,
            {
              marginTop: insets.top + spacing.gutter,
              marginBottom: insets.bottom + spacing.gutter,
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column gap="sm" style={styles.inset}>
              <AppText role="heading" variant="subtitle" maxFontSizeMultiplier={1.2}>
                {title}
              </AppText>
              {message && <AppText color="secondary">{message}</AppText>}
            </Column>
            {children && (
              <Column gap={isList ? undefined : 'md'} style={!isList && styles.inset}>
                {children}
              </Column>
            )}
          </ScrollView>
          <View style={[styles.actions, isSideBySide && styles.sideBySide]}>
            {actions.map((action) => (
              <Button key={action.label} {...action} style={isSideBySide && styles.equalWidth} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: sizes.dialogWidth,
    overflow: 'hidden',
    borderRadius: radii.sheet - spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  inset: { paddingHorizontal: spacing.xl },
  actions: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.gutter },
  sideBySide: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
}));
