import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { Figure } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { fixedColors } from '@/core/theme/tokens';
import { DAY_MS, formatDay } from '@/core/units/time-format';

import { computeSunTimes, type SunTimes } from '../../../domain/forecast/sun-times';
import { listSunEvents, type WeatherView } from '../../weather-view';

const ARC_HEIGHT = 84;
const SUN_RADIUS = 7;
const HALO_RADIUS = 13;
const SEGMENT_COUNT = 48;

export function SunSection({ view }: { readonly view: WeatherView }) {
  const sun = computeSunTimes(view.position, view.timeMs);
  return (
    <Section title={t('weather.sun.title', { day: formatDay(sun.noonMs) })}>
      <Card>
        {sun.sunriseMs === null ? (
          <AppText>{t(sun.isAlwaysUp ? 'weather.sun.alwaysUp' : 'weather.sun.alwaysDown')}</AppText>
        ) : (
          <SunArc sun={sun} sunriseMs={sun.sunriseMs} timeMs={view.timeMs} />
        )}
        <Row wrap gap="xs" justify="space-between">
          {listSunEvents(sun).map(({ label, value }) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

interface SunArcProps {
  readonly sun: SunTimes;
  readonly sunriseMs: number;
  readonly timeMs: number;
}

/** The sun's height from one solar midnight to the next. */
function SunArc({ sun, sunriseMs, timeMs }: SunArcProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function projectTime(pointMs: number) {
    const dayFraction = (pointMs - sun.noonMs) / DAY_MS;
    return {
      x: width / 2 + dayFraction * (width - 2 * HALO_RADIUS),
      y: ARC_HEIGHT / 2 - Math.cos(2 * Math.PI * dayFraction) * (ARC_HEIGHT / 2 - HALO_RADIUS),
    };
  }

  function drawArc(halfSpanMs: number): string {
    const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      projectTime(sun.noonMs + halfSpanMs * ((2 * index) / SEGMENT_COUNT - 1))
    );
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  }

  const horizonY = projectTime(sunriseMs).y;
  const daylightPath = drawArc(sun.noonMs - sunriseMs);
  const { x, y } = projectTime(timeMs);
  const sunColor = y <= horizonY ? fixedColors.dawn : colors.outline;
  return (
    <View
      aria-hidden
      style={{ height: ARC_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={ARC_HEIGHT}>
        <Defs>
          <LinearGradient id="daylight" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fixedColors.dawn} stopOpacity={0.35} />
            <Stop offset="1" stopColor={fixedColors.dawn} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path d={drawArc(DAY_MS / 2)} fill="none" stroke={colors.outline} strokeDasharray="2 4" />
        <Line x2={width} y1={horizonY} y2={horizonY} stroke={colors.divider} strokeWidth={1.5} />
        <Path d={daylightPath} fill="url(#daylight)" stroke={fixedColors.dawn} strokeWidth={2.5} />
        <Circle cx={x} cy={y} r={HALO_RADIUS} fill={sunColor} fillOpacity={0.22} />
        <Circle
          cx={x}
          cy={y}
          r={SUN_RADIUS}
          fill={sunColor}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
