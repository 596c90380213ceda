import { SECRETS_STORAGE_KEY } from './storage-keys';

/** The values of the fake secure storage, written through to localStorage. */
export class SecretMap extends Map<string, string> {
  constructor() {
    super();
    const stored = JSON.parse(localStorage.getItem(SECRETS_STORAGE_KEY) ?? '{}') as Record<
      string,
      string
    >;
    for (const [key, value] of Object.entries(stored)) this.set(key, value);
  }

  override set(key: string, value: string): this {
    super.set(key, value);
    this.saveEntries();
    return this;
  }

  override delete(key: string): boolean {
    const wasPresent = super.delete(key);
    this.saveEntries();
    return wasPresent;
  }

  private saveEntries(): void {
    localStorage.setItem(SECRETS_STORAGE_KEY, JSON.stringify(Object.fromEntries(this)));
  }
}
