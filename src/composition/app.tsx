import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from './app-providers';
import type { Dependencies } from './create-dependencies';

const routes = require.context('../app');

/** Changing state belongs in AppProviders, because rendering ExpoRoot again resets every screen. */
export function App({ dependencies }: { readonly dependencies: Dependencies }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
