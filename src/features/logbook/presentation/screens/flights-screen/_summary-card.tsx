import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { Card, RowGroup } from '@/core/components/section';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { addOpeningBalance, type Totals } from '../../../domain/totals';
import { TotalsFigures } from '../../components/totals-figures';
import { describeRecency, useRecency } from '../../use-recency';

interface SummaryCardProps {
  readonly totals: Totals;
  /** The totals are then those of the matching flights alone. */
  readonly isFiltered: boolean;
}

export function SummaryCard({ totals, isFiltered }: SummaryCardProps) {
  const [openingBalance] = useSetting('openingBalance');
  if (isFiltered) {
    return (
      <Card>
        <TotalsFigures totals={totals} />
      </Card>
    );
  }
  return (
    <RowGroup>
      <LinkRow path="/flights/statistics" hint={t('logbook.statistics.title')}>
        <TotalsFigures totals={addOpeningBalance(totals, openingBalance)} />
      </LinkRow>
      <LinkRow path="/flights/recency" hint={t('logbook.recency.title')}>
        <RecencySummary />
      </LinkRow>
    </RowGroup>
  );
}

interface LinkRowProps {
  readonly path: string;
  readonly hint: string;
  readonly children: ReactNode;
}

function LinkRow({ path, hint, children }: LinkRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable accessibilityHint={hint} onPress={() => router.push(path)} style={styles.link}>
      <Column grow>{children}</Column>
      <ChevronRight color={colors.outline} size={sizes.icon} />
    </Touchable>
  );
}

function RecencySummary() {
  const { colors } = useTheme();
  const [rule] = useSetting('recencyRule');
  const recency = useRecency().unwrapOr(null);
  const Icon = recency?.isCurrent ? ShieldCheck : ShieldAlert;
  return (
    <Row gap="sm">
      <Icon color={recency?.isCurrent ? colors.success : colors.secondary} size={sizes.icon} />
      <AppText variant="footnote" color="secondary" style={styles.summary}>
        <AppText variant="tag">{t(`logbook.recency.rules.${rule}`)}</AppText>
        {recency && `  ${describeRecency(recency)}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  summary: { flexShrink: 1 },
});
