import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ensureAndroidEngine } from '../../engine/android';
import { ensureOneProcessEngine } from '../../engine/one-process';
import { hashOf } from '../../engine/recipe/stage';
import { cacheDirectory, projectRoot } from '../setup/cache';
import { localBinary, runAloud, runTool } from '../setup/run';
import { stockBin } from '../setup/stock-postgresql';

const ON_BOTH_ENGINES = [
  'tests/engine',
  'tests/core/server',
  'tests/core/run',
  'tests/core/contracts',
];

const filesIn = (folder: string) =>
  readdirSync(join(projectRoot, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

runTool(async () => {
  const files = ['engine', 'tests/engine', 'src/core/server'].flatMap(filesIn).sort();
  const passed = join(cacheDirectory('suites'), hashOf({ files }));
  if (process.argv.includes('--if-changed') && existsSync(passed)) {
    console.log('The engine suites have already passed for this recipe.');
    return;
  }
  stockBin(18);
  await ensureAndroidEngine('x86_64');
  await ensureAndroidEngine('aarch64');
  await ensureOneProcessEngine();

  const jest = (project: string, paths: string[], env = {}) =>
    runAloud(localBinary('jest'), [...paths, '--maxWorkers=2', '--selectProjects', project], env);
  jest('engine', []);
  jest('engine', ['tests/engine/large-restore'], { TUSKBENCH_ENGINE: 'one-process' });
  jest('node', ['tests/engine/kills'], { TUSKBENCH_KILLS: '100' });
  jest('node', ON_BOTH_ENGINES, { TUSKBENCH_KILLS: '100', TUSKBENCH_ENGINE: 'one-process' });
  writeFileSync(passed, '');
});
