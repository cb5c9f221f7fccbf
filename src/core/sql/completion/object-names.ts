import type { Metadata, Relation, SchemaObject } from '../../catalog/metadata';
import { qualifiedName, quoteIfNeeded } from '../quoting';
import { joinConditions, keysTouching } from './joins';
import type { Ranking, SuggestionKind } from './ranking';
import type { Source } from './scope';

const isSystem = (schema: string) => schema === 'pg_catalog' || schema === 'information_schema';

/** Suggests what lives in schemas: in the one that was written before a dot, or else in any. */
export class ObjectNames {
  constructor(
    private readonly metadata: Metadata,
    private readonly ranking: Ranking,
    private readonly schema?: string,
  ) {}

  /** The user's own, with those that need no schema first. */
  own(kind: SuggestionKind, objects: readonly SchemaObject[]): void {
    const { schema, metadata } = this;
    const visible: SchemaObject[] = [];
    const elsewhere: SchemaObject[] = [];
    for (const object of objects) {
      if (schema === undefined ? isSystem(object.schema) : object.schema !== schema) continue;
      (metadata.searchPath.includes(object.schema) ? visible : elsewhere).push(object);
    }
    for (const group of [visible, elsewhere]) this.add(kind, group);
  }

  functions(functions: readonly SchemaObject[] = this.metadata.functions): void {
    this.own('function', functions);
    this.builtIn('function', functions);
  }

  schemas(): void {
    if (this.schema === undefined) this.ranking.names('schema', this.metadata.schemas);
  }

  /** Tables that a foreign key ties to those of `joinedTo` come first. */
  relations(joinedTo: Source[] = []): void {
    const { relations, tableFunctions, foreignKeys } = this.metadata;
    const keys = keysTouching(joinedTo.length > 0 ? foreignKeys : [], joinedTo);
    const ends = new Set(keys.flatMap(({ table, target }) => [table.join(), target.join()]));
    const isLinked = (relation: Relation) =>
      ends.has(`${relation.schema},${relation.name}`) &&
      !joinedTo.some((source) => source.relation === relation);
    const linked = ends.size > 0 ? relations.filter(isLinked) : [];
    this.own('table', [...linked, ...relations]);
    if (this.schema === undefined) {
      this.ranking.add(
        linked,
        ({ name }) => name,
        (relation) => {
          const joined = { relation, alias: relation.name, columns: relation.columns };
          const [condition] = joinConditions(keys, joined, joinedTo);
          return { kind: 'join', insert: `${this.written(relation)} ON ${condition}` };
        },
      );
    }
    this.schemas();
    this.builtIn('table', relations);
    this.functions(tableFunctions);
  }

  private builtIn(kind: SuggestionKind, objects: readonly SchemaObject[]): void {
    if (this.schema !== undefined) return;
    this.ranking.add(
      objects.filter(({ schema }) => schema === 'pg_catalog'),
      ({ name }) => name,
      ({ name }) => ({ kind, insert: name }),
    );
  }

  private add(kind: SuggestionKind, objects: SchemaObject[]): void {
    this.ranking.add(
      objects,
      ({ name }) => name,
      (object) => ({ kind, insert: this.written(object) }),
    );
  }

  private written({ schema, name }: SchemaObject): string {
    const needsSchema = this.schema === undefined && !this.metadata.searchPath.includes(schema);
    return needsSchema ? qualifiedName(schema, name) : quoteIfNeeded(name);
  }
}
