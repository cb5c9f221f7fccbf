import Blocks from 'lucide-react-native/icons/blocks';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { listDatabaseSizes } from '@/core/server/databases';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { useCatalogRevision } from '@/features/completion/store';
import { localServer } from '@/features/server/store';
import {
  Await,
  Button,
  Card,
  EmptyState,
  formatBytes,
  IconButton,
  ListRow,
  reportFailure,
  showMenu,
  useLoaded,
} from '@/ui';

import { useEnterWorkspace } from '../workspace/useEnterWorkspace';
import {
  askToCopy,
  askToCreate,
  askToCreateSample,
  askToDrop,
  askToRename,
} from './database-dialogs';
import { ExtensionsSheet } from './ExtensionsSheet';

export function DatabasesCard() {
  const enterWorkspace = useEnterWorkspace();
  const databases = useLoaded(String(useCatalogRevision()), () =>
    localServer.asOwner(listDatabaseSizes),
  );
  const [extending, setExtending] = useState<string | null>(null);
  const open = (name: string) =>
    enterWorkspace(LOCAL_CONNECTION_ID, name).catch(reportFailure(`Could not open ${name}`));
  const offerActions = (name: string) =>
    showMenu({
      title: name,
      items: [
        { label: 'Open', icon: SquareTerminal, onPress: () => open(name) },
        { label: 'Extensions', icon: Blocks, onPress: () => setExtending(name) },
        { label: 'Make a copy', icon: Copy, onPress: () => askToCopy(name) },
        { label: 'Rename', icon: Pencil, onPress: () => askToRename(name) },
        { label: 'Drop database', icon: Trash, destructive: true, onPress: () => askToDrop(name) },
      ],
    });

  return (
    <Card title="Databases" icon={Database} flush>
      {/* Above the list, so that they do not move under a finger when it arrives. */}
      <View className="flex-row flex-wrap gap-x-2 border-b border-border/60 px-3 py-1">
        <Button
          label="Create database"
          variant="main"
          icon={Plus}
          onPress={askToCreate}
          className="grow"
        />
        <Button label="Sample shop" icon={Store} onPress={askToCreateSample} className="grow" />
      </View>
      <Await loaded={databases} what="the databases">
        {(list) =>
          list.length === 0 ? (
            <EmptyState icon={Database} title="No databases" hint="Create one to start working." />
          ) : (
            list.map(({ name, bytes }) => (
              <ListRow
                key={name}
                title={name}
                detail={formatBytes(bytes ?? 0)}
                onPress={() => open(name)}
                onLongPress={() => offerActions(name)}
                trailing={
                  <IconButton
                    icon={EllipsisVertical}
                    label={`Actions for ${name}`}
                    onPress={() => offerActions(name)}
                  />
                }
              />
            ))
          )
        }
      </Await>
      {extending !== null && (
        <ExtensionsSheet database={extending} onClose={() => setExtending(null)} />
      )}
    </Card>
  );
}
