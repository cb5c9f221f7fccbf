import { protocolError } from './errors';
import { int32At } from './messages';

const DATA_ROW = 0x44;
const COPY_DATA = 0x64;
const KNOWN_TYPES = 'ACDEGHIKNRSTZcdv';
/** PostgreSQL cannot build a longer message. */
const MAX_MESSAGE_BYTES = 0x4000_0000;
/** Of anything but data. An error that quotes a huge value is cut here. */
const MAX_CONTROL_BYTES = 1 << 20;

/** Takes a message body in pieces, so that it never has to be in memory whole. */
export interface BodyReader {
  take(piece: Uint8Array): void;
  finish(): void;
}

export interface MessageHandler {
  /** A row longer than this always goes to `streamRow`, however its bytes arrive. */
  readonly longestWholeRow: number;
  row(buffer: Uint8Array, start: number, end: number): void;
  streamRow(): BodyReader;
  copyData(buffer: Uint8Array, start: number, end: number, isLastPiece: boolean): void;
  message(type: string, body: Uint8Array): void;
}

function collect(limit: number, deliver: (body: Uint8Array) => void): BodyReader {
  const body = new Uint8Array(limit);
  let filled = 0;
  return {
    take(piece) {
      const kept = piece.subarray(0, limit - filled);
      body.set(kept, filled);
      filled += kept.length;
    },
    finish: () => deliver(body),
  };
}

/** Finds the server's messages in a stream of chunks. Whole rows are never copied. */
export class Decoder {
  private readonly header = new Uint8Array(5);
  private headerBytes = 0;
  private reader: BodyReader | null = null;
  private left = 0;

  constructor(public handler: MessageHandler) {}

  push(chunk: Uint8Array): void {
    const size = chunk.length;
    let at = 0;
    while (at < size) {
      if (this.reader) {
        at = this.feed(this.reader, chunk, at);
        continue;
      }
      if (this.headerBytes === 0) at = this.takeWholeData(chunk, at);
      while (at < size && this.headerBytes < 5) this.header[this.headerBytes++] = chunk[at++]!;
      if (this.headerBytes < 5) return;
      this.headerBytes = 0;
      this.left = int32At(this.header, 1) - 4;
      this.reader = this.readerFor(String.fromCharCode(this.header[0]!), this.left);
      at = this.feed(this.reader, chunk, at);
    }
  }

  /** The hot loop: rows and COPY lines that lie whole within the chunk. */
  private takeWholeData(chunk: Uint8Array, from: number): number {
    const { handler } = this;
    const size = chunk.length;
    const longest = handler.longestWholeRow;
    let at = from;
    while (at + 5 <= size) {
      const length =
        (chunk[at + 1]! << 24) | (chunk[at + 2]! << 16) | (chunk[at + 3]! << 8) | chunk[at + 4]!;
      const end = at + 1 + length;
      if (length < 6 || end > size) break;
      const type = chunk[at];
      if (type === DATA_ROW && length - 4 <= longest) handler.row(chunk, at + 5, end);
      else if (type === COPY_DATA) handler.copyData(chunk, at + 5, end, true);
      else break;
      at = end;
    }
    return at;
  }

  private feed(reader: BodyReader, chunk: Uint8Array, at: number): number {
    const end = Math.min(chunk.length, at + this.left);
    this.left -= end - at;
    reader.take(chunk.subarray(at, end));
    if (this.left === 0) {
      this.reader = null;
      reader.finish();
    }
    return end;
  }

  private readerFor(type: string, length: number): BodyReader {
    const { handler } = this;
    if (!KNOWN_TYPES.includes(type))
      throw protocolError(`it sent a message of unknown type ${JSON.stringify(type)}`);
    const mayBeLong = 'DdEN'.includes(type);
    if (
      length < (type === 'D' ? 2 : 0) ||
      length > (mayBeLong ? MAX_MESSAGE_BYTES : MAX_CONTROL_BYTES)
    ) {
      throw protocolError(`a message of type ${type} claims a length of ${length >>> 0} bytes`);
    }
    if (type === 'd') {
      return {
        take: (piece) => handler.copyData(piece, 0, piece.length, this.left === 0),
        finish() {},
      };
    }
    if (type !== 'D')
      return collect(Math.min(length, MAX_CONTROL_BYTES), (body) => handler.message(type, body));
    if (length > handler.longestWholeRow) return handler.streamRow();
    return collect(length, (body) => handler.row(body, 0, length));
  }
}
