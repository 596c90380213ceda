import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { Card, Divider, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import type { ObstacleType, TrafficCategory } from '@/features/warnings/domain/warning';
import { obstacleIcons } from '@/features/warnings/presentation/components/obstacle-icons';
import { trafficIcons } from '@/features/warnings/presentation/components/traffic-icons';

import { AREA_STYLE_NAMES, getAreaColor } from '../hazard-styles';
import { AreaSwatch } from './area-swatch';

const OBSTACLE_TYPES = Object.keys(obstacleIcons) as ObstacleType[];
const TRAFFIC_CATEGORIES = Object.keys(trafficIcons) as TrafficCategory[];

function LegendEntry({
  label,
  children,
}: {
  readonly label: string;
  readonly children: ReactNode;
}) {
  return (
    <Row gap="sm" style={styles.entry}>
      <View style={styles.symbol}>{children}</View>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

export function HazardLegend() {
  const { colors, isDark } = useTheme();
  return (
    <Section title={t('hazards.legend.title')} footnote={t('hazards.legend.estimatedHeight')}>
      <Notice tone="caution" message={t('hazards.legend.limits')} />
      <Card>
        <Row wrap>
          {AREA_STYLE_NAMES.map((name) => (
            <LegendEntry key={name} label={t(`hazards.legend.styles.${name}`)}>
              <AreaSwatch styleName={name} />
            </LegendEntry>
          ))}
        </Row>
        <Divider />
        <Row wrap>
          {OBSTACLE_TYPES.map((type) => {
            const Icon = obstacleIcons[type];
            return (
              <LegendEntry key={type} label={t(`warnings.obstacle.${type}`)}>
                <Icon color={getAreaColor('restricted', isDark)} size={sizes.iconLarge} />
              </LegendEntry>
            );
          })}
        </Row>
        <Divider />
        <Row wrap>
          {TRAFFIC_CATEGORIES.map((category) => {
            const Icon = trafficIcons[category];
            return (
              <LegendEntry key={category} label={t(`traffic.categories.${category}`)}>
                <Icon color={colors.text} size={sizes.iconFlight} />
              </LegendEntry>
            );
          })}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { width: '50%', minHeight: sizes.target, paddingRight: spacing.xs },
  symbol: { width: 38, alignItems: 'center' },
  label: { flex: 1 },
});
