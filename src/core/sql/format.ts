import { formatDialect, postgresql } from 'sql-formatter';

import { createTimeSlice } from '../time';
import { tokenize } from './lexer';
import type { Replacement } from './replacements';
import { splitScript } from './splitter';

/** A longer statement is data, and would hold the formatter for seconds. */
const MAX_STATEMENT_LENGTH = 50_000;
const MAX_BUSY_MS = 30;

/** All that the server reads of a statement. Two strings join only across a line break. */
function meaningOf(sql: string): string {
  const tokens = tokenize(sql);
  return JSON.stringify(
    tokens.map(({ kind, start, end }, index) => {
      const before = tokens[index - 1];
      const continues =
        kind === 'string' &&
        before?.kind === 'string' &&
        sql.slice(before.end, start).includes('\n');
      const written = sql.slice(start, end);
      return [kind === 'comment' ? written.replace(/\s+/g, ' ').trim() : written, continues];
    }),
  );
}

function formatted(sql: string): string | null {
  if (sql.length > MAX_STATEMENT_LENGTH) return null;
  try {
    const result = formatDialect(sql, { dialect: postgresql, tabWidth: 2, expressionWidth: 40 });
    return meaningOf(result) === meaningOf(sql) ? result : null;
  } catch {
    return null;
  }
}

/**
 * Changes only white space. A statement that cannot be formatted so is left, and counted. A long
 * script is done in slices, and given up once `isStale` says that the text has changed.
 */
export async function formatScript(text: string, isStale = () => false) {
  const replacements: Replacement[] = [];
  let skipped = 0;
  let previousEnd = -1;
  const slice = createTimeSlice(MAX_BUSY_MS);
  for (const { kind, start, end, copyRows } of splitScript(text)) {
    if (slice.isOver()) {
      await slice.pause();
      if (isStale()) return null;
    }
    if (kind === 'sql' && !copyRows) {
      const insert = formatted(text.slice(start, end));
      const followsDirectly = previousEnd >= 0 && text.slice(previousEnd, start).trim() === '';
      if (insert === null) skipped++;
      else if (followsDirectly)
        replacements.push({ from: previousEnd, to: end, insert: `\n\n${insert}` });
      else replacements.push({ from: start, to: end, insert });
    }
    previousEnd = end;
  }
  return { replacements, skipped };
}
