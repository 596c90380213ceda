import type { ViewportName } from '../support/viewports';
import type { ThemeName } from './themes';

/** Passed from the command to the Playwright workers, as JSON in `SCREENSHOT_REQUEST`. */
export interface CaptureRequest {
  readonly outputDirectory: string;
  readonly themes: readonly ThemeName[];
  readonly sizes: readonly ViewportName[];
}

export function readCaptureRequest(): CaptureRequest {
  const json = process.env.SCREENSHOT_REQUEST;
  if (!json) throw new Error('SCREENSHOT_REQUEST is unset; run "npm run screenshots".');
  return JSON.parse(json) as CaptureRequest;
}
