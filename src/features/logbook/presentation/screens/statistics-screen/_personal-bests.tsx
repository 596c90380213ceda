import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import { formatDate } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { LogbookEntry } from '../../../domain/logbook-index';
import { findPersonalBests, type PersonalBest } from '../../../domain/statistics';
import { describeFlightTime } from '../../describe-times';

const MEASURES = {
  durationMs: { quantity: null, icon: Timer, iconColor: hues.blue },
  distanceM: { quantity: 'distance', icon: Route, iconColor: hues.teal },
  maxAltitudeMslM: { quantity: 'altitude', icon: Mountain, iconColor: hues.purple },
  maxSpeedMps: { quantity: 'speed', icon: Gauge, iconColor: hues.green },
} as const;

function formatBest({ measure, value }: PersonalBest, format: Formatter): string {
  const { quantity } = MEASURES[measure];
  return quantity ? format[quantity](value).text : describeFlightTime(value);
}

export function PersonalBests({ entries }: { readonly entries: readonly LogbookEntry[] }) {
  const format = useFormatter();
  return (
    <Section title={t('logbook.statistics.bests')}>
      <RowGroup>
        {findPersonalBests(entries).map((best) => (
          <ListRow
            key={best.measure}
            icon={MEASURES[best.measure].icon}
            iconColor={MEASURES[best.measure].iconColor}
            title={formatBest(best, format)}
            subtitle={`${t(`logbook.statistics.measures.${best.measure}`)} · ${formatDate(best.entry.takeoffAtMs)}`}
            onPress={() => router.push(`/flights/${best.entry.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
