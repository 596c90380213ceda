import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { SwitchRow } from '@/core/components/selection-rows';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { hues, radii, sizes } from '@/core/theme/tokens';
import { useFormatter, useFormatterAt } from '@/features/settings/presentation/settings-context';
import { useWeatherSelection } from '@/features/weather/presentation/weather-context';

import type { ModelPath, PlannedTrajectory } from '../../../domain/plan/planned-trajectory';
import {
  computeSpreadM,
  listPaths,
  summarizePath,
} from '../../../domain/plan/summarize-trajectory';
import { MODEL_COLORS } from '../../model-colors';
import type { DraftEditorProps } from './_use-plan-draft';

interface ModelsSectionProps extends DraftEditorProps {
  readonly trajectory: PlannedTrajectory;
}

function ModelRow({ path, isChosen }: { readonly path: ModelPath; readonly isChosen: boolean }) {
  const { colors } = useTheme();
  const format = useFormatterAt(path.points[0]);
  const selectModel = useWeatherSelection((selection) => selection.selectModel);
  const { distanceM, bearingDeg } = summarizePath(path);
  return (
    <ListRow
      leading={<View style={[styles.swatch, { backgroundColor: MODEL_COLORS[path.model] }]} />}
      title={t(`weather.models.${path.model}`)}
      value={`${format.distance(distanceM).text} · ${format.bearing(bearingDeg).text}`}
      trailing={<Check color={isChosen ? colors.accent : 'transparent'} size={sizes.icon} />}
      selection={{ role: 'radio', isChecked: isChosen }}
      onPress={() => selectModel(path.model)}
    />
  );
}

export function ModelsSection({ trajectory, draft, onChange }: ModelsSectionProps) {
  const format = useFormatter();
  const isComparing = draft.comparesModels ?? false;
  const spreadM = computeSpreadM(trajectory);
  const comparison =
    spreadM === null
      ? t('prediction.trajectory.models.single')
      : t('prediction.trajectory.models.spread', { distance: format.range(spreadM).text });
  return (
    <Section title={t('prediction.trajectory.models.title')}>
      <RowGroup>
        <SwitchRow
          icon={Layers}
          iconColor={hues.slate}
          title={t('prediction.trajectory.models.compare')}
          subtitle={isComparing ? comparison : t('prediction.trajectory.models.compareHint')}
          isOn={isComparing}
          onChange={(comparesModels) => onChange({ comparesModels })}
        />
        {isComparing &&
          listPaths(trajectory).map((path) => (
            <ModelRow key={path.model} path={path} isChosen={path === trajectory.path} />
          ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: sizes.iconSmall, height: sizes.iconSmall, borderRadius: radii.round },
});
