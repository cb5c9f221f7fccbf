import type { ByteSink, ByteSource } from '../ports/streams';

export type SslMode = 'disable' | 'prefer' | 'require' | 'verify-full';

export interface ConnectOptions {
  host: string;
  port: number;
  database: string;
  user: string;
  password: string;
  sslMode: SslMode;
  timeoutMs: number;
  /** Refuses every other way of logging in, so that a stranger on the port learns nothing. */
  scramOnly?: boolean;
  /** PEM certificates to trust in place of the system's. */
  ca?: string;
  requireChannelBinding?: boolean;
  /** The user agreed to the password being sent as it is over an unencrypted link. */
  allowCleartext?: boolean;
}

export interface Column {
  name: string;
  typeOid: number;
  /** Known for built-in types; otherwise the OID as text, until it is looked up. */
  typeName: string;
  /** From a binary cursor. Its cells are given as hex. */
  binary?: boolean;
}

/** Rows kept as wire bytes. A cell is decoded when it is asked for. */
export interface Rows {
  readonly length: number;
  readonly keptBytes: number;
  /** The server's text, or null for NULL. `maxBytes` decodes only the start of a long value. */
  cell(row: number, column: number, maxBytes?: number): string | null;
  /** The size that the server sent, or -1 for NULL. */
  byteLength(row: number, column: number): number;
  /** True when only the start of the value fitted in the byte budget. */
  isCut(row: number, column: number): boolean;
}

/** The fields of an ErrorResponse or a NoticeResponse. */
export interface ServerMessage {
  severity: string;
  /** The SQLSTATE. */
  code: string;
  message: string;
  /** 1-based, in code points of the statement. */
  position: number | null;
  detail?: string;
  hint?: string;
  where?: string;
  schema?: string;
  table?: string;
  column?: string;
  dataType?: string;
  constraint?: string;
  internalQuery?: string;
  internalPosition?: string;
  file?: string;
  line?: string;
  routine?: string;
}

export interface QueryOutcome {
  columns: Column[];
  rows: Rows;
  /** Rows returned (kept or not) or affected. */
  rowCount: number;
  /** Such as "INSERT 0 2". */
  commandTag: string | null;
  /** How many statements of the message ran to their end. */
  completed: number;
  notices: ServerMessage[];
  error: ServerMessage | null;
}

export interface QueryOptions {
  /** Rows past either bound are counted and dropped. Without them, everything is kept. */
  keep?: { rows: number; bytes: number };
  /** Called as rows arrive, with the outcome so far. */
  onProgress?: (outcome: QueryOutcome) => void;
  copyIn?: ByteSource;
  /** Without it, the lines of a COPY TO STDOUT become rows of one column. */
  copyOut?: ByteSink;
}

export type TransactionStatus = 'idle' | 'open' | 'failed';

/** One session with a server, local or remote. */
export interface PgClient {
  readonly isOpen: boolean;
  readonly encrypted: boolean;
  readonly backendPid: number;
  readonly transactionStatus: TransactionStatus;
  /** A setting that the server reports, such as server_version or standard_conforming_strings. */
  parameter(name: string): string | undefined;
  /** Rejects with a ConnectionError. */
  connect(options: ConnectOptions): Promise<void>;
  /**
   * Sends one Query message; calls are answered in order. An SQL error resolves with `error` set.
   * A lost link rejects with a ConnectionError, and the outcome is then unknown.
   */
  query(sql: string | Uint8Array, options?: QueryOptions): Promise<QueryOutcome>;
  /** Cancels the running statement. Later queries wait, so that it cannot hit one of them. */
  cancel(): Promise<void>;
  close(): Promise<void>;
  /** Tells of a link that ended without `close`. Returns a function that stops listening. */
  onLost(listener: (cause: Error) => void): () => void;
}
