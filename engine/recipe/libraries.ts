import { join } from 'node:path';

import { sourceTree } from './sources';
import { parallelJobs, stage } from './stage';

export interface Toolchain {
  name: string;
  /** A compiler that already knows its target and system root. */
  cc: string;
  ar: string;
  opensslTarget: string;
}

// pgcrypto needs only digests, ciphers and big numbers; the server itself has no TLS.
const LEFT_OUT_OF_OPENSSL =
  `shared module tests apps docs engine dso sock async afalgeng autoload-config
  secure-memory threads ec dh dsa cms cmp ct ocsp ts srp quic ml-dsa ml-kem slh-dsa sm2 sm3 sm4 aria
  camellia seed idea whirlpool argon2 comp ui-console http atexit posix-io stdio asm`.split(/\s+/);

export interface Library {
  includes: string[];
  archive: string;
}

export async function buildZlib({ name, cc, ar }: Toolchain): Promise<Library> {
  const source = await sourceTree('zlib');
  const built = await stage(
    `zlib-${name}`,
    { files: [__filename], values: [source, cc] },
    async ({ run }) => {
      const tools = [
        `CC=${cc}`,
        `AR=${ar}`,
        'ARFLAGS=rcs',
        'RANLIB=true',
        'CHOST=linux',
        'CFLAGS=-O2 -fPIC -fvisibility=hidden',
      ];
      await run('env', [...tools, join(source, 'configure'), '--static']);
      await run('make', ['-s', parallelJobs, 'libz.a']);
    },
  );
  return { includes: [built, source], archive: join(built, 'libz.a') };
}

export async function buildLibcrypto({ name, cc, ar, opensslTarget }: Toolchain): Promise<Library> {
  const source = await sourceTree('openssl');
  const inputs = { files: [__filename], values: [source, cc] };
  const built = await stage(`openssl-${name}`, inputs, async ({ run }) => {
    await run('perl', [
      join(source, 'Configure'),
      opensslTarget,
      ...[`CC=${cc}`, `AR=${ar}`, 'ARFLAGS=qcs', 'RANLIB=true'],
      'CFLAGS=-O1 -fPIC -ffunction-sections -fdata-sections',
      ...LEFT_OUT_OF_OPENSSL.map((feature) => `no-${feature}`),
    ]);
    await run('make', ['-s', parallelJobs, 'build_generated']);
    await run('make', ['-s', parallelJobs, 'libcrypto.a']);
  });
  return {
    includes: [join(built, 'include'), join(source, 'include')],
    archive: join(built, 'libcrypto.a'),
  };
}
