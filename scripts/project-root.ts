import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Turns a path relative to the repository root into an absolute one. */
export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}
