import { useState } from 'react';

import { useSteeringUpdates } from '@/features/prediction/presentation/use-steering-updates';
import { TeamMapControls } from '@/features/team/presentation/components/team-map-controls';

import { Alerts } from './_alerts';
import { CameraControls } from './_camera-controls';
import { Dock } from './_dock';
import { FlightMap } from './_flight-map';
import { Instruments } from './_instruments';
import { MapLayout } from './_map-layout';
import { type MapSheet, MapSheets } from './_map-sheets';
import { SteeringAids } from './_steering-aids';
import { useMapCamera } from './_use-map-camera';
import { useMapLayout } from './_use-map-layout';

/** A fix re-renders the map and the fields that show it, never this component. */
export function PilotView() {
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const layout = useMapLayout(sheet !== null);
  const camera = useMapCamera(layout.innerFrame);
  const openSteerSheet = () => setSheet({ type: 'steer' });
  useSteeringUpdates();

  return (
    <MapLayout
      layout={layout}
      map={<FlightMap camera={camera} insets={layout.mapInsets} onOpenSheet={setSheet} />}
      instruments={<Instruments />}
      hidesInstruments={sheet?.type === 'arming'}
      alerts={<Alerts showsStatus={sheet === null} onOpenTarget={openSteerSheet} />}
      sidePanel={
        sheet === null && (
          <SteeringAids onPress={openSteerSheet} onWidthChange={layout.setSidePanelWidth} />
        )
      }
      controls={
        <>
          <TeamMapControls onOpenMessages={() => setSheet({ type: 'messages' })} />
          <CameraControls camera={camera} />
        </>
      }
      dock={<Dock onOpenSheet={setSheet} />}
      sheet={
        sheet && (
          <MapSheets
            sheet={sheet}
            getMapCenter={camera.getCenter}
            onOpenSheet={setSheet}
            topInset={layout.sheetTopInset}
            onClose={() => setSheet(null)}
          />
        )
      }
    />
  );
}
