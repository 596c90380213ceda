import { createQnhStore, manualQnhSchema } from '@/features/weather/presentation/stores/qnh-store';

import type { AccountContext } from '../account-context';

export function createQnhFeature({ platform, createStoredValue }: AccountContext) {
  return {
    store: createQnhStore(createStoredValue('qnh.manual', manualQnhSchema), platform.clock),
  };
}

export type QnhFeature = ReturnType<typeof createQnhFeature>;
