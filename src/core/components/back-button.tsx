import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { t } from '@/core/i18n/translate';

import { IconButton } from './icon-button';

/** Returns to the previous screen, or to the map when a link opened this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ variant }: { readonly variant?: 'neutral' | 'floating' }) {
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={variant}
      onPress={navigateBack}
    />
  );
}
