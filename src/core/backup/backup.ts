import type { ByteSink } from '../ports/streams';
import { concatBytes, encodeText } from '../text';
import type { PgClient } from '../wire/pg-client';
import { execute, selectValue } from '../wire/select';
import { Catalog } from './dump/catalog';
import { LOCKABLE_TABLES } from './dump/contents';
import { isInScope, planBackup, type Scope, type Step } from './dump/plan';
import { CLOSING_LINE, formatHeader } from './file-format';
import { cancellable, stopIfCancelled, withoutTimeLimits, type JobControl } from './long-job';

export type { Scope };

const OLDEST_SOURCE = 13;
const NEWEST_SOURCE = 18;
const WRITE_BYTES = 256 << 10;

/** In force both while the file is written and while it is read, so that text means the same. */
const SHARED_SETTINGS = [
  `client_encoding = 'UTF8'`,
  'standard_conforming_strings = on',
  `search_path = ''`,
  `datestyle = 'ISO'`,
  `intervalstyle = 'postgres'`,
  `lc_monetary = 'C'`,
  // A policy that would hide rows then raises an error.
  'row_security = off',
];

const READING_SETTINGS = [
  ...SHARED_SETTINGS,
  'extra_float_digits = 3',
  'synchronize_seqscans = off',
  'jit = off',
];

const FILE_SETTINGS = [
  ...SHARED_SETTINGS,
  'statement_timeout = 0',
  'check_function_bodies = false',
  'array_nulls = on',
  'xmloption = content',
  'client_min_messages = warning',
  'default_table_access_method = heap',
];

export interface BackupSummary {
  bytes: number;
  /** What the database holds and the file does not. */
  omissions: string[];
}

/** Takes the snapshot once the tables are locked, since a TRUNCATE in between would empty one in it. */
async function openSnapshot(client: PgClient, catalog: Catalog, scope: Scope): Promise<void> {
  const settings = [
    ...withoutTimeLimits(client),
    ...READING_SETTINGS,
    // A name that is free on an older server can be a keyword on a newer one.
    `quote_all_identifiers = ${catalog.version < NEWEST_SOURCE}`,
  ].map((setting) => `SET LOCAL ${setting};`);
  const begin = `BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY; ${settings.join(' ')}`;
  const lockStatement = async () => {
    const names = (await catalog.select<{ name: string; schema: string }>(LOCKABLE_TABLES))
      .filter(({ schema }) => isInScope(scope, schema))
      .map(({ name }) => `ONLY ${name}`);
    return names.length > 0 ? `LOCK ${names.join(', ')} IN ACCESS SHARE MODE;` : '';
  };
  await execute(client, begin);
  const lock = await lockStatement();
  await execute(client, `ROLLBACK; ${begin} ${lock}`);
  const lockNow = await lockStatement();
  if (lockNow !== lock) await execute(client, lockNow);
}

async function writeSteps(client: PgClient, steps: Step[], sink: ByteSink, control: JobControl) {
  const weightOf = (step: Step) => (typeof step === 'string' ? 0 : step.estimatedBytes + 1);
  const totalWeight = steps.reduce((sum, step) => sum + weightOf(step), 1);
  const waiting: Uint8Array[] = [];
  let bytes = 0;
  let flushedBytes = 0;
  let report = () => {};
  const flush = async () => {
    flushedBytes = bytes;
    await sink.write(waiting.length === 1 ? waiting.pop()! : concatBytes(waiting.splice(0)));
    report();
  };
  const write = async (chunk: Uint8Array) => {
    stopIfCancelled(control);
    waiting.push(chunk);
    bytes += chunk.length;
    if (bytes - flushedBytes >= WRITE_BYTES) await flush();
  };

  let weightDone = 0;
  for (const step of steps) {
    if (typeof step !== 'string') {
      const [weightBefore, bytesBefore] = [weightDone, bytes];
      report = () => {
        const fraction =
          (weightBefore + Math.min(bytes - bytesBefore, weightOf(step))) / totalWeight;
        control.onProgress?.({ fraction, bytes, activity: `Copying ${step.name}` });
      };
      report();
      await execute(client, step.query, { copyOut: { write } });
      weightDone += weightOf(step);
    }
    await write(encodeText(typeof step === 'string' ? step : step.end));
  }
  await flush();
  return bytes;
}

/** Writes one consistent snapshot as SQL. The session is the caller's to close, also after a failure. */
export async function writeBackup(
  client: PgClient,
  scope: Scope,
  sink: ByteSink,
  control: JobControl = {},
): Promise<BackupSummary> {
  const catalog = new Catalog(client);
  const serverVersion = client.parameter('server_version') ?? 'unknown';
  if (!(catalog.version >= OLDEST_SOURCE && catalog.version <= NEWEST_SOURCE)) {
    throw new Error(
      `Backup reads PostgreSQL ${OLDEST_SOURCE} to ${NEWEST_SOURCE}, and this server is ${serverVersion}. Use its own pg_dump.`,
    );
  }
  return cancellable(
    control,
    () => client,
    async () => {
      stopIfCancelled(control);
      control.onProgress?.({
        bytes: 0,
        activity: 'Waiting for any transaction that locks a table',
      });
      await openSnapshot(client, catalog, scope);
      control.onProgress?.({ bytes: 0, activity: 'Reading the schema' });
      const createdAt = new Date().toISOString();
      const database = (await selectValue(client, 'SELECT current_database()')) ?? '';
      const { steps, roles, omissions } = await planBackup(catalog, scope);
      const contents = scope.includeData ? 'schema and data' : 'schema only';
      const { schemas } = scope;
      const opening = [
        formatHeader({ serverVersion, database, createdAt, contents, schemas }, roles, omissions),
        ...FILE_SETTINGS.map((setting) => `SET ${setting};`),
        '',
      ].join('\n');
      const bytes = await writeSteps(
        client,
        [opening, ...steps, `\n${CLOSING_LINE}\n`],
        sink,
        control,
      );
      await execute(client, 'COMMIT');
      return { bytes, omissions };
    },
  );
}
