import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { projectRoot } from '../../tools/setup/cache';

registerDynamicLanguage({ swift });

const faultsIn = (node: SgNode): string[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(faultsIn);

const files = readdirSync(join(projectRoot, 'modules'), {
  recursive: true,
  encoding: 'utf8',
}).filter((file) => file.endsWith('.swift'));

test.each(files)('%s parses', (file) => {
  expect(
    faultsIn(parse('swift', readFileSync(join(projectRoot, 'modules', file), 'utf8')).root()),
  ).toEqual([]);
});

test('the check notices a fault', () => {
  expect(faultsIn(parse('swift', 'func f( { let').root())).not.toEqual([]);
});
