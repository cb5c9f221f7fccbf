import { create } from 'zustand';

import { connectionSchema, type Connection } from '@/core/connection';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { Records } from '@/core/storage/records';
import { keyValueStore } from '@/platform/key-value';

const records = new Records(keyValueStore, {
  name: 'connection',
  version: 1,
  schema: connectionSchema,
});

export const LOCAL_NAME = 'Local server';

/** Last used first. */
export const useConnections = create(() => ({ connections: [] as Connection[] }));

function show(connections: Connection[]): void {
  connections.sort(
    (a, b) => (b.lastUsedAt ?? 0) - (a.lastUsedAt ?? 0) || b.createdAt - a.createdAt,
  );
  useConnections.setState({ connections });
}

const allBut = (id: string) =>
  useConnections.getState().connections.filter((kept) => kept.id !== id);

export const findConnection = (id: string | undefined): Connection | undefined =>
  useConnections.getState().connections.find((connection) => connection.id === id);

export const connectionName = (id: string): string =>
  id === LOCAL_CONNECTION_ID ? LOCAL_NAME : (findConnection(id)?.name ?? 'Deleted connection');

export const namesOtherThan = (id = ''): string[] => [
  LOCAL_NAME,
  ...allBut(id).map(({ name }) => name),
];

export async function loadConnections(): Promise<void> {
  show(await records.loadAll());
}

export async function storeConnection(connection: Connection): Promise<void> {
  await records.put(connection.id, connection);
  show([...allBut(connection.id), connection]);
}

export async function unstoreConnection(id: string): Promise<void> {
  await records.remove(id);
  show(allBut(id));
}
