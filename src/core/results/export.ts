import type { Column, Rows } from '../wire/pg-client';
import { isJson, isNumeric, markedCell } from './cells';

export interface Table {
  columns: Column[];
  rows: Rows;
}

export type ExportFormat = 'csv' | 'tsv' | 'json';

const NUMBER = /^-?(0|[1-9]\d*)(\.\d+)?([eE][-+]?\d+)?$/;
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** NULL is an empty field and the empty string is `""`, as COPY has them. */
function delimitedField(value: string | null, isNumber: boolean): string {
  if (value === null) return '';
  // A spreadsheet would run it; the apostrophe keeps it text.
  const inert = !isNumber && FORMULA.test(value) && !NUMBER.test(value) ? `'${value}` : value;
  return /^$|[",;\t\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

function jsonValue({ columns, rows }: Table, row: number, index: number): string {
  const [column, value] = [columns[index]!, markedCell(rows, row, index)];
  if (value === null || rows.isCut(row, index) || column.binary) return JSON.stringify(value);
  if (column.typeName === 'bool') return String(value === 't');
  return isJson(column) || (isNumeric(column) && NUMBER.test(value))
    ? value
    : JSON.stringify(value);
}

/** A JSON reader keeps only one of two equal keys, so repeats get a number. */
function distinctKeys(columns: Column[]): string[] {
  const names = new Set(columns.map(({ name }) => name));
  const used = new Set<string>();
  return columns.map(({ name }) => {
    let key = name;
    for (let repeat = 2; used.has(key) || (key !== name && names.has(key)); repeat++)
      key = `${name}_${repeat}`;
    used.add(key);
    return JSON.stringify(key);
  });
}

/** A line at a time, for rows `from` up to `to`. */
export function* exportLines(
  table: Table,
  format: ExportFormat,
  from = 0,
  to = table.rows.length,
): Generator<string> {
  const { columns, rows } = table;
  if (format === 'json') {
    const keys = distinctKeys(columns);
    yield '[\n';
    for (let row = from; row < to; row++) {
      yield `  {${keys.map((key, index) => `${key}: ${jsonValue(table, row, index)}`).join(', ')}}${row + 1 < to ? ',' : ''}\n`;
    }
    yield ']\n';
    return;
  }
  const [separator, ending] = format === 'csv' ? [',', '\r\n'] : ['\t', '\n'];
  const numeric = columns.map(isNumeric);
  yield columns.map(({ name }) => delimitedField(name, false)).join(separator) + ending;
  for (let row = from; row < to; row++) {
    yield (
      numeric
        .map((isNumber, index) => delimitedField(markedCell(rows, row, index), isNumber))
        .join(separator) + ending
    );
  }
}
