import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes } from '@/core/theme/theme';

import { useSetting } from './settings-context';

export function SettingsThemeProvider({ children }: { readonly children: ReactNode }) {
  const [preference] = useSetting('theme');
  const [isOutdoor] = useSetting('outdoorMode');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    themes[preference === 'system' ? systemScheme : preference][isOutdoor ? 'outdoor' : 'regular'];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
