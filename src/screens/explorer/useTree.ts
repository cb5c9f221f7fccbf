import { useState } from 'react';

import {
  childId,
  foldersOf,
  readChildren,
  treeRoots,
  type TreeNode,
} from '@/core/catalog/explorer';
import { errorMessage } from '@/core/error-message';
import { refreshMetadata, useCatalogRevision } from '@/features/completion/store';
import { useCurrentDatabase, useWorkspace, withCatalog } from '@/features/workspace/store';
import { useLoaded } from '@/ui';

export interface TreeRow {
  node: TreeNode;
  depth: number;
  /** Undefined for a leaf. */
  open?: boolean;
  count?: number;
  failure?: string;
}

/** The way down to the tables that most people came for. */
function usualPath(database: string): string[] {
  let id = '';
  return ['Databases', database, 'Schemas', 'public', 'Tables'].map(
    (name) => (id = childId(id, name)),
  );
}

async function readRows(
  isOpen: (id: string) => boolean,
  cache: Map<string, TreeNode[]>,
): Promise<TreeRow[]> {
  const rows: TreeRow[] = [];
  async function visit(nodes: TreeNode[], depth: number) {
    for (const node of nodes) {
      const folders = foldersOf(node);
      const row: TreeRow = {
        node,
        depth,
        open: folders || node.children ? isOpen(node.id) : undefined,
      };
      rows.push(row);
      if (!row.open) continue;
      try {
        const children =
          folders ??
          cache.get(node.id) ??
          (await withCatalog(node.database, (client) => readChildren(client, node)));
        if (!folders) row.count = cache.set(node.id, children) && children.length;
        await visit(children, depth + 1);
      } catch (cause) {
        row.failure = errorMessage(cause);
      }
    }
  }
  await visit(treeRoots, 0);
  return rows;
}

/** The visible rows. A level is read when it is first opened, and again after DDL or a reload. */
export function useTree(inView: boolean) {
  const database = useCurrentDatabase();
  const { connectionId, link } = useWorkspace();
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const [reloads, setReloads] = useState(0);
  const generation = `${connectionId}/${link}/${useCatalogRevision()}/${reloads}`;
  const [cache, setCache] = useState({ generation, levels: new Map<string, TreeNode[]>() });
  if (cache.generation !== generation) setCache({ generation, levels: new Map() });

  const usual = usualPath(database);
  const key = inView ? JSON.stringify([generation, database, toggled]) : null;
  const rows = useLoaded(key, () =>
    readRows((id) => toggled[id] ?? usual.includes(id), cache.levels),
  );
  return {
    rows,
    toggle: ({ node, open }: TreeRow) => setToggled({ ...toggled, [node.id]: !open }),
    reload() {
      setReloads(reloads + 1);
      void refreshMetadata(connectionId, database);
    },
  };
}
