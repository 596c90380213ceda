import RadioIcon from 'lucide-react-native/icons/radio';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { Card, RowGroup, Section } from '@/core/components/section';
import { Sheet } from '@/core/components/sheet';
import type { LatLon } from '@/core/geo/coordinates';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import { useElevationM } from '@/features/terrain/presentation/use-elevation';
import { useQnh } from '@/features/weather/presentation/qnh-context';

import { isInformationSector } from '../../../domain/airspace';
import { findFisStation, listAreasAt, stackAirspaces } from '../../../domain/find-airspaces';
import { createOwnMotion } from '../../../domain/warnings/own-motion';
import { describeAreaRules } from '../../describe-hazard';
import { useHazards, useSensitiveAreas } from '../../hazards-context';
import { AreaSwatch } from '../area-swatch';
import { AirspaceRow } from './_airspace-row';
import { StackChart } from './_stack-chart';

const DETENTS = [0.6, 1];

interface AirspaceSheetProps {
  readonly position: LatLon;
  readonly topInset: number;
  readonly onClose: () => void;
}

/** Everything over one point of the map, from the ground up. */
export function AirspaceSheet({ position, ...sheetProps }: AirspaceSheetProps) {
  const format = useFormatter();
  const qnh = useQnh();
  const flightState = useRecording((recording) => recording.flightState);
  const airspaceIndex = useHazards((hazards) => hazards.airspaces);
  const areaIndex = useSensitiveAreas((areas) => areas.index);
  const groundElevationM = useElevationM(position);
  const airspaces = useMemo(() => listAreasAt(airspaceIndex, position), [airspaceIndex, position]);
  const areas = useMemo(() => listAreasAt(areaIndex, position), [areaIndex, position]);

  const own = flightState && createOwnMotion(flightState, qnh.hpa);
  const ownAltitudeMslM = own?.altitudeMslM ?? null;
  const datum = { qnhHpa: own?.qnhHpa ?? qnh.hpa, groundElevationM };
  const stack = stackAirspaces(
    airspaces.filter((airspace) => !isInformationSector(airspace)),
    datum
  );
  const fis = findFisStation(
    airspaces.filter(({ type }) => type === 'fis'),
    position,
    ownAltitudeMslM,
    datum
  );
  const subtitle =
    own &&
    t('hazards.stack.fromYou', {
      distance: format.range(computeDistanceM(own.position, position)).text,
      bearing: format.bearing(computeBearingDeg(own.position, position)).text,
    });

  return (
    <Sheet
      {...sheetProps}
      title={t('hazards.stack.title')}
      subtitle={subtitle ?? undefined}
      detents={DETENTS}
    >
      {areas.length > 0 && (
        <RowGroup>
          {areas.map((area) => (
            <ListRow
              key={area.id}
              leading={<AreaSwatch styleName="sensitiveArea" />}
              title={area.name}
              subtitle={`${describeAreaRules(area, format)}\n${area.note}`.trim()}
            />
          ))}
        </RowGroup>
      )}
      {stack.length > 0 && (
        <Card style={styles.chart}>
          <AppText variant="caption" color="secondary">
            {t('hazards.stack.chartTitle', { unit: format.getSymbol('altitude') })}
          </AppText>
          <StackChart
            stack={stack}
            groundMslM={datum.groundElevationM}
            ownAltitudeMslM={ownAltitudeMslM}
          />
        </Card>
      )}
      {stack.some(({ isEstimated }) => isEstimated) && (
        <Notice tone="caution" message={t('hazards.stack.unknownTerrain')} />
      )}
      <Section footnote={t('hazards.stack.footnote')}>
        <RowGroup>
          {stack.map((item) => (
            <AirspaceRow key={item.airspace.id} item={item} ownAltitudeMslM={ownAltitudeMslM} />
          ))}
          {fis && (
            <ListRow
              icon={RadioIcon}
              title={`${fis.mhz} ${t('hazards.stack.megahertz')}`}
              subtitle={fis.name || t('hazards.airspaceTypes.fis')}
            />
          )}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chart: { gap: 0, paddingBottom: 0 } });
