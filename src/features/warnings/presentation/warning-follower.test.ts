import { okAsync } from 'neverthrow';

import type { Warning } from '../domain/warning';
import { createWarningFollower } from './warning-follower';

const conflict: Warning = {
  kind: 'traffic',
  id: 'traffic:1',
  severity: 'serious',
  category: 'prop',
  name: null,
  distanceM: 900,
  bearingDeg: 0,
  heightDifferenceM: 0,
  timeToConflictS: 40,
  isHeightEstimated: false,
};

function raiseWarning(warning: Warning) {
  const announce = jest.fn();
  const cancel = jest.fn(() => okAsync());
  const follow = createWarningFollower(announce, { cancel });
  follow({ timeMs: 0, visible: [warning], raised: [warning] });
  return { announce, cancel, follow };
}

test('a serious warning sounds again every 12 s while it is not acknowledged', () => {
  const { announce, follow } = raiseWarning(conflict);
  for (let timeS = 1; timeS <= 25; timeS += 1)
    follow({ timeMs: timeS * 1000, visible: [conflict], raised: [] });
  expect(announce).toHaveBeenCalledTimes(3);
});

test('a lesser warning sounds once', () => {
  const warning = { ...conflict, severity: 'warning' } as const;
  const { announce, follow } = raiseWarning(warning);
  follow({ timeMs: 60_000, visible: [warning], raised: [] });
  expect(announce).toHaveBeenCalledTimes(1);
});

test('a warning that is no longer shown is silent and loses its notification', () => {
  const { announce, cancel, follow } = raiseWarning(conflict);
  follow({ timeMs: 60_000, visible: [], raised: [] });
  expect(announce).toHaveBeenCalledTimes(1);
  expect(cancel.mock.calls).toEqual([['traffic:1']]);
});
