import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { useFormatter, useSetting } from '@/features/settings/presentation/settings-context';

import { type ChartTimeline, SeriesChart } from './series-chart';

const ALTITUDE_CHART_HEIGHT = 140;
const SPEED_CHART_HEIGHT = 88;

const getGroundM = ({ altitudeMslM, altitudeAglM }: TrackPoint) =>
  altitudeMslM === null || altitudeAglM === null ? null : altitudeMslM - altitudeAglM;

/** Altitude over the terrain, and ground speed, with one cursor across both. */
export function FlightChart(timeline: ChartTimeline) {
  const format = useFormatter();
  const [rampQuantity] = useSetting('trackColor');
  const { points, cursor } = timeline;
  const convertAltitude = (altitudeM: number | null) =>
    altitudeM === null ? null : format.convertForDisplay('altitude', altitudeM);
  const altitudeAglM = cursor?.altitudeAglM ?? null;
  const altitudeReadings = [
    format.altitude(cursor?.altitudeMslM ?? null).text,
    ...(altitudeAglM === null
      ? []
      : [t('logbook.chart.height', { height: format.altitude(Math.max(0, altitudeAglM)).text })]),
  ];

  return (
    <Column gap="xs">
      {points.some(({ altitudeMslM }) => altitudeMslM !== null) && (
        <>
          <ChartTitle
            title={t('logbook.colorBy.altitude')}
            reading={cursor ? altitudeReadings.join(' · ') : format.getSymbol('altitude')}
          />
          <SeriesChart
            {...timeline}
            label={t('logbook.chart.altitude')}
            height={ALTITUDE_CHART_HEIGHT}
            valueTickCount={3}
            usesRamp={rampQuantity === 'altitude'}
            readValue={(point) => convertAltitude(point.altitudeMslM)}
            readGround={(point) => convertAltitude(getGroundM(point))}
          />
        </>
      )}
      <ChartTitle
        title={t('logbook.colorBy.speed')}
        reading={cursor ? format.speed(cursor.speedMps).text : format.getSymbol('speed')}
      />
      <SeriesChart
        {...timeline}
        label={t('logbook.chart.speed')}
        height={SPEED_CHART_HEIGHT}
        valueTickCount={2}
        startsAtZero
        usesRamp={rampQuantity === 'speed'}
        readValue={(point) => format.convertForDisplay('speed', point.speedMps)}
      />
    </Column>
  );
}

function ChartTitle({ title, reading }: { readonly title: string; readonly reading: string }) {
  return (
    <Row wrap gap="sm" justify="space-between">
      <AppText variant="label">{title}</AppText>
      <AppText variant="tag" color="secondary">
        {reading}
      </AppText>
    </Row>
  );
}
