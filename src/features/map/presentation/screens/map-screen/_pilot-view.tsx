import { useState } from 'react';

import type { MapViewport } from '@/core/platform/map/map-view';
import { useSteeringUpdates } from '@/features/prediction/presentation/use-steering-updates';
import { TeamMapControls } from '@/features/team/presentation/components/team-map-controls';

import { Alerts } from './_alerts';
import { CameraControls } from './_camera-controls';
import { Dock } from './_dock';
import { FlightMap } from './_flight-map';
import { Instruments } from './_instruments';
import { MapLayout, useMapLayout } from './_map-layout';
import { type MapSheet, MapSheets } from './_map-sheets';
import { SteeringAids } from './_steering-aids';
import { useMapCamera } from './_use-map-camera';

/** A fix re-renders the map and the fields that show it, never this component. */
export function PilotView() {
  const layout = useMapLayout();
  const camera = useMapCamera();
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const openSteerSheet = () => setSheet({ type: 'steer' });
  useSteeringUpdates();

  return (
    <MapLayout
      layout={layout}
      map={
        <FlightMap
          camera={camera}
          insets={layout.mapInsets}
          viewport={viewport}
          onViewportChange={setViewport}
          onOpenSheet={setSheet}
        />
      }
      instruments={<Instruments />}
      hidesInstruments={sheet?.type === 'arming'}
      alerts={
        <>
          <Alerts showsStatus={sheet === null} onOpenTarget={openSteerSheet} />
          {sheet === null && <SteeringAids onPress={openSteerSheet} />}
        </>
      }
      controls={
        <>
          <TeamMapControls onOpenMessages={() => setSheet({ type: 'messages' })} />
          <CameraControls camera={camera} zoom={viewport?.zoom ?? camera.initialCamera.zoom} />
        </>
      }
      dock={<Dock onOpenSheet={setSheet} />}
      sheet={
        sheet && (
          <MapSheets
            sheet={sheet}
            mapCenter={viewport?.center ?? camera.initialCamera.center}
            onOpenSheet={setSheet}
            topInset={layout.sheetTopInset}
            onClose={() => setSheet(null)}
          />
        )
      }
    />
  );
}
