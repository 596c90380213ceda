import { type ObstacleWarning, STORAGE_FAILURE_WARNING, type Warning } from './warning';
import {
  acknowledgeWarning,
  EMPTY_WARNING_LIST,
  updateWarningList,
  type WarningList,
} from './warning-list';

const MAST: ObstacleWarning = {
  kind: 'obstacle',
  id: 'mast',
  severity: 'warning',
  obstacleType: 'mast',
  name: null,
  distanceM: 400,
  bearingDeg: 90,
  heightDifferenceM: -20,
  timeToConflictS: null,
  isHeightEstimated: false,
};
const SERIOUS_MAST: Warning = { ...MAST, severity: 'serious', timeToConflictS: 40 };

function updateList(list: WarningList, conditions: Warning[], timeS: number) {
  return updateWarningList(list, conditions, { timeMs: timeS * 1000, isAirborne: true });
}

function createAcknowledged(warning: Warning): WarningList {
  return acknowledgeWarning(updateList(EMPTY_WARNING_LIST, [warning], 0).list, warning.id);
}

it('raises a warning once and keeps it visible', () => {
  const first = updateList(EMPTY_WARNING_LIST, [MAST], 0);
  expect(first.raised).toEqual([{ warning: MAST, isWorsened: false }]);
  expect(updateList(first.list, [MAST], 1)).toMatchObject({
    list: { visible: [MAST] },
    raised: [],
  });
});

it('orders by severity, kind and distance', () => {
  const conditions = [
    STORAGE_FAILURE_WARNING,
    { ...MAST, id: 'far' },
    { ...MAST, id: 'near', distanceM: 100 },
    { ...SERIOUS_MAST, id: 'serious' },
  ];
  const ids = updateList(EMPTY_WARNING_LIST, conditions, 0).list.visible.map(({ id }) => id);
  expect(ids).toEqual(['serious', 'near', 'far', 'storageFailure']);
});

it('shows only the worst warning of a hazard', () => {
  expect(updateList(EMPTY_WARNING_LIST, [MAST, SERIOUS_MAST], 0).list.visible).toEqual([
    SERIOUS_MAST,
  ]);
});

it('hides only the acknowledged hazard', () => {
  const other = { ...MAST, id: 'other' };
  expect(updateList(createAcknowledged(MAST), [MAST, other], 1).list.visible).toEqual([other]);
});

it('raises an acknowledged warning that gets worse', () => {
  expect(updateList(createAcknowledged(MAST), [SERIOUS_MAST], 1)).toMatchObject({
    list: { visible: [SERIOUS_MAST] },
    raised: [{ isWorsened: true }],
  });
});

it('raises a warning that eased for 20 s and gets worse again', () => {
  const { list } = updateList(createAcknowledged(SERIOUS_MAST), [MAST], 20);
  expect(updateList(list, [SERIOUS_MAST], 21).raised).toHaveLength(1);
});

it('stays silent for a hazard that hovers at its threshold', () => {
  const { list } = updateList(createAcknowledged(MAST), [], 5);
  expect(updateList(list, [MAST], 6).raised).toEqual([]);
});

it('raises a warning that cleared for 20 s and comes back', () => {
  const { list } = updateList(createAcknowledged(MAST), [], 20);
  expect(updateList(list, [MAST], 21).raised).toEqual([{ warning: MAST, isWorsened: false }]);
});

it('leaves out hazards on the ground', () => {
  const { list } = updateWarningList(EMPTY_WARNING_LIST, [MAST, STORAGE_FAILURE_WARNING], {
    timeMs: 0,
    isAirborne: false,
  });
  expect(list.visible).toEqual([STORAGE_FAILURE_WARNING]);
});
