import { readMetadata } from '@/core/catalog/metadata';
import { suggest } from '@/core/sql/completion/suggest';
import { withSession } from '@/core/wire/select';

import { opener, UsageError } from './connection';

export async function complete([url, text, offset = '']: string[]): Promise<number> {
  if (!url || text === undefined || !/^\d+$/.test(offset)) throw new UsageError();
  if (Number(offset) > text.length)
    throw new Error(`The offset is past the text's ${text.length} characters.`);
  const metadata = await withSession(opener(url).open(), readMetadata);
  const { suggestions } = suggest(text, Number(offset), metadata);
  console.log(JSON.stringify(suggestions.map(({ insert }) => insert)));
  return 0;
}
