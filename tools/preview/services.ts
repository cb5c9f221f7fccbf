import { join } from 'node:path';

import { finishesWithin } from '@/core/time';
import { createFileKeyValueStore } from '@/platform/node/key-value';
import { createFileSecureStorage, nodeSupervisorHost } from '@/platform/node/local-server';
import { createNodeSockets } from '@/platform/node/sockets';

import { hostEngine } from '../setup/host-engine';

export interface HostOptions {
  /** Holds everything that the app would keep on a phone. */
  home: string;
  oneProcess: boolean;
}

export type Services = Awaited<ReturnType<typeof createServices>>;

/** The Node sides of what the native modules do on a phone. */
export async function createServices({ home, oneProcess }: HostOptions) {
  const { engine, files, crypto } = nodeSupervisorHost(await hostEngine(oneProcess), home);
  const shared = {
    engine,
    serverFiles: files,
    cryptography: crypto,
    keyValue: createFileKeyValueStore(join(home, 'records')),
    secureStorage: createFileSecureStorage(home),
  };
  return {
    /** What one page may call. Its sockets close with it; the server outlives a reload. */
    forPage(onPageClosed: (cleanUp: () => void) => void): Record<string, object> {
      const sockets = createNodeSockets();
      onPageClosed(sockets.closeAll);
      return { ...shared, sockets };
    },
    async close() {
      await engine.stop('fast');
      if (!(await finishesWithin(10_000, engine.exited()))) await engine.stop('kill');
    },
  };
}
