import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';

import { Button } from './button';
import { EmptyState } from './empty-state';
import type { IconComponent } from './icon';

interface FallbackScreenProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

/** A whole screen that explains a dead end and offers one way out. */
export function FallbackScreen({ actionLabel, onAction, ...content }: FallbackScreenProps) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState {...content}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </View>
  );
}

export function NotFoundScreen() {
  return (
    <FallbackScreen
      icon={Compass}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      actionLabel={t('common.notFound.action')}
      onAction={() => router.replace('/')}
    />
  );
}

export function CrashScreen({ retry }: { readonly retry: () => Promise<void> }) {
  return (
    <FallbackScreen
      icon={TriangleAlert}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actionLabel={t('common.retry')}
      onAction={() => void retry()}
    />
  );
}
