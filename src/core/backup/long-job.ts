import type { PgClient } from '../wire/pg-client';

export interface JobProgress {
  /** From 0 to 1, when it can be told. */
  fraction?: number;
  bytes: number;
  activity: string;
}

export interface JobControl {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export function stopIfCancelled({ signal }: JobControl): void {
  if (signal?.aborted) throw new Error('Cancelled.');
}

/** Passes a cancel on to the running statement, for as long as the work lasts. */
export async function cancellable<Result>(
  { signal }: JobControl,
  client: () => PgClient,
  work: () => Promise<Result>,
): Promise<Result> {
  // When the server cannot be asked, ending the session stops the work just as well.
  const cancel = () =>
    void client()
      .cancel()
      .catch(() => client().close());
  signal?.addEventListener('abort', cancel);
  try {
    return await work();
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

export const majorVersion = (client: PgClient): number =>
  parseInt(client.parameter('server_version') ?? '', 10);

/** Settings that lift the time limits which the role or the database may have. */
export const withoutTimeLimits = (client: PgClient): string[] => [
  'statement_timeout = 0',
  'lock_timeout = 0',
  'idle_in_transaction_session_timeout = 0',
  ...(majorVersion(client) >= 17 ? ['transaction_timeout = 0'] : []),
];
