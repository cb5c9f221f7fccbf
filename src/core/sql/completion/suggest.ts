import type { Metadata, Relation } from '../../catalog/metadata';
import { qualifiedName, quoteIfNeeded } from '../quoting';
import { outlineAt, type Level } from './outline';
import { Ranking, type Suggestion } from './ranking';
import { outputNames, ScopeReader, type Source } from './scope';
import {
  afterValue,
  commonFunctions,
  commonTypes,
  inExpression,
  statementStarts,
} from './vocabulary';
import { wantAt, type Want } from './wants';

export interface Completions {
  /** The text that a suggestion replaces. */
  from: number;
  to: number;
  suggestions: Suggestion[];
}

const isSystem = (schema: string) => schema === 'pg_catalog' || schema === 'information_schema';

class Suggester {
  private readonly sources: Source[][];
  private readonly commonTables: Map<string, string[]>;
  /** The sources of the innermost query. */
  private readonly nearest: Source[];

  constructor(
    private readonly metadata: Metadata,
    private readonly levels: Level[],
    private readonly ranking: Ranking,
  ) {
    const scope = new ScopeReader((schema, name) => this.findRelation(schema, name)).read(levels);
    this.sources = scope.sources;
    this.commonTables = scope.commonTables;
    this.nearest = this.sources.find((level) => level.length > 0) ?? [];
  }

  offer(want: Want): void {
    const { ranking, metadata, nearest } = this;
    switch (want.kind) {
      case 'statement':
        return ranking.keywords(statementStarts);
      case 'keyword':
        return ranking.keywords(afterValue);
      case 'relation':
        return want.schema === undefined
          ? this.relations(want.joining)
          : this.schemaMembers(want.schema);
      case 'view':
        this.tables(
          metadata.relations.filter(({ kind, schema }) => kind === 'view' && !isSystem(schema)),
        );
        return ranking.keywords([]);
      case 'member':
        return this.members(want.of);
      case 'column-list': {
        const listed = this.levels[0]?.items.map(({ name }) => name);
        const columns = this.findRelation(want.schema, want.table)?.columns ?? [];
        return ranking.names(
          'column',
          columns.filter((name) => !listed?.includes(name)),
        );
      }
      case 'target-column':
        return ranking.names('column', nearest[0]?.columns ?? []);
      case 'shared-column': {
        const [joined, ...earlier] = this.sourcesBeforeCursor(1);
        return ranking.names(
          'column',
          joined?.columns.filter((name) => earlier.some(({ columns }) => columns.includes(name))) ??
            [],
        );
      }
      case 'join-condition': {
        const [joined, ...earlier] = this.sourcesBeforeCursor(0);
        if (joined)
          ranking.names(
            'join',
            earlier.flatMap((other) => this.conditions(joined, other)),
            String,
          );
        return this.expression();
      }
      case 'ordering': {
        const items = this.levels[0]?.items ?? [];
        ranking.names(
          'column',
          outputNames(
            items,
            items.findIndex(({ key }) => key === 'select'),
            [],
          ).filter((name) => !commonFunctions.includes(name)),
        );
        return this.expression();
      }
      case 'expression':
        return this.expression();
      case 'type':
        return ranking.names('type', [...commonTypes, ...metadata.types], String);
      case 'function':
        return this.functions(metadata.searchPath);
      case 'schema':
        return ranking.names('schema', metadata.schemas);
      case 'role':
        return ranking.names('name', metadata.roles);
      case 'database':
        return ranking.names('name', metadata.databases);
    }
  }

  private findRelation(schema: string | undefined, name: string): Relation | undefined {
    const named = this.metadata.relations.filter((relation) => relation.name === name);
    return (schema === undefined ? this.metadata.searchPath : [schema]).flatMap((wanted) =>
      named.filter((found) => found.schema === wanted),
    )[0];
  }

  /** Latest first. */
  private sourcesBeforeCursor(level: number): Source[] {
    return (this.sources[level] ?? [])
      .filter(({ index }) => index < this.levels[level]!.before)
      .reverse();
  }

  private conditions(joined: Pick<Source, 'alias' | 'relation'>, other: Source): string[] {
    const is = ([schema, name]: [string, string], relation?: Relation) =>
      name === relation?.name && schema === relation.schema;
    const equate = (ours: string[], theirs: string[]) =>
      ours
        .map(
          (column, at) =>
            `${qualifiedName(joined.alias, column)} = ${qualifiedName(other.alias, theirs[at]!)}`,
        )
        .join(' AND ');
    const found: string[] = [];
    for (const { table, target, columns, targetColumns } of this.metadata.foreignKeys) {
      if (is(table, joined.relation) && is(target, other.relation))
        found.push(equate(columns, targetColumns));
      if (is(target, joined.relation) && is(table, other.relation))
        found.push(equate(targetColumns, columns));
    }
    return found;
  }

