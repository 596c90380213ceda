import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { Row } from '@/core/components/layout';
import { useDisclosure } from '@/core/components/use-disclosure';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';

import type { OfflineRegion } from '../../../domain/offline-region';
import { useOfflineFeature, useRegions } from '../../offline-context';

export function RegionActions({ region }: { readonly region: OfflineRegion }) {
  const { id, name } = region;
  const { download, cancel, remove } = useOfflineFeature().regionStore.getState();
  const status = useRegions(({ activities }) => activities[id]?.status);
  const confirmation = useDisclosure();
  const deletion = useAsyncAction();

  function getMainAction(): ButtonProps {
    if (status === 'running' || status === 'queued')
      return { icon: X, label: t('common.cancel'), onPress: () => cancel(id) };
    const onPress = () => download(id);
    if (region.download) return { icon: Download, label: t('offline.resume'), onPress };
    return { icon: RefreshCw, label: t('offline.update'), onPress };
  }

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <Row gap="sm">
        <Button
          {...getMainAction()}
          variant="secondary"
          disabled={deletion.isBusy}
          style={styles.button}
        />
        <Button
          variant="neutral"
          icon={Trash}
          label={t('common.delete')}
          isBusy={deletion.isBusy}
          onPress={confirmation.open}
          style={styles.button}
        />
      </Row>
      {confirmation.isOpen && (
        <ConfirmDialog
          isDestructive
          title={t('offline.delete.title', { name })}
          message={t('offline.delete.message')}
          confirmLabel={t('offline.delete.confirm')}
          onConfirm={() => deletion.run(() => remove(id))}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
