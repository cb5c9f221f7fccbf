import { tokenAt } from './lexer';
import type { Replacement } from './replacements';
import { lineEnd, splitScript } from './splitter';

const SMART = /[‘’“”„—–−\u00a0\u200b\ufeff]/;
const plain: Record<string, string> = {
  '—': '--',
  '–': '-',
  '−': '-',
  '\u00a0': ' ',
  '\u200b': '',
  '\ufeff': '',
};
// A quote between two letters is an apostrophe within the string.
const CURLY_STRING = /[‘’](?:[^‘’'\n]|[’'](?=\w))*[‘’']/y;
const CURLY_NAME = /[“”„][^“”"\n]*[“”"]/y;

function fixAt(text: string, at: number): Replacement {
  const character = text[at]!;
  if (character in plain) return { from: at, to: at + 1, insert: plain[character]! };
  const [quote, pair] = '‘’'.includes(character) ? ["'", CURLY_STRING] : ['"', CURLY_NAME];
  pair.lastIndex = at;
  const quoted = pair.exec(text)?.[0];
  if (!quoted) return { from: at, to: at + 1, insert: quote };
  const inner = quoted.slice(1, -1).replaceAll(quote, quote + quote);
  return { from: at, to: at + quoted.length, insert: quote + inner + quote };
}

/** What keyboards and word processors put in place of SQL's punctuation, outside strings and comments. */
export function findSmartPunctuation(text: string): Replacement[] {
  if (!SMART.test(text)) return [];
  const copyBlocks = splitScript(text)
    .flatMap(({ copyRows }) => copyRows ?? [])
    .reverse();
  const fixes: Replacement[] = [];
  for (let at = 0; at < text.length;) {
    if (at >= (copyBlocks.at(-1)?.start ?? Infinity)) {
      at = Math.max(at, copyBlocks.pop()!.end);
      continue;
    }
    const { kind, end } = tokenAt(text, at);
    const found = kind === 'word' || kind === 'number' ? text.slice(at, end).search(SMART) : -1;
    if (found < 0) {
      at = end;
      continue;
    }
    const fix = fixAt(text, at + found);
    fixes.push(fix);
    at = fix.insert === '--' ? lineEnd(text, fix.to) : fix.to;
  }
  return fixes;
}
