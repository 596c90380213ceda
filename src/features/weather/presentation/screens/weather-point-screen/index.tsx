import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { normalizeLongitude } from '@/core/geo/angles';
import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapCamera, MapHandle } from '@/core/platform/map/map-view';
import { hues, sizes, spacing } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';

import { usePlacePosition } from '../../use-place-position';
import { useWeatherSelection } from '../../weather-context';
import { formatPosition } from '../../weather-format';

const PLACE_ZOOM = 11;
const WORLD_CAMERA: MapCamera = { center: { lat: 45, lon: 5 }, zoom: 3 };

/** Chooses the point that the Weather tab forecasts for. */
export function WeatherPointScreen() {
  const { position } = usePlacePosition();
  const selectPlace = useWeatherSelection((selection) => selection.selectPlace);
  const [initialCamera] = useState(
    position ? { center: position, zoom: PLACE_ZOOM } : WORLD_CAMERA
  );
  const [point, setPoint] = useState(position);
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const map = useRef<MapHandle>(null);
  const layers = useMemo((): MapLayer[] => {
    const symbol = { kind: 'disc', icon: MapPin, color: hues.blue, size: sizes.target } as const;
    return point ? [{ id: 'point', markers: [{ id: 'point', position: point, symbol }] }] : [];
  }, [point]);

  function confirmPoint(): void {
    if (point) selectPlace({ kind: 'point', position: point });
    router.dismissTo('/weather');
  }

  return (
    <Screen
      scrolls={false}
      title={t('weather.place.tapMap')}
      subtitle={point ? formatPosition(point) : undefined}
      footer={
        <Button label={t('weather.place.confirm')} disabled={!point} onPress={confirmPoint} />
      }
    >
      <BaseMap
        ref={map}
        layers={layers}
        initialCamera={initialCamera}
        accessibilityLabel={t('weather.place.mapLabel')}
        onPress={({ lat, lon }) => setPoint({ lat, lon: normalizeLongitude(lon) })}
        onViewportChange={(viewport) => setZoom(viewport.zoom)}
      />
      <Column gap="sm" style={styles.zoom}>
        <IconButton
          variant="floating"
          icon={Plus}
          label={t('map.zoomIn')}
          onPress={() => map.current?.moveCamera({ zoom: zoom + 1 })}
        />
        <IconButton
          variant="floating"
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => map.current?.moveCamera({ zoom: zoom - 1 })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
});
