import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { projectRoot } from '../../tools/setup/cache';
import { freePort } from '../../tools/setup/stock-postgresql';

const CLI = ['run', '-s', 'cli', '--'];
const cli = (...args: string[]) =>
  spawnSync('npm', [...CLI, ...args], { cwd: projectRoot, encoding: 'utf8' });

test('serve, run and complete work together, in a private folder and across a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'tuskbench-cli-'));
  async function serving(work: (url: string) => void) {
    const server = spawn(
      'npm',
      [...CLI, 'serve', '--data', join(folder, 'data'), '--port', String(await freePort())],
      { cwd: projectRoot },
    );
    try {
      const [line] = await once(server.stdout, 'data');
      work(
        /^ready (postgresql:\/\/postgres:\w+@127\.0\.0\.1:\d+\/postgres)\n$/.exec(String(line))![1],
      );
    } finally {
      server.kill('SIGTERM');
    }
    expect(await once(server, 'exit')).toEqual([0, null]);
  }
  function run(url: string, sql: string | Buffer) {
    writeFileSync(join(folder, 'script.sql'), sql);
    return cli('run', url, join(folder, 'script.sql'));
  }

  await serving((url) =>
    expect(
      run(url, '\ufeffcreate table t (id int);\r\ninsert into t values (1), (null);\r\n').status,
    ).toBe(0),
  );
  await serving((url) => {
    const { status, stdout } = run(url, 'table t; table missing; select 1');
    expect(status).toBe(1);
    expect(JSON.parse(stdout)).toMatchObject([
      {
        statementIndex: 0,
        columns: [{ name: 'id', typeName: 'int4' }],
        rows: [['1'], [null]],
        rowCount: 2,
        truncated: false,
        error: null,
      },
      { error: { code: '42P01', position: 7 } },
    ]);
    expect(run(url, Buffer.from('\ufeffselect 1', 'utf16le')).stderr).toContain('UTF-16');
    expect(JSON.parse(cli('complete', url, 'SELECT * FROM t', '15').stdout)[0]).toBe('t');
  });
  expect(cli('run').status).toBe(2);
  rmSync(folder, { recursive: true });
});
