import type { Device } from '../support/client';

/** Each function switches the running app to its theme without leaving the current screen. */
export const THEME_SETTERS = {
  light: (device: Device) => device.page.emulateMedia({ colorScheme: 'light' }),
  dark: (device: Device) => device.page.emulateMedia({ colorScheme: 'dark' }),
};

export type ThemeName = keyof typeof THEME_SETTERS;
