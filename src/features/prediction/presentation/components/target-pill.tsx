import Target from 'lucide-react-native/icons/target';

import { StatusPill } from '@/core/components/status-pill';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import {
  describeCourse,
  useBearingTo,
  useDistanceTo,
} from '@/features/waypoints/presentation/use-waypoint-course';
import { useActiveWaypoint } from '@/features/waypoints/presentation/waypoints-context';

import { describeDatum, formatRowHeight } from '../describe-steering';
import { useSteering } from '../prediction-context';

/** The distance and bearing of the active waypoint, and the best height for it. */
export function TargetPill({ onPress }: { readonly onPress: () => void }) {
  const format = useFormatter();
  const position = useActiveWaypoint()?.position ?? null;
  const parts = [describeCourse(useDistanceTo(position).text, useBearingTo(position).text)];
  const bestRow = useSteering()?.rows.find(({ isBest }) => isBest);
  if (!position) return null;

  if (bestRow) {
    const height = `${formatRowHeight(bestRow, format).text} ${describeDatum(bestRow)}`;
    parts.push(t('prediction.target.bestAt', { height }));
  }
  return <StatusPill icon={Target} label={parts.join(' · ')} onPress={onPress} />;
}
