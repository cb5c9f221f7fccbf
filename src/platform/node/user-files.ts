import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import type { PickedFile } from '@/core/ports/streams';

export function fileAt(path: string): PickedFile {
  return {
    name: basename(path),
    size: statSync(path).size,
    open() {
      const descriptor = openSync(path, 'r');
      return {
        async read() {
          const chunk = new Uint8Array(256 << 10);
          const count = readSync(descriptor, chunk);
          return count > 0 ? chunk.subarray(0, count) : null;
        },
        close: () => closeSync(descriptor),
      };
    },
    release() {},
  };
}
