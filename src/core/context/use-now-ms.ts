import { useEffect, useReducer } from 'react';

import { usePlatform } from './platform-context';

/** Returns the current time and re-renders the caller every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = usePlatform();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return clock.nowMs();
}
