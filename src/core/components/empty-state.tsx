import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { Column } from './layout';

const HALO_DIAMETER = 112;
const DISC_DIAMETER = 80;
const GLYPH_SIZE = 36;

interface EmptyStateProps {
  readonly icon: IconComponent;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

/** Fills a screen or sheet that has nothing to show: empty, failed, offline, denied or locked. */
export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon color={colors.onAccent} size={GLYPH_SIZE} strokeWidth={1.75} />
        </View>
      </View>
      <Column gap="sm" style={styles.column}>
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {children && (
        <Column gap="sm" style={styles.column}>
          {children}
        </Column>
      )}
    </View>
  );
}

export function LoadingState({ message = t('common.loading') }: { readonly message?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  halo: {
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentSoft,
  },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  column: { width: '100%', maxWidth: sizes.dialogWidth },
}));
