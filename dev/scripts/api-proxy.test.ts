import { once } from 'node:events';
import http from 'node:http';

import { WebSocket, WebSocketServer } from 'ws';

import { type ApiProxy, startApiProxy } from './api-proxy';
import { closeServer, formatLoopbackUrl, listenOnLoopback } from './http-server';

let server: http.Server;
let socketServer: WebSocketServer;
let proxy: ApiProxy;

beforeEach(async () => {
  server = http.createServer((_request, response) => response.end('ok'));
  socketServer = new WebSocketServer({ server });
  proxy = await startApiProxy(formatLoopbackUrl(await listenOnLoopback(server)));
});

afterEach(async () => {
  socketServer.clients.forEach((client) => client.terminate());
  await proxy.close();
  await closeServer(server);
});

async function connectSocket() {
  const socket = new WebSocket(`${proxy.url}/team?token=a.b-c`, { origin: 'http://localhost:1' });
  const [[, request]] = await Promise.all([once(socketServer, 'connection'), once(socket, 'open')]);
  return { socket, request: request as http.IncomingMessage };
}

test('a response allows any origin', async () => {
  const response = await fetch(proxy.url);

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test('a WebSocket token moves from the URL to the Authorization header', async () => {
  const { request } = await connectSocket();

  expect([request.url, request.headers.authorization]).toEqual(['/team', 'Bearer a.b-c']);
});

test('a WebSocket handshake reaches the server without Origin', async () => {
  const { request } = await connectSocket();

  expect(request.headers.origin).toBeUndefined();
});

test('blocking drops an open WebSocket', async () => {
  const { socket } = await connectSocket();

  proxy.setBlocked(true);

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1006);
});

test('requests fail only while blocked', async () => {
  proxy.setBlocked(true);
  await expect(fetch(proxy.url)).rejects.toThrow();

  proxy.setBlocked(false);
  expect((await fetch(proxy.url)).status).toBe(200);
});
