import { okAsync } from 'neverthrow';

import type { PlatformServices } from '@/core/platform/platform-services';

import type { DeviceOutputs } from './device-outputs';

type OutputServices = Pick<
  PlatformServices,
  'clipboard' | 'brightness' | 'speech' | 'haptics' | 'alarmSound' | 'keepAwake' | 'links'
>;

/** The services whose only effect is to record their calls in `outputs`. */
export function createFakeOutputServices(outputs: DeviceOutputs): OutputServices {
  function openUrl(url: string) {
    outputs.openedUrls.push(url);
    return okAsync();
  }

  function setBrightnessLevel(level: number | null) {
    outputs.brightnessLevel = level;
    return okAsync();
  }

  return {
    clipboard: {
      readText: () => okAsync(outputs.clipboardText),
      writeText: (text) => {
        outputs.clipboardText = text;
        return okAsync();
      },
    },
    brightness: { setLevel: setBrightnessLevel, restore: () => setBrightnessLevel(null) },
    speech: { speak: (text) => outputs.spokenTexts.push(text), stop: () => undefined },
    haptics: { vibrate: (pattern) => outputs.vibrations.push(pattern) },
    alarmSound: {
      play: (tone) => {
        outputs.alarmTones.push(tone);
        return okAsync();
      },
      stop: () => undefined,
    },
    keepAwake: {
      activate: (tag) => {
        outputs.keepAwakeTags = [...new Set([...outputs.keepAwakeTags, tag])];
      },
      deactivate: (tag) => {
        outputs.keepAwakeTags = outputs.keepAwakeTags.filter((activeTag) => activeTag !== tag);
      },
    },
    links: {
      openBrowser: openUrl,
      openSystemSettings: () => openUrl('app-settings:'),
      openMaps: ({ lat, lon }) => openUrl(`geo:${lat},${lon}`),
    },
  };
}
