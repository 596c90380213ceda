import { ArmingSheet } from '@/features/recording/presentation/components/arming-sheet';
import { WaypointSheet } from '@/features/waypoints/presentation/components/waypoint-sheet';

import { LayersSheet } from './_layers-sheet';

export type MapSheet =
  | { readonly type: 'arming' }
  | { readonly type: 'layers' }
  | { readonly type: 'waypoint'; readonly waypointId: string };

interface MapSheetsProps {
  readonly sheet: MapSheet;
  /** A sheet that can open in flight stays below this, clear of the instruments. */
  readonly topInset: number;
  readonly onClose: () => void;
}

export function MapSheets({ sheet, topInset, onClose }: MapSheetsProps) {
  switch (sheet.type) {
    case 'arming':
      return <ArmingSheet onClose={onClose} />;
    case 'waypoint':
      return <WaypointSheet waypointId={sheet.waypointId} topInset={topInset} onClose={onClose} />;
    case 'layers':
      return <LayersSheet topInset={topInset} onClose={onClose} />;
  }
}
