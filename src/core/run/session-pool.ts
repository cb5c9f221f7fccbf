import { createQueue, finishesWithin } from '../time';
import type { PgClient } from '../wire/pg-client';
import { TabSession, type SessionTarget } from './tab-session';

/** Android allows 32 child processes across all apps, and each session is one. */
const MAX_OPEN_SESSIONS = 12;
const CATALOG_LINGER_MS = 3000;
const RELEASE_PATIENCE_MS = 2000;

/** The sessions of one connection: one for each tab, and one more for reading the catalog. */
export class SessionPool {
  private readonly tabs = new Map<string, TabSession>();
  private catalog: { database: string; client: PgClient } | null = null;
  private lingering: ReturnType<typeof setTimeout> | undefined;
  private readonly inOrder = createQueue();

  constructor(
    private readonly open: (database: string) => Promise<PgClient>,
    private readonly onChange: (tabId: string, session: TabSession, lost?: Error) => void,
  ) {}

  get sessions(): TabSession[] {
    return [...this.tabs.values()];
  }

  sessionOf(tabId: string, target: SessionTarget): TabSession {
    const session: TabSession =
      this.tabs.get(tabId) ??
      new TabSession(target, {
        open: (database) => this.makeRoom().then(() => this.open(database)),
        onChange: (lost) => this.onChange(tabId, session, lost),
      });
    this.tabs.set(tabId, session);
    return session;
  }

  async forget(tabId: string): Promise<void> {
    const session = this.tabs.get(tabId);
    this.tabs.delete(tabId);
    await session?.close();
  }

  withCatalog<Result>(
    database: string,
    read: (client: PgClient) => Promise<Result>,
  ): Promise<Result> {
    return this.inOrder(async () => {
      clearTimeout(this.lingering);
      if (this.catalog?.database !== database || !this.catalog.client.isOpen) {
        await this.closeCatalog();
        this.catalog = { database, client: await this.open(database) };
      }
      try {
        return await read(this.catalog.client);
      } finally {
        this.lingering = setTimeout(() => void this.releaseCatalog(), CATALOG_LINGER_MS);
      }
    });
  }

  /** Any session in a database keeps it from being dropped, renamed or copied. */
  async releaseCatalog(): Promise<void> {
    const released = this.inOrder(() => this.closeCatalog());
    // A read that is stuck, as on a dead link, is given up rather than waited for.
    while (!(await finishesWithin(RELEASE_PATIENCE_MS, released))) await this.closeCatalog();
  }

  async closeAll(): Promise<void> {
    await Promise.all([this.closeCatalog(), ...this.sessions.map((session) => session.close())]);
  }

  private async closeCatalog(): Promise<void> {
    clearTimeout(this.lingering);
    const closing = this.catalog?.client.close();
    this.catalog = null;
    await closing;
  }

  private async makeRoom(): Promise<void> {
    const open = this.sessions.filter((session) => session.isOpen);
    if (open.length < MAX_OPEN_SESSIONS) return;
    const idle = open.filter((session) => !session.hasUnfinishedWork);
    await idle.sort((a, b) => a.lastUsedAt - b.lastUsedAt)[0]?.close();
  }
}
