import User from 'lucide-react-native/icons/user';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useLoadSheet } from '@/features/balloons/presentation/balloons-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

/** The passengers of the flight's load sheet. */
export function LoadSection({ flightId }: { readonly flightId: string }) {
  const format = useFormatter();
  const passengers = useLoadSheet(flightId)?.passengers ?? [];
  if (passengers.length === 0) return null;
  return (
    <Section title={t('logbook.detail.onBoard')}>
      <RowGroup>
        {passengers.map(({ name, weightKg }, index) => (
          <ListRow
            key={index}
            icon={User}
            iconColor={hues.teal}
            title={name || t('logbook.detail.passenger', { number: index + 1 })}
            value={format.mass(weightKg).text}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
