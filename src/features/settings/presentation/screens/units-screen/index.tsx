import { Screen } from '@/core/components/screen';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { unitPreferencesSchema } from '@/core/units/units';

import { settingsSchema } from '../../../domain/settings';
import { SettingChoice } from '../../components/setting-choice';
import { UnitRow } from './_unit-row';

export function UnitsScreen() {
  return (
    <Screen title={t('settings.units.title')}>
      <RowGroup>
        {unitPreferencesSchema.keyof().options.map((quantity) => (
          <UnitRow key={quantity} quantity={quantity} />
        ))}
      </RowGroup>
      <SettingChoice
        settingKey="northReference"
        label={t('settings.units.northReference')}
        footnote={t('settings.units.northFootnote')}
        options={settingsSchema.shape.northReference.options.map((value) => ({
          value,
          label: t(`settings.units.north.${value}`),
        }))}
      />
    </Screen>
  );
}
