import { markedCell } from '@/core/results/cells';
import type { QueryResult } from '@/core/run/query-result';
import { ScriptRun } from '@/core/run/script-run';
import { TabSession } from '@/core/run/tab-session';
import { defaultSettings } from '@/core/settings';
import { readScript } from '@/core/text-file';
import { fileAt } from '@/platform/node/user-files';

import { opener, UsageError } from './connection';

function printable({
  statementIndex,
  columns,
  rows,
  rowCount,
  durationMs,
  truncated,
  error,
  ...more
}: QueryResult) {
  const shown = Array.from({ length: Math.min(rows.length, defaultSettings.rowLimit) }, (_, row) =>
    columns.map((_column, column) => markedCell(rows, row, column)),
  );
  return {
    statementIndex,
    columns: columns.map(({ name, typeName }) => ({ name, typeName })),
    rows: shown,
    rowCount,
    durationMs: Math.round(durationMs),
    truncated,
    error,
    commandTag: more.commandTag,
    notices: more.notices.map(({ severity, message }) => `${severity}: ${message}`),
  };
}

export async function run([url, path]: string[]): Promise<number> {
  if (!url || !path) throw new UsageError();
  const text = await readScript(fileAt(path));
  const { database, open } = opener(url);
  const session = new TabSession({ database }, { open });
  const script = new ScriptRun(session, text, {
    rowLimit: defaultSettings.rowLimit,
    timeoutMs: defaultSettings.timeoutSec * 1000,
    pickFile: async (named) => fileAt(named),
  });
  process.once('SIGINT', () => script.cancel());
  const results = (await script.start()).filter(({ status }) => status !== 'not-run');
  await session.close();
  console.log(JSON.stringify(results.map(printable)));
  const error = results.at(-1)?.error;
  if (error) console.error(`${error.code}: ${error.message}`);
  return error ? 1 : 0;
}
