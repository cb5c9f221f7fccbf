import { planOf } from '@/core/results/plan';
import { BYTE_BUDGET } from '@/core/run/script-run';
import { SessionPool } from '@/core/run/session-pool';
import { TabSession } from '@/core/run/tab-session';
import { SAMPLE_QUERIES, SAMPLE_SHOP } from '@/core/server/sample-shop';
import { redactPasswords } from '@/core/sql/redact';
import { snippets } from '@/core/sql/snippets';
import { selectValue } from '@/core/wire/select';

import { fileOf } from '../../support/backup';
import { eventually, withPostgres } from '../../support/postgres';
import { scriptRun, valuesOf } from '../../support/sql';

const server = withPostgres();
let session: TabSession;
let database: string;

beforeEach(() => {
  database = server.newDatabase('create table t (n int)');
  session = new TabSession({ database }, { open: (name) => server.connect(name) });
});

const run = (text: string, options = {}) => scriptRun(session, text, options).start();
const last = async (text: string, options = {}) => (await run(text, options)).at(-1)!;
const countRows = () => Number(server.psql(database, 'select count(*) from t'));
const endBackend = (pid: string | null) =>
  server.psql('postgres', `select pg_terminate_backend(${pid}, 10000)`);

test('values stay the text that the server sent', async () => {
  const result = await last(`set timezone = 'Asia/Kolkata'; create type mood as enum ('ok');
    select 9007199254740993::bigint a, 12345678901234567890.10 a, '{"n":9007199254740993}'::jsonb,
      timestamptz '2024-03-10 12:00:00.000001+00', '\\x00ff5c'::bytea, null, '', 'NULL', E'\\ufeffé😀', 'ok'::mood`);
  expect(valuesOf(result)).toEqual([
    [
      '9007199254740993',
      '12345678901234567890.10',
      '{"n": 9007199254740993}',
      '2024-03-10 17:30:00.000001+05:30',
      '\\x00ff5c',
      null,
      '',
      'NULL',
      '\ufeffé😀',
      'ok',
    ],
  ]);
  expect([result.columns[0].typeName, result.columns[9].typeName]).toEqual(['int8', 'mood']);
});

test('each statement commits by itself, and the first error stops the rest', async () => {
  const text =
    "insert into t values (1), (2); vacuum; SELECT 'é😀', nope; insert into t values (3)";
  const results = await run(text);
  expect(results.map(({ status }) => status)).toEqual(['ok', 'ok', 'error', 'not-run']);
  expect(results[2]).toMatchObject({
    error: { code: '42703', position: 14 },
    errorOffset: text.indexOf('nope'),
  });
  expect([results[0].rowCount, countRows()]).toEqual([2, 2]);
});

test('splitting follows standard_conforming_strings, and the encoding stays UTF8', async () => {
  const result = await last(
    "set standard_conforming_strings = off; set client_encoding = 'LATIN1'; select 'it\\'s;é', length('é')",
  );
  expect(valuesOf(result)).toEqual([["it's;é", '1']]);
});

test('cancel and the timeout work every time, and never hit the next statement', async () => {
  for (let round = 0; round < 10; round++) {
    const script = scriptRun(session, 'select pg_sleep(60); insert into t values (1)');
    setTimeout(() => script.cancel(), round);
    expect((await script.start()).map(({ status }) => status)).toEqual(['cancelled', 'not-run']);
    expect((await last('select pg_sleep(0.02)')).status).toBe('ok');
  }
  expect((await last('select pg_sleep(60)', { timeoutMs: 50 })).error).toMatchObject({
    code: '57014',
    hint: expect.stringContaining('timeout'),
  });
});

