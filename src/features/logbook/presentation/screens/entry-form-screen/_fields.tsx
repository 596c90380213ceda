import { type Control, useController } from 'react-hook-form';

import type { Option } from '@/core/components/option';
import { PickerRow } from '@/core/components/picker-row';
import { Card, RowGroup } from '@/core/components/section';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { FLIGHT_TYPES, MAX_NOTES_LENGTH, PILOT_ROLES } from '@/features/flight/domain/flight';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { type EntryChanges, type EntryFields, MAX_SITE_LENGTH } from '../../forms/entry-form';
import { useBalloonOptions } from '../../use-balloon-options';

interface FieldsProps {
  readonly control: Control<EntryFields, unknown, EntryChanges>;
}

export function TimeFields({ control }: FieldsProps) {
  const format = useFormatter();
  return (
    <Card>
      <FieldRow>
        <FormField
          control={control}
          name="date"
          kind="signedDecimal"
          label={t('logbook.fields.date')}
          hint={t('logbook.fields.dateHint')}
        />
        <FormField
          control={control}
          name="takeoffTime"
          kind="signedDecimal"
          label={t('logbook.fields.takeoffTime')}
          hint={t('logbook.fields.timeHint')}
        />
      </FieldRow>
      <FieldRow>
        <FormField
          control={control}
          name="hours"
          inputMode="numeric"
          label={t('logbook.fields.hours')}
        />
        <FormField
          control={control}
          name="minutes"
          inputMode="numeric"
          label={t('logbook.fields.minutes')}
        />
      </FieldRow>
      <FormField
        control={control}
        name="distance"
        kind="decimal"
        label={t('logbook.fields.distance')}
        hint={t('logbook.fields.optional')}
        unit={format.getSymbol('distance')}
      />
    </Card>
  );
}

export function DetailFields({ control }: FieldsProps) {
  const balloonOptions = useBalloonOptions();
  return (
    <>
      <Card>
        {(['launchSite', 'landingSite'] as const).map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`logbook.fields.${name}`)}
            autoCapitalize="words"
            maxLength={MAX_SITE_LENGTH}
          />
        ))}
        <FormField
          control={control}
          name="landingCount"
          inputMode="numeric"
          label={t('logbook.fields.landingCount')}
        />
      </Card>
      <RowGroup>
        <PickerField
          control={control}
          name="balloonId"
          label={t('logbook.fields.balloon')}
          options={[{ value: null, label: t('logbook.noBalloon') }, ...balloonOptions]}
        />
        <PickerField
          control={control}
          name="role"
          label={t('logbook.fields.role')}
          options={PILOT_ROLES.map((value) => ({ value, label: t(`logbook.roles.${value}`) }))}
        />
        <PickerField
          control={control}
          name="flightType"
          label={t('logbook.fields.flightType')}
          options={FLIGHT_TYPES.map((value) => ({
            value,
            label: t(`logbook.flightTypes.${value}`),
          }))}
        />
      </RowGroup>
      <Card>
        <FormField
          multiline
          control={control}
          name="notes"
          label={t('logbook.detail.notes')}
          maxLength={MAX_NOTES_LENGTH}
        />
      </Card>
    </>
  );
}

interface PickerFieldProps extends FieldsProps {
  readonly name: 'balloonId' | 'role' | 'flightType';
  readonly label: string;
  readonly options: readonly Option<string | null>[];
}

function PickerField({ control, name, ...picker }: PickerFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  return <PickerRow {...picker} value={value} onChange={onChange} />;
}
