import { AppState } from 'react-native';
import { create } from 'zustand';

import { listDatabases } from '@/core/catalog/explorer';
import { errorMessage } from '@/core/error-message';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import type { PgClient } from '@/core/wire/pg-client';
import { execute } from '@/core/wire/select';
import { reportFailure, toast } from '@/ui';

import { forgetTypedPassword } from '../connections/open-client';
import { findConnection, storeConnection } from '../connections/store';
import { activeTabOf, addTab, showTabIn, useTabs } from '../editor/tabs';
import { localServer } from '../server/store';
import { closeSessions, onSessionLost, poolOf, probeSessions } from './sessions';

export type LinkState = 'disconnected' | 'connecting' | 'connected' | 'lost';

export const useWorkspace = create(() => ({
  connectionId: LOCAL_CONNECTION_ID,
  /** One that was there at the last connect, for questions about the whole server. */
  homeDatabase: 'postgres',
  link: 'disconnected' as LinkState,
  failure: null as string | null,
  encrypted: false,
}));

export const useActiveTab = <Picked>(
  pick: (tab: ReturnType<typeof activeTabOf>) => Picked,
): Picked => {
  const connectionId = useWorkspace((workspace) => workspace.connectionId);
  return useTabs((state) => pick(activeTabOf(connectionId, state)));
};

export const useCurrentDatabase = (): string => useActiveTab((tab) => tab?.database ?? '');

export const activeTab = () => activeTabOf(useWorkspace.getState().connectionId);

/** For reading the catalog without disturbing any tab. With no database, any will do. */
export function withCatalog<Result>(
  database: string | undefined,
  read: (client: PgClient) => Promise<Result>,
): Promise<Result> {
  const { connectionId, homeDatabase } = useWorkspace.getState();
  if (database === undefined && connectionId === LOCAL_CONNECTION_ID)
    return localServer.asOwner(read);
  return poolOf(connectionId).withCatalog(database ?? homeDatabase, read);
}

async function firstLocalDatabase(): Promise<string> {
  const names = await localServer.asOwner(listDatabases);
  if (names.length === 0) await localServer.createDatabase('postgres');
  return names.includes('postgres') ? 'postgres' : (names[0] ?? 'postgres');
}

async function connect(connectionId: string) {
  const connection = findConnection(connectionId);
  if (connectionId === LOCAL_CONNECTION_ID) await localServer.start();
  const homeDatabase = connection?.database ?? (await firstLocalDatabase());
  const pool = poolOf(connectionId);
  await pool.releaseCatalog();
  const encrypted = await pool.withCatalog(
    homeDatabase,
    async (client) => (await execute(client, '')) && client.encrypted,
  );
  return { connectionId, homeDatabase, encrypted, link: 'connected' as const, failure: null };
}

/** Connects, and shows a tab in `database` if one is named. Rejects with the reason when it cannot. */
export async function openWorkspace(connectionId: string, database?: string): Promise<void> {
  forgetTypedPassword(connectionId);
  useWorkspace.setState(await connect(connectionId));
  if (database !== undefined) showTabIn(connectionId, database);
  else if (!activeTab()) addTab({ connectionId, database: useWorkspace.getState().homeDatabase });
  const connection = findConnection(connectionId);
  if (connection)
    storeConnection({ ...connection, lastUsedAt: Date.now() }).catch(
      reportFailure('The connection could not be saved'),
    );
}

/** Only the link comes back. No statement is ever sent again. */
export async function reconnect(): Promise<void> {
  const { connectionId, link } = useWorkspace.getState();
  if (link === 'connecting') return;
  useWorkspace.setState({ link: 'connecting' });
  const outcome = await connect(connectionId).catch((cause) => ({
    link: 'lost' as const,
    failure: errorMessage(cause),
  }));
  // The user may have opened another connection meanwhile.
  if (useWorkspace.getState().connectionId === connectionId) useWorkspace.setState(outcome);
}

export function noteLinkWorks(connectionId: string): void {
  if (useWorkspace.getState().connectionId === connectionId)
    useWorkspace.setState({ link: 'connected', failure: null });
}

export function noteLinkLost(connectionId: string): void {
  const workspace = useWorkspace.getState();
  // The local server's own status says more than a reconnect could.
  if (
    workspace.connectionId === connectionId &&
    workspace.link === 'connected' &&
    connectionId !== LOCAL_CONNECTION_ID
  )
    void reconnect();
}

onSessionLost(noteLinkLost);

localServer.subscribe(({ status, lastError }) => {
  if (status === 'stopping') void closeSessions(LOCAL_CONNECTION_ID);
  if (useWorkspace.getState().connectionId !== LOCAL_CONNECTION_ID) return;
  const links = {
    running: 'connected',
    starting: 'connecting',
    error: 'lost',
    stopping: 'disconnected',
    stopped: 'disconnected',
  } as const;
  useWorkspace.setState({ link: links[status], failure: lastError });
});

/** A suspended app may have lost its sockets, or its server. */
export async function probeEverything(): Promise<void> {
  // A failure shows as the server's status.
  const outcome = await localServer.probe().catch(() => 'unchanged');
  if (outcome === 'restarted')
    toast.warning('The local server was restarted', {
      description: 'The system had closed its port. Open transactions were rolled back.',
    });
  await probeSessions();
}

AppState.addEventListener('change', (state) => state === 'active' && void probeEverything());
