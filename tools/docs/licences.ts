// Writes assets/licences.json, which the About screen shows, from the sources of what the app ships.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sourceTree } from '../../engine/recipe/sources';
import { dependencies } from '../../package.json';
import { ensureMappedPhoneExport } from '../setup/app-export';
import { projectRoot } from '../setup/cache';
import { runTool } from '../setup/run';

const ENGINE = [
  ['postgresql', 'PostgreSQL', 'PostgreSQL'],
  ['musl', 'musl', 'MIT'],
  ['openssl', 'OpenSSL', 'Apache-2.0'],
  ['zlib', 'zlib', 'Zlib'],
] as const;

interface Entry {
  name: string;
  licence: string;
  text: string;
}

const readJson = <Value>(file: string) => JSON.parse(readFileSync(file, 'utf8')) as Value;

const textsIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /^(licen[cs]e|copyright)/i.test(name))
    .map((name) =>
      readFileSync(join(folder, name), 'utf8')
        .replace(/(?<=\S)[ \r]*\n *(?=\w)/g, ' ')
        .trim(),
    )
    .join('\n\n');

/** Those whose JavaScript is in a phone's bundles, and our own dependencies for their native code. */
async function shippedPackages(): Promise<Set<string>> {
  const exported = await ensureMappedPhoneExport();
  const bundled = readdirSync(exported, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((map) => readJson<{ sources: string[] }>(join(exported, map)).sources)
    .flatMap(
      (source) => /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
    );
  const direct = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const folders = [...direct, ...bundled].map((folder) => join(projectRoot, folder));
  return new Set(folders.filter((folder) => existsSync(join(folder, 'package.json'))));
}

runTool(async () => {
  const engine: Entry[] = [];
  for (const [source, name, licence] of ENGINE)
    engine.push({ name, licence, text: textsIn(await sourceTree(source)) });
  const packages = new Map<string, Entry>();
  for (const folder of await shippedPackages()) {
    const { name, license } = readJson<{ name: string; license: string }>(
      join(folder, 'package.json'),
    );
    const text = textsIn(folder) || `Under the ${license} licence.`;
    packages.set(name, { name, licence: license, text });
  }
  const font = {
    name: 'JetBrains Mono',
    licence: 'OFL-1.1',
    text: textsIn(join(projectRoot, 'assets/fonts')),
  };
  const entries = [
    ...engine,
    font,
    ...[...packages.keys()].sort().map((name) => packages.get(name)),
  ];
  writeFileSync(join(projectRoot, 'assets/licences.json'), `${JSON.stringify(entries, null, 2)}\n`);
});
