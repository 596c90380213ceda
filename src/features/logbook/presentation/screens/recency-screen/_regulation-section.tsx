import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment } from 'react';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { sizes } from '@/core/theme/tokens';
import { formatHoursMinutes } from '@/core/units/time-format';

import type { RegulationStatus, RequirementStatus } from '../../../domain/recency/evaluate-recency';
import { formatExpiryDate } from '../../use-recency';

export function RegulationSection({ regulation }: { readonly regulation: RegulationStatus }) {
  const { id, isCurrent, alternatives } = regulation;
  return (
    <Section
      title={t(`logbook.recency.regulations.${id}`)}
      accessory={
        <Badge
          tone={isCurrent ? 'success' : 'caution'}
          label={t(isCurrent ? 'logbook.recency.current' : 'logbook.recency.notCurrent')}
        />
      }
    >
      {alternatives.map((statuses, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <AppText variant="tag" color="secondary" align="center">
              {t('logbook.recency.or')}
            </AppText>
          )}
          <Card>
            {statuses.map((status) => (
              <RequirementRow key={status.requirement.id} status={status} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Section>
  );
}

function describeExpiry({ isCurrent, expiresAtMs }: RequirementStatus): string {
  if (expiresAtMs === null) return t('logbook.recency.neverMet');
  const date = formatExpiryDate(expiresAtMs);
  return t(isCurrent ? 'logbook.recency.validThrough' : 'logbook.recency.ranOut', { date });
}

function RequirementRow({ status }: { readonly status: RequirementStatus }) {
  const { colors } = useTheme();
  const { requirement, isCurrent, achievedAmount } = status;
  const { id, measure, requiredAmount } = requirement;
  const formatAmount = measure === 'durationMs' ? formatHoursMinutes : String;
  const progress = t('logbook.recency.progress', {
    achieved: formatAmount(achievedAmount),
    required: formatAmount(requiredAmount),
  });
  const Mark = isCurrent ? CircleCheck : Circle;
  return (
    <Row accessible gap="md" align="flex-start">
      <Mark color={isCurrent ? colors.success : colors.outline} size={sizes.icon} />
      <Column grow gap="xs">
        <AppText variant="label">{t(`logbook.recency.requirements.${id}`)}</AppText>
        {requiredAmount > 1 && (
          <ProgressBar
            fraction={achievedAmount / requiredAmount}
            label={progress}
            color={isCurrent ? colors.success : undefined}
          />
        )}
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="footnote" color="secondary">
            {describeExpiry(status)}
          </AppText>
          {requiredAmount > 1 && <AppText variant="tag">{progress}</AppText>}
        </Row>
      </Column>
    </Row>
  );
}
