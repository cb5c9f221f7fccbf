import { ScriptRun, type RunOptions } from '@/core/run/script-run';
import type { TabSession } from '@/core/run/tab-session';
import type { QueryOutcome } from '@/core/wire/pg-client';

export const valuesOf = ({ rows, columns }: QueryOutcome) =>
  Array.from({ length: rows.length }, (_, row) =>
    columns.map((_column, column) => rows.cell(row, column)),
  );

export const scriptRun = (session: TabSession, text: string, options: Partial<RunOptions> = {}) =>
  new ScriptRun(session, text, {
    rowLimit: 1000,
    timeoutMs: 60_000,
    pickFile: async () => null,
    ...options,
  });
