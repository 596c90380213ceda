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

interface AppProvidersProps {
  readonly dependencies: Dependencies;
  readonly children: ReactNode;
}

/** Provides what every route needs, signed in or not. */
export function AppProviders({ dependencies, children }: AppProvidersProps) {
  const [toastStore] = useState(createToastStore);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <DependenciesContext value={dependencies}>
        <PlatformContext value={dependencies.platform}>
          <SessionContext value={dependencies.sessionStore}>
            <ToastContext value={toastStore}>
              <ThemeContext value={themes[scheme].regular}>{children}</ThemeContext>
            </ToastContext>
          </SessionContext>
        </PlatformContext>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}
