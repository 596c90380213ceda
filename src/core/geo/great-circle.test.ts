import { computeTurnDeg } from './angles';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  createCircleRing,
} from './great-circle';

const ORIGIN = { lat: 47.8, lon: 11.2 };

it('measures one degree of latitude as 111,195 m', () => {
  expect(computeDistanceM(ORIGIN, { lat: 48.8, lon: 11.2 })).toBeCloseTo(111_195, 0);
});

it('finds the bearing and distance that led to a destination', () => {
  const destination = computeDestination(ORIGIN, 300, 50_000);
  expect(computeBearingDeg(ORIGIN, destination)).toBeCloseTo(300);
  expect(computeDistanceM(ORIGIN, destination)).toBeCloseTo(50_000);
});

it('wraps a destination across the antimeridian', () => {
  expect(computeDestination({ lat: 0, lon: 179.5 }, 90, 111_195).lon).toBeCloseTo(-179.5);
});

it('closes the ring of a circle', () => {
  const ring = createCircleRing(ORIGIN, 500);
  expect(ring.at(-1)).toEqual(ring[0]);
});

it('turns the short way through north', () => {
  expect([computeTurnDeg(350, 10), computeTurnDeg(10, 350)]).toEqual([20, -20]);
});
