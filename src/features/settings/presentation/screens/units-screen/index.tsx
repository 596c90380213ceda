import { Screen } from '@/core/components/screen';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { t } from '@/core/i18n/translate';
import { type Unit, unitPreferencesSchema } from '@/core/units/units';

import { settingsSchema } from '../../../domain/settings';
import { SettingChoice } from '../../components/setting-choice';
import { useSetting } from '../../settings-context';

export function UnitsScreen() {
  const [units, setUnits] = useSetting('units');
  return (
    <Screen title={t('settings.units.title')}>
      <SettingChoice
        settingKey="northReference"
        label={t('settings.units.northReference')}
        footnote={t('settings.units.northFootnote')}
        options={settingsSchema.shape.northReference.options.map((value) => ({
          value,
          label: t(`settings.units.north.${value}`),
        }))}
      />
      {unitPreferencesSchema.keyof().options.map((quantity) => {
        const label = t(`settings.units.quantities.${quantity}`);
        const choices: readonly Unit[] = unitPreferencesSchema.shape[quantity].options;
        return (
          <Section key={quantity} title={label}>
            <SegmentedControl
              label={label}
              options={choices.map((value) => ({ value, label: t(`units.symbols.${value}`) }))}
              value={units[quantity]}
              onChange={(unit) => setUnits({ ...units, [quantity]: unit })}
            />
          </Section>
        );
      })}
    </Screen>
  );
}
