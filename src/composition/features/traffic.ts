import type {
  InputProvider,
  Recorder,
  RecorderUpdate,
} from '@/features/recording/domain/recorder-types';
import { createApiTrafficRepository } from '@/features/traffic/data/api-traffic-repository';
import { createTrafficStore } from '@/features/traffic/presentation/stores/traffic-store';

import type { AccountContext } from '../account-context';
import type { SettingsFeature } from './settings';

interface EarlierFeatures {
  readonly settings: SettingsFeature;
}

export function createTrafficFeature(
  { platform, api, addCleanup }: AccountContext,
  { settings }: EarlierFeatures
) {
  const store = createTrafficStore(createApiTrafficRepository(api, platform.clock), platform.clock);
  const { pollIfDue, resetInterval } = store.getState();
  addCleanup(platform.network.subscribe(resetInterval));

  const inputProvider: InputProvider = () => {
    const { state, ownIcaoAddress } = store.getState();
    return { traffic: { targets: state.report?.targets ?? [], ownIcaoAddress } };
  };

  /** In flight traffic feeds the warnings; on the ground it is only for the map. */
  function pollTraffic({ computer: { phase, flightState }, events }: RecorderUpdate): void {
    if (events.some(({ type }) => type === 'flightStarted')) resetInterval();
    const isAirborne = phase === 'airborne';
    const isShown =
      platform.appState.isForeground() && settings.store.getState().settings.showTraffic;
    if (flightState && (isAirborne || isShown)) pollIfDue(flightState.position, isAirborne);
  }

  const followRecorder = (recorder: Recorder) => addCleanup(recorder.subscribe(pollTraffic));
  return { store, inputProvider, followRecorder };
}
