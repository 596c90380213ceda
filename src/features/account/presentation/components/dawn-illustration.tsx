import { formatHex, interpolate, samples } from 'culori';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { fixedColors, spacing } from '@/core/theme/tokens';

const ENVELOPE_PATH =
  'M0-34C15-34 26-23 26-9 26 4 14 12 6.4 21H-6.4C-14 12-26 4-26-9-26-23-15-34 0-34Z';
const BASKET_PATH =
  'M-5.6 22H5.6L4.3 25H-4.3ZM-4 25h1l.4 4h-1zM3 25h1l-.4 4h-1zM-5.2 29H5.2L4.5 35.5H-4.5Z';
const RIDGE_PATHS = [
  'M0 262l38-22 26 12 44-30 36 26 30-12 42 24 48-34 34 20 30-14 62 32v76H0z',
  'M0 286c50-22 96-20 150-6s100 4 140-8 74-4 100 6v62H0z',
  'M0 300c70-6 110 16 190 12s130-22 200-14v42H0z',
];

const RIDGE_COLORS = samples(RIDGE_PATHS.length).map((fraction) =>
  formatHex(interpolate([fixedColors.paleSky, fixedColors.nightSky])(fraction))
);

const VIEW_BOX_WIDTH = 390;
const VIEW_BOX_BOTTOM = 340;
/** The distance from a balloon's origin to its crown at `scale` 1. */
const CROWN_OFFSET = 34;

interface BalloonProps {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

const DISTANT_BALLOONS = [
  { x: 112, y: 160, scale: 0.8 },
  { x: 52, y: 204, scale: 0.4 },
];
const BANNER_BALLOONS = [{ x: 290, y: 182, scale: 1.35 }, ...DISTANT_BALLOONS];
/** In descending size; the first that fits is drawn. */
const NEAR_BALLOONS = [
  { x: 282, y: 108, scale: 2.3 },
  { x: 290, y: 182, scale: 1.35 },
  { x: 300, y: 206, scale: 0.7 },
];

/** Returns the balloons whose crowns lie below `topY`, the status bar's edge in view box units. */
function listUncroppedBalloons(topY: number): BalloonProps[] {
  const isUncropped = ({ y, scale }: BalloonProps) => y - CROWN_OFFSET * scale > topY;
  return [
    ...NEAR_BALLOONS.filter(isUncropped).slice(0, 1),
    ...DISTANT_BALLOONS.filter(isUncropped),
  ];
}

function Balloon({ x, y, scale }: BalloonProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={ENVELOPE_PATH} fill={fixedColors.haze} />
      <Path d={ENVELOPE_PATH} fill={fixedColors.fabric} transform="scale(0.72 1)" />
      <Path d={ENVELOPE_PATH} fill={fixedColors.dawn} transform="scale(0.3 1)" />
      <Path d={BASKET_PATH} fill={fixedColors.fabric} />
    </G>
  );
}

/** Balloons over hills at sunrise. Fills its parent, cropped from the top; a banner is wide and low. */
export function DawnIllustration({ isBanner = false }: { readonly isBanner?: boolean }) {
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const [topY, setTopY] = useState(VIEW_BOX_BOTTOM);
  const balloons = isBanner ? BANNER_BALLOONS : listUncroppedBalloons(topY);
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setTopY(VIEW_BOX_BOTTOM - ((layout.height - topInset) * VIEW_BOX_WIDTH) / layout.width)
      }
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={isBanner ? '0 120 390 170' : '0 -260 390 600'}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="dawn-sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={fixedColors.nightSky} />
            <Stop offset="0.52" stopColor={fixedColors.sky} />
            <Stop offset="0.72" stopColor={fixedColors.paleSky} />
            <Stop offset="0.85" stopColor={fixedColors.haze} />
          </LinearGradient>
        </Defs>
        <Rect y="-260" width="390" height="600" fill="url(#dawn-sky)" />
        <Circle cx="178" cy="250" r="46" fill={fixedColors.dawn} opacity={0.25} />
        <Circle cx="178" cy="250" r="28" fill={fixedColors.dawn} />
        {RIDGE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={RIDGE_COLORS[index]} />
        ))}
        {balloons.map((balloon) => (
          <Balloon key={balloon.x} {...balloon} />
        ))}
      </Svg>
    </View>
  );
}
