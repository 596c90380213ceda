import { err, type Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { PickedDocument } from '@/core/platform/document-picker';

import {
  MAX_PLACE_FILE_SIZE_BYTES,
  mergePlaces,
  type PlaceFile,
  type PlaceFileFailure,
  type ReadPlaceFile,
} from '../../domain/import/place-file';
import type { ImportChoices, ImportCounts, SavePlaces } from '../../domain/import/save-places';

export interface RefusedFile {
  readonly fileName: string;
  readonly failure: PlaceFileFailure;
}

export interface ReviewState {
  readonly status: 'review';
  readonly places: PlaceFile;
  readonly isSaving: boolean;
  /** Of the last attempt to save. What it stored is skipped by the next one. */
  readonly error: AppError | null;
}

export type PlaceImportState =
  | { readonly status: 'idle' | 'reading' }
  | ({ readonly status: 'refused' } & RefusedFile)
  | ReviewState
  | { readonly status: 'finished'; readonly counts: ImportCounts };

export interface PlaceImportStoreState {
  readonly state: PlaceImportState;
  /** Stores nothing. One refused file refuses the selection. */
  readonly readDocuments: (documents: readonly PickedDocument[]) => Promise<void>;
  readonly save: (choices: ImportChoices) => Promise<void>;
}

export type PlaceImportStore = StoreApi<PlaceImportStoreState>;

export function createPlaceImportStore(
  readPlaceFile: ReadPlaceFile,
  savePlaces: SavePlaces
): PlaceImportStore {
  async function readDocument(
    document: PickedDocument
  ): Promise<Result<PlaceFile, PlaceFileFailure>> {
    if (document.sizeBytes > MAX_PLACE_FILE_SIZE_BYTES) return err({ cause: 'tooLarge' });
    const bytes = await document.readBytes();
    return bytes.isOk() ? readPlaceFile(bytes.value) : err({ cause: 'unreadable' });
  }

  return createStore<PlaceImportStoreState>((set, get) => ({
    state: { status: 'idle' },

    async readDocuments(documents) {
      if (documents.length === 0) return;
      set({ state: { status: 'reading' } });
      const files: PlaceFile[] = [];
      for (const document of documents) {
        const file = await readDocument(document);
        if (file.isErr())
          return set({
            state: { status: 'refused', fileName: document.name, failure: file.error },
          });
        files.push(file.value);
      }
      set({
        state: { status: 'review', places: mergePlaces(files), isSaving: false, error: null },
      });
    },

    async save(choices) {
      const { state } = get();
      if (state.status !== 'review' || state.isSaving) return;
      set({ state: { ...state, isSaving: true, error: null } });
      const result = await savePlaces(state.places, choices);
      set({
        state: result.match<PlaceImportState>(
          (counts) => ({ status: 'finished', counts }),
          (error) => ({ ...state, error })
        ),
      });
    },
  }));
}
