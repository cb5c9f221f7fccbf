import { finishesWithin } from '../time';
import { clientMessage, ConnectionError, SqlError } from '../wire/errors';
import type { Column, PgClient, TransactionStatus } from '../wire/pg-client';
import { execute } from '../wire/select';
import { CONNECT_TIMEOUT_MS } from '../wire/url';
import { becomeRole, returnsToLoginRole } from './become-role';

export interface SessionTarget {
  database: string;
  /** Another role than the connection's own. */
  role?: string;
}

export interface SessionOwner {
  open(database: string): Promise<PgClient>;
  /** Its target or transaction changed other than by a statement. `lost` is set when the link broke. */
  onChange?(lost?: Error): void;
}

/** One editor tab's session. It opens at the first run, and owns up to whatever a new one lacks. */
export class TabSession {
  busy = false;
  lastUsedAt = 0;
  client: PgClient | null = null;
  private takeRoleAgain: string | undefined;
  private closings = 0;
  private moving: Promise<unknown> | null = null;
  private wasReplaced = false;
  private lostTransaction = false;
  private readonly typeNames = new Map<number, string>();

  constructor(
    public target: SessionTarget,
    private readonly owner: SessionOwner,
  ) {}

  get isOpen(): boolean {
    return this.client !== null;
  }

  get transaction(): TransactionStatus {
    return this.client?.transactionStatus ?? 'idle';
  }

  /** Whether closing it would cancel a run or roll a transaction back. */
  get hasUnfinishedWork(): boolean {
    return this.busy || this.transaction !== 'idle';
  }

  /** Refuses once after a transaction was lost, since what comes next was meant to be part of it. */
  async acquire(): Promise<PgClient> {
    this.lastUsedAt = Date.now();
    // A run that began before a move had ended would be split between two databases.
    if (this.moving) await this.moving;
    if (this.lostTransaction) {
      this.lostTransaction = false;
      throw new SqlError(
        clientMessage(
          '08006',
          "This tab's session ended, and its open transaction was rolled back. Nothing was run. Run again to go on in a new session.",
        ),
      );
    }
    return this.client ?? this.adopt(await this.connect(this.target));
  }

  /** Never opens a new session: a script's later statements count on what its earlier ones set. */
  resume(): PgClient {
    if (this.client) return this.client;
    const rollback = this.lostTransaction ? ', and its open transaction was rolled back' : '';
    this.lostTransaction = false;
    throw new SqlError(
      clientMessage(
        '08006',
        `This tab's session ended${rollback}. This statement and those after it were not sent.`,
      ),
    );
  }

  /** A reset would otherwise fall back to the connection's own role, which the tab does not show. */
  async keepRoleAfter(lead: string): Promise<void> {
    if (this.takeRoleAgain && returnsToLoginRole(lead))
      await execute(this.resume(), this.takeRoleAgain);
  }

  /** True once after the session was replaced. */
  takeReplacement(): boolean {
    const replaced = this.wasReplaced;
    this.wasReplaced = false;
    return replaced;
  }

  /** The user has been told of the loss by the statement that met it. */
  acknowledgeLoss(): void {
    this.lostTransaction = false;
  }

  /** Keeps the old session if the new one cannot be had. */
  async moveTo(target: SessionTarget): Promise<void> {
    if (this.transaction !== 'idle')
      throw new SqlError(clientMessage('25001', 'Commit or roll back the open transaction first.'));
    if (this.moving) throw new Error('It is still moving to another database.');
    this.moving = this.connect(target).then(async (client) => {
      await this.client?.close();
      this.target = target;
      this.wasReplaced = this.lostTransaction = false;
      this.adopt(client);
      this.owner.onChange?.();
    });
    await this.moving.finally(() => (this.moving = null));
  }

  async close(): Promise<void> {
    const { client } = this;
    this.closings++;
    if (!client) return;
    this.forget(client);
    this.owner.onChange?.();
    await client.close();
  }

  /** Finds out whether a link survived a time in the background, without touching the transaction. */
  async probe(patienceMs = CONNECT_TIMEOUT_MS): Promise<void> {
    const { client } = this;
    if (!client || this.busy) return;
    const answered = client.query('').catch(() => undefined);
    if (!(await finishesWithin(patienceMs, answered)) && this.client === client) await this.close();
  }

  /** In this session, which alone can see a type that its transaction has just made. */
  async nameTypes(columns: Column[]): Promise<void> {
    const unnamed = columns.filter(({ typeName, typeOid }) => typeName === String(typeOid));
    const unknown = unnamed.map(({ typeOid }) => typeOid).filter((oid) => !this.typeNames.has(oid));
    if (this.client && unknown.length > 0 && this.transaction !== 'failed') {
      const names = unknown.map((oid) => `pg_catalog.format_type(${oid}, null)`);
      const found = await this.client.query(`select ${names.join()}`).catch(() => null);
      if (found?.rowCount)
        unknown.forEach((oid, index) => this.typeNames.set(oid, found.rows.cell(0, index) ?? ''));
    }
    for (const column of unnamed)
      column.typeName = this.typeNames.get(column.typeOid) ?? column.typeName;
  }

  private async connect({ database, role }: SessionTarget): Promise<PgClient> {
    const { closings } = this;
    const client = await this.owner.open(database);
    try {
      const taking = role === undefined ? undefined : await becomeRole(client, role, database);
      if (this.closings !== closings)
        throw new ConnectionError('closed', 'The session was closed while it opened.');
      this.takeRoleAgain = taking;
      return client;
    } catch (cause) {
      await client.close();
      throw cause;
    }
  }

  private adopt(client: PgClient): PgClient {
    this.client = client;
    this.typeNames.clear();
    client.onLost((cause) => {
      this.forget(client);
      this.owner.onChange?.(cause);
    });
    return client;
  }

  private forget(client: PgClient): void {
    this.client = null;
    this.wasReplaced = true;
    this.lostTransaction = client.transactionStatus !== 'idle';
  }
}
