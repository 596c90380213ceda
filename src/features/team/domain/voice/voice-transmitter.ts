import { createObservable } from '@/core/platform/emitter';
import type { MicrophoneService } from '@/core/platform/voice';

import type { TeamConnection } from '../team-connection';
import { VOICE_SAMPLE_RATE_HZ } from './audio-frame';
import { type AudioFramer, createAudioFramer } from './audio-framer';

const TALK_ID_COUNT = 2 ** 32;

/** Why a transmission ended while the button was still held. */
export type CutOffReason = 'busy' | 'timeout' | 'warning' | 'disconnected' | 'microphoneFailed';

export type TransmitterState =
  | { readonly status: 'idle' }
  | { readonly status: 'transmitting' }
  /** Lasts until the button is released. */
  | { readonly status: 'cutOff'; readonly reason: CutOffReason };

const IDLE: TransmitterState = { status: 'idle' };

interface Dependencies {
  readonly connection: TeamConnection;
  readonly microphone: MicrophoneService;
  readonly isFloorTaken: () => boolean;
}

/** Streams the microphone while the talk button is held. */
export function createVoiceTransmitter({ connection, microphone, isFloorTaken }: Dependencies) {
  const state = createObservable<TransmitterState>(IDLE);
  let talk: { readonly talkId: number; readonly framer: AudioFramer } | null = null;

  function endTalk(): void {
    if (!talk) return;
    microphone.stop();
    talk.framer.flush();
    connection.send({ type: 'ptt_end', talkId: talk.talkId });
    talk = null;
  }

  function cutOff(reason: CutOffReason): void {
    if (!talk) return;
    endTalk();
    state.set({ status: 'cutOff', reason });
  }

  /** It does not wait for the floor: the server discards the frames of a refused talk. */
  function start(): void {
    if (talk || !connection.isJoined()) return;
    // On iOS, opening the microphone would end the playback of the member who is talking.
    if (isFloorTaken()) return state.set({ status: 'cutOff', reason: 'busy' });
    const talkId = Math.floor(Math.random() * TALK_ID_COUNT);
    const framer = createAudioFramer(talkId, (frame) =>
      connection.send({ type: 'ptt_chunk', frame })
    );
    const isCurrent = () => talk?.talkId === talkId;
    talk = { talkId, framer };
    connection.send({ type: 'ptt_start', talkId });
    void microphone
      .start(VOICE_SAMPLE_RATE_HZ, (audio) => isCurrent() && framer.push(audio))
      .orTee(() => isCurrent() && cutOff('microphoneFailed'));
    state.set({ status: 'transmitting' });
  }

  connection.subscribe((event) => {
    if (event.type === 'disconnected') cutOff('disconnected');
    else if (event.type === 'ptt_start') cutOff('busy');
    else if (event.type === 'ptt_refused' && event.talkId === talk?.talkId) cutOff('busy');
    else if (event.type === 'ptt_end' && event.talkId === talk?.talkId) cutOff('timeout');
  });

  return {
    getState: state.get,
    subscribe: state.subscribe,
    start,
    cutOff,
    stop(): void {
      endTalk();
      state.set(IDLE);
    },
  };
}

export type VoiceTransmitter = ReturnType<typeof createVoiceTransmitter>;
