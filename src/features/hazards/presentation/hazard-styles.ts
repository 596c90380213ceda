import type { Airspace } from '../domain/airspace';

export interface AreaStyle {
  /** `#RRGGBB`, for the light and the dark map. */
  readonly colors: { readonly light: string; readonly dark: string };
  readonly lineWidth: number;
  readonly isDashed: boolean;
  /** The translucent band along the boundary, as charts print it; 0 for none. */
  readonly bandWidth: number;
  readonly fillOpacity: number;
}

const BLUE = { light: '#1259CC', dark: '#7FB0FF' };

/** In the order of the legend, which is also the order of importance on a crowded map. */
export const AREA_STYLES = {
  restricted: {
    colors: { light: '#C4122B', dark: '#FF7B88' },
    lineWidth: 2,
    isDashed: false,
    bandWidth: 9,
    fillOpacity: 0.14,
  },
  danger: {
    colors: { light: '#C2500A', dark: '#FFA566' },
    lineWidth: 2,
    isDashed: true,
    bandWidth: 9,
    fillOpacity: 0.1,
  },
  controlZone: { colors: BLUE, lineWidth: 2.5, isDashed: true, bandWidth: 0, fillOpacity: 0.14 },
  classAB: {
    colors: { light: '#0B2A66', dark: '#C3D4F7' },
    lineWidth: 2.5,
    isDashed: false,
    bandWidth: 10,
    fillOpacity: 0.03,
  },
  classC: {
    colors: { light: '#0B7355', dark: '#5FD6AE' },
    lineWidth: 2,
    isDashed: false,
    bandWidth: 10,
    fillOpacity: 0.03,
  },
  classD: { colors: BLUE, lineWidth: 2, isDashed: false, bandWidth: 10, fillOpacity: 0.03 },
  mandatoryZone: {
    colors: { light: '#6A3BB5', dark: '#C0A3F5' },
    lineWidth: 2,
    isDashed: true,
    bandWidth: 0,
    fillOpacity: 0.05,
  },
  classE: {
    colors: { light: '#B3246B', dark: '#F591C0' },
    lineWidth: 1,
    isDashed: false,
    bandWidth: 12,
    fillOpacity: 0,
  },
  other: {
    colors: { light: '#556074', dark: '#AAB4C6' },
    lineWidth: 1.5,
    isDashed: true,
    bandWidth: 0,
    fillOpacity: 0,
  },
  sensitiveArea: {
    colors: { light: '#8A5A00', dark: '#FFD75E' },
    lineWidth: 2,
    isDashed: false,
    bandWidth: 0,
    fillOpacity: 0.24,
  },
} as const satisfies Record<string, AreaStyle>;

export type AreaStyleName = keyof typeof AREA_STYLES;
export const AREA_STYLE_NAMES = Object.keys(AREA_STYLES) as AreaStyleName[];
export const BAND_OPACITY = 0.2;
export const OBSTACLE_COLOR = '#C4122B';

const STYLE_BY_TYPE: Partial<Record<Airspace['type'], AreaStyleName>> = {
  restricted: 'restricted',
  prohibited: 'restricted',
  danger: 'danger',
  ctr: 'controlZone',
  tmz: 'mandatoryZone',
  rmz: 'mandatoryZone',
};
const STYLE_BY_CLASS: Partial<Record<Airspace['class'], AreaStyleName>> = {
  A: 'classAB',
  B: 'classAB',
  C: 'classC',
  D: 'classD',
  E: 'classE',
};

export function getAirspaceStyleName(airspace: Airspace): AreaStyleName {
  return STYLE_BY_TYPE[airspace.type] ?? STYLE_BY_CLASS[airspace.class] ?? 'other';
}

export function getAreaColor(name: AreaStyleName, isDark: boolean): string {
  return AREA_STYLES[name].colors[isDark ? 'dark' : 'light'];
}

export function addOpacity(hexColor: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
  return `rgba(${channels.join(', ')}, ${opacity})`;
}
