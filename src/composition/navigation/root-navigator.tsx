import { Stack } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useStore } from 'zustand';

import { FallbackScreen } from '@/core/components/fallback-screens';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { ToastHost } from '@/core/toast/toast-host';
import { UserContext, useSession } from '@/features/account/presentation/account-context';
import { OnboardingGate } from '@/features/account/presentation/components/onboarding-gate';
import { SignInScreen } from '@/features/account/presentation/screens/sign-in-screen';
import { SettingsThemeProvider } from '@/features/settings/presentation/settings-theme-provider';

import { AccountProviders } from '../account-providers';
import { useDependencies } from '../dependencies-context';
import { WarningOverlay } from './warning-overlay';

/** Sign-in and onboarding stand in front of the routes, so an invite link opens after them. */
export function RootNavigator() {
  const accountState = useStore(useDependencies().accountStore);
  const user = useSession(({ state }) => (state.status === 'signedOut' ? null : state.user));

  if (accountState.status === 'failed') {
    return (
      <FallbackScreen
        icon={HardDrive}
        title={t('account.openFailed.title')}
        message={t('account.openFailed.message')}
        actionLabel={t('common.retry')}
        onAction={accountState.retry}
      />
    );
  }
  if (accountState.status === 'signedOut' || user === null) {
    return (
      <>
        <SignInScreen />
        <ToastHost />
      </>
    );
  }
  return (
    <UserContext value={user}>
      <AccountProviders key={accountState.account.userId} account={accountState.account}>
        <SettingsThemeProvider>
          <OnboardingGate>
            <WarningOverlay>
              <RouteStack />
            </WarningOverlay>
          </OnboardingGate>
          <ToastHost />
        </SettingsThemeProvider>
      </AccountProviders>
    </UserContext>
  );
}

function RouteStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
