import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { projectRoot } from '../../tools/setup/cache';

/** Public sample databases, kept beside the checkout because they are not ours. */
export const corpusDirectory = join(projectRoot, '..', 'shared', 'corpus');

/** `describe`, or a skipped suite that says why when the sample databases are absent. */
export function describeWithCorpus(name: string, suite: () => void) {
  if (existsSync(corpusDirectory)) describe(name, suite);
  else describe.skip(`${name} (skipped: ../shared/corpus is absent)`, suite);
}
