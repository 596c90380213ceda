import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.crownline';
const BRAND_BLUE = '#0047B3';
const BRAND_NAVY = '#0B2A66';
const STATUS_BAR_ICON = './assets/images/notification-icon.png';

const LOCATION_PURPOSE =
  'Crownline uses your location to show your position, record your flight and share it with ' +
  'your team, also while the screen is off.';
const MOTION_PURPOSE =
  'Crownline reads the barometer to show your altitude and your rate of climb or descent.';
const MICROPHONE_PURPOSE =
  'Crownline uses the microphone while you hold the talk button to speak to your team.';

const config: ExpoConfig = {
  name: 'Crownline',
  slug: 'crownline',
  scheme: 'crownline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Without it, a Focus mode silences the alarm notifications.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Without it, Android 12 and later may delay a scheduled gas alarm by minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_BLUE,
        dark: { backgroundColor: BRAND_NAVY },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        motionUsagePermission: MOTION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_BAR_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: true }],
    ['expo-notifications', { icon: STATUS_BAR_ICON, color: BRAND_BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
};

export default config;
