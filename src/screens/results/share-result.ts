import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Sheet from 'lucide-react-native/icons/sheet';

import { exportLines, type Table } from '@/core/results/export';
import type { QueryResult } from '@/core/run/query-result';
import { encodeText } from '@/core/text';
import { sleep } from '@/core/time';
import { createOutgoingFile } from '@/platform/user-files';
import { copyText, formatCount, formatCountOf, reportFailure, showMenu, toast } from '@/ui';

/** Android's clipboard fails past about 1 MB, at two bytes a character. */
const MAX_COPIED_CHARACTERS = 400_000;
const WRITE_CHARACTERS = 200_000;

export function copyBounded(parts: Iterable<string>): void {
  let text = '';
  for (const part of parts) {
    text += part;
    if (text.length > MAX_COPIED_CHARACTERS)
      return void toast.error('Too large for the clipboard', {
        description: 'Share the result as a file instead.',
      });
  }
  copyText(text);
}

export const copyRows = (table: Table, from?: number, to?: number) =>
  copyBounded(exportLines(table, 'tsv', from, to));

async function share(table: Table, format: 'csv' | 'json'): Promise<void> {
  // It stays in the cache until the next export or launch: the receiving app may read it late.
  const file = createOutgoingFile(
    `result.${format}`,
    format === 'csv' ? 'text/csv' : 'application/json',
  );
  let pending = '';
  for (const line of exportLines(table, format)) {
    pending += line;
    if (pending.length < WRITE_CHARACTERS) continue;
    await file.write(encodeText(pending));
    pending = '';
    await sleep(0);
  }
  await file.write(encodeText(pending));
  await file.share();
}

export function offerExport(result: QueryResult): void {
  const { rows, rowCount, status } = result;
  const isCapped = rows.length < rowCount || status === 'cancelled';
  const failed = reportFailure('Could not share the result');
  showMenu({
    title: formatCountOf(rows.length, 'row'),
    description: isCapped
      ? `This is not the whole result: only the first ${formatCount(rows.length)} of ${status === 'cancelled' ? 'at least ' : ''}${formatCountOf(rowCount, 'row')} were kept.`
      : undefined,
    items: [
      {
        label: 'Copy',
        description: 'With tabs between the columns, for a spreadsheet.',
        icon: Copy,
        onPress: () => copyRows(result),
      },
      { label: 'Share as CSV', icon: Sheet, onPress: () => share(result, 'csv').catch(failed) },
      { label: 'Share as JSON', icon: Braces, onPress: () => share(result, 'json').catch(failed) },
    ],
  });
}
