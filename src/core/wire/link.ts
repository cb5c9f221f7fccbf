import { errorMessage } from '../error-message';
import type { Cryptography } from '../ports/crypto';
import type { SocketFailure, Sockets } from '../ports/socket';
import { finishesWithin } from '../time';
import { codeOf, ConnectionError } from './errors';
import type { ConnectOptions } from './pg-client';

export interface Transport {
  sockets: Sockets;
  crypto: Cryptography;
}

/** The socket's own timeout comes first, as it knows the cause, but it cannot bound a DNS look-up. */
const NATIVE_LEAD_MS = 500;

const tlsFor = {
  disable: 'off',
  prefer: 'prefer',
  require: 'require',
  'verify-full': 'verify',
} as const;

export const timedOut = ({ host, port, timeoutMs }: ConnectOptions) =>
  new ConnectionError('timeout', `${host}:${port} did not answer within ${timeoutMs / 1000} s.`);

function explain(cause: unknown, options: ConnectOptions): ConnectionError {
  const code = codeOf(cause) as SocketFailure;
  const reason = errorMessage(cause);
  switch (code) {
    case 'timeout':
      return timedOut(options);
    case 'ssl-refused':
      return new ConnectionError(
        code,
        'The server does not offer SSL. Turn SSL on there, or choose "prefer" or "disable" to connect unencrypted.',
      );
    case 'certificate':
      return new ConnectionError(
        code,
        `The server's certificate is not trusted (${reason}). Import your provider's CA file, or choose "require" to encrypt without checking who answers.`,
      );
    case 'handshake':
      return new ConnectionError(code, `SSL could not be set up: ${reason}`);
    default:
      return new ConnectionError(
        'unreachable',
        `Could not reach ${options.host}:${options.port}: ${reason}`,
      );
  }
}

/** A socket to the server, encrypted and checked as the SSL mode asks, before anything is sent. */
export async function openLink({ sockets, crypto }: Transport, options: ConnectOptions) {
  const { host, port, sslMode, ca, timeoutMs } = options;
  // As in libpq, "require" checks the chain when it has a CA to check it against.
  const tls = sslMode === 'require' && ca ? 'verify' : tlsFor[sslMode];
  const connecting = sockets
    .connect({ host, port, tls, ca: ca || undefined, timeoutMs })
    .catch((cause) => Promise.reject(explain(cause, options)));
  if (!(await finishesWithin(timeoutMs + NATIVE_LEAD_MS, connecting))) {
    connecting.then(({ id }) => sockets.close(id)).catch(() => undefined);
    throw timedOut(options);
  }
  const link = await connecting;
  if (sslMode !== 'verify-full') return link;
  if (link.certificate && (await crypto.certificateNamesHost(link.certificate, host))) return link;
  await sockets.close(link.id);
  throw new ConnectionError(
    'wrong-host',
    `The server's certificate is not for "${host}". Use the host name that it was issued for, or choose "require" to encrypt without checking the name.`,
  );
}
