export { RootNavigator as default } from '@/composition/navigation/root-navigator';
export { CrashScreen as ErrorBoundary } from '@/core/components/fallback-screens';

export const unstable_settings = { anchor: '(tabs)' };
