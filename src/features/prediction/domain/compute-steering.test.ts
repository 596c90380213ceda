import { FlightScript } from '@dev/flight-scripts/flight-script';

import { computeDestination } from '@/core/geo/great-circle';
import { convertToUnit } from '@/core/units/units';
import type { WindProfile } from '@/features/weather/domain/wind/wind';

import { computeSteering, type SteeringRequest } from './compute-steering';
import { createDriftModel } from './drift-model';
import { EMPTY_MEASURED_WIND } from './measured-wind';
import { selectNearbyRows } from './select-nearby-rows';
import { listLadderHeightsM } from './steering-heights';

const LAYER = { source: 'model', model: 'test', validAtMs: 0 } as const;
const VEERING: WindProfile = [
  { ...LAYER, altitudeMslM: 1100, fromDeg: 270, speedMps: 5 },
  { ...LAYER, altitudeMslM: 2600, fromDeg: 330, speedMps: 5 },
];

/** The balloon flies east at 3 m/s, 300 m above ground at 600 m. */
function createRequest(changes: Partial<SteeringRequest> = {}): SteeringRequest {
  const { state } = new FlightScript().arm().climb().move({ durationS: 60, speedMps: 3 });
  const flightState = state.flightState!;
  const wind = { timeMs: state.timeMs, measured: state.measuredWind, forecast: VEERING };
  const drift = createDriftModel(flightState, wind);
  return { flightState, wind, drift, altitudeUnit: 'm', target: null, ...changes };
}

function steerTowards(bearingDeg: number) {
  const request = createRequest();
  const target = computeDestination(request.flightState.position, bearingDeg, 12_000);
  return computeSteering({ ...request, target })!;
}

function steerOnGround(forecast: WindProfile) {
  const wind = { timeMs: 0, measured: EMPTY_MEASURED_WIND, forecast };
  return computeSteering(createRequest({ wind, drift: null }))!;
}

it('uses round heights in feet', () => {
  const { rows } = computeSteering(createRequest({ altitudeUnit: 'ft' }))!;
  expect(rows.map(({ heightAglM }) => Math.round(convertToUnit(heightAglM!, 'ft')))).toEqual([
    100, 300, 500, 1000, 1500, 2000, 3000, 5000, 7000,
  ]);
});

it('extends the ladder above a high balloon', () => {
  expect(listLadderHeightsM('m', 3200).slice(-3)).toEqual([2000, 3000, 4000]);
});

it('puts the own altitude at the row of its height', () => {
  expect(computeSteering(createRequest())!.ownRowIndex).toBeCloseTo(3, 1);
});

it('counts turns from the present track in flight', () => {
  const { reference, rows } = computeSteering(createRequest())!;
  expect([reference, Math.round(rows.at(-1)!.turnDeg!)]).toEqual(['track', 60]);
});

it('counts turns from the lowest wind on the ground', () => {
  const { reference, rows } = steerOnGround([
    { ...LAYER, altitudeMslM: 700, fromDeg: 20, speedMps: 2 },
    { ...LAYER, altitudeMslM: 2000, fromDeg: 350, speedMps: 5 },
  ]);
  expect([reference, Math.round(rows.at(-1)!.turnDeg!)]).toEqual(['lowestWind', -30]);
});

it('gives calm air no turn', () => {
  const { rows } = steerOnGround([{ ...LAYER, altitudeMslM: 700, fromDeg: 20, speedMps: 0.1 }]);
  expect(rows[0]).toMatchObject({ turnDeg: null, wind: { speedMps: expect.closeTo(0.1) } });
});

it('shows a best height between two rows as the one highlighted row', () => {
  const { rows } = steerTowards(114);
  expect(rows.filter(({ isBest }) => isBest)).toMatchObject([{ heightAglM: expect.closeTo(1170) }]);
});

it('highlights no row for a waypoint upwind', () => {
  expect(steerTowards(290).rows.filter(({ isBest }) => isBest)).toEqual([]);
});

it.each([
  [0, [30, 100, 200]],
  [4.2, [300, 500, 750]],
  [8, [1000, 1500, 2000]],
])('selects three rows around row index %d', (ownRowIndex, expectedHeightsM) => {
  const { rows } = computeSteering(createRequest())!;
  const selected = selectNearbyRows({ rows, ownRowIndex }, 3);
  expect(selected.map(({ heightAglM }) => heightAglM)).toEqual(expectedHeightsM);
});
