import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from './project-root';

/**
 * Runs a program to its end, by default in the repository root and with this process's output.
 * Rejects unless it exits with code 0.
 */
export async function runCommand(
  command: string,
  args: readonly string[],
  options: SpawnOptions = {}
): Promise<void> {
  const child = spawn(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit', ...options });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${[command, ...args].join(' ')}" exited with ${exitCode ?? signal}`);
  }
}
