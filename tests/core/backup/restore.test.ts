import { readFileSync, rmSync } from 'node:fs';

import { backUp, pgDump, restore } from '../../support/backup';
import { eventually, scratchFolder, withPostgres } from '../../support/postgres';

const server = withPostgres();
const scratch = scratchFolder();
afterAll(() => rmSync(scratch, { recursive: true }));
let database: string;
beforeEach(() => void (database = server.newDatabase()));

const run = (script: string | Uint8Array, options = {}) =>
  restore(server, database, script, options);
const gather = (script: string) => run(script, { stopOnError: false });
const ask = (sql: string) => server.psql(database, sql).trim();
const tableCount = () => ask(`select count(*) from pg_tables where schemaname = 'public'`);

describe('stopping at the first error', () => {
  test.each([
    ['its own COMMIT', 'begin; create table a (); commit;'],
    ['a COMMIT without BEGIN', 'create table a (); end work; commit and chain;'],
    [
      'a COMMIT after CLOSE ALL',
      'create table a (); close all; create function begin() returns int return 1; commit; end;',
    ],
    [
      'a COMMIT that the splitter misses',
      'create table a (); create function begin() returns int return 1; commit; create table b (); end;',
    ],
    [
      'a ROLLBACK that the splitter misses',
      'create function begin() returns int return 1; rollback; create table b (); end;',
    ],
    ['a COMMIT in a DO block', 'create table a (); do $$ begin commit; end $$;'],
    ['an unknown command', 'create table a ();\n\\! ls\n'],
  ])('leaves nothing of a file with %s', async (_, script) => {
    expect(await run(`${script}\ncreate table c (); select 1/0;`)).toMatchObject({
      status: 'failed',
      changes: 'undone',
    });
    expect(tableCount()).toBe('0');
  });

  test("honours the file's own ROLLBACK and savepoints", async () => {
    await run(`create table t (n int); begin isolation level serializable; insert into t values (1); rollback;
      start transaction; insert into t values (2); savepoint s; insert into t values (3); rollback to s; commit;`);
    expect(ask('table t')).toBe('2');
  });

  test('refuses a file that never commits its transaction', async () => {
    expect((await run('create table a ();\nbegin;\ncreate table b ();')).errors).toMatchObject([
      { line: 2 },
    ]);
    expect(tableCount()).toBe('0');
  });

  test('undoes setval and the roles that it made', async () => {
    ask('create sequence s start 50');
    const report = await run(
      `select pg_catalog.setval('public.s', 3, true); grant usage on s to passing; select 1/0;`,
    );
    expect(report.createdRoles).toEqual([]);
    expect(ask(`select nextval('s'), to_regrole('passing')`)).toBe('50|');
  });

  test('reports a deferred constraint', async () => {
    const report = await run(
      'create table t (n int unique initially deferred); insert into t values (1), (1);',
    );
    expect(report).toMatchObject({ changes: 'undone', errors: [{ sqlState: '23505' }] });
  });

  test.each([
    ['23505', 'insert into t values (1);', 7000],
    ['42601', 'insert into t valuez (0);', 7000],
    ['22021', "insert into t values ('\xff');", 7000],
    ['22P02', "insert into t values ('x');", 2],
  ])('finds the line of error %s within thousands of INSERTs', async (sqlState, bad, line) => {
    const lines = Array.from({ length: 9000 }, (_, index) => `insert into t values (${index});`);
    lines[0] = 'create table t (n int primary key);';
    lines[line - 1] = bad;
    expect((await run(Buffer.from(lines.join('\n'), 'latin1'))).errors).toMatchObject([
      { line, sqlState },
    ]);
  });

  test('Cancel leaves the target as it was', async () => {
    const controller = new AbortController();
    const ending = run('create table a (); select pg_sleep(600);', { signal: controller.signal });
    await eventually(() =>
      expect(ask(`select count(*) from pg_stat_activity where wait_event = 'PgSleep'`)).toBe('1'),
    );
    controller.abort();
    expect(await ending).toMatchObject({ status: 'cancelled', changes: 'undone', errors: [] });
    expect(tableCount()).toBe('0');
  });
});

