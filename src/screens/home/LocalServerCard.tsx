import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Server from 'lucide-react-native/icons/server';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { View } from 'react-native';

import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { useLocalServer } from '@/features/server/store';
import { Badge, Button, Icon, Progress, reportFailure, Tappable, Text, useTheme } from '@/ui';

import { statusTones } from '../server/actions';
import { useEnterWorkspace } from '../workspace/useEnterWorkspace';

export function LocalServerCard({ onStart }: { onStart: () => void }) {
  const navigation = useNavigation();
  const enterWorkspace = useEnterWorkspace();
  const { colors } = useTheme();
  const { status, port, version, step, lastError } = useLocalServer();
  const manage = () => navigation.navigate('LocalServer');
  const open = () =>
    enterWorkspace(LOCAL_CONNECTION_ID).catch((cause) =>
      useLocalServer.getState().status === 'error'
        ? manage()
        : reportFailure('Could not open the local server')(cause),
    );
  const running = status === 'running';

  return (
    <View
      className="border border-l-[3px] border-border bg-card"
      style={{ borderLeftColor: colors[statusTones[status]] }}
    >
      <Tappable aria-label={`Local server, ${status}`} onPress={open} className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <Icon icon={Server} size={20} tone="accent" />
          <Text size="heading" weight="bold" className="flex-1">
            Local server
          </Text>
          <Badge label={status} tone={statusTones[status]} />
        </View>
        <Text tone={lastError ? 'danger' : 'dim'} numberOfLines={3}>
          {lastError ??
            (running
              ? `PostgreSQL ${version} on 127.0.0.1:${port}`
              : 'PostgreSQL 18, on this device')}
        </Text>
        {step !== null && <Progress status={step} />}
      </Tappable>
      <View className="flex-row gap-2 border-t border-border px-3 py-1">
        {running ? (
          <Button
            label="Open"
            variant="main"
            icon={SquareTerminal}
            onPress={open}
            className="flex-1"
          />
        ) : (
          <Button
            label="Start"
            variant="main"
            icon={Play}
            busy={status === 'starting'}
            onPress={onStart}
            className="flex-1"
          />
        )}
        <Button label="Manage" icon={SlidersHorizontal} onPress={manage} className="flex-1" />
      </View>
    </View>
  );
}
