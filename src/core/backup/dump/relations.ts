import { optionList, type Catalog, type Family, type Read } from './catalog';
import type { Column } from './columns';
import type { DumpObject } from './dump-object';

interface StorageRow {
  /** The USING and WITH clauses. */
  storage: string;
}

type RelationFamily = Pick<Family, 'rank' | 'kind' | 'where'> & { columns: string };

export type Relation<Row> = Read<Row & StorageRow> & { columns: Column[] };

/** What tables and views share: storage options, columns, and the privileges on those. */
export async function readRelations<Row>(
  catalog: Catalog,
  columnsOf: (relation: string) => Column[],
  family: RelationFamily,
): Promise<Relation<Row>[]> {
  const toastOptions = '(SELECT reloptions FROM pg_class WHERE oid = o.reltoastrelid)';
  const relations = await catalog.read<Row & StorageRow>({
    ...family,
    catalog: 'pg_class',
    schema: 'o.relnamespace',
    owner: 'o.relowner',
    acl: ['relacl', 'r', 'TABLE'],
    columns: `${family.columns}, concat_ws(' ',
      (SELECT 'USING ' || quote_ident(amname) FROM pg_am
       WHERE oid = o.relam AND (amname <> 'heap' OR o.relkind = 'p')),
      'WITH (' || nullif(concat_ws(', ', ${optionList('o.reloptions')},
        ${optionList(toastOptions, 'toast.%I = %L')}), '') || ')') AS storage`,
  });
  return relations.map((relation) => {
    const columns = columnsOf(relation.oid);
    for (const { name, acl } of columns) {
      const on = `TABLE ${relation.name}`;
      if (acl) relation.privileges?.push({ on, column: name, actual: acl, initial: [] });
    }
    return { ...relation, columns };
  });
}

export const defaultsOf = (columns: Column[]): DumpObject[] =>
  columns.flatMap((column) => column.default ?? []);
