import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { createExpoAudioSession } from './expo-audio-session';
import { createExpoMicrophone } from './expo-microphone';
import { createExpoVoicePlayback } from './expo-voice-playback';
import { createNativeSocketService } from './native-socket';

const mockFileUris = new Set<string>();

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  createAudioPlayer: jest.fn(),
  createAudioPlaylist: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: function Directory() {
    return { exists: true, create: jest.fn(), delete: () => mockFileUris.clear() };
  },
  File: function File(_directory: unknown, uri: string) {
    return { uri, write: () => mockFileUris.add(uri), delete: () => mockFileUris.delete(uri) };
  },
}));

const SEGMENT = { samples: new Int16Array(3200), sampleRateHz: 16_000 };

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function createSharedObject<Event>() {
  let listener: ((event: Event) => void) | null = null;
  return {
    addListener: (_name: string, added: (event: Event) => void) => (listener = added),
    removeAllListeners: () => (listener = null),
    emit: (event: Event) => listener?.(event),
    release: jest.fn(),
  };
}

function mockStream() {
  const stream = {
    ...createSharedObject<Audio.AudioStreamBuffer>(),
    start: jest.fn().mockResolvedValue(undefined),
    stop: jest.fn(),
  };
  jest.mocked(Audio.AudioModule.AudioStream).mockReturnValue(stream as never);
  return stream;
}

function mockPlaylist() {
  const playlist = {
    ...createSharedObject<Partial<Audio.AudioPlaylistStatus>>(),
    add: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    destroy: jest.fn(),
  };
  jest.mocked(Audio.createAudioPlaylist).mockReturnValue(playlist as never);
  return playlist;
}

async function playSegments(segmentCount: number) {
  const playlist = mockPlaylist();
  const playback = createExpoVoicePlayback(createExpoAudioSession());
  for (let index = 0; index < segmentCount; index += 1) playback.enqueue(SEGMENT);
  await flushPromises();
  return { playback, playlist };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockFileUris.clear();
});

test('the microphone reports the sample rate that the device delivers', async () => {
  const stream = mockStream();
  const onAudio = jest.fn();
  await createExpoMicrophone(createExpoAudioSession()).start(16_000, onAudio);

  const data = Float32Array.of(0, 1, -2).buffer;
  stream.emit({ data, sampleRate: 48_000, channels: 1, timestamp: 0 });

  expect(onAudio).toHaveBeenCalledWith({
    samples: Int16Array.of(0, 32_767, -32_767),
    sampleRateHz: 48_000,
  });
});

test('on iOS a sound waits until the microphone has stopped', async () => {
  mockStream();
  const session = createExpoAudioSession();
  const microphone = createExpoMicrophone(session);
  await microphone.start(16_000, jest.fn());

  const playbackEnabled = session.enablePlayback();
  await flushPromises();
  expect(Audio.setAudioModeAsync).not.toHaveBeenCalled();

  microphone.stop();
  await playbackEnabled;
  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' })
  );
});

test('a microphone that fails to start blocks no sound', async () => {
  mockStream().start.mockRejectedValue(new Error('the microphone is in use'));
  const session = createExpoAudioSession();

  const result = await createExpoMicrophone(session).start(16_000, jest.fn());

  expect(result._unsafeUnwrapErr().kind).toBe('unavailable');
  await expect(session.enablePlayback()).resolves.toBeUndefined();
});

test('later segments join the running playlist', async () => {
  const { playlist } = await playSegments(2);

  expect(Audio.createAudioPlaylist).toHaveBeenCalledTimes(1);
  expect(playlist.add).toHaveBeenCalledWith({ uri: '1.wav' });
});

test('a segment added as the playlist ran out starts a new playlist', async () => {
  const { playlist } = await playSegments(2);

  playlist.emit({ didJustFinish: true, trackCount: 1 });
  await flushPromises();

  expect(Audio.createAudioPlaylist).toHaveBeenLastCalledWith({ sources: [{ uri: '1.wav' }] });
});

test('no audio file remains after playback', async () => {
  const { playlist } = await playSegments(2);

  playlist.emit({ didJustFinish: true, trackCount: 2 });
  await flushPromises();

  expect([...mockFileUris]).toEqual([]);
});

test('Android holds a media session during standby', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const setActiveForLockScreen = jest.fn();
  jest.mocked(Audio.createAudioPlayer).mockReturnValue({ setActiveForLockScreen } as never);

  createExpoVoicePlayback(createExpoAudioSession()).startStandby('Team radio');
  await flushPromises();

  expect(setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Team radio' });
});

test('the socket handshake carries the Bearer token', () => {
  const constructor = jest.fn();
  Object.assign(globalThis, { WebSocket: constructor });
  const listeners = { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() };

  createNativeSocketService().open('wss://api.invalid/team', 'token', listeners);

  expect(constructor).toHaveBeenCalledWith('wss://api.invalid/team', undefined, {
    headers: { Authorization: 'Bearer token' },
  });
});
