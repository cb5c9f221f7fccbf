/** The file's sections and, within each, the order of objects that do not depend on each other. */
export const SECTIONS = {
  Schema: [
    'schema',
    'extension',
    'support',
    'type',
    'routine',
    'operator',
    'sequence',
    'table',
    'view',
    'alteration',
  ],
  Data: ['rows', 'position'],
  'Constraints and indexes': ['constraint', 'index', 'foreignKey', 'behaviour'],
  'Event triggers': ['eventTrigger'],
} as const;

export type Rank = (typeof SECTIONS)[keyof typeof SECTIONS][number];

export interface Privileges {
  /** What follows ON in a GRANT. */
  on: string;
  column?: string;
  /** Goes before each GRANT and REVOKE. */
  prefix?: string;
  /** Entries as aclitem text: those in force, and those of a new object. */
  actual: string[];
  initial: string[];
}

export interface DumpObject {
  /** The catalog and the OID, as pg_depend knows the object. */
  key: string;
  rank: Rank;
  /** The words that name it in ALTER and COMMENT: "TABLE" and "public.t". */
  kind: string;
  name: string;
  /** Null for what belongs to the whole database. */
  schema: string | null;
  /** Creates it. A function is called late, once it is known which parts stand apart. */
  sql: string | (() => string);
  /** Keys of what must exist first. pg_depend supplies most. */
  needs: string[];
  owner?: string | null;
  /** For what is made with its owner, or takes the owner of its table. */
  ownerIsImplied?: boolean;
  comment?: string | null;
  privileges?: Privileges[];
  /** Roles that `sql` names. */
  roles?: string[];
  /** The object inside whose CREATE this is written. Cleared when that would close a cycle. */
  partOf?: string;
  /** Creates a placeholder, for functions that the object needs and that need it. */
  declaration?: string;
  /** A COPY TO whose output follows `sql`, and the line that ends that output. */
  stream?: { query: string; end: string; estimatedBytes: number };
  /** For a materialized view: whether it holds rows. */
  isPopulated?: boolean;
}

export const keyOf = (catalog: string, oid: string): string => `${catalog}:${oid}`;

type Piece = string | false | null | undefined;

export const joinPresent = (separator: string, pieces: Piece[]): string =>
  pieces.filter(Boolean).join(separator);
export const words = (...pieces: Piece[]): string => joinPresent(' ', pieces);
export const lines = (...pieces: Piece[]): string => joinPresent('\n', pieces);

/** A list in parentheses, an item a line. */
export const itemList = (items: Piece[]): string =>
  items.some(Boolean) ? `(\n    ${joinPresent(',\n    ', items)}\n)` : '()';

export function groupBy<Item>(items: Item[], keyOfItem: (item: Item) => string | undefined) {
  const groups = new Map<string | undefined, Item[]>();
  for (const item of items) {
    const key = keyOfItem(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return (key: string): Item[] => groups.get(key) ?? [];
}
