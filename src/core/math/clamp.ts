/** Limits `value` to the range from `min` to `max`. `min` applies if it exceeds `max`. */
export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
