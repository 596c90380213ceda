import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { GlassPanel } from '@/core/components/glass-panel';
import { IconDisc } from '@/core/components/icon-disc';
import { Row } from '@/core/components/layout';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { hues, spacing } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';

export function LocationDeniedPanel() {
  const { links } = usePlatform();
  const { showFailure } = useToast();
  return (
    <GlassPanel style={styles.panel}>
      <Row gap="md">
        <IconDisc icon={LocateOff} color={hues.orange} />
        <AppText role="heading" variant="subtitle">
          {t('recording.locationDenied.title')}
        </AppText>
      </Row>
      <AppText>{t('recording.locationDenied.message')}</AppText>
      <Button
        label={t('common.openSettings')}
        onPress={() => void links.openSystemSettings().orTee(showFailure)}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, padding: spacing.xl } });
