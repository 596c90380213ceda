import type { AlarmSoundService } from './alarm-sound';
import type { AppStateService } from './app-state';
import type { BarometerService } from './barometer';
import type { CreateBilling } from './billing';
import type { BrightnessService } from './brightness';
import type { ClipboardService } from './clipboard';
import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { DocumentPickerService } from './document-picker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeepAwakeService } from './keep-awake';
import type { LinkService } from './links';
import type { DeviceLocale } from './locale';
import type { LocationService } from './location';
import type { MapViewComponent } from './map/map-view';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PrintService } from './print';
import type { SecureStorageService } from './secure-storage';
import type { ShareService } from './share';
import type { SocketService } from './socket';
import type { SpeechService } from './speech';
import type { MicrophoneService, VoicePlaybackService } from './voice';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface PlatformServices {
  /** The server's address, without a trailing slash. */
  readonly apiBaseUrl: string;
  readonly appVersion: string;
  readonly clock: Clock;
  /** Returns a random version 4 UUID. */
  readonly createId: () => string;
  readonly locale: DeviceLocale;
  readonly appState: AppStateService;
  readonly network: NetworkService;
  readonly location: LocationService;
  readonly barometer: BarometerService;
  readonly MapView: MapViewComponent;
  readonly database: DatabaseService;
  readonly files: FileService;
  readonly secureStorage: SecureStorageService;
  readonly documentPicker: DocumentPickerService;
  readonly print: PrintService;
  readonly share: ShareService;
  readonly clipboard: ClipboardService;
  readonly notifications: NotificationService;
  readonly brightness: BrightnessService;
  readonly speech: SpeechService;
  readonly haptics: HapticsService;
  readonly alarmSound: AlarmSoundService;
  readonly keepAwake: KeepAwakeService;
  readonly links: LinkService;
  readonly createBilling: CreateBilling;
  readonly socket: SocketService;
  readonly microphone: MicrophoneService;
  readonly voicePlayback: VoicePlaybackService;
}
