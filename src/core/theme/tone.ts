import type { Palette } from './palettes';

export type Tone = 'neutral' | 'accent' | 'success' | 'caution' | 'danger';

/** Returns a text colour and the soft fill that it is legible on. */
export function getToneColors(colors: Palette, tone: Tone): { text: string; fill: string } {
  if (tone === 'neutral') return { text: colors.secondary, fill: colors.fill };
  return { text: colors[tone], fill: colors[`${tone}Soft`] };
}
