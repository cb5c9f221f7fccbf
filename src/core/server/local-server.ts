import type { ConnectOptions } from '../wire/pg-client';

export type ServerStatus = 'stopped' | 'starting' | 'running' | 'stopping' | 'error';

/** Why the status is `error`, which decides the way forward that is offered. */
export type ServerProblem = 'space' | 'login' | 'settings' | 'slow' | 'killed' | 'other';

export interface LocalServerState {
  status: ServerStatus;
  port: number;
  dataDirBytes: number;
  lastError: string | null;
  problem: ServerProblem | null;
  /** What a start is doing now. */
  step: string | null;
  version: string | null;
  startedAt: number | null;
  freeBytes: number | null;
}

/** The PostgreSQL server on this device. */
export interface LocalServer {
  /** Resolves once a login has worked; otherwise rejects and the status is `error`. */
  start(): Promise<void>;
  stop(): Promise<void>;
  status(): LocalServerState;
  /** Returns a function that stops listening. */
  subscribe(listener: (state: LocalServerState) => void): () => void;
  /** How to log in to the running server as its owner. */
  connectOptions(database: string): ConnectOptions;
  createDatabase(name: string): Promise<void>;
  dropDatabase(name: string): Promise<void>;
  logTail(): Promise<string>;
}

export const stoppedState: LocalServerState = {
  status: 'stopped',
  port: 5432,
  dataDirBytes: 0,
  lastError: null,
  problem: null,
  step: null,
  version: null,
  startedAt: null,
  freeBytes: null,
};

export class ServerFailure extends Error {
  constructor(
    readonly problem: ServerProblem,
    message: string,
  ) {
    super(message);
  }
}

const MIN_FREE_BYTES = 100 << 20;

export function requireFreeSpace(freeBytes: number, purpose: string): void {
  if (freeBytes >= MIN_FREE_BYTES) return;
  const free = Math.floor(freeBytes / 2 ** 20);
  throw new ServerFailure(
    'space',
    `Only ${free} MB of storage is free. Free at least 100 MB to ${purpose}.`,
  );
}
