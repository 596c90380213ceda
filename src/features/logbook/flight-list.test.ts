import { createFakeApi } from '@dev/fakes/api/fake-api';
import { syncApps } from '@dev/fakes/api/synced-devices';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createTestDetails, createTestPoints } from '@dev/fakes/api/test-flight';
import { createOfflineApp, saveEntry, saveTrack } from '@dev/fakes/api/test-logbook';

import { HOUR_MS } from '@/core/units/time-format';

import { EMPTY_FILTER, type LogbookFilter } from './domain/filter-entries';
import { ZERO_TOTALS } from './domain/totals';
import { createFlightDetailStore } from './presentation/stores/flight-detail-store';

let app: TestApp;

beforeEach(async () => {
  app = await createOfflineApp();
});
afterEach(disposeTestApps);

const getTotals = ({ account }: TestApp) => account.logbook.index.getTotals()._unsafeUnwrap();

describe('paging', () => {
  beforeEach(() => {
    for (let year = 1990; year < 2025; year += 1)
      saveEntry(app, `${year}-06-01T06:00`, { notes: `${year}` });
  });

  test('the list holds the newest 30 flights and the totals of all', () => {
    const { state } = app.account.logbook.createListStore().getState();

    expect(state).toMatchObject({
      totals: { flightCount: 35 },
      flights: { length: 30, 0: { body: { notes: '2024' } } },
    });
  });

  test('loading more appends the next page', () => {
    const store = app.account.logbook.createListStore();

    store.getState().loadMore();

    expect(store.getState().state).toMatchObject({ flights: { 34: { body: { notes: '1990' } } } });
  });
});

describe('filters', () => {
  beforeEach(() => {
    saveEntry(app, '2025-06-01T06:00', { launchSite: 'Überlingen', notes: 'Fog', balloonId: 'a' });
    saveEntry(app, '2026-07-01T06:00', { launchSite: 'Weilheim', notes: 'Fog', balloonId: 'b' });
  });

  test.each<[Partial<LogbookFilter>, string]>([
    [{ searchText: 'UBERL' }, 'Überlingen'],
    [{ searchText: ' fog  july ' }, 'Weilheim'],
    [{ year: 2025 }, 'Überlingen'],
    [{ balloonId: 'b' }, 'Weilheim'],
  ])('%j finds only %s', (filter, launchSite) => {
    const store = app.account.logbook.createListStore();

    store.getState().setFilter({ ...EMPTY_FILTER, ...filter });

    expect(store.getState().state).toMatchObject({
      flights: [{ body: { launchSite } }],
      totals: { flightCount: 1 },
    });
  });

  test('a filtered list shows a flight that is saved later', () => {
    const store = app.account.logbook.createListStore();
    store.getState().watch();
    store.getState().setFilter({ ...EMPTY_FILTER, searchText: 'fog' });

    saveEntry(app, '2026-08-01T06:00', { notes: 'More fog' });

    expect(store.getState().state).toMatchObject({ flights: { length: 3 } });
  });
});

describe('totals', () => {
  test('an edit replaces the contribution of its flight', () => {
    const id = saveEntry(app, '2026-06-01T06:00', { distanceM: 9000 });

    app.account.flight.repository.update(id, { distanceM: 5000, landingCount: 2 });

    expect(getTotals(app)).toEqual({
      flightCount: 1,
      durationMs: HOUR_MS,
      distanceM: 5000,
      landingCount: 2,
    });
  });

  test('a deleted flight no longer counts', () => {
    app.account.flight.repository.remove(saveEntry(app, '2026-06-01T06:00'));

    expect(getTotals(app)).toEqual(ZERO_TOTALS);
  });

  test('possible ground movement does not count', () => {
    saveEntry(app, '2026-06-01T06:00', { isPossibleGroundMovement: true });

    expect(getTotals(app)).toEqual(ZERO_TOTALS);
  });

  test('ground movement that is kept as a flight counts', () => {
    const id = saveEntry(app, '2026-06-01T06:00', { isPossibleGroundMovement: true });

    app.account.flight.repository.update(id, { isPossibleGroundMovement: false });

    expect(getTotals(app).flightCount).toBe(1);
  });
});

test('a new device shows the list and its totals before any track has downloaded', async () => {
  const api = createFakeApi();
  const first = await createTestApp(api);
  saveTrack(first, createTestPoints(100));
  await syncApps(first);
  api.intercept = ({ route }) => (route.startsWith('GET /files') ? 'timeout' : undefined);

  const second = await createTestApp(api);
  await syncApps(second);

  expect(second.account.logbook.createListStore().getState().state).toMatchObject({
    flights: [{ body: { outline: { length: 40 } } }],
    totals: getTotals(first),
  });
});

test('the detail store follows a change of the track', async () => {
  const { repository } = app.account.flight;
  saveTrack(app, []);
  const store = createFlightDetailStore(repository, 'flight');
  store.getState().watch();

  repository.extendTrack('flight', createTestDetails(), createTestPoints(3));
  await flushPromises();

  expect(store.getState().track).toMatchObject({ status: 'loaded', points: { length: 3 } });
});
