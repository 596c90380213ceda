import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { fixedColors, radii, sizes, spacing } from '@/core/theme/tokens';

import { DawnIllustration } from './dawn-illustration';

/** In a lower sky the tagline would run into the balloon. */
const MIN_BRANDED_SKY_HEIGHT = 370;

interface OnboardingLayoutProps {
  readonly title: string;
  readonly message: string;
  readonly tagline?: string;
  readonly children: ReactNode;
  readonly footer: ReactNode;
}

/** A sheet over the dawn sky. The sky gives way to the keyboard and to long content. */
export function OnboardingLayout({
  title,
  message,
  tagline,
  children,
  footer,
}: OnboardingLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [skyHeight, setSkyHeight] = useState(0);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <View
        onLayout={(event) => setSkyHeight(event.nativeEvent.layout.height)}
        style={[styles.sky, { minHeight: insets.top + radii.sheet + spacing.md }]}
      >
        <DawnIllustration />
        {tagline && skyHeight >= insets.top + MIN_BRANDED_SKY_HEIGHT && (
          <Column gap="xs" style={[styles.brand, { top: insets.top + spacing.xxl }]}>
            <AppText variant="display" allowFontScaling={false} style={styles.brandText}>
              {t('common.appName')}
            </AppText>
            <AppText allowFontScaling={false} style={styles.brandText}>
              {tagline}
            </AppText>
          </Column>
        )}
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          <Column gap="xs">
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
              {title}
            </AppText>
            <AppText color="secondary">{message}</AppText>
          </Column>
          {children}
        </ScrollView>
        <Column gap="xs" style={[styles.column, styles.footer]}>
          {footer}
        </Column>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sky: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.nightSky },
  brand: { position: 'absolute', left: spacing.xxl, right: spacing.xxl },
  brandText: { color: fixedColors.white },
  sheet: {
    flexShrink: 1,
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
}));
