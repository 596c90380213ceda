import { StyleSheet } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { getToneColors, type Tone } from '@/core/theme/tone';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { Row } from './layout';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { text, fill } = getToneColors(useTheme().colors, tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon color={text} size={sizes.iconSmall} />}
      <AppText variant="tag" maxFontSizeMultiplier={1.2} style={{ color: text }}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.round },
});
