import Contrast from 'lucide-react-native/icons/contrast';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';

import { PickerRow } from '@/core/components/picker-row';
import { RowGroup, Section } from '@/core/components/section';
import { SwitchRow } from '@/core/components/selection-rows';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

import { settingsSchema } from '../../../domain/settings';
import { useSetting } from '../../settings-context';

const BRIGHTNESS_PERCENTAGES = [20, 35, 50, 65, 80];

export function DisplaySection() {
  const [theme, setTheme] = useSetting('theme');
  const [isOutdoor, setIsOutdoor] = useSetting('outdoorMode');
  const [brightness, setBrightness] = useSetting('outdoorBrightness');
  return (
    <Section title={t('settings.sections.display')}>
      <RowGroup>
        <PickerRow
          icon={Contrast}
          iconColor={hues.slate}
          label={t('settings.theme.title')}
          options={settingsSchema.shape.theme.options.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
        <SwitchRow
          icon={Sun}
          iconColor={hues.orange}
          title={t('settings.outdoor.title')}
          subtitle={t('settings.outdoor.detail')}
          isOn={isOutdoor}
          onChange={setIsOutdoor}
        />
        {isOutdoor && (
          <PickerRow
            icon={SunDim}
            iconColor={hues.orange}
            label={t('settings.outdoor.brightness')}
            options={BRIGHTNESS_PERCENTAGES.map((percent) => ({
              value: percent / 100,
              label: t('settings.outdoor.percent', { percent }),
            }))}
            value={brightness}
            onChange={setBrightness}
          />
        )}
      </RowGroup>
    </Section>
  );
}
