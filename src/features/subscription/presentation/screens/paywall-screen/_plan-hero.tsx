import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/layout';
import { Card } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { formatDay, formatTime } from '@/core/units/time-format';
import { DawnIllustration } from '@/features/account/presentation/components/dawn-illustration';

import type { Plan } from '../../../domain/plan';
import { describePlan } from '../../describe-plan';

export function PlanHero({ plan }: { readonly plan: Plan }) {
  const date =
    plan.status === 'trial' ? `${formatDay(plan.endsAtMs)}, ${formatTime(plan.endsAtMs)}` : '';
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <DawnIllustration isBanner />
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {describePlan(plan)}
        </AppText>
        <AppText color="secondary">{t(`subscription.messages.${plan.status}`, { date })}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  picture: { aspectRatio: 2.3 },
  text: { padding: spacing.lg },
});
