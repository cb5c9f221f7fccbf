import FileKey from 'lucide-react-native/icons/file-key';
import { View } from 'react-native';

import { certificatesIn, isLoopback, type ConnectionFormInput } from '@/core/connection';
import { readTextFile } from '@/core/text-file';
import { sslModes } from '@/core/wire/url';
import { pickFile } from '@/platform/user-files';
import {
  Button,
  Caption,
  formatCountOf,
  Notice,
  reportFailure,
  Segments,
  SwitchRow,
  Text,
} from '@/ui';

const meanings = {
  disable: 'No encryption.',
  prefer: 'Encrypted if the server offers it, otherwise not.',
  require: 'Encrypted, without checking who answers.',
  'verify-full':
    "Encrypted, with the server's certificate and host name checked. Most hosted servers need their provider's CA file.",
};

interface SslFieldsProps {
  values: ConnectionFormInput;
  onChange: (change: Partial<ConnectionFormInput>) => void;
}

export function SslFields({
  values: { sslMode, ca, host, requireChannelBinding },
  onChange,
}: SslFieldsProps) {
  async function importCa() {
    const file = await pickFile();
    if (!file) return;
    const certificates = certificatesIn(await readTextFile(file, 1).finally(file.release));
    if (certificates.length === 0)
      throw new Error(`${file.name} holds no PEM certificate ("BEGIN CERTIFICATE").`);
    onChange({ ca: certificates.join('\n') });
  }
  return (
    <View className="gap-2">
      <Caption>SSL mode</Caption>
      <Segments
        label="SSL mode"
        options={sslModes.map((mode) => ({ value: mode, label: mode }))}
        value={sslMode}
        onChange={(mode) => onChange({ sslMode: mode })}
      />
      <Text size="secondary" tone="dim">
        {meanings[sslMode]}
      </Text>
      {sslMode === 'disable' && !isLoopback(host) && (
        <Notice
          tone="warning"
          title="SSL is off"
          detail="Your queries and their results can be read by others on the network."
        />
      )}
      {(sslMode === 'verify-full' || ca) && (
        <Button
          icon={FileKey}
          label={
            ca
              ? `Remove CA file (${formatCountOf(certificatesIn(ca).length, 'certificate')})`
              : 'Import CA file'
          }
          onPress={() =>
            ca
              ? onChange({ ca: '' })
              : importCa().catch(reportFailure('Could not import the CA file'))
          }
        />
      )}
      {(sslMode !== 'disable' || requireChannelBinding) && (
        <View className="border border-border bg-card">
          <SwitchRow
            label="Require channel binding"
            description="Refuse a login that is not tied to this SSL link."
            value={requireChannelBinding}
            onChange={(required) => onChange({ requireChannelBinding: required })}
          />
        </View>
      )}
    </View>
  );
}
