import type {
  InputProvider,
  Recorder,
  RecorderUpdate,
} from '@/features/recording/domain/recorder-types';
import { createApiTrafficRepository } from '@/features/traffic/data/api-traffic-repository';
import { createTrafficStore } from '@/features/traffic/presentation/stores/traffic-store';

import type { AccountContext } from '../account-context';
import type { BalloonsFeature } from './balloons';
import type { SettingsFeature } from './settings';

interface EarlierFeatures {
  readonly settings: SettingsFeature;
  readonly balloons: BalloonsFeature;
}

export function createTrafficFeature(
  { platform, api, sessionStore, addCleanup }: AccountContext,
  { settings, balloons }: EarlierFeatures
) {
  const store = createTrafficStore(createApiTrafficRepository(api, platform.clock), platform.clock);
  const { pollIfDue, resetInterval } = store.getState();
  addCleanup(platform.network.subscribe(resetInterval));

  const inputProvider: InputProvider = ({ session }) => {
    const { profilesById, selectedId } = balloons.profileStore.getState();
    const ownIcaoAddress =
      profilesById.get(session.balloonId ?? selectedId ?? '')?.icaoAddress ?? null;
    if (ownIcaoAddress !== store.getState().ownIcaoAddress) store.setState({ ownIcaoAddress });
    return { traffic: { targets: store.getState().state.report?.targets ?? [], ownIcaoAddress } };
  };

  /** The crew's map has no traffic layer. */
  function isTrafficShown(): boolean {
    const { state } = sessionStore.getState();
    const isCrew = state.status !== 'signedOut' && state.user.role === 'crew';
    const { showTraffic } = settings.store.getState().settings;
    return showTraffic && !isCrew && platform.appState.isForeground();
  }

  /** In flight traffic feeds the warnings; on the ground it is only for the map. */
  function pollTraffic({ computer: { phase, flightState }, events }: RecorderUpdate): void {
    if (events.some(({ type }) => type === 'flightStarted')) resetInterval();
    const isAirborne = phase === 'airborne';
    if (flightState && (isAirborne || isTrafficShown()))
      pollIfDue(flightState.position, isAirborne);
  }

  const followRecorder = (recorder: Recorder) => addCleanup(recorder.subscribe(pollTraffic));
  return { store, inputProvider, followRecorder };
}
