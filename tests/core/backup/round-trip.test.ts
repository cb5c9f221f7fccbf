import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { backUp, pgDump, restore } from '../../support/backup';
import { withPostgres, type TestServer } from '../../support/postgres';
import { corpusDirectory, describeWithCorpus } from '../../support/shared';

const fixture = (name: string) => readFileSync(join(__dirname, name), 'utf8');

const source = withPostgres();
const fresh = withPostgres();

async function restoreAnew(server: TestServer, content: string | Uint8Array) {
  const report = await restore(server, server.newDatabase(), content);
  expect(report).toMatchObject({ status: 'done', errors: [] });
  return report;
}

describe('a database with every kind of object', () => {
  let database: string;
  let original: string;
  let text: string;
  beforeAll(async () => {
    const [older, trigger] = fixture('every-object.sql').split(/(?=create event trigger)/);
    database = source.newDatabase(older + fixture('newest-objects.sql') + trigger);
    original = pgDump(source, database);
    ({ text } = await backUp(source, database));
  });

  test('comes back the same on a fresh server, with its roles', async () => {
    const report = await restoreAnew(fresh, text);
    expect(report.createdRoles).toEqual(['Odd "Role", =/x', 'reader', 'keeper']);
    expect(pgDump(fresh, report.database)).toBe(original);
    expect(fresh.psql(report.database, 'table a_second')).toBe('3\n');
  });

  test('comes back the same through psql', () => {
    expect(pgDump(source, source.newDatabase(text))).toBe(original);
  });

  test('comes back the same after Windows saved the file', async () => {
    const report = await restoreAnew(fresh, `\ufeff${text.replaceAll('\n', '\r\n')}`);
    expect(pgDump(fresh, report.database)).toBe(original);
  });

  test.each([[[]], [['--inserts']]])(
    "is restored from pg_dump's file %j as psql does it",
    async (flags) => {
      const dump = pgDump(source, database, ...flags);
      const report = await restoreAnew(fresh, dump);
      expect(pgDump(fresh, report.database)).toBe(pgDump(source, source.newDatabase(dump)));
    },
  );

  test('keeps its schema, and no row, without data', async () => {
    const report = await restoreAnew(
      fresh,
      (await backUp(source, database, { includeData: false })).text,
    );
    expect(pgDump(fresh, report.database, '-s')).toBe(pgDump(source, database, '-s'));
    expect(fresh.psql(report.database, 'select count(*) from account')).toBe('0\n');
  });
});

test('a check that reads a table whose rows come later does not stop the restore', async () => {
  const database = source.newDatabase(`
    create table z_allowed as select 1 as n;
    create function is_allowed(int) returns boolean language sql as 'select $1 in (table public.z_allowed)';
    create table listed (n int check (is_allowed(n))) partition by list (n);
    create table listed_rest partition of listed default;
    create table parent (n int check (is_allowed(n)));
    create table child () inherits (parent);
    insert into listed values (1); insert into child values (1);`);
  const report = await restoreAnew(fresh, (await backUp(source, database)).text);
  expect(pgDump(fresh, report.database)).toBe(pgDump(source, database));
});

describe('from PostgreSQL 15', () => {
  const old = withPostgres('stock-15');

  test('every kind of object comes back on 15, and on 18 as pg_dump would bring it', async () => {
    const database = old.newDatabase(fixture('every-object.sql'));
    const { text } = await backUp(old, database);
    const original = pgDump(old, database);
    expect(pgDump(old, (await restoreAnew(old, text)).database)).toBe(original);

    const ours = await restoreAnew(fresh, text);
    const theirs = await restoreAnew(fresh, original);
    expect(pgDump(fresh, ours.database, '-x')).toBe(pgDump(fresh, theirs.database, '-x'));
  });
});

describeWithCorpus('public sample databases', () => {
  const names = existsSync(corpusDirectory) ? readdirSync(corpusDirectory) : [];

  test.each(names.filter((name) => !name.includes('.')))(
    '%s loads whole and survives a backup',
    async (name) => {
      const read = (file: string) => readFileSync(join(corpusDirectory, name, file), 'utf8');
      let database = source.newDatabase();
      for (const file of readdirSync(join(corpusDirectory, name)).filter((each) =>
        each.endsWith('.sql'),
      )) {
        const report = await restore(source, database, read(file));
        expect(report).toMatchObject({ status: 'done', errors: [] });
        database = report.database;
      }
      const counts = [...read('counts.tsv').matchAll(/^(.+)\t(\d+)$/gm)];
      const queries = counts.map(([, table]) => `select count(*) from only ${table};`);
      expect(counts.length).toBeGreaterThan(0);
      expect(source.psql(database, queries.join('\n')).split('\n', counts.length)).toEqual(
        counts.map(([, , count]) => count),
      );

      const report = await restoreAnew(fresh, (await backUp(source, database)).text);
      expect(pgDump(fresh, report.database)).toBe(pgDump(source, database));
    },
  );
});