  private tables(relations: Relation[], qualify = true): void {
    const { searchPath } = this.metadata;
    this.ranking.add(
      relations,
      ({ name }) => name,
      ({ kind, schema, name }) => ({
        kind,
        insert:
          qualify && !searchPath.includes(schema)
            ? qualifiedName(schema, name)
            : quoteIfNeeded(name),
      }),
    );
  }

  private relations(joining = false): void {
    const { relations, searchPath, schemas, foreignKeys } = this.metadata;
    const present = new Set(joining ? this.nearest.map(({ relation }) => relation?.name) : []);
    const linked = new Set<string>();
    for (const { table, target } of joining ? foreignKeys : []) {
      if (present.has(table[1])) linked.add(target[1]);
      if (present.has(target[1])) linked.add(table[1]);
    }
    const groups: Record<'linked' | 'visible' | 'elsewhere' | 'system', Relation[]> = {
      linked: [],
      visible: [],
      elsewhere: [],
      system: [],
    };
    for (const relation of relations) {
      const own = searchPath.includes(relation.schema) ? 'visible' : 'elsewhere';
      groups[
        isSystem(relation.schema)
          ? 'system'
          : own === 'visible' && linked.has(relation.name)
            ? 'linked'
            : own
      ].push(relation);
    }
    this.ranking.names('table', [...this.commonTables.keys()]);
    this.tables([...groups.linked, ...groups.visible]);
    this.tables(groups.elsewhere);
    this.ranking.names(
      'schema',
      schemas.filter((name) => !isSystem(name)),
    );
    this.ranking.names('schema', schemas.filter(isSystem));
    this.tables(groups.system.filter(({ schema }) => schema === 'pg_catalog'));
    this.functions(searchPath);
    this.ranking.keywords([]);
  }

  private schemaMembers(schema: string): void {
    this.tables(
      this.metadata.relations.filter((relation) => relation.schema === schema),
      false,
    );
    this.functions([schema]);
  }

  private members(of: string): void {
    const source =
      of === 'excluded' ? this.nearest[0] : this.sources.flat().find(({ alias }) => alias === of);
    const columns =
      source?.columns ??
      (this.metadata.schemas.includes(of) ? undefined : this.findRelation(undefined, of)?.columns);
    if (columns) this.ranking.names('column', columns);
    else this.schemaMembers(of);
  }

  private functions(schemas: string[]): void {
    const { functions } = this.metadata;
    this.ranking.add(
      functions.filter(([schema]) => schemas.includes(schema)),
      ([, name]) => name,
      ([schema, name]) => ({
        kind: 'function',
        insert: isSystem(schema) ? name : quoteIfNeeded(name),
      }),
    );
  }

  private expression(): void {
    const { ranking, nearest } = this;
    const all = nearest.flatMap(({ alias, columns }) => columns.map((name) => ({ alias, name })));
    const isAmbiguous = (name: string) =>
      nearest.filter(({ columns }) => columns.includes(name)).length > 1;
    ranking.add(
      all,
      ({ name }) => name,
      ({ alias, name }) => ({
        kind: 'column',
        insert: isAmbiguous(name) ? qualifiedName(alias, name) : quoteIfNeeded(name),
      }),
    );
    ranking.names(
      'alias',
      this.sources.flat().map(({ alias }) => alias),
    );
    ranking.names(
      'column',
      this.sources
        .flat()
        .filter((source) => !nearest.includes(source))
        .flatMap(({ columns }) => columns),
    );
    ranking.names('function', commonFunctions, String);
    ranking.names('keyword', inExpression, String);
    this.functions(this.metadata.searchPath);
    ranking.keywords([]);
  }
}

/** Works on half-typed SQL, from the cached names alone. */
export function suggest(text: string, cursor: number, metadata: Metadata): Completions {
  const outline = outlineAt(text, cursor);
  if (!outline) return { from: cursor, to: cursor, suggestions: [] };
  const ranking = new Ranking(outline.typed.toLowerCase());
  new Suggester(metadata, outline.levels, ranking).offer(wantAt(outline.levels));
  return { from: outline.from, to: outline.to, suggestions: ranking.best() };
}
