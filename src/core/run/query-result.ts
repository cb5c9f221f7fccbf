import type { QueryOutcome } from '../wire/pg-client';

export type StatementStatus = 'running' | 'ok' | 'error' | 'cancelled' | 'not-run';

/** What one statement of a run gave. */
export interface QueryResult extends QueryOutcome {
  statementIndex: number;
  sql: string;
  /** Where the statement starts in the text that was run, in UTF-16 units. */
  offset: number;
  status: StatementStatus;
  startedAt: number;
  durationMs: number;
  /** True when there are more rows than the row limit. */
  truncated: boolean;
  /** Where the error points in the text that was run, in UTF-16 units. */
  errorOffset: number | null;
}

/** False for a statement such as BEGIN, which neither returns nor affects rows. */
export const countsRows = ({ columns, commandTag }: QueryOutcome): boolean =>
  columns.length > 0 || /\d$/.test(commandTag ?? '');
