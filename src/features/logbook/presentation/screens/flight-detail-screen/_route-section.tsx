import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { BalloonIcon } from '@/core/components/balloon-icon';
import type { IconComponent } from '@/core/components/icon';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { hues, radii, spacing } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import { formatDuration, formatTime } from '@/core/units/time-format';
import type { Flight } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { findGroundStops } from '../../../domain/track-analysis';

interface RouteStop {
  readonly timeMs: number;
  readonly title: string;
  readonly detail: string;
  readonly icon: IconComponent;
  readonly color: string;
}

function listStops(flight: Flight, points: readonly TrackPoint[], format: Formatter): RouteStop[] {
  const describeSite = (site: string, altitudeMslM: number | null = null) =>
    [site, altitudeMslM === null ? '' : format.altitude(altitudeMslM).text]
      .filter(Boolean)
      .join(' · ');
  const highest = points.find(({ altitudeMslM }) => altitudeMslM === flight.maxAltitudeMslM);
  const stops: RouteStop[] = [
    {
      timeMs: flight.takeoffAtMs,
      title: t('logbook.detail.takeoff'),
      detail: describeSite(flight.launchSite, points[0]?.altitudeMslM),
      icon: BalloonIcon,
      color: hues.blue,
    },
    ...findGroundStops(points, flight.landingCount).map(({ landingAtMs, liftoffAtMs }) => ({
      timeMs: landingAtMs,
      title: t('logbook.detail.intermediateLanding'),
      detail: t('logbook.detail.onGround', { duration: formatDuration(liftoffAtMs - landingAtMs) }),
      icon: ArrowDownUp,
      color: hues.teal,
    })),
    {
      timeMs: flight.landingAtMs,
      title: t('logbook.detail.landing'),
      detail: describeSite(flight.landingSite, points.at(-1)?.altitudeMslM),
      icon: Flag,
      color: hues.green,
    },
  ];
  if (highest?.altitudeMslM && highest !== points[0] && highest !== points.at(-1)) {
    stops.push({
      timeMs: highest.timeMs,
      title: t('logbook.detail.highestPoint'),
      detail: describeSite('', highest.altitudeMslM),
      icon: ArrowUpToLine,
      color: hues.purple,
    });
  }
  return stops.sort((first, second) => first.timeMs - second.timeMs);
}

interface RouteSectionProps {
  readonly flight: Flight;
  readonly points: readonly TrackPoint[];
}

/** A timeline from takeoff to landing. */
export function RouteSection({ flight, points }: RouteSectionProps) {
  const styles = useStyles();
  const format = useFormatter();
  const stops = useMemo(() => listStops(flight, points, format), [flight, points, format]);
  return (
    <Section title={t('logbook.detail.route')}>
      <Card style={styles.card}>
        {stops.map(({ timeMs, title, detail, icon, color }, index) => (
          <Row key={index} accessible gap="md" align="stretch">
            <Column align="center" gap="xs">
              <IconDisc icon={icon} color={color} size="small" />
              {index < stops.length - 1 && <View style={styles.connector} />}
            </Column>
            <Column grow>
              <Row gap="sm" justify="space-between" style={detail === '' && styles.singleLine}>
                <AppText variant="label" style={styles.title}>
                  {title}
                </AppText>
                <AppText variant="label">{formatTime(timeMs)}</AppText>
              </Row>
              {detail !== '' && (
                <AppText variant="footnote" color="secondary">
                  {detail}
                </AppText>
              )}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs },
  connector: {
    flexGrow: 1,
    width: spacing.xs,
    minHeight: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  title: { flexShrink: 1 },
  singleLine: { paddingTop: spacing.sm },
}));
