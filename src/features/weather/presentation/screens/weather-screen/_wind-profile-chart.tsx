import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { fonts, spacing } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';

import type { Wind } from '../../../domain/wind/wind';
import { describeWind, formatHeight, getWindDirectionDeg } from '../../weather-format';
import type { WeatherView } from '../../weather-view';
import type { WindLevel } from '../../wind-chart';
import { ROW_HEIGHT, WindPlot } from './_wind-plot';

const HEIGHT_COLUMN_WIDTH = 66;
const WIND_COLUMN_WIDTH = 72;
/** The rows share their height with the plot, so their text scales only a little. */
const MAX_FONT_SCALE = 1.1;

interface WindProfileChartProps {
  readonly view: WeatherView;
  readonly levels: readonly WindLevel[];
  /** One entry per level. */
  readonly measured: readonly (Wind | null)[];
}

export function WindProfileChart({ view, levels, measured }: WindProfileChartProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { format } = view;
  const hasMeasured = measured.some((wind) => wind !== null);
  const plotWidth = width - HEIGHT_COLUMN_WIDTH - WIND_COLUMN_WIDTH * (hasMeasured ? 2 : 1);

  function describeLevel({ heightAglM, wind }: WindLevel, measuredWind: Wind | null): string {
    const forecast = `${formatHeight(format, heightAglM)}: ${describeWind(format, wind, 'spoken')}`;
    if (!measuredWind) return forecast;
    return `${forecast}. ${t('weather.chart.measured')}: ${describeWind(format, measuredWind, 'spoken')}`;
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Row aria-hidden align="flex-end" style={styles.header}>
        <View style={styles.heights}>
          <Caption isStrong text={t('weather.chart.aboveGround')} />
          <Caption text={t('weather.chart.aboveSea')} />
        </View>
        <WindHeading title={t('weather.chart.model')} format={format} />
        {hasMeasured && <WindHeading title={t('weather.chart.measured')} format={format} />}
      </Row>
      <View style={styles.body}>
        {levels.map((level, index) => (
          <Row
            key={level.heightAglM}
            accessible
            role="group"
            aria-label={describeLevel(level, measured[index] ?? null)}
            style={styles.row}
          >
            <View style={styles.heights}>
              <Caption isStrong text={formatHeight(format, level.heightAglM)} />
              <Caption text={format.altitude(level.altitudeMslM).value} />
            </View>
            <WindValues wind={level.wind} format={format} />
            {hasMeasured && <WindValues wind={measured[index] ?? null} format={format} />}
          </Row>
        ))}
        <View aria-hidden style={styles.plot}>
          {plotWidth > 0 && <WindPlot view={view} measured={measured} width={plotWidth} />}
        </View>
      </View>
    </View>
  );
}

function Caption({ text, isStrong }: { readonly text: string; readonly isStrong?: boolean }) {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      color={isStrong ? 'text' : 'secondary'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={!isStrong && styles.weakCaption}
    >
      {text}
    </AppText>
  );
}

function WindHeading({ title, format }: { readonly title: string; readonly format: Formatter }) {
  return (
    <View style={useStyles().heading}>
      <Caption isStrong text={title} />
      <Caption
        text={t('weather.chart.columns', {
          north: format.bearing(null).unit,
          speed: format.getSymbol('speed'),
        })}
      />
    </View>
  );
}

function WindValues({ wind, format }: { readonly wind: Wind | null; readonly format: Formatter }) {
  const styles = useStyles();
  const directionDeg = getWindDirectionDeg(wind);
  const textProps = { align: 'right', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Row justify="flex-end" style={styles.values}>
      <AppText {...textProps} variant="footnote" color="secondary" style={styles.figures}>
        {directionDeg === null ? '' : `${format.bearing(directionDeg).value}°`}
      </AppText>
      <AppText {...textProps} variant="label" style={[styles.figures, styles.speed]}>
        {format.speed(wind?.speedMps ?? null).value}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingBottom: spacing.xs },
  heading: { width: WIND_COLUMN_WIDTH, alignItems: 'flex-end' },
  body: { paddingBottom: spacing.xl },
  row: { height: ROW_HEIGHT, borderTopWidth: spacing.hairline, borderTopColor: colors.fill },
  heights: { flex: 1 },
  weakCaption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 13 },
  values: { width: WIND_COLUMN_WIDTH },
  figures: { fontVariant: ['tabular-nums'] },
  speed: { minWidth: 26 },
  plot: { position: 'absolute', top: 0, left: HEIGHT_COLUMN_WIDTH, pointerEvents: 'none' },
}));
