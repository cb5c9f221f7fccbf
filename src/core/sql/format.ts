import { formatDialect, postgresql } from 'sql-formatter';

import { tokenize } from './lexer';
import type { Replacement } from './replacements';
import { splitScript } from './splitter';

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
  try {
    const result = formatDialect(sql, { dialect: postgresql, tabWidth: 2, expressionWidth: 40 });
    return meaningOf(result) === meaningOf(sql) ? result : null;
  } catch {
    return null;
  }
}

/** Changes only white space. A statement that cannot be formatted so is left, and counted. */
export function formatScript(text: string): { replacements: Replacement[]; skipped: number } {
  const replacements: Replacement[] = [];
  let skipped = 0;
  let previousEnd = -1;
  for (const { kind, start, end, copyRows } of splitScript(text)) {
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
