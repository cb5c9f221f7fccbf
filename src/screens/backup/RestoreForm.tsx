import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { connectionName } from '@/features/connections/store';
import { useWorkspace } from '@/features/workspace/store';
import { Await, Card, Field, SettingRow, showMenu, SwitchRow } from '@/ui';

import type { RestoreFormState } from './useRestoreForm';

const NEW_DATABASE = 'New database';

export function RestoreForm({ form }: { form: RestoreFormState }) {
  const { connectionId, existing, change } = form;
  const workspaceId = useWorkspace((workspace) => workspace.connectionId);

  const chooseServer = () =>
    showMenu({
      title: 'Server',
      description: 'To restore to another server, connect to it first.',
      items: [...new Set([LOCAL_CONNECTION_ID, workspaceId])].map((id) => ({
        label: connectionName(id),
        selected: id === connectionId,
        onPress: () => change({ connectionId: id, existing: null }),
      })),
    });

  const chooseDatabase = (names: string[]) =>
    showMenu({
      title: 'Database',
      items: [null, ...names].map((name) => ({
        label: name ?? NEW_DATABASE,
        icon: name === null ? Plus : Database,
        selected: name === existing,
        onPress: () => change({ existing: name }),
      })),
    });

  return (
    <>
      <Card title="Target" icon={Database} flush>
        <SettingRow label="Server" value={connectionName(connectionId)} onPress={chooseServer} />
        <Await loaded={form.databases} what="the databases">
          {(names) => (
            <>
              <SettingRow
                label="Database"
                value={existing ?? NEW_DATABASE}
                onPress={() => chooseDatabase(names)}
              />
              {existing === null && (
                <Field
                  className="px-3 pb-3"
                  label="Name of the new database"
                  value={form.newName}
                  error={form.nameFault}
                  onChangeText={(typedName) => change({ typedName })}
                />
              )}
            </>
          )}
        </Await>
      </Card>
      <Card title="Options" icon={SlidersHorizontal} flush>
        <SwitchRow
          label="Stop on first error"
          description={
            form.stopOnError
              ? 'An error or Cancel leaves the target as it was.'
              : 'Errors are gathered in a report, and the rest is kept.'
          }
          value={form.stopOnError}
          onChange={(stopOnError) => change({ stopOnError })}
        />
        <SwitchRow
          label="Keep owners and privileges"
          description="Off, everything belongs to you."
          value={form.keepOwnership}
          onChange={(keepOwnership) => change({ keepOwnership })}
        />
      </Card>
    </>
  );
}
