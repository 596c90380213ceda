import { computeDistanceM } from '@/core/geo/great-circle';

import { createFakeClock } from '../fakes/fake-clock';
import { computeTerrainElevationM } from './simulated-terrain';
import { LAUNCH_SITE } from './simulated-world';
import { createSimulator } from './simulator';
import type { SimulatedSample } from './simulator-controls';

function createTestSimulator() {
  const clock = createFakeClock(1_000_000);
  const samples: SimulatedSample[] = [];
  const simulator = createSimulator({
    clock,
    deliverSample: (sample) => {
      clock.setNowMs(sample.timeMs);
      samples.push(sample);
    },
  });
  return { simulator, samples };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('moving at 3 m/s for 25 s covers 75 m', async () => {
  const { simulator } = createTestSimulator();

  await simulator.move({ durationS: 25, speedMps: 3 });

  expect(computeDistanceM(LAUNCH_SITE, simulator.getPosition())).toBeCloseTo(75);
});

test('the scripted flight ends on the terrain', async () => {
  const { simulator } = createTestSimulator();

  await simulator.fly();

  const position = simulator.getPosition();
  expect(computeDistanceM(LAUNCH_SITE, position)).toBeGreaterThan(5000);
  expect(position.altitudeMslM).toBe(computeTerrainElevationM(position));
});

test('the scripted flight continues in real time after durationS', async () => {
  const { simulator, samples } = createTestSimulator();
  await simulator.fly({ durationS: 600 });

  jest.advanceTimersByTime(1000);

  expect(samples[600]?.speedMps).toBeGreaterThan(2.5);
});

test('fed samples start at the current time and keep their intervals', async () => {
  const { simulator, samples } = createTestSimulator();

  await simulator.feed([5000, 9000].map((timeMs) => ({ ...LAUNCH_SITE, timeMs })));

  expect(samples.map(({ timeMs }) => timeMs)).toEqual([1_000_000, 1_004_000]);
});

test('stop ends a playback in progress', async () => {
  const { simulator, samples } = createTestSimulator();
  const playback = simulator.move({ durationS: 60, speedMps: 3 }, { timeScale: 1 });
  await jest.advanceTimersByTimeAsync(2500);

  simulator.stop();
  await jest.advanceTimersByTimeAsync(5000);
  await playback;

  expect(samples.filter(({ speedMps }) => speedMps === 3)).toHaveLength(3);
});
