import { useMemo } from 'react';

import { Figure, FigureGrid } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatHoursMinutes } from '@/core/units/time-format';
import {
  computeFlightDurationMs,
  type Flight,
  type FlightRecord,
} from '@/features/flight/domain/flight';
import { summarizeTrack } from '@/features/flight/domain/summarize-track';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLandingSpeedMps } from '../../../domain/track-analysis';
import { FlightNotices } from '../../components/flight-notices';
import { navigateToFlights } from '../../components/with-flight';

export function KeyFigures({ flight }: { readonly flight: FlightRecord }) {
  const format = useFormatter();
  const { body } = flight;
  return (
    <>
      <FlightNotices flight={flight} onDiscarded={navigateToFlights} />
      <Card>
        <Row wrap gap="sm" justify="space-between">
          <Figure
            label={t('logbook.detail.duration')}
            value={formatHoursMinutes(computeFlightDurationMs(body))}
            unit={t('logbook.detail.hourSymbol')}
          />
          <Figure
            label={t('logbook.totals.distance')}
            {...format.distance(body.distanceM || null)}
          />
          {body.pointCount > 0 ? (
            <Figure
              label={t('logbook.detail.maxAltitude')}
              {...format.altitude(body.maxAltitudeMslM)}
            />
          ) : (
            <Figure label={t('logbook.totals.landings')} value={String(body.landingCount)} />
          )}
        </Row>
      </Card>
    </>
  );
}

interface PerformanceSectionProps {
  readonly flight: Flight;
  readonly points: readonly TrackPoint[];
  /** Their terrain gives the height of a flight that was recorded without any. */
  readonly chartPoints: readonly TrackPoint[];
}

export function PerformanceSection({ flight, points, chartPoints }: PerformanceSectionProps) {
  const format = useFormatter();
  const landingSpeedMps = useMemo(() => computeLandingSpeedMps(points), [points]);
  const maxHeightM = flight.maxAltitudeAglM ?? summarizeTrack(chartPoints).maxAltitudeAglM;
  return (
    <Section title={t('logbook.detail.performance')}>
      <Card>
        <FigureGrid>
          <Figure label={t('logbook.detail.maxHeight')} {...format.altitude(maxHeightM)} />
          <Figure
            label={t('logbook.detail.maxClimb')}
            {...format.verticalSpeed(flight.maxClimbRateMps)}
          />
          <Figure
            label={t('logbook.detail.maxDescent')}
            {...format.verticalSpeed(flight.maxDescentRateMps)}
          />
          <Figure label={t('logbook.detail.maxSpeed')} {...format.speed(flight.maxSpeedMps)} />
          <Figure label={t('logbook.detail.landingSpeed')} {...format.speed(landingSpeedMps)} />
          <Figure label={t('logbook.totals.landings')} value={String(flight.landingCount)} />
        </FigureGrid>
      </Card>
    </Section>
  );
}
