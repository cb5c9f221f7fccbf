import { useNavigation } from '@react-navigation/native';
import { useNetworkState } from 'expo-network';
import Cable from 'lucide-react-native/icons/cable';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import { useConnections } from '@/features/connections/store';
import { useLocalServer } from '@/features/server/store';
import { Button, Card, EmptyState, IconButton, Page, Screen } from '@/ui';

import { startServer } from '../server/actions';
import { ConnectionRow } from './ConnectionRow';
import { LocalServerCard } from './LocalServerCard';

export function HomeScreen() {
  const navigation = useNavigation();
  const { connections } = useConnections();
  const stopped = useLocalServer(({ status }) => status === 'stopped');
  // Not isInternetReachable: a server on the same Wi-Fi needs no internet.
  const offline = useNetworkState().isConnected === false;
  const add = () => navigation.navigate('ConnectionForm');
  const start = () => {
    void startServer();
    navigation.navigate('LocalServer');
  };

  const actions = (
    <>
      <IconButton icon={Plus} size={20} label="New connection" onPress={add} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen title="Tuskbench" actions={actions}>
      <Page>
        <LocalServerCard onStart={start} />
        {connections.length > 0 ? (
          <Card title="Connections" icon={Cable} flush>
            {connections.map((connection) => (
              <ConnectionRow key={connection.id} connection={connection} offline={offline} />
            ))}
          </Card>
        ) : (
          <EmptyState
            icon={Cable}
            title="No connections yet"
            hint="Run PostgreSQL on this device, or connect to a server of your own."
          >
            {stopped && (
              <Button label="Start local server" variant="main" icon={Play} onPress={start} />
            )}
            <Button label="Add connection" icon={Plus} onPress={add} />
          </EmptyState>
        )}
      </Page>
    </Screen>
  );
}
