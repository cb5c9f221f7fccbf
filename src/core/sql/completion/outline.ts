import { reservedWords } from '../keywords';
import { nameOf, tokenize, type Token } from '../lexer';
import { statementStart } from './statement-start';

/** A token, or a parenthesised group of them. */
export interface Item {
  /** A word in lower case, a symbol, `(` for a group, or empty. */
  key: string;
  /** What it names, if it can be a name. */
  name?: string;
  group?: Item[];
  start: number;
}

/** The items of one level of parentheses, and how many of them come before the cursor. */
export interface Level {
  items: Item[];
  before: number;
}

/** Whether the item is the FROM of IS [NOT] DISTINCT FROM, which opens no clause. */
export const isComparison = (items: Item[], at: number): boolean =>
  items[at - 1]?.key === 'distinct' && /^(is|not)$/.test(items[at - 2]?.key ?? '');

/** A statement longer than this is data, not something being typed. */
const MAX_BEFORE = 50_000;
const MAX_AFTER = 5000;
const MAX_DEPTH = 100;

function itemOf(sql: string, { kind, start, end }: Token): Item {
  const written = sql.slice(start, end);
  if (kind === 'quoted') return { key: '', name: nameOf(written), start };
  if (kind !== 'word') return { key: kind === 'symbol' ? written : '', start };
  const key = nameOf(written);
  return { key, name: reservedWords.has(key) && sql[start - 1] !== '.' ? undefined : key, start };
}

/** The statement around the cursor, innermost level first. Null inside a string, number or comment. */
export function outlineAt(text: string, cursor: number) {
  const offset = statementStart(text, cursor);
  if (offset === null || cursor - offset > MAX_BEFORE) return null;
  const at = cursor - offset;
  const head = text.slice(offset, cursor);
  const tokens = tokenize(head);
  const last = tokens.at(-1)?.end === at ? tokens.at(-1) : undefined;
  if (last?.kind === 'string' || last?.kind === 'number') return null;
  if (last?.kind === 'comment' && (last.unclosed || head[last.start] === '-')) return null;
  const typed = last?.kind === 'word' || last?.kind === 'quoted' ? tokens.pop() : undefined;

  // What follows is read by itself, so that a quote which was just opened does not swallow it.
  const restOfName = typed?.unclosed ? /^[\w ]*"/ : /^[\w$\x80-\uffff]*/;
  const ahead = text.slice(cursor, cursor + MAX_AFTER);
  const skipped = typed ? (restOfName.exec(ahead)?.[0].length ?? 0) : 0;
  const tail = ahead.slice(skipped);

  const open: Item[][] = [[]];
  const add = (sql: string, token: Token) => {
    const item = itemOf(sql, token);
    if (token.kind === 'comment') return;
    if (item.key === ')') return void (open.length > 1 && open.pop());
    open.at(-1)!.push(item);
    if (item.key === '(' && open.length < MAX_DEPTH) open.push((item.group = []));
  };
  const lastSemicolon = tokens.findLastIndex(({ start }) => head[start] === ';');
  for (const token of tokens.slice(lastSemicolon + 1)) add(head, token);
  const levels = open.map((items): Level => ({ items, before: items.length })).reverse();
  for (const token of tokenize(tail)) {
    if (tail[token.start] === ';') break;
    add(tail, token);
  }
  const from = typed ? offset + typed.start : cursor;
  return { levels, from, to: cursor + skipped, typed: nameOf(text.slice(from, cursor)) };
}
