import type { LatLon } from '@/core/geo/coordinates';
import { GasSheet } from '@/features/balloons/presentation/components/gas/gas-sheet';
import { AirspaceSheet } from '@/features/hazards/presentation/components/airspace-sheet';
import { BestHeightCard } from '@/features/prediction/presentation/components/best-height-card';
import { SteerSheet } from '@/features/prediction/presentation/components/steer-sheet';
import { ArmingSheet } from '@/features/recording/presentation/components/arming-sheet';
import { LandHereButton } from '@/features/team/presentation/components/land-here-button';
import { MessagesSheet } from '@/features/team/presentation/components/messages-sheet';
import { TrafficSheet } from '@/features/traffic/presentation/components/traffic-sheet';
import { WaypointSheet } from '@/features/waypoints/presentation/components/waypoint-sheet';

import { LayersSheet } from './_layers-sheet';
import { useWaypointEditing } from './_use-waypoint-editing';

export type MapSheet =
  | { readonly type: 'arming' }
  | { readonly type: 'gas' }
  | { readonly type: 'layers' }
  | { readonly type: 'steer' }
  | { readonly type: 'messages' }
  | { readonly type: 'traffic' }
  | { readonly type: 'airspace'; readonly position: LatLon }
  | { readonly type: 'waypoint'; readonly waypointId: string };

interface MapSheetsProps {
  readonly sheet: MapSheet;
  /** A sheet that can open in flight stays below this, clear of the instruments. */
  readonly topInset: number;
  readonly getMapCenter: () => LatLon;
  readonly onOpenSheet: (sheet: MapSheet) => void;
  readonly onClose: () => void;
}

export function MapSheets({ sheet, topInset, getMapCenter, onOpenSheet, onClose }: MapSheetsProps) {
  const { openWaypoint, addAndOpenWaypoint } = useWaypointEditing(onOpenSheet);
  switch (sheet.type) {
    case 'arming':
      return <ArmingSheet onClose={onClose} />;
    case 'steer':
      return (
        <SteerSheet
          topInset={topInset}
          onClose={onClose}
          onAddWaypoint={() => addAndOpenWaypoint(getMapCenter())}
          onOpenWaypoint={openWaypoint}
        />
      );
    case 'waypoint':
      return (
        <WaypointSheet
          waypointId={sheet.waypointId}
          renderExtras={(waypoint) => <LandHereButton waypoint={waypoint} />}
          activeDetails={<BestHeightCard />}
          topInset={topInset}
          onClose={onClose}
        />
      );
    case 'airspace':
      return <AirspaceSheet position={sheet.position} topInset={topInset} onClose={onClose} />;
    case 'traffic':
      return <TrafficSheet topInset={topInset} onClose={onClose} />;
    case 'messages':
      return <MessagesSheet topInset={topInset} onClose={onClose} />;
    case 'gas':
      return <GasSheet topInset={topInset} onClose={onClose} />;
    case 'layers':
      return <LayersSheet topInset={topInset} onClose={onClose} />;
  }
}
