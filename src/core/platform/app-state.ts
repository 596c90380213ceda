import type { Unsubscribe } from './common';

export interface AppStateService {
  isForeground(): boolean;
  /** Reports changes only. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
