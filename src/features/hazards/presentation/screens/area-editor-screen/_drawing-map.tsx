import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useMemo, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { GlassPanel } from '@/core/components/glass-panel';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import type { LatLon } from '@/core/geo/coordinates';
import { createCircleRing } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapHandle } from '@/core/platform/map/map-view';
import { useTheme } from '@/core/theme/theme';
import { hues, radii, sizes, spacing } from '@/core/theme/tokens';
import { BaseMap } from '@/features/map/presentation/components/base-map';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import {
  type AreaShape,
  createAreaRing,
  MAX_CORNER_COUNT,
  MIN_CORNER_COUNT,
  type SensitiveAreaBody,
} from '../../../domain/sensitive-area';
import { type AreaFormValues, createRadiusSchema } from '../../area-form';
import { getAreaColor } from '../../hazard-styles';
import { createAreaShapes } from '../../layers/area-shapes';
import { useStartCamera } from '../../use-start-camera';

const HANDLE_SIZE = 14;
/** An imported outline can have hundreds of corners; only the last ones get a dot. */
const MAX_HANDLE_COUNT = 30;
const MAP_INSETS = { top: sizes.target, right: 0, bottom: 0, left: 0 };

interface DrawingMapProps {
  readonly control: Control<AreaFormValues, unknown, SensitiveAreaBody>;
  readonly savedShape: AreaShape | null;
}

function createDraftLayer(
  ring: readonly LatLon[],
  handles: readonly LatLon[],
  isDark: boolean
): MapLayer {
  const color = getAreaColor('sensitiveArea', isDark);
  const outline =
    ring.length >= MIN_CORNER_COUNT
      ? createAreaShapes('draft', [ring], 'sensitiveArea', isDark)
      : {
          lines: ring.length > 1 ? [{ id: 'edge', points: ring, stroke: { color, width: 2 } }] : [],
        };
  const markers = handles.slice(-MAX_HANDLE_COUNT).map((position, index) => ({
    id: `handle-${index}`,
    position,
    symbol: { kind: 'dot' as const, color, size: HANDLE_SIZE },
  }));
  return { id: 'draft', ...outline, markers };
}

function useOwnPositionLayer(): MapLayer {
  const position = useRecording(({ flightState }) => flightState?.position);
  const symbol = { kind: 'dot', color: hues.blue, size: HANDLE_SIZE } as const;
  return {
    id: 'own-position',
    markers: position && [
      { id: 'own-dot', position, symbol, accessibilityLabel: t('map.ownPosition') },
    ],
  };
}

/** A tap sets the circle's centre, or adds a corner to the polygon. */
export function DrawingMap({ control, savedShape }: DrawingMapProps) {
  const { isDark } = useTheme();
  const format = useFormatter();
  const camera = useStartCamera();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [type, radius] = useWatch({ control, name: ['shape.type', 'shape.radius'] });
  const center = useController({ control, name: 'shape.center' });
  const corners = useController({ control, name: 'shape.corners' });
  const centerPosition = center.field.value;
  const cornerPositions = corners.field.value;
  const isCircle = type === 'circle';

  useEffect(() => {
    if (savedShape) map?.fitPoints(createAreaRing(savedShape));
  }, [map, savedShape]);

  const layers = useMemo(() => {
    if (!isCircle) return [createDraftLayer(cornerPositions, cornerPositions, isDark)];
    if (!centerPosition) return [];
    const radiusM = createRadiusSchema(format).safeParse(radius).data;
    return [
      createDraftLayer(
        radiusM ? createCircleRing(centerPosition, radiusM) : [],
        [centerPosition],
        isDark
      ),
    ];
  }, [isCircle, cornerPositions, centerPosition, radius, format, isDark]);

  const ownLayer = useOwnPositionLayer();

  function addPoint(position: LatLon): void {
    if (isCircle) center.field.onChange(position);
    else if (cornerPositions.length < MAX_CORNER_COUNT)
      corners.field.onChange([...cornerPositions, position]);
  }

  const error = (isCircle ? center : corners).fieldState.error?.message;
  const circleHint = t(
    centerPosition ? 'hazards.editor.circleMoveHint' : 'hazards.editor.circleHint'
  );
  return (
    <View style={styles.map}>
      <BaseMap
        ref={setMap}
        layers={[ownLayer, ...layers]}
        insets={MAP_INSETS}
        initialCamera={camera}
        accessibilityLabel={t('hazards.editor.mapLabel')}
        onPress={addPoint}
      />
      <Row gap="sm" justify="space-between" align="flex-start" style={styles.controls}>
        <GlassPanel style={styles.hint}>
          <AppText
            variant="label"
            color={error ? 'danger' : 'text'}
            role={error ? 'alert' : undefined}
          >
            {error ?? (isCircle ? circleHint : t('hazards.editor.polygonHint'))}
          </AppText>
        </GlassPanel>
        {!isCircle && cornerPositions.length > 0 && (
          <IconButton
            variant="floating"
            icon={Undo2}
            label={t('hazards.editor.undoCorner')}
            onPress={() => corners.field.onChange(cornerPositions.slice(0, -1))}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', borderRadius: radii.panel },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
});
