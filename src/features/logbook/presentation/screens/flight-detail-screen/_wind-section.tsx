import { scaleLinear } from 'd3-scale';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { sizes } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { useFormatterAt } from '@/features/settings/presentation/settings-context';

import { computeFlownWind } from '../../../domain/flown-wind';
import { createTrackScale, getScaleColor } from '../../track-scale';

const BAND_COUNT = 6;
const MIN_RANGE_M = 150;

/** The bands lie on round altitudes of the user's unit. */
function listBands(points: readonly TrackPoint[], format: Formatter) {
  const scale = createTrackScale(
    'altitude',
    points.map(({ altitudeMslM }) => altitudeMslM)
  );
  if (!scale) return [];
  const range = format.convertForDisplay('altitude', Math.max(MIN_RANGE_M, scale.max - scale.min));
  const [, step = range] = scaleLinear().domain([0, range]).ticks(BAND_COUNT);
  return computeFlownWind(points, format.convertFromInput('altitude', step)).map((band) => ({
    ...band,
    color: getScaleColor(band.altitudeMslM, scale),
  }));
}

export function WindSection({ points }: { readonly points: readonly TrackPoint[] }) {
  const format = useFormatterAt(points[0]);
  const { colors } = useTheme();
  const bands = useMemo(() => listBands(points, format), [points, format]);
  if (bands.length === 0) return null;
  const maxSpeedMps = Math.max(...bands.map(({ speedMps }) => speedMps));

  return (
    <Section title={t('logbook.wind.title')} footnote={t('logbook.wind.footnote')}>
      <Card>
        {bands.map(({ altitudeMslM, fromDeg, speedMps, color }) => {
          const altitude = format.altitude(altitudeMslM);
          const direction = format.bearing(fromDeg);
          const speed = format.speed(speedMps);
          const label = t('logbook.wind.band', {
            altitude: altitude.spoken,
            direction: direction.spoken,
            speed: speed.spoken,
          });
          return (
            <Row key={altitudeMslM} accessible role="group" aria-label={label} gap="md">
              <AppText variant="label" align="right" style={styles.altitude}>
                {altitude.text}
              </AppText>
              <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
                <ArrowDown color={colors.text} size={sizes.icon} />
              </View>
              <Column grow gap="xxs">
                <Row wrap justify="space-between">
                  <AppText variant="footnote" color="secondary">
                    {t('logbook.wind.from', { direction: direction.text })}
                  </AppText>
                  <AppText variant="tag">{speed.text}</AppText>
                </Row>
                <ProgressBar fraction={speedMps / maxSpeedMps} label={speed.spoken} color={color} />
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ altitude: { minWidth: sizes.row } });
