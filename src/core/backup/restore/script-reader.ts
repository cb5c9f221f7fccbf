import type { ByteSource, PickedFile } from '../../ports/streams';
import { copiesFromStdin, lineEnd, nextPiece, type Piece } from '../../sql/splitter';
import { bytesAsCharacters, concatBytes, decodeText } from '../../text';
import { withoutByteOrderMark } from '../../text-file';
import { createQueue } from '../../time';
import { NEWLINE, withUnixLineEndings } from './line-endings';

const MAX_PIECE_MEGABYTES = 128;
const BACKSLASH = 0x5c;
const FULL_STOP = 0x2e;

/** Characters of the encodings in which a second byte can look like a quote or a backslash. */
const twoByteCharacters: [RegExp, RegExp][] = [
  [/^(sjis|shift_?jis.*)$/i, /[\x81-\x9f\xe0-\xfc][^]/g],
  [/^(big5|gbk|gb18030|uhc|johab)$/i, /[\x81-\xfe][^]/g],
];

export interface Statement extends Pick<Piece, 'kind' | 'lead' | 'complete'> {
  /** As in the file, whatever its encoding. */
  bytes: Uint8Array;
  line: number;
  /** The statements one by one, when this is a run of INSERTs. */
  split?(): Statement[];
  /** The rows that follow a COPY FROM stdin. What is not read of them is skipped. */
  rows?: ByteSource;
}

/** A fault of the file itself. */
export class ScriptError extends Error {}

const isInsert = (piece: Piece | null): piece is Piece =>
  piece?.lead === 'insert' && piece.kind === 'sql' && piece.complete && piece.end === piece.next;

/** Splits a file of any size into statements, holding little more than the longest of them. */
export class ScriptReader {
  bytesRead = 0;
  /** The comments before the first statement, and those after the last. */
  prologue: string | undefined;
  epilogue = '';
  private readonly opened: ReturnType<PickedFile['open']>;
  private readonly source: ByteSource;
  private bytes: Uint8Array = new Uint8Array();
  /** `bytes`, a character each, for the splitter. Rows of COPY are never turned into text. */
  private text: string | null = null;
  private at = 0;
  private line = 1;
  private ended = false;
  private unreadRows: ByteSource | undefined;
  private isWithinRow = false;
  private backslashQuotes = false;
  private twoByteCharacter: RegExp | undefined;

  constructor(file: PickedFile) {
    this.opened = file.open();
    this.source = withUnixLineEndings(withoutByteOrderMark(this.opened));
  }

  close(): void {
    this.opened.close();
  }

  /** Takes note of a setting that changes where statements end. */
  follow(setting: string, value: string | undefined): void {
    if (setting === 'standard_conforming_strings') {
      this.backslashQuotes = /^(off|false|no|0)$/i.test(value ?? '');
    } else if (setting === 'client_encoding') {
      const pattern = twoByteCharacters.find(([name]) => name.test(value ?? ''))?.[1];
      if (pattern !== this.twoByteCharacter) this.text = null;
      this.twoByteCharacter = pattern;
    }
  }

  async next(): Promise<Statement | null> {
    while (await this.unreadRows?.read());
    this.unreadRows = undefined;
    for (; ; await this.readMore()) {
      const text = this.textView();
      const piece = nextPiece(text, this.at, this.backslashQuotes);
      const hasRows = piece?.kind === 'sql' && copiesFromStdin(piece);
      const isWhole = piece?.complete && (!hasRows || lineEnd(text, piece.end) < text.length);
      if (!isWhole && !this.ended) continue;
      this.prologue ??= decodeText(this.bytes.subarray(0, piece?.start));
      if (!piece) {
        this.epilogue = text.slice(this.at);
        return null;
      }
      if (isInsert(piece)) return this.takeInserts(text, piece);
      const statement = this.take(text, piece);
      return hasRows ? { ...statement, rows: this.takeRows(text, statement.line) } : statement;
    }
  }

  private textView(): string {
    if (this.text !== null) return this.text;
    this.bytes = this.bytes.subarray(this.at);
    this.at = 0;
    const text = bytesAsCharacters(this.bytes);
    return (this.text = this.twoByteCharacter
      ? text.replace(this.twoByteCharacter, '\xff\xff')
      : text);
  }

