import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { formatDuration, MINUTE_MS } from '@/core/units/time-format';

import { settingsSchema } from '../../../domain/settings';
import { SettingChoice } from '../../components/setting-choice';
import { MarkerPreview } from './_marker-preview';

const HEADING_LINE_MINUTES = [2, 5, 10, 20];

export function MapDisplayScreen() {
  const { shape } = settingsSchema;
  return (
    <Screen title={t('settings.map.title')}>
      <MarkerPreview />
      <SettingChoice
        settingKey="markerStyle"
        label={t('settings.map.markerStyle')}
        options={shape.markerStyle.options.map((value) => ({
          value,
          label: t(`settings.map.markers.${value}`),
        }))}
      />
      <SettingChoice
        settingKey="trackColor"
        label={t('map.layers.trackColor')}
        options={shape.trackColor.options.map((value) => ({
          value,
          label: t(`map.layers.${value}`),
        }))}
      />
      <SettingChoice
        settingKey="headingLineStyle"
        label={t('settings.map.headingLine')}
        options={shape.headingLineStyle.options.map((value) => ({
          value,
          label: t(`settings.map.lines.${value}`),
        }))}
      />
      <SettingChoice
        settingKey="headingLineMinutes"
        label={t('settings.map.headingLength')}
        footnote={t('settings.map.headingFootnote')}
        options={HEADING_LINE_MINUTES.map((value) => ({
          value,
          label: formatDuration(value * MINUTE_MS),
        }))}
      />
    </Screen>
  );
}
