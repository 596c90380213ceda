import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/layout';
import { RowGroup, Section } from '@/core/components/section';
import { SwitchRow } from '@/core/components/selection-rows';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { usePlannedTrajectory } from '../prediction-context';
import { useClearTrajectory } from '../use-clear-trajectory';

const TOGGLES = [
  { setting: 'showCourseTicks', icon: Timer, iconColor: hues.slate },
  { setting: 'showDriftEnvelope', icon: Wind, iconColor: hues.teal },
  { setting: 'showLandingPrediction', icon: ArrowDownToLine, iconColor: hues.green },
  { setting: 'showPlannedTrajectory', icon: Route, iconColor: hues.purple },
] as const;

function LayerToggle({ setting, ...symbol }: (typeof TOGGLES)[number]) {
  const [isOn, setIsOn] = useSetting(setting);
  return (
    <SwitchRow
      {...symbol}
      title={t(`prediction.layers.${setting}.title`)}
      subtitle={t(`prediction.layers.${setting}.subtitle`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}

export function PredictionLayersSection() {
  const hasTrajectory = usePlannedTrajectory() !== null;
  const clearTrajectory = useClearTrajectory();
  return (
    <Section title={t('prediction.layers.title')}>
      <RowGroup>
        {TOGGLES.map((toggle) => (
          <LayerToggle key={toggle.setting} {...toggle} />
        ))}
      </RowGroup>
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t(hasTrajectory ? 'prediction.trajectory.edit' : 'prediction.trajectory.plan')}
          onPress={() => router.push('/trajectory')}
          style={{ flex: 1 }}
        />
        {hasTrajectory && (
          <Button
            variant="neutral"
            label={t('prediction.trajectory.clear')}
            onPress={clearTrajectory}
            style={{ flex: 1 }}
          />
        )}
      </Row>
    </Section>
  );
}
