import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';

import type { EngineBuild } from '@/platform/node/engine';

import { ensureAndroidEngine } from '../../engine/android';
import { ensureOneProcessEngine } from '../../engine/one-process';

function installedPostgresql(): EngineBuild {
  const ask = (option: string) =>
    spawnSync('pg_config', [option], { encoding: 'utf8' }).stdout?.trim() ?? '';
  const version = /PostgreSQL (18\.\d+)/.exec(ask('--version'))?.[1];
  if (!version)
    throw new Error(
      "This system cannot run the app's Linux engine. Install PostgreSQL 18 and put its pg_config on PATH.",
    );
  console.error(
    `This system cannot run the app's Linux engine, so the installed PostgreSQL ${version} stands in.`,
  );
  return { kind: 'multi-process', prefix: dirname(ask('--bindir')), version };
}

/** The engine that this machine runs in place of a phone's, built if need be. */
export async function hostEngine(oneProcess = false): Promise<EngineBuild> {
  if (oneProcess) return { kind: 'one-process', ...(await ensureOneProcessEngine()) };
  if (process.platform !== 'linux' || !['x64', 'arm64'].includes(process.arch))
    return installedPostgresql();
  return { kind: 'multi-process', ...(await ensureAndroidEngine()) };
}
