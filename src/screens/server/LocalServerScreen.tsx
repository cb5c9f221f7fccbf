import { useIsFocused, useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';

import { connectionUrl } from '@/core/wire/url';
import { localServer, useLocalServer } from '@/features/server/store';
import { Button, Card, copyText, Page, Screen, Segments, SettingRow, Sheet, Text } from '@/ui';

import { eraseServer, resetAccess } from './actions';
import { DatabasesCard } from './DatabasesCard';
import { LogView } from './LogView';
import { SessionsView } from './SessionsView';
import { StatusCard } from './StatusCard';

const views = [
  { value: 'overview', label: 'Overview' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'log', label: 'Log' },
] as const;

function ConnectionStringSheet({ onClose }: { onClose: () => void }) {
  const url = connectionUrl(localServer.connectOptions('postgres'));
  return (
    <Sheet
      title="Connection string"
      description="For other apps on this device. It holds the superuser's password."
      onClose={onClose}
      footer={
        <Button label="Copy" variant="main" onPress={() => copyText(url)} className="flex-1" />
      }
    >
      <Text selectable className="border border-border bg-page p-2.5">
        {url}
      </Text>
    </Sheet>
  );
}

function Overview() {
  const running = useLocalServer(({ status }) => status === 'running');
  const hasData = useLocalServer(({ dataDirBytes }) => dataDirBytes > 0);
  const [showingUrl, setShowingUrl] = useState(false);
  return (
    <Page>
      <StatusCard />
      {running && <DatabasesCard />}
      <Card title="Access and data" icon={Wrench} flush>
        <SettingRow
          label="Connection string"
          description="For psql and other apps on this device."
          disabled={!running}
          onPress={() => setShowingUrl(true)}
        />
        <SettingRow
          label="Reset access"
          description="A new password. Data is kept."
          disabled={!hasData}
          onPress={resetAccess}
        />
        <SettingRow
          label="Erase the server"
          tone="danger"
          description="Deletes every local database."
          disabled={!hasData}
          onPress={eraseServer}
        />
      </Card>
      <Text size="secondary" tone="dim">
        Uninstalling the app erases these databases. Back up what you want to keep.
      </Text>
      {showingUrl && <ConnectionStringSheet onClose={() => setShowingUrl(false)} />}
    </Page>
  );
}

export function LocalServerScreen() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [view, setView] = useState<(typeof views)[number]['value']>('overview');
  return (
    <Screen title="Local server" onBack={navigation.goBack}>
      <Segments label="Local server" options={views} value={view} onChange={setView} />
      {/* Each view polls the server, so none is mounted while another screen covers it. */}
      {focused && view === 'overview' && <Overview />}
      {focused && view === 'sessions' && <SessionsView />}
      {focused && view === 'log' && <LogView />}
    </Screen>
  );
}
