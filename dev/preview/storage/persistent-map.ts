const STORE_NAME = 'entries';

function awaitRequest<Value>(request: IDBRequest<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A map that is loaded from IndexedDB once and writes each change through to it. */
export class PersistentMap<Value> extends Map<string, Value> {
  private constructor(private readonly database: IDBDatabase) {
    super();
  }

  static async load<Value>(name: string): Promise<PersistentMap<Value>> {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    const map = new PersistentMap<Value>(await awaitRequest(request));
    await map.readEntries();
    return map;
  }

  override set(key: string, value: Value): this {
    this.commitChange((store) => store.put(value, key));
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.commitChange((store) => store.delete(key));
    return super.delete(key);
  }

  /** Resolves after all earlier changes, because a read waits for the writes before it. */
  async flush(): Promise<void> {
    await awaitRequest(this.openStore('readonly').count());
  }

  private openStore(mode: IDBTransactionMode): IDBObjectStore {
    return this.database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  private async readEntries(): Promise<void> {
    const store = this.openStore('readonly');
    const [keys, values] = await Promise.all([
      awaitRequest(store.getAllKeys()),
      awaitRequest<Value[]>(store.getAll()),
    ]);
    values.forEach((value, index) => super.set(String(keys[index]), value));
  }

  private commitChange(change: (store: IDBObjectStore) => void): void {
    const store = this.openStore('readwrite');
    change(store);
    // An explicit commit completes even if the page unloads before the request's callback.
    store.transaction.commit();
  }
}
