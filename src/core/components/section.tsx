import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Column, Row } from './layout';

interface SectionProps {
  readonly title?: string;
  /** Shown opposite the title. */
  readonly accessory?: ReactNode;
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** A titled part of a screen, usually around a Card or a RowGroup. */
export function Section({ title, accessory, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title && (
        <Row justify="space-between" gap="md" style={styles.inset}>
          <AppText role="heading" variant="label" color="secondary" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
      {footnote && (
        <AppText variant="footnote" color="secondary" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, styles.card, style]} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  inset: { paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
  surface: { overflow: 'hidden', backgroundColor: colors.surface, borderRadius: radii.panel },
  card: { padding: spacing.lg, gap: spacing.md },
  divider: { height: spacing.hairline, marginLeft: spacing.lg, backgroundColor: colors.divider },
}));
