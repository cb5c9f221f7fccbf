import { chownSync, cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';

import { Supervisor } from '@/core/server/supervisor';
import { selectValue } from '@/core/wire/select';
import { WireClient } from '@/core/wire/wire-client';
import { nodeCrypto } from '@/platform/node/pg-client';
import { serverUid } from '@/platform/node/server-user';

import { ensureAndroidEngine } from '../../engine/android';
import { startKotlin } from '../support/kotlin';
import { eventually, scratchFolder, supervisorHost } from '../support/postgres';

test('the Kotlin classes run the real engine, through an app death and an update', async () => {
  const { jniLibs, assets } = await ensureAndroidEngine();
  const home = scratchFolder();
  const host = await supervisorHost(home);
  if (serverUid !== undefined) chownSync(home, serverUid, serverUid);
  const prefix = join(home, 'postgresql');

  async function launchApp(libraries: string) {
    const kotlin = await startKotlin(prefix);
    const install = async () => ({
      kind: 'multi-process' as const,
      home,
      timeZones: `${prefix}/share/timezone`,
      version: await kotlin.call('install', prefix, libraries, assets),
    });
    const createClient = () => new WireClient({ sockets: kotlin.sockets, crypto: nodeCrypto });
    const server = new Supervisor({
      ...host,
      engine: { ...kotlin.engine, install },
      files: kotlin.files,
      createClient,
    });
    await server.start();
    return {
      kotlin,
      server,
      sql: (text: string) => server.asOwner((client) => selectValue(client, text)),
    };
  }

  const first = await launchApp(jniLibs);
  await first.sql("create extension citext; create table kept as select 'Yes'::citext as word");
  await first.kotlin.kill();
  // A clean shutdown removes it: the server noticed that the app had died.
  await eventually(() => expect(existsSync(join(home, 'data/postmaster.pid'))).toBe(false));

  const moved = join(scratchFolder(), 'lib');
  cpSync(jniLibs, moved, { recursive: true });
  const { kotlin, server, sql } = await launchApp(moved);
  try {
    await kotlin.engine.stop('kill');
    await eventually(() => expect(server.status().problem).toBe('killed'));
    await server.start({ kind: 'reset-access' });
    expect(await sql("select word = 'yes' from kept")).toBe('t');
    await server.measure();
    expect(server.status().dataDirBytes).toBeGreaterThan(20e6);
    await server.erase();
    expect([await kotlin.engine.isRunning(), existsSync(join(home, 'data'))]).toEqual([
      false,
      false,
    ]);
  } finally {
    await kotlin.kill();
  }
}, 600_000);
