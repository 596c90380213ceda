import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { BackButton } from './back-button';
import { Column, Row } from './layout';

interface ScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A tab's screen has a large title, no back button, and the tab bar below it. */
  readonly isTab?: boolean;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Stays above the keyboard and the home bar; holds the main action. */
  readonly footer?: ReactNode;
  /** False when the children bring their own list or map. */
  readonly scrolls?: boolean;
  readonly children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  isTab = false,
  actions,
  footer,
  scrolls = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row gap="md" style={[styles.column, styles.header, { paddingTop: insets.top + spacing.md }]}>
        {!isTab && <BackButton />}
        <Column grow style={isTab && styles.tabTitle}>
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'subtitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" color="secondary" maxFontSizeMultiplier={1.2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <Row gap="sm">{actions}</Row>
      </Row>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column grow>{children}</Column>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <Column gap="sm" style={styles.column}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  header: { paddingBottom: spacing.md },
  tabTitle: { minHeight: sizes.target, justifyContent: 'center', paddingLeft: spacing.xs },
  content: { flexGrow: 1, gap: spacing.xl },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: spacing.hairline,
    borderTopColor: colors.divider,
  },
}));
