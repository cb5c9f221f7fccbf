import { execFile, execFileSync } from 'node:child_process';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { sleep } from '@/core/time';
import { execute, selectValue } from '@/core/wire/select';
import { connectionUrl } from '@/core/wire/url';
import { createNodeEngine } from '@/platform/node/engine';
import { asServerUser } from '@/platform/node/server-user';

import { ensureOneProcessEngine } from '../../engine/one-process';
import { runtimeFiles } from '../../engine/one-process/compile';
import { checkLinkedObject } from '../../engine/one-process/link-check';
import { renamingFor } from '../../engine/one-process/symbols';
import { linuxTarget, MIN_IOS } from '../../engine/one-process/target';
import { runPostgresqlSuite } from '../../engine/suites/regress';
import { projectRoot } from '../../tools/setup/cache';
import { ensureDebianPackages } from '../../tools/setup/debian';
import { freePort, stockBin } from '../../tools/setup/stock-postgresql';
import { localServer } from '../support/local-server';
import { eventually, scratchFolder } from '../support/postgres';

jest.setTimeout(3_600_000);
const runtime = join(projectRoot, 'engine/one-process/runtime');
let engine: Awaited<ReturnType<typeof ensureOneProcessEngine>>;

beforeAll(async () => void (engine = await ensureOneProcessEngine()));

test.each(['regress', 'isolation'] as const)("PostgreSQL's %s suite passes", async (suite) => {
  const closing = await runPostgresqlSuite({
    suite,
    source: engine.source,
    settings: [
      'shared_memory_type=sysv',
      'dynamic_shared_memory_type=sysv',
      'max_files_per_process=64',
    ],
    command: (program, args, folder) =>
      asServerUser([join(engine.prefix, 'bin', program), ...args], folder),
  });
  expect(closing).toMatch(/All \d{3} tests passed/);
});

/** Gives the descriptors, threads and heap bytes held after each cycle. */
async function cycle(count: number, flags: string[] = []) {
  const folder = scratchFolder();
  chmodSync(folder, 0o777);
  const sources = [
    join(projectRoot, 'engine/suites/cycles.c'),
    ...runtimeFiles().filter((file) => file.endsWith('.c')),
  ];
  execFileSync(engine.cc, [
    '-O1',
    '-g',
    ...flags,
    `-I${runtime}`,
    '-fuse-ld=lld-19',
    '-pthread',
    '-o',
    join(folder, 'cycles'),
    ...sources,
    engine.postgresql,
    '-lm',
  ]);
  const command = [
    join(folder, 'cycles'),
    engine.prefix,
    join(folder, 'data'),
    String(await freePort()),
    String(count),
  ];
  const env = {
    PATH: process.env.PATH,
    GLIBC_TUNABLES: 'glibc.malloc.tcache_count=0:glibc.malloc.arena_max=1',
  } as any;
  return execFileSync(...asServerUser(command, folder), { env, encoding: 'utf8', stdio: 'pipe' })
    .trim()
    .split('\n')
    .map((line) => line.split(' ').map(Number));
}

test('100 starts and stops in one process leak nothing', async () => {
  const held = await cycle(100);
  expect(held).toHaveLength(100);
  expect(held[99].slice(0, 2)).toEqual(held[3].slice(0, 2));
  // glibc keeps a few hundred bytes for each thread stack that it caches.
  expect(held[99][2] - held[3][2]).toBeLessThan(4096);
});

test.each(['undefined', 'thread'])('the runtime is clean under the %s sanitizer', async (name) => {
  ensureDebianPackages(['libclang-rt-19-dev']);
  expect(
    await cycle(4, [`-fsanitize=${name}`, '-fno-sanitize=function', '-fno-sanitize-recover=all']),
  ).toHaveLength(4);
});

/** The engine's programs, started through a shell line that sets the scene. */
async function serverUnder(setUp: string) {
  const [prefix, home] = [scratchFolder(), scratchFolder()];
  execFileSync('mkdir', [join(prefix, 'bin')]);
  for (const program of ['initdb', 'postgres'])
    writeFileSync(
      join(prefix, 'bin', program),
      `#!/bin/sh\n${setUp}\nexec ${engine.prefix}/bin/${program} "$@"\n`,
      { mode: 0o755 },
    );
  const local = await localServer(
    () => ({
      engine: createNodeEngine(
        { kind: 'one-process', prefix, version: engine.version },
        join(home, 'server'),
      ),
    }),
    home,
  );
  await local.server.start();
  return local;
}

test("the app's locale does not change a number", async () => {
  ensureDebianPackages(['locales']);
  const locales = scratchFolder();
  execFileSync('localedef', ['-i', 'de_DE', '-f', 'UTF-8', join(locales, 'de_DE.UTF-8')]);
  const { sql } = await serverUnder(`export LOCPATH=${locales} LC_ALL=de_DE.UTF-8`);
  expect(await sql("select '1.5'::float8::numeric")).toBe('1.5');
});

