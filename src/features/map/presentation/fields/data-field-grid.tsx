import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DataFieldCellContext } from '@/core/components/data-field';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Row } from '@/core/components/layout';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import type { DataFieldId } from '@/features/settings/domain/settings';

import { fieldComponents } from './field-components';

const PRIMARY_FIELD_COUNT = 2;
const MAX_COLUMN_COUNT = 3;

/** The first two fields are large; the others share one or two even rows. */
function splitIntoRows(fieldIds: readonly DataFieldId[]): DataFieldId[][] {
  const others = fieldIds.slice(PRIMARY_FIELD_COUNT);
  const rowLength = others.length > MAX_COLUMN_COUNT ? Math.ceil(others.length / 2) : others.length;
  const rows = [
    fieldIds.slice(0, PRIMARY_FIELD_COUNT),
    others.slice(0, rowLength),
    others.slice(rowLength),
  ];
  return rows.filter((row) => row.length > 0);
}

export const DataFieldGrid = memo(function DataFieldGrid({
  fieldIds,
}: {
  readonly fieldIds: readonly DataFieldId[];
}) {
  const styles = useStyles();
  const panelWidth = Math.min(
    sizes.panelMaxWidth,
    useWindowDimensions().width - 2 * spacing.gutter
  );
  if (fieldIds.length === 0) return null;

  return (
    <InstrumentPanel>
      {splitIntoRows(fieldIds).map((row, rowIndex) => (
        <Row key={rowIndex} align="stretch" style={rowIndex > 0 && styles.laterRow}>
          <DataFieldCellContext
            value={{ isPrimary: rowIndex === 0, width: panelWidth / row.length }}
          >
            {row.map((id, columnIndex) => {
              const Field = fieldComponents[id];
              return (
                <View key={id} style={[styles.cell, columnIndex > 0 && styles.laterCell]}>
                  <Field />
                </View>
              );
            })}
          </DataFieldCellContext>
        </Row>
      ))}
    </InstrumentPanel>
  );
});

const useStyles = createThemedStyles((colors) => ({
  laterRow: { borderTopWidth: spacing.hairline, borderTopColor: colors.divider },
  cell: { flex: 1, minWidth: 0 },
  laterCell: { borderLeftWidth: spacing.hairline, borderLeftColor: colors.divider },
}));
