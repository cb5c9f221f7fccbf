import { quoteLiteral } from '../../sql/quoting';
import type { PgClient } from '../../wire/pg-client';
import type { Statement } from './script-reader';
import { relationCreatedBy, sequenceSetBy, tableFilledBy } from './statements';

/** Keeps rows out of a table whose CREATE failed, and leaves its sequences where they were. */
export class FailedTables {
  /** OIDs, or the name as written when there is no such relation. */
  private readonly failed = new Set<string>();
  private readonly verdicts = new Map<string, boolean>();

  constructor(private readonly client: PgClient) {}

  async note(statement: Statement, hasFailed: boolean): Promise<void> {
    if (statement.lead === 'insert') return;
    // Any other statement may change what a name stands for.
    this.verdicts.clear();
    if (!hasFailed && this.failed.size === 0) return;
    const name = statement.lead.startsWith('create') && relationCreatedBy(statement);
    if (!name) return;
    if (hasFailed) this.failed.add((await this.identify(name))[0] ?? name);
    else this.failed.delete(name);
  }

  /** The relation, when the statement would fill or move one that the file did not make. */
  async blocks(statement: Statement): Promise<string | undefined> {
    if (this.failed.size === 0) return undefined;
    const fills = statement.lead === 'insert' || statement.rows;
    const name = fills ? tableFilledBy(statement) : sequenceSetBy(statement);
    if (!name) return undefined;
    if (!this.verdicts.has(name)) {
      const identities = [name, ...(await this.identify(name))];
      this.verdicts.set(
        name,
        identities.some((identity) => this.failed.has(identity)),
      );
    }
    return this.verdicts.get(name) ? name.replaceAll(' . ', '.') : undefined;
  }

  /** Its OID and, for a sequence, that of the table which owns it. */
  private async identify(name: string): Promise<string[]> {
    const { rows } = await this.client.query(
      `SELECT found::oid, d.refobjid FROM pg_catalog.to_regclass(${quoteLiteral(name)}) found
       LEFT JOIN pg_catalog.pg_sequence s ON s.seqrelid = found
       LEFT JOIN pg_catalog.pg_depend d ON d.objid = s.seqrelid AND d.classid = d.refclassid`,
    );
    return rows.length > 0 ? [0, 1].flatMap((column) => rows.cell(0, column) ?? []) : [];
  }
}