test('rows past the cap are counted, and huge values are cut and marked', async () => {
  expect(await last('select generate_series(1, 300000)')).toMatchObject({
    rowCount: 300_000,
    truncated: true,
    rows: { length: 10_000 },
  });
  const { rows } = await last("select 'a', repeat('é', 25000000), 'z'");
  expect([
    rows.cell(0, 0),
    rows.cell(0, 2),
    rows.isCut(0, 1),
    rows.isCut(0, 2),
    rows.byteLength(0, 1),
  ]).toEqual(['a', 'z', true, false, 50_000_000]);
  expect(rows.cell(0, 1)).not.toContain('\ufffd');
  const wide = await last("select repeat('x', 1000000) from generate_series(1, 100)");
  expect(wide.rows.keptBytes).toBeLessThanOrEqual(BYTE_BUDGET);
  expect(wide).toMatchObject({ rowCount: 100, truncated: true });
});

test('after a lost transaction nothing runs outside it, and the user is told', async () => {
  endBackend(
    valuesOf(await last('begin; insert into t values (1); select pg_backend_pid()'))[0][0],
  );
  await eventually(() => expect(session.isOpen).toBe(false));
  expect((await last('insert into t values (2)')).error?.message).toContain('rolled back');
  expect(countRows()).toBe(0);
  expect((await last('select 1')).notices[0].message).toContain('new session');
});

test('a statement lost in flight has an unknown outcome, and is not sent again', async () => {
  const { error } = await last(
    'insert into t select 1 where pg_terminate_backend(pg_backend_pid())',
  );
  expect(error).toMatchObject({
    code: '57P01',
    detail: expect.stringContaining('Outcome unknown'),
  });
});

test.each([
  ['set search_path = other', /ended\. This statement/],
  ['begin', /rolled back/],
])('a script stops when its session ends after %s', async (first, message) => {
  const results = await run(`${first}; insert into t values (1); insert into t values (2)`, {
    onResult: ({ statementIndex, status }) =>
      statementIndex === 0 && status === 'ok' && session.close(),
  });
  expect(results.map(({ status }) => status)).toEqual(['ok', 'error', 'not-run']);
  expect(results[1].error?.message).toMatch(message);
  expect(countRows()).toBe(0);
  expect((await last('select 1')).notices[0].message).toContain('new session');
});

test('a session that is closed while it opens does not stay open', async () => {
  const running = last('insert into t values (1)');
  await session.close();
  expect([(await running).status, session.isOpen, countRows()]).toEqual(['error', false, 0]);
});

test('a run that begins while the tab moves goes to the new database, or nowhere', async () => {
  await run('select 1');
  const failing = session.moveTo({ database: 'missing' }).catch(() => {});
  expect((await last('insert into t values (1)')).error?.code).toBe('3D000');
  await failing;
  void session.moveTo({ database: 'postgres' });
  expect([valuesOf(await last('select current_database()')), countRows()]).toEqual([
    [['postgres']],
    0,
  ]);
});

test('COPY takes pasted rows or a chosen file, and shows what it writes', async () => {
  const pickFile = async () => fileOf('\ufeffn\r\n3\r\n');
  const results = await run(
    "copy t from stdin;\n1\n\\N\n\\.\n\\copy t (n) from 'x.csv' with (format csv, header)\ncopy t to stdout",
    { pickFile },
  );
  expect(results.map(({ rowCount }) => rowCount)).toEqual([2, 1, 3]);
  expect(valuesOf(results[2])).toEqual([['1'], ['\\N'], ['3']]);
  expect((await last('copy t from stdin;\nx\n\\.')).error?.code).toBe('22P02');
  expect((await last("copy t from '/nonexistent/x.csv'")).error?.hint).toContain('\\copy');
});

test('\\c changes the database and role, and refuses one that is gone', async () => {
  const result = await last(
    'create user learner;\n\\c postgres learner\nselect current_database(), current_user',
  );
  expect(valuesOf(result)).toEqual([['postgres', 'learner']]);
  expect((await last('\\c missing')).error?.code).toBe('3D000');
  expect(session.target).toEqual({ database: 'postgres', role: 'learner' });
  expect((await last('\\watch 1')).error?.message).toContain('\\watch');
});

