import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { resolveProjectPath } from '../../scripts/project-root';
import { runCommand } from '../../scripts/run-command';
import { formatLoopbackUrl } from './http-server';

const BINARY_PATH = resolveProjectPath('.cache/dev-server');
/** Without the VCS stamp a new commit causes no relink, and without DWARF a link is faster. */
const BUILD_FLAGS = ['-buildvcs=false', '-ldflags=-w'];
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface DevServerOptions {
  readonly host: string;
  readonly port: number;
  /** Variables for the server, on top of this process's environment. */
  readonly environment?: Readonly<Record<string, string>>;
  readonly stdio: StdioOptions;
}

export interface DevServer {
  readonly url: string;
  readonly process: ChildProcess;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

function checkReadiness(url: string): Promise<boolean> {
  return fetch(`${url}/readyz`).then(
    (response) => response.ok,
    () => false
  );
}

async function waitUntilReady(server: DevServer): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkReadiness(server.url))) {
    if (hasExited(server.process)) throw new Error('The dev server exited during start-up.');
    if (Date.now() > deadline) {
      await stopProcess(server.process);
      throw new Error(`The dev server was not ready within ${START_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Builds and starts server/dev, and resolves once it is ready. The caller stops its process. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  await runCommand('go', ['-C', 'server', 'build', ...BUILD_FLAGS, '-o', BINARY_PATH, './dev']);
  const child = spawn(BINARY_PATH, {
    cwd: resolveProjectPath('server'),
    env: { ...process.env, ...options.environment, HOST: options.host, PORT: `${options.port}` },
    stdio: options.stdio,
  });
  process.once('exit', () => child.kill('SIGTERM'));

  const server = { url: formatLoopbackUrl(options.port), process: child };
  await waitUntilReady(server);
  return server;
}
