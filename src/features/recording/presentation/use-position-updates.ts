import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLocation } from './recording-context';

/** Keeps the position current while the calling screen is in front. */
export function usePositionUpdates(screenName: string): void {
  const watchPosition = useLocation((location) => location.watchPosition);
  useFocusEffect(
    useCallback(() => watchPosition(screenName, 'foreground'), [watchPosition, screenName])
  );
}
