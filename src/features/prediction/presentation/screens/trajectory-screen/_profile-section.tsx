import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatTime, SECOND_MS } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { findNextHeightM, PLANNED_VERTICAL_SPEED_MPS } from '../../../domain/plan/climb-profile';
import { ProfileChart } from './_profile-chart';
import { StepperRow } from './_stepper-row';
import type { DraftEditorProps } from './_use-plan-draft';

const STAGE_STEPS = [
  { key: 'previous', icon: ChevronLeft, direction: -1 },
  { key: 'next', icon: ChevronRight, direction: 1 },
] as const;
const HEIGHT_STEPS = [
  { key: 'lower', icon: Minus, direction: -1 },
  { key: 'higher', icon: Plus, direction: 1 },
] as const;

export function ProfileSection({ draft, onChange }: DraftEditorProps) {
  const format = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { startAtMs, durationS, stageHeightsM } = draft;
  const heightM = stageHeightsM[selectedIndex] ?? 0;
  const formatStageStart = (index: number) =>
    formatTime(startAtMs + (index * durationS * SECOND_MS) / stageHeightsM.length);

  const stageSteps = STAGE_STEPS.map(({ key, icon, direction }) => ({
    icon,
    label: t(`prediction.trajectory.profile.${key}`),
    disabled: stageHeightsM[selectedIndex + direction] === undefined,
    onPress: () => setSelectedIndex(selectedIndex + direction),
  }));
  const heightSteps = HEIGHT_STEPS.map(({ key, icon, direction }) => {
    const nextM = findNextHeightM(heightM, direction, format.units.altitude);
    const changedM = stageHeightsM.map((stageM, index) =>
      index === selectedIndex ? (nextM ?? stageM) : stageM
    );
    return {
      icon,
      variant: 'primary' as const,
      label: t(`prediction.trajectory.profile.${key}`),
      disabled: nextM === null,
      onPress: () => onChange({ stageHeightsM: changedM }),
    };
  });

  return (
    <Section
      title={t('prediction.trajectory.profile.title')}
      footnote={t('prediction.trajectory.profile.footnote', {
        rate: format.verticalSpeed(PLANNED_VERTICAL_SPEED_MPS).text,
      })}
    >
      <Card>
        <ProfileChart draft={draft} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
        <StepperRow
          label={`${formatStageStart(selectedIndex)}–${formatStageStart(selectedIndex + 1)}`}
          value={format.altitude(heightM).text}
          steps={[...stageSteps, ...heightSteps]}
        />
      </Card>
    </Section>
  );
}
