import { scaleLinear } from 'd3-scale';
import { curveMonotoneY, line } from 'd3-shape';

import { getRampColor } from '@/core/theme/color-ramp';
import { fixedColors } from '@/core/theme/tokens';

import { computeWindProfile, type Forecast } from '../domain/forecast/forecast';
import { CHART_HEIGHTS_M, findWindAt } from '../domain/forecast/wind-levels';
import type { Wind } from '../domain/wind/wind';
import type { WeatherView } from './weather-view';

/** The speed at the light end of the colour ramp, 30 kt. */
export const RAMP_MAX_SPEED_MPS = 15.43;
/** Above this part of the ramp, a dark glyph has the better contrast. */
const DARK_GLYPH_FRACTION = 0.42;
const MIN_AXIS_SPEED_MPS = 5;
const TICK_COUNT = 3;

/** An arrow that points up, centred on the origin of a 24-point square. */
export const ARROW_PATH = 'M0 -8L6 7L0 3.5L-6 7Z';

export function getSpeedColors(speedMps: number): { fill: string; glyph: string } {
  const isLight = speedMps > DARK_GLYPH_FRACTION * RAMP_MAX_SPEED_MPS;
  return {
    fill: getRampColor(speedMps, 0, RAMP_MAX_SPEED_MPS),
    glyph: isLight ? fixedColors.ink : fixedColors.white,
  };
}

export interface WindLevel {
  readonly heightAglM: number;
  readonly altitudeMslM: number;
  readonly wind: Wind | null;
}

function listWindLevelsOf(forecast: Forecast, { timeMs, format }: WeatherView): WindLevel[] {
  const profile = computeWindProfile(forecast, timeMs);
  return CHART_HEIGHTS_M[format.units.altitude].map((heightAglM) => {
    const altitudeMslM = forecast.groundElevationMslM + heightAglM;
    return { heightAglM, altitudeMslM, wind: findWindAt(profile, altitudeMslM) };
  });
}

/** Returns the chart's rows, highest first. */
export function listWindLevels(view: WeatherView): WindLevel[] {
  return listWindLevelsOf(view.forecast, view);
}

export interface WindChartSize {
  readonly width: number;
  readonly rowHeight: number;
  /** Keeps markers inside the plot at both ends. */
  readonly inset: number;
}

export interface WindMarker {
  readonly x: number;
  readonly y: number;
  readonly wind: Wind;
}

/** Lays out speed against the rows of `listWindLevels`, for the screen and for the briefing. */
export function layoutWindChart(
  view: WeatherView,
  measured: readonly (Wind | null)[],
  { width, rowHeight, inset }: WindChartSize
) {
  const listWinds = (forecast: Forecast) =>
    listWindLevelsOf(forecast, view).map(({ wind }) => wind);
  const winds = listWinds(view.forecast);
  const otherWinds = view.otherForecasts.map(listWinds);
  const convertSpeed = (speedMps: number) => view.format.convertForDisplay('speed', speedMps);
  const speedsMps = [winds, measured, ...otherWinds].flat().map((wind) => wind?.speedMps ?? 0);
  const scale = scaleLinear()
    .domain([0, convertSpeed(Math.max(MIN_AXIS_SPEED_MPS, ...speedsMps))])
    .range([inset, width - inset]);

  const listMarkers = (rows: readonly (Wind | null)[]): WindMarker[] =>
    rows.flatMap((wind, index) =>
      wind ? [{ wind, x: scale(convertSpeed(wind.speedMps)), y: (index + 0.5) * rowHeight }] : []
    );
  const drawCurve = line<WindMarker>(
    ({ x }) => x,
    ({ y }) => y
  ).curve(curveMonotoneY);

  const markers = listMarkers(winds);
  const path = drawCurve(markers) ?? '';
  return {
    height: winds.length * rowHeight,
    ticks: scale.ticks(TICK_COUNT).map((speed) => ({ label: String(speed), x: scale(speed) })),
    markers,
    path,
    areaPath: markers[0] ? `${path}H${inset}V${markers[0].y}Z` : '',
    otherPaths: otherWinds.map((rows) => drawCurve(listMarkers(rows)) ?? ''),
    measuredMarkers: listMarkers(measured),
  };
}
