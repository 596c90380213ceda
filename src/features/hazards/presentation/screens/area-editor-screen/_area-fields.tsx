import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Row } from '@/core/components/layout';
import { RowGroup } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/selection-rows';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import {
  MAX_AREA_NAME_LENGTH,
  MAX_AREA_NOTE_LENGTH,
  type SensitiveAreaBody,
} from '../../../domain/sensitive-area';
import type { AreaFormValues } from '../../area-form';

const SHAPE_TYPES = ['circle', 'polygon'] as const;

export function AreaFields({
  control,
}: {
  readonly control: Control<AreaFormValues, unknown, SensitiveAreaBody>;
}) {
  const unit = useFormatter().getSymbol('altitude');
  const { field: shapeType } = useController({ control, name: 'shape.type' });
  const { field: noLanding } = useController({ control, name: 'isLandingProhibited' });
  return (
    <>
      <SegmentedControl
        label={t('hazards.editor.shape')}
        options={SHAPE_TYPES.map((value) => ({ value, label: t(`hazards.editor.${value}`) }))}
        value={shapeType.value}
        onChange={shapeType.onChange}
      />
      <FormField
        control={control}
        name="name"
        label={t('hazards.editor.name')}
        placeholder={t('hazards.editor.namePlaceholder')}
        maxLength={MAX_AREA_NAME_LENGTH}
      />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="minimumHeightAglM"
          kind="decimal"
          label={t('hazards.editor.minimumHeight')}
          unit={unit}
          style={styles.half}
        />
        {shapeType.value === 'circle' && (
          <FormField
            control={control}
            name="shape.radius"
            kind="decimal"
            label={t('hazards.editor.radius')}
            unit={unit}
            style={styles.half}
          />
        )}
      </Row>
      <RowGroup>
        <SwitchRow
          title={t('hazards.editor.noLanding')}
          isOn={noLanding.value}
          onChange={noLanding.onChange}
        />
      </RowGroup>
      <FormField
        control={control}
        name="note"
        label={t('hazards.editor.note')}
        placeholder={t('hazards.editor.notePlaceholder')}
        maxLength={MAX_AREA_NOTE_LENGTH}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
