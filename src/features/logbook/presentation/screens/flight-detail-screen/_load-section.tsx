import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Scale from 'lucide-react-native/icons/scale';
import User from 'lucide-react-native/icons/user';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useLoadSheet } from '@/features/balloons/presentation/balloons-context';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { useFormatter } from '@/features/settings/presentation/settings-context';

/** The gas used, and the passengers of the flight's load sheet. */
export function LoadSection({ flight: { id, body } }: { readonly flight: FlightRecord }) {
  const format = useFormatter();
  const loadSheet = useLoadSheet(id);
  if (loadSheet === null && body.gasUsedKg === undefined) return null;
  return (
    <Section title={t('logbook.detail.onBoard')}>
      <RowGroup>
        {body.gasUsedKg !== undefined && (
          <ListRow
            icon={Flame}
            iconColor={hues.orange}
            title={t('logbook.detail.gasUsed')}
            subtitle={t('logbook.detail.gasEstimate')}
            value={format.mass(body.gasUsedKg).text}
          />
        )}
        {loadSheet?.passengers.map(({ name, weightKg }, index) => (
          <ListRow
            key={index}
            icon={User}
            iconColor={hues.teal}
            title={name || t('logbook.detail.passenger', { number: index + 1 })}
            value={format.mass(weightKg).text}
          />
        ))}
        {loadSheet && (
          <ListRow
            icon={Scale}
            title={t('logbook.detail.loadSheet')}
            onPress={() => router.push(`/load/${id}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
