import MapIcon from 'lucide-react-native/icons/map';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { Touchable } from '@/core/components/touchable';
import type { LatLon } from '@/core/geo/coordinates';
import { findTile } from '@/core/geo/web-mercator';
import { t } from '@/core/i18n/translate';
import { clamp } from '@/core/math/clamp';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useHazards } from '@/features/hazards/presentation/hazards-context';
import { selectVisibleLayers, type TileLayer } from '@/features/offline/domain/tile-catalog';
import { useOfflineFeature } from '@/features/offline/presentation/offline-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

const PREVIEW_ZOOM = 12;
const PREVIEW_SIZE = 160;
const SELECTION_WIDTH = 3;

function getPreviewUrl({ urlTemplate, minZoom, maxZoom }: TileLayer, position: LatLon): string {
  const tile = findTile(position, clamp(PREVIEW_ZOOM, minZoom, maxZoom));
  return urlTemplate.replace(/\{([xyz])\}/g, (_, axis: keyof typeof tile) => String(tile[axis]));
}

/** The layers that the server offers, each with a sample from the own position. */
export function BaseLayerPicker() {
  const styles = useStyles();
  const { colors } = useTheme();
  const [chosenId, setChosenId] = useSetting('baseLayer');
  const { state, refresh } = useStore(useOfflineFeature().tileCatalogStore);
  const position = useHazards((hazards) => hazards.position);
  if (state.status === 'loading') return <Notice message={t('common.loading')} />;
  if (state.status === 'failed' || state.catalog.layers.length === 0) {
    return (
      <Notice
        tone="caution"
        message={t('hazards.layers.noBaseMap')}
        action={{ label: t('common.retry'), onPress: () => void refresh() }}
      />
    );
  }

  const { catalog } = state;
  const shownId = selectVisibleLayers(catalog.layers, chosenId).at(-1)?.id;
  return (
    <Row role="radiogroup" aria-label={t('map.layers.baseLayer')} gap="sm">
      {catalog.layers.map(({ id }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === shownId}
          onPress={() => setChosenId(id)}
          style={styles.option}
        >
          <View style={[styles.preview, id === shownId && styles.selected]}>
            <MapIcon color={colors.outline} size={sizes.iconLarge} />
            {position &&
              selectVisibleLayers(catalog.layers, id).map((layer) => (
                <Image
                  key={layer.id}
                  source={{ uri: getPreviewUrl(layer, position) }}
                  style={styles.tile}
                />
              ))}
          </View>
          <AppText variant="label" align="center" color={id === shownId ? 'accent' : 'text'}>
            {t(`map.layers.${id}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, maxWidth: PREVIEW_SIZE, gap: spacing.xs },
  preview: {
    height: sizes.tallRow,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: SELECTION_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  tile: { position: 'absolute', width: PREVIEW_SIZE, height: PREVIEW_SIZE },
}));
