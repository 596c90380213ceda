import FileUp from 'lucide-react-native/icons/file-up';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { ErrorNotice } from '@/core/components/error-notice';
import { Figure, FigureGrid } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Screen } from '@/core/components/screen';
import { Card } from '@/core/components/section';
import { usePlatform } from '@/core/context/platform-context';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';

import { MAX_FILE_SIZE_MB } from '../../../domain/import/track-file';
import { useLogbookFeature } from '../../logbook-context';
import type { ImportState } from '../../stores/import-store';
import { OutcomeRow } from './_outcome-row';

export function ImportScreen() {
  const { documentPicker } = usePlatform();
  const { state, importDocuments, cancel } = useStore(useLogbookFeature().importStore);
  const { isBusy, error, run } = useAsyncAction();
  const chooseFiles = () =>
    run(() => documentPicker.pickDocuments().andTee((picked) => void importDocuments(picked)));

  return (
    <Screen
      title={t('logbook.import.title')}
      scrolls={state.status === 'idle'}
      footer={
        <>
          <ErrorNotice error={error} />
          {state.status === 'importing' ? (
            <Button variant="neutral" label={t('logbook.import.stop')} onPress={cancel} />
          ) : (
            <Button
              icon={FileUp}
              label={t(`logbook.import.${state.status === 'idle' ? 'choose' : 'chooseMore'}`)}
              isBusy={isBusy}
              onPress={chooseFiles}
            />
          )}
        </>
      }
    >
      {state.status === 'idle' ? (
        <EmptyState
          icon={FileUp}
          title={t('logbook.import.introTitle')}
          message={t('logbook.import.introMessage', { limit: MAX_FILE_SIZE_MB })}
        />
      ) : (
        <FlatList
          data={state.outcomes}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<ProgressCard {...state} />}
          renderItem={({ item }) => <OutcomeRow {...item} />}
        />
      )}
    </Screen>
  );
}

function ProgressCard({ status, fileCount, outcomes }: Exclude<ImportState, { status: 'idle' }>) {
  const flights = outcomes.flatMap(({ result }) => result.unwrapOr([]));
  const duplicateCount = flights.filter(({ isDuplicate }) => isDuplicate).length;
  const refusedCount = outcomes.filter(({ result }) => result.isErr()).length;
  const endName = outcomes.length < fileCount ? 'stopped' : 'finished';
  const progress = t('logbook.import.progress', { done: outcomes.length, count: fileCount });
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between" aria-live="polite">
        <AppText variant="headline">
          {t(`logbook.import.${status === 'importing' ? 'running' : endName}`)}
        </AppText>
        <AppText variant="detail" color="secondary">
          {progress}
        </AppText>
      </Row>
      <ProgressBar fraction={outcomes.length / fileCount} label={progress} />
      <FigureGrid>
        <Figure
          label={t('logbook.import.imported')}
          value={String(flights.length - duplicateCount)}
        />
        <Figure label={t('logbook.import.duplicates')} value={String(duplicateCount)} />
        <Figure label={t('logbook.import.refused')} value={String(refusedCount)} />
      </FigureGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
});
