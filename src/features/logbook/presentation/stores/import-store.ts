import { err } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { yieldToEventLoop } from '@/core/collections/for-each-in-slices';
import type { PickedDocument } from '@/core/platform/document-picker';

import {
  type ImportResult,
  type ImportTrackFile,
  isTooLarge,
} from '../../domain/import/import-track-file';

export interface FileOutcome {
  readonly fileName: string;
  readonly result: ImportResult;
}

export type ImportState =
  | { readonly status: 'idle' }
  | {
      readonly status: 'importing' | 'finished';
      readonly fileCount: number;
      /** One for each file handled so far; fewer than `fileCount` after a cancellation. */
      readonly outcomes: readonly FileOutcome[];
    };

export interface ImportStoreState {
  readonly state: ImportState;
  /** Does nothing while an import runs. One file's failure does not stop the others. */
  readonly importDocuments: (documents: readonly PickedDocument[]) => Promise<void>;
  /** Stops after the current file. */
  readonly cancel: () => void;
}

export type ImportStore = StoreApi<ImportStoreState>;

/** Belongs to the account, so that an import continues when its screen closes. */
export function createImportStore(importTrackFile: ImportTrackFile): ImportStore {
  let isCancelled = false;

  return createStore<ImportStoreState>((set, get) => ({
    state: { status: 'idle' },

    async importDocuments(documents) {
      if (documents.length === 0 || get().state.status === 'importing') return;
      isCancelled = false;
      const fileCount = documents.length;
      // Oversized files are reported at once instead of waiting for their turn.
      let outcomes = documents
        .filter(isTooLarge)
        .map(({ name }): FileOutcome => ({ fileName: name, result: err({ cause: 'tooLarge' }) }));
      for (const document of documents.filter((each) => !isTooLarge(each))) {
        set({ state: { status: 'importing', fileCount, outcomes } });
        await yieldToEventLoop();
        if (isCancelled) break;
        const result = await importTrackFile(document);
        outcomes = [...outcomes, { fileName: document.name, result }];
      }
      set({ state: { status: 'finished', fileCount, outcomes } });
    },

    cancel() {
      isCancelled = true;
    },
  }));
}
