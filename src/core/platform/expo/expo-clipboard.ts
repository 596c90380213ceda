import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../clipboard';
import { callNative } from './native-call';

export function createExpoClipboard(): ClipboardService {
  return {
    readText: () => callNative('unexpected', 'reading the clipboard', () => getStringAsync()),
    writeText: (text) =>
      callNative('unexpected', 'writing the clipboard', async () => {
        await setStringAsync(text);
      }),
  };
}
