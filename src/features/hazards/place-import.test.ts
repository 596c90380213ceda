import { createFakeApi } from '@dev/fakes/api/fake-api';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { strToU8 } from 'fflate';
import { okAsync } from 'neverthrow';

import type { ImportChoices } from './domain/import/save-places';

const KML = `<kml>
  <Placemark><name>Farm</name><LinearRing><coordinates>11,47 11.01,47 11,47.01</coordinates></LinearRing></Placemark>
  <Placemark><name>Meadow</name><Point><coordinates>11.3,47.9</coordinates></Point></Placemark>
</kml>`;
const CHOICES: ImportChoices = {
  pointsAs: 'waypoints',
  minimumHeightAglM: 150,
  isLandingProhibited: true,
  defaultName: 'Unnamed',
};

let app: TestApp;

const listAreas = () => app.account.hazards.sensitiveAreaStore.getState().areas;
const listWaypoints = () => app.account.waypoints.store.getState().waypoints;

async function importFiles(texts: string[], choices = CHOICES) {
  const store = app.account.hazards.createImportStore();
  await store.getState().readDocuments(
    texts.map((text, index) => ({
      name: `${index}.kml`,
      sizeBytes: text.length,
      readBytes: () => okAsync(strToU8(text)),
    }))
  );
  await store.getState().save(choices);
  await flushPromises();
  return store.getState().state;
}

beforeEach(async () => {
  app = await createTestApp(createFakeApi());
});
afterEach(disposeTestApps);

test('areas take the chosen rules, and points become waypoints', async () => {
  await importFiles([KML]);
  expect(listAreas()).toMatchObject([
    { name: 'Farm', minimumHeightAglM: 150, isLandingProhibited: true },
  ]);
  expect(listWaypoints()).toMatchObject([{ name: 'Meadow', isActive: false }]);
});

test('points can become circular areas', async () => {
  await importFiles([KML], { ...CHOICES, pointsAs: 'areas' });
  expect(listAreas().map(({ shape }) => shape.type)).toEqual(['polygon', 'circle']);
  expect(listWaypoints()).toEqual([]);
});

test('a second import adds nothing', async () => {
  await importFiles([KML]);
  expect(await importFiles([KML])).toEqual({
    status: 'finished',
    counts: { areaCount: 0, waypointCount: 0, duplicateCount: 2 },
  });
});

test('one damaged file is named, and nothing is stored', async () => {
  expect(await importFiles([KML, '<kml>'])).toMatchObject({ status: 'refused', fileName: '1.kml' });
  expect(listAreas()).toEqual([]);
});

test('a full disk keeps the review open, with the error', async () => {
  app.platform.isDiskFull.set(true);
  expect(await importFiles([KML])).toMatchObject({
    status: 'review',
    isSaving: false,
    error: { kind: 'storage' },
  });
});
