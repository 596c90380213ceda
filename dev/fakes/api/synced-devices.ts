import type { Flight } from '@/features/flight/domain/flight';

import type { FakeApi } from './fake-api';
import { flushPromises, type TestApp } from './test-app';
import { createTestDetails } from './test-flight';

/** Syncs each app in turn, including its background downloads. */
export async function syncApps(...apps: readonly TestApp[]): Promise<void> {
  for (const app of apps) {
    await app.account.sync.store.getState().syncNow();
    await flushPromises();
  }
}

/** Saves a flight without a track, or edits the stored one. */
export function saveNotes(app: TestApp, notes: string, id = 'flight'): void {
  const { repository } = app.account.flight;
  const result = repository.get(id)._unsafeUnwrap()
    ? repository.update(id, { notes })
    : repository.saveWithTrack(id, { ...createTestDetails(), notes }, []);
  result._unsafeUnwrap();
}

export function getFlight(app: TestApp, id = 'flight') {
  return app.account.flight.repository.get(id)._unsafeUnwrap();
}

export function listFlights(app: TestApp): (Flight & { readonly id: string })[] {
  const records = app.account.flight.repository.list()._unsafeUnwrap();
  return records.map(({ id, body }) => ({ id, ...body }));
}

export async function loadTrack(app: TestApp, id = 'flight') {
  return (await app.account.flight.repository.loadTrack(id))._unsafeUnwrap();
}

/** Lists the routes requested so far that start with `prefix`. */
export function listRoutes(api: FakeApi, prefix: string): string[] {
  return api.requests.map(({ route }) => route).filter((route) => route.startsWith(prefix));
}
