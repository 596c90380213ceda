import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { getToneColors, type Tone } from '@/core/theme/tone';

import { AppText } from './app-text';
import type { IconComponent } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';

interface NoticeProps {
  readonly title?: string;
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** A message that stays in the page: offline, old data, a failed request. */
export function Notice({ title, message, tone = 'accent', icon, action }: NoticeProps) {
  const { text, fill } = getToneColors(useTheme().colors, tone);
  const Icon = icon ?? (tone === 'caution' || tone === 'danger' ? TriangleAlert : Info);
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: fill }]}>
      <Icon color={text} size={sizes.icon} />
      <Column grow gap="xxs">
        {title && (
          <AppText variant="label" style={{ color: text }}>
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.gutter, borderRadius: radii.panel },
  action: { minHeight: sizes.target, justifyContent: 'center', marginBottom: -spacing.md },
});
