import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { chownSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Engine, EngineKind, ProgramCall } from '@/core/ports/engine';

import { asServerUser, serverUid } from './server-user';

export interface EngineBuild {
  kind: EngineKind;
  /** Holds bin/initdb and bin/postgres. */
  prefix: string;
  version: string;
}

const signals = { fast: 'SIGINT', immediate: 'SIGQUIT', kill: 'SIGKILL' } as const;

/** Runs either engine's Linux build, or an installed PostgreSQL, as child processes. */
export function createNodeEngine({ kind, prefix, version }: EngineBuild, home: string): Engine {
  let server: ChildProcess | null = null;
  let program: ChildProcess | null = null;
  let lastExit = Promise.resolve(0);

  function run(name: string, { args, logFile }: ProgramCall) {
    const log = openSync(logFile, 'a', 0o600);
    if (serverUid !== undefined) chownSync(logFile, serverUid, serverUid);
    const child = spawn(...asServerUser([join(prefix, 'bin', name), ...args], home), {
      cwd: '/',
      env: { PATH: process.env.PATH, LC_ALL: 'C', TZ: 'UTC', NODE_ENV: 'production' },
      stdio: ['pipe', log, log],
    });
    closeSync(log);
    child.stdin?.on('error', () => undefined);
    const exit = new Promise<number>((resolve) => {
      child.on('exit', (code) => resolve(code ?? 137)).on('error', () => resolve(127));
    });
    return { child, exit };
  }

  return {
    async install() {
      mkdirSync(home, { recursive: true });
      if (serverUid !== undefined) chownSync(home, serverUid, serverUid);
      const own = join(prefix, 'share/timezone');
      return { kind, home, version, timeZones: existsSync(own) ? own : '/usr/share/zoneinfo' };
    },
    runToEnd(name, call, input) {
      const { child, exit } = run(name, call);
      program = child;
      child.stdin?.end(input);
      return exit.finally(() => (program = null));
    },
    async launch(call) {
      const { child, exit } = run('postgres', call);
      server = child;
      lastExit = exit.finally(() => (server = null));
    },
    isRunning: async () => server !== null,
    async stop(signal) {
      const killer = join(prefix, 'bin/pg_kill');
      // As the server's own user, which may look into its processes.
      if (signal === 'kill' && server && existsSync(killer))
        await promisify(execFile)(...asServerUser([killer, '-D', join(home, 'data')], home));
      (server ?? program)?.kill(signals[signal]);
    },
    exited: () => lastExit,
  };
}
