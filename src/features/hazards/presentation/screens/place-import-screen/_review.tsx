import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Screen } from '@/core/components/screen';
import { Card, RowGroup, Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/selection-rows';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { MAX_IMPORTED_WAYPOINT_COUNT } from '../../../domain/import/place-file';
import type { ImportChoices } from '../../../domain/import/save-places';
import { DEFAULT_AREA_RADIUS_M } from '../../../domain/sensitive-area';
import { createAreaFormSchema, createAreaFormValues } from '../../area-form';
import type { ReviewState } from '../../stores/place-import-store';
import { PreviewMap } from './_preview-map';

interface ReviewProps extends ReviewState {
  readonly onSave: (choices: ImportChoices) => void;
}

/** Shows what the files hold, and asks for what they cannot say. */
export function Review({ places, isSaving, error, onSave }: ReviewProps) {
  const format = useFormatter();
  const allowsWaypoints = places.points.length <= MAX_IMPORTED_WAYPOINT_COUNT;
  const [pointsAs, setPointsAs] = useState<ImportChoices['pointsAs']>(
    allowsWaypoints ? 'waypoints' : 'areas'
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      createAreaFormSchema(format).pick({ minimumHeightAglM: true, isLandingProhibited: true })
    ),
    defaultValues: createAreaFormValues(null, format),
  });
  const { field: noLanding } = useController({ control, name: 'isLandingProhibited' });
  const submit = handleSubmit((rules) =>
    onSave({ ...rules, pointsAs, defaultName: t('hazards.import.unnamed') })
  );
  const pointFootnotes = [
    pointsAs === 'areas' &&
      t('hazards.import.circleNote', { radius: format.altitude(DEFAULT_AREA_RADIUS_M).text }),
    !allowsWaypoints &&
      t('hazards.import.tooManyWaypoints', { limit: MAX_IMPORTED_WAYPOINT_COUNT }),
  ];

  return (
    <Screen
      title={t('hazards.import.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('hazards.import.save')}
            isBusy={isSaving}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <PreviewMap places={places} />
      <Section footnote={places.openLineCount > 0 ? t('hazards.import.openLinesNote') : undefined}>
        <Card>
          <FigureGrid>
            <Figure label={t('hazards.import.areas')} value={String(places.areas.length)} />
            <Figure label={t('hazards.import.points')} value={String(places.points.length)} />
            <Figure label={t('hazards.import.openLines')} value={String(places.openLineCount)} />
          </FigureGrid>
        </Card>
      </Section>
      {places.points.length > 0 && (
        <Section
          title={t('hazards.import.pointsAs')}
          footnote={pointFootnotes.filter(Boolean).join(' ') || undefined}
        >
          <SegmentedControl
            label={t('hazards.import.pointsAs')}
            options={[
              {
                value: 'waypoints',
                label: t('hazards.import.waypoints'),
                disabled: !allowsWaypoints,
              },
              { value: 'areas', label: t('hazards.import.areas') },
            ]}
            value={pointsAs}
            onChange={setPointsAs}
          />
        </Section>
      )}
      {(places.areas.length > 0 || pointsAs === 'areas') && (
        <Section footnote={t('hazards.import.rulesNote')}>
          <FormField
            control={control}
            name="minimumHeightAglM"
            kind="decimal"
            label={t('hazards.editor.minimumHeight')}
            unit={format.getSymbol('altitude')}
          />
          <RowGroup>
            <SwitchRow
              title={t('hazards.editor.noLanding')}
              isOn={noLanding.value}
              onChange={noLanding.onChange}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
