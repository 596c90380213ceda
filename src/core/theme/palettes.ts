export const lightPalette = {
  background: '#F1F3F7',
  surface: '#FFFFFF',
  /** Laid over the blur of a floating panel. */
  glassTint: 'rgba(255, 255, 255, 0.74)',
  fill: 'rgba(11, 18, 32, 0.06)',
  divider: 'rgba(11, 18, 32, 0.1)',
  outline: '#7C8494',
  instrumentBorder: '#0B1220',
  scrim: 'rgba(11, 18, 32, 0.36)',
  text: '#0B1220',
  secondary: '#48484A',
  /** Outdoor palettes keep it, so that a field's default never looks like an entered value. */
  placeholder: '#667085',
  accent: '#0047B3',
  onAccent: '#FFFFFF',
  accentSoft: '#D9E5FA',
  success: '#0A5F2C',
  successSoft: '#DFF3E5',
  caution: '#664600',
  cautionSoft: '#FFF1BF',
  danger: '#B00014',
  dangerSoft: '#FDE7E9',
  shadow: '0px 1px 2px rgba(0, 0, 0, 0.08), 0px 10px 28px rgba(0, 0, 0, 0.08)',
};

export type Palette = Readonly<typeof lightPalette>;

export const darkPalette: Palette = {
  background: '#090D15',
  surface: '#161C29',
  glassTint: 'rgba(22, 28, 41, 0.8)',
  fill: 'rgba(255, 255, 255, 0.09)',
  divider: 'rgba(255, 255, 255, 0.12)',
  outline: '#78839A',
  instrumentBorder: '#5C6880',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F4F6FA',
  secondary: '#B6BECC',
  placeholder: '#8B95A9',
  accent: '#8FBBFF',
  onAccent: '#04142E',
  accentSoft: '#172B4D',
  success: '#7EDC9D',
  successSoft: '#12301E',
  caution: '#FFD75E',
  cautionSoft: '#382D08',
  danger: '#FF9AA2',
  dangerSoft: '#41141A',
  shadow: '0px 1px 2px rgba(0, 0, 0, 0.4), 0px 10px 28px rgba(0, 0, 0, 0.3)',
};

/** Outdoor mode dims the screen; these palettes make up for it with full contrast and no blur. */
export const lightOutdoorPalette: Palette = {
  ...lightPalette,
  background: '#E6E9EF',
  glassTint: '#FFFFFF',
  fill: 'rgba(0, 0, 0, 0.11)',
  divider: 'rgba(0, 0, 0, 0.4)',
  outline: '#000000',
  instrumentBorder: '#000000',
  text: '#000000',
  secondary: '#16161A',
  accent: '#00307A',
  accentSoft: '#C9DAF8',
  danger: '#8A0010',
};

export const darkOutdoorPalette: Palette = {
  ...darkPalette,
  background: '#000000',
  surface: '#10141D',
  glassTint: '#10141D',
  fill: 'rgba(255, 255, 255, 0.16)',
  divider: 'rgba(255, 255, 255, 0.4)',
  outline: '#FFFFFF',
  instrumentBorder: '#FFFFFF',
  text: '#FFFFFF',
  secondary: '#EDF0F5',
  accent: '#BBD6FF',
};
