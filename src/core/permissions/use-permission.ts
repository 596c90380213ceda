import { useEffect, useState } from 'react';

import { usePlatform } from '@/core/context/platform-context';
import type { PermissionStatus } from '@/core/platform/common';

interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Returns the status, null until known, and reads it again on return from the system settings. */
export function usePermission(source: PermissionSource) {
  const { appState } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void source.getPermission().then(setStatus);
    readStatus();
    return appState.subscribe(readStatus);
  }, [source, appState]);

  return { status, request: () => source.requestPermission().then(setStatus) };
}
