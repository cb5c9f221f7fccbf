import { FIRST_USER_OID, type Catalog } from './catalog';
import { groupBy, SECTIONS, type DumpObject } from './dump-object';

export type Graph = Map<string, DumpObject>;

const PUBLIC_SCHEMA_OID = 2200;

/** Adds pg_depend's edges to each object's `needs`, and drops those to what is never written. */
export async function linkDependencies(catalog: Catalog, objects: DumpObject[]): Promise<Graph> {
  const graph: Graph = new Map(objects.map((object) => [object.key, object]));
  // A sequence comes before the table that owns it; OWNED BY is an object of its own.
  const edges = await catalog.select<{ from: string; to: string; isMadeWith: boolean }>(`
    SELECT DISTINCT classid::regclass || ':' || objid AS from,
      refclassid::regclass || ':' || refobjid AS to,
      deptype IN ('i', 'e') AND objsubid = 0 AS "isMadeWith"
    FROM pg_depend
    WHERE objid >= ${FIRST_USER_OID} AND (refobjid >= ${FIRST_USER_OID} OR refobjid = ${PUBLIC_SCHEMA_OID})
      AND NOT (deptype = 'a' AND classid = refclassid AND objid IN (SELECT seqrelid FROM pg_sequence))
    ORDER BY 1, 2`);
  for (const edge of edges) {
    // Under quote_all_identifiers the catalogs' own names are quoted too.
    edge.from = edge.from.replaceAll('"', '');
    edge.to = edge.to.replaceAll('"', '');
  }

  // An array type stands for its element, a row type for its table, a member for its extension.
  const makers = new Map(edges.flatMap((edge) => (edge.isMadeWith ? [[edge.from, edge.to]] : [])));
  const resolve = (key: string | undefined): DumpObject | undefined =>
    key === undefined ? undefined : (graph.get(key) ?? resolve(makers.get(key)));

  for (const { from, to } of edges) {
    const object = resolve(from);
    // What an extension's members need, its script sees to.
    if (object && (object.rank !== 'extension' || object.key === from)) object.needs.push(to);
  }
  for (const object of objects) {
    const keys = new Set(object.needs.flatMap((key) => resolve(key)?.key ?? []));
    keys.delete(object.key);
    object.needs = [...keys];
  }
  return graph;
}

/** Whether anything that `start` needs, however indirectly, passes the test. */
export function reaches(graph: Graph, start: string[], test: (found: DumpObject) => boolean) {
  const seen = new Set(start);
  for (const key of seen) {
    const object = graph.get(key);
    if (!object) continue;
    if (test(object)) return true;
    for (const need of object.needs) seen.add(need);
  }
  return false;
}

/** Puts a placeholder between a type and the functions that it needs and that take or return it. */
function declareEarly(graph: Graph, type: DumpObject, sql: string): void {
  const { rank, kind, name, schema } = type;
  const key = `declaration:${type.key}`;
  const needs = type.needs.filter((need) => graph.get(need)?.rank === 'schema');
  for (const routine of type.needs.flatMap((need) => graph.get(need) ?? [])) {
    if (!routine.needs.includes(type.key)) continue;
    routine.needs = routine.needs.map((need) => (need === type.key ? key : need));
    graph.set(key, { key, rank, kind, name, schema, sql, needs });
  }
}

/** Makes each object need what its parts need, except for parts that lead back to it: those stand apart. */
function breakCycles(graph: Graph): void {
  for (const object of [...graph.values()]) {
    if (object.declaration) declareEarly(graph, object, object.declaration);
  }
  const parts = [...graph.values()].flatMap((part) => {
    const whole = graph.get(part.partOf ?? '');
    return whole ? { part, whole, needs: part.needs.filter((key) => key !== whole.key) } : [];
  });
  for (const { whole, needs } of parts) whole.needs.push(...needs);
  const cyclic = parts.filter(({ whole, needs }) =>
    reaches(graph, needs, (found) => found === whole),
  );
  for (const { part, whole, needs } of cyclic) {
    part.partOf = undefined;
    for (const key of needs) whole.needs.splice(whole.needs.lastIndexOf(key), 1);
  }
}

const byName = (a: DumpObject, b: DumpObject) => Number(a.name > b.name) - Number(a.name < b.name);

/** Sorts by rank and name, moving what an object needs ahead of it. */
export function sortIntoSections(graph: Graph): Map<string, DumpObject[]> {
  breakCycles(graph);
  const ofRank = groupBy([...graph.values()].sort(byName), ({ rank }) => rank);
  const entered = new Set<DumpObject>();
  const placed = new Set<DumpObject>();
  const place = (object: DumpObject | undefined, section: DumpObject[]) => {
    if (!object || placed.has(object)) return;
    if (entered.has(object)) {
      throw new Error(
        `${object.kind} ${object.name} depends on itself through other objects, so no order of statements can make it again.`,
      );
    }
    entered.add(object);
    for (const key of object.needs) place(graph.get(key), section);
    placed.add(object);
    section.push(object);
  };
  return new Map(
    Object.entries(SECTIONS).map(([title, ranks]) => {
      const section: DumpObject[] = [];
      for (const object of ranks.flatMap(ofRank)) place(object, section);
      return [title, section];
    }),
  );
}