test('with few descriptors, connections are refused and the open ones go on', async () => {
  const { connect } = await serverUnder('ulimit -n 256');
  const sessions = [await connect()];
  await expect(async () => {
    for (;;) sessions.push(await connect());
  }).rejects.toThrow(/open files|too many/i);
  expect(await selectValue(sessions[0], 'select count(*) > 0 from pg_proc')).toBe('t');
});

test('when its listener is closed under it, the probe restarts it, and only then', async () => {
  const pidFile = join(scratchFolder(), 'pid');
  writeFileSync(pidFile, '');
  chmodSync(pidFile, 0o666);
  const { server, connect, sql } = await serverUnder(`echo $$ > ${pidFile}`);
  const session = await connect();
  await session.query('create table t as select 1 as n; commit; begin; update t set n = 2');
  expect(await server.probe()).toBe('unchanged');
  expect(await selectValue(session, 'table t')).toBe('2');
  process.kill(Number(readFileSync(pidFile, 'utf8')), 'SIGUSR1');
  await eventually(async () => expect(await server.probe()).toBe('restarted'));
  expect(await sql('table t')).toBe('1');
});

const SOAK_SECONDS = Number(process.env.TUSKBENCH_SOAK_SECONDS ?? 10);

test(`${SOAK_SECONDS} s of mixed work end consistent`, async () => {
  const { server, sql, connect } = await serverUnder('');
  const pgbench = (...args: string[]) =>
    promisify(execFile)(join(stockBin(18), 'pgbench'), [
      ...args,
      connectionUrl(server.connectOptions('postgres')),
    ]);
  await pgbench('-iq');
  let running = true;
  const load = Promise.all([
    pgbench('-n', '-c4', '-R300', `-T${SOAK_SECONDS}`),
    pgbench('-n', '-C', '-S', '-R10', `-T${SOAK_SECONDS}`),
  ]).finally(() => (running = false));
  const chores = [
    'vacuum analyze',
    'reindex table concurrently pgbench_accounts',
    'checkpoint',
    'create database d',
    'drop database d',
    'select count(distinct md5(aid::text)) from pgbench_accounts',
  ];
  const keeper = await connect();
  while (running) for (const chore of chores) await execute(keeper, chore).then(() => sleep(500));
  await load;
  expect(
    await sql(`create extension amcheck; select bt_index_parent_check('pgbench_accounts_pkey', true);
    select (select sum(abalance) from pgbench_accounts) = all (array[(select sum(delta) from pgbench_history), (select sum(tbalance) from pgbench_tellers)])
      and not exists (select from verify_heapam('pgbench_accounts'))`),
  ).toBe('t');
});

describe('the link check', () => {
  test('names an unreviewed import and a global that is not swapped', () => {
    expect(() => checkLinkedObject('elf', ['strlen', 'op_open', 'strtok'], '')).toThrow(
      'imports: strtok',
    );
    expect(() => checkLinkedObject('elf', [], '  3 .bss  00000004 0000 BSS')).toThrow(
      '.bss (4 bytes)',
    );
  });

  test('on Mach-O, globals land in the swapped sections, and renaming and section bounds link', () => {
    const cwd = scratchFolder();
    const tool = (name: string, ...args: string[]) =>
      execFileSync(linuxTarget.llvm(name), args, { cwd, encoding: 'utf8' });
    const compile = (name: string, code: string, ...flags: string[]) => {
      writeFileSync(join(cwd, `${name}.c`), code);
      tool(
        'clang',
        `--target=arm64-apple-ios${MIN_IOS}`,
        '-O2',
        '-ffreestanding',
        '-nostdinc',
        '-c',
        `${name}.c`,
        ...flags,
      );
    };
    compile(
      'server',
      'int set = 7, unset; extern void *__stderrp, *reopen(void *) __asm("_fopen$DARWIN_EXTSN"); void *f(void) { static int calls; set += ++calls + unset; return reopen(__stderrp); }',
      '-include',
      join(runtime, 'oneproc_pg.h'),
    );
    compile(
      'shim',
      'extern char start[] __asm("section$start$__DATA$__op_bss"); void *op_stderr; void *op_fopen(void) { return start; }',
    );
    const renaming = renamingFor(
      { ...linuxTarget, format: 'mach-o' },
      [join(cwd, 'server.o')],
      (name) => (['fopen', 'stderr'].includes(name) ? `op_${name}` : undefined),
    );
    writeFileSync(join(cwd, 'map'), renaming);
    tool('llvm-objcopy', '--redefine-syms=map', 'server.o');
    const sections = tool('llvm-objdump', '-h', 'server.o');
    expect(sections).toMatch(/__op_data[^]*__op_bss|__op_bss[^]*__op_data/);
    checkLinkedObject('mach-o', [], sections);
    expect(
      tool(
        'ld64.lld',
        '-dylib',
        '-arch',
        'arm64',
        '-platform_version',
        'ios',
        MIN_IOS,
        MIN_IOS,
        '-o',
        'out.dylib',
        'server.o',
        'shim.o',
      ),
    ).toBe('');
  });
});
