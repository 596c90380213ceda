// Checks what can be checked of the phone apps without a native toolchain: the JavaScript bundles
// and the native projects that prebuild generates.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkBundles } from './native-bundles';
import { checkNativeProjects } from './native-projects';
import { runMain } from './run-main';

runMain(async () => {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'crownline-native-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'prebuild'));
    await checkBundles(path.join(temporaryDirectory, 'export'));
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
});
