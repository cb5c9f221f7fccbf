import type { Connection } from '@/core/connection';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { codeOf, ConnectionError } from '@/core/wire/errors';
import type { PgClient } from '@/core/wire/pg-client';
import { CONNECT_TIMEOUT_MS } from '@/core/wire/url';
import { confirm, prompt } from '@/ui';

import { localServer } from '../server/store';
import { connectTo, vault } from '../services';
import { findConnection } from './store';

type Server = Pick<
  Connection,
  'host' | 'port' | 'user' | 'database' | 'sslMode' | 'ca' | 'requireChannelBinding'
>;

/** In memory only, for the sessions that follow the first. */
const typedPasswords = new Map<string, string>();
const agreedToCleartext = new Set<string>();

export const forgetTypedPassword = (id: string) => typedPasswords.delete(id);

/** Asks before a password goes out in clear text, and then tries again. */
export async function connectRemote(server: Server, password: string): Promise<PgClient> {
  const address = `${server.user}@${server.host}:${server.port}`;
  const allowCleartext = agreedToCleartext.has(address);
  try {
    return await connectTo({ ...server, password, allowCleartext, timeoutMs: CONNECT_TIMEOUT_MS });
  } catch (cause) {
    const question = {
      title: 'Send the password unencrypted?',
      description: `${server.host} asks for it in clear text, and this link has no SSL. Anyone on the network could read it.`,
      action: 'Send it',
      destructive: true,
    };
    if (codeOf(cause) !== 'cleartext' || !(await confirm(question))) throw cause;
    agreedToCleartext.add(address);
    return connectRemote(server, password);
  }
}

async function askPassword({ name, user, passwordSaved }: Connection): Promise<string> {
  const password = await prompt({
    title: `Password for ${name}`,
    description: passwordSaved
      ? 'The saved password is missing: this device can no longer decrypt it. Enter it again.'
      : undefined,
    action: 'Connect',
    field: { label: 'Password', hint: `For the user ${user}.`, secureTextEntry: true },
  });
  if (password === null) throw new ConnectionError('closed', 'No password was given.');
  return password;
}

/** The one way in which features get a session, local or remote. */
export async function openClient(connectionId: string, database: string): Promise<PgClient> {
  if (connectionId === LOCAL_CONNECTION_ID) {
    if (localServer.status().status !== 'running')
      throw new ConnectionError('closed', 'The local server is not running.');
    return localServer.connect(database);
  }
  const connection = findConnection(connectionId);
  if (!connection) throw new ConnectionError('closed', 'This connection was deleted.');
  const known = connection.passwordSaved
    ? await vault.read(connectionId)
    : typedPasswords.get(connectionId);
  const password = known ?? (await askPassword(connection));
  const client = await connectRemote({ ...connection, database }, password).catch((cause) => {
    if (codeOf(cause) === '28P01') forgetTypedPassword(connectionId);
    throw cause;
  });
  if (!connection.passwordSaved) typedPasswords.set(connectionId, password);
  else if (known === null) await vault.write(connectionId, password);
  return client;
}
