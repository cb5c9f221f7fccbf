import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildOneProcessLibrary } from '../../engine/one-process';
import { appleTarget } from '../../engine/one-process/target';
import { projectRoot } from '../setup/cache';
import { localBinary, runAloud, runTool } from '../setup/run';

const destination = join(projectRoot, 'modules/pg-server/ios/engine');
const workFolder = join(projectRoot, '.cache/ios');

async function placeEngine(): Promise<void> {
  for (const folder of [destination, workFolder]) rmSync(folder, { recursive: true, force: true });
  const headers = join(workFolder, 'include');
  mkdirSync(headers, { recursive: true });
  cpSync(join(projectRoot, 'engine/one-process/runtime/oneproc.h'), join(headers, 'oneproc.h'));
  writeFileSync(
    join(headers, 'module.modulemap'),
    'module OneProcess {\n  header "oneproc.h"\n  export *\n}\n',
  );

  const slices: string[] = [];
  for (const sdk of ['iphoneos', 'iphonesimulator'] as const) {
    const { objects, prefix, version } = await buildOneProcessLibrary(appleTarget(sdk));
    const library = join(workFolder, sdk, 'libOneProcess.a');
    mkdirSync(join(workFolder, sdk));
    runAloud('xcrun', ['libtool', '-static', '-o', library, ...objects]);
    slices.push('-library', library, '-headers', headers);
    cpSync(prefix, join(destination, 'postgresql'), { recursive: true });
    writeFileSync(join(destination, 'postgresql/version'), version);
  }
  runAloud('xcodebuild', [
    '-create-xcframework',
    ...slices,
    '-output',
    join(destination, 'OneProcess.xcframework'),
  ]);
}

runTool(async () => {
  if (process.platform !== 'darwin')
    throw new Error('An iOS build needs a Mac with Xcode. See docs/ios.md.');
  await placeEngine();
  runAloud(localBinary('expo'), [
    'run:ios',
    '--configuration',
    'Release',
    ...process.argv.slice(2),
  ]);
});
