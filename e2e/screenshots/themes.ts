import type { Device } from '../support/client';

async function setTheme({ page }: Device, colorScheme: 'light' | 'dark', isOutdoor: boolean) {
  await page.evaluate((isOn) => window.setCrownlineOutdoorMode(isOn), isOutdoor);
  // react-native-web resubscribes on each render, and misses a change made during that render.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.emulateMedia({ colorScheme });
}

/** Each function switches the theme without leaving the screen. The last one stays in effect. */
export const THEME_SETTERS = {
  outdoor: (device: Device) => setTheme(device, 'light', true),
  dark: (device: Device) => setTheme(device, 'dark', false),
  light: (device: Device) => setTheme(device, 'light', false),
};

export type ThemeName = keyof typeof THEME_SETTERS;
