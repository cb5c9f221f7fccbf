import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { projectRoot } from './cache';

export const localBinary = (name: string): string =>
  join(projectRoot, 'node_modules', '.bin', name);

/** Runs a command in the checkout. Its output is shown only when it fails. */
export async function runQuietly(command: string, args: string[], env = {}): Promise<void> {
  const child = spawn(command, args, {
    cwd: projectRoot,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // Another step may fail and end the tool first.
  process.once('exit', () => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} failed:\n${output}`);
}

/** Runs a tool's entry point, turning a failure into its message and exit code 1. */
export function runTool(main: () => Promise<void>): void {
  main().catch((cause: unknown) => {
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  });
}

/** Runs a command in the checkout, with its output on ours. */
export function runAloud(command: string, args: string[], env = {}): void {
  const { status } = spawnSync(command, args, {
    cwd: projectRoot,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) throw new Error(`${[command, ...args].join(' ')} failed.`);
}
