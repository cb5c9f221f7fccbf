// Writes assets/licences.json, which the About screen shows, from the sources of what the app ships.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sourceTree } from '../../engine/recipe/sources';
import { dependencies } from '../../package.json';
import { projectRoot } from '../setup/cache';
import { runTool } from '../setup/run';

const ENGINE = [
  ['postgresql', 'PostgreSQL', 'PostgreSQL'],
  ['musl', 'musl', 'MIT'],
  ['openssl', 'OpenSSL', 'Apache-2.0'],
  ['zlib', 'zlib', 'Zlib'],
] as const;

const textsIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /^(licen[cs]e|copyright)/i.test(name))
    .map((name) =>
      readFileSync(join(folder, name), 'utf8')
        .replace(/(?<=\S)[ \r]*\n *(?=\w)/g, ' ')
        .trim(),
    )
    .join('\n\n');

runTool(async () => {
  const entries = [];
  for (const [source, name, licence] of ENGINE)
    entries.push({ name, licence, text: textsIn(await sourceTree(source)) });
  for (const name of Object.keys(dependencies)) {
    const folder = join(projectRoot, 'node_modules', name);
    const { license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
      license: string;
    };
    entries.push({
      name,
      licence: license,
      text: textsIn(folder) || `Under the ${license} licence.`,
    });
  }
  writeFileSync(join(projectRoot, 'assets/licences.json'), `${JSON.stringify(entries, null, 2)}\n`);
});
