import type { PgClient } from '@/core/wire/pg-client';
import { CONNECT_TIMEOUT_MS, parseConnectionUrl } from '@/core/wire/url';
import { connectTo } from '@/platform/node/pg-client';

/** As in libpq, a URL without sslmode means "prefer". */
export function opener(url: string): {
  database: string;
  open(database?: string): Promise<PgClient>;
} {
  const options = {
    sslMode: 'prefer' as const,
    timeoutMs: CONNECT_TIMEOUT_MS,
    ...parseConnectionUrl(url),
  };
  return {
    database: options.database,
    open: (database = options.database) => connectTo({ ...options, database }),
  };
}

export class UsageError extends Error {}
