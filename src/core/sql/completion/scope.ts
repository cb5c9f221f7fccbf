import type { Metadata, Relation } from '../../catalog/metadata';
import { isComparison, type Item, type Level } from './outline';

/** Something that a query reads from. */
export interface Source {
  alias: string;
  columns: string[];
  relation?: Relation;
  /** Its place among the items of its level. */
  index: number;
}

type CommonTables = Map<string, string[]>;

/** PostgreSQL's limit for one select list. */
const MAX_COLUMNS = 1664;
const SET_OPERATORS = new Set(['union', 'intersect', 'except']);
const OPENS_SOURCES = new Set(['from', 'join', 'update', 'into', 'using', 'table', 'copy']);
const ENDS_SOURCES = new Set(
  'select where group order having limit offset window returning set values fetch for conflict when'.split(
    ' ',
  ),
);
const NEVER_AN_ALIAS = new Set([...ENDS_SOURCES, 'add', 'alter', 'drop', 'rename', 'overriding']);

export const namesIn = (items: Item[]): string[] =>
  items.flatMap(({ name }, index) =>
    name !== undefined && (index === 0 || items[index - 1]!.key === ',') ? name : [],
  );

/** The items whose sources the cursor can see: one arm of a UNION, or one side of an INSERT. */
function reachOf({ items, before }: Level): [start: number, end?: number] {
  const insert = items.findIndex(
    ({ key }, at) => key === 'insert' && items[at + 1]?.key === 'into',
  );
  const next = (pattern: RegExp) =>
    insert < 0 ? -1 : items.findIndex(({ key }, at) => at > insert && pattern.test(key));
  const [rows, afterRows] = [next(/^(select|values)$/), next(/^(conflict|returning)$/)];
  if (rows >= before || (rows >= 0 && afterRows >= 0 && afterRows < before)) return [0, rows];
  const isOperator = ({ key }: Item) => SET_OPERATORS.has(key);
  const start = Math.max(items.slice(0, before).findLastIndex(isOperator) + 1, rows);
  const end = items.findIndex((item, index) => index >= before && isOperator(item));
  return [start, end < 0 ? undefined : end];
}

/** Reads what names mean within one statement. */
export class ScopeReader {
  constructor(private readonly metadata: Metadata) {}

  /** A name that is not on the search path is looked for everywhere: the tab may have set its own. */
  findRelation(schema: string | undefined, name: string | undefined): Relation | undefined {
    const named = this.metadata.relations.filter((relation) => relation.name === name);
    const inSchema = (wanted: string) => named.find((found) => found.schema === wanted);
    if (schema !== undefined) return inSchema(schema);
    return this.metadata.searchPath.map(inSchema).find(Boolean) ?? named[0];
  }

  /** The sources at each level, innermost first, and the WITH queries in reach. */
  read(levels: Level[]): { sources: Source[][]; commonTables: CommonTables } {
    let commonTables: CommonTables = new Map();
    const sources = [...levels].reverse().map((level) => {
      commonTables = this.commonTablesOf(level.items, commonTables);
      const [start, end] = reachOf(level);
      return this.sourcesOf(level.items.slice(0, end), commonTables, start);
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
      if (isComparison(items, at)) continue;
      if (ENDS_SOURCES.has(key)) inList = false;
      if (key === 'from') inList = true;
      const isJoinList = key === 'using' && items[at + 1]?.group && items[0]?.key !== 'merge';
      const opens =
        (OPENS_SOURCES.has(key) && !isJoinList) ||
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
    const call = isCall
      ? this.metadata.tableFunctions.find((known) => known.name === name)
      : undefined;
    if (isCall) at++;
    if (items[at]?.key === 'as') at++;
    const alias = NEVER_AN_ALIAS.has(items[at]?.key ?? '') ? undefined : items[at]?.name;
    const renamed =
      alias !== undefined && items[index - 1]?.key !== 'into'
        ? namesIn(items[at + 1]?.group ?? [])
        : [];
    const columns = first.group
      ? this.outputOf(first.group, commonTables)
      : (common ?? (relation ?? call)?.columns ?? []);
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
  return names.slice(0, MAX_COLUMNS);
}
