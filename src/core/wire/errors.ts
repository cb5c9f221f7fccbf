import { errorMessage } from '../error-message';
import type { SocketFailure } from '../ports/socket';
import type { ServerMessage } from './pg-client';

export type LinkFailure =
  SocketFailure | 'wrong-host' | 'login' | 'cleartext' | 'protocol' | 'lost' | 'closed';

/** A link that could not be made, or that ended. */
export class ConnectionError extends Error {
  constructor(
    /** The server's SQLSTATE when it refused us, otherwise a `LinkFailure`. */
    readonly code: LinkFailure | (string & {}),
    message: string,
  ) {
    super(message);
  }
}

export class SqlError extends Error {
  readonly code: string;

  constructor(readonly fields: ServerMessage) {
    super([fields.message, fields.detail, fields.hint].filter(Boolean).join('\n'));
    this.code = fields.code;
  }
}

export const codeOf = (cause: unknown): unknown => (Object(cause) as { code?: unknown }).code;

export const protocolError = (what: string) =>
  new ConnectionError('protocol', `The server broke the PostgreSQL protocol: ${what}.`);

/** An error of the app's own, in the shape of the server's. */
export const clientMessage = (
  code: string,
  message: string,
  severity = 'ERROR',
): ServerMessage => ({
  severity,
  code,
  message,
  position: null,
});

export const sqlStateOf = (cause: unknown): string | undefined =>
  /^[\dA-Z]{5}$/.exec(String(codeOf(cause)))?.[0];

/** The message, after the server's SQLSTATE when there is one. */
export const describeFailure = (cause: unknown): string =>
  [sqlStateOf(cause), errorMessage(cause)].filter(Boolean).join(': ');
