import type { Unsubscribe } from './common';

export interface NetworkService {
  /** True until the system reports no connection. A request can still fail while it is true. */
  isOnline(): boolean;
  /** Reports changes only. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
