import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLift } from '../../../domain/load/lift';
import type { Profile } from '../../../domain/profiles';
import { useBalloonsFeature } from '../../balloons-context';
import {
  createLoadSchema,
  createLoadSheet,
  createLoadValues,
  type LoadFormOutput,
  type LoadFormValues,
} from '../../forms/load-form';

export type LoadForm = UseFormReturn<LoadFormValues, unknown, LoadFormOutput>;

/** The calculator's form, and what follows from its text as the pilot types. */
export function useLoadForm(profile: Profile) {
  const format = useFormatter();
  const { clock } = usePlatform();
  const { records, profileStore } = useBalloonsFeature();
  const { showSuccess, showFailure } = useToast();
  const schema = useMemo(() => createLoadSchema(format), [format]);

  function readValues(balloon: Profile): LoadFormValues {
    const saved = records.loadSheets.get(balloon.id).unwrapOr(null)?.body ?? null;
    return createLoadValues(format, balloon, saved, clock.nowMs());
  }

  const [defaultValues] = useState(() => readValues(profile));
  const form = useForm({ defaultValues, resolver: zodResolver(schema), mode: 'onChange' });
  const values = useWatch({ control: form.control });
  const conditions = schema.shape.conditions.safeParse(values.conditions).data;
  const output = schema.safeParse(values).data;

  const save = form.handleSubmit(
    (valid) =>
      records.loadSheets
        .save(profile.id, createLoadSheet(profile, valid, clock.nowMs()))
        .match(() => {
          form.reset(form.getValues());
          profileStore.getState().select(profile.id);
          showSuccess(t('balloons.load.saved'));
        }, showFailure),
    () => showFailure(t('balloons.form.checkFields'))
  );

  /** The weather and the people stay, so that balloons can be compared for the same flight. */
  function applyBalloon(balloon: Profile): void {
    const saved = readValues(balloon);
    const options = { shouldValidate: true };
    form.setValue('conditions.burnerPowerKw', saved.conditions.burnerPowerKw, options);
    form.setValue('manualLimitKg', saved.manualLimitKg, options);
    form.setValue('fills', saved.fills, options);
  }

  return {
    form,
    lift: conditions ? computeLift({ ...conditions, balloon: profile }) : null,
    sheet: output ? createLoadSheet(profile, output, clock.nowMs()) : null,
    save: () => void save(),
    applyBalloon,
  };
}
