import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';
import { DataFieldGrid } from '@/features/map/presentation/fields/data-field-grid';
import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';

import { DATA_FIELD_IDS, type DataFieldId, MAX_DATA_FIELD_COUNT } from '../../../domain/settings';
import { useSetting } from '../../settings-context';

const getFieldName = (id: DataFieldId) => t(`map.fields.${id}.name`);

function moveUp(fieldIds: readonly DataFieldId[], index: number): DataFieldId[] {
  const moved = [...fieldIds];
  moved.splice(index - 1, 0, ...moved.splice(index, 1));
  return moved;
}

/** The real instrument panel stays in view above the lists that change it. */
export function FieldsScreen() {
  const [fieldIds, setFieldIds] = useSetting('fields');
  const insets = useSafeAreaInsets();
  const isFull = fieldIds.length >= MAX_DATA_FIELD_COUNT;
  usePositionUpdates('fields-editor');

  return (
    <Screen
      scrolls={false}
      title={t('settings.fields.title')}
      subtitle={t('settings.fields.count', { count: fieldIds.length, max: MAX_DATA_FIELD_COUNT })}
    >
      <View style={[styles.column, styles.preview]}>
        <DataFieldGrid fieldIds={fieldIds} />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.column,
          styles.lists,
          { paddingBottom: insets.bottom + spacing.xxl },
        ]}
      >
        <Section title={t('settings.fields.shown')} footnote={t('settings.fields.shownFootnote')}>
          <RowGroup>
            {fieldIds.map((id, index) => {
              const name = getFieldName(id);
              return (
                <ListRow
                  key={id}
                  title={name}
                  trailing={
                    <Row gap="sm">
                      <IconButton
                        icon={ArrowUp}
                        label={t('settings.fields.moveUp', { name })}
                        disabled={index === 0}
                        onPress={() => setFieldIds(moveUp(fieldIds, index))}
                      />
                      <IconButton
                        icon={Minus}
                        label={t('settings.fields.remove', { name })}
                        disabled={fieldIds.length === 1}
                        onPress={() => setFieldIds(fieldIds.filter((other) => other !== id))}
                      />
                    </Row>
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
        <Section
          title={t('settings.fields.available')}
          footnote={isFull ? t('settings.fields.full') : undefined}
        >
          <RowGroup>
            {DATA_FIELD_IDS.filter((id) => !fieldIds.includes(id)).map((id) => (
              <ListRow
                key={id}
                title={getFieldName(id)}
                trailing={
                  <IconButton
                    icon={Plus}
                    variant="primary"
                    label={t('settings.fields.add', { name: getFieldName(id) })}
                    disabled={isFull}
                    onPress={() => setFieldIds([...fieldIds, id])}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth + 2 * spacing.gutter,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  preview: { paddingBottom: spacing.sm, pointerEvents: 'none' },
  lists: { gap: spacing.xl, paddingTop: spacing.sm },
});
