import { wcagContrast } from 'culori';

import { darkOutdoorPalette, darkPalette, lightOutdoorPalette, lightPalette } from './palettes';
import { fixedColors, hues } from './tokens';

const palettes = { lightPalette, darkPalette, lightOutdoorPalette, darkOutdoorPalette };
const tones = ['accent', 'success', 'caution', 'danger'] as const;

describe.each(Object.entries(palettes))('%s', (_name, palette) => {
  it.each(['text', 'secondary', ...tones] as const)('shows %s on a surface at 7:1', (color) => {
    expect(wcagContrast(palette[color], palette.surface)).toBeGreaterThanOrEqual(7);
  });

  it.each(tones)('shows %s on its soft fill at 4.5:1', (tone) => {
    expect(wcagContrast(palette[tone], palette[`${tone}Soft`])).toBeGreaterThanOrEqual(4.5);
  });

  it('shows a placeholder on a surface at 4.5:1', () => {
    expect(wcagContrast(palette.placeholder, palette.surface)).toBeGreaterThanOrEqual(4.5);
  });

  it('shows the label of a primary button at 7:1', () => {
    expect(wcagContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(7);
  });
});

it.each(Object.entries(hues))('shows a white glyph on %s at 4.5:1', (_name, hue) => {
  expect(wcagContrast(fixedColors.white, hue)).toBeGreaterThanOrEqual(4.5);
});
