import { format as formatDate } from 'date-fns/format';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Card, Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { UNKNOWN_VALUE } from '@/core/units/formatter';

import { type FlyingSlot, listNextSlots } from '../../../domain/forecast/flying-slots';
import { listSlotRows } from '../../slot-table';
import { describeVisibilitySource, type WeatherView } from '../../weather-view';
import { SlotGrid } from './_slot-grid';

export function SlotsSection({ view }: { readonly view: WeatherView }) {
  const [chosenKind, setChosenKind] = useState<FlyingSlot['kind'] | null>(null);
  const slots = listNextSlots(view.position, view.nowMs);
  const slot = slots.find(({ kind }) => kind === chosenKind) ?? slots[0];
  if (!slot) return null;
  const rows = listSlotRows(view, slot);
  const cells = rows.flatMap((row) => row.cells);
  const pastLimitCount = cells.filter(({ isPastLimit }) => isPastLimit).length;
  const unknownCount = cells.filter(({ value }) => value === UNKNOWN_VALUE).length;
  const footnotes = [
    t('weather.slots.reference', { north: t(`weather.north.${view.format.northReference}`) }),
    describeVisibilitySource(view.forecast),
  ];

  return (
    <Section title={t('weather.slots.title')} footnote={footnotes.filter(Boolean).join(' ')}>
      <Card>
        <SegmentedControl
          label={t('weather.slots.title')}
          options={slots.map(({ kind, hoursMs }) => ({
            value: kind,
            label: t(`weather.slots.${kind}`, { day: formatDate(Math.min(...hoursMs), 'EEE') }),
          }))}
          value={slot.kind}
          onChange={setChosenKind}
        />
        <SlotGrid hoursMs={slot.hoursMs} rows={rows} format={view.format} />
        {pastLimitCount > 0 && (
          <AppText variant="label" color="caution">
            {t('weather.slots.pastLimitCount', { count: pastLimitCount })}
          </AppText>
        )}
        {unknownCount > 0 && (
          <AppText variant="detail" color="secondary">
            {t('weather.slots.unknown')}
          </AppText>
        )}
        <Button
          variant="neutral"
          icon={SlidersHorizontal}
          label={t('weather.limits.title')}
          onPress={() => router.push('/weather-limits')}
        />
      </Card>
    </Section>
  );
}
