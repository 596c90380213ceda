import http from 'node:http';
import type { Socket } from 'node:net';

import { createProxyServer } from 'http-proxy-3';

import { closeServer, formatLoopbackUrl, listenOnLoopback } from './http-server';

/** A browser cannot set headers on a WebSocket, so the preview sends its token in the URL. */
const SOCKET_TOKEN_PARAMETER = 'token';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, *',
  'access-control-expose-headers': '*',
  'access-control-max-age': '600',
};

export interface ApiProxy {
  readonly url: string;
  /** While blocked, open connections are dropped and new ones are reset, WebSockets included. */
  setBlocked(isBlocked: boolean): void;
  close(): Promise<void>;
}

function moveTokenToHeader(request: http.IncomingMessage): void {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const token = url.searchParams.get(SOCKET_TOKEN_PARAMETER);
  if (token === null) return;
  url.searchParams.delete(SOCKET_TOKEN_PARAMETER);
  request.url = url.pathname + url.search;
  request.headers.authorization = `Bearer ${encodeURIComponent(token)}`;
}

/**
 * Makes a browser look like a phone to the server at `serverUrl`, which therefore needs no CORS
 * and keeps its WebSocket origin check.
 */
export async function startApiProxy(serverUrl: string, port = 0): Promise<ApiProxy> {
  const proxy = createProxyServer({ target: serverUrl });
  proxy.on('proxyRes', (serverResponse) => Object.assign(serverResponse.headers, CORS_HEADERS));
  proxy.on('error', (_error, request) => request.socket.destroy());

  const server = http.createServer((request, response) => {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    delete request.headers.origin;
    proxy.web(request, response);
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    delete request.headers.origin;
    moveTokenToHeader(request);
    proxy.ws(request, socket, head);
  });

  const sockets = new Set<Socket>();
  let isBlocked = false;
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (isBlocked) socket.destroy();
  });
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: formatLoopbackUrl(await listenOnLoopback(server, port)),
    setBlocked(value) {
      isBlocked = value;
      if (isBlocked) dropConnections();
    },
    close() {
      dropConnections();
      return closeServer(server);
    },
  };
}
