import { format } from 'date-fns/format';
import FileText from 'lucide-react-native/icons/file-text';

import type { Survey } from '@/core/backup/restore/survey';
import { Button, Card, Fact, formatBytes, Notice } from '@/ui';

import { ListNotice } from './ListNotice';

export function FilePreview({ survey, onReplace }: { survey: Survey; onReplace: () => void }) {
  const { file, header, warnings, omissions } = survey;
  return (
    <>
      <Card
        title="File"
        icon={FileText}
        action={
          <Button
            small
            label="Change"
            accessibilityLabel="Choose another file"
            onPress={onReplace}
          />
        }
      >
        <Fact label="Name" value={file.name} />
        <Fact label="Size" value={formatBytes(file.size)} />
        {header && (
          <>
            <Fact label="Database" value={header.database} />
            <Fact label="Taken" value={format(header.createdAt, 'yyyy-MM-dd HH:mm')} />
            <Fact label="From" value={`PostgreSQL ${header.serverVersion.split(' ')[0]}`} />
            <Fact label="Contents" value={header.contents} />
            <Fact label="Schemas" value={header.schemas?.join(', ') ?? 'all'} />
          </>
        )}
      </Card>
      {warnings.length > 0 && (
        <Notice tone="warning" title="Not a Tuskbench backup" detail={warnings.join(' ')} />
      )}
      <ListNotice tone="warning" title="Not in this backup" items={omissions} />
    </>
  );
}
