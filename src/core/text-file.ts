import type { ByteSource, PickedFile } from './ports/streams';
import { bytesAsCharacters, concatBytes } from './text';

const foreignFormats: [RegExp, string][] = [
  [
    /^PGDMP|^toc\.dat\0/,
    'This is a pg_dump archive. Turn it into SQL with "pg_restore -f dump.sql", or dump with --format=plain.',
  ],
  [/^\x1f\x8b/, 'This file is compressed with gzip. Unpack it first.'],
  [
    /^(PK\x03\x04|BZh\d1AY|\xfd7zXZ|\x28\xb5\x2f\xfd)/,
    'This file is a compressed archive. Unpack it first.',
  ],
  [
    /^(\xff\xfe|\xfe\xff|.\0.\0|\0.\0.)/,
    'This file is in UTF-16. Save it as UTF-8, or let pg_dump write it with -f.',
  ],
];

/** Drops a UTF-8 byte order mark, and refuses a file that is not plain text, saying what it is. */
export function withoutByteOrderMark(source: ByteSource): ByteSource {
  let atStart = true;
  return {
    async read() {
      const chunk = await source.read();
      if (!atStart || !chunk) return chunk;
      atStart = false;
      const head = bytesAsCharacters(chunk.subarray(0, 16));
      const refusal = foreignFormats.find(([signature]) => signature.test(head))?.[1];
      if (refusal) throw new Error(refusal);
      return head.startsWith('\xef\xbb\xbf') ? chunk.subarray(3) : chunk;
    },
  };
}

export async function readTextFile(file: PickedFile, maxMegabytes: number): Promise<string> {
  if (file.size > maxMegabytes * 2 ** 20)
    throw new Error(`${file.name} is larger than ${maxMegabytes} MB.`);
  const opened = file.open();
  const source = withoutByteOrderMark(opened);
  const chunks: Uint8Array[] = [];
  try {
    for (let chunk; (chunk = await source.read());) chunks.push(chunk);
  } finally {
    opened.close();
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(concatBytes(chunks));
  } catch {
    throw new Error(`${file.name} is not UTF-8 text. Save it as UTF-8 and try again.`);
  }
}

/** With the editor's line breaks, so that a file from Windows gives the same strings as any other. */
export const readScript = async (file: PickedFile): Promise<string> =>
  (await readTextFile(file, 16)).replace(/\r\n?/g, '\n');
