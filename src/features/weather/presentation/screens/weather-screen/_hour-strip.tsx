import { format as formatDate } from 'date-fns/format';
import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { formatTime } from '@/core/units/time-format';

import { computeWindProfile } from '../../../domain/forecast/forecast';
import { findWindAt, SURFACE_HEIGHT_M } from '../../../domain/forecast/wind-levels';
import { WindArrow } from '../../components/wind-arrow';
import { useWeatherSelection } from '../../weather-context';
import { describeWind, formatDayTime } from '../../weather-format';
import type { WeatherView } from '../../weather-view';

const HOUR_WIDTH = 54;
/** The hours that stay visible before the chosen one. */
const LEADING_HOUR_COUNT = 2;

/** Chooses the forecast hour, and shows each hour's surface wind. */
export function HourStrip({ view }: { readonly view: WeatherView }) {
  const styles = useStyles();
  const list = useRef<FlatList<number>>(null);
  const hoursMs = view.forecast.hours.map(({ validAtMs }) => validAtMs);
  const timesMs = [view.nowMs, ...hoursMs.filter((hourMs) => hourMs > view.nowMs)];
  const selectedIndex = timesMs.indexOf(view.timeMs);

  useEffect(() => {
    const offset = Math.max(0, selectedIndex - LEADING_HOUR_COUNT) * HOUR_WIDTH;
    list.current?.scrollToOffset({ offset });
  }, [selectedIndex]);

  return (
    <View style={styles.card}>
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        aria-label={t('weather.hour')}
        showsHorizontalScrollIndicator={false}
        data={timesMs}
        keyExtractor={(timeMs, index) => (index === 0 ? 'now' : String(timeMs))}
        getItemLayout={(_, index) => ({ index, length: HOUR_WIDTH, offset: index * HOUR_WIDTH })}
        renderItem={({ item }) => <HourButton view={view} timeMs={item} />}
      />
    </View>
  );
}

function HourButton({ view, timeMs }: { readonly view: WeatherView; readonly timeMs: number }) {
  const styles = useStyles();
  const selectHour = useWeatherSelection((selection) => selection.selectHour);
  const { forecast, format } = view;
  const isNow = timeMs === view.nowMs;
  const isSelected = timeMs === view.timeMs;
  const wind = findWindAt(
    computeWindProfile(forecast, timeMs),
    forecast.groundElevationMslM + SURFACE_HEIGHT_M
  );
  const name = isNow ? t('weather.now') : formatDayTime(timeMs);
  const textProps = { maxFontSizeMultiplier: 1.15, color: isSelected ? 'accent' : 'text' } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}: ${describeWind(format, wind, 'spoken')}`}
      onPress={() => selectHour(isNow ? null : timeMs)}
      style={[styles.hour, isSelected && styles.selected]}
    >
      <View>
        <AppText
          {...textProps}
          variant="caption"
          color="secondary"
          align="center"
          style={styles.day}
        >
          {formatDate(timeMs, 'EEE')}
        </AppText>
        <AppText {...textProps} variant="tag" align="center">
          {isNow ? name : formatTime(timeMs)}
        </AppText>
      </View>
      <View style={styles.arrow}>{wind && <WindArrow wind={wind} size={sizes.iconLarge} />}</View>
      <AppText {...textProps} variant="tag">
        {format.speed(wind?.speedMps ?? null).value}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.xs, borderRadius: radii.panel, backgroundColor: colors.surface },
  hour: {
    width: HOUR_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel - spacing.xs,
  },
  selected: { backgroundColor: colors.accentSoft },
  day: { fontSize: 11, lineHeight: 13 },
  arrow: { height: sizes.iconLarge },
}));
