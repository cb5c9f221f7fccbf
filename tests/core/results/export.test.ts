import { indentJson } from '@/core/results/cells';
import { exportLines, type ExportFormat } from '@/core/results/export';

import { cannedRows } from '../../support/fakes';

const exported = (table: any, format: ExportFormat) => [...exportLines(table, format)].join('');

test('CSV keeps NULL apart from empty, and formulas as text', () => {
  const table = cannedRows(
    ['=h', 'b'],
    [
      [null, ''],
      ['=1+1', '-5'],
      ['a,"b"\n', ' @x'],
    ],
  );
  expect(exported(table, 'csv')).toBe('\'=h,b\r\n,""\r\n\'=1+1,-5\r\n"a,""b""\n",\' @x\r\n');
});

test('JSON keeps every digit and every column', () => {
  const table = cannedRows(['a', 'a', 'a_2'], [['9007199254740993.10', 'NaN', null]], 'numeric');
  expect(exported(table, 'json')).toBe(
    '[\n  {"a": 9007199254740993.10, "a_3": "NaN", "a_2": null}\n]\n',
  );
});

test('indenting JSON changes no digit and no string', () => {
  expect(indentJson('{"n":9007199254740993.10, "s":"a, {\\"b\\": [", "e":[]}')).toBe(
    '{\n  "n": 9007199254740993.10,\n  "s": "a, {\\"b\\": [",\n  "e": []\n}',
  );
});
