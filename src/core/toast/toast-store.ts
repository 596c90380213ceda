import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import { describeError } from '@/core/i18n/describe-error';

export interface Toast {
  readonly tone: 'success' | 'danger';
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** One brief message at a time, for the outcome of an action. Flight warnings never use it. */
export interface ToastStore {
  readonly toast: Toast | null;
  /** Set by a screen whose controls the default position would cover. */
  readonly bottomOffset: number | null;
  readonly showSuccess: (message: string, action?: Toast['action']) => void;
  readonly showFailure: (cause: AppError | string) => void;
  readonly dismiss: () => void;
}

export function createToastStore(): StoreApi<ToastStore> {
  return createStore<ToastStore>()((set) => ({
    toast: null,
    bottomOffset: null,
    showSuccess: (message, action) => set({ toast: { tone: 'success', message, action } }),
    showFailure: (cause) =>
      set({
        toast: {
          tone: 'danger',
          message: typeof cause === 'string' ? cause : describeError(cause),
        },
      }),
    dismiss: () => set({ toast: null }),
  }));
}
