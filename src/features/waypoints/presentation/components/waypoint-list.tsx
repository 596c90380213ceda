import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { sortByDistance, type Waypoint } from '../../domain/waypoint';
import { useWaypointActions } from '../use-waypoint-actions';
import { describeCourse, useBearingTo, useDistanceTo } from '../use-waypoint-course';
import { getWaypointSymbol } from '../waypoint-style';
import { useWaypoints, useWaypointStore } from '../waypoints-context';

/** Each row follows every fix, so a long list is shown in pages. */
const PAGE_SIZE = 20;

interface WaypointListProps {
  readonly onAdd: () => void;
  readonly onOpen: (waypoint: Waypoint) => void;
}

function WaypointRow({ waypoint, onPress }: { waypoint: Waypoint; onPress: () => void }) {
  const { name, position, isActive } = waypoint;
  const { toggleActive } = useWaypointActions();
  const [distance, bearing] = [useDistanceTo(position).text, useBearingTo(position).text];
  const { icon, color } = getWaypointSymbol(waypoint);
  return (
    <Row style={styles.row}>
      <Column grow>
        <ListRow
          icon={icon}
          iconColor={color}
          title={name}
          subtitle={describeCourse(distance, bearing)}
          onPress={onPress}
        />
      </Column>
      <IconButton
        icon={Target}
        variant={isActive ? 'primary' : 'neutral'}
        label={t(isActive ? 'waypoints.deactivateNamed' : 'waypoints.activateNamed', { name })}
        onPress={() => toggleActive(waypoint)}
      />
    </Row>
  );
}

/** Nearest first, from where the list was opened, so that rows do not move under the finger. */
export function WaypointList({ onAdd, onOpen }: WaypointListProps) {
  const recordingStore = useRecordingFeature().store;
  const [origin] = useState(() => recordingStore.getState().flightState?.position);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const error = useWaypointStore((state) => state.error);
  const unsorted = useWaypoints();
  const waypoints = origin ? sortByDistance(unsorted, origin) : unsorted;

  return (
    <Section title={t('waypoints.title')} footnote={t('waypoints.hint')}>
      <ErrorNotice error={error} />
      {waypoints.length > 0 && (
        <RowGroup>
          {waypoints.slice(0, shownCount).map((waypoint) => (
            <WaypointRow key={waypoint.id} waypoint={waypoint} onPress={() => onOpen(waypoint)} />
          ))}
        </RowGroup>
      )}
      {waypoints.length > shownCount && (
        <Button
          variant="plain"
          label={t('waypoints.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <Button
        variant="secondary"
        size="flight"
        icon={MapPinPlus}
        label={t('waypoints.add')}
        onPress={onAdd}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.md } });
