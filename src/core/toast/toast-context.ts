import type { StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { ToastStore } from './toast-store';

export const [ToastContext, useToastStore] =
  createRequiredContext<StoreApi<ToastStore>>('ToastContext');

export function useToast(): Pick<ToastStore, 'showSuccess' | 'showFailure'> {
  return useToastStore().getInitialState();
}
