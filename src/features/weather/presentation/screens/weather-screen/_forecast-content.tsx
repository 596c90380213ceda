import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Card, RowGroup, Section } from '@/core/components/section';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

import type { AirportWeather } from '../../../domain/airport/airport-weather';
import { QnhDialog } from '../../components/qnh-dialog';
import { describeQnh } from '../../describe-qnh';
import { getLoadedData, type PlaceDataState } from '../../stores/place-data-store';
import { useWeatherSelection } from '../../weather-context';
import { describeVisibilitySource, listConditions, type WeatherView } from '../../weather-view';
import { AirportSection } from './_airport-section';
import { Attribution } from './_attribution';
import { HourStrip } from './_hour-strip';
import { SlotsSection } from './_slots-section';
import { SunSection } from './_sun-section';
import { SurfaceCard } from './_surface-card';
import { useBriefing } from './_use-briefing';
import { usePlaceQnh } from './_use-place-qnh';
import { WindSection } from './_wind-section';

interface ForecastContentProps {
  readonly view: WeatherView;
  readonly airportState: PlaceDataState<AirportWeather>;
}

export function ForecastContent({ view, airportState }: ForecastContentProps) {
  const isHere = useWeatherSelection(({ place }) => place.kind === 'here');
  const airportWeather = getLoadedData(airportState);
  const qnh = usePlaceQnh(view, airportWeather);
  const qnhDialog = useDisclosure();
  const briefing = useBriefing(view, airportWeather, qnh);

  return (
    <>
      <Column gap="sm">
        <SurfaceCard view={view} />
        <HourStrip view={view} />
        <Row wrap gap="sm">
          <Button
            icon={Route}
            label={t('weather.trajectory')}
            style={styles.action}
            onPress={() => router.push('/trajectory')}
          />
          <Button
            icon={FileText}
            variant="secondary"
            label={t('weather.briefing.action')}
            isBusy={briefing.isBusy}
            style={styles.action}
            onPress={briefing.share}
          />
        </Row>
      </Column>
      <WindSection view={view} showsMeasuredWind={isHere && view.timeMs === view.nowMs} />
      <SlotsSection view={view} />
      <Section title={t('weather.conditions')} footnote={describeVisibilitySource(view.forecast)}>
        <Card>
          <FigureGrid>
            {listConditions(view).map(({ label, value, unit }) => (
              <Figure key={label} label={label} value={value} unit={unit} />
            ))}
          </FigureGrid>
        </Card>
      </Section>
      <RowGroup>
        <ListRow
          icon={Gauge}
          iconColor={qnh.source === 'fallback' ? hues.orange : hues.blue}
          title={t('weather.qnh.now')}
          subtitle={describeQnh(qnh, view.format, view.nowMs)}
          onPress={isHere ? qnhDialog.open : undefined}
        />
      </RowGroup>
      {qnhDialog.isOpen && <QnhDialog onClose={qnhDialog.close} />}
      <AirportSection state={airportState} position={view.position} nowMs={view.nowMs} />
      <SunSection view={view} />
      <Attribution />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
