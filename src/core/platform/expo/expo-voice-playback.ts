import {
  type AudioPlayer,
  type AudioPlaylist,
  createAudioPlayer,
  createAudioPlaylist,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { encodeWav } from '../alarm-tones';
import type { PcmAudio, VoicePlaybackService } from '../voice';
import type { AudioSession } from './expo-audio-session';
import { callNative } from './native-call';
import { createSerialQueue } from './serial-queue';

/** expo-audio plays no PCM, so each segment is a WAV file, deleted once its playlist has ended. */
export function createExpoVoicePlayback(session: AudioSession): VoicePlaybackService {
  const enqueue = createSerialQueue();
  const directory = new Directory(Paths.cache, 'voice');
  let playlist: AudioPlaylist | null = null;
  let playlistFiles: File[] = [];
  let fileCount = 0;
  let standbyPlayer: AudioPlayer | null = null;

  function runInOrder(operation: string, call: () => void | Promise<void>): void {
    void enqueue(() => callNative('unexpected', operation, call));
  }

  function writeSegment({ samples, sampleRateHz }: PcmAudio): File {
    directory.create({ idempotent: true });
    const file = new File(directory, `${fileCount++}.wav`);
    file.write(encodeWav(samples, sampleRateHz));
    return file;
  }

  function releasePlaylist(): void {
    playlist?.removeAllListeners('playlistStatusUpdate');
    playlist?.pause();
    playlist?.destroy();
    playlist?.release();
    playlist = null;
  }

  /** A playlist that has run out does not resume, so files added meanwhile start a new one. */
  async function restartPlaylist(playedCount: number): Promise<void> {
    releasePlaylist();
    for (const file of playlistFiles.splice(0, playedCount)) file.delete();
    if (playlistFiles.length === 0) return;
    await session.enablePlayback();
    const started = createAudioPlaylist({ sources: playlistFiles.map(({ uri }) => ({ uri })) });
    playlist = started;
    started.addListener('playlistStatusUpdate', ({ didJustFinish, trackCount }) => {
      if (!didJustFinish) return;
      runInOrder('continuing the voice', async () => {
        if (playlist === started) await restartPlaylist(trackCount);
      });
    });
    started.play();
  }

  return {
    enqueue: (audio) =>
      runInOrder('playing the voice', async () => {
        const file = writeSegment(audio);
        playlistFiles.push(file);
        if (playlist) playlist.add({ uri: file.uri });
        else await restartPlaylist(0);
      }),
    stop: () =>
      runInOrder('stopping the voice', () => {
        releasePlaylist();
        playlistFiles = [];
        if (directory.exists) directory.delete();
      }),
    // Android ends background playback after about three minutes without a media session, which
    // only a player can hold, not a playlist.
    startStandby: (title) =>
      runInOrder('starting the media session', async () => {
        if (Platform.OS !== 'android') return;
        await session.enablePlayback();
        standbyPlayer ??= createAudioPlayer(null);
        standbyPlayer.setActiveForLockScreen(true, { title });
      }),
    stopStandby: () =>
      runInOrder('ending the media session', () => standbyPlayer?.setActiveForLockScreen(false)),
  };
}
