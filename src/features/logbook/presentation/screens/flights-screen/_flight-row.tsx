import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { Divider } from '@/core/components/section';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { formatDay, formatTime } from '@/core/units/time-format';
import { computeFlightDurationMs, type FlightRecord } from '@/features/flight/domain/flight';
import { useFormatter } from '@/features/settings/presentation/settings-context';
import { SyncBadge } from '@/features/sync/presentation/components/sync-badge';

import { describeSites } from '../../../domain/describe-sites';
import { FlightNotices } from '../../components/flight-notices';
import { TrackThumbnail } from '../../components/track-thumbnail';
import { describeFlightTime } from '../../describe-times';

interface FlightRowProps {
  readonly flight: FlightRecord;
  readonly color: string;
  /** The first and last rows of a month round its card. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export function FlightRow({ flight, color, isFirst, isLast }: FlightRowProps) {
  const styles = useStyles();
  const format = useFormatter();
  const { id, body, syncState } = flight;
  const sites = describeSites(body);
  const figures = [
    formatTime(body.takeoffAtMs),
    describeFlightTime(computeFlightDurationMs(body)),
    ...(body.distanceM > 0 ? [format.distance(body.distanceM).text] : []),
  ];

  return (
    <View testID="flight-row" style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable onPress={() => router.push(`/flights/${id}`)} style={styles.row}>
        <TrackThumbnail outline={body.outline} color={color} />
        <Column grow gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="headline">{formatDay(body.takeoffAtMs)}</AppText>
            <SyncBadge state={syncState} />
          </Row>
          <AppText variant="detail" color="secondary">
            {figures.join(' · ')}
          </AppText>
          {sites !== '' && (
            <AppText variant="footnote" color="secondary" numberOfLines={1}>
              {sites}
            </AppText>
          )}
        </Column>
      </Touchable>
      <FlightNotices flight={flight} style={styles.notices} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  row: {
    minHeight: sizes.tallRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  notices: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
