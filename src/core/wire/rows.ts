import { concatBytes, decodeText, toHex } from '../text';
import { protocolError } from './errors';
import { int16At, int32, int32At } from './messages';
import type { Column, Rows } from './pg-client';

/** Where the kept part of a text ends, so that no character is split. */
function characterBoundary(bytes: Uint8Array, start: number, end: number): number {
  let lead = end - 1;
  while (lead > start && (bytes[lead]! & 0xc0) === 0x80) lead--;
  const size = Math.clz32(~(bytes[lead]! << 24));
  return lead + size > end ? lead : end;
}

/** Hermes decodes UTF-8 in JavaScript, several times slower than this for the usual ASCII value. */
function decodeCell(bytes: Uint8Array, start: number, end: number): string {
  if (end - start > 256) return decodeText(bytes.subarray(start, end));
  let text = '';
  for (let at = start; at < end; at++) {
    const byte = bytes[at]!;
    if (byte > 127) return decodeText(bytes.subarray(start, end));
    text += String.fromCharCode(byte);
  }
  return text;
}

/** DataRow bodies, left in the buffers in which they arrived. */
export class WireRows implements Rows {
  keptBytes = 0;
  private readonly buffers: Uint8Array[] = [];
  private readonly starts: number[] = [];
  /** For rows that were cut: the size of each value as it was sent. */
  private readonly sentLengths = new Map<number, number[]>();
  // Cells are mostly read left to right, so each search goes on from the last.
  private atRow = -1;
  private atColumn = 0;
  private atOffset = 0;

  constructor(private readonly columns: Column[]) {}

  get length(): number {
    return this.starts.length;
  }

  add(buffer: Uint8Array, start: number, end: number, sentLengths?: number[]): void {
    if (sentLengths) this.sentLengths.set(this.starts.length, sentLengths);
    this.buffers.push(buffer);
    this.starts.push(start);
    this.keptBytes += end - start;
  }

  cell(row: number, column: number, maxBytes = Infinity): string | null {
    const length = this.seek(row, column);
    if (length < 0) return null;
    const bytes = this.buffers[row]!;
    const start = this.atOffset + 4;
    const end = start + Math.min(length, maxBytes);
    if (this.columns[column]?.binary) return `\\x${toHex(bytes.subarray(start, end))}`;
    const isPart = length > maxBytes || (this.sentLengths.size > 0 && this.isCut(row, column));
    return decodeCell(bytes, start, isPart ? characterBoundary(bytes, start, end) : end);
  }

  byteLength(row: number, column: number): number {
    return this.sentLengths.get(row)?.[column] ?? this.seek(row, column);
  }

  isCut(row: number, column: number): boolean {
    return this.sentLengths.has(row) && this.byteLength(row, column) > this.seek(row, column);
  }

  /** Moves to a cell and gives its kept length. */
  private seek(row: number, column: number): number {
    const bytes = this.buffers[row];
    if (!bytes) throw new RangeError(`There is no row ${row}.`);
    if (row !== this.atRow || column < this.atColumn) {
      this.atRow = row;
      this.atColumn = 0;
      this.atOffset = this.starts[row]! + 2;
    }
    let length = int32At(bytes, this.atOffset);
    for (; this.atColumn < column; this.atColumn++) {
      this.atOffset += length > 0 ? length + 4 : 4;
      length = int32At(bytes, this.atOffset);
    }
    if (this.atOffset + 4 + Math.max(length, 0) > bytes.length)
      throw protocolError('a value overruns its row');
    return length;
  }
}

export const encodeRow = (cells: (Uint8Array | null)[]): Uint8Array =>
  concatBytes([
    Uint8Array.of(cells.length >> 8, cells.length),
    ...cells.flatMap((cell) => (cell ? [int32(cell.length), cell] : [int32(-1)])),
  ]);

/** Takes a row of any size in pieces, and keeps only the start of each of its values. */
export class RowCutter {
  readonly sentLengths: number[] = [];
  private readonly cells: (Uint8Array | null)[] = [];
  private header: number[] = [];
  private share = -1;
  private filled = 0;
  private left = 0;

  constructor(private readonly budget: number) {}

  take(piece: Uint8Array): void {
    for (let at = 0; at < piece.length;) {
      if (this.left === 0) {
        this.takeHeaderByte(piece[at++]!);
        continue;
      }
      const cell = this.cells.at(-1)!;
      const count = Math.min(this.left, piece.length - at);
      const kept = Math.min(count, cell.length - this.filled);
      cell.set(piece.subarray(at, at + kept), this.filled);
      this.filled += kept;
      this.left -= count;
      at += count;
    }
  }

  finish(): Uint8Array {
    if (this.left > 0) throw protocolError('a value overruns its row');
    return encodeRow(this.cells);
  }

  private takeHeaderByte(byte: number): void {
    if (this.header.push(byte) < (this.share < 0 ? 2 : 4)) return;
    const header = Uint8Array.from(this.header);
    this.header = [];
    if (this.share < 0) {
      this.share = Math.floor(this.budget / Math.max(int16At(header, 0), 1));
      return;
    }
    const length = int32At(header, 0);
    this.sentLengths.push(length);
    this.cells.push(length < 0 ? null : new Uint8Array(Math.min(length, this.share)));
    this.filled = 0;
    this.left = Math.max(length, 0);
  }
}
