import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { FallbackScreen } from '@/core/components/fallback-screens';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';
import type { FlightRecord } from '@/features/flight/domain/flight';

import { useLogbookFeature } from '../logbook-context';
import { createFlightDetailStore, type TrackState } from '../stores/flight-detail-store';

export interface OpenFlight {
  readonly flight: FlightRecord;
  readonly track: TrackState;
  readonly reloadTrack: () => void;
}

export function navigateToFlights(): void {
  router.dismissTo('/flights');
}

/** Renders `children` with the flight that the route's `id` names, or says why it cannot. */
export function WithFlight({ children }: { readonly children: (open: OpenFlight) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { flights } = useLogbookFeature();
  const store = useMemo(() => createFlightDetailStore(flights, id), [flights, id]);
  const { state, track, watch, loadTrack } = useStore(store);
  useEffect(() => watch(), [watch]);

  if (state.status === 'loaded') {
    return children({ flight: state.flight, track, reloadTrack: () => void loadTrack() });
  }
  const hasFailed = state.status === 'failed';
  return (
    <FallbackScreen
      icon={BookOpen}
      title={t(hasFailed ? 'logbook.readFailed' : 'logbook.detail.notFoundTitle')}
      message={hasFailed ? describeError(state.error) : t('logbook.detail.notFoundMessage')}
      actionLabel={t('logbook.detail.backToList')}
      onAction={navigateToFlights}
    />
  );
}
