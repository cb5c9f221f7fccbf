import type { ByteSource } from '../../ports/streams';
import { concatBytes } from '../../text';

export const NEWLINE = 0x0a;
const RETURN = 0x0d;

/**
 * Turns CRLF into LF in a file whose first line ends that way. In any other file a CR belongs to a
 * value, such as the body of a function, and stays.
 */
export function withUnixLineEndings(source: ByteSource): ByteSource {
  let isWindows: boolean | undefined;
  let holdsReturn = false;
  return {
    async read() {
      const read = await source.read();
      if (isWindows === false) return read;
      const chunk = holdsReturn
        ? concatBytes([Uint8Array.of(RETURN), read ?? new Uint8Array()])
        : read;
      holdsReturn = false;
      if (!read || !chunk) return chunk;

      const firstNewline = chunk.indexOf(NEWLINE);
      if (firstNewline >= 0) isWindows ??= chunk[firstNewline - 1] === RETURN;
      else if (isWindows === undefined && chunk.subarray(0, -1).includes(RETURN)) {
        throw new Error('The lines of this file end in CR alone. Save it with LF or CRLF.');
      }
      if (isWindows === false) return chunk;

      const kept = chunk.slice();
      let length = 0;
      let from = 0;
      for (let at = chunk.indexOf(RETURN); at >= 0; at = chunk.indexOf(RETURN, at + 1)) {
        holdsReturn = at === chunk.length - 1;
        if (!holdsReturn && chunk[at + 1] !== NEWLINE) continue;
        kept.copyWithin(length, from, at);
        length += at - from;
        from = at + 1;
      }
      kept.copyWithin(length, from);
      return kept.subarray(0, length + chunk.length - from);
    },
  };
}
