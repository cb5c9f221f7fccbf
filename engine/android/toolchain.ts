import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Toolchain } from '../recipe/libraries';
import { sourceTree } from '../recipe/sources';
import { parallelJobs, stage } from '../recipe/stage';

export type Architecture = 'x86_64' | 'aarch64';

export const hostArchitecture: Architecture = process.arch === 'arm64' ? 'aarch64' : 'x86_64';

export const binutil = (arch: Architecture, tool: string): string =>
  arch === hostArchitecture ? tool : `${arch}-linux-gnu-${tool}`;

// Newer Android devices have 16 KB pages.
const PAGE_ALIGNMENT = '-Wl,-z,max-page-size=16384 -Wl,-z,common-page-size=16384';

export interface MuslToolchain extends Toolchain {
  /** musl's loader, which is its libc too. */
  loader: string;
}

/** Builds musl, and a compiler wrapper that links against it. */
export async function muslToolchain(arch: Architecture): Promise<MuslToolchain> {
  const patches = ['musl-android.patch', 'musl-speed.patch'].map((name) =>
    join(__dirname, 'patches', name),
  );
  const source = await sourceTree('musl', patches);
  const root = await stage(
    `musl-${arch}`,
    { files: [__filename], values: [source] },
    async ({ directory, run }) => {
      const gcc = binutil(arch, 'gcc');
      const flags = arch === 'aarch64' ? '-mno-outline-atomics' : '';
      const build = join(directory, 'build');
      mkdirSync(build);
      await run(
        join(source, 'configure'),
        [
          `--target=${arch}-linux-gnu`,
          `--prefix=${directory}`,
          `--syslibdir=${directory}/lib`,
          '--disable-wrapper',
          // The default allocator costs 40% of the throughput of short queries.
          '--with-malloc=oldmalloc',
          ...[`CC=${gcc}`, `AR=${binutil(arch, 'ar')}`, `RANLIB=${binutil(arch, 'ranlib')}`],
          ...[`CFLAGS=${flags}`, `LDFLAGS=${PAGE_ALIGNMENT}`],
        ],
        build,
      );
      await run('make', ['-s', parallelJobs, 'install'], build);

      const cross = `/usr/${arch}-linux-gnu/include`;
      for (const headers of ['linux', 'asm', 'asm-generic']) {
        const found = [cross, `/usr/include/${arch}-linux-gnu`, '/usr/include']
          .map((folder) => join(folder, headers))
          .find(existsSync);
        if (!found) throw new Error(`The Linux headers (${headers}/) are not installed.`);
        symlinkSync(found, join(directory, 'include', headers));
      }
      const specs = execFileSync('sh', [
        join(source, 'tools/musl-gcc.specs.sh'),
        `${directory}/include`,
        `${directory}/lib`,
        '/nonexistent/ld-musl.so',
      ]);
      writeFileSync(join(directory, 'specs'), specs);
      const wrapper = `#!/bin/sh\nexec ${gcc} -pipe -specs '${directory}/specs' ${flags} ${PAGE_ALIGNMENT} "$@"\n`;
      writeFileSync(join(directory, 'cc'), wrapper, { mode: 0o755 });
    },
  );
  return {
    name: arch,
    cc: join(root, 'cc'),
    ar: binutil(arch, 'ar'),
    opensslTarget: `linux-${arch}`,
    loader: join(root, 'lib/libc.so'),
  };
}
