import { readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildLibcrypto, buildZlib } from '../recipe/libraries';
import {
  includeFlags,
  moduleFolders,
  moduleVariables,
  postgresqlSource,
  serverFolders,
  sharedConfigureFlags,
  sharedRecipeFiles,
} from '../recipe/postgresql';
import { parallelJobs, stage } from '../recipe/stage';
import type { Target } from './target';

const PRAGMA_HEADER = join(__dirname, 'runtime/oneproc_pg.h');

// What Darwin lacks is switched off everywhere, so that Linux tests the paths that iOS takes.
const LEFT_OUT = [
  ...['sys_epoll_h', 'sys_event_h', 'sys_signalfd_h', 'sys_prctl_h', 'sys_personality_h'].map(
    (name) => `ac_cv_header_${name}`,
  ),
  ...[
    'ppoll',
    'kqueue',
    'syncfs',
    'sync_file_range',
    'posix_fallocate',
    'posix_fadvise',
    'copy_file_range',
    'copyfile',
    'backtrace_symbols',
    'syslog',
    'shm_open',
  ].map((name) => `ac_cv_func_${name}`),
  'ac_cv_search_shm_open',
  // The postmaster would refuse to start in a process that has threads.
  'ac_cv_func_pthread_is_threaded_np',
  // Declared by the newest SDK, but missing from the oldest iOS that we support.
  'ac_cv_have_decl_strchrnul',
];

/** `cc` is the plain compiler. `swapping-cc` moves globals into the swapped sections, and only pretends to link. */
const compilers = (target: Target) =>
  stage(
    `compilers-${target.name}`,
    { files: [__filename, PRAGMA_HEADER], values: target.flags },
    async ({ directory, run }) => {
      await run('cp', [PRAGMA_HEADER, directory]);
      const clang = `exec ${[target.llvm('clang'), ...target.flags].map((word) => `'${word}'`).join(' ')}`;
      const skipLinking =
        'case " $* " in *" -c "*|*" -E "*) ;; *" -o "*) while [ "$1" != -o ]; do shift; done; : > "$2"; exit;; esac';
      writeFileSync(join(directory, 'cc'), `#!/bin/sh\n${clang} "$@"\n`, { mode: 0o755 });
      writeFileSync(
        join(directory, 'swapping-cc'),
        `#!/bin/sh\n${skipLinking}\n${clang} -include '${directory}/oneproc_pg.h' "$@"\n`,
        { mode: 0o755 },
      );
    },
  );

/** Compiles PostgreSQL and its libraries to objects, and installs its support files in installed/pgsql. */
export async function compileObjects(target: Target) {
  const tools = await compilers(target);
  const [cc, swappingCc] = [join(tools, 'cc'), join(tools, 'swapping-cc')];
  const opensslTarget = target.format === 'elf' ? 'linux-generic64' : 'iphoneos-cross';
  const toolchain = {
    name: target.name,
    cc: swappingCc,
    ar: target.llvm('llvm-ar'),
    opensslTarget,
  };
  const [source, zlib, libcrypto] = await Promise.all([
    postgresqlSource(join(__dirname, 'postgresql.patch')),
    buildZlib(toolchain),
    buildLibcrypto(toolchain),
  ]);

  const inputs = {
    files: sharedRecipeFiles,
    values: [source, tools, zlib.archive, libcrypto.archive],
  };
  const build = await stage(`postgresql-${target.name}`, inputs, async ({ directory, run }) => {
    await run(join(source, 'configure'), [
      ...sharedConfigureFlags,
      ...target.configure,
      ...LEFT_OUT.map((check) => `${check}=no`),
      ...[`CC=${cc}`, `AR=${toolchain.ar}`, 'CFLAGS=-O2', 'USE_UNNAMED_POSIX_SEMAPHORES=1'],
      `CPPFLAGS=-DEXEC_BACKEND -DWAIT_USE_POLL -DWAIT_USE_SELF_PIPE ${includeFlags(zlib)}`,
      `LDFLAGS=-L${dirname(zlib.archive)}`,
    ]);
    const make = (folder: string, ...args: string[]) =>
      run('make', ['-s', parallelJobs, '-C', folder, `CC=${swappingCc}`, ...args]);
    await make('src/backend', 'generated-headers');
    for (const folder of [...serverFolders, ...moduleFolders]) {
      await make(folder, ...moduleVariables(folder, libcrypto));
      // The modules come out as empty files, which is all that PostgreSQL looks for.
      await make(
        folder,
        ...moduleVariables(folder, libcrypto),
        'install',
        `DESTDIR=${directory}/installed`,
      );
    }
    // The C library's getopt keeps its state where it would not be swapped.
    await make('src/port', 'getopt.o', 'getopt_long.o');
    await make('src/test/regress', 'regress.o');
  });
  return { cc, source, build, libraries: [libcrypto.archive, zlib.archive] };
}

export const runtimeFiles = (): string[] =>
  readdirSync(join(__dirname, 'runtime'))
    .sort()
    .map((name) => join(__dirname, 'runtime', name));
