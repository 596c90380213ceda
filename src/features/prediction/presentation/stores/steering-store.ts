import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  computeSteering,
  type Steering,
  type SteeringRequest,
} from '../../domain/compute-steering';

export interface SteeringStoreState {
  /** Null until there is a position. */
  readonly steering: Steering | null;
  /** Too costly for every fix: the Map tab calls it every few seconds while it is in front. */
  readonly refresh: () => void;
}

export type SteeringStore = StoreApi<SteeringStoreState>;

export function createSteeringStore(getRequest: () => SteeringRequest | null): SteeringStore {
  return createStore<SteeringStoreState>((set) => ({
    steering: null,
    refresh() {
      const request = getRequest();
      set({ steering: request && computeSteering(request) });
    },
  }));
}
