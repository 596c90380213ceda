import type { FakeDatabaseService } from '../../fakes/fake-database';
import type { FakeStorage } from '../../fakes/fake-platform';
import { PersistentMap } from './persistent-map';
import { SecretMap } from './secret-map';

export interface BrowserStorage extends FakeStorage {
  flush(): Promise<unknown>;
}

export async function loadBrowserStorage(): Promise<BrowserStorage> {
  const maps = await Promise.all([
    PersistentMap.load<Uint8Array>('crownline-databases'),
    PersistentMap.load<Uint8Array>('crownline-files'),
  ]);
  const [databases, files] = maps;
  const secrets = new SecretMap();
  return { databases, files, secrets, flush: () => Promise.all(maps.map((map) => map.flush())) };
}

/** Saves the changed databases after each task that writes, and before the page unloads. */
export function saveDatabasesOnWrite(database: FakeDatabaseService): void {
  let isScheduled = false;

  function saveSnapshots(): void {
    isScheduled = false;
    database.saveSnapshots();
  }

  database.subscribeToWrites(() => {
    if (!isScheduled) setTimeout(saveSnapshots);
    isScheduled = true;
  });
  window.addEventListener('beforeunload', saveSnapshots);
}
