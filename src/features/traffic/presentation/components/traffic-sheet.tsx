import Radar from 'lucide-react-native/icons/radar';

import { AppText } from '@/core/components/app-text';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { Sheet } from '@/core/components/sheet';
import { computeSpeedMps } from '@/core/geo/local-projection';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { formatAge } from '@/core/units/time-format';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import { trafficIcons } from '@/features/warnings/presentation/components/traffic-icons';

import type { Sighting } from '../../domain/list-sightings';
import { getTrafficWarningId } from '../../domain/traffic-target';
import { describeRelativeHeight } from '../describe-sighting';
import { useReception, useSightings } from '../use-traffic';

const DETENTS = [0.6, 1];
const MAX_ROW_COUNT = 20;

function SightingRow({ sighting }: { readonly sighting: Sighting }) {
  const format = useFormatter();
  const { target, distanceM, bearingDeg, ageMs } = sighting;
  const isWarned = useRecording(({ computer }) =>
    computer.hazards.warnings.some(({ id }) => id === getTrafficWarningId(target))
  );
  const category = t(`traffic.categories.${target.category}`);
  const motion =
    target.trackDeg !== null &&
    t('traffic.motion', {
      speed: format.speed(computeSpeedMps(target.velocity)).text,
      track: format.bearing(target.trackDeg).text,
    });
  return (
    <ListRow
      icon={trafficIcons[target.category]}
      iconColor={isWarned ? hues.red : hues.slate}
      title={target.callsign ?? category}
      subtitle={[`${category} · ${formatAge(ageMs)}`, motion].filter(Boolean).join('\n')}
      trailing={
        <Column align="flex-end" gap="xxs">
          <AppText variant="headline" color={isWarned ? 'danger' : 'text'}>
            {describeRelativeHeight(sighting, format)}
          </AppText>
          <AppText
            variant="detail"
            color="secondary"
            align="right"
          >{`${format.range(distanceM).text}\n${format.bearing(bearingDeg).text}`}</AppText>
        </Column>
      }
    />
  );
}

export function TrafficSheet(sheetProps: {
  readonly topInset: number;
  readonly onClose: () => void;
}) {
  const sightings = useSightings().slice(0, MAX_ROW_COUNT);
  const reception = useReception();
  const isLive = reception === 'live';
  return (
    <Sheet
      {...sheetProps}
      title={t('traffic.title')}
      subtitle={isLive ? t('traffic.nearestFirst') : t(`traffic.states.${reception}`)}
      detents={DETENTS}
    >
      {sightings.length === 0 ? (
        <EmptyState
          icon={Radar}
          title={t('traffic.emptyTitle')}
          message={t(isLive ? 'traffic.emptyMessage' : 'traffic.missingMessage')}
        />
      ) : (
        <Section footnote={t('traffic.footnote')}>
          <RowGroup>
            {sightings.map((sighting) => (
              <SightingRow key={sighting.target.icao24} sighting={sighting} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
