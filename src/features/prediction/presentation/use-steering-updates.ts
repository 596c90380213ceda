import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePlatform } from '@/core/context/platform-context';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';
import { useWaypointsFeature } from '@/features/waypoints/presentation/waypoints-context';

import { usePredictionFeature } from './prediction-context';

const REFRESH_INTERVAL_MS = 3_000;

/** Keeps the steering aids current while the calling screen is in front. It never re-renders it. */
export function useSteeringUpdates(): void {
  const { appState } = usePlatform();
  const { refresh } = usePredictionFeature().steeringStore.getInitialState();
  const waypointStore = useWaypointsFeature().store;
  const recordingStore = useRecordingFeature().store;

  useFocusEffect(
    useCallback(() => {
      refresh();
      const timer = setInterval(() => appState.isForeground() && refresh(), REFRESH_INTERVAL_MS);
      const subscriptions = [
        appState.subscribe((isForeground) => isForeground && refresh()),
        waypointStore.subscribe(({ activeWaypoint }, previous) => {
          if (activeWaypoint?.id !== previous.activeWaypoint?.id) refresh();
        }),
        recordingStore.subscribe(({ state }, previous) => state !== previous.state && refresh()),
      ];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    }, [appState, refresh, waypointStore, recordingStore])
  );
}
