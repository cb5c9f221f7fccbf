import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Target } from './target';

export const importLists = (format: Target['format']): string[] =>
  ['common', format].map((name) => join(__dirname, 'imports', `${name}.txt`));

/** A compound literal in aio_target.c, which the pragma misses and nothing writes to. */
const KNOWN_LITERAL_BYTES = 24;
const WRITABLE_SECTION =
  /^\s*\d+ (\.t?(?:data|bss)(?!\.rel\.ro)\S*|__(?:data|bss|common|thread_\w+)) +([\da-f]+)/gm;

/**
 * What makes an upgrade or a new extension safe to link: it fails on a call into libc that nobody
 * has reviewed, and on a writable global that processes would share.
 */
export function checkLinkedObject(
  format: Target['format'],
  imports: string[],
  sectionHeaders: string,
): void {
  const reviewed = new Set(
    importLists(format).flatMap((file) =>
      readFileSync(file, 'utf8').replace(/#.*/g, '').split(/\s+/),
    ),
  );
  const unreviewed = imports.filter((name) => !name.startsWith('op_') && !reviewed.has(name));
  const shared = [...sectionHeaders.matchAll(WRITABLE_SECTION)]
    .map(([, name = '', size = '']) => ({ name, bytes: parseInt(size, 16) }))
    .filter(
      ({ name, bytes }) =>
        bytes > 0 && !(/^(\.|__)data$/.test(name) && bytes === KNOWN_LITERAL_BYTES),
    );
  const faults = [
    unreviewed.length > 0 && `Unreviewed libc imports: ${unreviewed.join(' ')}`,
    shared.length > 0 &&
      `Globals outside the swapped sections: ${shared.map(({ name, bytes }) => `${name} (${bytes} bytes)`).join(', ')}`,
  ].filter(Boolean);
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
