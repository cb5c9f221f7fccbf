import { codeOf, SqlError } from './errors';
import type { PgClient, QueryOptions, QueryOutcome } from './pg-client';

const LOCK_NOT_AVAILABLE = '55P03';

/** Runs SQL of the app's own, for which an error is an exception. */
export async function execute(
  client: PgClient,
  sql: string,
  options?: QueryOptions,
): Promise<QueryOutcome> {
  const outcome = await client.query(sql, options);
  if (outcome.error) throw new SqlError(outcome.error);
  return outcome;
}

/** The rows of a catalog query as objects, with numbers, booleans and arrays as such. */
export async function selectRecords<Row>(
  client: PgClient,
  sql: string,
  setUp = '',
): Promise<Row[]> {
  // One JSON value is parsed natively, which is far faster than a cell at a time without a JIT.
  const { rows } = await execute(
    client,
    `${setUp}select pg_catalog.json_agg(found) from (${sql}) found`,
  );
  return JSON.parse(rows.cell(0, 0) ?? '[]') as Row[];
}

/** For reads that lock a table, as printing its defaults does. The user's own tab may be holding it. */
export const selectUnlessLocked = <Row>(client: PgClient, sql: string): Promise<Row[]> =>
  selectRecords<Row>(client, sql, "set local lock_timeout = '1s'; ").catch((cause) => {
    if (codeOf(cause) !== LOCK_NOT_AVAILABLE) throw cause;
    throw new Error('The table is locked by an open transaction. Try again once that has ended.');
  });

export async function selectValue(client: PgClient, sql: string): Promise<string | null> {
  const { rows } = await execute(client, sql);
  return rows.length > 0 ? rows.cell(0, 0) : null;
}

/** Opens a session for one piece of work. */
export async function withSession<Result>(
  opening: Promise<PgClient>,
  work: (client: PgClient) => Promise<Result>,
): Promise<Result> {
  const client = await opening;
  try {
    return await work(client);
  } finally {
    await client.close();
  }
}
