import { router } from 'expo-router';
import { useState } from 'react';

import { computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import { fixedColors } from '@/core/theme/tokens';
import { formatDate } from '@/core/units/time-format';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { SheetMap } from '@/features/map/presentation/components/sheet-map';

import { PlanningLinks } from './_planning-links';

const MAX_TRACK_COUNT = 30;
/** One flight abroad must not shrink all the others to dots. */
const FITTED_RADIUS_M = 50_000;

interface OverviewMapProps {
  readonly flights: readonly FlightRecord[];
  readonly getColor: (flight: FlightRecord) => string;
  readonly sheetFraction: number;
}

function createOverview({ flights, getColor }: Omit<OverviewMapProps, 'sheetFraction'>) {
  const oldestFirst = [...flights].reverse();
  const layer: MapLayer = {
    id: 'flights',
    lines: oldestFirst.map((flight) => ({
      id: flight.id,
      points: flight.body.outline,
      stroke: { color: getColor(flight), width: 3 },
      outlineColor: fixedColors.ink,
    })),
    markers: oldestFirst.flatMap((flight) =>
      flight.body.outline.slice(-1).map((position) => ({
        id: flight.id,
        position,
        symbol: { kind: 'dot', color: getColor(flight), size: 12 },
        accessibilityLabel: t('logbook.landingOn', { date: formatDate(flight.body.takeoffAtMs) }),
        onPress: () => router.push(`/flights/${flight.id}`),
      }))
    ),
  };
  const positions = flights.flatMap(({ body }) => body.outline);
  const [newestLaunch] = positions;
  const fittedPositions = newestLaunch
    ? flights
        .map(({ body }) => body.outline)
        .filter(([launch]) => launch && computeDistanceM(newestLaunch, launch) < FITTED_RADIUS_M)
        .flat()
    : [];
  return { layers: [layer], fittedPositions };
}

/** The newest listed tracks, each in the colour of its row. */
export function OverviewMap({ flights, getColor, sheetFraction }: OverviewMapProps) {
  const drawnFlights = flights
    .filter(({ body }) => body.outline.length > 1)
    .slice(0, MAX_TRACK_COUNT);
  // Sync progress re-reads the list; only a change to the tracks may redraw or move the map.
  const key = drawnFlights
    .map((flight) => [flight.id, flight.body.distanceM, getColor(flight)])
    .join();
  const buildOverview = () => ({ key, ...createOverview({ flights: drawnFlights, getColor }) });
  const [overview, setOverview] = useState(buildOverview);
  if (overview.key !== key) setOverview(buildOverview());

  return (
    <SheetMap
      label={t('logbook.overviewMap')}
      layers={overview.layers}
      fittedPositions={overview.fittedPositions}
      sheetFraction={sheetFraction}
    >
      <PlanningLinks />
    </SheetMap>
  );
}
