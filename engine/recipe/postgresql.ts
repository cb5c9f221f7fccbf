import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { extensions } from './extensions.json';
import type { Library } from './libraries';
import { sourceTree } from './sources';

const engineRoot = join(__dirname, '..');

export const buildPackages = [
  'make',
  'bison',
  'flex',
  'perl',
  'patch',
  'bzip2',
  'xz-utils',
  'gcc',
  'libc6-dev',
];

/** What a stage that compiles PostgreSQL depends on, besides its own recipe. */
export const sharedRecipeFiles = [
  __filename,
  join(__dirname, 'extensions.json'),
  join(engineRoot, 'include/uuid/uuid.h'),
];

export const postgresqlSource = (patch: string): Promise<string> =>
  sourceTree('postgresql', [join(engineRoot, 'patches/phone.patch'), patch]);

export const versionOf = (source: string): string =>
  /^PACKAGE_VERSION='(.+)'$/m.exec(readFileSync(join(source, 'configure'), 'utf8'))?.[1] ?? '';

export const sharedConfigureFlags = [
  '--prefix=/pgsql',
  '--without-icu',
  '--without-readline',
  '--disable-rpath',
  'ZIC=/usr/sbin/zic',
  'PKG_CONFIG=false',
];

/** In an order that a parallel make of each folder can rely on. */
export const serverFolders = [
  'src/port',
  'src/common',
  'src/timezone',
  'src/backend',
  'src/include',
  'src/interfaces/libpq',
  'src/fe_utils',
  'src/bin/initdb',
];

export const moduleFolders = [
  'src/pl/plpgsql/src',
  'src/backend/snowball',
  'src/backend/utils/mb/conversion_procs',
  'src/backend/replication/libpqwalreceiver',
  'src/backend/replication/pgoutput',
  ...extensions.map((name) => `contrib/${name}`),
];

export const includeFlags = ({ includes }: Library): string =>
  includes.map((path) => `-I${path}`).join(' ');

/** Make variables for the two extensions whose libraries configure was not told about. */
export function moduleVariables(folder: string, libcrypto: Library): string[] {
  if (folder === 'contrib/uuid-ossp')
    return [`COPT=-DHAVE_UUID_E2FS -DHAVE_UUID_UUID_H -I${engineRoot}/include`];
  if (folder === 'contrib/pgcrypto')
    return [`COPT=-DOPENSSL_API_COMPAT=0x10101000L ${includeFlags(libcrypto)}`];
  return [];
}
