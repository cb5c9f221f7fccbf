import { cpSync, mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ensureDebianPackages } from '../../tools/setup/debian';
import { buildPackages, versionOf } from '../recipe/postgresql';
import { stage } from '../recipe/stage';
import { compileObjects, runtimeFiles } from './compile';
import { linkPostgresql } from './link';
import { importLists } from './link-check';
import { linuxTarget, type Target } from './target';

export const llvmPackages = ['clang-19', 'lld-19', 'llvm-19'];

/** `objects` are all that a host links; `prefix` holds the support files. */
export async function buildOneProcessLibrary(target: Target) {
  const { cc, source, build, libraries } = await compileObjects(target);
  const recipe = ['index.ts', 'link.ts', 'link-check.ts', 'symbols.ts'].map((name) =>
    join(__dirname, name),
  );
  const sources = runtimeFiles().filter((file) => file.endsWith('.c'));
  const inputs = {
    files: [...recipe, ...runtimeFiles(), ...importLists(target.format)],
    values: [build],
  };
  const runtimeIn = (directory: string) =>
    sources.map((file) => join(directory, `${basename(file, '.c')}.o`));

  const linked = await stage(`library-${target.name}`, inputs, async (workshop) => {
    await workshop.run(cc, ['-c', '-O2', '-Wall', '-Werror', ...sources]);
    await linkPostgresql(workshop, target, {
      cc,
      build,
      libraries,
      runtime: runtimeIn(workshop.directory),
    });
    const [installed, prefix] = [
      join(build, 'installed/pgsql'),
      join(workshop.directory, 'prefix'),
    ];
    cpSync(join(installed, 'share'), join(prefix, 'share'), { recursive: true });
    mkdirSync(join(prefix, 'lib'));
    for (const name of readdirSync(join(installed, 'lib')).filter((file) =>
      /^(?!libpq\.).*\.(so|dylib)$/.test(file),
    ))
      writeFileSync(join(prefix, 'lib', name), '');
  });
  const postgresql = join(linked, 'postgresql.o');
  return {
    cc,
    source,
    build,
    postgresql,
    version: versionOf(source),
    prefix: join(linked, 'prefix'),
    objects: [postgresql, ...runtimeIn(linked)],
  };
}

/** The iOS engine's code on Linux, in a small program that stands in for the app. */
export async function ensureOneProcessEngine() {
  ensureDebianPackages([...buildPackages, ...llvmPackages]);
  const library = await buildOneProcessLibrary(linuxTarget);
  const main = join(__dirname, 'host/main.c');
  const prefix = await stage(
    'one-process-host',
    { files: [main], values: [library.prefix] },
    async ({ directory, run }) => {
      mkdirSync(join(directory, 'bin'));
      await run(library.cc, [
        '-O2',
        `-I${join(__dirname, 'runtime')}`,
        '-fuse-ld=lld-19',
        '-pthread',
        '-o',
        'bin/postgres',
        main,
        ...library.objects,
        '-lm',
      ]);
      symlinkSync('postgres', join(directory, 'bin/initdb'));
      for (const folder of ['share', 'lib'])
        symlinkSync(join(library.prefix, folder), join(directory, folder));
    },
  );
  return { ...library, prefix };
}
