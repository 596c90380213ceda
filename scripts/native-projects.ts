import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpoCommand } from './expo-cli';
import { resolveProjectPath } from './project-root';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json'];

const IOS_BACKGROUND_MODES = ['audio', 'location'];
const IOS_PURPOSE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const UNUSED_ANDROID_PERMISSIONS = ['ACCESS_BACKGROUND_LOCATION', 'WRITE_SETTINGS'];

function checkInfoPlist(plistPath: string): void {
  const info = plist.parse(fs.readFileSync(plistPath, 'utf8'));
  for (const mode of IOS_BACKGROUND_MODES) {
    assert(info.UIBackgroundModes.includes(mode), `UIBackgroundModes lacks "${mode}"`);
  }
  for (const key of IOS_PURPOSE_KEYS) {
    assert.match(info[key] ?? '', /^Crownline /, `${key} must have the app's own purpose text`);
  }
  console.log(`ios: background modes ${info.UIBackgroundModes.join(', ')}`);
}

async function checkAndroidManifest(manifestPath: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = (manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  for (const permission of ANDROID_PERMISSIONS) {
    assert(permissions.includes(permission), `AndroidManifest.xml lacks ${permission}`);
  }
  for (const permission of UNUSED_ANDROID_PERMISSIONS) {
    assert(!permissions.includes(permission), `AndroidManifest.xml requests ${permission}`);
  }
  console.log(`android: permissions ${permissions.join(', ')}`);
}

/** Prebuilds in `projectDirectory` and asserts the permissions and background modes written. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(resolveProjectPath(input), path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(resolveProjectPath('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpoCommand(projectDirectory, ['prebuild', '--no-install']);

  checkInfoPlist(path.join(projectDirectory, 'ios/Crownline/Info.plist'));
  await checkAndroidManifest(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml')
  );
}
