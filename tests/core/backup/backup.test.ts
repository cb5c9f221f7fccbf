import { writeBackup } from '@/core/backup/backup';
import { surveyFile } from '@/core/backup/restore/survey';

import { backUp, fileOf, restore } from '../../support/backup';
import { eventually, withPostgres } from '../../support/postgres';

const server = withPostgres();
const everything = { schemas: null, includeData: true };

async function copyOf(database: string, options = {}) {
  const { text } = await backUp(server, database, options);
  const report = await restore(server, server.newDatabase(), text);
  expect(report.errors).toEqual([]);
  return report.database;
}

test('the file has a header, then schema, data and constraints, then a closing line', async () => {
  const database = server.newDatabase(`create extension citext;
    create table t (id int generated always as identity primary key, e citext, d int generated always as (id * 2) stored);
    insert into t (e) values ('a'), ('b'), ('c');`);
  const { text } = await backUp(server, database);
  expect(text).toMatch(
    /^-- Tuskbench backup\n-- Format version: 1\n[^]*CREATE EXTENSION[^]*CREATE TABLE[^]*COPY public\.t \(id, e\)[^]*PRIMARY KEY[^]*\n-- End of Tuskbench backup\n$/,
  );
  expect(text).not.toContain('CREATE FUNCTION');
  expect(await surveyFile(fileOf(text))).toMatchObject({
    header: { database, serverVersion: expect.stringMatching(/^18/), contents: 'schema and data' },
    warnings: [],
    roles: ['postgres'],
  });
  expect(server.psql(await copyOf(database), 'insert into t default values returning id')).toBe(
    '4\n',
  );
});

test('a name with a line break cannot leave its comment in the header', async () => {
  const database = server.newDatabase('create schema "x\ncreate table injected ();"');
  const copy = await copyOf(database, { schemas: ['x\ncreate table injected ();'] });
  expect(server.psql(copy, `select count(*) from pg_class where relname = 'injected'`)).toBe('0\n');
});

test('rows written during a backup are in none of its tables', async () => {
  const database = server.newDatabase('create table a (n int); create table b (n int);');
  const { text } = await backUp(server, database, {
    onProgress: ({ activity }) =>
      activity === 'Copying public.b' &&
      server.psql(database, 'insert into a values (777777); insert into b values (777777)'),
  });
  expect(server.psql(database, 'select count(*) > 0 from b')).toBe('t\n');
  expect(text).not.toContain('777777');
});

test('rows that a policy hides make it fail', async () => {
  const database = server.newDatabase(`create role clerk login password 'clerk';
    create table t (n int); insert into t values (1); grant select on t to clerk;
    alter table t enable row level security;`);
  await expect(backUp(server, database, { user: 'clerk' })).rejects.toThrow(/row-level security/);
  expect((await backUp(server, database, { user: 'clerk', includeData: false })).text).toContain(
    'CREATE TABLE',
  );
});

test("the database's own settings change neither the values nor the time allowed", async () => {
  const database =
    server.newDatabase(`create table t as select date '2001-02-03' d, 0.1::float8 + 0.2 f, '-1 day +1 hour'::interval i;
    select format('alter database %I set %s', current_database(), s) from unnest(array[
      'datestyle = sql, dmy', 'extra_float_digits = -3', 'intervalstyle = sql_standard', 'idle_in_transaction_session_timeout = 1']) s \\gexec`);
  expect(server.psql(await copyOf(database), 'table t')).toBe(
    '2001-02-03|0.30000000000000004|-1 days +01:00:00\n',
  );
});

test('rows of a table hashed on an enum find their new partitions', async () => {
  const database =
    server.newDatabase(`create type e as enum ('a', 'b', 'c', 'd', 'e', 'f', 'g', 'h');
    create table t (v e) partition by hash (v);
    create table t0 partition of t for values with (modulus 2, remainder 0);
    create table t1 partition of t for values with (modulus 2, remainder 1);
    insert into t select unnest(enum_range(null::e));`);
  expect(server.psql(await copyOf(database), 'select count(*) from t')).toBe('8\n');
});

test('a chosen schema brings the extensions that it needs, and names what else it needs', async () => {
  const database =
    server.newDatabase(`create extension citext; create extension hstore; create schema a; create schema b;
    create table a.t (e citext primary key); insert into a.t values ('x');
    create table b.u (e citext references a.t);`);
  const copy = await copyOf(database, { schemas: ['a'] });
  expect(server.psql(copy, `select e, to_regclass('b.u'), to_regtype('hstore') from a.t`)).toBe(
    'x||\n',
  );
  expect((await backUp(server, database, { schemas: ['b'] })).omissions).toContain(
    'The table a.t, which the chosen schemas need',
  );
});

test('what it cannot carry is named in the summary and in the file', async () => {
  const database = server.newDatabase(`create table t (n int); insert into t values (1), (1);
    select format('alter database %I set work_mem = 5000', current_database()) \\gexec
    create extension pg_stat_statements; create rule mine as on delete to pg_stat_statements do instead nothing;
    \\set ON_ERROR_STOP off
    create unique index concurrently broken on t (n);`);
  const { omissions, text } = await backUp(server, database);
  expect(omissions).toEqual([
    'Index public.broken, which is invalid',
    "The database's setting work_mem",
    "The rule mine on view public.pg_stat_statements, added to an extension's own table",
  ]);
  expect((await surveyFile(fileOf(text))).omissions).toEqual(omissions);
});

test('Cancel ends a backup that waits for a lock', async () => {
  const database = server.newDatabase('create table t ()');
  await (await server.connect(database)).query('begin; lock t');
  const controller = new AbortController();
  const ending = backUp(server, database, { signal: controller.signal }).catch(
    (cause) => cause.code,
  );
  await eventually(() =>
    expect(server.psql(database, 'select count(*) from pg_locks where not granted')).toBe('1\n'),
  );
  controller.abort();
  expect(await ending).toBe('57014');
});

test('a full disk is a failure', async () => {
  const database = server.newDatabase('create table t as select generate_series(1, 200000)');
  const sink = { write: () => Promise.reject(new Error('No space left')) };
  await expect(writeBackup(await server.connect(database), everything, sink)).rejects.toThrow(
    'No space left',
  );
});
