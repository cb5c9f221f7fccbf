import { once } from 'node:events';
import { connect, isIP, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';

import type { SocketFailure, SocketRequest, Sockets } from '@/core/ports/socket';

const SSL_REQUEST = Uint8Array.of(0, 0, 0, 8, 4, 210, 22, 47);

const failure = (code: SocketFailure, message: string) =>
  Object.assign(new Error(message), { code });

function nextChunk(socket: Socket): Promise<Buffer | null> {
  return new Promise((resolve) => {
    const attempt = () => {
      const chunk = socket.read() as Buffer | null;
      if (chunk === null && !socket.destroyed && !socket.readableEnded) return;
      socket.off('readable', attempt).off('close', attempt);
      resolve(chunk);
    };
    socket.on('readable', attempt).on('close', attempt);
    attempt();
  });
}

async function negotiate(plain: Socket, { host, tls, ca }: SocketRequest) {
  await once(plain, 'connect').catch((cause: NodeJS.ErrnoException) => {
    throw failure(
      'unreachable',
      cause.code === 'ECONNREFUSED' ? 'connection refused' : cause.message,
    );
  });
  if (tls === 'off') return { socket: plain, certificate: null };
  plain.write(SSL_REQUEST);
  const answer = (await nextChunk(plain))?.toString('latin1');
  if (answer === 'N' && tls === 'prefer') return { socket: plain, certificate: null };
  if (answer === 'N') throw failure('ssl-refused', 'the server refused SSL');
  // Bytes sent ahead of the handshake could come from anyone on the way.
  if (answer !== 'S')
    throw failure('unreachable', 'it does not answer as a PostgreSQL server does');

  const servername = isIP(host) ? undefined : host;
  const socket = connectTls({
    socket: plain,
    servername,
    ca,
    rejectUnauthorized: false,
    checkServerIdentity: () => undefined,
  });
  socket.on('error', () => socket.destroy());
  await once(socket, 'secureConnect').catch((cause: Error) =>
    Promise.reject(failure('handshake', cause.message)),
  );
  if (tls === 'verify' && !socket.authorized) {
    throw failure(
      'certificate',
      String(socket.authorizationError).toLowerCase().replaceAll('_', ' '),
    );
  }
  return { socket, certificate: socket.getPeerCertificate().raw };
}

export function createNodeSockets(): Sockets & { closeAll(): void } {
  const open = new Map<number, Socket>();
  let lastId = 0;
  return {
    async connect(request) {
      const plain = connect({
        host: request.host,
        port: request.port,
        noDelay: true,
        keepAlive: true,
        keepAliveInitialDelay: 30_000,
      });
      plain.on('error', () => plain.destroy());
      let timer: NodeJS.Timeout | undefined;
      const late = new Promise<never>((_, reject) => {
        timer = setTimeout(() => reject(failure('timeout', 'timed out')), request.timeoutMs);
      });
      try {
        const { socket, certificate } = await Promise.race([negotiate(plain, request), late]);
        open.set(++lastId, socket);
        return { id: lastId, certificate };
      } catch (cause) {
        plain.destroy();
        throw cause;
      } finally {
        clearTimeout(timer);
      }
    },
    async read(id) {
      const socket = open.get(id);
      const chunk = socket ? await nextChunk(socket) : null;
      // A plain view: slicing a Buffer is several times slower.
      return chunk && new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length);
    },
    write: (id, bytes) =>
      new Promise((resolve, reject) => {
        const socket = open.get(id);
        if (!socket) return reject(new Error('The socket is closed.'));
        socket.write(bytes, (error) => (error ? reject(error) : resolve()));
      }),
    async close(id) {
      open.get(id)?.destroy();
      open.delete(id);
    },
    closeAll: () => open.forEach((socket) => socket.destroy()),
  };
}
