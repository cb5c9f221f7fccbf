import { join } from 'node:path';

import { createFileKeyValueStore } from '@/platform/node/key-value';

export interface HostOptions {
  /** Holds everything that the app would keep on a phone. */
  home: string;
  oneProcess: boolean;
}

export interface Services {
  /** What one page may call. Whatever it leaves open goes into `onPageClosed`. */
  forPage(onPageClosed: (cleanUp: () => void) => void): Record<string, object>;
  /** Runs when the host ends. */
  close(): Promise<void>;
}

/** The Node sides of what the native modules do on a phone. */
export async function createServices({ home }: HostOptions): Promise<Services> {
  const keyValue = createFileKeyValueStore(join(home, 'records'));
  return {
    forPage: () => ({
      keyValue,
    }),
    async close() {},
  };
}
