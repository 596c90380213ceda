import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/core/platform/common';
import type { PlatformServices } from '@/core/platform/platform-services';

import type { VoiceReceiver } from '../../domain/voice/voice-receiver';
import type { TransmitterState, VoiceTransmitter } from '../../domain/voice/voice-transmitter';

export interface TalkStoreState {
  readonly transmitter: TransmitterState;
  /** The other member who has the floor. */
  readonly speakerId: string | null;
  readonly permission: PermissionStatus;
  /** Asks for the microphone instead of transmitting while the permission is undetermined. */
  readonly press: () => void;
  readonly release: () => void;
  readonly requestPermission: () => Promise<void>;
  /** Reads the permission again, since the user can change it in the system settings. */
  readonly refreshPermission: () => Promise<void>;
}

export type TalkStore = StoreApi<TalkStoreState>;

export function createTalkStore(
  transmitter: VoiceTransmitter,
  receiver: VoiceReceiver,
  { microphone, haptics }: Pick<PlatformServices, 'microphone' | 'haptics'>
): TalkStore {
  const store = createStore<TalkStoreState>((set, get) => ({
    transmitter: transmitter.getState(),
    speakerId: receiver.getSpeakerId(),
    permission: 'undetermined',
    press() {
      if (get().permission === 'granted') transmitter.start();
      else void get().requestPermission();
    },
    release: () => transmitter.stop(),
    requestPermission: async () => set({ permission: await microphone.requestPermission() }),
    refreshPermission: async () => set({ permission: await microphone.getPermission() }),
  }));

  transmitter.subscribe((state) => {
    if (state.status === 'transmitting') haptics.vibrate('impact');
    // A warning has a vibration of its own.
    if (state.status === 'cutOff' && state.reason !== 'warning') haptics.vibrate('caution');
    store.setState({ transmitter: state });
  });
  receiver.subscribe((speakerId) => store.setState({ speakerId }));
  return store;
}
