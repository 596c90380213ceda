import { flushPromises } from '@dev/fakes/api/test-app';
import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';

import type { PlaceData } from '../../domain/place/place-data';
import { PLACE_FORECAST_POLICY } from '../../domain/place/refresh-policies';
import { createPlaceDataStore } from './place-data-store';

const FIRST = { position: { lat: 47, lon: 11 }, receivedAtMs: 0 };
const SECOND = { position: { lat: 50, lon: 11 }, receivedAtMs: 0 };

function createTestStore() {
  const resolvers: ((result: Result<PlaceData, AppError>) => void)[] = [];
  const store = createPlaceDataStore<PlaceData>(
    {
      readCached: () => null,
      fetch: () => new ResultAsync(new Promise((resolve) => resolvers.push(resolve))),
    },
    PLACE_FORECAST_POLICY,
    { nowMs: () => 0 }
  );
  async function answerRequest(index: number, result: Result<PlaceData, AppError>) {
    resolvers[index]?.(result);
    await flushPromises();
  }
  return { ...store.getState(), getState: () => store.getState().state, answerRequest };
}

test('a late reply for the previous place is ignored', async () => {
  const { follow, answerRequest, getState } = createTestStore();
  follow(FIRST.position);
  follow(SECOND.position);

  await answerRequest(1, ok(SECOND));
  await answerRequest(0, ok(FIRST));

  expect(getState()).toMatchObject({ data: SECOND });
});

test('a distant place does not show the previous one while it loads', async () => {
  const { follow, answerRequest, getState } = createTestStore();
  follow(FIRST.position);
  await answerRequest(0, ok(FIRST));

  follow(SECOND.position);

  expect(getState()).toEqual({ status: 'loading' });
});

test('a failed refresh keeps the data and reports the error', async () => {
  const { follow, refresh, answerRequest, getState } = createTestStore();
  const error = createAppError('offline', 'No route to the server');
  follow(FIRST.position);
  await answerRequest(0, ok(FIRST));

  refresh();
  await answerRequest(1, err(error));

  expect(getState()).toEqual({ status: 'ready', data: FIRST, isRefreshing: false, error });
});
