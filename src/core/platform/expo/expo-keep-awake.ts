import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AppStateService } from '../app-state';
import type { KeepAwakeService } from '../keep-awake';
import { callNative } from './native-call';

export function createExpoKeepAwake(appState: AppStateService): KeepAwakeService {
  const activeTags = new Set<string>();

  function activate(tag: string): void {
    activeTags.add(tag);
    void callNative('unexpected', `activating keep-awake tag ${tag}`, () =>
      activateKeepAwakeAsync(tag)
    );
  }

  // On Android the flag belongs to the activity, which does not exist after a background launch.
  appState.subscribe((isForeground) => isForeground && activeTags.forEach(activate));

  return {
    activate,
    deactivate: (tag) => {
      activeTags.delete(tag);
      void callNative('unexpected', `deactivating keep-awake tag ${tag}`, () =>
        deactivateKeepAwake(tag)
      );
    },
  };
}
