import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Section } from '@/core/components/section';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Profile } from '../../../domain/profiles';
import type { LoadForm } from './_use-load-form';
import { useSiteConditions } from './_use-site-conditions';

/** Fills an empty field once `displayedValue` is known. It never replaces the pilot's entry. */
function usePrefill(
  { getValues, resetField }: LoadForm,
  name: 'conditions.ambientTempC' | 'conditions.siteAltitudeM',
  displayedValue: number | null
): void {
  const text = displayedValue === null ? null : String(Math.round(displayedValue));
  useEffect(() => {
    if (text !== null && getValues(name) === '') resetField(name, { defaultValue: text });
  }, [getValues, resetField, name, text]);
}

export function ConditionFields({
  form,
  profile,
}: {
  readonly form: LoadForm;
  readonly profile: Profile;
}) {
  const format = useFormatter();
  const { control } = form;
  const { temperatureC, elevationM } = useSiteConditions();
  const siteAltitude = useWatch({ control, name: 'conditions.siteAltitudeM' });
  const temperatureUnit = format.getSymbol('temperature');
  const altitudeUnit = format.getSymbol('altitude');
  usePrefill(
    form,
    'conditions.ambientTempC',
    temperatureC === null ? null : format.convertForDisplay('temperature', temperatureC)
  );
  usePrefill(
    form,
    'conditions.siteAltitudeM',
    elevationM === null ? null : format.convertForDisplay('altitude', elevationM)
  );

  return (
    <Section title={t('balloons.load.conditions')}>
      <Card>
        <FieldRow>
          <FormField
            control={control}
            name="conditions.ambientTempC"
            kind="signedDecimal"
            label={t('balloons.load.temperature')}
            unit={temperatureUnit}
            hint={t(
              temperatureC === null ? 'balloons.load.noForecastHint' : 'balloons.load.forecastHint',
              {
                value: format.temperature(temperatureC).text,
              }
            )}
          />
          <FormField
            control={control}
            name="conditions.siteAltitudeM"
            kind="signedDecimal"
            label={t('balloons.load.siteAltitude')}
            unit={altitudeUnit}
            hint={t(
              elevationM === null ? 'balloons.load.noTerrainHint' : 'balloons.load.terrainHint',
              {
                value: format.altitude(elevationM).text,
              }
            )}
            onEndEditing={() => void form.trigger('conditions.maxAltitudeM')}
          />
        </FieldRow>
        <FieldRow>
          <FormField
            control={control}
            name="conditions.calculationTempC"
            kind="decimal"
            label={t('balloons.load.calculationTemp')}
            unit={temperatureUnit}
            hint={t('balloons.load.calculationTempHint', {
              value: format.temperature(profile.maxEnvelopeTempC).text,
            })}
          />
          <FormField
            control={control}
            name="conditions.maxAltitudeM"
            kind="decimal"
            label={t('balloons.load.maxAltitude')}
            unit={altitudeUnit}
            placeholder={siteAltitude}
            hint={t('balloons.load.maxAltitudeHint')}
          />
        </FieldRow>
        <FieldRow>
          <FormField
            control={control}
            name="conditions.burnerPowerKw"
            kind="decimal"
            label={t('balloons.form.burnerPower')}
            unit={t('balloons.symbols.kilowatts')}
          />
          <FormField
            control={control}
            name="manualLimitKg"
            kind="decimal"
            label={t('balloons.load.manualLimit')}
            unit={format.getSymbol('mass')}
            hint={t('balloons.load.manualLimitHint')}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}
