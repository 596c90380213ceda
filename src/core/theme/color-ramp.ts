import { formatHex, formatRgb, interpolate, rgb, samples } from 'culori';

import { clamp } from '@/core/math/clamp';

/** Lightness rises steadily, and red and amber are left to warnings. */
const RAMP_STOPS = ['#3D1D8F', '#2553C9', '#0A8FBD', '#1DBF9A', '#86DF6B', '#E2F675'];
const RAMP_STEP_COUNT = 32;

const interpolateRamp = interpolate(RAMP_STOPS, 'oklab');

/** The scale for altitude and speed, low to high, shared by map lines, rows and legends. */
export const rampColors: readonly string[] = samples(RAMP_STEP_COUNT).map((fraction) =>
  formatHex(interpolateRamp(fraction))
);

/** Returns the ramp colour of `value`; values outside `min` to `max` take the end colours. */
export function getRampColor(value: number, min: number, max: number): string {
  const fraction = max > min ? clamp((value - min) / (max - min), 0, 1) : 0;
  return rampColors[Math.round(fraction * (RAMP_STEP_COUNT - 1))]!;
}

export function applyOpacity(color: string, opacity: number): string {
  return formatRgb({ ...rgb(color)!, alpha: opacity });
}
