import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { EmptyState, LoadingState } from '@/core/components/empty-state';
import { ErrorNotice } from '@/core/components/error-notice';
import { Screen } from '@/core/components/screen';
import { usePlatform } from '@/core/context/platform-context';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';

import { MAX_PLACE_FILE_SIZE_MB } from '../../../domain/import/place-file';
import { describeImportCounts, describePlaceFileFailure } from '../../describe-import';
import { useHazardsFeature } from '../../hazards-context';
import { Review } from './_review';

export function PlaceImportScreen() {
  const { documentPicker } = usePlatform();
  const [store] = useState(useHazardsFeature().createImportStore);
  const { state, readDocuments, save } = useStore(store);
  const { isBusy, error, run } = useAsyncAction();
  const chooseFiles = () => run(() => documentPicker.pickDocuments().map(readDocuments));
  if (state.status === 'review')
    return <Review {...state} onSave={(choices) => void save(choices)} />;

  return (
    <Screen
      title={t('hazards.import.title')}
      footer={
        state.status === 'finished' ? (
          <Button label={t('common.done')} onPress={navigateBack} />
        ) : (
          <>
            <ErrorNotice error={error} />
            <Button
              icon={FileUp}
              label={t('hazards.import.choose')}
              isBusy={isBusy}
              onPress={chooseFiles}
            />
          </>
        )
      }
    >
      {state.status === 'idle' && (
        <EmptyState
          icon={FileUp}
          title={t('hazards.import.introTitle')}
          message={t('hazards.import.introMessage', { limit: MAX_PLACE_FILE_SIZE_MB })}
        />
      )}
      {state.status === 'reading' && <LoadingState message={t('hazards.import.reading')} />}
      {state.status === 'refused' && (
        <EmptyState
          icon={FileX}
          title={t('hazards.import.refusedTitle')}
          message={`${state.fileName}: ${describePlaceFileFailure(state.failure)}`}
        />
      )}
      {state.status === 'finished' && (
        <EmptyState
          icon={CircleCheck}
          title={t('hazards.import.finishedTitle')}
          message={describeImportCounts(state.counts)}
        />
      )}
    </Screen>
  );
}
