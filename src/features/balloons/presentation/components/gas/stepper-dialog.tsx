import { zodResolver } from '@hookform/resolvers/zod';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Dialog } from '@/core/components/dialog';
import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';

import { formatDecimalInput } from '../../forms/field-schemas';

interface StepperDialogProps {
  readonly title: string;
  readonly message?: string;
  readonly label: string;
  readonly unit: string;
  /** As displayed, like `step`. */
  readonly initialValue: number;
  readonly step: number;
  /** Parses the displayed text to the value that `onSubmit` receives. */
  readonly schema: z.ZodType<number, string>;
  readonly confirmLabel: string;
  readonly onSubmit: (value: number) => void;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** Asks for one number, which can be typed or stepped with a gloved hand. */
export function StepperDialog(props: StepperDialogProps) {
  const { title, message, label, unit, initialValue, step, schema, onSubmit, onClose } = props;
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: { entry: formatDecimalInput(initialValue) },
    resolver: zodResolver(z.object({ entry: schema })),
  });

  /** Moves to the next multiple of `step`, unless that is out of range. */
  function stepEntry(direction: 1 | -1): void {
    const typedValue = Number.parseFloat(getValues('entry').replace(',', '.'));
    const stepCount = Number(
      ((Number.isNaN(typedValue) ? initialValue : typedValue) / step).toFixed(2)
    );
    const nextCount = (direction > 0 ? Math.floor(stepCount) : Math.ceil(stepCount)) + direction;
    const entry = formatDecimalInput(nextCount * step);
    if (schema.safeParse(entry).success) setValue('entry', entry, { shouldValidate: true });
  }

  const submit = handleSubmit(({ entry }) => {
    onSubmit(entry);
    onClose();
  });

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', size: 'flight', onPress: onClose },
        { label: props.confirmLabel, size: 'flight', onPress: () => void submit() },
      ]}
    >
      {props.children}
      <Row gap="md" align="flex-start">
        <FlightButton
          icon={Minus}
          label={t('balloons.gas.decrease', { label })}
          onPress={() => stepEntry(-1)}
          style={styles.stepButton}
        />
        <Column grow>
          <FormField
            control={control}
            name="entry"
            kind="decimal"
            label={label}
            unit={unit}
            selectTextOnFocus
          />
        </Column>
        <FlightButton
          icon={Plus}
          label={t('balloons.gas.increase', { label })}
          onPress={() => stepEntry(1)}
          style={styles.stepButton}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ stepButton: { marginTop: spacing.md } });
