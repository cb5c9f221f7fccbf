import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { projectRoot, waitForLock } from './cache';
import { localBinary, runQuietly } from './run';

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const PHONES = ['--platform', 'android', '--platform', 'ios', '--no-bytecode'];

function sourceHash(): string {
  const list = (folder: string, recursive: boolean) =>
    readdirSync(join(projectRoot, folder), { recursive, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
  const files = [
    ...list('.', false).filter((file) => /\.(json|js|ts)$/.test(file)),
    ...(existsSync(join(projectRoot, 'modules')) ? list('modules', true) : []).filter((file) =>
      file.endsWith('.ts'),
    ),
    ...list('src', true).filter((file) => !file.includes('/src/platform/node/')),
    ...list('assets', true),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort())
    hash.update(relative(projectRoot, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function ensureExport(name: string, options: string[]): Promise<string> {
  const directory = join(projectRoot, '.cache', 'export', name);
  const stamp = join(directory, '.source-hash');
  const hash = sourceHash();
  const isCurrent = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === hash;
  if (isCurrent()) return directory;

  mkdirSync(dirname(directory), { recursive: true });
  const release = await waitForLock(directory);
  try {
    if (isCurrent()) return directory;
    console.error(`Bundling the app (${name})`);
    const unfinished = `${directory}-unfinished`;
    await runQuietly(localBinary('expo'), ['export', ...options, '--output-dir', unfinished], {
      ...expoEnvironment,
      NODE_ENV: 'production',
    });
    rmSync(directory, { recursive: true, force: true });
    renameSync(unfinished, directory);
    writeFileSync(stamp, hash);
    return directory;
  } finally {
    await release();
  }
}

/** The folder of the preview's bundle, made again when a source file has changed. */
export const ensureWebExport = () => ensureExport('web', ['--platform', 'web', '--no-minify']);

/** The Android and iOS bundles, as text that tests can read, with the editor's page. */
export const ensurePhoneExport = () => ensureExport('phone', PHONES);

/** The same, with source maps, which name every file that ships. */
export const ensureMappedPhoneExport = () => ensureExport('mapped', [...PHONES, '--source-maps']);
