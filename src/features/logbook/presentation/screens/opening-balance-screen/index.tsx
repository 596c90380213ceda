import { zodResolver } from '@hookform/resolvers/zod';
import BookMarked from 'lucide-react-native/icons/book-marked';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/core/components/button';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { Card } from '@/core/components/section';
import { FieldRow } from '@/core/forms/field-row';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useSetting, useSettingsFeature } from '@/features/settings/presentation/settings-context';

import type { OpeningBalance } from '../../../domain/totals';
import {
  createCountSchema,
  createDurationShape,
  formatDurationInput,
  sumDurationMs,
} from '../../forms/duration-input';
import { FormExit } from '../../forms/form-exit';

const MAX_COUNT = 99_999;
const FIELD_PAIRS = [
  ['hours', 'minutes'],
  ['flightCount', 'landingCount'],
] as const;

const balanceSchema = z
  .object({
    ...createDurationShape(MAX_COUNT),
    flightCount: createCountSchema(0, MAX_COUNT),
    landingCount: createCountSchema(0, MAX_COUNT),
  })
  .transform(({ hours, minutes, ...counts }) => ({
    ...counts,
    durationMs: sumDurationMs({ hours, minutes }),
  }));

export function OpeningBalanceScreen() {
  const [balance, setBalance] = useSetting('openingBalance');
  const { saveSetting } = useSettingsFeature().store.getState();
  const { showSuccess, showFailure } = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(balanceSchema),
    defaultValues: {
      ...formatDurationInput(balance?.durationMs ?? null),
      flightCount: String(balance?.flightCount ?? ''),
      landingCount: String(balance?.landingCount ?? ''),
    },
  });

  function saveBalance(newBalance: OpeningBalance | null): void {
    saveSetting('openingBalance', newBalance).match(() => {
      const undo = { label: t('common.undo'), onPress: () => setBalance(balance) };
      showSuccess(t(`logbook.openingBalance.${newBalance ? 'saved' : 'removed'}`), undo);
      setIsSaved(true);
    }, showFailure);
  }

  return (
    <Screen
      title={t('logbook.openingBalance.title')}
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(saveBalance)()} />}
    >
      <Card>
        {FIELD_PAIRS.map((names) => (
          <FieldRow key={names[0]}>
            {names.map((name) => (
              <FormField
                key={name}
                control={control}
                name={name}
                inputMode="numeric"
                label={t(`logbook.fields.${name}`)}
              />
            ))}
          </FieldRow>
        ))}
      </Card>
      <Notice icon={BookMarked} message={t('logbook.openingBalance.intro')} />
      {balance && (
        <Button
          variant="plain"
          label={t('logbook.openingBalance.remove')}
          onPress={() => saveBalance(null)}
        />
      )}
      <FormExit isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
