import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Wind from 'lucide-react-native/icons/wind';

import { IconButton } from '@/core/components/icon-button';
import { Notice } from '@/core/components/notice';
import { Section } from '@/core/components/section';
import { Sheet } from '@/core/components/sheet';
import { useIsShortScreen } from '@/core/components/use-is-short-screen';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';
import type { Waypoint } from '@/features/waypoints/domain/waypoint';
import { WaypointList } from '@/features/waypoints/presentation/components/waypoint-list';
import { useActiveWaypoint } from '@/features/waypoints/presentation/waypoints-context';

import { useSteering } from '../prediction-context';
import { BestHeightCard } from './best-height-card';
import { WindLadder } from './ladder/wind-ladder';

const DETENTS = [0.55, 1];
/** On a short screen the rows are lower, so that the whole ladder shows without scrolling. */
const ROW_HEIGHT = { short: 26, tall: 32 };

interface SteerSheetProps {
  readonly topInset: number;
  readonly onClose: () => void;
  readonly onAddWaypoint: () => void;
  readonly onOpenWaypoint: (waypoint: Waypoint) => void;
}

function LadderSection() {
  const steering = useSteering();
  const isShort = useIsShortScreen();
  if (!steering?.rows.some(({ wind }) => wind !== null)) {
    const reason = steering ? 'noWind' : 'noPosition';
    return (
      <Notice
        icon={Wind}
        title={t(`prediction.ladder.${reason}.title`)}
        message={t(`prediction.ladder.${reason}.message`)}
      />
    );
  }
  return (
    <Section footnote={t(`prediction.ladder.explanation.${steering.reference}`)}>
      <WindLadder steering={steering} rowHeight={isShort ? ROW_HEIGHT.short : ROW_HEIGHT.tall} />
    </Section>
  );
}

export function SteerSheet({ onAddWaypoint, onOpenWaypoint, ...sheetProps }: SteerSheetProps) {
  const [isPinned, setIsPinned] = useSetting('pinWindLadder');
  const activeWaypoint = useActiveWaypoint();

  function togglePin(): void {
    setIsPinned(!isPinned);
    if (!isPinned) sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('prediction.steer')}
      detents={DETENTS}
      actions={
        <>
          <IconButton icon={MapPinPlus} label={t('waypoints.add')} onPress={onAddWaypoint} />
          <IconButton
            icon={isPinned ? PinOff : Pin}
            variant={isPinned ? 'primary' : 'neutral'}
            label={t(isPinned ? 'prediction.ladder.unpin' : 'prediction.ladder.pin')}
            onPress={togglePin}
          />
        </>
      }
    >
      <LadderSection />
      {activeWaypoint && (
        <Section title={t('prediction.target.title', { name: activeWaypoint.name })}>
          <BestHeightCard />
        </Section>
      )}
      <WaypointList onAdd={onAddWaypoint} onOpen={onOpenWaypoint} />
    </Sheet>
  );
}
