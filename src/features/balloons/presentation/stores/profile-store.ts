import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { StoredValue } from '@/core/storage/stored-value';

import type { BalloonRecords } from '../../domain/balloon-records';
import {
  deleteProfile,
  listProfiles,
  type Profile,
  type ProfileDraft,
  saveProfile,
} from '../../domain/profiles';

export interface ProfileStoreState {
  /** Sorted by name. */
  readonly profiles: readonly Profile[];
  /** Also holds the deleted profiles, which flights may still name. */
  readonly profilesById: ReadonlyMap<string, Profile>;
  /** The balloon for the next flight: the last choice on this phone, or else the first profile. */
  readonly selectedId: string | null;
  /** Set while the profiles cannot be read; `profiles` then holds the last ones that could. */
  readonly error: AppError | null;
  readonly reload: () => void;
  readonly select: (id: string | null) => void;
  readonly save: (id: string, draft: ProfileDraft) => Result<void, AppError>;
  readonly remove: (id: string) => Result<void, AppError>;
}

export type ProfileStore = StoreApi<ProfileStoreState>;

/** A null `balloonId` is the choice to fly without a profile. */
export interface BalloonChoice {
  readonly balloonId: string | null;
}

function findSelectedId(profiles: readonly Profile[], choice: BalloonChoice | null): string | null {
  if (choice?.balloonId === null) return null;
  return (profiles.find(({ id }) => id === choice?.balloonId) ?? profiles[0])?.id ?? null;
}

export function createProfileStore(
  records: BalloonRecords,
  storedChoice: StoredValue<BalloonChoice>,
  createId: () => string
): ProfileStore {
  let choice = storedChoice.get();

  const store = createStore<ProfileStoreState>((set, get) => ({
    profiles: [],
    profilesById: new Map(),
    selectedId: null,
    error: null,
    reload: () =>
      listProfiles(records).match(
        (allProfiles) => {
          const profiles = allProfiles.filter(({ isDeleted }) => !isDeleted);
          const profilesById = new Map(allProfiles.map((profile) => [profile.id, profile]));
          set({
            profiles,
            profilesById,
            selectedId: findSelectedId(profiles, choice),
            error: null,
          });
        },
        (error) => set({ error })
      ),
    select(balloonId) {
      choice = { balloonId };
      // If the write fails, the choice still holds until the app closes.
      storedChoice.set(choice);
      set({ selectedId: findSelectedId(get().profiles, choice) });
    },
    save: (id, draft) => saveProfile(records, id, draft, createId),
    remove: (id) => deleteProfile(records, id),
  }));

  const { reload } = store.getState();
  reload();
  records.balloons.subscribe(reload);
  records.cylinders.subscribe(reload);
  return store;
}
