import { quoteLiteral } from '../../sql/quoting';
import { clientMessage, SqlError } from '../../wire/errors';
import type { PgClient } from '../../wire/pg-client';
import { execute, selectValue } from '../../wire/select';
import type { Statement } from './script-reader';
import { sequenceSetBy } from './statements';

const GUARD = 'restore_is_unfinished';
const BLOCK = 'transaction_of_the_file';

/**
 * A cursor WITH HOLD is run to its end at COMMIT, and this one fails then. So until it is closed
 * the server itself refuses to commit, even for a COMMIT that the splitter did not see.
 */
const DECLARE_GUARD = `DECLARE ${GUARD} CURSOR WITH HOLD FOR SELECT pg_catalog.current_setting(
  'a COMMIT that would leave the restore half done')`;

const ENDS_BLOCK = /^(commit|end|rollback|abort)( work| transaction)?( and( no)? chain)?$/;

/** The one transaction around a whole file. The file's own become savepoints within it. */
export class SingleTransaction {
  private blockBeganAt: Statement | null = null;

  private constructor(private readonly client: PgClient) {}

  static async begin(client: PgClient): Promise<SingleTransaction> {
    if ((await selectValue(client, 'SHOW transaction_read_only')) === 'on') {
      throw new SqlError(clientMessage('25006', 'This database is read-only.'));
    }
    // Whatever follows an unseen ROLLBACK finds the session read-only. Being one message, all of
    // this reaches the same session behind a pooler.
    await execute(
      client,
      `BEGIN; SET default_transaction_read_only = on; COMMIT; BEGIN READ WRITE; ${DECLARE_GUARD}`,
    );
    return new SingleTransaction(client);
  }

  /** The file's BEGIN that has no COMMIT so far. */
  get openBlock(): Statement | null {
    return this.blockBeganAt;
  }

  /** The SQL to run in place of a statement about transactions, or null for any other. */
  substitute(statement: Statement): string | null {
    const { lead } = statement;
    if (lead === 'close all') return `CLOSE ALL; ${DECLARE_GUARD}`;
    if (/^set transaction\b/.test(lead)) return '';
    if (/^(begin|start transaction)\b/.test(lead)) {
      if (this.blockBeganAt) return '';
      this.blockBeganAt = statement;
      return `SAVEPOINT ${BLOCK}`;
    }
    if (!ENDS_BLOCK.test(lead)) return null;
    if (!this.blockBeganAt) return '';
    const chains = lead.endsWith('and chain');
    this.blockBeganAt = chains ? statement : null;
    const undo = /^(rollback|abort)/.test(lead) ? `ROLLBACK TO ${BLOCK};` : '';
    return `${undo} RELEASE ${BLOCK}; ${chains ? `SAVEPOINT ${BLOCK}` : ''}`;
  }

  /** No rollback undoes setval(), unless the sequence was first altered in the same transaction. */
  async prepareFor(statement: Statement): Promise<void> {
    const sequence = sequenceSetBy(statement);
    if (!sequence) return;
    const alter = await selectValue(
      this.client,
      `SELECT pg_catalog.format('ALTER SEQUENCE %s INCREMENT %s', c.oid::regclass, seqincrement)
       FROM pg_catalog.pg_sequence JOIN pg_catalog.pg_class c ON c.oid = seqrelid
       WHERE c.oid = pg_catalog.to_regclass(${quoteLiteral(sequence)})
         AND pg_catalog.pg_has_role(relowner, 'USAGE')`,
    );
    if (alter) await execute(this.client, alter);
  }

  /** Raises what COMMIT would raise, while a failure still has a known outcome. */
  async check(): Promise<void> {
    await execute(this.client, `SET CONSTRAINTS ALL IMMEDIATE; CLOSE ${GUARD}`);
  }

  async commit(): Promise<void> {
    await execute(this.client, 'COMMIT; RESET ALL');
  }

  async rollBack(): Promise<void> {
    // A session that has ended is rolled back already.
    await this.client.query('ROLLBACK; RESET ALL').catch(() => undefined);
  }
}
