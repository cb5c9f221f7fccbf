import type { ForeignKey, Relation } from '../../catalog/metadata';
import { qualifiedName } from '../quoting';
import type { Source } from './scope';

type Side = Omit<Source, 'index'>;

const LOOKS_LIKE_KEY = /.(id|_no|code|key)$/i;

const is = ([schema, name]: [string, string], relation?: Relation) =>
  name === relation?.name && schema === relation.schema;

/** From the foreign keys between them or, where there is none, from key columns of the same name. */
export function joinConditions(foreignKeys: ForeignKey[], joined: Side, others: Side[]): string[] {
  const equate = (ours: string[], other: Side, theirs: string[]) =>
    ours
      .map(
        (column, at) =>
          `${qualifiedName(joined.alias, column)} = ${qualifiedName(other.alias, theirs[at]!)}`,
      )
      .join(' AND ');
  const declared: string[] = [];
  for (const other of others) {
    for (const { table, target, columns, targetColumns } of foreignKeys) {
      if (is(table, joined.relation) && is(target, other.relation))
        declared.push(equate(columns, other, targetColumns));
      if (is(target, joined.relation) && is(table, other.relation))
        declared.push(equate(targetColumns, other, columns));
    }
  }
  if (declared.length > 0) return declared;
  return others.flatMap((other) =>
    joined.columns
      .filter((name) => LOOKS_LIKE_KEY.test(name) && other.columns.includes(name))
      .map((name) => equate([name], other, [name])),
  );
}

export const keysTouching = (foreignKeys: ForeignKey[], sources: Side[]): ForeignKey[] =>
  foreignKeys.filter(({ table, target }) =>
    sources.some(({ relation }) => is(table, relation) || is(target, relation)),
  );
