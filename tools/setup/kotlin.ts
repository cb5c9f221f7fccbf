import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { stage } from '../../engine/recipe/stage';
import { projectRoot } from './cache';
import { ensureCondaPackage } from './conda';

/** The modules' plain-JVM classes with the tests' bridge, compiled against Java 8's library. Gives the command that runs them. */
export async function kotlinBridgeCommand(): Promise<string[]> {
  const kotlin = ensureCondaPackage('kotlin', '2.3');
  const sources = ['modules', 'tests/support/kotlin'].flatMap((folder) =>
    readdirSync(join(projectRoot, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!Module)\.kt$/.test(file) && !file.includes('/build/'))
      .map((file) => join(projectRoot, folder, file)),
  );
  const built = await stage('kotlin-bridge', { files: sources.sort() }, ({ run }) =>
    run('env', [
      `CONDA_PREFIX=${kotlin}`,
      `PATH=${kotlin}/bin:${process.env.PATH}`,
      'kotlinc',
      '-Xjdk-release=8',
      '-language-version',
      '2.1',
      '-include-runtime',
      '-d',
      'bridge.jar',
      ...sources,
    ]),
  );
  return [
    join(kotlin, 'bin/java'),
    '-XX:-UsePerfData',
    '-cp',
    join(built, 'bridge.jar'),
    'BridgeKt',
  ];
}