  /** At least doubles what is left, so that a long statement is scanned only a few times. */
  private async readMore(): Promise<void> {
    const left = this.bytes.subarray(this.at);
    if (left.length > MAX_PIECE_MEGABYTES * 2 ** 20) {
      throw new ScriptError(
        `The statement at line ${this.line} is longer than ${MAX_PIECE_MEGABYTES} MB. A quote may be left open there.`,
      );
    }
    const chunks = left.length > 0 ? [left] : [];
    for (let added = 0; added <= left.length && !this.ended;) {
      const chunk = await this.source.read();
      if (chunk) chunks.push(chunk);
      else this.ended = true;
      added += chunk?.length ?? 0;
      this.bytesRead += chunk?.length ?? 0;
    }
    this.bytes = chunks.length === 1 ? chunks[0]! : concatBytes(chunks);
    this.text = null;
    this.at = 0;
  }

  private advance(to: number): void {
    this.line += countLines(this.bytes.subarray(this.at, to));
    this.at = to;
  }

  private take(text: string, { kind, lead, complete, start, end, next }: Piece): Statement {
    this.advance(start);
    // The splitter trims white space as JavaScript knows it, which takes the last byte of "à".
    const bytes = this.bytes.subarray(start, complete ? end : text.length);
    const { line } = this;
    this.advance(next);
    return { kind, lead, complete, bytes, line };
  }

  /** Takes every INSERT that follows within the window, to be sent as one message. */
  private takeInserts(text: string, first: Piece): Statement {
    const pieces = [first];
    let { end } = first;
    for (
      let piece;
      isInsert((piece = nextPiece(text, end, this.backslashQuotes)));
      end = piece.end
    ) {
      pieces.push(piece);
    }
    const { bytes } = this;
    const run = this.take(text, { ...first, end, next: end });
    const split = () => {
      let { line } = run;
      return pieces.map(({ start, end }, index) => {
        line += countLines(bytes.subarray(pieces[index - 1]?.start ?? start, start));
        return { ...run, line, bytes: bytes.subarray(start, end) };
      });
    };
    return { ...run, split };
  }

  private takeRows(text: string, copyLine: number): ByteSource {
    const newline = lineEnd(text, this.at);
    if (nextPiece(text.slice(this.at, newline), 0)) {
      throw new ScriptError(`The COPY at line ${copyLine} must be the last statement on its line.`);
    }
    this.advance(Math.min(newline + 1, text.length));
    let isOver = false;
    const read = async () => {
      while (!isOver) {
        const start = this.at;
        isOver = this.passRows();
        const rows = this.bytes.subarray(start, this.at);
        if (isOver) this.at += 2;
        if (rows.length > 0) return rows;
        if (isOver) break;
        if (this.ended) {
          throw new ScriptError(
            `The file is cut short or damaged: no line with only "\\." ends the rows of the COPY at line ${copyLine}.`,
          );
        }
        await this.readMore();
      }
      return null;
    };
    // After an error the client may still be in a read when the rest is skipped.
    const inOrder = createQueue();
    return (this.unreadRows = { read: () => inOrder(read) });
  }

  /** Moves past the rows in the window. True when it stopped at the line "\.". */
  private passRows(): boolean {
    const { bytes } = this;
    let { at, line, isWithinRow } = this;
    let isEnd = false;
    for (;;) {
      const newline = bytes.indexOf(NEWLINE, at);
      if (bytes[at] === BACKSLASH && bytes[at + 1] === FULL_STOP && !isWithinRow) {
        isEnd = newline === at + 2 || (this.ended && bytes.length === at + 2);
      }
      if (isEnd || newline < 0) break;
      at = newline + 1;
      line++;
      isWithinRow = false;
    }
    // The start of a row is held back only while it could still be that line.
    this.isWithinRow = !isEnd && (isWithinRow || bytes.length - at > 2);
    this.at = this.isWithinRow ? bytes.length : at;
    this.line = line;
    return isEnd;
  }
}

function countLines(bytes: Uint8Array): number {
  let count = 0;
  for (let at = bytes.indexOf(NEWLINE); at >= 0; at = bytes.indexOf(NEWLINE, at + 1)) count++;
  return count;
}
