import { create } from 'zustand';

import { SessionPool } from '@/core/run/session-pool';
import type { TabSession } from '@/core/run/tab-session';
import type { TransactionStatus } from '@/core/wire/pg-client';

import { openClient } from '../connections/open-client';
import { changeTab } from '../editor/tabs';

const pools = new Map<string, SessionPool>();
const lossListeners = new Set<(connectionId: string, cause: Error) => void>();

/** By tab. */
export const useTransactions = create<Record<string, TransactionStatus>>(() => ({}));

export const onSessionLost = (listener: (connectionId: string, cause: Error) => void) =>
  lossListeners.add(listener);

export function showSession(tabId: string, { transaction, target }: TabSession): void {
  useTransactions.setState({ [tabId]: transaction });
  changeTab(tabId, { database: target.database, role: target.role });
}

export function poolOf(connectionId: string): SessionPool {
  const pool =
    pools.get(connectionId) ??
    new SessionPool(
      (database) => openClient(connectionId, database),
      (tabId, session, lost) => {
        showSession(tabId, session);
        if (lost) lossListeners.forEach((listener) => listener(connectionId, lost));
      },
    );
  pools.set(connectionId, pool);
  return pool;
}

export const closeSessions = async (connectionId: string) => pools.get(connectionId)?.closeAll();

export const probeSessions = () =>
  Promise.all(
    [...pools.values()].flatMap((pool) => pool.sessions.map((session) => session.probe())),
  );
