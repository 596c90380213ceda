import LocateOff from 'lucide-react-native/icons/locate-off';

import { Notice } from '@/core/components/notice';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useLocation } from '@/features/recording/presentation/recording-context';

/** Renders nothing while the location permission is granted. */
export function LocationNotice() {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  if (useLocation(({ permission }) => permission === 'granted')) return null;
  return (
    <Notice
      tone="caution"
      icon={LocateOff}
      title={t('team.location.title')}
      message={t('team.location.message')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void links.openSystemSettings().orTee(showFailure),
      }}
    />
  );
}
