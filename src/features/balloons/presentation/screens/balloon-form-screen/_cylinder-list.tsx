import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { CylinderDraft } from '../../../domain/profiles';
import { CylinderGauge } from '../../components/cylinder-gauge';
import { CylinderEditor } from './_cylinder-editor';
import type { ProfileFieldsProps } from './_profile-fields';

const MAX_CYLINDER_COUNT = 12;

export function CylinderList({ control }: ProfileFieldsProps) {
  const format = useFormatter();
  const { fields, append, update, remove, swap } = useFieldArray({
    control,
    name: 'cylinders',
    keyName: 'key',
  });
  /** The length of the list while a cylinder is being added. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const describeCylinder = ({ capacityKg, tareKg }: CylinderDraft) =>
    t('balloons.cylinder.summary', {
      capacity: format.mass(capacityKg).text,
      tare: format.mass(tareKg).text,
    });

  function renderEditor(index: number) {
    const edited = fields[index];
    return (
      <CylinderEditor
        label={edited?.label ?? t('balloons.cylinder.defaultLabel', { number: index + 1 })}
        masses={edited ?? fields.at(-1)}
        onSave={(values) =>
          edited ? update(index, { ...values, id: edited.id }) : append({ ...values, id: null })
        }
        onRemove={edited && (() => remove(index))}
        onClose={() => setEditedIndex(null)}
      />
    );
  }

  return (
    <Section
      title={t('balloons.cylinder.section')}
      footnote={fields.length > 1 ? t('balloons.cylinder.sectionNote') : undefined}
    >
      <RowGroup>
        {fields.map((cylinder, index) => (
          <Row key={cylinder.key} style={index > 0 && styles.rowWithButton}>
            <Column grow>
              <ListRow
                leading={<CylinderGauge fillFraction={1} height={sizes.target} />}
                title={cylinder.label}
                subtitle={describeCylinder(cylinder)}
                trailing={false}
                onPress={() => setEditedIndex(index)}
              />
            </Column>
            {index > 0 && (
              <IconButton
                icon={ArrowUp}
                label={t('balloons.cylinder.moveUp', { label: cylinder.label })}
                onPress={() => swap(index, index - 1)}
              />
            )}
          </Row>
        ))}
        <ListRow
          icon={Plus}
          title={t('balloons.cylinder.add')}
          disabled={fields.length >= MAX_CYLINDER_COUNT}
          onPress={() => setEditedIndex(fields.length)}
        />
      </RowGroup>
      {editedIndex !== null && renderEditor(editedIndex)}
    </Section>
  );
}

const styles = StyleSheet.create({ rowWithButton: { paddingRight: spacing.lg } });
