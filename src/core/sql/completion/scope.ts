import type { Relation } from '../../catalog/metadata';
import type { Item, Level } from './outline';

/** Something that a query reads from. */
export interface Source {
  alias: string;
  columns: string[];
  relation?: Relation;
  /** Its place among the items of its level. */
  index: number;
}

export type FindRelation = (schema: string | undefined, name: string) => Relation | undefined;
type CommonTables = Map<string, string[]>;

const SET_OPERATORS = new Set(['union', 'intersect', 'except']);
const OPENS_SOURCES = new Set(['from', 'join', 'update', 'into', 'using', 'table', 'copy']);
export const ENDS_SOURCES = new Set(
  'select where group order having limit offset window returning set values fetch for conflict when'.split(
    ' ',
  ),
);
const NEVER_AN_ALIAS = new Set([...ENDS_SOURCES, 'add', 'alter', 'drop', 'rename', 'overriding']);

const namesIn = (items: Item[]) =>
  items.flatMap(({ name }, index) =>
    name !== undefined && (index === 0 || items[index - 1]!.key === ',') ? name : [],
  );

/** Reads what names mean within one statement. */
export class ScopeReader {
  constructor(private readonly findRelation: FindRelation) {}

  /** The sources at each level, innermost first, and the WITH queries in reach. */
  read(levels: Level[]): { sources: Source[][]; commonTables: CommonTables } {
    let commonTables: CommonTables = new Map();
    const sources = [...levels].reverse().map(({ items, before }) => {
      commonTables = this.commonTablesOf(items, commonTables);
      const isOperator = ({ key }: Item) => SET_OPERATORS.has(key);
      const start = items.slice(0, before).findLastIndex(isOperator) + 1;
      const end = items.findIndex((item, index) => index >= before && isOperator(item));
      return this.sourcesOf(items.slice(0, end < 0 ? undefined : end), commonTables, start);
    });
    return { sources: sources.reverse(), commonTables };
  }

  private commonTablesOf(items: Item[], outer: CommonTables): CommonTables {
    const found = new Map(outer);
    const start = items.findIndex(({ key }) => key === 'with');
    for (let at = start + 1; start >= 0 && at < items.length; at += 2) {
      if (items[at]?.key === 'recursive') at++;
      const name = items[at++]?.name;
      const listed = items[at]?.group && namesIn(items[at++]!.group!);
      while (/^(as|not|materialized)$/.test(items[at]?.key ?? '')) at++;
      const body = items[at]?.group;
      if (name === undefined || !body) break;
      found.set(name, listed ?? this.outputOf(body, found));
      if (items[at + 1]?.key !== ',') break;
    }
    return found;
  }

  private sourcesOf(items: Item[], commonTables: CommonTables, start = 0): Source[] {
    const sources: Source[] = [];
    let inList = false;
    for (let at = start; at < items.length; at++) {
      const { key } = items[at]!;
      const before = items[at - 1]?.key;
      if (ENDS_SOURCES.has(key)) inList = false;
      if (key === 'from' && before !== 'distinct') inList = true;
      const isJoinList = key === 'using' && items[at + 1]?.group && items[0]?.key !== 'merge';
      const opens =
        (OPENS_SOURCES.has(key) && before !== 'distinct' && !isJoinList) ||
        (key === ',' && inList) ||
        (key === 'on' && items[0]?.key === 'create' && !inList);
      if (opens) sources.push(...this.sourceAt(items, at + 1, commonTables));
    }
    return sources;
  }

  private sourceAt(items: Item[], index: number, commonTables: CommonTables): Source[] {
    let at = index;
    while (/^(only|lateral|if|exists)$/.test(items[at]?.key ?? '')) at++;
    const first = items[at++];
    if (!first || ENDS_SOURCES.has(first.key)) return [];
    if (first.group && !/^(select|with|values)$/.test(first.group[0]?.key ?? '')) {
      return this.sourcesOf([{ key: 'from', start: 0 }, ...first.group], commonTables).map(
        (source) => ({ ...source, index }),
      );
    }
    let [schema, name]: (string | undefined)[] = [undefined, first.name];
    for (; items[at]?.key === '.' && items[at + 1]?.name !== undefined; at += 2)
      [schema, name] = [name, items[at + 1]!.name];
    const common = name !== undefined && schema === undefined ? commonTables.get(name) : undefined;
    const relation = name !== undefined && !common ? this.findRelation(schema, name) : undefined;
    const isCall = name !== undefined && !relation && !common && items[at]?.group;
    if (isCall) at++;
    if (items[at]?.key === 'as') at++;
    const alias = NEVER_AN_ALIAS.has(items[at]?.key ?? '') ? undefined : items[at]?.name;
    const renamed =
      alias !== undefined && items[index - 1]?.key !== 'into'
        ? namesIn(items[at + 1]?.group ?? [])
        : [];
    const columns = first.group
      ? this.outputOf(first.group, commonTables)
      : (common ?? relation?.columns ?? []);
    const known = alias ?? name;
    return known === undefined
      ? []
      : [
          {
            alias: known,
            relation,
            index,
            columns: [...renamed, ...columns.slice(renamed.length)],
          },
        ];
  }

  private outputOf(items: Item[], outer: CommonTables): string[] {
    const list = items.findIndex(({ key }) => key === 'returning');
    const sources = this.sourcesOf(items, this.commonTablesOf(items, outer));
    return outputNames(
      items,
      list >= 0 ? list : items.findIndex(({ key }) => key === 'select'),
      sources,
    );
  }
}

/** The names of the columns in the list that follows `items[keyword]`. */
export function outputNames(items: Item[], keyword: number, sources: Source[]): string[] {
  if (keyword < 0) return [];
  const names: string[] = [];
  for (let at = keyword + 1; at <= items.length; at++) {
    const key = items[at]?.key ?? 'from';
    if (key !== ',' && key !== 'from' && !SET_OPERATORS.has(key)) continue;
    let end = at - 1;
    while (items[end - 1]?.key === '::') end -= 2;
    const last = items[end];
    if (last?.key === '*') {
      const only = items[end - 1]?.key === '.' ? items[end - 2]?.name : undefined;
      names.push(
        ...sources
          .filter(({ alias }) => only === undefined || alias === only)
          .flatMap(({ columns }) => columns),
      );
    } else {
      const name = (last?.group ? items[end - 1] : last)?.name;
      if (name !== undefined) names.push(name);
    }
    if (key !== ',') break;
  }
  return names;
}
