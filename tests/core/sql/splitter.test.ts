import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { tokenize } from '@/core/sql/lexer';
import { splitScript, statementAt } from '@/core/sql/splitter';

import { stockBin } from '../../../tools/setup/stock-postgresql';
import { scratchFolder, withPostgres } from '../../support/postgres';

const split = (text: string, backslashQuotes = false) =>
  splitScript(text, 0, backslashQuotes).map(({ start, end }) => text.slice(start, end));

test.each([
  [
    'nested dollar tags',
    'create function f() returns text language sql as $a$ select $b$x;y$b$; $a$;',
  ],
  [
    'BEGIN ATOMIC with a CASE',
    'create function g(n int) returns int language sql begin atomic select case when n>0 then 1 else 2 end; end;',
  ],
  ['escape strings', "select E'it\\'s;ok', 'c:\\';"],
  ['nested comments', 'select 1 /* a /* b; */ + 1; */;'],
  ['a rule with several actions', 'create rule r as on insert to t do (select 1; select 2);'],
  ['a dollar inside a name', 'insert into a$b$ values (1);'],
  ['an escape string in a row', "insert into t values (1, E'a\\'); ', 'b'), (2, 'c''); ');"],
])('keeps %s in one piece', (_name, statement) => {
  expect(split(`${statement} select 2;`)).toEqual([statement, 'select 2;']);
});

test('a COPY takes its rows along, and a command its line', () => {
  const text = "copy t from stdin;\na;'b\n\\.\n\\dt x\nselect 1";
  const [copy, command, last] = splitScript(text);
  expect(text.slice(copy.copyRows!.start, copy.copyRows!.end)).toBe("a;'b\n");
  expect([command.kind, text.slice(last.start, last.end)]).toEqual(['command', 'select 1']);
});

test('half a statement before a command is never SQL', () => {
  expect(splitScript('delete from t \\r').map(({ kind }) => kind)).toEqual(['command']);
});

test('the statement at the cursor is the one it is in or follows', () => {
  const text = 'select 1;\n\nselect 2;  ';
  expect([0, 9, 10, 11, 22].map((cursor) => statementAt(text, cursor)?.start)).toEqual([
    0, 0, 0, 11, 11,
  ]);
});

describe('against psql', () => {
  const server = withPostgres();
  const fragments = fc.constantFrom(
    ...[
      'select',
      'insert into',
      'a',
      'x$y$',
      '1',
      '1e',
      '.5',
      '$1',
      ' ',
      ' ',
      '\n',
      ';',
      ';',
      '(',
      ')',
      ',',
      '-',
      '/',
      '*',
      '::',
      'é😀',
    ],
    ...[
      "'a;b'",
      "'it''s;'",
      "E'\\';'",
      " e'\\\\'",
      '"q;"""',
      "U&'d;'",
      " b'1'",
      ' $$;$$',
      ' $t$ $$; $t$',
      '-- c;\n',
      '/* ; /* ; */ */',
    ],
    ...[' create function ', ' create or replace procedure ', ' begin ', ' case ', ' end '],
  );
  // psql drops comments at the start and changes white space between lines.
  const essence = (sql: string, off: boolean) =>
    tokenize(sql, off)
      .filter(({ kind }) => kind !== 'comment')
      .map(({ start, end }) => sql.slice(start, end).replace(/\s+/g, ''))
      .join('');

  test.each([false, true])('random scripts split the same (backslash quotes: %s)', (off) => {
    fc.assert(
      fc.property(fc.array(fragments, { minLength: 20, maxLength: 120 }), (parts) => {
        const script = `${parts.join('').replaceAll("e'\\\\'", off ? "'\\';'" : '$&')}\n`;
        const ours = splitScript(script, 0, off);
        fc.pre(ours.every(({ kind }) => kind === 'sql'));
        const log = join(scratchFolder(), 'log');
        const env = {
          PGOPTIONS: `-c standard_conforming_strings=${off ? 'off' : 'on'}`,
          PGCLIENTENCODING: 'UTF8',
        } as any;
        spawnSync(join(stockBin(18), 'psql'), ['-Xq', '-L', log, server.url()], {
          input: script,
          env,
        });
        const sent = [
          ...readFileSync(log, 'utf8').matchAll(/QUERY \*+\/\n([^]*?)\n\/\*{20,}\//g),
        ].map(([, sql]) => essence(sql, off));
        const meaningful = (list: string[]) => list.filter((sql) => sql !== ';' && sql !== '');
        expect(meaningful(split(script, off).map((sql) => essence(sql, off)))).toEqual(
          meaningful(sent),
        );
      }),
      { seed: 18, numRuns: 150 },
    );
  });
});
