import type { Metadata } from '../../catalog/metadata';
import { commandNames } from '../command-line';
import { qualifiedName, quoteIfNeeded } from '../quoting';
import { joinConditions } from './joins';
import { ObjectNames } from './object-names';
import { outlineAt, type Level } from './outline';
import { Ranking, type Suggestion } from './ranking';
import type { NameKind } from './rules';
import { namesIn, outputNames, ScopeReader, type Source } from './scope';
import { commonFunctions, commonTypes, inExpression } from './vocabulary';
import { wantAt } from './wants';

export interface Completions {
  /** The text that a suggestion replaces. */
  from: number;
  to: number;
  suggestions: Suggestion[];
}

const IN_A_SCHEMA = /^(relation|joined-relation|view|index|sequence|function)$/;

class Suggester {
  private readonly scope: ScopeReader;
  private readonly sources: Source[][];
  private readonly commonTables: Map<string, string[]>;
  /** The sources of the innermost query. */
  private readonly nearest: Source[];

  constructor(
    private readonly metadata: Metadata,
    private readonly levels: Level[],
    private readonly ranking: Ranking,
  ) {
    this.scope = new ScopeReader(metadata);
    ({ sources: this.sources, commonTables: this.commonTables } = this.scope.read(levels));
    this.nearest = this.sources.find((level) => level.length > 0) ?? [];
  }

  offer(kind: NameKind, schema?: string): void {
    const { ranking, metadata, nearest, levels } = this;
    const objects = new ObjectNames(metadata, ranking, schema);
    switch (kind) {
      case 'relation':
      case 'joined-relation':
        if (schema === undefined) ranking.names('table', [...this.commonTables.keys()]);
        return objects.relations(kind === 'relation' ? [] : this.sourcesBeforeCursor(0));
      case 'view':
        return objects.own(
          'table',
          metadata.relations.filter((relation) => relation.kind === 'view'),
        );
      case 'index':
        return objects.own('name', metadata.indexes);
      case 'sequence':
        return objects.own('name', metadata.sequences);
      case 'function':
        objects.functions();
        return objects.schemas();
      case 'target-column':
        return this.unlistedColumns(nearest[0]?.columns);
      case 'defined-column':
        return this.unlistedColumns(namesIn(levels[1]?.items ?? []));
      case 'referenced-column': {
        const { items, before } = levels[1]!;
        const [owner, dot, table] = [4, 3, 2].map((back) => items[before - back]);
        const written = dot?.key === '.' ? owner?.name : undefined;
        return this.unlistedColumns(this.scope.findRelation(written, table?.name)?.columns);
      }
      case 'shared-column': {
        const [joined, ...earlier] = this.sourcesBeforeCursor(1);
        const isShared = (name: string) => earlier.some(({ columns }) => columns.includes(name));
        return this.unlistedColumns(joined?.columns.filter(isShared));
      }
      case 'join-condition': {
        const [joined, ...earlier] = this.sourcesBeforeCursor(0);
        if (joined)
          ranking.names('join', joinConditions(metadata.foreignKeys, joined, earlier), String);
        return this.expression();
      }
      case 'ordering': {
        const { items } = levels[0]!;
        const select = items.findIndex(({ key }) => key === 'select');
        const isColumn = (name: string) => !commonFunctions.includes(name);
        ranking.names('column', outputNames(items, select, []).filter(isColumn));
        return this.expression();
      }
      case 'expression':
        return this.expression();
      case 'type':
        return ranking.names('type', [...commonTypes, ...metadata.types], String);
      case 'schema':
        return ranking.names('schema', metadata.schemas);
      case 'role':
        return ranking.names('name', metadata.roles);
      case 'database':
        return ranking.names('name', metadata.databases);
      case 'extension':
        return ranking.names('name', metadata.extensions);
      case 'setting':
        return ranking.names('name', metadata.settings, String);
      case 'command':
        return ranking.names('keyword', commandNames, String);
    }
  }

  /** After a dot: a schema's objects, or the columns of an alias or a table. */
  offerMembers(qualifier: string, kind: NameKind = 'expression'): void {
    const isSchema = this.metadata.schemas.includes(qualifier);
    if (isSchema && IN_A_SCHEMA.test(kind)) return this.offer(kind, qualifier);
    const source =
      qualifier === 'excluded'
        ? this.nearest[0]
        : this.sources.flat().find(({ alias }) => alias === qualifier);
    const owner = source ?? (isSchema ? undefined : this.scope.findRelation(undefined, qualifier));
    if (owner?.columns.length) return this.ranking.names('column', owner.columns);
    this.offer('relation', qualifier);
    this.offer('function', qualifier);
  }

  /** Latest first. */
  private sourcesBeforeCursor(level: number): Source[] {
    return (this.sources[level] ?? [])
      .filter(({ index }) => index < this.levels[level]!.before)
      .reverse();
  }

  private unlistedColumns(columns: string[] = []): void {
    const listed = namesIn(this.levels[0]!.items);
    this.ranking.names(
      'column',
      columns.filter((name) => !listed.includes(name)),
    );
  }

  private expression(): void {
    const { ranking, nearest } = this;
    const sources = this.sources.flat();
    const outer = sources.filter((source) => !nearest.includes(source));
    const isAmbiguous = (name: string) =>
      nearest.filter(({ columns }) => columns.includes(name)).length > 1;
    ranking.add(
      nearest.flatMap(({ alias, columns }) => columns.map((name) => ({ alias, name }))),
      ({ name }) => name,
      ({ alias, name }) => ({
        kind: 'column',
        insert: isAmbiguous(name) ? qualifiedName(alias, name) : quoteIfNeeded(name),
      }),
    );
    ranking.names(
      'alias',
      sources.map(({ alias }) => alias),
    );
    ranking.names(
      'column',
      outer.flatMap(({ columns }) => columns),
    );
    ranking.names('function', commonFunctions, String);
    ranking.names('keyword', inExpression, String);
    this.offer('function');
  }
}

/** Works on half-typed SQL, from the cached names alone. */
export function suggest(text: string, cursor: number, metadata: Metadata): Completions {
  const outline = outlineAt(text, cursor);
  if (!outline) return { from: cursor, to: cursor, suggestions: [] };
  const ranking = new Ranking(outline.typed.toLowerCase());
  const suggester = new Suggester(metadata, outline.levels, ranking);
  const { names, keywords, qualifier } = wantAt(outline.levels);
  if (qualifier !== undefined) suggester.offerMembers(qualifier, names);
  else {
    if (names) suggester.offer(names);
    ranking.keywords(keywords);
  }
  return { from: outline.from, to: outline.to, suggestions: ranking.best() };
}
