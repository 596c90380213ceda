import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { SegmentedControl } from '@/core/components/segmented-control';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { formatQuantityInput } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { CylinderDraft } from '../../../domain/profiles';
import {
  type CapacityUnit,
  convertCapacity,
  createCapacitySchema,
  createCylinderSchema,
} from '../../forms/cylinder-form';
import { formatDecimalInput } from '../../forms/field-schemas';

const MAX_LABEL_LENGTH = 20;

interface CylinderEditorProps {
  readonly label: string;
  /** A new cylinder starts with those of the one before it. */
  readonly masses?: Pick<CylinderDraft, 'capacityKg' | 'tareKg'>;
  readonly onSave: (values: Omit<CylinderDraft, 'id'>) => void;
  /** Absent for a new cylinder. */
  readonly onRemove?: () => void;
  readonly onClose: () => void;
}

export function CylinderEditor({ label, masses, onSave, onRemove, onClose }: CylinderEditorProps) {
  const format = useFormatter();
  const massUnit = format.getSymbol('mass');
  const [unit, setUnit] = useState<CapacityUnit>('mass');
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: {
      label,
      capacityKg: masses
        ? formatDecimalInput(convertCapacity(format, 'mass', masses.capacityKg))
        : '',
      tareKg: formatQuantityInput(format, 'mass', masses?.tareKg ?? null),
    },
    resolver: zodResolver(createCylinderSchema(format, unit)),
  });

  function changeUnit(newUnit: CapacityUnit): void {
    const capacityKg = createCapacitySchema(format, unit).safeParse(getValues('capacityKg')).data;
    if (capacityKg)
      setValue('capacityKg', formatDecimalInput(convertCapacity(format, newUnit, capacityKg)));
    setUnit(newUnit);
  }

  const submit = handleSubmit((values) => {
    onClose();
    onSave(values);
  });

  return (
    <Dialog
      title={t(onRemove ? 'balloons.cylinder.edit' : 'balloons.cylinder.add')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
        { label: t('common.done'), onPress: () => void submit() },
      ]}
    >
      <FormField
        control={control}
        name="label"
        label={t('balloons.cylinder.label')}
        maxLength={MAX_LABEL_LENGTH}
      />
      <SegmentedControl<CapacityUnit>
        label={t('balloons.cylinder.capacityUnit')}
        options={[
          { value: 'mass', label: t('balloons.cylinder.inMass', { unit: massUnit }) },
          { value: 'litres', label: t('balloons.cylinder.inLitres') },
        ]}
        value={unit}
        onChange={changeUnit}
      />
      <FieldRow>
        <FormField
          control={control}
          name="capacityKg"
          kind="decimal"
          label={t('balloons.cylinder.capacity')}
          unit={unit === 'mass' ? massUnit : t('balloons.symbols.litres')}
          hint={t('balloons.cylinder.capacityHint')}
        />
        <FormField
          control={control}
          name="tareKg"
          kind="decimal"
          label={t('balloons.cylinder.tare')}
          unit={massUnit}
          hint={t('balloons.cylinder.tareHint')}
        />
      </FieldRow>
      {onRemove && (
        <Button
          variant="neutral"
          icon={Trash2}
          label={t('balloons.cylinder.remove')}
          onPress={() => {
            onClose();
            onRemove();
          }}
        />
      )}
    </Dialog>
  );
}
