import { format as formatPattern } from 'date-fns/format';
import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ErrorNotice } from '@/core/components/error-notice';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { Card, Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useDisclosure } from '@/core/components/use-disclosure';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { formatDate } from '@/core/units/time-format';
import type { FlightRecord } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { type FlightEdit, isLongEnough, planSplit } from '../../../domain/flight-editor';
import { findPointAt } from '../../../domain/track-analysis';
import { FlightChart } from '../../components/flight-chart';
import { TrackStatus } from '../../components/track-status';
import { WithFlight } from '../../components/with-flight';
import { describeTimes } from '../../describe-times';
import { FormExit } from '../../forms/form-exit';
import { useLogbookFeature } from '../../logbook-context';
import { useChartPoints } from '../../use-chart-points';
import { MergeSection } from './_merge-section';
import { StepButtons } from './_step-buttons';
import { TIME_NAMES, useEditedTimes } from './_use-edited-times';

export function FlightTimesScreen() {
  const { showSuccess } = useToast();
  // A split or merge reloads the track, which remounts the editor; this state has to outlive it.
  const [isSaved, setIsSaved] = useState(false);
  const finishEditing = (message: string) => {
    showSuccess(message);
    setIsSaved(true);
  };
  if (isSaved) return <FormExit isDirty={false} isSaved />;
  return (
    <WithFlight>
      {({ flight, track, reloadTrack }) =>
        track.status === 'loaded' && track.points.length > 0 ? (
          <TimesEditor flight={flight} points={track.points} onSaved={finishEditing} />
        ) : (
          <Screen title={t('logbook.times.title')}>
            <TrackStatus track={track} reloadTrack={reloadTrack} />
          </Screen>
        )
      }
    </WithFlight>
  );
}

interface TimesEditorProps {
  readonly flight: FlightRecord;
  readonly points: readonly TrackPoint[];
  readonly onSaved: (message: string) => void;
}

function TimesEditor({ flight, points, onSaved }: TimesEditorProps) {
  const { editor } = useLogbookFeature();
  const { isBusy, error, run } = useAsyncAction();
  const splitDialog = useDisclosure();
  const chartPoints = useChartPoints(points);
  const { span, isDirty, timeName, setTimeName, timeMs, setTime } = useEditedTimes(
    flight.body,
    points
  );
  const editedFlight = { ...flight, body: { ...flight.body, ...span } };
  const parts = timeName === 'splitAtMs' ? planSplit(editedFlight.body, points, timeMs) : null;
  const isValid = (parts ?? [span]).every(isLongEnough);

  const applyEdit = (startEdit: () => FlightEdit, message: string) =>
    run(() => startEdit().andTee(() => onSaved(message)));
  const saveTimes = () =>
    applyEdit(() => editor.correctTimes(flight, span), t('logbook.form.saved'));

  return (
    <Screen
      title={t('logbook.times.title')}
      subtitle={formatDate(flight.body.takeoffAtMs)}
      footer={
        <>
          <ErrorNotice error={error} />
          {!isValid && <Notice tone="caution" message={t('logbook.times.tooShort')} />}
          <Button
            label={t(parts ? 'logbook.times.split' : 'logbook.times.save')}
            isBusy={isBusy}
            disabled={!isValid}
            onPress={parts ? splitDialog.open : saveTimes}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('logbook.times.adjust')}
        options={TIME_NAMES.map((value) => ({ value, label: t(`logbook.times.targets.${value}`) }))}
        value={timeName}
        onChange={setTimeName}
      />
      <Section footnote={t('logbook.times.hint')}>
        <Card>
          <AppText variant="instrument" align="center" aria-live="polite">
            {formatPattern(timeMs, 'HH:mm:ss')}
          </AppText>
          <StepButtons onStep={(stepMs) => setTime(timeMs + stepMs)} />
          <FlightChart
            points={chartPoints}
            span={span}
            cursor={findPointAt(points, timeMs)}
            onScrub={setTime}
          />
        </Card>
      </Section>
      <MergeSection
        flight={flight}
        onMerge={(other) =>
          applyEdit(() => editor.merge(editedFlight, other), t('logbook.times.mergeDone'))
        }
      />
      {splitDialog.isOpen && parts && (
        <ConfirmDialog
          title={t('logbook.times.splitTitle')}
          message={t('logbook.times.splitMessage', {
            first: describeTimes(parts[0]),
            second: describeTimes(parts[1]),
          })}
          confirmLabel={t('logbook.times.targets.splitAtMs')}
          onConfirm={() =>
            applyEdit(() => editor.split(editedFlight, timeMs), t('logbook.times.splitDone'))
          }
          onClose={splitDialog.close}
        />
      )}
      <FormExit isDirty={isDirty} isSaved={false} />
    </Screen>
  );
}
