import { createClimbSchedule, findNextHeightM } from './climb-profile';

function findAltitudeM(stageHeightsM: number[], elapsedS: number): number | undefined {
  return createClimbSchedule({ durationS: 1800, stageHeightsM }, 500).find(
    (entry) => entry.elapsedS === elapsedS
  )?.altitudeMslM;
}

it('climbs at 2 m/s from the launch elevation', () => {
  expect(findAltitudeM([300, 600], 60)).toBe(620);
});

it('holds each height until the end of its stage', () => {
  expect([900, 1200].map((elapsedS) => findAltitudeM([300, 600], elapsedS))).toEqual([800, 1100]);
});

it('is back at the launch elevation at the end', () => {
  expect(findAltitudeM([300, 600], 1800)).toBe(500);
});

it('turns back below a height that the duration does not allow', () => {
  expect([900, 1200].map((elapsedS) => findAltitudeM([3000], elapsedS))).toEqual([2300, 1700]);
});

it('steps from a height in metres to the next round one in feet', () => {
  expect(findNextHeightM(300, 1, 'ft')).toBeCloseTo(457.2);
});

it('has no height below the lowest', () => {
  expect(findNextHeightM(30, -1, 'm')).toBeNull();
});
