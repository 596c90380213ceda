import { type Html, html } from '@/core/documents/html';
import type { LatLon } from '@/core/geo/coordinates';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { projectToLocal } from '@/core/geo/local-projection';
import { t } from '@/core/i18n/translate';
import { lightPalette as colors } from '@/core/theme/palettes';
import { formatAge, formatTime, SECOND_MS } from '@/core/units/time-format';
import type { PlannedTrajectory } from '@/features/prediction/domain/plan/planned-trajectory';
import { computeSpreadM } from '@/features/prediction/domain/plan/summarize-trajectory';
import { listTimeTicks, type TrajectoryPoint } from '@/features/prediction/domain/trajectory';

import { formatDayTime, formatPosition, getModelName } from '../weather-format';
import type { WeatherView } from '../weather-view';

const PLAN_WIDTH = 320;
const PLAN_HEIGHT = 200;
const PLAN_MARGIN = 32;
const MIN_EXTENT_M = 500;
const TICK_STEP_S = 15 * 60;
const MAX_TICK_COUNT = 6;

function measureRange(valuesM: readonly number[]) {
  const minM = valuesM.reduce((min, valueM) => Math.min(min, valueM));
  const maxM = valuesM.reduce((max, valueM) => Math.max(max, valueM));
  return { centerM: (minM + maxM) / 2, extentM: Math.max(MIN_EXTENT_M, maxM - minM) };
}

/** Returns a projection that fits every path into the plan, with true north up. */
function fitPlan({ plan, path, otherPaths }: PlannedTrajectory) {
  const projectOffset = (position: LatLon) => projectToLocal(plan.launchPosition, position);
  const offsets = [path, ...otherPaths].flatMap(({ points }) => points.map(projectOffset));
  const east = measureRange(offsets.map(({ eastM }) => eastM));
  const north = measureRange(offsets.map(({ northM }) => northM));
  const scale = Math.min(
    (PLAN_WIDTH - 2 * PLAN_MARGIN) / east.extentM,
    (PLAN_HEIGHT - 2 * PLAN_MARGIN) / north.extentM
  );
  return (position: LatLon) => {
    const { eastM, northM } = projectOffset(position);
    return {
      x: (PLAN_WIDTH / 2 + (eastM - east.centerM) * scale).toFixed(1),
      y: (PLAN_HEIGHT / 2 - (northM - north.centerM) * scale).toFixed(1),
    };
  };
}

/** Returns the launch, the points at round times, and the end. */
function listTimedPoints({ plan, path: { points } }: PlannedTrajectory): TrajectoryPoint[] {
  const intervalS = Math.ceil(plan.durationS / MAX_TICK_COUNT / TICK_STEP_S) * TICK_STEP_S;
  const ticks = listTimeTicks(points, intervalS).filter((tick) => tick.elapsedS < plan.durationS);
  return [...points.slice(0, 1), ...ticks, ...points.slice(-1)];
}

function formatPointTime({ plan }: PlannedTrajectory, { elapsedS }: TrajectoryPoint): string {
  return formatTime(plan.startAtMs + elapsedS * SECOND_MS);
}

function renderPlan(trajectory: PlannedTrajectory): Html {
  const project = fitPlan(trajectory);
  const renderLine = (points: readonly LatLon[], color: string, width: number) => {
    const vertices = points.map(project).map(({ x, y }) => `${x},${y}`);
    return html`<polyline
      points="${vertices.join(' ')}"
      fill="none"
      stroke="${color}"
      stroke-width="${width}"
    />`;
  };
  const ticks = listTimedPoints(trajectory).map((point, index) => {
    // Labels alternate sides, so that those of close points do not overlap.
    const labelOffsetY = index % 2 === 0 ? -9 : 17;
    const { x, y } = project(point);
    const fill = point.elapsedS === 0 ? colors.accent : colors.surface;
    const time = formatPointTime(trajectory, point);
    return html`<circle
        cx="${x}"
        cy="${y}"
        r="4"
        fill="${fill}"
        stroke="${colors.accent}"
        stroke-width="2"
      />
      <text x="${x}" y="${y}" dy="${labelOffsetY}" text-anchor="middle">${time}</text>`;
  });
  return html`<svg viewBox="0 0 ${PLAN_WIDTH} ${PLAN_HEIGHT}" font-size="10">
    <rect width="${PLAN_WIDTH}" height="${PLAN_HEIGHT}" rx="8" fill="${colors.background}" />
    <path d="M18 22l5 14l-5 -4l-5 4Z" />
    <text x="18" y="18" text-anchor="middle">${t('weather.rose.north')}</text>
    ${trajectory.otherPaths.map(({ points }) => renderLine(points, colors.outline, 0.7))}
    ${renderLine(trajectory.path.points, colors.accent, 2.5)} ${ticks}
  </svg>`;
}

function renderTable(trajectory: PlannedTrajectory, { format }: WeatherView): Html {
  const { launchPosition } = trajectory.plan;
  const rows = listTimedPoints(trajectory).map((point) => {
    const bearingDeg = point.elapsedS === 0 ? null : computeBearingDeg(launchPosition, point);
    return html`<tr>
      <td>${formatPointTime(trajectory, point)}</td>
      <td>${format.altitude(point.altitudeMslM).text}</td>
      <td>${format.distance(computeDistanceM(launchPosition, point)).text}</td>
      <td>${format.bearing(bearingDeg).text}</td>
    </tr>`;
  });
  const headings = (['time', 'altitude', 'distance', 'bearing'] as const).map(
    (name) => html`<th>${t(`weather.briefing.trajectory.${name}`)}</th>`
  );
  return html`<table>
    <tr>
      ${headings}
    </tr>
    ${rows}
  </table>`;
}

function renderDetails(trajectory: PlannedTrajectory, view: WeatherView): Html {
  const { plan, path } = trajectory;
  const spreadM = computeSpreadM(trajectory);
  const summary = t('weather.briefing.trajectory.summary', {
    place: plan.launchName ?? formatPosition(plan.launchPosition),
    time: formatDayTime(plan.startAtMs),
    model: getModelName(path.model),
    age: formatAge(view.nowMs - path.fetchedAtMs),
  });
  const spread =
    spreadM === null
      ? null
      : t('weather.briefing.trajectory.spread', { distance: view.format.distance(spreadM).text });
  return html`<p>${summary}</p>
    <div class="columns">
      <div>
        ${renderTable(trajectory, view)}
        <p class="muted">${spread}</p>
      </div>
      <div>${renderPlan(trajectory)}</div>
    </div>`;
}

export function renderTrajectory(trajectory: PlannedTrajectory | null, view: WeatherView): Html {
  return html`<section>
    <h2>${t('weather.briefing.trajectory.title')}</h2>
    ${trajectory ? renderDetails(trajectory, view) : html`<p>${t('weather.briefing.trajectory.none')}</p>`}
  </section>`;
}