describe('gathering errors', () => {
  test('gives the line, statement and SQLSTATE of each, and runs the rest', async () => {
    const report = await gather(
      'create table t (n int);\ncopy t from stdin;\n1\nx\n3\n\\.\ninsert into t values (4);\ninsert into nope values (5);\n\\i other.sql\ninsert into t values (6)',
    );
    expect(report.errors).toMatchObject([
      { line: 4, sqlState: '22P02', statement: 'copy t from stdin;' },
      { line: 8, sqlState: '42P01', statement: 'insert into nope values (5);' },
      { line: 9, sqlState: '0A000', statement: '\\i other.sql' },
    ]);
    expect(ask('table t')).toBe('4\n6');
  });

  test("says when an error cost the file's own transaction", async () => {
    const { errors } = await gather('begin; create table a (); select 1/0; commit;');
    expect(errors.map(({ sqlState }) => sqlState)).toEqual(['22012', '40000']);
  });

  test('never doubles rows or rewinds sequences of tables that exist', async () => {
    ask(
      `create table "T t" (a serial, b int generated by default as identity); insert into "T t" default values;`,
    );
    const files = [(await backUp(server, database)).text, pgDump(server, database, '--inserts')];
    ask('insert into "T t" default values');
    for (const file of files) expect((await gather(file)).skipped).toContain('public."T t"');
    expect(ask('insert into "T t" default values; table "T t"')).toBe('1|1\n2|2\n3|3');
  });

  test('ends at a database that it cannot enter', async () => {
    expect((await gather('\\c absent\ncreate table a ();')).errors).toMatchObject([
      { line: 1, sqlState: '3D000' },
    ]);
    expect(tableCount()).toBe('0');
  });
});

test.each([true, false])('a lost link is a failure (stop on error: %s)', async (stopOnError) => {
  const report = await run('select pg_terminate_backend(pg_backend_pid()); create table a ();', {
    stopOnError,
  });
  expect(report).toMatchObject({ status: 'failed', errors: [{ sqlState: '57P01' }] });
});

test('a byte order mark and CRLF change no value', async () => {
  await run('\ufeffcreate table t (v text);\r\ncopy t from stdin;\r\na;b\r\n\\N\r\n\r\n\\.\r\n');
  expect(ask('select json_agg(v) from t')).toBe('["a;b", null, ""]');
});

test.each([
  ['LATIN1', 'déjà vu'],
  ['SJIS', "表'ソ"],
])('reads a file that declares %s', async (encoding, value) => {
  const source = server.newDatabase(
    `create table t (v text default $$${value}$$); insert into t default values; comment on table t is $$${value}$$;`,
  );
  const path = `${scratch}/${encoding}.sql`;
  pgDump(server, source, '-E', encoding, '-f', path);
  const escaped = Buffer.from(encoding === 'SJIS' ? "select E'\x95\\';" : '', 'latin1');
  expect((await run(Buffer.concat([readFileSync(path), escaped]))).errors).toEqual([]);
  expect(pgDump(server, database)).toBe(pgDump(server, source));
});

test("follows pg_dump's file into the database that it creates", async () => {
  ask(`create database "it's odd"; \\c "it's odd"\ncreate table t as select 1 n`);
  const dump = pgDump(server, "it's odd", '--create', '--clean');
  expect(await run(dump)).toMatchObject({ errors: [], database: "it's odd" });
  expect(server.psql("it's odd", 'table t')).toBe('1\n');
});

describe('roles that the server lacks', () => {
  const script = (role: string) => `create table t (); alter table t owner to ${role};`;

  test('are made as NOLOGIN', async () => {
    expect((await run(script('newcomer'))).createdRoles).toEqual(['newcomer']);
    expect(ask(`select rolcanlogin from pg_roles where rolname = 'newcomer'`)).toBe('f');
  });

  test('are an error when that is declined', async () => {
    expect((await run(script('stranger'), { createRoles: false })).errors).toMatchObject([
      { sqlState: '42704' },
    ]);
  });

  test('are not needed without owners and privileges', async () => {
    const report = await run(`${script('stranger')} grant all on t to stranger;`, {
      keepOwnership: false,
    });
    expect(report).toMatchObject({ errors: [], createdRoles: [] });
  });
});
