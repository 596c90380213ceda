import { createFakeApi } from '@dev/fakes/api/fake-api';
import { listFlights } from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, HOP } from '@dev/fakes/api/test-flight';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { STORAGE_FAILURE_WARNING } from '@/features/warnings/domain/warning';

import { AppProviders } from './app-providers';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

let app: TestApp;

async function renderApp(): Promise<void> {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders dependencies={app}>{children}</AppProviders>
  );
  renderRouter('./src/app', { wrapper });
  await screen.findByRole('tab', { name: 'Map' });
}

/** Text outside a Text component is an error on a phone, but not in a browser. */
function listBareStrings(): unknown[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && `${type}` !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

async function openTab(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

beforeEach(async () => {
  // The recorder's tick would otherwise update the screens at arbitrary moments.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  app = await createTestApp(createFakeApi());
  const session = app.sessionStore.getState();
  await session.updateProfile({ displayName: 'Pilot', role: 'pilot' });
  await session.acceptDisclaimer();
  await app.account.recording.locationStore.getState().requestPermission();
  await app.account.recording.store.getState().start({ balloonId: null });
  await createTestBalloon().fly(app, ...HOP);
});

afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

test('each of the five tabs renders', async () => {
  await renderApp();

  for (const name of ['Weather', 'Flights', 'Team', 'Settings', 'Map']) {
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(listBareStrings()).toEqual([]);
  }
});

test('each screen above the tabs renders', async () => {
  const flightPath = `/flights/${listFlights(app)[0]?.id}`;
  const paths = [
    flightPath,
    `${flightPath}/edit`,
    `${flightPath}/times`,
    '/account',
    '/balloons',
    '/balloons/new',
    '/flights/import',
    '/flights/new',
    '/flights/opening-balance',
    '/flights/recency',
    '/flights/statistics',
    '/load',
    '/offline-regions',
    '/offline-regions/new',
    '/paywall',
    '/preferences/attributions',
    '/preferences/fields',
    '/preferences/map',
    '/preferences/units',
    '/sensitive-areas',
    '/sensitive-areas/import',
    '/sensitive-areas/new',
    '/trajectory',
    '/weather-limits',
    '/weather-point',
  ];
  await renderApp();

  for (const path of paths) {
    await act(async () => router.push(path));
    expect([path, screen.queryAllByRole('button', { name: 'Back' }).length]).toEqual([path, 1]);
    expect([path, listBareStrings()]).toEqual([path, []]);
    await act(async () => router.back());
  }
});

test('a warning in flight shows over a dialog', async () => {
  await createTestBalloon().fly(app, { durationS: 120, speedMps: 3, climbRateMps: 1 });
  await renderApp();
  await act(async () =>
    app.account.recording.store.setState({ warnings: [STORAGE_FAILURE_WARNING] })
  );

  fireEvent.press(screen.getByRole('button', { name: 'Stop recording' }));

  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.getByRole('button', { name: /^Acknowledge: / })).toBeOnTheScreen();
});
