import { createFakeAppState } from '@dev/fakes/fake-device-state';
import * as Audio from 'expo-audio';
import * as Brightness from 'expo-brightness';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { createExpoSpeech } from './expo-audio-output';
import { createExpoAudioSession } from './expo-audio-session';
import { createExpoBrightness } from './expo-brightness';
import { createExpoLinks } from './expo-links';
import { createExpoNotifications } from './expo-notifications';
import { createExpoSecureStorage } from './expo-secure-storage';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-brightness');
jest.mock('expo-notifications');
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 7, setItem: jest.fn() }));

const GAS_ALARM = { id: 'gas', title: 'Gas', body: '15% left', channel: 'alarm' } as const;
const CHANNEL_NAMES = { alarm: 'Warnings', notice: 'Updates' };

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a secret stays readable while the iPhone is locked', () => {
  createExpoSecureStorage().set('session', 'token');

  expect(SecureStore.setItem).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('speech is audible in the background and with the silent switch on', async () => {
  createExpoSpeech(createExpoAudioSession()).speak('Power line ahead');
  await flushPromises();

  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true })
  );
});

test('the first sound after a transmission resets the iOS session mode', async () => {
  const session = createExpoAudioSession();
  session.beginCapture();
  session.endCapture();

  await session.enablePlayback();
  await session.enablePlayback();

  const { calls } = jest.mocked(Audio.setAudioModeAsync).mock;
  expect(calls.map(([mode]) => mode.interruptionMode)).toEqual([
    'doNotMix',
    'mixWithOthers',
    'mixWithOthers',
  ]);
});

test('iOS returns to the user’s brightness in the background', async () => {
  jest.mocked(Brightness.getBrightnessAsync).mockResolvedValue(0.8);
  const appState = createFakeAppState();
  await createExpoBrightness(appState).setLevel(0.3);

  appState.setForeground(false);
  await flushPromises();

  expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls).toEqual([[0.3], [0.8]]);
});

test('a notification scheduled in the past is posted at once on its channel', async () => {
  await createExpoNotifications(CHANNEL_NAMES).schedule(GAS_ALARM, 0);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'gas', trigger: { channelId: 'alarm' } })
  );
});

test('Android gets an alarm channel of the highest importance', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createExpoNotifications(CHANNEL_NAMES).post(GAS_ALARM);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'alarm',
    expect.objectContaining({ importance: Notifications.AndroidImportance.MAX })
  );
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=47.800000,-11.200000&q=A%20%26%20B%20%281%29'],
  ['android', 'geo:47.800000,-11.200000?q=47.800000,-11.200000(A%20%26%20B%20%281%29)'],
] as const)('the maps link on %s keeps the label as text', async (system, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', system);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createExpoLinks().openMaps({ lat: 47.8, lon: -11.2 }, 'A & B (1)');

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
