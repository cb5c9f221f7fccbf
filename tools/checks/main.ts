import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { androidBuildPackages, ensureAndroidEngine } from '../../engine/android';
import { hostArchitecture } from '../../engine/android/toolchain';
import { ensurePhoneExport, ensureWebExport } from '../setup/app-export';
import { ensureDebianPackages } from '../setup/debian';
import { kotlinBridgeCommand } from '../setup/kotlin';
import { localBinary, runAloud, runTool } from '../setup/run';
import { stockBin } from '../setup/stock-postgresql';

runTool(async () => {
  // All at once, so that a user without root learns of every missing package in one go.
  ensureDebianPackages([
    ...androidBuildPackages(hostArchitecture),
    'chromium',
    'openssl',
    'pgbouncer',
    'postgresql-15',
  ]);
  for (const script of ['format:check', 'lint', 'types']) runAloud('npm', ['run', script]);

  stockBin(18);
  await Promise.all([
    ensureAndroidEngine(),
    kotlinBridgeCommand(),
    ensureWebExport().then(ensurePhoneExport),
  ]);

  // The tests' servers and files all go here, so that even a failed run leaves nothing behind.
  const scratch = mkdtempSync(join(tmpdir(), 'tuskbench-'));
  try {
    chmodSync(scratch, 0o711);
    const workers = `--maxWorkers=${Math.min(availableParallelism(), 3)}`;
    runAloud(
      localBinary('jest'),
      [...process.argv.slice(2), workers, '--selectProjects', 'node', 'screens', 'browser'],
      { TMPDIR: scratch },
    );
  } finally {
    rmSync(scratch, { recursive: true, force: true, maxRetries: 5 });
  }
});
