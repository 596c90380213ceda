import { BalloonIcon } from '@/core/components/balloon-icon';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { PickerRow } from '@/core/components/picker-row';
import { Screen } from '@/core/components/screen';
import { RowGroup } from '@/core/components/section';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLoad } from '../../../domain/load/load';
import type { Profile } from '../../../domain/profiles';
import { useBalloons } from '../../balloons-context';
import { LoadSummary } from '../../components/load/load-summary';
import { LoadVerdict } from '../../components/load/load-verdict';
import { MarginChart } from '../../components/load/margin-chart';
import { ShareSheetButton } from '../../components/load/share-sheet-button';
import { SheetTable } from '../../components/load/sheet-table';
import { listLiftLines } from '../../describe-load';
import { ConditionFields } from './_condition-fields';
import { FillFields, PeopleFields } from './_mass-fields';
import { useLoadForm } from './_use-load-form';

interface LoadCalculatorProps {
  readonly profile: Profile;
  readonly onChangeBalloon: (balloonId: string) => void;
}

export function LoadCalculator({ profile, onChangeBalloon }: LoadCalculatorProps) {
  const format = useFormatter();
  const profiles = useBalloons();
  const { form, lift, sheet, save, applyBalloon } = useLoadForm(profile);
  const load = sheet && computeLoad(sheet);

  function changeBalloon(balloon: Profile): void {
    if (balloon.id === profile.id) return;
    applyBalloon(balloon);
    onChangeBalloon(balloon.id);
  }

  return (
    <Screen
      title={t('balloons.load.title')}
      subtitle={profiles.length === 1 ? profile.name : undefined}
      actions={<ShareSheetButton sheet={sheet} />}
      footer={
        <Row gap="sm">
          <Column grow>
            <LoadVerdict load={load} />
          </Column>
          <Button
            label={t('common.save')}
            onPress={save}
            style={{ paddingHorizontal: spacing.xl }}
          />
        </Row>
      }
    >
      {profiles.length > 1 && (
        <RowGroup>
          <PickerRow
            icon={BalloonIcon}
            label={t('balloons.arming.balloon')}
            options={profiles.map((value) => ({
              value,
              label: value.name,
              description: value.registration,
            }))}
            value={profile}
            onChange={changeBalloon}
          />
        </RowGroup>
      )}
      <LoadSummary lift={lift} load={load} />
      <PeopleFields form={form} />
      <ConditionFields form={form} profile={profile} />
      <FillFields form={form} profile={profile} />
      {sheet && <MarginChart sheet={sheet} />}
      {lift && (
        <SheetTable
          title={t('balloons.load.breakdown')}
          lines={listLiftLines(lift, format)}
          footnote={t('balloons.load.disclaimer')}
        />
      )}
      <UnsavedChangesGuard isActive={form.formState.isDirty} />
    </Screen>
  );
}
