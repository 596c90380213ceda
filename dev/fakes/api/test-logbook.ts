import { MINUTE_MS } from '@/core/units/time-format';
import type { Flight } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import { createUntrackedFlight } from '@/features/logbook/domain/create-untracked-flight';
import type { ExportFormat } from '@/features/logbook/domain/logbook-exporter';

import type { FakeDocument } from '../fake-documents';
import { createFakeApi } from './fake-api';
import { getFlight } from './synced-devices';
import { createTestApp, type TestApp } from './test-app';
import { createTestDetails } from './test-flight';

/** A signed-in app that uploads nothing. */
export async function createOfflineApp(): Promise<TestApp> {
  const app = await createTestApp(createFakeApi());
  app.platform.network.setOnline(false);
  return app;
}

/** Saves an entry without a track and returns its id. `localTime` is ISO 8601 without a zone. */
export function saveEntry(
  app: TestApp,
  localTime: string,
  { durationMin = 60, ...fields }: Partial<Flight> & { readonly durationMin?: number } = {}
): string {
  const id = app.platform.createId();
  const takeoffAtMs = new Date(localTime).getTime();
  const landingAtMs = takeoffAtMs + durationMin * MINUTE_MS;
  const flight = createUntrackedFlight({ takeoffAtMs, landingAtMs, ...fields });
  app.account.flight.repository.save(id, flight)._unsafeUnwrap();
  return id;
}

export function saveTrack(
  app: TestApp,
  points: readonly TrackPoint[],
  fields: Partial<Flight> = {},
  id = 'flight'
) {
  const details = { ...createTestDetails(points), ...fields };
  app.account.flight.repository.saveWithTrack(id, details, points)._unsafeUnwrap();
  return getFlight(app, id)!;
}

/** Imports `documents` through the picker, and returns each one's outcome. */
export async function importDocuments(app: TestApp, ...documents: readonly FakeDocument[]) {
  const { documentPicker } = app.platform;
  const { importStore } = app.account.logbook;
  documentPicker.setNextDocuments(documents);
  await importStore.getState().importDocuments((await documentPicker.pickDocuments()).unwrapOr([]));
  const { state } = importStore.getState();
  return state.status === 'finished' ? state.outcomes : [];
}

export function getLastSharedFile({ platform }: TestApp): FakeDocument {
  const { name, base64 } = platform.outputs.sharedFiles.at(-1)!;
  return { name, bytes: new Uint8Array(Buffer.from(base64, 'base64')) };
}

export async function exportFlight(app: TestApp, format: ExportFormat, id = 'flight') {
  (await app.account.logbook.exporter.shareFlight(getFlight(app, id)!, format))._unsafeUnwrap();
  return getLastSharedFile(app);
}
