import { createObservable } from '@/core/platform/emitter';
import type { VoicePlaybackService } from '@/core/platform/voice';

import type { Talk } from '../team-channel';
import type { ConnectionEvent, TeamConnection } from '../team-connection';
import type { AudioFrame } from './audio-frame';
import { createJitterBuffer, type JitterBuffer } from './jitter-buffer';

/** Long enough for a warning's tone and its spoken text. */
const INTERRUPTION_MS = 6_000;
/** Longer than the server's own timeout, so it applies only when `ptt_end` is lost. */
const SILENCE_TIMEOUT_MS = 7_000;

interface Dependencies {
  readonly connection: TeamConnection;
  readonly playback: VoicePlaybackService;
  readonly getMonotonicMs: () => number;
}

/** Plays the member who has the floor. */
export function createVoiceReceiver({ connection, playback, getMonotonicMs }: Dependencies) {
  const speakerId = createObservable<string | null>(null);
  /** Outlives its talk, so that it still recognises the frames of a repeated one. */
  let current: { readonly talkId: number; readonly buffer: JitterBuffer } | null = null;
  let heardAtMs = 0;
  let mutedUntilMs = 0;

  const mutablePlayback: Pick<VoicePlaybackService, 'enqueue' | 'stop'> = {
    enqueue(audio) {
      if (getMonotonicMs() >= mutedUntilMs) playback.enqueue(audio);
    },
    stop: () => playback.stop(),
  };

  function startTalk({ talkId, userId }: Talk): void {
    if (current?.talkId !== talkId) {
      // A phone call can pause playback, and leave an earlier talk in the queue.
      playback.stop();
      current = { talkId, buffer: createJitterBuffer(mutablePlayback) };
    }
    heardAtMs = getMonotonicMs();
    speakerId.set(userId);
  }

  function receiveFrame(frame: AudioFrame): void {
    if (current?.talkId !== frame.talkId || speakerId.get() === null) return;
    heardAtMs = getMonotonicMs();
    if (!connection.isStalled()) current.buffer.push(frame, heardAtMs);
  }

  function endTalk(): void {
    if (!connection.isStalled()) current?.buffer.flush();
    speakerId.set(null);
  }

  function handleEvent(event: ConnectionEvent): void {
    if (event.type === 'ptt_chunk') receiveFrame(event.frame);
    else if (event.type === 'ptt_start') startTalk(event);
    else if (event.type === 'joined' && event.talk) startTalk(event.talk);
    else if (event.type === 'ptt_end' && event.talkId === current?.talkId) endTalk();
    else if (event.type === 'disconnected') speakerId.set(null);
  }

  connection.subscribe(handleEvent);

  return {
    getSpeakerId: speakerId.get,
    subscribe: speakerId.subscribe,
    /** Silences the team while a warning sounds. */
    interrupt(): void {
      mutedUntilMs = getMonotonicMs() + INTERRUPTION_MS;
      playback.stop();
    },
    checkDeadlines(): void {
      if (getMonotonicMs() - heardAtMs >= SILENCE_TIMEOUT_MS) speakerId.set(null);
    },
  };
}

export type VoiceReceiver = ReturnType<typeof createVoiceReceiver>;
