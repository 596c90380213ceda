import Share from 'lucide-react-native/icons/share';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';
import { useProGate } from '@/features/subscription/presentation/use-pro-gate';

import { useLogbookFeature } from '../../logbook-context';

export function ExportLogbookButton() {
  const { exporter } = useLogbookFeature();
  const [openingBalance] = useSetting('openingBalance');
  const { isBusy, error, run } = useAsyncAction();
  const requirePro = useProGate();
  const exportLogbook = () => run(() => exporter.shareLogbook(openingBalance));
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon={Share}
        label={t('logbook.export.logbook')}
        isBusy={isBusy}
        onPress={() => requirePro(exportLogbook)}
      />
    </>
  );
}
