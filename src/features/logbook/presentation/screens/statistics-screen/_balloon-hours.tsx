import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatHoursMinutes } from '@/core/units/time-format';

import type { LogbookEntry } from '../../../domain/logbook-index';
import { sumDurationsBy } from '../../../domain/statistics';
import { describeBalloon, useBalloonOptions } from '../../use-balloon-options';

export function BalloonHours({ entries }: { readonly entries: readonly LogbookEntry[] }) {
  const balloonOptions = useBalloonOptions();
  const sums = sumDurationsBy(entries, ({ balloonId }) => balloonId);
  const longestMs = sums[0]?.durationMs || 1;
  return (
    <Section title={t('logbook.statistics.byBalloon')}>
      <Card>
        {sums.map(({ key: balloonId, durationMs }) => {
          const name = describeBalloon(balloonOptions, balloonId);
          return (
            <Column key={balloonId ?? ''} accessible gap="xs">
              <Row gap="md">
                <Column grow>
                  <AppText variant="label">{name}</AppText>
                </Column>
                <AppText variant="detail" color="secondary">
                  {t('logbook.statistics.hours', { hours: formatHoursMinutes(durationMs) })}
                </AppText>
              </Row>
              <ProgressBar fraction={durationMs / longestMs} label={name} />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
