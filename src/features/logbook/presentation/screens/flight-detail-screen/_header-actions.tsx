import { router } from 'expo-router';
import Earth from 'lucide-react-native/icons/earth';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { useDisclosure } from '@/core/components/use-disclosure';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { hues, spacing } from '@/core/theme/tokens';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { useProGate } from '@/features/subscription/presentation/use-pro-gate';

import { EXPORT_FORMATS, type ExportFormat } from '../../../domain/logbook-exporter';
import { useLogbookFeature } from '../../logbook-context';

const FORMAT_ICONS = {
  gpx: { icon: Route, iconColor: hues.blue },
  kml: { icon: Earth, iconColor: hues.teal },
  xlsx: { icon: Table, iconColor: hues.green },
};

interface HeaderActionsProps {
  readonly flight: FlightRecord;
  /** From takeoff to landing; 0 while the track is not loaded. */
  readonly pointCount: number;
}

export function HeaderActions({ flight, pointCount }: HeaderActionsProps) {
  const { isOpen, open, close } = useDisclosure();
  const requirePro = useProGate();
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('logbook.detail.edit')}
        onPress={() => router.push(`/flights/${flight.id}/edit`)}
      />
      <IconButton
        icon={Share}
        variant="primary"
        label={t('logbook.export.title')}
        onPress={() => requirePro(open)}
      />
      {isOpen && <ExportDialog flight={flight} pointCount={pointCount} onClose={close} />}
    </>
  );
}

function ExportDialog({
  flight,
  pointCount,
  onClose,
}: HeaderActionsProps & { readonly onClose: () => void }) {
  const { exporter } = useLogbookFeature();
  const { colors } = useTheme();
  const { isBusy, error, run } = useAsyncAction();
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const formats = EXPORT_FORMATS.filter(
    (format) => flight.body.pointCount > 0 || format === 'xlsx'
  );

  // The dialog stays open under the share sheet: iOS cannot present one over a closing modal.
  function exportFlight(format: ExportFormat): void {
    setChosenFormat(format);
    run(() => exporter.shareFlight(flight, format).andTee(onClose));
  }

  return (
    <Dialog
      isList
      title={t('logbook.export.title')}
      message={pointCount > 0 ? t('logbook.export.pointCount', { count: pointCount }) : undefined}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), variant: 'neutral', onPress: onClose }]}
    >
      {formats.map((format) => (
        <ListRow
          key={format}
          {...FORMAT_ICONS[format]}
          title={t(`logbook.export.formats.${format}`)}
          subtitle={t(`logbook.export.hints.${format}`)}
          trailing={
            isBusy && format === chosenFormat ? <ActivityIndicator color={colors.accent} /> : null
          }
          disabled={isBusy}
          onPress={() => exportFlight(format)}
        />
      ))}
      <Column style={{ paddingHorizontal: spacing.xl }}>
        <ErrorNotice error={error} />
      </Column>
    </Dialog>
  );
}
