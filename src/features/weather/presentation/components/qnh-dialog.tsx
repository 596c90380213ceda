import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { computeBarometricAltitudeM, computeQnhHpa } from '@/core/atmosphere/standard-atmosphere';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useNowMs } from '@/core/context/use-now-ms';
import { FormField } from '@/core/forms/form-field';
import { createQuantitySchema } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import type { Formatter } from '@/core/units/formatter';
import { MINUTE_MS } from '@/core/units/time-format';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { describeQnh } from '../describe-qnh';
import { useQnh, useQnhFeature } from '../qnh-context';
import { MAX_QNH_HPA, MIN_QNH_HPA } from '../stores/qnh-store';

const METHODS = ['pressure', 'elevation'] as const;
type Method = (typeof METHODS)[number];

/** Parses the entry to a QNH: a field elevation when `sensorPressureHpa` is given, else a pressure. */
function createEntrySchema(format: Formatter, sensorPressureHpa: number | null) {
  if (sensorPressureHpa === null)
    return createQuantitySchema(format, 'pressure', { min: MIN_QNH_HPA, max: MAX_QNH_HPA });
  const min = Math.ceil(computeBarometricAltitudeM(sensorPressureHpa, MIN_QNH_HPA));
  const max = Math.floor(computeBarometricAltitudeM(sensorPressureHpa, MAX_QNH_HPA));
  return createQuantitySchema(format, 'altitude', { min, max }).transform((elevationM) =>
    computeQnhHpa(sensorPressureHpa, elevationM)
  );
}

export function QnhDialog({ onClose }: { readonly onClose: () => void }) {
  const format = useFormatter();
  const qnh = useQnh();
  const nowMs = useNowMs(MINUTE_MS);
  const { setManualQnh, clearManualQnh } = useQnhFeature().store.getState();
  const { showFailure } = useToast();
  const groundPressureHpa = useRecording(({ state, flightState }) =>
    state.phase === 'airborne' ? null : (flightState?.pressureHpa ?? null)
  );
  const [method, setMethod] = useState<Method>('pressure');
  const isByElevation = method === 'elevation' && groundPressureHpa !== null;
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { entry: '' },
    resolver: zodResolver(
      z.object({ entry: createEntrySchema(format, isByElevation ? groundPressureHpa : null) })
    ),
  });

  const submit = handleSubmit(({ entry }) => {
    setManualQnh(entry).orTee(showFailure);
    onClose();
  });

  function switchToAutomatic(): void {
    clearManualQnh().orTee(showFailure);
    onClose();
  }

  return (
    <Dialog
      title={t('weather.qnh.title')}
      message={describeQnh(qnh, format, nowMs)}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', size: 'flight', onPress: onClose },
        { label: t('weather.qnh.set'), size: 'flight', onPress: () => void submit() },
      ]}
    >
      {groundPressureHpa !== null && (
        <SegmentedControl
          label={t('weather.qnh.methods.label')}
          options={METHODS.map((value) => ({ value, label: t(`weather.qnh.methods.${value}`) }))}
          value={method}
          onChange={(newMethod) => {
            setMethod(newMethod);
            reset();
          }}
        />
      )}
      {isByElevation ? (
        <FormField
          control={control}
          name="entry"
          kind="signedDecimal"
          label={t('weather.qnh.elevation')}
          unit={format.getSymbol('altitude')}
          hint={t('weather.qnh.elevationHint')}
        />
      ) : (
        <FormField
          control={control}
          name="entry"
          kind="decimal"
          label={t('weather.qnh.field')}
          unit={format.getSymbol('pressure')}
        />
      )}
      {qnh.source === 'manual' && (
        <Button
          label={t('weather.qnh.useAutomatic')}
          variant="secondary"
          onPress={switchToAutomatic}
        />
      )}
    </Dialog>
  );
}
