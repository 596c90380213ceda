import { format as formatDate } from 'date-fns/format';

import { type Html, html } from '@/core/documents/html';
import { renderPrintedDocument } from '@/core/documents/printed-document';
import { t } from '@/core/i18n/translate';
import {
  formatAge,
  formatDate as formatFullDate,
  formatDay,
  formatTime,
} from '@/core/units/time-format';
import type { PlannedTrajectory } from '@/features/prediction/domain/plan/planned-trajectory';

import type { AirportWeather } from '../../domain/airport/airport-weather';
import { findForecastHour } from '../../domain/forecast/forecast';
import { computeSunTimes } from '../../domain/forecast/sun-times';
import type { Qnh } from '../../domain/qnh/qnh';
import { describeMissingTaf, describeReport, describeTaf } from '../describe-airport';
import { describeQnh } from '../describe-qnh';
import { formatDayTime, formatPosition, getModelName, splitTaf } from '../weather-format';
import {
  describeVisibilitySource,
  type LabelledValue,
  listConditions,
  listSunEvents,
  type WeatherView,
} from '../weather-view';
import { renderSlots } from './render-slots';
import { renderTrajectory } from './render-trajectory';
import { renderWind } from './render-wind';

const PRINTED_REPORT_COUNT = 2;

export interface Briefing {
  readonly view: WeatherView;
  /** A waypoint's name. */
  readonly placeName: string | null;
  readonly qnh: Qnh;
  /** Null when the reports could not be fetched. */
  readonly airportWeather: AirportWeather | null;
  readonly trajectory: PlannedTrajectory | null;
}

function renderValues(values: readonly LabelledValue[]): Html {
  const rows = values.map(
    ({ label, text }) =>
      html`<tr>
        <td>${label}</td>
        <td><b>${text}</b></td>
      </tr>`
  );
  return html`<table>
    ${rows}
  </table>`;
}

function renderSummary({ view, qnh }: Briefing): Html {
  const { forecast, format, timeMs } = view;
  const hour = findForecastHour(forecast, timeMs);
  const sun = computeSunTimes(view.position, timeMs);
  const gusts = { label: t('weather.quantities.gusts'), ...format.speed(hour?.gustMps ?? null) };
  const forecastQnh = t('weather.briefing.forecastQnh', {
    value: format.pressure(hour?.qnhHpa ?? null).text,
    time: formatTime(timeMs),
  });
  return html`<section class="columns">
    <div>
      <h2>${t('weather.conditions')}</h2>
      ${renderValues([gusts, ...listConditions(view)])}
    </div>
    <div>
      <h2>${t('weather.qnh.now')}</h2>
      <p class="${qnh.source === 'fallback' ? 'danger' : ''}">
        <b>${describeQnh(qnh, format, view.nowMs)}</b>
      </p>
      <p class="muted">${forecastQnh}</p>
      <h2>${t('weather.sun.title', { day: formatDay(sun.noonMs) })}</h2>
      ${renderValues(listSunEvents(sun))}
    </div>
  </section>`;
}

function renderAirportWeather({ view, airportWeather }: Briefing): Html {
  if (!airportWeather) return html`<p class="danger">${t('weather.airport.unavailable')}</p>`;
  const { reports, taf } = airportWeather;
  const metars = reports.slice(0, PRINTED_REPORT_COUNT).map(
    (report) =>
      html`<p class="muted">${report.name} · ${describeReport(report, view)}</p>
        <p><code>${report.rawText}</code></p>`
  );
  const tafLines = splitTaf(taf?.rawText ?? '').map((line) => html`<code>${line}</code><br />`);
  return html`${metars.length > 0 ? metars : html`<p>${t('weather.airport.noMetar')}</p>`}
  ${
    taf
      ? html`<p class="muted">${taf.stationId} · ${describeTaf(taf, view)}</p>
          <p>${tafLines}</p>`
      : html`<p>${describeMissingTaf(airportWeather)}</p>`
  }`;
}

function renderSources({ forecast, fetchedPosition, nowMs }: WeatherView): Html {
  const forecastSource = t('weather.briefing.forecastSource', {
    model: getModelName(forecast.model),
    time: formatDayTime(forecast.fetchedAtMs),
    age: formatAge(nowMs - forecast.fetchedAtMs),
    place: formatPosition(fetchedPosition),
  });
  return html`<section>
    <h2>${t('weather.briefing.sources')}</h2>
    <p>${forecastSource} ${describeVisibilitySource(forecast) ?? null}</p>
    <p class="muted">
      ${t('weather.attribution')}. ${t('weather.licence')}
      ${t('weather.briefing.created', { time: formatDayTime(nowMs) })}
    </p>
  </section>`;
}

export function getBriefingFileName({ timeMs }: WeatherView): string {
  return t('weather.briefing.fileName', { date: formatDate(timeMs, 'yyyy-MM-dd-HHmm') });
}

/** Returns the HTML that the print service turns into the briefing PDF. */
export function renderBriefing(briefing: Briefing): string {
  const { view, placeName } = briefing;
  const coordinates = formatPosition(view.position);
  return renderPrintedDocument({
    title: t('weather.briefing.title'),
    subtitle: t('weather.briefing.subtitle', {
      place: placeName === null ? coordinates : `${placeName} (${coordinates})`,
      time: `${formatFullDate(view.timeMs)}, ${formatTime(view.timeMs)}`,
      offset: formatDate(view.timeMs, 'xxx'),
    }),
    body: html`${renderWind(view)} ${renderSummary(briefing)}
      <section>
        <h2>${t('weather.briefing.airports')}</h2>
        ${renderAirportWeather(briefing)}
      </section>
      ${renderSlots(view)} ${renderTrajectory(briefing.trajectory, view)} ${renderSources(view)}`,
    footer: t('weather.briefing.disclaimer'),
  });
}
