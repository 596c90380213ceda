import { FlightScript } from '@dev/flight-scripts/flight-script';

import { computeDestination, computeDistanceM } from '@/core/geo/great-circle';
import type { WindProfile } from '@/features/weather/domain/wind/wind';

import { createCourseLine } from './course-line';
import { createDriftModel } from './drift-model';
import { computeDriftEnvelope, findBestHeight } from './height-routes';
import { createWindLadder } from './wind-ladder';

const LAYER = { source: 'model', model: 'test', validAtMs: 0 } as const;
/** The balloon flies east at 3 m/s at 900 m; higher up the wind turns to the south. */
const FORECAST: WindProfile = [
  { ...LAYER, altitudeMslM: 1100, fromDeg: 270, speedMps: 3 },
  { ...LAYER, altitudeMslM: 1300, fromDeg: 315, speedMps: 5 },
  { ...LAYER, altitudeMslM: 1600, fromDeg: 0, speedMps: 8 },
];

function createInputs(forecast: WindProfile | null) {
  const { state } = new FlightScript().arm().climb().move({ durationS: 60, speedMps: 3 });
  const flightState = state.flightState!;
  const wind = { timeMs: state.timeMs, measured: state.measuredWind, forecast };
  const drift = createDriftModel(flightState, wind)!;
  return { flightState, wind, drift, altitudesMslM: [900, 1300, 1600] };
}

describe('the wind ladder', () => {
  it('gives the turn, speed and source of each altitude', () => {
    const { flightState, wind } = createInputs(FORECAST);
    expect(createWindLadder(flightState, wind, [900, 1300])).toMatchObject([
      { heightAglM: 300, wind: { source: 'measured', turnDeg: expect.closeTo(0, 0) } },
      {
        heightAglM: 700,
        wind: { source: 'forecast', turnDeg: expect.closeTo(45, 0), speedMps: expect.closeTo(5) },
      },
    ]);
  });

  it('gives no wind far above the measured altitudes without a forecast', () => {
    const { flightState, wind } = createInputs(null);
    expect(createWindLadder(flightState, wind).at(-1)).toMatchObject({
      heightAglM: 2000,
      wind: null,
    });
  });
});

it('sets the ticks of the course line by the ground speed', () => {
  const { start, ticks } = createCourseLine(createInputs(null).flightState, [300, 600])!;
  expect(ticks.map((tick) => Math.round(computeDistanceM(start, tick)))).toEqual([900, 1800]);
});

describe('the drift envelope', () => {
  it('reaches as far as 30 minutes of drift', () => {
    const inputs = createInputs(FORECAST);
    const end = computeDriftEnvelope(inputs).routes[0]!.points.at(-1)!;
    expect(computeDistanceM(inputs.drift.position, end)).toBeCloseTo(5400, -1);
  });

  it('leaves out altitudes with unknown wind', () => {
    expect(computeDriftEnvelope(createInputs(null)).routes).toMatchObject([{ altitudeMslM: 900 }]);
  });
});

describe('the best height', () => {
  function findBestTowards(bearingDeg: number) {
    const inputs = createInputs(FORECAST);
    return findBestHeight(inputs, computeDestination(inputs.drift.position, bearingDeg, 6000));
  }

  it('is the present one for a waypoint straight ahead', () => {
    expect(findBestTowards(90)).toMatchObject({
      altitudeMslM: 900,
      missDistanceM: expect.closeTo(0, -1),
      timeToClosestS: expect.closeTo(2000, -1),
    });
  });

  it('is the one whose wind blows towards the waypoint', () => {
    expect(findBestTowards(130)?.altitudeMslM).toBe(1300);
  });

  it('passes no closer to a waypoint upwind', () => {
    expect(findBestTowards(300)).toMatchObject({
      timeToClosestS: 0,
      missDistanceM: expect.closeTo(6000, -2),
    });
  });
});
