import { errorMessage } from '../error-message';
import type { ByteSource } from '../ports/streams';
import {
  lineEnd,
  nextPiece,
  nextScriptPiece,
  splitScript,
  type ScriptPiece,
} from '../sql/splitter';
import { encodeText } from '../text';
import { clientMessage, ConnectionError, SqlError, sqlStateOf } from '../wire/errors';
import { emptyOutcome } from '../wire/outcome-builder';
import type { PgClient, QueryOutcome, ServerMessage } from '../wire/pg-client';
import { execute } from '../wire/select';
import { Canceller } from './canceller';
import { runCommand, type CommandContext } from './commands';
import { explainStatement } from './explain';
import { hintFor } from './hints';
import type { QueryResult, StatementStatus } from './query-result';
import type { TabSession } from './tab-session';

export const MAX_KEPT_ROWS = 10_000;
/** For all the rows of one run. */
export const BYTE_BUDGET = 64 << 20;
/** Left to each statement even when the budget is spent, so that a closing count still shows. */
const MIN_BYTES = 4096;

export interface RunOptions {
  rowLimit: number;
  timeoutMs: number;
  /** Gives each statement's plan instead. `analyze` runs it and rolls it back. */
  explain?: 'plan' | 'analyze';
  pickFile: CommandContext['pickFile'];
  /** Called as a statement starts, as its rows arrive and when it ends. */
  onResult?(result: QueryResult): void;
  beforeDatabaseChange?(): Promise<void>;
}

export const changesCatalog = (sql: string): boolean =>
  /^(create|alter|drop|import|do|call|commit|end|rollback|select .*\binto)\b/.test(
    nextPiece(sql, 0)?.lead ?? '',
  );

/** The server counts code points; JavaScript counts UTF-16 units. */
function unitsIn(text: string, codePoints: number): number {
  let at = 0;
  for (; codePoints > 0 && at < text.length; codePoints--)
    at += text.codePointAt(at)! > 0xffff ? 2 : 1;
  return at;
}

/** One press of Run: the statements in order, one at a time, until the first that fails. */
export class ScriptRun {
  readonly results: QueryResult[] = [];
  private readonly canceller: Canceller;
  private bytesLeft = BYTE_BUDGET;

  constructor(
    private readonly session: TabSession,
    private readonly text: string,
    private readonly options: RunOptions,
  ) {
    this.canceller = new Canceller(session, options.timeoutMs);
  }

  async start(): Promise<QueryResult[]> {
    this.session.busy = true;
    let from = 0;
    const refusal = await this.session.acquire().then(
      () => undefined,
      (cause: unknown) => cause,
    );
    // The server's reading of backslashes, which a statement can change, decides each split.
    const backslashQuotes = () =>
      this.session.client?.parameter('standard_conforming_strings') === 'off';
    for (let piece; (piece = nextScriptPiece(this.text, from, backslashQuotes()));) {
      from = piece.next;
      const { status } = await this.runPiece(piece, refusal);
      if (status !== 'ok' || this.canceller.stoppedBy === 'user') break;
    }
    for (const piece of splitScript(this.text, from, backslashQuotes())) {
      this.publish(this.blankResult(piece, 'not-run'));
    }
    this.session.busy = false;
    return this.results;
  }

  cancel(): void {
    this.canceller.cancel('user');
  }

  private blankResult({ start, end }: ScriptPiece, status: StatementStatus): QueryResult {
    return {
      ...emptyOutcome(),
      statementIndex: this.results.length,
      sql: this.text.slice(start, end),
      offset: start,
      status,
      startedAt: Date.now(),
      durationMs: 0,
      truncated: false,
      errorOffset: null,
    };
  }

  private publish(result: QueryResult): QueryResult {
    result.truncated =
      result.columns.length > 0 &&
      result.rowCount > Math.min(this.options.rowLimit, result.rows.length);
    this.results[result.statementIndex] = result;
    this.options.onResult?.(result);
    return result;
  }

