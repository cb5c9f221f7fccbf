import type { PgClient } from '../wire/pg-client';
import { selectRecords, selectUnlessLocked } from '../wire/select';
import { columnsQuery, type ColumnDescription } from './columns';

export type NodeKind =
  | 'folder'
  | 'database'
  | 'schema'
  | 'table'
  | 'view'
  | 'routine'
  | 'sequence'
  | 'index'
  | 'type'
  | 'trigger'
  | 'extension'
  | 'role';

export interface TreeNode {
  /** Unique in the tree, and the same after a reload. */
  id: string;
  kind: NodeKind;
  name: string;
  detail?: string;
  /** Left out for what belongs to the whole server. */
  database?: string;
  schema?: string;
  oid?: number;
  /** How its children are found; a leaf has none. */
  children?: { kind: NodeKind; query: string };
}

interface Row {
  name: string;
  oid: number;
  schema?: string;
  detail?: string | null;
  partitioned?: boolean;
}

const relations = (where: string) => `
  select relname as name, c.oid::int8, nspname as schema, relkind = 'p' as partitioned,
    case when relispartition then pg_get_expr(relpartbound, c.oid) when relkind = 'p' then 'partitioned' end as detail
  from pg_class c join pg_namespace n on n.oid = relnamespace where ${where} order by relname`;

const routines = (schema: number, kinds: string) => `
  select proname as name, oid::int8, '(' || pg_get_function_identity_arguments(oid) || ')' as detail
  from pg_proc where pronamespace = ${schema} and prokind in (${kinds}) order by 1, 3`;

const schemaFolders = (schema: number): [string, NodeKind, string][] => {
  const ofKind = (kinds: string) =>
    relations(`relnamespace = ${schema} and relkind in (${kinds}) and not relispartition`);
  return [
    ['Tables', 'table', ofKind("'r', 'p'")],
    ['Views', 'view', ofKind("'v'")],
    ['Functions', 'routine', routines(schema, "'f', 'a', 'w'")],
    ['Sequences', 'sequence', ofKind("'S'")],
    [
      'Indexes',
      'index',
      `select c.relname as name, c.oid::int8, 'on ' || t.relname as detail
      from pg_index join pg_class c on c.oid = indexrelid join pg_class t on t.oid = indrelid
      where c.relnamespace = ${schema} order by 1`,
    ],
    ['Materialized views', 'view', ofKind("'m'")],
    ['Foreign tables', 'table', ofKind("'f'")],
    ['Procedures', 'routine', routines(schema, "'p'")],
    [
      'Types',
      'type',
      `select typname as name, t.oid::int8,
        case typtype when 'e' then 'enum' when 'd' then 'domain' when 'c' then 'composite' when 'r' then 'range' end as detail
      from pg_type t left join pg_class c on c.oid = typrelid
      where typnamespace = ${schema} and typname !~ '^_' and typtype <> 'm' and coalesce(relkind, 'c') = 'c' order by 1`,
    ],
    [
      'Triggers',
      'trigger',
      `select tgname as name, g.oid::int8, 'on ' || relname as detail
      from pg_trigger g join pg_class c on c.oid = tgrelid where relnamespace = ${schema} and not tgisinternal order by 1, 3`,
    ],
  ];
};

const SCHEMAS = `select nspname as name, oid::int8 from pg_namespace where nspname !~ '^pg_(toast|temp)'
  order by nspname in ('pg_catalog', 'information_schema'), 1`;
const EXTENSIONS =
  'select extname as name, oid::int8, extversion as detail from pg_extension order by 1';
const ROLES = `select rolname as name, oid::int8,
    case when rolsuper then 'superuser' when rolcanlogin then 'can log in' else 'cannot log in' end as detail
  from pg_roles order by rolname ~ '^pg_', 1`;
const DATABASES =
  'select datname as name, oid::int8 from pg_database where datallowconn and not datistemplate order by 1';

export const listDatabases = async (client: PgClient): Promise<string[]> =>
  (await selectRecords<Row>(client, DATABASES)).map(({ name }) => name);

export const childId = (parentId: string, name: string): string =>
  `${parentId}/${JSON.stringify(name)}`;

const folder = (
  parent: Partial<TreeNode>,
  [name, kind, query]: [string, NodeKind, string],
): TreeNode => ({
  id: childId(parent.id ?? '', name),
  kind: 'folder',
  name,
  database: parent.database,
  children: { kind, query },
});

export const treeRoots = [
  folder({}, ['Databases', 'database', DATABASES]),
  folder({}, ['Roles', 'role', ROLES]),
];

/** The children that need no query. */
export function foldersOf(node: TreeNode): TreeNode[] | undefined {
  if (node.kind === 'schema')
    return schemaFolders(node.oid ?? 0).map((entry) => folder(node, entry));
  if (node.kind !== 'database') return undefined;
  return [
    folder(node, ['Schemas', 'schema', SCHEMAS]),
    folder(node, ['Extensions', 'extension', EXTENSIONS]),
  ];
}

export async function readChildren(client: PgClient, parent: TreeNode): Promise<TreeNode[]> {
  if (!parent.children) return [];
  const { kind, query } = parent.children;
  return (await selectUnlessLocked<Row>(client, query)).map(
    ({ name, oid, schema, detail, partitioned }) => ({
      id: childId(parent.id, kind === 'database' || kind === 'schema' ? name : String(oid)),
      kind,
      name,
      oid,
      schema,
      detail: detail ?? undefined,
      database: kind === 'database' ? name : parent.database,
      children: partitioned
        ? {
            kind,
            query: relations(
              `c.oid in (select inhrelid from pg_inherits where inhparent = ${oid})`,
            ),
          }
        : undefined,
    }),
  );
}

export const readColumns = (client: PgClient, table: number) =>
  selectUnlessLocked<ColumnDescription>(client, columnsQuery(table));

export const readIndexes = (client: PgClient, table: number) =>
  selectUnlessLocked<{ name: string; definition: string }>(
    client,
    `select relname as name, pg_get_indexdef(indexrelid, 0, true) as definition
     from pg_index join pg_class c on c.oid = indexrelid where indrelid = ${table} order by 1`,
  );
