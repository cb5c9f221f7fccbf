import type { Catalog } from './catalog';
import { columnSettings, type Column } from './columns';
import { keyOf, lines, words, type DumpObject } from './dump-object';
import { defaultsOf, readRelations, type Relation } from './relations';

type View = Relation<{ query: string; rule: string }>;

const create = (view: View, verb: string, query: string) =>
  `${words(verb, view.kind, view.name, view.storage)} AS\n${query}`;

const settings = (view: View) =>
  view.columns.map((column) => columnSettings(view.name, column, []));

/** When a view's query needs the view itself, a placeholder with its columns is made first. */
function plainView(view: View): DumpObject[] {
  const query: DumpObject = {
    key: keyOf('pg_rewrite', view.rule),
    rank: 'alteration',
    kind: view.kind,
    name: view.name,
    schema: view.schema,
    sql: `${create(view, 'CREATE OR REPLACE', view.query)};`,
    needs: [view.key],
    partOf: view.key,
  };
  const nulls = view.columns.map(
    ({ type, collate, name }) => `NULL::${type}${collate ?? ''} AS ${name}`,
  );
  const sql = () =>
    query.partOf
      ? create(view, 'CREATE', view.query)
      : create({ ...view, storage: '' }, 'CREATE', ` SELECT ${nulls.join(', ')}`);
  return [
    { ...view, sql: () => lines(`${sql()};`, ...settings(view)) },
    query,
    ...defaultsOf(view.columns),
  ];
}

const materializedView = (view: View): DumpObject => ({
  ...view,
  sql: lines(create(view, 'CREATE', view.query), '  WITH NO DATA;', ...settings(view)),
});

export async function readViews(
  catalog: Catalog,
  columnsOf: (relation: string) => Column[],
): Promise<DumpObject[]> {
  const views: View[] = await readRelations(catalog, columnsOf, {
    rank: 'view',
    kind: `CASE o.relkind WHEN 'v' THEN 'VIEW' ELSE 'MATERIALIZED VIEW' END`,
    where: `o.relkind IN ('v', 'm')`,
    columns: `rtrim(pg_get_viewdef(o.oid), ';') AS query, CASE o.relkind WHEN 'm' THEN o.relispopulated END AS "isPopulated",
      (SELECT oid FROM pg_rewrite WHERE ev_class = o.oid AND rulename = '_RETURN') AS rule`,
  });
  return views.flatMap((view) => (view.kind === 'VIEW' ? plainView(view) : materializedView(view)));
}
