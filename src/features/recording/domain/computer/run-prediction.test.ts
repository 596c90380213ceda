import { FlightScript } from '@dev/flight-scripts/flight-script';

import { projectToLocal } from '@/core/geo/local-projection';
import { listMeasuredLayers } from '@/features/prediction/domain/measured-wind';

it('measures the wind of each layer flown through', () => {
  const script = new FlightScript().arm().wait(90);
  script.move({ durationS: 200, speedMps: 3, trackDeg: 90, climbMps: 1 });
  script.move({ durationS: 200, speedMps: 6, trackDeg: 180, climbMps: 1 });
  const layers = listMeasuredLayers(script.state.measuredWind);
  const findLayer = (altitudeM: number) => layers.find((layer) => layer.altitudeMslM > altitudeM);
  expect(findLayer(700)).toMatchObject({
    fromDeg: expect.closeTo(270, 0),
    speedMps: expect.closeTo(3, 1),
  });
  expect(findLayer(900)?.speedMps).toBeCloseTo(6, 1);
});

it('keeps the size of the profile in a long level flight', () => {
  const script = new FlightScript().arm().climb().move({ durationS: 60, speedMps: 3 });
  const binCount = script.state.measuredWind.bins.length;
  expect(script.move({ durationS: 3600, speedMps: 3 }).state.measuredWind.bins).toHaveLength(
    binCount
  );
});

it('forgets the wind of the previous flight', () => {
  const script = new FlightScript().arm().climb().descend().stop();
  script.arm().move({ durationS: 25, speedMps: 3 });
  expect(listMeasuredLayers(script.state.measuredWind).length).toBeLessThanOrEqual(2);
});

it('predicts the landing point in a descent', () => {
  const script = new FlightScript().arm().climb();
  script.move({ durationS: 100, speedMps: 3, climbMps: -1 });
  const { point } = script.state.landing;
  expect(point?.timeToLandingS).toBeCloseTo(200, 0);
  expect(projectToLocal(script.position, point!).eastM).toBeCloseTo(600, -1);
});

it('predicts no landing after the recording stops', () => {
  const script = new FlightScript().arm().climb();
  script.move({ durationS: 100, speedMps: 3, climbMps: -1 }).stop();
  expect(script.move({ durationS: 5, climbMps: -1 }).state.landing).toEqual({
    point: null,
    area: null,
  });
});
