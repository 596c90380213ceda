export interface KeepAwakeService {
  /** The screen stays on while at least one `tag` is active. Idempotent. */
  activate(tag: string): void;
  deactivate(tag: string): void;
}
