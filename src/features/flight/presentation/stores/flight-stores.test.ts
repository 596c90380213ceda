import { createFakeApi } from '@dev/fakes/api/fake-api';
import { createTestApp, disposeTestApps, flushPromises } from '@dev/fakes/api/test-app';
import { createTestDetails, createTestPoints } from '@dev/fakes/api/test-flight';

import { createFlightDetailStore } from './flight-detail-store';

afterEach(disposeTestApps);

async function createFeature(flightCount: number) {
  const { account, platform } = await createTestApp(createFakeApi());
  platform.network.setOnline(false);
  for (let index = 0; index < flightCount; index += 1) {
    const details = { ...createTestDetails(), takeoffAtMs: index };
    account.flight.repository.saveWithTrack(`flight-${index}`, details, []);
  }
  return account.flight;
}

test('the list holds the newest 30 flights and the total', async () => {
  const { state } = (await createFeature(35)).listStore.getState();

  expect(state).toMatchObject({ totalCount: 35, flights: { length: 30, 0: { id: 'flight-34' } } });
});

test('loading more appends the next page', async () => {
  const { listStore } = await createFeature(35);

  listStore.getState().loadMore();

  expect(listStore.getState().state).toMatchObject({ flights: { 34: { id: 'flight-0' } } });
});

test('the detail store follows a change of the track', async () => {
  const { repository } = await createFeature(1);
  const store = createFlightDetailStore(repository, 'flight-0');
  store.getState().watch();

  repository.extendTrack('flight-0', createTestDetails(), createTestPoints(3));
  await flushPromises();

  expect(store.getState().track).toMatchObject({ status: 'loaded', points: { length: 3 } });
});
