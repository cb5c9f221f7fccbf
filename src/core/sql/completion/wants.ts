import type { Item, Level } from './outline';
import { ENDS_SOURCES } from './scope';

/** What belongs at the cursor, judged from the text alone. */
export type Want =
  | { kind: 'relation'; schema?: string; joining?: boolean }
  | { kind: 'member'; of: string }
  | { kind: 'column-list'; schema?: string; table: string }
  | {
      kind:
        | 'statement'
        | 'keyword'
        | 'expression'
        | 'ordering'
        | 'join-condition'
        | 'shared-column'
        | 'target-column'
        | 'view'
        | 'type'
        | 'function'
        | 'schema'
        | 'role'
        | 'database';
    };

const BEFORE_RELATION =
  /^(from|join|into|update|table|truncate|references|view|copy|only|vacuum|analyze)$/;
const BEFORE_VIEW = /^((drop|alter|refresh)( materialized)? view( if exists)?|\\ d[vm])$/;
/** Unreserved words after which an expression starts. */
const BEFORE_EXPRESSION = /^(by|between|set|exists|values)$/;
const ENDS_EXPRESSION =
  /^(null|true|false|end|asc|desc|is|left|right|full|inner|outer|cross|natural|group|order|create|union|intersect|except|primary|foreign|as|]|current_\w+)$/;
const simpleWants: Record<string, Want['kind']> = {
  '::': 'type',
  type: 'type',
  returns: 'type',
  schema: 'schema',
  database: 'database',
  role: 'role',
  function: 'function',
  procedure: 'function',
  call: 'function',
  column: 'target-column',
};

function clauseOf(items: Item[]): string {
  return (
    items.findLast(
      ({ key }, at) =>
        ENDS_SOURCES.has(key) ||
        (/^(from|join|on)$/.test(key) && items[at - 1]?.key !== 'distinct'),
    )?.key ?? ''
  );
}

function relationFollows(items: Item[], parent: Item[]): boolean {
  const [previous = '', last = ''] = [items.at(-2)?.key, items.at(-1)?.key];
  const first = items[0]?.key ?? '';
  if (first === '\\') return items.length === 2 && /^(d[tvmp]?|copy)$/.test(last);
  if (last === ',')
    return /^(from|join|on)$/.test(clauseOf(items)) || /^(truncate|drop)$/.test(first);
  if (last === 'on')
    return /^(create|grant|revoke)$/.test(first) && !items.some(({ key }) => key === 'join');
  if (last === 'using') return /^(delete|merge)$/.test(first);
  if (last === 'exists')
    return /^(drop|alter)$/.test(first) && /^(table|view)$/.test(items.at(-3)?.key ?? '');
  if (
    last === 'from' &&
    (previous === 'distinct' || /^(extract|substring|trim|overlay)$/.test(parent.at(-2)?.key ?? ''))
  )
    return false;
  return BEFORE_RELATION.test(last) && !(last === 'update' && /^(do|for|on)$/.test(previous));
}

/** For the parentheses that follow the items of `parent`. */
function wantInList(parent: Item[], inner: Item[]): Want | undefined {
  const head = parent.slice(0, -1);
  const atItemStart = inner.length === 0 || inner.at(-1)?.key === ',';
  if (
    head[0]?.key === 'create' &&
    head.some(({ key }) => key === 'table') &&
    !head.some(({ key }) => key === 'as')
  ) {
    if (atItemStart) return { kind: 'keyword' };
    if (inner.at(-1)?.name !== undefined && (inner.at(-2)?.key ?? ',') === ',')
      return { kind: 'type' };
  }
  if (head.at(-1)?.key === 'cast' && inner.at(-1)?.key === 'as') return { kind: 'type' };
  if (!atItemStart) return undefined;
  if (head.at(-1)?.key === 'using') return { kind: 'shared-column' };
  if (head.at(-1)?.key === 'conflict') return { kind: 'target-column' };
  const table = head.at(-1)?.name;
  const schema = head.at(-2)?.key === '.' ? head.at(-3)?.name : undefined;
  const opener = head.at(schema === undefined ? -2 : -4)?.key ?? '';
  const takesColumns =
    /^(into|references|copy)$/.test(opener) || (opener === 'on' && head[0]?.key === 'create');
  return table !== undefined && takesColumns ? { kind: 'column-list', schema, table } : undefined;
}

export function wantAt(levels: Level[]): Want {
  const [items = [], parent = []] = levels.map((level) => level.items.slice(0, level.before));
  const last = items.at(-1);
  if (last?.key === '.') {
    const of = items.at(-2)?.name ?? '';
    return relationFollows(items.slice(0, -2), parent)
      ? { kind: 'relation', schema: of }
      : { kind: 'member', of };
  }
  const listed = parent.length > 0 ? wantInList(parent, items) : undefined;
  if (listed) return listed;
  if (!last)
    return {
      kind:
        parent.length === 0 || /^(from|join|as|exists)$/.test(parent.at(-2)?.key ?? '')
          ? 'statement'
          : 'expression',
    };
  if (items.length < 7 && BEFORE_VIEW.test(items.map(({ key }) => key).join(' ')))
    return { kind: 'view' };
  if (relationFollows(items, parent)) return { kind: 'relation', joining: last.key === 'join' };

  const first = items[0]!.key;
  const clause = clauseOf(items);
  if (first === '\\' && /^(c|connect)$/.test(items[1]?.key ?? ''))
    return { kind: items.length === 2 ? 'database' : 'role' };
  if (last.key === 'to' && /^(grant|alter)$/.test(first)) return { kind: 'role' };
  const isUtility = !/^(select|with|insert|update|delete)$/.test(first) && levels.length === 1;
  if (Object.hasOwn(simpleWants, last.key) && (isUtility || last.key === '::'))
    return { kind: simpleWants[last.key] } as Want;
  if (last.key === 'on' && first !== 'insert' && items.at(-2)?.key !== 'distinct')
    return { kind: 'join-condition' };
  if (clause === 'set' && /^(set|,)$/.test(last.key)) return { kind: 'target-column' };
  if (/^(order|group)$/.test(clause) && /^(by|,)$/.test(last.key)) return { kind: 'ordering' };

  const isStar = last.key === '*' && /^(select|,|\.|returning)$/.test(items.at(-2)?.key ?? '');
  const isValue =
    last.group || last.key === '' || (last.name !== undefined && !BEFORE_EXPRESSION.test(last.key));
  return { kind: isStar || isValue || ENDS_EXPRESSION.test(last.key) ? 'keyword' : 'expression' };
}