  private async runPiece(piece: ScriptPiece, refusal: unknown): Promise<QueryResult> {
    const begun = this.publish(this.blankResult(piece, 'running'));
    const notices: ServerMessage[] = [];
    const wasInTransaction = this.session.transaction !== 'idle';
    let sent = false;
    let partial = emptyOutcome();
    let durationMs = 0;

    const query = async (sql: string, copyIn = this.pastedRows(piece)) => {
      if (this.canceller.stoppedBy === 'user')
        throw new SqlError(clientMessage('57014', 'Cancelled before it was sent.'));
      const client = this.session.resume();
      const keep = { rows: MAX_KEPT_ROWS, bytes: Math.max(this.bytesLeft, MIN_BYTES) };
      const sentAt = performance.now();
      sent = true;
      const send = (onHeard: () => void) =>
        client.query(sql, {
          keep,
          copyIn: copyIn && this.untilStopped(copyIn),
          onProgress: (outcome) => {
            onHeard();
            partial = outcome;
            this.publish({ ...begun, ...outcome, durationMs: performance.now() - sentAt });
          },
        });
      return this.canceller.watch(send).finally(() => (durationMs = performance.now() - sentAt));
    };

    let outcome: QueryOutcome;
    try {
      if (refusal) throw refusal;
      const client = this.session.resume();
      if (this.session.takeReplacement())
        notices.push(
          clientMessage(
            '01000',
            'This tab has a new session: its earlier settings and temporary tables are gone.',
            'WARNING',
          ),
        );
      outcome = await this.send(client, piece, begun.sql, query);
      if (!outcome.error && !this.options.explain) await this.session.keepRoleAfter(piece.lead);
      notices.push(...(await this.keepUtf8(client)));
      await this.session.nameTypes(outcome.columns);
    } catch (cause) {
      const lostInFlight = sent && cause instanceof ConnectionError;
      outcome = {
        ...partial,
        error: lostInFlight ? this.describeLoss(cause, piece, wasInTransaction) : asMessage(cause),
      };
    }
    this.bytesLeft -= outcome.rows.keptBytes;
    return this.publish({
      ...begun,
      ...outcome,
      ...this.verdict(outcome.error, begun, piece),
      durationMs,
      notices: [...notices, ...outcome.notices],
    });
  }

  private verdict(error: ServerMessage | null, { sql, offset }: QueryResult, piece: ScriptPiece) {
    if (!error) return { status: 'ok' as const };
    const seconds = this.options.timeoutMs / 1000;
    const hint =
      this.canceller.stoppedBy === 'timeout'
        ? `It ran longer than the ${seconds} s timeout, which Settings can raise.`
        : error.hint;
    if (error.code === '57014') return { status: 'cancelled' as const, error: { ...error, hint } };
    return {
      status: 'error' as const,
      error: { ...error, hint: hintFor(error, piece.lead) },
      errorOffset:
        error.position && piece.kind === 'sql' ? offset + unitsIn(sql, error.position - 1) : null,
    };
  }

  private async send(
    client: PgClient,
    piece: ScriptPiece,
    sql: string,
    query: CommandContext['query'],
  ): Promise<QueryOutcome> {
    const { explain, pickFile, beforeDatabaseChange } = this.options;
    if (explain) return explainStatement(client, sql, explain, query);
    if (piece.kind === 'command')
      return runCommand(sql, { session: this.session, client, query, pickFile });
    if (piece.copyRows && nextPiece(this.text.slice(piece.end, lineEnd(this.text, piece.end)), 0)) {
      throw new SqlError(
        clientMessage(
          '42601',
          'The rows of a COPY begin on the next line. Move what follows it on this line.',
        ),
      );
    }
    if (/^(create|drop|alter) database\b/.test(piece.lead)) await beforeDatabaseChange?.();
    return query(sql);
  }

  private pastedRows({ copyRows }: ScriptPiece): ByteSource | undefined {
    if (!copyRows) return undefined;
    const chunks = [encodeText(this.text.slice(copyRows.start, copyRows.end))];
    return { read: async () => chunks.pop() ?? null };
  }

  /** The server ignores a cancel while it waits for COPY data. */
  private untilStopped(source: ByteSource): ByteSource {
    return {
      read: () =>
        this.canceller.stoppedBy ? Promise.reject(new Error('cancelled')) : source.read(),
    };
  }

  /** The editor's text is Unicode whatever a script declares, so any other encoding would garble it. */
  private async keepUtf8(client: PgClient): Promise<ServerMessage[]> {
    if (!client.isOpen || /^(UTF8|UNICODE)$/.test(client.parameter('client_encoding') ?? 'UTF8'))
      return [];
    await execute(client, "set client_encoding = 'UTF8'");
    return [
      clientMessage(
        '01000',
        'client_encoding stays UTF8, which is what the editor sends.',
        'WARNING',
      ),
    ];
  }

  private describeLoss(
    cause: ConnectionError,
    piece: ScriptPiece,
    wasInTransaction: boolean,
  ): ServerMessage {
    this.session.acknowledgeLoss();
    const rolledBack = wasInTransaction && !/^(commit|end|prepare transaction)\b/.test(piece.lead);
    const detail = rolledBack
      ? 'The open transaction was rolled back. Nothing was sent again.'
      : 'Outcome unknown: the statement may or may not have taken effect. It was not sent again.';
    return { ...asMessage(cause), detail };
  }
}

function asMessage(cause: unknown): ServerMessage {
  if (cause instanceof SqlError) return cause.fields;
  const code = cause instanceof ConnectionError ? (sqlStateOf(cause) ?? '08006') : '58000';
  return clientMessage(code, errorMessage(cause));
}
