import { join } from 'node:path';

import type { SecureStorage } from '@/core/ports/secrets';
import { createVault } from '@/core/secrets/vault';
import type { SupervisorHost } from '@/core/server/supervisor';

import { createNodeEngine, type EngineBuild } from './engine';
import { createFileKeyValueStore } from './key-value';
import { createPgClient, nodeCrypto } from './pg-client';
import { nodeServerFiles } from './server-files';

/** A desktop has no keystore that Node can reach: these are files that only their owner can read. */
export function createFileSecureStorage(home: string): SecureStorage {
  const store = createFileKeyValueStore(join(home, 'secrets'));
  return {
    get: async (key) => (await store.getMany([key]))[0] ?? null,
    set: (key, value) => store.setMany([[key, value]]),
    remove: (key) => store.removeMany([key]),
  };
}

export const nodeSupervisorHost = (build: EngineBuild, home: string): SupervisorHost => ({
  engine: createNodeEngine(build, join(home, 'server')),
  files: nodeServerFiles,
  crypto: nodeCrypto,
  vault: createVault(createFileSecureStorage(home), nodeCrypto),
  createClient: createPgClient,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
});
