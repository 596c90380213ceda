import { createFakeApi } from '@dev/fakes/api/fake-api';
import { createTestApp, disposeTestApps } from '@dev/fakes/api/test-app';
import { createAirspace, createPosition, indexHazards } from '@dev/hazard-samples/hazard-builders';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { computeViewport } from '@/core/platform/map/map-geometry';
import type { MapViewport } from '@/core/platform/map/map-view';
import { ToastContext } from '@/core/toast/toast-context';
import { createToastStore } from '@/core/toast/toast-store';
import { SettingsContext } from '@/features/settings/presentation/settings-context';

import { HazardsContext } from '../hazards-context';
import { useHazardLayers } from './use-hazard-layers';

// The map under test is the one in front.
jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual<typeof import('react')>('react');
  return { useFocusEffect: (effect: () => void) => useEffect(effect, [effect]) };
});

const FRAME = { width: 390, height: 790, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
const createViewport = (eastM: number) =>
  computeViewport({ center: createPosition(eastM), zoom: 13 }, FRAME);

afterEach(disposeTestApps);

test('a new fix, and the camera following it, redraw no airspace', async () => {
  const { hazards, settings } = (await createTestApp(createFakeApi())).account;
  const toastStore = createToastStore();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ToastContext value={toastStore}>
      <SettingsContext value={settings}>
        <HazardsContext value={hazards}>{children}</HazardsContext>
      </SettingsContext>
    </ToastContext>
  );
  hazards.store.setState({ airspaces: indexHazards({ airspaces: [createAirspace()] }).airspaces });
  const { result, rerender } = renderHook((viewport: MapViewport) => useHazardLayers(viewport), {
    wrapper,
    initialProps: createViewport(0),
  });
  const findAirspaceLayer = () => result.current.find(({ id }) => id === 'airspaces');
  const initialLayer = findAirspaceLayer();

  await act(async () => hazards.store.getState().followPosition(createPosition(5)));
  rerender(createViewport(5));

  expect(initialLayer?.polygons).toHaveLength(1);
  expect(findAirspaceLayer()).toBe(initialLayer);
});
