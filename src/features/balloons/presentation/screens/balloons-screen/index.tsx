import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useStore } from 'zustand';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

import { useBalloonsFeature } from '../../balloons-context';
import { BalloonCard } from './_balloon-card';

export function BalloonsScreen() {
  const { profiles, error, reload } = useStore(useBalloonsFeature().profileStore);
  const isEmpty = profiles.length === 0 && !error;
  const addButton = (
    <Button icon={Plus} label={t('balloons.add')} onPress={() => router.push('/balloons/new')} />
  );

  return (
    <Screen title={t('balloons.list.title')} footer={isEmpty ? undefined : addButton}>
      {error && (
        <Notice
          tone="danger"
          title={t('balloons.list.readFailed')}
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon={BalloonIcon}
          title={t('balloons.list.emptyTitle')}
          message={t('balloons.list.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <Column gap="md">
          {profiles.map((profile, index) => (
            <BalloonCard key={profile.id} profile={profile} index={index} />
          ))}
        </Column>
      )}
    </Screen>
  );
}
