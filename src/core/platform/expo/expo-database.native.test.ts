import { sql } from 'drizzle-orm';

import { createExpoDatabaseService } from './expo-database';

const mockExecute = jest.fn((_parameters: unknown[]) => ({ changes: 1, lastInsertRowId: 1 }));
const mockPrepare = jest.fn(() => ({ executeSync: mockExecute }));

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ execSync: jest.fn(), prepareSync: mockPrepare }),
}));

test('a repeated query reuses its native statement with the new parameters', () => {
  const database = createExpoDatabaseService().open('account.db');

  for (const timeMs of [1000, 2000]) database.run(sql`INSERT INTO points VALUES (${timeMs})`);

  expect(mockPrepare).toHaveBeenCalledTimes(1);
  expect(mockExecute.mock.calls).toEqual([[[1000]], [[2000]]]);
});
