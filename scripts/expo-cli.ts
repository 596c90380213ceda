import { resolveProjectPath } from './project-root';
import { runCommand } from './run-command';

export const EXPO_CLI_PATH = resolveProjectPath('node_modules/.bin/expo');

/** The project uses no Expo account or hosted service, so the CLI stays off the network. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a non-interactive Expo command in the Expo project at `projectDirectory`. */
export function runExpoCommand(projectDirectory: string, args: readonly string[]): Promise<void> {
  return runCommand(EXPO_CLI_PATH, args, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
