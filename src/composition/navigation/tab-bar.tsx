import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

const tabs = {
  index: { icon: MapIcon, labelKey: 'common.tabs.map' },
  weather: { icon: Wind, labelKey: 'common.tabs.weather' },
  flights: { icon: BookOpen, labelKey: 'common.tabs.flights' },
  team: { icon: Users, labelKey: 'common.tabs.team' },
  settings: { icon: Settings, labelKey: 'common.tabs.settings' },
} as const;

export type TabName = keyof typeof tabs;

export function TabBar({
  state,
  navigation,
  insets,
  tabNames,
}: BottomTabBarProps & { readonly tabNames: readonly TabName[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabNames.map((name) => {
        const { icon: Icon, labelKey } = tabs[name];
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon
                color={colors[color]}
                size={sizes.iconLarge}
                strokeWidth={isSelected ? 2.25 : 1.75}
              />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: spacing.hairline,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.contentMaxWidth / 4,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentSoft },
}));
