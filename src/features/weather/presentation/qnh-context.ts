import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { Qnh } from '../domain/qnh/qnh';
import type { QnhStore } from './stores/qnh-store';

export const [QnhContext, useQnhFeature] = createRequiredContext<{ readonly store: QnhStore }>(
  'QnhContext'
);

export function useQnh(): Qnh {
  return useStore(useQnhFeature().store, ({ qnh }) => qnh);
}
