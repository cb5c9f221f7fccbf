import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';

import { Card, Notice, Page, Screen, SettingRow, Sheet, Text } from '@/ui';

import licences from '../../../assets/licences.json';
import { version } from '../../../package.json';

const privacyFacts = [
  'There is no account, advertising, analytics or crash reporting.',
  'The app connects straight to the servers that you choose, and to nothing else.',
  'Connections, tabs, history, favorites and local databases stay on this device, and out of its cloud backup.',
  "Saved passwords are encrypted with AES-256-GCM, under a key that the device's keystore protects.",
];

export function AboutScreen() {
  const navigation = useNavigation();
  const [reading, setReading] = useState<(typeof licences)[number] | null>(null);
  return (
    <Screen title="About" subtitle={`Tuskbench ${version}`} onBack={navigation.goBack}>
      <Page>
        <Card title="Privacy" icon={Shield}>
          {privacyFacts.map((fact) => (
            <Text key={fact}>{fact}</Text>
          ))}
        </Card>
        <Notice
          tone="warning"
          title="Backup files may contain sensitive data"
          detail="They are plain text. Keep them where only you can read them."
        />
        <Notice
          tone="warning"
          title="Remote servers need sound security"
          detail="Use SSL, strong passwords and roles with only the rights that they need."
        />
        <Card title="Licences" icon={Scale} flush>
          {licences.map((entry) => (
            <SettingRow
              key={entry.name}
              label={entry.name}
              value={entry.licence}
              onPress={() => setReading(entry)}
            />
          ))}
        </Card>
      </Page>
      {reading && (
        <Sheet title={reading.name} onClose={() => setReading(null)}>
          <Text size="secondary" selectable>
            {reading.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
