import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { fixedColors, radii, spacing } from '@/core/theme/tokens';

import { findForecastHour } from '../../../domain/forecast/forecast';
import { describeWind, formatDayTime, getWindDirectionDeg } from '../../weather-format';
import type { WeatherView } from '../../weather-view';
import { listWindLevels } from '../../wind-chart';
import { DriftRose } from './_drift-rose';

/** The drift rose has a fixed width, which leaves the text half of the card. */
const MAX_FONT_SCALE = 1.2;

/** The surface wind at the chosen time, beside the directions that each height would fly. */
export function SurfaceCard({ view }: { readonly view: WeatherView }) {
  const { forecast, format, timeMs, nowMs } = view;
  const levels = listWindLevels(view);
  const wind = levels[levels.length - 1]?.wind ?? null;
  const speed = format.speed(wind?.speedMps ?? null);
  const directionDeg = getWindDirectionDeg(wind);
  const gust = format.speed(findForecastHour(forecast, timeMs)?.gustMps ?? null);

  return (
    <View style={styles.card}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="surface-sky" x1="1" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fixedColors.ink} />
            <Stop offset="0.45" stopColor={fixedColors.nightSky} />
            <Stop offset="1" stopColor={fixedColors.sky} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#surface-sky)" />
      </Svg>
      <Row gap="sm" style={styles.content}>
        <Column grow gap="xxs">
          <AppText variant="tag" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.time}>
            {timeMs === nowMs ? t('weather.now') : formatDayTime(timeMs)}
          </AppText>
          <AppText variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {t('weather.wind.surface')}
          </AppText>
          <AppText
            variant="instrumentLarge"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {speed.value}
            <AppText
              variant="headline"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.text}
            >{` ${speed.unit}`}</AppText>
          </AppText>
          <AppText variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {directionDeg === null
              ? describeWind(format, wind, 'text')
              : t('weather.wind.from', { direction: format.bearing(directionDeg).text })}
          </AppText>
          <AppText variant="detail" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {t('weather.wind.gusts', { speed: gust.text })}
          </AppText>
        </Column>
        <DriftRose levels={levels} format={format} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel, overflow: 'hidden', backgroundColor: fixedColors.nightSky },
  content: { paddingLeft: spacing.xl, paddingRight: spacing.md, paddingVertical: spacing.md },
  time: { color: fixedColors.haze },
  text: { color: fixedColors.white },
});
