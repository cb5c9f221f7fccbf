import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { cacheDirectory, waitForLock } from '../../tools/setup/cache';

export const parallelJobs = `-j${availableParallelism()}`;

export interface Workshop {
  directory: string;
  /** Runs a command in the stage's folder, or in `cwd`. Its output goes to the stage's log. */
  run(command: string, args: string[], cwd?: string): Promise<void>;
}

export interface StageInputs {
  /** Recipe files. Their contents are hashed. */
  files: string[];
  /** Options, and the folders of the stages that this one builds on. */
  values?: string[];
}

export function hashOf({ files, values = [] }: StageInputs): string {
  const hash = createHash('sha256').update(values.join('\n'));
  for (const file of files) hash.update(readFileSync(file));
  return hash.digest('hex').slice(0, 12);
}

function workshopIn(directory: string): Workshop {
  const logFile = join(directory, 'build.log');
  return {
    directory,
    async run(command, args, cwd = directory) {
      appendFileSync(logFile, `$ ${command} ${args.join(' ')}\n`);
      const log = openSync(logFile, 'a');
      // The user's own CFLAGS and the like must not reach a build that is cached by its recipe.
      const { PATH, HOME, http_proxy, https_proxy, DEVELOPER_DIR } = process.env;
      const env = {
        PATH,
        HOME,
        http_proxy,
        https_proxy,
        DEVELOPER_DIR,
        LC_ALL: 'C',
        NODE_ENV: 'production' as const,
      };
      const child = spawn(command, args, { cwd, env, stdio: ['ignore', log, log] });
      closeSync(log);
      const [code] = await once(child, 'exit');
      if (code === 0) return;
      const tail = readFileSync(logFile, 'utf8').split('\n').slice(-25).join('\n');
      throw new Error(`${tail}\n${command} failed. The whole log is ${logFile}`);
    },
  };
}

/**
 * Builds one stage into a cache folder named by the hash of its inputs, once. A stage that was
 * interrupted starts afresh; the finished ones before it stay.
 */
export async function stage(
  name: string,
  inputs: StageInputs,
  build: (workshop: Workshop) => Promise<void>,
): Promise<string> {
  const directory = join(cacheDirectory('engine'), `${name}-${hashOf(inputs)}`);
  const finished = join(directory, '.finished');
  if (existsSync(finished)) return directory;

  const release = await waitForLock(directory);
  const startedAt = Date.now();
  const report = (state: string) =>
    console.error(`Engine: ${name} ${state} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  const heartbeat = setInterval(() => report('is building'), 20_000);
  try {
    if (existsSync(finished)) return directory;
    report('started');
    rmSync(directory, { recursive: true, force: true, maxRetries: 5 });
    mkdirSync(directory);
    await build(workshopIn(directory));
    writeFileSync(finished, '');
    report('is done');
    return directory;
  } finally {
    clearInterval(heartbeat);
    await release();
  }
}
