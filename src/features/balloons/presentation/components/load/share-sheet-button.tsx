import Share from 'lucide-react-native/icons/share';

import { IconButton } from '@/core/components/icon-button';
import { usePlatform } from '@/core/context/platform-context';
import { sharePdf } from '@/core/documents/share-pdf';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { LoadSheet } from '../../../domain/load/load-sheet';
import { useBalloonsFeature } from '../../balloons-context';
import { renderLoadSheet } from '../../render-load-sheet';

/** Disabled while `sheet` is null. */
export function ShareSheetButton({ sheet }: { readonly sheet: LoadSheet | null }) {
  const platform = usePlatform();
  const format = useFormatter();
  const { exportDirectory } = useBalloonsFeature();
  const { showFailure } = useToast();
  const { isBusy, run } = useAsyncAction();

  function shareSheet(): void {
    if (!sheet) return;
    const document = {
      html: renderLoadSheet(sheet, format),
      path: `${exportDirectory}/${t('balloons.load.fileName')}`,
      title: t('balloons.load.sheet'),
    };
    run(() => sharePdf(platform, document).orTee(showFailure));
  }

  return (
    <IconButton
      icon={Share}
      label={t('balloons.load.share')}
      disabled={isBusy || !sheet}
      onPress={shareSheet}
    />
  );
}
