import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Column, Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { Card, Divider, Section } from '@/core/components/section';
import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, spacing } from '@/core/theme/tokens';
import { useFormatter, useFormatterAt } from '@/features/settings/presentation/settings-context';

import type { AirportReport, AirportWeather } from '../../../domain/airport/airport-weather';
import { describeMissingTaf, describeReport, describeTaf } from '../../describe-airport';
import type { PlaceDataState } from '../../stores/place-data-store';
import { splitTaf } from '../../weather-format';

interface AirportSectionProps {
  readonly state: PlaceDataState<AirportWeather>;
  readonly position: LatLon;
  readonly nowMs: number;
}

export function AirportSection({ state, position, nowMs }: AirportSectionProps) {
  const viewpoint = { position, nowMs, format: useFormatter() };
  if (state.status !== 'ready') {
    return (
      <Section title={t('weather.airport.title')}>
        {state.status === 'loading' ? (
          <Notice tone="neutral" message={t('weather.airport.loading')} />
        ) : (
          <Notice tone="caution" message={t('weather.airport.unavailable')} />
        )}
      </Section>
    );
  }

  const { reports, taf } = state.data;
  const [report] = reports;
  return (
    <Section title={t('weather.airport.title')}>
      <Card>
        {report ? (
          <>
            <StationHeading
              kind={t('weather.airport.metar')}
              name={report.name || report.stationId}
              detail={describeReport(report, viewpoint)}
            />
            <ReportFigures report={report} />
            <ReportText lines={[report.rawText]} />
          </>
        ) : (
          <AppText color="secondary">{t('weather.airport.noMetar')}</AppText>
        )}
        <Divider />
        {taf ? (
          <>
            <StationHeading
              kind={t('weather.airport.taf')}
              name={
                reports.find(({ stationId }) => stationId === taf.stationId)?.name || taf.stationId
              }
              detail={describeTaf(taf, viewpoint)}
            />
            <ReportText lines={splitTaf(taf.rawText)} />
          </>
        ) : (
          <AppText color="secondary">{describeMissingTaf(state.data)}</AppText>
        )}
      </Card>
    </Section>
  );
}

function StationHeading({
  kind,
  name,
  detail,
}: Readonly<Record<'kind' | 'name' | 'detail', string>>) {
  return (
    <Row gap="sm" align="flex-start">
      <Column grow gap="xxs">
        <AppText variant="headline">{name}</AppText>
        <AppText variant="footnote" color="secondary">
          {detail}
        </AppText>
      </Column>
      <Badge tone="accent" label={kind} />
    </Row>
  );
}

function ReportFigures({ report }: { readonly report: AirportReport }) {
  const format = useFormatterAt(report.position);
  const { windFromDeg, windSpeedMps } = report;
  const isVariable = windFromDeg === null && windSpeedMps !== null && windSpeedMps > 0;
  const figures = [
    isVariable
      ? { label: t('weather.airport.windFrom'), value: t('weather.airport.variable') }
      : { label: t('weather.airport.windFrom'), ...format.bearing(windFromDeg) },
    { label: t('weather.chart.speed'), ...format.speed(windSpeedMps) },
    report.gustMps === null
      ? { label: t('weather.quantities.temperature'), ...format.temperature(report.temperatureC) }
      : { label: t('weather.quantities.gusts'), ...format.speed(report.gustMps) },
  ];
  return (
    <FigureGrid>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </FigureGrid>
  );
}

function ReportText({ lines }: { readonly lines: readonly string[] }) {
  return (
    <AppText selectable variant="detail" style={useStyles().reportText}>
      {lines.join('\n')}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reportText: {
    padding: spacing.md,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.background,
    fontVariant: ['tabular-nums'],
  },
}));
