import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { useDisclosure } from '@/core/components/use-disclosure';
import { useIsShortScreen } from '@/core/components/use-is-short-screen';
import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import { useElevationM } from '@/features/terrain/presentation/use-elevation';

import type { Waypoint } from '../../domain/waypoint';
import { useWaypointActions } from '../use-waypoint-actions';
import { describeCourse, useBearingTo, useDistanceTo } from '../use-waypoint-course';
import { useWaypoints } from '../waypoints-context';
import { RenameDialog } from './rename-dialog';

/** The first detent shows both main actions, and as much of the map as that leaves. */
const DETENTS = { short: [0.68, 1], tall: [0.6, 1] };

interface WaypointSheetProps {
  readonly waypointId: string;
  readonly topInset: number;
  readonly onClose: () => void;
  /** Other features' actions for the waypoint, shown first. */
  readonly renderExtras?: (waypoint: Waypoint) => ReactNode;
  /** Shown while the waypoint is the active one. */
  readonly activeDetails?: ReactNode;
}

function useDescription(position: LatLon | null): string {
  const [distance, bearing] = [useDistanceTo(position).text, useBearingTo(position).text];
  const elevation = useFormatter().altitude(useElevationM(position)).text;
  return `${describeCourse(distance, bearing)}\n${t('waypoints.elevation', { elevation })}`;
}

/** Closes when the waypoint is deleted, here or on another device. */
export function WaypointSheet(props: WaypointSheetProps) {
  const { waypointId, renderExtras, activeDetails, topInset, onClose } = props;
  const waypoint = useWaypoints().find(({ id }) => id === waypointId);
  const { toggleActive, deleteWaypoint } = useWaypointActions();
  const isShort = useIsShortScreen();
  const renameDialog = useDisclosure();
  const description = useDescription(waypoint?.position ?? null);
  useEffect(() => {
    if (!waypoint) onClose();
  }, [waypoint, onClose]);
  if (!waypoint) return null;

  return (
    <>
      <Sheet
        topInset={topInset}
        onClose={onClose}
        title={waypoint.name}
        subtitle={description}
        actions={
          <IconButton icon={Pencil} label={t('waypoints.rename')} onPress={renameDialog.open} />
        }
        detents={isShort ? DETENTS.short : DETENTS.tall}
        initialDetentIndex={0}
      >
        <Column gap="md">
          {renderExtras?.(waypoint)}
          <Button
            size="flight"
            icon={Target}
            variant={waypoint.isActive ? 'neutral' : 'primary'}
            label={t(waypoint.isActive ? 'waypoints.deactivate' : 'waypoints.activate')}
            onPress={() => toggleActive(waypoint)}
          />
          {waypoint.isActive && activeDetails}
          <Button
            size="flight"
            icon={Trash}
            variant="neutral"
            label={t('waypoints.delete')}
            onPress={() => deleteWaypoint(waypoint)}
          />
        </Column>
      </Sheet>
      {renameDialog.isOpen && <RenameDialog waypoint={waypoint} onClose={renameDialog.close} />}
    </>
  );
}
