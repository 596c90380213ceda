import { createForecastReply } from '@dev/fakes/api/fake-weather';

import type { ApiSchemas } from '@/core/http/api-types';
import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits } from '@/core/units/regional-units';
import { DEFAULT_WEATHER_LIMITS } from '@/features/settings/domain/weather-limits';

import { mapForecastReply } from '../data/weather-replies';
import { borrowVisibility } from '../domain/forecast/borrow-visibility';
import { FALLBACK_QNH } from '../domain/qnh/qnh';
import { type Briefing, renderBriefing } from './briefing/render-briefing';
import { createLimitFields } from './screens/weather-limits-screen/_limit-fields';
import { listSlotRows } from './slot-table';
import { formatSpread, splitTaf } from './weather-format';
import type { WeatherView } from './weather-view';

const NOW_MS = Date.UTC(2026, 5, 21, 4);
const position = { lat: 47.8, lon: 11.2 };
const usFormat = createFormatter(getRegionalUnits('US'), null);

function createView(changes: Partial<ApiSchemas['WeatherHour']> = {}): WeatherView {
  const reply = createForecastReply(NOW_MS, 'icon_d2', changes);
  const [forecast] = mapForecastReply(reply, { position, receivedAtMs: NOW_MS }).forecasts;
  return {
    position,
    fetchedPosition: position,
    forecast: borrowVisibility(forecast!, []),
    otherForecasts: [],
    timeMs: NOW_MS,
    nowMs: NOW_MS,
    limits: DEFAULT_WEATHER_LIMITS,
    format: createFormatter(getRegionalUnits('GB'), null),
  };
}

describe('the slot table', () => {
  const listRows = (view: WeatherView) =>
    listSlotRows(view, { kind: 'morning', hoursMs: [NOW_MS] });
  const listMarkedRows = (view: WeatherView) =>
    listRows(view).flatMap(({ label, cells }) => (cells[0]?.isPastLimit ? [label] : []));

  test.each([
    [{}, []],
    [{ wind: [[610, 240, 4.2]] }, ['Surface']],
    [{ gustMps: 6.2 }, ['Gusts']],
    [{ visibilityM: 5000 }, []],
    [{ visibilityM: 4900 }, ['Visibility']],
    [{ dewPointC: 10.1 }, ['Spread']],
    [{ precipitationMm: 0.1 }, ['Rain']],
    [{ capeJPerKg: 310 }, ['CAPE']],
  ])('with %j marks %j', (changes, expectedLabels) => {
    expect(listMarkedRows(createView(changes))).toEqual(expectedLabels);
  });

  test('marks nothing for a limit that the pilot has cleared', () => {
    const limits = { ...DEFAULT_WEATHER_LIMITS, maxGustMps: null };

    expect(listMarkedRows({ ...createView({ gustMps: 20 }), limits })).toEqual([]);
  });

  test('shows missing wind and gusts as dashes, not as calm', () => {
    const rows = listRows(createView({ wind: [], gustMps: null }));

    expect(rows.slice(0, 6).map(({ cells }) => cells[0]?.value)).toEqual(Array(6).fill('–'));
  });
});

test('a spread of 2 K reads 3.6 °F', () => {
  expect(formatSpread(usFormat, 2).value).toBe('3.6');
});

test('a spread limit typed as 3,6 °F is stored as 2 K', () => {
  expect(createLimitFields(usFormat).minSpreadK.schema.parse('3,6')).toBeCloseTo(2);
});

test('a TAF breaks before each change group', () => {
  expect(splitTaf('TAF XSIM 24005KT PROB30 TEMPO 2919/3001 BR FM301200 CAVOK')).toEqual([
    'TAF XSIM 24005KT',
    'PROB30 TEMPO 2919/3001 BR',
    'FM301200 CAVOK',
  ]);
});

describe('the briefing', () => {
  const briefing: Briefing = {
    view: createView(),
    placeName: null,
    qnh: FALLBACK_QNH,
    airportWeather: null,
    trajectory: null,
  };

  test('keeps a waypoint name as text', () => {
    expect(renderBriefing({ ...briefing, placeName: '<b>A & B' })).toContain('&lt;b&gt;A &amp; B');
  });

  test('says that the airport reports and the QNH are missing', () => {
    const html = renderBriefing(briefing);

    expect(html).toContain('Airport reports are unavailable');
    expect(html).toContain('No QNH is known');
  });

  test('lists the distance and bearing along the planned trajectory', () => {
    const points = [
      { ...position, elapsedS: 0, altitudeMslM: 600 },
      { lat: 47.9, lon: 11.2, elapsedS: 1800, altitudeMslM: 600 },
    ];
    const plan = {
      launchPosition: position,
      launchName: null,
      startAtMs: NOW_MS,
      durationS: 1800,
      stageHeightsM: [0],
    };
    const path = { model: 'gfs', fetchedAtMs: NOW_MS, points } as const;

    const html = renderBriefing({
      ...briefing,
      trajectory: { plan, launchElevationMslM: 600, path, otherPaths: [] },
    });

    expect(html).toMatch(/3\.0 NM<\/td>\s*<td>000°T.*6\.0 NM<\/td>\s*<td>000°T/s);
  });
});
