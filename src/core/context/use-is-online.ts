import { useSyncExternalStore } from 'react';

import { usePlatform } from './platform-context';

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
