import { statSync } from 'node:fs';
import { dirname } from 'node:path';

const NOBODY = 65_534;

/** PostgreSQL refuses to run as root, so root hands the server to an unprivileged user. */
export const serverUid = process.getuid?.() === 0 ? NOBODY : undefined;

function othersCanReach(path: string): boolean {
  const parent = dirname(path);
  return parent === path || ((statSync(parent).mode & 0o001) !== 0 && othersCanReach(parent));
}

/** The command line that runs a program as that user, able to reach `folder`. */
export function asServerUser(command: string[], folder: string): [string, string[]] {
  const [program = '', ...args] = command;
  if (serverUid === undefined) return [program, args];
  // Below one of root's private folders it needs the right to pass through, which beats opening them to all.
  const passage = othersCanReach(folder)
    ? []
    : ['--inh-caps=+dac_read_search', '--ambient-caps=+dac_read_search'];
  return [
    'setpriv',
    [`--reuid=${serverUid}`, `--regid=${serverUid}`, '--clear-groups', ...passage, ...command],
  ];
}
