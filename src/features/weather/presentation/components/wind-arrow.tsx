import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Wind } from '../../domain/wind/wind';
import { getWindDirectionDeg } from '../weather-format';
import { ARROW_PATH, getSpeedColors } from '../wind-chart';

const GLYPH_SIZE = 24;
const CALM_DOT_RADIUS = 3;

interface WindGlyphProps {
  readonly wind: Wind;
  readonly x: number;
  readonly y: number;
  readonly size: number;
  /** Draws a bare arrow in this colour, in place of one on a disc in the speed's colour. */
  readonly color?: string;
}

/** An SVG arrow that points where the wind blows to, with true north up. */
export function WindGlyph({ wind, x, y, size, color }: WindGlyphProps) {
  const { fill, glyph } = getSpeedColors(wind.speedMps);
  const scale = size / GLYPH_SIZE;
  return (
    <G transform={`translate(${x} ${y}) rotate(${wind.fromDeg + 180}) scale(${scale})`}>
      {color === undefined && <Circle r={GLYPH_SIZE / 2} fill={fill} />}
      {getWindDirectionDeg(wind) === null ? (
        <Circle r={CALM_DOT_RADIUS} fill={color ?? glyph} />
      ) : (
        <Path d={ARROW_PATH} fill={color ?? glyph} />
      )}
    </G>
  );
}

export function WindArrow({ size, ...glyphProps }: Omit<WindGlyphProps, 'x' | 'y'>) {
  return (
    <Svg width={size} height={size}>
      <WindGlyph {...glyphProps} x={size / 2} y={size / 2} size={size} />
    </Svg>
  );
}
