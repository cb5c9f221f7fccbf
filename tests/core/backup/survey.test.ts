import fc from 'fast-check';

import { CLOSING_LINE, formatHeader } from '@/core/backup/file-format';
import { ScriptReader } from '@/core/backup/restore/script-reader';
import { surveyFile } from '@/core/backup/restore/survey';

import { fileOf } from '../../support/backup';

const survey = (content: string | Uint8Array) => surveyFile(fileOf(content));

const header = formatHeader(
  {
    serverVersion: '18.1',
    database: 'shop',
    createdAt: '2030-01-01T00:00:00.000Z',
    contents: 'schema and data',
    schemas: null,
  },
  [],
  [],
);
const whole = `${header}\nCREATE TABLE t (v text);\nCOPY t FROM stdin;\n${CLOSING_LINE}\n\\.\n\n${CLOSING_LINE}`;

test('a backup cut at any byte is refused', async () => {
  expect((await survey(whole)).header?.database).toBe('shop');
  for (let length = '--'.length; length < whole.length; length++) {
    await expect(survey(whole.slice(0, length))).rejects.toThrow(/cut short|no SQL statements/);
  }
});

test.each([
  ['a newer format', whole.replace('version: 1', 'version: 2'), /Update the app/],
  ['a file with CR alone', whole.replaceAll('\n', '\r'), /CR alone/],
  ['an archive', 'PGDMP\x01\x10', /pg_restore/],
  ['gzip', Uint8Array.of(0x1f, 0x8b, 8, 0), /gzip/],
  ['UTF-16', Buffer.from('\ufeffselect 1', 'utf16le'), /UTF-16/],
  ["half of pg_dump's file", '-- PostgreSQL database dump\n\\restrict k\nselect 1;', /cut short/],
  ['a statement behind a COPY', 'copy t from stdin; select 1;\n\\.\n', /line 1/],
])('%s is refused with its cause', (_, content, message) =>
  expect(survey(content)).rejects.toThrow(message),
);

test.each(['select 1', whole.replace('"shop"', 'shop')])(
  'a file without a valid header gets a warning',
  async (content) => {
    expect(await survey(content)).toMatchObject({
      header: null,
      warnings: [expect.stringContaining('no valid')],
    });
  },
);

test('lists what cannot run in a transaction', async () => {
  const found = await survey(
    `select 'vacuum';\nvacuum;\ncreate unique index concurrently on t (a);\n\\c other`,
  );
  expect(found.standalone.map(({ line }) => line)).toEqual([2, 3, 4]);
  expect(found.concernsDatabases).toBe(true);
});

test('finds the roles that a file names and does not make', async () => {
  const found = await survey(`create role made; do $$ begin create role "Also"; end $$;
    alter function f(a int) owner to A; grant select (x) on t, u to b, "C c", public, made, "Also" with grant option;
    revoke all on t from d; alter default privileges for role e grant all on tables to pg_monitor;
    create policy p on t to f, current_user using (a similar to b); set session authorization 'g';
    create schema s authorization h; alter table t rename owner to keeper; set role none;`);
  expect(found.roles).toEqual(['a', 'b', 'C c', 'd', 'e', 'f', 'g', 'h']);
  expect(found.essentialRoles).toEqual(['f', 'h']);
});

test('statements, rows and lines do not depend on chunks or on line endings', async () => {
  const parts = [
    "insert into t values ('a;\n''b');",
    'insert into t values (1);',
    'select $x$ ; $$ \n$x$, "à;";',
    'create rule r as on delete to t do (select 1; select 2);',
    '\\restrict key',
    'copy t from stdin;\n\\.',
    'copy t from stdin;\n\\N\n\\\\.\n\n;\n\\.',
  ];
  const gap = fc.constantFrom('\n', '\n\n-- ;\n', '\n/* ; /* \n */ */ ');
  const script = fc.array(fc.tuple(gap, fc.constantFrom(...parts)), { maxLength: 12 });
  const property = fc.asyncProperty(
    script,
    fc.integer({ min: 1, max: 80 }),
    fc.boolean(),
    async (pairs, size, isWindows) => {
      let text = '';
      const expected = pairs.map(([before, part]) => {
        const line = (text += before).split('\n').length;
        text += part;
        return [line, part];
      });
      const reader = new ScriptReader(
        fileOf(isWindows ? text.replaceAll('\n', '\r\n') : text, size),
      );
      const found = [];
      for (let next; (next = await reader.next());) {
        for (const { line, bytes, rows } of next.split?.() ?? [next]) {
          const chunks = [bytes, Buffer.from(rows ? '\n' : '')];
          for (let chunk; (chunk = await rows?.read());) chunks.push(chunk);
          found.push([line, Buffer.concat(chunks).toString() + (rows ? '\\.' : '')]);
        }
      }
      expect(found).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 400 });
});
