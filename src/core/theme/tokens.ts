import type { TextStyle } from 'react-native';

export const spacing = {
  hairline: 1,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  /** The distance of floating panels and cards from the screen edge. */
  gutter: 14,
  lg: 16,
  xl: 18,
  xxl: 24,
  section: 44,
} as const;

export const radii = { button: 8, control: 12, panel: 18, sheet: 30, round: 999 } as const;

export const sizes = {
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconFlight: 28,
  /** The smallest touch target on the ground. */
  target: 44,
  control: 52,
  /** The smallest touch target for a gloved hand. */
  flightTarget: 64,
  talkTarget: 88,
  row: 64,
  tallRow: 76,
  tabBar: 58,
  progressBar: 8,
  instrumentBorder: 1.5,
  dialogWidth: 320,
  panelMaxWidth: 400,
  contentMaxWidth: 640,
  wideBreakpoint: 900,
} as const;

export const motion = {
  pressedOpacity: 0.6,
  disabledOpacity: 0.4,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  figure: {
    ...tabularFigures,
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.5,
  },
  instrument: {
    ...tabularFigures,
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 32,
    letterSpacing: -0.8,
  },
  instrumentLarge: {
    ...tabularFigures,
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 48,
    letterSpacing: -1.5,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Solid fills that hold a white glyph in either theme: icon discs, markers and chart series. */
export const hues = {
  blue: '#1259CC',
  teal: '#00757F',
  green: '#1B7A3D',
  orange: '#C2500A',
  purple: '#6A3BB5',
  pink: '#B3246B',
  red: '#B00014',
  slate: '#556074',
} as const;

/** Colours that are the same in every theme. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#0B1220',
  warningFill: '#B00014',
  cautionFill: '#FFC400',
  nightSky: '#0B2A66',
  sky: '#0047B3',
  paleSky: '#7C9BD9',
  dawn: '#FF7A1A',
  haze: '#FFD9B0',
  fabric: '#FFF6EA',
} as const;
