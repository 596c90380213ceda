import { type Html, html } from '@/core/documents/html';
import { t } from '@/core/i18n/translate';
import { lightPalette as colors } from '@/core/theme/palettes';

import { formatHeight, getModelName, getWindDirectionDeg } from '../weather-format';
import { describeWindReference, type WeatherView } from '../weather-view';
import {
  ARROW_PATH,
  getSpeedColors,
  layoutWindChart,
  listWindLevels,
  type WindMarker,
} from '../wind-chart';

/** In CSS pixels. The chart's rows line up with the table's, header included. */
const ROW_HEIGHT = 25;
const CHART_WIDTH = 300;
const MARKER_SCALE = 0.8;

function renderMarker({ x, y, wind }: WindMarker): Html {
  const { fill, glyph } = getSpeedColors(wind.speedMps);
  const hasDirection = getWindDirectionDeg(wind) !== null;
  return html`<g
    transform="translate(${x} ${y}) rotate(${wind.fromDeg + 180}) scale(${MARKER_SCALE})"
  >
    <circle r="12" fill="${fill}" />
    ${hasDirection ? html`<path d="${ARROW_PATH}" fill="${glyph}" />` : null}
  </g>`;
}

function renderChart(view: WeatherView): Html {
  const chart = layoutWindChart(view, [], { width: CHART_WIDTH, rowHeight: ROW_HEIGHT, inset: 18 });
  const unit = view.format.getSymbol('speed');
  const grid = chart.ticks.map(
    ({ label, x }) =>
      html`<line x1="${x}" x2="${x}" y2="${chart.height}" stroke="${colors.divider}" />
        <text x="${x}" y="-8" text-anchor="middle" font-size="11">${label} ${unit}</text>`
  );
  const otherModels = chart.otherPaths.map(
    (path) => html`<path d="${path}" fill="none" stroke="${colors.outline}" stroke-width="0.7" />`
  );
  return html`<svg width="${CHART_WIDTH}" height="${chart.height + ROW_HEIGHT}">
    <g transform="translate(0 ${ROW_HEIGHT})">
      <path d="${chart.areaPath}" fill="${colors.accentSoft}" />
      ${grid} ${otherModels}
      <path d="${chart.path}" fill="none" stroke="${colors.accent}" stroke-width="2" />
      ${chart.markers.map(renderMarker)}
    </g>
  </svg>`;
}

export function renderWind(view: WeatherView): Html {
  const { format } = view;
  const rows = listWindLevels(view).map(
    ({ heightAglM, altitudeMslM, wind }) =>
      html`<tr style="height: ${ROW_HEIGHT}px">
        <td>${formatHeight(format, heightAglM)}</td>
        <td>${format.altitude(altitudeMslM).text}</td>
        <td>${format.bearing(getWindDirectionDeg(wind)).text}</td>
        <td><b>${format.speed(wind?.speedMps ?? null).text}</b></td>
      </tr>`
  );
  const headings = (['aboveGround', 'aboveSea', 'from', 'speed'] as const).map(
    (name) => html`<th>${t(`weather.briefing.windColumns.${name}`)}</th>`
  );
  const otherNames = view.otherForecasts.map(({ model }) => getModelName(model)).join(', ');
  return html`<section>
    <h2>${t('weather.briefing.windTitle', { model: getModelName(view.forecast.model) })}</h2>
    <div class="columns">
      <div>
        <table style="line-height: 1">
          <tr style="height: ${ROW_HEIGHT}px">
            ${headings}
          </tr>
          ${rows}
        </table>
      </div>
      <div>${renderChart(view)}</div>
    </div>
    <p class="muted">
      ${describeWindReference(view)}
      ${otherNames === '' ? null : t('weather.briefing.otherModels', { models: otherNames })}
    </p>
  </section>`;
}
