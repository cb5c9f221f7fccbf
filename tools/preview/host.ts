import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';
import { WebSocketServer, type WebSocket } from 'ws';

import { errorMessage } from '@/core/error-message';
import {
  decodeFrame,
  encodeFrame,
  type HostCall,
  type HostReply,
} from '@/platform/preview-protocol';

import type { Services } from './services';

type Method = (...args: unknown[]) => unknown;

async function answer(offered: Record<string, object>, call: HostCall): Promise<HostReply> {
  try {
    const service = offered[call.service] as Record<string, Method | undefined> | undefined;
    if (!service?.[call.method]) throw new Error(`The host has no ${call.service}.${call.method}.`);
    return { id: call.id, result: await service[call.method]?.(...call.args) };
  } catch (cause) {
    const { code } = Object(cause) as { code?: unknown };
    return { id: call.id, error: { message: errorMessage(cause), code } };
  }
}

function servePage(link: WebSocket, services: Services): void {
  const offered = services.forPage((cleanUp) => link.once('close', cleanUp));
  link.on('error', () => link.terminate());
  link.on('message', (frame: Buffer) => {
    Promise.resolve(frame)
      .then((bytes) => answer(offered, decodeFrame<HostCall>(bytes)))
      .then((reply) => link.send(encodeFrame(reply)))
      .catch(() => link.terminate());
  });
}

/**
 * Serves the bundle and the services on loopback. The services can open sockets and run a
 * database server, so another site in the same browser must not reach them: a request needs our
 * Host, and a link our Origin and this run's token as well.
 */
export async function startHost(bundle: string, services: Services, port: number) {
  const token = randomBytes(24).toString('hex');
  const serveFile = sirv(bundle, { dev: true });
  const server = createServer((request, response) => {
    if (!isOurHost(request)) return response.writeHead(403).end();
    response.setHeader('X-Frame-Options', 'DENY');
    serveFile(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  function isOurHost({ headers }: IncomingMessage): boolean {
    return ['127.0.0.1', 'localhost'].some((name) => headers.host === `${name}:${boundPort}`);
  }

  function mayLink(request: IncomingMessage): boolean {
    const [expected, given] = [Buffer.from(`/host?token=${token}`), Buffer.from(request.url ?? '')];
    return (
      isOurHost(request) &&
      request.headers.origin === `http://${request.headers.host}` &&
      given.length === expected.length &&
      timingSafeEqual(given, expected)
    );
  }

  const links = new WebSocketServer({
    server,
    verifyClient: ({ req }: { req: IncomingMessage }) => mayLink(req),
  });
  links.on('connection', (link) => servePage(link, services));

  return {
    url: `http://127.0.0.1:${boundPort}/#${token}`,
    close() {
      links.clients.forEach((link) => link.terminate());
      server.close().closeAllConnections();
    },
  };
}
