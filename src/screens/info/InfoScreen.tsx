import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { readServerInfo, type InfoRow } from '@/core/catalog/server-info';
import { useCurrentDatabase, useWorkspace, withCatalog } from '@/features/workspace/store';
import { Await, Card, Fact, IconButton, Page, useLoaded } from '@/ui';

const factOf = ({ label, value }: InfoRow) => (
  <Fact
    key={label}
    label={label}
    value={value ?? 'not permitted'}
    tone={value === null ? 'dim' : undefined}
  />
);

export function InfoScreen() {
  const database = useCurrentDatabase();
  const link = useWorkspace((workspace) => workspace.link);
  const info = useLoaded(useIsFocused() ? `${link}/${database}` : null, () =>
    withCatalog(database, readServerInfo),
  );
  return (
    <Await loaded={info} what="the server's details">
      {({ facts, settings }) => (
        <Page>
          <Card
            title="Server"
            icon={Server}
            action={<IconButton icon={RefreshCw} size={16} label="Refresh" onPress={info.reload} />}
          >
            {facts.map(factOf)}
          </Card>
          <Card title="Key settings" icon={SlidersHorizontal}>
            {settings.map(factOf)}
          </Card>
        </Page>
      )}
    </Await>
  );
}
