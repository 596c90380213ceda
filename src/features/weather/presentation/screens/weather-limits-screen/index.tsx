import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/core/components/button';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { Card, Section } from '@/core/components/section';
import { FormField } from '@/core/forms/form-field';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import type { WeatherLimits } from '@/features/settings/domain/weather-limits';
import {
  useFormatter,
  useSetting,
  useSettingsFeature,
} from '@/features/settings/presentation/settings-context';

import { createLimitFields } from './_limit-fields';

type LimitName = keyof WeatherLimits;

const GROUPS = {
  wind: ['maxSurfaceWindMps', 'maxGustMps', 'maxUpperWindMps'],
  air: ['minVisibilityM', 'minSpreadK', 'maxPrecipitationMm', 'maxCapeJPerKg'],
} as const;

function mapLimits<Value>(getValue: (name: LimitName) => Value): Record<LimitName, Value> {
  const entries = [...GROUPS.wind, ...GROUPS.air].map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<LimitName, Value>;
}

export function WeatherLimitsScreen() {
  const fields = createLimitFields(useFormatter());
  const [limits] = useSetting('weatherLimits');
  const { saveSetting } = useSettingsFeature().store.getState();
  const { showFailure } = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: mapLimits((name) => fields[name].formatInput(limits[name])),
    resolver: zodResolver(z.object(mapLimits((name) => fields[name].schema))),
  });
  const save = handleSubmit((newLimits) =>
    saveSetting('weatherLimits', newLimits).match(() => setIsSaved(true), showFailure)
  );

  // The guard has to stand down before the screen can close.
  useEffect(() => {
    if (isSaved) router.dismissTo('/weather');
  }, [isSaved]);

  return (
    <Screen
      title={t('weather.limits.title')}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <Notice message={t('weather.limits.explanation')} />
      {(['wind', 'air'] as const).map((group) => (
        <Section key={group} title={t(`weather.limits.groups.${group}`)}>
          <Card>
            {GROUPS[group].map((name) => (
              <FormField
                key={name}
                control={control}
                name={name}
                kind="decimal"
                label={t(`weather.limits.fields.${name}`)}
                unit={fields[name].unit}
              />
            ))}
          </Card>
        </Section>
      ))}
      <UnsavedChangesGuard isActive={formState.isDirty && !isSaved} />
    </Screen>
  );
}
