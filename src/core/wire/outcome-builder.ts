import { concatBytes } from '../text';
import type { BodyReader, MessageHandler } from './decoder';
import { clientMessage, protocolError } from './errors';
import { parseRowDescription, parseServerMessage, stringsOf } from './messages';
import type { Column, QueryOptions, QueryOutcome } from './pg-client';
import { encodeRow, RowCutter, WireRows } from './rows';

/** When rows are kept within a budget, a longer one is cut to this. */
export const LONGEST_KEPT_ROW = 8 << 20;
const MAX_NOTICES = 1000;
const MAX_NOTICE_BYTES = 2 << 20;
const COPY_LINE: Column = { name: 'COPY', typeOid: 25, typeName: 'text' };

export const emptyOutcome = (): QueryOutcome => ({
  columns: [],
  rows: new WireRows([]),
  rowCount: 0,
  commandTag: null,
  completed: 0,
  notices: [],
  error: null,
});

/** Gathers the server's answer to one query. Session messages go on to `onSessionMessage`. */
export class OutcomeBuilder implements MessageHandler {
  readonly outcome = emptyOutcome();
  readonly longestWholeRow: number;
  private rows = new WireRows([]);
  private rowsLeft: number;
  private readonly maxBytes: number;
  private noticeBytes = 0;
  private copied: Uint8Array[] = [];
  private copiedBytes = 0;
  private packed: Uint8Array | null = null;
  private packedStart = 0;
  private packedEnd = 0;

  constructor(
    readonly options: QueryOptions,
    private readonly onSessionMessage: MessageHandler['message'],
  ) {
    this.longestWholeRow = options.keep ? LONGEST_KEPT_ROW : Infinity;
    this.rowsLeft = options.keep?.rows ?? Infinity;
    this.maxBytes = options.keep?.bytes ?? Infinity;
  }

  row(buffer: Uint8Array, start: number, end: number, sentLengths?: number[]): void {
    this.outcome.rowCount++;
    if (this.rowsLeft <= 0) return;
    if (((buffer[start]! << 8) | buffer[start + 1]!) !== this.outcome.columns.length) {
      throw protocolError('a row does not match its description');
    }
    if (this.rows.keptBytes + end - start > this.maxBytes) {
      // What is kept stays a prefix of the result, with no gaps.
      this.rowsLeft = 0;
      return;
    }
    this.rowsLeft--;
    this.rows.add(buffer, start, end, sentLengths);
  }

  streamRow(): BodyReader {
    const cutter = new RowCutter(this.rowsLeft > 0 ? LONGEST_KEPT_ROW : 0);
    return {
      take: (piece) => cutter.take(piece),
      finish: () => {
        const body = cutter.finish();
        this.row(body, 0, body.length, cutter.sentLengths);
      },
    };
  }

  copyData(buffer: Uint8Array, start: number, end: number, isLastPiece: boolean): void {
    if (this.options.copyOut) {
      // Lines are moved together over their headers, which spares an object for each.
      if (buffer !== this.packed) this.packInto(buffer, start);
      buffer.copyWithin(this.packedEnd, start, end);
      this.packedEnd += end - start;
      return;
    }
    const keptEnd = Math.min(end, start + Math.max(LONGEST_KEPT_ROW - this.copiedBytes, 0));
    if (this.rowsLeft > 0 && keptEnd > start) this.copied.push(buffer.subarray(start, keptEnd));
    this.copiedBytes += end - start;
    if (!isLastPiece) return;
    const line = this.takeCopied();
    const isCut = this.copiedBytes > LONGEST_KEPT_ROW;
    const body = encodeRow([line.at(-1) === 0x0a ? line.subarray(0, -1) : line]);
    this.row(body, 0, body.length, isCut ? [this.copiedBytes] : undefined);
    this.copiedBytes = 0;
  }

  /** The COPY data that arrived since the last call. */
  takeCopied(): Uint8Array {
    this.packInto(null, 0);
    return concatBytes(this.copied.splice(0));
  }

  private packInto(buffer: Uint8Array | null, start: number): void {
    if (this.packed) this.copied.push(this.packed.subarray(this.packedStart, this.packedEnd));
    this.packed = buffer;
    this.packedStart = this.packedEnd = start;
  }

  message(type: string, body: Uint8Array): void {
    const { outcome } = this;
    if (type === 'T') this.beginRows(parseRowDescription(body));
    else if (type === 'H') this.beginRows([{ ...COPY_LINE, binary: body[0] === 1 }]);
    else if (type === 'E') outcome.error = parseServerMessage(body);
    else if (type === 'N' || type === 'A') this.notice(type, body);
    else if (type === 'C') {
      outcome.completed++;
      outcome.commandTag = stringsOf(body)[0] ?? null;
      const count = / (\d+)$/.exec(outcome.commandTag ?? '')?.[1];
      if (count && outcome.columns.length === 0) outcome.rowCount = Number(count);
    } else this.onSessionMessage(type, body);
  }

  private beginRows(columns: Column[]): void {
    this.rows = new WireRows(columns);
    Object.assign(this.outcome, { columns, rows: this.rows, rowCount: 0 });
  }

  private notice(type: string, body: Uint8Array): void {
    const { notices } = this.outcome;
    if (this.noticeBytes === Infinity) return;
    this.noticeBytes += body.length;
    if (notices.length === MAX_NOTICES || this.noticeBytes > MAX_NOTICE_BYTES) {
      this.noticeBytes = Infinity;
      notices.push(clientMessage('01000', 'Further notices were dropped.', 'WARNING'));
    } else if (type === 'N') {
      notices.push(parseServerMessage(body));
    } else {
      const [channel, payload] = stringsOf(body.subarray(4));
      notices.push(clientMessage('00000', `${channel}${payload ? `: ${payload}` : ''}`, 'NOTIFY'));
    }
  }
}
