import Gauge from 'lucide-react-native/icons/gauge';

import { DataField } from '@/core/components/data-field';
import { StatusPill } from '@/core/components/status-pill';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { useQnh } from '../qnh-context';
import { QnhDialog } from './qnh-dialog';

export function QnhField() {
  const format = useFormatter();
  const qnh = useQnh();
  const dialog = useDisclosure();
  return (
    <>
      <DataField
        label={t('map.fields.qnh.label')}
        name={t('map.fields.qnh.name')}
        reading={format.pressure(qnh.hpa)}
        note={qnh.source === 'report' ? qnh.stationId : t(`weather.qnh.sources.${qnh.source}`)}
        color={qnh.source === 'fallback' ? 'caution' : undefined}
        onPress={dialog.open}
      />
      {dialog.isOpen && <QnhDialog onClose={dialog.close} />}
    </>
  );
}

/** Shown for as long as the altimeter runs on standard pressure. */
export function QnhFallbackPill() {
  const format = useFormatter();
  const qnh = useQnh();
  const dialog = useDisclosure();
  const value = format.pressure(qnh.hpa, { decimalCount: 2 }).value;
  return (
    <>
      {qnh.source === 'fallback' && (
        <StatusPill
          isCaution
          icon={Gauge}
          label={t('weather.qnh.fallbackPill', { value })}
          onPress={dialog.open}
        />
      )}
      {dialog.isOpen && <QnhDialog onClose={dialog.close} />}
    </>
  );
}
