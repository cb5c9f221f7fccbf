import crypto from 'node:crypto';

import type { ConnectOptions, PgClient } from '@/core/wire/pg-client';
import { WireClient } from '@/core/wire/wire-client';

import { adaptCrypto } from '../crypto-adapter';
import { createNodeSockets } from './sockets';

export const nodeCrypto = adaptCrypto(crypto);

const transport = { sockets: createNodeSockets(), crypto: nodeCrypto };

export const createPgClient = (): PgClient => new WireClient(transport);

export async function connectTo(options: ConnectOptions): Promise<PgClient> {
  const client = createPgClient();
  await client.connect(options);
  return client;
}
