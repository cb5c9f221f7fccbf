import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { asServerUser } from '@/platform/node/server-user';

import { ensureAndroidEngine } from '../../engine/android';
import { hostArchitecture, muslToolchain } from '../../engine/android/toolchain';
import { runPostgresqlSuite } from '../../engine/suites/regress';
import { isRoot, projectRoot } from '../../tools/setup/cache';
import { ensureDebianPackages } from '../../tools/setup/debian';
import { scratchFolder } from '../support/postgres';

jest.setTimeout(3_600_000);
const suites = join(projectRoot, 'engine/suites');
const regressionOf = ({ source, build }: { source: string; build: string }) => ({
  suite: 'regress' as const,
  source,
  regressModule: join(build, 'src/test/regress/regress.so'),
});

(isRoot && hostArchitecture === 'x86_64' ? test : test.skip)(
  "the regression suite passes on x86_64 under Android's system calls (needs root)",
  async () => {
    const engine = await ensureAndroidEngine('x86_64');
    const tools = scratchFolder();
    const names = readFileSync(join(suites, 'android-syscalls.txt'), 'utf8')
      .replace(/#.*/g, '')
      .trim()
      .split(/\s+/);
    writeFileSync(join(tools, 'allowed.h'), names.map((name) => `ALLOW(${name})`).join('\n'));
    const [asApp, shell] = [join(tools, 'as-android-app'), join(tools, 'sh')];
    execFileSync('gcc', [`-I${tools}`, '-o', asApp, join(suites, 'as-android-app.c')]);
    execFileSync((await muslToolchain('x86_64')).cc, [
      '-static',
      '-o',
      shell,
      join(suites, 'small-shell.c'),
    ]);
    // The control: a glibc program does not survive the filter.
    expect(spawnSync(asApp, [shell, '/bin/ls']).signal).toBe('SIGSYS');
    const closing = await runPostgresqlSuite({
      ...regressionOf(engine),
      command: (program, args) => [asApp, [shell, join(engine.prefix, 'bin', program), ...args]],
    });
    expect(closing).toMatch(/All 2\d\d tests passed/);
  },
);

test('the regression suite passes on arm64 under qemu', async () => {
  ensureDebianPackages(['qemu-user']);
  const engine = await ensureAndroidEngine('aarch64');
  // qemu cannot follow the launcher's exec, so scripts take its place.
  const prefix = scratchFolder();
  mkdirSync(join(prefix, 'bin'));
  for (const folder of ['lib', 'share'])
    cpSync(join(engine.prefix, folder), join(prefix, folder), { recursive: true });
  for (const program of ['initdb', 'postgres']) {
    const script = `#!/bin/sh\nPGUSER=postgres exec qemu-aarch64 ${engine.jniLibs}/libpg_ld.so --library-path ${prefix}/lib --argv0 "$0" ${engine.jniLibs}/libpg_bin_${program}.so "$@"\n`;
    writeFileSync(join(prefix, 'bin', program), script, { mode: 0o755 });
  }
  const closing = await runPostgresqlSuite({
    ...regressionOf(engine),
    command: (program, args, folder) =>
      asServerUser([join(prefix, 'bin', program), ...args], folder),
  });
  expect(closing).toMatch(/All 2\d\d tests passed/);
});

test.each(['x86_64', 'aarch64'] as const)(
  'every %s library is aligned for 16 KB pages',
  async (arch) => {
    const { jniLibs } = await ensureAndroidEngine(arch);
    const headers = execFileSync('readelf', ['-lW', ...readdirSync(jniLibs)], {
      cwd: jniLibs,
      encoding: 'utf8',
    });
    expect(
      new Set([...headers.matchAll(/^ +LOAD .* (\w+)$/gm)].map(([, alignment]) => alignment)),
    ).toEqual(new Set(['0x4000']));
  },
);
