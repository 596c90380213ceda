import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { GlassPanel } from '@/core/components/glass-panel';
import { Row } from '@/core/components/layout';
import { RampLegend } from '@/core/components/ramp-legend';
import { t } from '@/core/i18n/translate';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { PlannedTrajectory } from '../../../domain/plan/planned-trajectory';
import { listPaths, summarizePath } from '../../../domain/plan/summarize-trajectory';
import { MODEL_COLORS } from '../../model-colors';

/** What the colours on the map mean: heights for one model, or else the models. */
export function TrajectoryLegend({ trajectory }: { readonly trajectory: PlannedTrajectory }) {
  const format = useFormatter();
  const { path, otherPaths, launchElevationMslM } = trajectory;
  return (
    <GlassPanel style={styles.panel}>
      {otherPaths.length === 0 ? (
        <RampLegend
          title={t('prediction.trajectory.height')}
          minLabel={format.altitude(0).text}
          maxLabel={format.altitude(summarizePath(path).maxAltitudeMslM - launchElevationMslM).text}
        />
      ) : (
        <Row wrap style={styles.models}>
          {listPaths(trajectory).map(({ model }) => (
            <Row key={model} gap="xs">
              <View style={[styles.swatch, { backgroundColor: MODEL_COLORS[model] }]} />
              <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {t(`weather.models.${model}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    maxWidth: sizes.panelMaxWidth,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  models: { columnGap: spacing.sm },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
