import { errorMessage } from '../../error-message';
import { quoteIdentifier, quoteLiteral } from '../../sql/quoting';
import { clientMessage, ConnectionError, SqlError, sqlStateOf } from '../../wire/errors';
import type { PgClient, QueryOutcome } from '../../wire/pg-client';
import { execute } from '../../wire/select';
import { cancellable, stopIfCancelled, withoutTimeLimits, type JobControl } from '../long-job';
import { FailedTables } from './failed-tables';
import { ScriptReader, type Statement } from './script-reader';
import { SingleTransaction } from './single-transaction';
import { commandOf, concernsOwnership, excerptOf } from './statements';
import type { Survey } from './survey';
import { missingRoles } from './target';

const MAX_KEPT_ERRORS = 1000;
const IN_FAILED_TRANSACTION = '25P02';
const keep = { rows: 0, bytes: 0 };

export interface RestoreOptions extends JobControl {
  database: string;
  open(database: string): Promise<PgClient>;
  stopOnError: boolean;
  /** Off, everything belongs to the user who restores it, and no privilege is granted. */
  keepOwnership: boolean;
  /** Makes the roles that the file names and the server lacks, as NOLOGIN. */
  createRoles: boolean;
}

export interface RestoreError {
  /** Null, like the statement, for a failure that no line of the file caused. */
  line: number | null;
  statement: string | null;
  sqlState: string | null;
  message: string;
}

export interface RestoreReport {
  status: 'done' | 'failed' | 'cancelled';
  /** What became of the changes. Unknown when the link was lost during COMMIT. */
  changes: 'kept' | 'undone' | 'unknown';
  /** The first errors, and the count of all. */
  errors: RestoreError[];
  errorCount: number;
  createdRoles: string[];
  /** Tables and sequences that were left alone because their CREATE failed. */
  skipped: string[];
  /** The database that the file ended in. */
  database: string;
}

export const endingOf = {
  kept: 'What ran without error was kept.',
  undone: 'Nothing was changed.',
  unknown: 'The link was lost during COMMIT, so the database holds all of the file or none of it.',
};

export const isAtomic = (survey: Survey, stopOnError: boolean): boolean =>
  stopOnError && survey.standalone.length === 0;

export const rolesNeeded = (survey: Survey, keepOwnership: boolean): string[] =>
  keepOwnership ? survey.roles : survey.essentialRoles;

export const describeError = ({ line, statement, sqlState, message }: RestoreError): string =>
  [[line && `Line ${line}`, sqlState, message].filter(Boolean).join(': '), statement]
    .filter(Boolean)
    .join('\n');

const refuse = (code: string, message: string) => new SqlError(clientMessage(code, message));

/** pg_dump writes a name that is not plain as a connection string. */
function databaseOf(words: string[]): string {
  const [name, ...rest] = words.filter((word) => !word.startsWith('-reuse-previous'));
  if (!name || rest.some((word) => word !== '-')) {
    throw refuse('0A000', '\\connect takes only the name of a database here.');
  }
  return /^dbname='([^]*)'$/.exec(name)?.[1]?.replace(/\\(.)/g, '$1') ?? name;
}

class Restore {
  readonly report: RestoreReport;
  private client!: PgClient;
  private failedTables!: FailedTables;
  private transaction: SingleTransaction | null = null;
  /** The statement to blame for an error. */
  private current: Statement | null = null;
  private blockBeganAt: Statement | null = null;

  constructor(
    private readonly survey: Survey,
    private readonly options: RestoreOptions,
    private readonly reader: ScriptReader,
  ) {
    this.report = {
      status: 'done',
      changes: 'undone',
      errors: [],
      errorCount: 0,
      createdRoles: [],
      skipped: [],
      database: options.database,
    };
  }

  async run(): Promise<void> {
    const { options, report } = this;
    try {
      await this.connect(options.database);
      await cancellable(
        options,
        () => this.client,
        () => this.runFile(),
      );
      if (this.transaction) {
        report.changes = 'unknown';
        await this.transaction.commit();
        report.changes = 'kept';
      }
    } catch (cause) {
      if (this.transaction && !(cause instanceof ConnectionError)) report.changes = 'undone';
      if (report.changes === 'undone') report.createdRoles = [];
      report.status = options.signal?.aborted ? 'cancelled' : 'failed';
      if (report.status === 'failed') this.record(cause);
      await this.transaction?.rollBack();
    } finally {
      await this.client?.close();
    }
  }

  private async connect(database: string): Promise<void> {
    const client = await this.options.open(database);
    await this.client?.close();
    this.client = client;
    this.failedTables = new FailedTables(client);
    this.report.database = database;
    if (isAtomic(this.survey, this.options.stopOnError)) {
      this.transaction = await SingleTransaction.begin(client);
    } else this.report.changes = 'kept';
    await execute(
      client,
      withoutTimeLimits(client)
        .map((setting) => `SET ${setting};`)
        .join(''),
    );
  }

