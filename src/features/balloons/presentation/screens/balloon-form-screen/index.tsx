import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { FallbackScreen } from '@/core/components/fallback-screens';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';

import { useBalloon } from '../../balloons-context';
import { createCopyDraft } from '../../forms/profile-form';
import { BalloonForm } from './_balloon-form';

/** Starts empty, or from the profile that the route's `copyOf` names. */
export function NewBalloonScreen() {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const original = useBalloon(copyOf ?? null);
  const [id] = useState(usePlatform().createId);
  return <BalloonForm isNew balloonId={id} initialDraft={original && createCopyDraft(original)} />;
}

export function EditBalloonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useBalloon(id);
  // A form that is open stays open when its profile is deleted, so that no typed text is lost.
  const [wasDeleted] = useState(profile?.isDeleted);
  if (profile && !wasDeleted) return <BalloonForm balloonId={id} initialDraft={profile} />;
  return (
    <FallbackScreen
      icon={BalloonIcon}
      title={t('balloons.form.notFoundTitle')}
      message={t('balloons.form.notFoundMessage')}
      actionLabel={t('balloons.form.backToList')}
      onAction={() => router.dismissTo('/balloons')}
    />
  );
}
