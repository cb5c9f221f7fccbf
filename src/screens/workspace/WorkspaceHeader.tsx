import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Database from 'lucide-react-native/icons/database';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { listDatabases } from '@/core/catalog/explorer';
import type { SessionTarget } from '@/core/run/tab-session';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { connectionName } from '@/features/connections/store';
import { sessionOf } from '@/features/editor/runs';
import {
  activeTab,
  reconnect,
  useActiveTab,
  useCurrentDatabase,
  useWorkspace,
  withCatalog,
} from '@/features/workspace/store';
import {
  Badge,
  Button,
  Icon,
  IconButton,
  Notice,
  reportFailure,
  showMenu,
  Tappable,
  Text,
} from '@/ui';

const tones = {
  connected: 'success',
  connecting: 'warning',
  lost: 'danger',
  disconnected: 'dim',
} as const;

async function chooseDatabase(): Promise<void> {
  const tab = activeTab();
  if (!tab) return;
  const moveTo = async (target: SessionTarget) => {
    if (sessionOf(tab).busy) throw new Error('A statement is still running in it.');
    await sessionOf(tab).moveTo(target);
  };
  const item = (label: string, target: SessionTarget) => ({
    label,
    onPress: () => moveTo(target).catch(reportFailure('The tab stays where it was')),
  });
  const names = await withCatalog(undefined, listDatabases);
  showMenu({
    title: 'Database',
    description: `For "${tab.title}" only. Other tabs keep theirs.`,
    items: [
      ...names.map((database) => ({
        ...item(database, { database, role: tab.role }),
        icon: Database,
        selected: database === tab.database,
      })),
      ...(tab.role
        ? [{ ...item(`Stop acting as ${tab.role}`, { database: tab.database }), icon: UserRound }]
        : []),
    ],
  });
}

export function WorkspaceHeader() {
  const navigation = useNavigation();
  const { connectionId, link, failure, encrypted } = useWorkspace();
  const database = useCurrentDatabase();
  const role = useActiveTab((tab) => tab?.role);
  const isLocal = connectionId === LOCAL_CONNECTION_ID;
  const name = connectionName(connectionId);
  const openMenu = () =>
    showMenu({
      title: name,
      items: [
        { label: 'Back up', icon: DatabaseBackup, onPress: () => navigation.navigate('Backup') },
        { label: 'Restore', icon: ArchiveRestore, onPress: () => navigation.navigate('Restore') },
        {
          label: 'Local server',
          icon: Server,
          onPress: () => navigation.navigate('LocalServer', undefined, { pop: true }),
        },
        { label: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
      ],
    });

  return (
    <View>
      <View className="min-h-[50px] flex-row items-center gap-1 border-b border-border px-1">
        <IconButton icon={ArrowLeft} size={20} label="Back" onPress={navigation.goBack} />
        <Tappable
          aria-label={`${name}, database ${database}. Change database`}
          onPress={() => chooseDatabase().catch(reportFailure('Could not list the databases'))}
          className="min-h-11 min-w-0 flex-1 justify-center px-1"
        >
          <View className="flex-row items-center gap-1">
            <Text size="heading" weight="bold" numberOfLines={1} className="shrink">
              {database}
            </Text>
            <Icon icon={ChevronDown} size={14} tone="dim" />
          </View>
          <Text size="secondary" tone="dim" numberOfLines={1}>
            {role ? `${name} · as ${role}` : name}
          </Text>
        </Tappable>
        <View className="items-end gap-0.5">
          <Badge label={link} tone={tones[link]} />
          {!isLocal && !encrypted && <Badge label="unencrypted" tone="warning" />}
        </View>
        <IconButton icon={EllipsisVertical} label="Workspace menu" onPress={openMenu} />
      </View>
      {(link === 'lost' || link === 'disconnected') && (
        <Notice
          banner
          tone={link === 'lost' ? 'danger' : 'dim'}
          title={link === 'lost' ? 'Connection lost' : 'The local server is stopped'}
          detail={failure ?? undefined}
          action={<Button small label={link === 'lost' ? 'Retry' : 'Start'} onPress={reconnect} />}
        />
      )}
    </View>
  );
}
