import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useLocation } from '@/features/recording/presentation/recording-context';

export function NoPositionState() {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  const permission = useLocation((location) => location.permission);
  const requestPermission = useLocation((location) => location.requestPermission);
  const reason = permission === 'granted' || permission === 'loading' ? 'waiting' : 'denied';
  return (
    <EmptyState
      icon={reason === 'denied' ? LocateOff : LocateFixed}
      title={t(`weather.noPosition.${reason}.title`)}
      message={t(`weather.noPosition.${reason}.message`)}
    >
      <Button label={t('weather.place.choose')} onPress={() => router.push('/weather-point')} />
      {permission === 'undetermined' && (
        <Button
          variant="secondary"
          label={t('weather.noPosition.allow')}
          onPress={() => void requestPermission()}
        />
      )}
      {permission === 'denied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => void links.openSystemSettings().orTee(showFailure)}
        />
      )}
    </EmptyState>
  );
}
