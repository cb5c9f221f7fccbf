import type { ConnectOptions } from '../wire/pg-client';

export type ServerStatus = 'stopped' | 'starting' | 'running' | 'stopping' | 'error';

export interface LocalServerState {
  status: ServerStatus;
  port: number;
  dataDirBytes: number;
  lastError: string | null;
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