test('\\c with a role is refused, set up and reset as a login of that role would be', async () => {
  await run(`create role team; create user guest; create user clerk;
    revoke connect on database ${database} from public; grant connect on database ${database} to clerk;
    alter role clerk in database ${database} set search_path = "Sales", public;
    alter role clerk set search_path = other; alter role clerk set work_mem = '5MB'`);
  for (const [role, code] of [
    ['nobody', '28000'],
    ['team', '28000'],
    ['guest', '42501'],
  ])
    expect((await last(`\\c - ${role}`)).error?.code).toBe(code);
  const settings = "select current_setting('search_path'), current_setting('work_mem')";
  expect(valuesOf(await last(`\\c - clerk\n${settings}`))).toEqual([['"Sales", public', '5MB']]);
  for (const reset of [
    'discard all',
    'reset session authorization',
    'set session authorization default',
    'reset role',
    'reset all',
  ])
    expect(valuesOf(await last(`${reset}; select current_user`))).toEqual([['clerk']]);
});

test('analyze rolls its writes back, inside a transaction too', async () => {
  expect(planOf(await last('insert into t values (1)', { explain: 'analyze' }))).toMatchObject({
    analyzed: true,
    steps: [{ title: 'Insert on t' }, { depth: 1 }],
  });
  await run('begin; insert into t values (1)');
  await run('delete from t', { explain: 'analyze' });
  expect((await last('select nope', { explain: 'plan' })).errorOffset).toBe(7);
  await run('commit');
  expect(countRows()).toBe(1);
});

test('the snippets and the sample shop run, and a removed password does not', async () => {
  const results = await run(
    [SAMPLE_SHOP, SAMPLE_QUERIES, ...snippets.map(({ sql }) => sql)].join('\n'),
  );
  expect(results.filter(({ status }) => status !== 'ok')).toEqual([]);
  expect((await last(redactPasswords("create role r password 'x'"))).error?.code).toBe('42601');
});

test('20 tabs share a dozen sessions, and one in a transaction is never closed', async () => {
  const pool = new SessionPool(
    (name) => server.connect(name),
    () => {},
  );
  const runIn = async (tab: number, sql: string) =>
    (await scriptRun(pool.sessionOf(`${tab}`, { database }), sql).start())[0];
  await runIn(0, 'begin');
  for (let tab = 1; tab < 20; tab++) expect((await runIn(tab, 'select 1')).status).toBe('ok');
  expect(pool.sessions.filter(({ isOpen }) => isOpen)).toHaveLength(12);
  expect(pool.sessions[0].transaction).toBe('open');
  expect((await runIn(1, 'select 1')).notices[0].message).toContain('temporary tables are gone');
  await pool.closeAll();
});

test('the catalog session never blocks DROP DATABASE', async () => {
  const pool = new SessionPool(
    (name) => server.connect(name),
    () => {},
  );
  await pool.withCatalog(database, (client) => selectValue(client, 'select 1'));
  const [result] = await scriptRun(
    pool.sessionOf('tab', { database: 'postgres' }),
    `drop database ${database}`,
    { beforeDatabaseChange: () => pool.releaseCatalog() },
  ).start();
  expect(result.error).toBeNull();
  await pool.closeAll();
});

test('a catalog read that never ends is given up when its session is released', async () => {
  const pool = new SessionPool(server.connect, () => {});
  const stuck = pool
    .withCatalog('postgres', (client) => client.query('select pg_sleep(600)'))
    .catch((cause) => cause.code);
  await pool.releaseCatalog();
  expect(await stuck).toBe('closed');
  const next = await pool.withCatalog('postgres', (client) => client.query('select 1'));
  expect(next.rowCount).toBe(1);
  await pool.closeAll();
});

test('dropping a database that another tab is in says how to free it', async () => {
  await run('select 1');
  const other = new TabSession({ database: 'postgres' }, { open: server.connect });
  const [{ error }] = await scriptRun(other, `drop database ${database}`).start();
  expect(error?.hint).toContain('Close the tabs in that database');
});
