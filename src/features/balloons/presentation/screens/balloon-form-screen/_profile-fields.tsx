import { type Control, useWatch } from 'react-hook-form';

import { Card, Section } from '@/core/components/section';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeVolumeDefaults } from '../../../domain/balloon';
import type { ProfileDraft } from '../../../domain/profiles';
import { getRateSymbol } from '../../format-gas';
import { MAX_NAME_LENGTH } from '../../forms/field-schemas';
import {
  createVolumeSchema,
  formatBurnerFields,
  type ProfileFormValues,
} from '../../forms/profile-form';

const MAX_CODE_LENGTH = 12;

export interface ProfileFieldsProps {
  readonly control: Control<ProfileFormValues, unknown, ProfileDraft>;
}

export function IdentityFields({ control }: ProfileFieldsProps) {
  const codeProps = {
    control,
    autoCapitalize: 'characters',
    autoCorrect: false,
    maxLength: MAX_CODE_LENGTH,
  } as const;
  return (
    <Section footnote={t('balloons.form.icaoAddressNote')}>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('balloons.form.name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FieldRow>
          <FormField {...codeProps} name="registration" label={t('balloons.form.registration')} />
          <FormField
            {...codeProps}
            name="icaoAddress"
            label={t('balloons.form.icaoAddress')}
            placeholder={t('balloons.form.optional')}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}

export function LimitFields({ control }: ProfileFieldsProps) {
  const { getSymbol } = useFormatter();
  const numberProps = { control, kind: 'decimal' } as const;
  return (
    <Section title={t('balloons.form.limits')} footnote={t('balloons.form.limitsNote')}>
      <Card>
        <FieldRow>
          <FormField
            {...numberProps}
            name="envelopeVolumeM3"
            label={t('balloons.form.volume')}
            unit={getSymbol('volume')}
          />
          <FormField
            {...numberProps}
            name="maxEnvelopeTempC"
            label={t('balloons.form.maxEnvelopeTemp')}
            unit={getSymbol('temperature')}
          />
        </FieldRow>
        <FieldRow>
          <FormField
            {...numberProps}
            name="mtowKg"
            label={t('balloons.form.mtow')}
            unit={getSymbol('mass')}
          />
          <FormField
            {...numberProps}
            name="emptyMassKg"
            label={t('balloons.form.emptyMass')}
            unit={getSymbol('mass')}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}

export function BurnerFields({ control }: ProfileFieldsProps) {
  const format = useFormatter();
  const volumeText = useWatch({ control, name: 'envelopeVolumeM3' });
  const volumeM3 = createVolumeSchema(format).safeParse(volumeText).data;
  const defaults = volumeM3 ? formatBurnerFields(format, computeVolumeDefaults(volumeM3)) : null;
  const numberProps = { control, kind: 'decimal' } as const;
  return (
    <Section title={t('balloons.form.burner')} footnote={t('balloons.form.burnerNote')}>
      <Card>
        <FormField
          {...numberProps}
          name="burnerPowerKw"
          label={t('balloons.form.burnerPower')}
          unit={t('balloons.symbols.kilowatts')}
          placeholder={defaults?.burnerPowerKw}
        />
        <FieldRow>
          <FormField
            {...numberProps}
            name="consumptionKgPerMin"
            label={t('balloons.gas.rate')}
            unit={getRateSymbol(format)}
            placeholder={defaults?.consumptionKgPerMin}
          />
          <FormField
            {...numberProps}
            name="inflationAllowanceKg"
            label={t('balloons.gas.inflation')}
            unit={format.getSymbol('mass')}
            placeholder={defaults?.inflationAllowanceKg}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}
