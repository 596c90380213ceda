import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { t } from '@/core/i18n/translate';

import { createStorelessBilling } from '../billing';
import type { PlatformServices } from '../platform-services';
import { createExpoAlarmSound, createExpoSpeech } from './expo-audio-output';
import { createExpoAudioSession } from './expo-audio-session';
import { createExpoBarometer } from './expo-barometer';
import { createExpoBrightness } from './expo-brightness';
import { createExpoClipboard } from './expo-clipboard';
import { createExpoDatabaseService } from './expo-database';
import { createExpoAppState, createExpoNetwork } from './expo-device-state';
import { createExpoDocumentPicker, createExpoPrint, createExpoShare } from './expo-documents';
import { createExpoFiles } from './expo-files';
import { createExpoHaptics } from './expo-haptics';
import { createExpoKeepAwake } from './expo-keep-awake';
import { createExpoLinks } from './expo-links';
import { createExpoLocation } from './expo-location';
import { createExpoMicrophone } from './expo-microphone';
import { createExpoNotifications } from './expo-notifications';
import { createExpoSecureStorage } from './expo-secure-storage';
import { createExpoVoicePlayback } from './expo-voice-playback';
import { GoogleMapView } from './map/google-map-view';
import { createNativeSocketService } from './native-socket';

function readApiBaseUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return url.replace(/\/+$/, '');
}

/** The phone's services. Call it once, at the module scope of the entry point. */
export function createExpoPlatform(): PlatformServices {
  const [{ languageTag, regionCode }] = getLocales();
  const appState = createExpoAppState();
  const audioSession = createExpoAudioSession();

  return {
    apiBaseUrl: readApiBaseUrl(),
    appVersion: Constants.expoConfig?.version ?? '',
    clock: { nowMs: () => Date.now() },
    createId: randomUUID,
    locale: { languageTag, regionCode },
    appState,
    network: createExpoNetwork(),
    location: createExpoLocation(),
    barometer: createExpoBarometer(),
    MapView: GoogleMapView,
    database: createExpoDatabaseService(),
    files: createExpoFiles(),
    secureStorage: createExpoSecureStorage(),
    documentPicker: createExpoDocumentPicker(),
    print: createExpoPrint(),
    share: createExpoShare(),
    clipboard: createExpoClipboard(),
    notifications: createExpoNotifications({
      alarm: t('notificationChannels.alarm'),
      notice: t('notificationChannels.notice'),
    }),
    brightness: createExpoBrightness(appState),
    speech: createExpoSpeech(audioSession),
    haptics: createExpoHaptics(),
    alarmSound: createExpoAlarmSound(audioSession),
    keepAwake: createExpoKeepAwake(appState),
    links: createExpoLinks(),
    createBilling: createStorelessBilling,
    socket: createNativeSocketService(),
    microphone: createExpoMicrophone(audioSession),
    voicePlayback: createExpoVoicePlayback(audioSession),
  };
}
