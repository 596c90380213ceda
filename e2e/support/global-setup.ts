import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { startDevServer, stopProcess } from '../../dev/scripts/dev-server';
import {
  closeServer,
  findFreePort,
  formatLoopbackUrl,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../../dev/scripts/http-server';
import { resolveProjectPath } from '../../scripts/project-root';
import { buildPreview } from './preview-build';
import { createThrowawayStorage } from './throwaway-storage';

const SERVER_LOG_PATH = resolveProjectPath('test-results/server.log');

/** Starts the dev server and serves the preview; workers read both addresses from the environment. */
export default async function startServices(): Promise<() => Promise<void>> {
  // Playwright runs the teardown on SIGINT, but not on SIGTERM.
  process.on('SIGTERM', () => process.kill(process.pid, 'SIGINT'));

  const previewDirectory = await buildPreview();

  fs.mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logDescriptor = fs.openSync(SERVER_LOG_PATH, 'w');
  const storage = createThrowawayStorage();
  const server = await startDevServer({
    host: LOOPBACK_HOST,
    port: await findFreePort(),
    environment: { ...storage.environment, TEAM_ROOMS: 'redis' },
    stdio: ['ignore', logDescriptor, logDescriptor],
  }).catch(async (error: Error) => {
    console.error(fs.readFileSync(SERVER_LOG_PATH, 'utf8'));
    await storage.remove();
    throw error;
  });
  process.env.E2E_SERVER_URL = server.url;

  const previewServer = http.createServer(sirv(previewDirectory, { single: true, etag: true }));
  process.env.E2E_PREVIEW_URL = formatLoopbackUrl(await listenOnLoopback(previewServer));

  return async function stopServices() {
    await closeServer(previewServer);
    await stopProcess(server.process);
    await storage.remove();
  };
}
