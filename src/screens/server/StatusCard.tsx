import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Server from 'lucide-react-native/icons/server';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import type { LocalServerState } from '@/core/server/local-server';
import { localServer, useLocalServer } from '@/features/server/store';
import { Badge, Button, Card, Fact, formatBytes, Notice, Progress, Text, useLoaded } from '@/ui';

import {
  enterPassword,
  resetAccess,
  restartServer,
  startServer,
  statusTones,
  stopServer,
} from './actions';

function Trouble({ lastError, problem, dataDirBytes }: LocalServerState) {
  const log = useLoaded(lastError, () => localServer.logTail()).value?.trim();
  return (
    <Notice tone="danger" title={lastError ?? ''}>
      {problem === 'login' && <Button label="Enter the password" onPress={enterPassword} />}
      {problem === 'login' && <Button label="Reset access" onPress={resetAccess} />}
      {problem === 'settings' && (
        <Button
          label="Start without ALTER SYSTEM settings"
          onPress={() => startServer({ kind: 'drop-settings' })}
        />
      )}
      {problem === 'space' && dataDirBytes > 0 && (
        <Button
          label="Use reserve space to drop a database"
          onPress={() => startServer({ kind: 'use-reserve' })}
        />
      )}
      {log ? (
        <Text size="label" tone="dim" selectable>
          {log.split('\n').slice(-6).join('\n')}
        </Text>
      ) : null}
    </Notice>
  );
}

export function StatusCard() {
  const state = useLocalServer();
  const { status, version, port, startedAt, dataDirBytes, freeBytes, step, problem } = state;
  useLoaded(status, () => localServer.measure(), 5000);
  const running = status === 'running';
  const canStop = status === 'starting' || running || problem === 'slow' || problem === 'login';

  return (
    <Card title="Status" icon={Server} action={<Badge label={status} tone={statusTones[status]} />}>
      {status === 'error' && <Trouble {...state} />}
      {step !== null && <Progress status={step} />}
      <Fact label="Version" value={`PostgreSQL ${version ?? 18}`} />
      <Fact label="Port" value={String(port)} />
      {running && startedAt !== null && (
        <Fact label="Uptime" value={formatDistanceToNowStrict(startedAt)} />
      )}
      <Fact
        label="Data directory"
        value={dataDirBytes > 0 || running ? formatBytes(dataDirBytes) : 'made at the first start'}
      />
      {freeBytes !== null && <Fact label="Free space" value={formatBytes(freeBytes)} />}
      <View className="flex-row gap-2">
        {running ? (
          <Button label="Restart" icon={RotateCw} onPress={restartServer} className="flex-1" />
        ) : (
          <Button
            label="Start"
            variant="main"
            icon={Play}
            busy={status === 'starting'}
            disabled={status === 'stopping'}
            onPress={startServer}
            className="flex-1"
          />
        )}
        <Button
          label="Stop"
          icon={Square}
          disabled={!canStop}
          busy={status === 'stopping'}
          onPress={stopServer}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
