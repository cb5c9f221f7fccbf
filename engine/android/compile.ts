import { dirname, join } from 'node:path';

import { buildLibcrypto, buildZlib, type Toolchain } from '../recipe/libraries';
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

/** Cross-compiles PostgreSQL against musl. The build folder holds the result in installed/pgsql. */
export async function compilePostgresql(toolchain: Toolchain) {
  const [source, zlib, libcrypto] = await Promise.all([
    postgresqlSource(join(__dirname, 'patches/postgresql.patch')),
    buildZlib(toolchain),
    buildLibcrypto(toolchain),
  ]);
  const inputs = {
    files: [__filename, ...sharedRecipeFiles],
    values: [source, zlib.archive, libcrypto.archive],
  };
  const build = await stage(`postgresql-${toolchain.name}`, inputs, async ({ directory, run }) => {
    await run(join(source, 'configure'), [
      // Another vendor than the host's makes configure cross-compile even on the same processor.
      '--build=x86_64-builder-linux-gnu',
      `--host=${toolchain.name}-linux-musl`,
      ...sharedConfigureFlags,
      ...[`CC=${toolchain.cc}`, `AR=${toolchain.ar}`],
      // A cross configure assumes "no", and then no module can load.
      'pgac_cv_prog_cc_LDFLAGS_EX_BE__Wl___export_dynamic=yes',
      'pgac_cv_prog_cc_LDFLAGS__Wl___as_needed=yes',
      `CPPFLAGS=-DPG_APP_SANDBOX ${includeFlags(zlib)}`,
      'CFLAGS=-O2 -fstack-protector-strong -fno-plt',
      `LDFLAGS=-Wl,-z,relro,-z,now -L${dirname(zlib.archive)}`,
    ]);
    const make = (folder: string, ...args: string[]) =>
      run('make', ['-s', parallelJobs, '-C', folder, ...args]);
    await make('src/backend', 'generated-headers');
    for (const folder of [...serverFolders, ...moduleFolders]) {
      const variables = moduleVariables(folder, libcrypto);
      if (folder === 'contrib/pgcrypto') {
        variables.push(
          `SHLIB_LINK=${libcrypto.archive} ${zlib.archive} -Wl,--gc-sections,--exclude-libs,ALL`,
        );
      }
      await make(folder, ...variables);
      await make(folder, ...variables, 'install', `DESTDIR=${directory}/installed`);
    }
    // Never shipped: the regression suite loads it.
    await make('src/test/regress', 'regress.so');
  });
  return { source, build };
}
