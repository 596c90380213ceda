import { ChipGroup } from '@/core/components/chip-group';
import { Column } from '@/core/components/layout';
import { TextField } from '@/core/components/text-field';
import { t } from '@/core/i18n/translate';

import type { LogbookFilter } from '../../../domain/filter-entries';
import { useBalloonOptions } from '../../use-balloon-options';
import { createYearOptions } from '../../year-options';

interface FilterControlsProps {
  readonly filter: LogbookFilter;
  readonly years: readonly number[];
  readonly onChange: (filter: LogbookFilter) => void;
}

export function FilterControls({ filter, years, onChange }: FilterControlsProps) {
  const balloonOptions = useBalloonOptions();
  return (
    <Column gap="sm">
      <TextField
        label={t('logbook.search.label')}
        placeholder={t('logbook.search.placeholder')}
        inputMode="search"
        autoCorrect={false}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label={t('logbook.search.year')}
        options={createYearOptions(years)}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
      />
      {balloonOptions.length > 0 && (
        <ChipGroup
          label={t('logbook.search.balloon')}
          options={[{ value: null, label: t('logbook.search.allBalloons') }, ...balloonOptions]}
          value={filter.balloonId}
          onChange={(balloonId) => onChange({ ...filter, balloonId })}
        />
      )}
    </Column>
  );
}
