import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { PickerRow } from '@/core/components/picker-row';
import { Card, RowGroup, Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import {
  formatDay,
  formatDuration,
  formatTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@/core/units/time-format';
import { useWaypoints } from '@/features/waypoints/presentation/waypoints-context';
import type { WeatherPlace } from '@/features/weather/domain/place/weather-place';

import { StepperRow } from './_stepper-row';
import { type DraftEditorProps, getEarliestStartMs, TIME_STEP_MS } from './_use-plan-draft';

const DURATION_LIMITS_S = { min: 1_800, max: 14_400, step: 900 };
const START_STEPS = [
  { key: 'muchEarlier', icon: ChevronsLeft, changeMs: -HOUR_MS },
  { key: 'earlier', icon: ChevronLeft, changeMs: -TIME_STEP_MS },
  { key: 'later', icon: ChevronRight, changeMs: TIME_STEP_MS },
  { key: 'muchLater', icon: ChevronsRight, changeMs: HOUR_MS },
] as const;

function describePlace(place: WeatherPlace): string {
  return place.kind === 'waypoint' ? place.name : t(`prediction.trajectory.launch.${place.kind}`);
}

function LaunchPicker({ draft: { launch }, onChange }: DraftEditorProps) {
  const saved: WeatherPlace[] = [
    { kind: 'here' },
    ...useWaypoints().map(({ name, position }) => ({ kind: 'waypoint', name, position }) as const),
  ];
  const selected = saved.find((place) => describePlace(place) === describePlace(launch));
  const places = selected ? saved : [...saved, launch];
  return (
    <PickerRow
      icon={BalloonIcon}
      subtitle={t('prediction.trajectory.launch.hint')}
      label={t('prediction.trajectory.launch.label')}
      options={places.map((place) => ({ value: place, label: describePlace(place) }))}
      value={selected ?? launch}
      onChange={(place) => onChange({ launch: place })}
    />
  );
}

function StartEditor({ draft: { startAtMs }, onChange }: DraftEditorProps) {
  const nowMs = useNowMs(MINUTE_MS);
  const earliestMs = getEarliestStartMs(nowMs);
  const dayOffset = differenceInCalendarDays(startAtMs, nowMs);
  const setStart = (timeMs: number) => onChange({ startAtMs: Math.max(earliestMs, timeMs) });
  const lastDayOffset = Math.max(2, dayOffset);
  return (
    <>
      <SegmentedControl
        label={t('prediction.trajectory.start.day')}
        options={[
          { value: 0, label: t('prediction.trajectory.start.today') },
          { value: 1, label: t('prediction.trajectory.start.tomorrow') },
          { value: lastDayOffset, label: formatDay(addDays(nowMs, lastDayOffset).getTime()) },
        ]}
        value={dayOffset}
        onChange={(offset) => setStart(addDays(startAtMs, offset - dayOffset).getTime())}
      />
      <StepperRow
        label={t('prediction.trajectory.start.label')}
        value={formatTime(startAtMs)}
        steps={START_STEPS.map(({ key, icon, changeMs }) => ({
          icon,
          label: t(`prediction.trajectory.start.${key}`),
          disabled: changeMs < 0 && startAtMs <= earliestMs,
          onPress: () => setStart(startAtMs + changeMs),
        }))}
      />
    </>
  );
}

function DurationEditor({ draft: { durationS }, onChange }: DraftEditorProps) {
  const { min, max, step } = DURATION_LIMITS_S;
  return (
    <StepperRow
      label={t('prediction.trajectory.duration.label')}
      value={formatDuration(durationS * SECOND_MS)}
      steps={[
        {
          icon: Minus,
          label: t('prediction.trajectory.duration.shorter'),
          disabled: durationS <= min,
          onPress: () => onChange({ durationS: durationS - step }),
        },
        {
          icon: Plus,
          label: t('prediction.trajectory.duration.longer'),
          disabled: durationS >= max,
          onPress: () => onChange({ durationS: durationS + step }),
        },
      ]}
    />
  );
}

export function LaunchSection(props: DraftEditorProps) {
  return (
    <Section title={t('prediction.trajectory.launch.title')}>
      <RowGroup>
        <LaunchPicker {...props} />
      </RowGroup>
      <Card>
        <StartEditor {...props} />
        <DurationEditor {...props} />
      </Card>
    </Section>
  );
}
