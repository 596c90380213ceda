import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { AppText } from '@/core/components/app-text';
import { BalloonIcon } from '@/core/components/balloon-icon';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

const LINKS = [
  { path: '/balloons', labelKey: 'logbook.links.balloons', Icon: BalloonIcon },
  { path: '/load', labelKey: 'logbook.links.load', Icon: Scale },
] as const;

export function PlanningLinks() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      {LINKS.map(({ path, labelKey, Icon }) => (
        <Touchable key={path} onPress={() => router.push(path)} style={styles.link}>
          <Icon color={colors.accent} size={sizes.icon} />
          <AppText variant="label" maxFontSizeMultiplier={1.2}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
}));
