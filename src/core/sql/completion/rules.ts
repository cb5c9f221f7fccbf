import type { Item } from './outline';
import { phrases } from './vocabulary';

export type NameKind =
  | 'relation'
  | 'joined-relation'
  | 'view'
  | 'index'
  | 'sequence'
  | 'function'
  | 'expression'
  | 'ordering'
  | 'join-condition'
  | 'shared-column'
  | 'target-column'
  | 'referenced-column'
  | 'defined-column'
  | 'type'
  | 'schema'
  | 'role'
  | 'database'
  | 'extension'
  | 'setting'
  | 'command';

/** What belongs at the cursor, judged from the text alone. Names come before keywords. */
export interface Want {
  names?: NameKind;
  keywords: string[];
}

export const keywords = (list = ''): Want => ({ keywords: phrases(list) });

export const names = (kind: NameKind, list = ''): Want => ({ ...keywords(list), names: kind });

/** Rules look only at how a statement starts and ends, so a long one costs no more. */
const KEPT_AT_EACH_END = 16;

/** A word for each item, each followed by a space. `~` marks what can be a name, `?` a literal. */
export function shapeOf(items: Item[]): string {
  const isLong = items.length > 2 * KEPT_AT_EACH_END;
  return (isLong ? [...items.slice(0, KEPT_AT_EACH_END), ...items.slice(-KEPT_AT_EACH_END)] : items)
    .map(({ key, name, group }) =>
      group ? '() ' : name === undefined ? `${key || '?'} ` : `~${key} `,
    )
    .join('')
    .replace(/(~\S* \. )+~\S*/g, '~');
}

const structure: Record<string, string> = { '[': '(?:', ']': ')?', '...': '(?:\\S+ )*' };

const wordPattern = (word: string) => (word === '_' ? '~\\S*' : `~?${word.replace(/\W/g, '\\$&')}`);

const sourceOf = (part: string) =>
  structure[part] ?? `(?:${part.split('|').map(wordPattern).join('|')}) `;

/**
 * Gives a function that finds the first rule which matches a whole shape. In a rule, `_` is a name,
 * `...` anything, `a|b` a choice, `[a]` optional, `()` closed parentheses and `(` open ones.
 */
export function compileRules(rules: Record<string, Want>): (shape: string) => Want | undefined {
  const compiled = Object.entries(rules).map(([rule, want]) => {
    const parts = rule.match(/[[\]]|[^\s[\]]+/g) ?? [];
    return { pattern: new RegExp(`^${parts.map(sourceOf).join('')}$`), want };
  });
  return (shape) => compiled.find(({ pattern }) => pattern.test(shape))?.want;
}
