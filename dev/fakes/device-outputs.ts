import type { AlarmTone } from '@/core/platform/alarm-sound';
import type { HapticPattern } from '@/core/platform/haptics';
import type { LocalNotification } from '@/core/platform/notifications';

export interface RecordedSharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly base64: string;
  /** The source of a printed PDF, whose bytes are not a real PDF; null for any other file. */
  readonly html: string | null;
}

export interface PlayedVoiceSegment {
  /** Real Unix time, not the app's clock. */
  readonly endedAtMs: number;
  readonly durationMs: number;
  readonly peakAmplitude: number;
  /** From the zero crossings, so it is meaningful for a pure tone only. */
  readonly frequencyHz: number;
}

/** What the app has sent to the fake device, oldest first. */
export interface DeviceOutputs {
  sharedFiles: RecordedSharedFile[];
  sharedTexts: string[];
  printedDocuments: { readonly path: string; readonly html: string }[];
  spokenTexts: string[];
  alarmTones: AlarmTone[];
  voiceSegments: PlayedVoiceSegment[];
  vibrations: HapticPattern[];
  postedNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { readonly timeMs: number })[];
  /** Web addresses, `geo:` URIs for the maps app, and `app-settings:`. */
  openedUrls: string[];
  clipboardText: string;
  /** Null while the app does not override the brightness. */
  brightnessLevel: number | null;
  keepAwakeTags: string[];
}

export function createDeviceOutputs(): DeviceOutputs {
  return {
    sharedFiles: [],
    sharedTexts: [],
    printedDocuments: [],
    spokenTexts: [],
    alarmTones: [],
    voiceSegments: [],
    vibrations: [],
    postedNotifications: [],
    scheduledNotifications: [],
    openedUrls: [],
    clipboardText: '',
    brightnessLevel: null,
    keepAwakeTags: [],
  };
}
