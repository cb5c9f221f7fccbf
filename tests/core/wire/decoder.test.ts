import fc from 'fast-check';

import { Decoder } from '@/core/wire/decoder';
import { ConnectionError } from '@/core/wire/errors';
import { cString, int32, message } from '@/core/wire/messages';
import { OutcomeBuilder } from '@/core/wire/outcome-builder';
import { encodeRow } from '@/core/wire/rows';

import { valuesOf } from '../../support/sql';

const column = [cString('c'), new Uint8Array(6), int32(25), new Uint8Array(8)];
const answer = (rows: (string | null)[][]) =>
  Buffer.concat([
    message('T', Uint8Array.of(0, 2), ...column, ...column),
    ...rows.map((row) =>
      message('D', encodeRow(row.map((cell) => (cell === null ? null : Buffer.from(cell))))),
    ),
    message('N', cString('Mhello'), cString('')),
    message('C', cString(`SELECT ${rows.length}`)),
  ]);

function decode(stream: Uint8Array, sizes: number[]) {
  const builder = new OutcomeBuilder({ keep: { rows: 100, bytes: 1 << 20 } }, () => {});
  const decoder = new Decoder(builder);
  for (let at = 0, turn = 0; at < stream.length;)
    decoder.push(stream.subarray(at, (at += sizes[turn++ % sizes.length])));
  return builder.outcome;
}

const cell = fc.option(fc.string({ unit: 'binary', maxLength: 300 }));
const rows = fc.array(fc.tuple(cell, cell), { maxLength: 12 });
const sizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });

test('any chunking gives the same result', () => {
  fc.assert(
    fc.property(rows, sizes, (sent, chunking) => {
      const outcome = decode(answer(sent), chunking);
      expect(valuesOf(outcome)).toEqual(sent);
      expect(outcome).toMatchObject({
        rowCount: sent.length,
        notices: [{ message: 'hello' }],
        commandTag: `SELECT ${sent.length}`,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a damaged stream is read or refused as a protocol error, and nothing else', () => {
  fc.assert(
    fc.property(rows, sizes, fc.nat(), fc.nat(255), (sent, chunking, place, byte) => {
      const stream = answer(sent);
      stream[place % stream.length] = byte;
      try {
        valuesOf(decode(stream, chunking));
      } catch (cause) {
        expect(cause).toBeInstanceOf(ConnectionError);
      }
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['another protocol', Buffer.from('SSH-2.0-OpenSSH\r\n'), 'claims a length'],
  ['an unknown type', message('?'), 'unknown type'],
  ['a negative length', Buffer.from('D\xff\xff\xff\xff', 'latin1'), 'claims a length'],
])('%s is refused by name', (_name, stream, reason) => {
  expect(() => decode(stream, [99])).toThrow(reason);
});
