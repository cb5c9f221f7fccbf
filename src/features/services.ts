import { createVault } from '@/core/secrets/vault';
import type { ConnectOptions, PgClient } from '@/core/wire/pg-client';
import { WireClient } from '@/core/wire/wire-client';
import { cryptography, secureStorage, sockets } from '@/platform/native-services';

export const vault = createVault(secureStorage, cryptography);

export const createPgClient = (): PgClient => new WireClient({ sockets, crypto: cryptography });

export async function connectTo(options: ConnectOptions): Promise<PgClient> {
  const client = createPgClient();
  await client.connect(options);
  return client;
}

/** A version 4 UUID. Ids are not secrets, so Math.random serves. */
export const newId = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
