import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Hexagon from 'lucide-react-native/icons/hexagon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/selection-rows';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { DataStatusRow } from '@/features/hazards/presentation/components/data-status-row';
import { HazardLegend } from '@/features/hazards/presentation/components/hazard-legend';
import { PredictionLayersSection } from '@/features/prediction/presentation/components/prediction-layers-section';
import { settingsSchema } from '@/features/settings/domain/settings';
import { useSetting } from '@/features/settings/presentation/settings-context';
import { TrafficStatusRow } from '@/features/traffic/presentation/components/traffic-status';
import { obstacleIcons } from '@/features/warnings/presentation/components/obstacle-icons';
import { trafficIcons } from '@/features/warnings/presentation/components/traffic-icons';

import { BaseLayerPicker } from './_base-layer-picker';

const DETENTS = [0.6, 1];

const OVERLAYS = [
  { setting: 'showAirspaces', icon: Hexagon, iconColor: hues.blue },
  { setting: 'showObstacles', icon: obstacleIcons.powerLine, iconColor: hues.red },
  { setting: 'showTraffic', icon: trafficIcons.prop, iconColor: hues.slate },
  { setting: 'showSensitiveAreas', icon: PawPrint, iconColor: hues.orange },
] as const;

function OverlaySwitch({ setting, ...iconProps }: (typeof OVERLAYS)[number]) {
  const [isOn, setIsOn] = useSetting(setting);
  return (
    <SwitchRow
      {...iconProps}
      title={t(`hazards.layers.${setting}`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}

export function LayersSheet(sheetProps: {
  readonly topInset: number;
  readonly onClose: () => void;
}) {
  const [trackColor, setTrackColor] = useSetting('trackColor');
  return (
    <Sheet {...sheetProps} title={t('map.layers.title')} detents={DETENTS}>
      <BaseLayerPicker />
      <Section title={t('hazards.layers.title')} footnote={t('hazards.layers.footnote')}>
        <RowGroup>
          {OVERLAYS.map((overlay) => (
            <OverlaySwitch key={overlay.setting} {...overlay} />
          ))}
        </RowGroup>
      </Section>
      <PredictionLayersSection />
      <Section title={t('map.layers.trackColor')}>
        <SegmentedControl
          label={t('map.layers.trackColor')}
          options={settingsSchema.shape.trackColor.options.map((value) => ({
            value,
            label: t(`map.layers.${value}`),
          }))}
          value={trackColor}
          onChange={setTrackColor}
        />
      </Section>
      <RowGroup>
        <ListRow
          icon={Pencil}
          iconColor={hues.orange}
          title={t('hazards.layers.editAreas')}
          onPress={() => router.push('/sensitive-areas')}
        />
        <ListRow
          icon={Download}
          iconColor={hues.teal}
          title={t('hazards.layers.offlineMaps')}
          onPress={() => router.push('/offline-regions')}
        />
      </RowGroup>
      <Section title={t('hazards.data.title')}>
        <RowGroup>
          <DataStatusRow kind="airspaces" />
          <DataStatusRow kind="obstacles" />
          <TrafficStatusRow />
        </RowGroup>
      </Section>
      <HazardLegend />
    </Sheet>
  );
}
