import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { RampLegend } from '@/core/components/ramp-legend';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { fixedColors, radii, spacing } from '@/core/theme/tokens';
import { formatAge, SECOND_MS } from '@/core/units/time-format';
import { listMeasuredLayers } from '@/features/prediction/domain/measured-wind';
import {
  useRecording,
  useRecordingFeature,
} from '@/features/recording/presentation/recording-context';

import { assignMeasuredLayers } from '../../../domain/forecast/wind-levels';
import type { WindProfile } from '../../../domain/wind/wind';
import { getModelName } from '../../weather-format';
import { describeWindReference, type WeatherView } from '../../weather-view';
import { listWindLevels, RAMP_MAX_SPEED_MPS } from '../../wind-chart';
import { WindProfileChart } from './_wind-profile-chart';

const MEASURED_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function useMeasuredLayers(isEnabled: boolean): WindProfile {
  const { store } = useRecordingFeature();
  const revision = useRecording(({ computer: { measuredWind } }) =>
    isEnabled ? Math.floor(measuredWind.lastFixAtMs / MEASURED_UPDATE_INTERVAL_MS) : null
  );
  return useMemo(
    () => (revision === null ? [] : listMeasuredLayers(store.getState().computer.measuredWind)),
    [store, revision]
  );
}

interface WindSectionProps {
  readonly view: WeatherView;
  readonly showsMeasuredWind: boolean;
}

export function WindSection({ view, showsMeasuredWind }: WindSectionProps) {
  const { colors } = useTheme();
  const levels = listWindLevels(view);
  const measured = assignMeasuredLayers(
    useMeasuredLayers(showsMeasuredWind),
    levels.map(({ altitudeMslM }) => altitudeMslM)
  );
  const measuredTimesMs = measured.flatMap((layer) => (layer ? [layer.validAtMs] : []));
  const modelName = getModelName(view.forecast.model);

  if (levels.every(({ wind }) => wind === null)) {
    return <Notice tone="caution" message={t('weather.chart.noWind', { model: modelName })} />;
  }
  return (
    <Section title={t('weather.chart.title')} footnote={describeWindReference(view)}>
      <Card>
        <WindProfileChart view={view} levels={levels} measured={measured} />
        <Row wrap style={styles.legend}>
          <LegendEntry color={colors.accent} label={modelName} />
          {view.otherForecasts.length > 0 && (
            <LegendEntry color={colors.outline} label={t('weather.chart.otherModels')} />
          )}
          {measuredTimesMs.length > 0 && (
            <LegendEntry
              isPoint
              color={fixedColors.dawn}
              label={t('weather.chart.measuredAge', {
                age: formatAge(view.nowMs - Math.min(...measuredTimesMs)),
              })}
            />
          )}
        </Row>
        <RampLegend
          title={t('weather.chart.speed')}
          minLabel={view.format.speed(0).text}
          maxLabel={view.format.speed(RAMP_MAX_SPEED_MPS).text}
        />
      </Card>
    </Section>
  );
}

interface LegendEntryProps {
  readonly color: string;
  readonly label: string;
  readonly isPoint?: boolean;
}

function LegendEntry({ color, label, isPoint }: LegendEntryProps) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, isPoint && styles.point, { backgroundColor: color }]} />
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xxs },
  swatch: { width: spacing.gutter, height: 3, borderRadius: radii.round },
  point: { width: spacing.sm, height: spacing.sm },
});
