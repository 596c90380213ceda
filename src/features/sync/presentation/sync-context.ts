import { createRequiredContext } from '@/core/context/create-required-context';

import type { SyncStore } from './stores/sync-store';

export const [SyncContext, useSyncFeature] = createRequiredContext<{ readonly store: SyncStore }>(
  'SyncContext'
);
