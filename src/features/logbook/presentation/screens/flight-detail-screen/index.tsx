import { useMemo, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { Card } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { formatDate, formatDay, formatTime } from '@/core/units/time-format';
import { readTrackValue } from '@/features/flight/presentation/track-line';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { findPointAt, selectFlownPoints } from '../../../domain/track-analysis';
import { FlightChart } from '../../components/flight-chart';
import { TrackStatus } from '../../components/track-status';
import { type OpenFlight, WithFlight } from '../../components/with-flight';
import { describeTimes } from '../../describe-times';
import { createTrackScale } from '../../track-scale';
import { useChartPoints } from '../../use-chart-points';
import { EntrySections } from './_entry-sections';
import { KeyFigures, PerformanceSection } from './_figures';
import { FlightMap } from './_flight-map';
import { HeaderActions } from './_header-actions';
import { RouteSection } from './_route-section';
import { WindSection } from './_wind-section';

const OPENING_DETENT = 0.55;
const DETENTS = [0.2, OPENING_DETENT, 1];
const QUANTITIES = ['altitude', 'speed'] as const;

export function FlightDetailScreen() {
  return (
    <WithFlight>
      {(open) =>
        open.flight.body.pointCount > 0 ? (
          <TrackedFlight {...open} />
        ) : (
          <UntrackedFlight {...open} />
        )
      }
    </WithFlight>
  );
}

function UntrackedFlight({ flight }: OpenFlight) {
  const { takeoffAtMs } = flight.body;
  return (
    <Screen
      title={formatDay(takeoffAtMs)}
      subtitle={`${new Date(takeoffAtMs).getFullYear()} · ${describeTimes(flight.body)}`}
      actions={<HeaderActions flight={flight} pointCount={0} />}
    >
      <KeyFigures flight={flight} />
      <RouteSection flight={flight.body} points={[]} />
      <EntrySections flight={flight} />
    </Screen>
  );
}

function TrackedFlight({ flight, track, reloadTrack }: OpenFlight) {
  const { takeoffAtMs, landingAtMs, outline, distanceM } = flight.body;
  const [quantity, setQuantity] = useSetting('trackColor');
  const [cursorMs, setCursorMs] = useState<number | null>(null);
  const points = useMemo(
    () =>
      selectFlownPoints(track.status === 'loaded' ? track.points : [], {
        takeoffAtMs,
        landingAtMs,
      }),
    [track, takeoffAtMs, landingAtMs]
  );
  const scale = useMemo(
    () =>
      createTrackScale(
        quantity,
        points.map((point) => readTrackValue(point, quantity))
      ),
    [points, quantity]
  );
  const chartPoints = useChartPoints(points);
  const cursor = cursorMs === null ? null : findPointAt(chartPoints, cursorMs);

  return (
    <Column grow>
      <FlightMap
        // A split or merged track is fitted anew.
        key={distanceM}
        outline={outline}
        points={points}
        scale={scale}
        cursor={cursor}
        sheetFraction={OPENING_DETENT}
      />
      <Sheet
        title={formatDate(takeoffAtMs)}
        subtitle={describeTimes(flight.body)}
        detents={DETENTS}
        actions={<HeaderActions flight={flight} pointCount={points.length} />}
      >
        <KeyFigures flight={flight} />
        <TrackStatus track={track} reloadTrack={reloadTrack} />
        {points.length > 1 && (
          <Card>
            <FlightChart points={chartPoints} cursor={cursor} onScrub={setCursorMs} />
            <AppText variant="footnote" color="secondary">
              {cursor
                ? t('logbook.chart.position', { time: formatTime(cursor.timeMs) })
                : t('logbook.chart.hint')}
            </AppText>
            <SegmentedControl
              label={t('logbook.colorBy.label')}
              options={QUANTITIES.map((value) => ({
                value,
                label: t(`logbook.colorBy.options.${value}`),
              }))}
              value={quantity}
              onChange={setQuantity}
            />
          </Card>
        )}
        <PerformanceSection flight={flight.body} points={points} chartPoints={chartPoints} />
        <RouteSection flight={flight.body} points={points} />
        <WindSection points={points} />
        <EntrySections flight={flight} />
      </Sheet>
    </Column>
  );
}
