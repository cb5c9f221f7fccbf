import { concatBytes, decodeText, encodeText } from '../text';
import { protocolError } from './errors';
import type { Column, ServerMessage } from './pg-client';
import { builtInTypeNames } from './type-names';

export const int32At = (bytes: Uint8Array, at: number): number =>
  (bytes[at]! << 24) | (bytes[at + 1]! << 16) | (bytes[at + 2]! << 8) | bytes[at + 3]!;

export const int16At = (bytes: Uint8Array, at: number): number =>
  (bytes[at]! << 8) | bytes[at + 1]!;

export const int32 = (value: number) => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

export const NUL = Uint8Array.of(0);

/** A message to the server. The first one of a link has no type. */
export function message(type: string, ...parts: Uint8Array[]): Uint8Array {
  const length = parts.reduce((sum, part) => sum + part.length, 4);
  return concatBytes([encodeText(type), int32(length), ...parts]);
}

export const cString = (text: string) => encodeText(`${text}\0`);

/** The NUL-terminated strings of a message body. */
export const stringsOf = (body: Uint8Array): string[] => decodeText(body).split('\0');

const fieldNames = {
  V: 'severity',
  C: 'code',
  M: 'message',
  D: 'detail',
  H: 'hint',
  W: 'where',
  s: 'schema',
  t: 'table',
  c: 'column',
  d: 'dataType',
  n: 'constraint',
  q: 'internalQuery',
  p: 'internalPosition',
  F: 'file',
  L: 'line',
  R: 'routine',
} as const;

export function parseServerMessage(body: Uint8Array): ServerMessage {
  const parsed: ServerMessage = { severity: '', code: '', message: '', position: null };
  for (const field of stringsOf(body)) {
    const [tag = '', value] = [field[0], field.slice(1)];
    if (tag === 'P') parsed.position = Number(value);
    // The translated severity, which is all that a pooler sends.
    else if (tag === 'S') parsed.severity ||= value;
    else if (tag in fieldNames) parsed[fieldNames[tag as keyof typeof fieldNames]] = value;
  }
  return parsed;
}

export function parseRowDescription(body: Uint8Array): Column[] {
  const columns: Column[] = [];
  for (let at = 2, left = int16At(body, 0); left > 0; left--) {
    const nameEnd = body.indexOf(0, at);
    if (nameEnd < 0 || nameEnd + 19 > body.length)
      throw protocolError('a row description is cut short');
    const typeOid = int32At(body, nameEnd + 7) >>> 0;
    columns.push({
      name: decodeText(body.subarray(at, nameEnd)),
      typeOid,
      typeName: builtInTypeNames[typeOid] ?? String(typeOid),
      ...(int16At(body, nameEnd + 17) === 1 && { binary: true }),
    });
    at = nameEnd + 19;
  }
  return columns;
}
