// Starts the dev server and Metro, for the browser preview or for a phone's development build.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';

import { EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from '../../scripts/expo-cli';
import { resolveProjectPath } from '../../scripts/project-root';
import { runMain } from '../../scripts/run-main';
import { startApiProxy } from './api-proxy';
import { startDevServer, stopProcess } from './dev-server';
import { findFreePort, LOOPBACK_HOST } from './http-server';

const API_PORT = Number(process.env.API_PORT ?? 8080);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);

function findLanAddress(): string {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new Error('No network address found; set EXPO_PUBLIC_API_URL to this computer.');
  }
  return networkInterface.address;
}

function startMetro(
  projectDirectory: string,
  args: readonly string[],
  environment: Readonly<Record<string, string>>
): ChildProcess {
  return spawn(EXPO_CLI_PATH, ['start', '--port', `${METRO_PORT}`, ...args], {
    cwd: resolveProjectPath(projectDirectory),
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

/** Resolves when the user interrupts or one child exits, after stopping the other children. */
async function superviseProcesses(children: readonly ChildProcess[]): Promise<void> {
  await Promise.race([
    ...['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)),
    ...children.map((child) => once(child, 'exit')),
  ]);
  if (children.some((child) => child.exitCode)) process.exitCode = 1;
  await Promise.all(children.map(stopProcess));
}

async function runPreview(): Promise<void> {
  const port = await findFreePort();
  const server = await startDevServer({ host: LOOPBACK_HOST, port, stdio: 'inherit' });
  const proxy = await startApiProxy(server.url, API_PORT).catch(async (error: Error) => {
    await stopProcess(server.process);
    throw new Error(`${error.message}; set API_PORT to a free port.`);
  });
  console.log(`\n  App  http://localhost:${METRO_PORT}\n  API  ${proxy.url}\n`);

  const metro = startMetro('dev/preview', ['--web', '--localhost'], {
    EXPO_PUBLIC_API_URL: proxy.url,
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  });
  await superviseProcesses([server.process, metro]);
  await proxy.close();
}

async function runDevice(): Promise<void> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`;
  const server = await startDevServer({ host: '0.0.0.0', port: API_PORT, stdio: 'inherit' });
  console.log(`\n  API  ${apiUrl} (open to the local network)\n`);

  const metro = startMetro('dev/device', ['--dev-client'], { EXPO_PUBLIC_API_URL: apiUrl });
  await superviseProcesses([server.process, metro]);
}

runMain(async () => {
  const target = process.argv[2];
  if (target === 'preview') return runPreview();
  if (target === 'device') return runDevice();
  throw new Error(`target must be "preview" or "device", received "${target}"`);
});
