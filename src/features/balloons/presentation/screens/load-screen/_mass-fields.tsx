import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { Card, Section } from '@/core/components/section';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Profile } from '../../../domain/profiles';
import { MAX_NAME_LENGTH } from '../../forms/field-schemas';
import type { LoadForm } from './_use-load-form';

const MAX_PASSENGER_COUNT = 40;

export function PeopleFields({ form: { control } }: { readonly form: LoadForm }) {
  const unit = useFormatter().getSymbol('mass');
  const { fields, append, remove } = useFieldArray({ control, name: 'passengers' });
  const massProps = { control, unit, kind: 'decimal', selectTextOnFocus: true } as const;

  return (
    <Section title={t('balloons.load.people')}>
      <Card>
        <FieldRow>
          <FormField {...massProps} name="pilotKg" label={t('balloons.load.parts.pilot')} />
          <FormField {...massProps} name="baggageKg" label={t('balloons.load.parts.baggage')} />
        </FieldRow>
        {fields.map(({ id }, index) => (
          <Row key={id} gap="sm" align="flex-start">
            <FormField
              control={control}
              name={`passengers.${index}.name`}
              label={t('balloons.load.passenger', { number: index + 1 })}
              placeholder={t('balloons.load.passengerPlaceholder')}
              autoCapitalize="words"
              maxLength={MAX_NAME_LENGTH}
              style={styles.name}
            />
            <FormField
              {...massProps}
              name={`passengers.${index}.weightKg`}
              label={t('balloons.load.passengerWeight')}
              aria-label={t('balloons.load.passengerWeightLabel', { number: index + 1 })}
              style={styles.weight}
            />
            <View style={styles.remove}>
              <IconButton
                icon={X}
                label={t('balloons.load.removePassenger', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          </Row>
        ))}
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('balloons.load.addPassenger')}
          disabled={fields.length >= MAX_PASSENGER_COUNT}
          onPress={() => append({ name: '', weightKg: '' })}
        />
      </Card>
    </Section>
  );
}

export function FillFields({
  form: { control },
  profile,
}: {
  readonly form: LoadForm;
  readonly profile: Profile;
}) {
  const fills = useWatch({ control, name: 'fills' });
  if (fills.length === 0) return null;
  return (
    <Section title={t('balloons.load.fillLevels')} footnote={t('balloons.load.fillLevelsNote')}>
      <Card>
        <Row wrap align="flex-start" style={styles.grid}>
          {fills.map(({ cylinderId }, index) => (
            <FormField
              key={cylinderId}
              control={control}
              name={`fills.${index}.percent`}
              kind="decimal"
              label={profile.cylinders.find(({ id }) => id === cylinderId)?.label ?? ''}
              unit={t('balloons.symbols.percent')}
              placeholder="100"
              selectTextOnFocus
              style={styles.cell}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  name: { flex: 3 },
  weight: { flex: 2 },
  remove: { marginTop: spacing.xxl + spacing.xs },
  grid: { margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});
