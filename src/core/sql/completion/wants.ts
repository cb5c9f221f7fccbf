import { isComparison, type Item, type Level } from './outline';
import { afterValueIn, queryRules } from './query-rules';
import { compileRules, keywords, names, shapeOf, type Want } from './rules';
import { utilityRules } from './utility-rules';

const findRule = compileRules({ '... ::': names('type'), ...utilityRules, ...queryRules });

/** Words that change nothing about what comes later. */
const NOISE = [
  /^~explain (\(\) |analy[sz]e |verbose |(?=\S))+/,
  /(?<=^(create|~alter|~drop|~refresh) )((or ~replace|~temp|~temporary|~unlogged|unique|~materialized) )+(?=\S)/,
  /~if (not )?~exists |concurrently |only (?=\S)/g,
];
const STARTS_QUERY = /^(select|with|insert|update|delete|values)$/;
/** Unreserved words after which an expression starts, and reserved ones that end one. */
const BEFORE_VALUE = /^(by|between|set|exists|values)$/;
const ENDS_VALUE = /^(null|true|false|end|asc|desc|]|current_\w+)$/;

const afterComma: Record<string, Want> = {
  from: names('relation'),
  join: names('relation'),
  on: names('relation'),
  using: names('relation'),
  set: names('target-column'),
  order: names('ordering'),
  group: names('ordering'),
};

/** The keyword of the clause that the items end in. A CASE that has ended is passed over. */
function clauseOf(items: Item[]): string {
  let endedCases = 0;
  const clause = items.findLast(({ key }, at) => {
    if (key === 'end') endedCases++;
    if (endedCases > 0) return void (key === 'case' && endedCases--);
    const isOperator = key === 'on' ? items[at - 1]?.key === 'distinct' : isComparison(items, at);
    return Object.hasOwn(afterValueIn, key) && !isOperator;
  });
  return clause?.key ?? '';
}

function endsInValue(items: Item[]): boolean {
  const last = items.at(-1);
  if (!last) return false;
  if (last.key === '*') return /^(select|distinct|,|\.|returning)$/.test(items.at(-2)?.key ?? '');
  if (last.name !== undefined) return !BEFORE_VALUE.test(last.key);
  return last.group !== undefined || last.key === '' || ENDS_VALUE.test(last.key);
}

function wantAfter(items: Item[], parent: Item[]): Want {
  const standsAlone = parent.length === 0 || STARTS_QUERY.test(items[0]?.key ?? '');
  const shape = (standsAlone ? '' : `${shapeOf(parent.slice(0, -1))}( `) + shapeOf(items);
  const ruled = findRule(NOISE.reduce((rest, noise) => rest.replace(noise, ''), shape));
  if (ruled) return ruled;
  if (endsInValue(items)) return afterValueIn[clauseOf(items)] ?? keywords();
  return (items.at(-1)?.key === ',' && afterComma[clauseOf(items)]) || names('expression');
}

/** `qualifier` is the alias, table or schema before a dot. */
export function wantAt(levels: Level[]): Want & { qualifier?: string } {
  const [items = [], parent = []] = levels.map((level) => level.items.slice(0, level.before));
  if (items.at(-1)?.key !== '.') return wantAfter(items, parent);
  return { ...wantAfter(items.slice(0, -2), parent), qualifier: items.at(-2)?.name ?? '' };
}