  private async runFile(): Promise<void> {
    const { reader, options } = this;
    if (options.createRoles) await this.createRoles();
    for (let next; (next = await reader.next()); this.current = null) {
      // Outside the one transaction each statement succeeds or fails alone.
      for (const statement of (!this.transaction && next.split?.()) || [next]) {
        this.current = statement;
        this.checkIn(statement);
        await (options.stopOnError ? this.runStatement(statement) : this.attempt(statement));
      }
      for (const setting of ['standard_conforming_strings', 'client_encoding']) {
        reader.follow(setting, this.client.parameter(setting));
      }
    }
    this.current = this.transaction ? this.transaction.openBlock : this.blockBeganAt;
    if (this.current)
      throw refuse('25001', 'The file never commits the transaction that it begins here.');
    await this.transaction?.check();
    stopIfCancelled(options);
  }

  private async createRoles(): Promise<void> {
    const needed = rolesNeeded(this.survey, this.options.keepOwnership);
    const missing = await missingRoles(this.client, needed);
    const statements = missing.map((role) => `CREATE ROLE ${quoteIdentifier(role)} NOLOGIN;`);
    try {
      await execute(this.client, statements.join(''));
      this.report.createdRoles = missing;
    } catch (cause) {
      if (this.options.stopOnError || !(cause instanceof SqlError)) throw cause;
      this.record(cause);
    }
  }

  private checkIn({ line }: Statement): void {
    stopIfCancelled(this.options);
    const bytes = this.reader.bytesRead;
    this.options.onProgress?.({
      fraction: bytes / this.survey.file.size,
      bytes,
      activity: `Line ${line}`,
    });
  }

  /** Records an SQL error and goes on. */
  private async attempt(statement: Statement): Promise<void> {
    const { failedTables, report } = this;
    const blocked = await failedTables.blocks(statement);
    if (blocked) {
      if (!report.skipped.includes(blocked)) report.skipped.push(blocked);
      return;
    }
    let hasFailed = false;
    try {
      await this.runStatement(statement);
    } catch (cause) {
      if (!(cause instanceof SqlError) || this.options.signal?.aborted) throw cause;
      this.record(cause);
      hasFailed = true;
    }
    await failedTables.note(statement, hasFailed);
  }

  private async runStatement(statement: Statement): Promise<void> {
    const { client, transaction } = this;
    if (statement.kind === 'command') return this.runCommand(statement);
    if (!this.options.keepOwnership && concernsOwnership(statement)) return;
    await transaction?.prepareFor(statement);
    const { rows } = statement;
    const outcome = await client.query(transaction?.substitute(statement) ?? statement.bytes, {
      keep,
      copyIn: rows && { read: async () => (this.checkIn(statement), rows.read()) },
    });
    this.blockBeganAt =
      client.transactionStatus === 'idle' ? null : (this.blockBeganAt ?? statement);
    if (outcome.error) {
      if (statement.split) await this.blameOneOf(statement.split(), outcome);
      throw new SqlError(outcome.error);
    }
    if (outcome.commandTag === 'ROLLBACK' && /^(commit|end)\b/.test(statement.lead)) {
      throw refuse('40000', 'An error inside this transaction rolled all of it back.');
    }
    if (transaction && client.transactionStatus !== 'open') {
      throw refuse('2D000', 'This statement ends the transaction of the restore.');
    }
  }

  private async blameOneOf(run: Statement[], { completed, error }: QueryOutcome): Promise<void> {
    this.current = run[completed] ?? this.current;
    if (completed > 0) return;
    // The server parses a whole message before it runs any of it. It still parses in a failed
    // transaction, so asking again finds a statement that is malformed, and runs none.
    for (const statement of run) {
      const again = await this.client.query(statement.bytes, { keep });
      if (again.error?.code === IN_FAILED_TRANSACTION) continue;
      if (again.error?.code === error?.code) this.current = statement;
      return;
    }
  }

  private async runCommand(statement: Statement): Promise<void> {
    const { name, words = [] } = commandOf(statement) ?? {};
    // These guard psql's own commands, none of which can do harm here.
    if (name === 'restrict' || name === 'unrestrict') return;
    if (name === 'encoding' && words[0]) {
      await execute(this.client, `SET client_encoding = ${quoteLiteral(words[0])}`);
    } else if (name === 'connect' && !this.transaction) {
      // Going on in the wrong database is never right, so any failure here ends the restore.
      try {
        await this.connect(databaseOf(words));
      } catch (cause) {
        throw new ConnectionError(sqlStateOf(cause) ?? 'closed', errorMessage(cause));
      }
    } else {
      throw refuse('0A000', 'Restore does not run this command of psql. Remove it from the file.');
    }
  }

  private record(cause: unknown): void {
    if (++this.report.errorCount > MAX_KEPT_ERRORS) return;
    const { current } = this;
    const where = cause instanceof SqlError ? cause.fields.where : undefined;
    const row = Number(/^COPY .*?, line (\d+)/m.exec(where ?? '')?.[1] ?? 0);
    this.report.errors.push({
      line: current && current.line + row,
      statement: current && excerptOf(current),
      sqlState: sqlStateOf(cause) ?? null,
      message: [errorMessage(cause), where].filter(Boolean).join('\n'),
    });
  }
}

/** Runs a file that `surveyFile` accepted. Every failure is in the report. */
export async function restoreFile(survey: Survey, options: RestoreOptions): Promise<RestoreReport> {
  const reader = new ScriptReader(survey.file);
  const restore = new Restore(survey, options, reader);
  await restore.run().finally(() => reader.close());
  return restore.report;
}
