import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PlatformContext } from '@/core/context/platform-context';
import { ThemeContext, themes } from '@/core/theme/theme';
import { ToastContext } from '@/core/toast/toast-context';
import { createToastStore } from '@/core/toast/toast-store';
import { SessionContext } from '@/features/account/presentation/account-context';

import type { Dependencies } from './create-dependencies';
import { DependenciesContext } from './dependencies-context';

const routes = require.context('../app');

/** A component of its own, because rendering ExpoRoot again would reset every screen. */
function SystemThemeProvider({ children }: { readonly children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themes[scheme].regular}>{children}</ThemeContext>;
}

export function App({ dependencies }: { readonly dependencies: Dependencies }) {
  const [toastStore] = useState(createToastStore);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <DependenciesContext value={dependencies}>
        <PlatformContext value={dependencies.platform}>
          <SessionContext value={dependencies.sessionStore}>
            <ToastContext value={toastStore}>
              <SystemThemeProvider>
                <ExpoRoot context={routes} />
              </SystemThemeProvider>
            </ToastContext>
          </SessionContext>
        </PlatformContext>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}
