import Download from 'lucide-react-native/icons/download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState, LoadingState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useDisclosure } from '@/core/components/use-disclosure';
import type { BoundingBox } from '@/core/geo/coordinates';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { type Detail, findPlanProblem, selectStoredLayers } from '../../../domain/region-plan';
import type { TileCatalog, TileLayerId } from '../../../domain/tile-catalog';
import { useOfflineFeature, useTileCatalog } from '../../offline-context';
import { AreaPicker } from './_area-picker';
import { LayerChoices } from './_layer-choices';
import { NameDialog } from './_name-dialog';
import { PlanSummary } from './_plan-summary';
import { useTileSizes } from './_use-tile-sizes';

const DETAILS: readonly Detail[] = ['standard', 'high'];

export function NewRegionScreen() {
  const state = useTileCatalog();
  const { refresh } = useOfflineFeature().tileCatalogStore.getState();
  if (state.status === 'loaded') return <RegionEditor catalog={state.catalog} />;
  return (
    <Screen title={t('offline.new.title')}>
      {state.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={WifiOff}
          title={t('offline.mapUnavailable')}
          message={describeError(state.error)}
        >
          <Button label={t('common.retry')} onPress={() => void refresh()} />
        </EmptyState>
      )}
    </Screen>
  );
}

function RegionEditor({ catalog }: { readonly catalog: TileCatalog }) {
  const { regionContent, regionTiles } = useOfflineFeature();
  const [baseLayer] = useSetting('baseLayer');
  const [chosenIds, setChosenIds] = useState<readonly TileLayerId[]>([baseLayer]);
  const [detail, setDetail] = useState<Detail>('standard');
  const [box, setBox] = useState<BoundingBox | null>(null);
  const nameDialog = useDisclosure();

  const layers = selectStoredLayers(catalog, chosenIds, detail);
  const tileSizes = useTileSizes(catalog, box);
  const sizeBytes = box ? regionContent.estimateSizeBytes({ box, layers }, tileSizes) : 0;
  const problem = box && findPlanProblem(box, sizeBytes, regionTiles.getFreeSpaceBytes());

  return (
    <Screen
      title={t('offline.new.title')}
      subtitle={t('offline.new.hint')}
      scrolls={false}
      footer={
        <>
          <PlanSummary box={box} sizeBytes={sizeBytes} problem={problem} />
          <SegmentedControl
            label={t('offline.new.detail')}
            options={DETAILS.map((value) => ({ value, label: t(`offline.new.${value}`) }))}
            value={detail}
            onChange={setDetail}
          />
          <LayerChoices
            catalog={catalog}
            chosenIds={chosenIds}
            storedLayers={layers}
            onChange={setChosenIds}
          />
          <Button
            icon={Download}
            label={t('offline.new.download')}
            disabled={box === null || problem !== null}
            onPress={nameDialog.open}
          />
        </>
      }
    >
      <AreaPicker onChange={setBox} />
      {nameDialog.isOpen && box && (
        <NameDialog plan={{ box, layers, sizeBytes }} onClose={nameDialog.close} />
      )}
    </Screen>
  );
}
