import Rows3 from 'lucide-react-native/icons/rows-3';

import { readColumns, readIndexes, type TreeNode } from '@/core/catalog/explorer';
import { qualifiedName } from '@/core/sql/quoting';
import { runInTab } from '@/features/editor/runs';
import { activeTab, withCatalog } from '@/features/workspace/store';
import { Await, Badge, Button, Caption, ListRow, Sheet, Text, useLoaded } from '@/ui';

import { useOpenInEditor } from '../workspace/useOpenInEditor';

export function RelationSheet({ node, onClose }: { node: TreeNode; onClose: () => void }) {
  const { database, name, schema = '', oid = 0 } = node;
  const openInEditor = useOpenInEditor();
  const details = useLoaded(node.id, () =>
    withCatalog(database, async (client) => ({
      columns: await readColumns(client, oid),
      indexes: await readIndexes(client, oid),
    })),
  );
  function preview() {
    onClose();
    openInEditor({
      database,
      title: name,
      sql: `SELECT *\nFROM ${qualifiedName(schema, name)}\nLIMIT 100;`,
    });
    const tab = activeTab();
    if (tab) void runInTab(tab, tab.sql);
  }

  return (
    <Sheet
      title={qualifiedName(schema, name)}
      body="flush"
      onClose={onClose}
      footer={
        <Button
          label="Preview 100 rows"
          variant="main"
          icon={Rows3}
          onPress={preview}
          className="flex-1"
        />
      }
    >
      <Await loaded={details} what="its columns">
        {({ columns, indexes }) => (
          <>
            <Caption className="px-4 py-2">Columns</Caption>
            {columns.map((column) => (
              <ListRow
                key={column.Column}
                title={column.Column}
                detail={column.Default ? `default: ${column.Default}` : undefined}
                badges={
                  <>
                    <Badge label={column.Type} tone="accent" />
                    <Badge label={column.Nullable} />
                  </>
                }
              />
            ))}
            <Caption className="px-4 pb-2 pt-4">Indexes</Caption>
            {indexes.map((index) => (
              <ListRow
                key={index.name}
                title={index.name}
                detail={index.definition.replace(/^CREATE (UNIQUE )?INDEX .* USING /, '$1')}
              />
            ))}
            {indexes.length === 0 && (
              <Text tone="dim" className="px-4 pb-3">
                None
              </Text>
            )}
          </>
        )}
      </Await>
    </Sheet>
  );
}
