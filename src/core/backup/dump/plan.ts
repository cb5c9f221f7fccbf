import { quoteIdentifier, quoteLiteral } from '../../sql/quoting';
import { readBehaviour } from './behaviour';
import type { Catalog } from './catalog';
import { readColumns } from './columns';
import { readContents, readLargeObjects } from './contents';
import { linkDependencies, reaches, sortIntoSections, type Graph } from './dependencies';
import { groupBy, lines, type DumpObject } from './dump-object';
import { readIndexes } from './indexes';
import { readLinks } from './links';
import { readOmissions } from './omissions';
import { readOperators } from './operators';
import { privilegeChanges, readChangedPrivileges, readDefaultPrivileges } from './privileges';
import { readRoutines } from './routines';
import { readExtensions, readSchemas } from './schemas';
import { readSequences } from './sequences';
import { readTables } from './tables';
import { readTextHandling } from './text-handling';
import { readTypes } from './types';
import { readViews } from './views';

export interface Scope {
  /** Null for the whole database. */
  schemas: string[] | null;
  includeData: boolean;
}

/** Text for the file, or a COPY whose output goes there. */
export type Step = string | (NonNullable<DumpObject['stream']> & { name: string });

export interface Plan {
  steps: Step[];
  roles: string[];
  omissions: string[];
}

export const isInScope = ({ schemas }: Scope, schema: string | null): boolean =>
  schemas === null || (schema !== null && schemas.includes(schema));

async function readObjects(catalog: Catalog, scope: Scope): Promise<DumpObject[]> {
  const columnsOf = await readColumns(catalog);
  const families = await Promise.all([
    ...[
      readSchemas,
      readExtensions,
      readTextHandling,
      readTypes,
      readRoutines,
      readOperators,
      readLinks,
      readSequences,
      readIndexes,
      readBehaviour,
      readChangedPrivileges,
      readDefaultPrivileges,
    ].map((read) => read(catalog)),
    readTables(catalog, columnsOf),
    readViews(catalog, columnsOf),
  ]);
  if (!scope.includeData) return families.flat();
  return [
    ...families.flat(),
    ...(await readContents(catalog, columnsOf, (name) => isInScope(scope, name))),
    ...(await readLargeObjects(catalog)),
  ];
}

const describe = ({ kind, name }: DumpObject) => `${kind.toLowerCase()} ${name}`;

/** Keeps the chosen schemas and the extensions, servers and the like that they need. Names what else they need. */
function narrow(graph: Graph, scope: Scope): string[] {
  const kept = new Set([...graph.values()].filter(({ schema }) => isInScope(scope, schema)));
  const omissions = new Set<string>();
  for (const object of kept) {
    for (const need of object.needs.flatMap((key) => graph.get(key) ?? [])) {
      if (kept.has(need)) continue;
      if (need.schema === null || need.rank === 'extension' || need.rank === 'schema')
        kept.add(need);
      else omissions.add(`The ${describe(need)}, which the chosen schemas need`);
    }
  }
  for (const object of [...graph.values()]) {
    if (kept.has(object)) continue;
    graph.delete(object.key);
    if (object.schema === null)
      omissions.add(`Each ${object.kind.toLowerCase()} that is in no schema`);
  }
  return [...omissions];
}

const commentOn = ({ kind, name, comment }: DumpObject) =>
  typeof comment === 'string' && `COMMENT ON ${kind} ${name} IS ${quoteLiteral(comment)};`;

function stepsOf(object: DumpObject, parts: DumpObject[]): Step[] {
  if (object.partOf) return [];
  const { kind, name, sql, stream, owner } = object;
  const create = typeof sql === 'string' ? sql : sql();
  const finish = lines(
    owner && !object.ownerIsImplied && `ALTER ${kind} ${name} OWNER TO ${quoteIdentifier(owner)};`,
    ...[object, ...parts].map(commentOn),
  );
  if (stream) return [`\n${create}\n`, { ...stream, name }, finish && `${finish}\n`];
  return create || finish ? [`\n${lines(create, finish)}\n`] : [];
}

const section = (title: string, steps: Step[]): Step[] =>
  steps.length > 0 ? [`\n--\n-- ${title}\n--\n`, ...steps] : [];

const block = (statements: string[]): Step[] =>
  statements.length > 0 ? [`\n${statements.join('\n')}\n`] : [];

/** Reads the catalogs and lays out everything that follows the file's header. */
export async function planBackup(catalog: Catalog, scope: Scope): Promise<Plan> {
  const graph = await linkDependencies(catalog, await readObjects(catalog, scope));
  const omissions = [
    ...(await readOmissions(catalog, (schema) => schema === null || isInScope(scope, schema))),
    ...narrow(graph, scope),
  ];
  const sections = sortIntoSections(graph);
  const objects = [...sections.values()].flat();
  const partsOf = groupBy(objects, ({ partOf }) => partOf);
  const write = (title: string) =>
    section(
      title,
      sections.get(title)?.flatMap((object) => stepsOf(object, partsOf(object.key))) ?? [],
    );

  const changes = objects.flatMap(({ privileges = [], owner }) =>
    privileges.map((each) => privilegeChanges(each, owner)),
  );
  const refreshes: string[] = [];
  for (const view of objects.filter(({ isPopulated }) => scope.includeData && isPopulated)) {
    if (reaches(graph, view.needs, ({ isPopulated }) => isPopulated === false)) {
      omissions.push(`The rows of ${describe(view)}, which reads a view that has none`);
    } else refreshes.push(`REFRESH MATERIALIZED VIEW ${view.name};`);
  }
  // In the server's order, which a restore then keeps.
  const serverRoles = await catalog.select<{ name: string }>(
    `SELECT rolname AS name FROM pg_roles WHERE rolname !~ '^pg_'`,
  );
  const roles = new Set([
    ...objects.flatMap((object) => [
      object.ownerIsImplied ? '' : object.owner,
      ...(object.roles ?? []),
    ]),
    ...changes.flatMap((change) => change.roles),
  ]);

  return {
    steps: [
      ...['Schema', 'Data', 'Constraints and indexes'].flatMap(write),
      ...section('Privileges', block(changes.flatMap(({ statements }) => statements))),
      // A refresh runs with the privileges of the view's owner.
      ...section('Materialized views', block(refreshes)),
      // Last, so that the restore itself sets none off.
      ...write('Event triggers'),
    ],
    roles: serverRoles.map(({ name }) => name).filter((name) => roles.has(name)),
    omissions,
  };
}
