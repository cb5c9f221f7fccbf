import type { Column, Rows } from '../wire/pg-client';

export const isNumeric = ({ typeName }: Column): boolean =>
  /^(int[248]|float[48]|numeric|oid|money)$/.test(typeName);

export const isJson = ({ typeName }: Column): boolean =>
  typeName === 'json' || typeName === 'jsonb';

/** A value that says so itself when only its start was kept. */
export function markedCell(rows: Rows, row: number, column: number): string | null {
  const value = rows.cell(row, column);
  return rows.isCut(row, column)
    ? `${value}… [cut: ${rows.byteLength(row, column)} bytes in all]`
    : value;
}

const PREVIEW_BYTES = 160;

const VISIBLE: Record<string, string> = { ' ': '\u00a0', '\t': '→' };

/** The start of a value on one line, with white space that would otherwise be folded away. */
export function previewCell(rows: Rows, row: number, column: number): string | null {
  const start =
    rows
      .cell(row, column, PREVIEW_BYTES)
      ?.replace(/\r?\n|\t|^ | (?= )/g, (space) => VISIBLE[space] ?? '↵') ?? null;
  return rows.byteLength(row, column) > PREVIEW_BYTES ? `${start}…` : start;
}

const SAMPLED_ROWS = 30;
const [NARROWEST, WIDEST] = [4, 32];

/** In characters, from the heading and the first rows. */
export function fittedWidths(columns: Column[], rows: Rows): number[] {
  const widths = columns.map(({ name, typeName }) =>
    Math.max(name.length, typeName.length * 0.85, NARROWEST),
  );
  for (let row = 0; row < Math.min(rows.length, SAMPLED_ROWS); row++) {
    // Later rows tend to hold longer numbers, so the last one is always looked at.
    const sampled = row === SAMPLED_ROWS - 1 ? rows.length - 1 : row;
    widths.forEach(
      (width, column) => (widths[column] = Math.max(width, rows.byteLength(sampled, column))),
    );
  }
  // Text in the last column pushes nothing out of view.
  const mayRunOn = (column: number) =>
    column === columns.length - 1 && !isNumeric(columns[column]!);
  return widths.map((width, column) =>
    Math.min(width, mayRunOn(column) ? PREVIEW_BYTES + 1 : WIDEST),
  );
}

/** Moves only white space: parsing would round long numbers and drop repeated keys. */
export function indentJson(json: string): string {
  let depth = 0;
  const newline = () => `\n${'  '.repeat(Math.min(Math.max(depth, 0), 40))}`;
  return json.replace(/"[^"\\]*(?:\\.[^"\\]*)*"|\[\s*\]|\{\s*\}|[{}[\],:]|\s+/g, (token) => {
    if (token === '{' || token === '[') depth++;
    if (token === '}' || token === ']') depth--;
    if (token === '{' || token === '[' || token === ',') return token + newline();
    if (token === '}' || token === ']') return newline() + token;
    return token === ':' ? ': ' : token.trim();
  });
}
