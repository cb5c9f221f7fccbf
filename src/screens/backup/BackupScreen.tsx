import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';

import { takeBackup, type FinishedBackup } from '@/features/backup/backup-job';
import { connectionName } from '@/features/connections/store';
import { useCurrentDatabase, useWorkspace } from '@/features/workspace/store';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { Button, formatBytes, Notice, Page, reportFailure, Screen } from '@/ui';

import { BackupForm, type BackupChoice } from './BackupForm';
import { JobProgressCard } from './JobProgressCard';
import { ListNotice } from './ListNotice';
import { useJob } from './useJob';

export function BackupScreen() {
  const navigation = useNavigation();
  const connectionId = useWorkspace((workspace) => workspace.connectionId);
  const database = useCurrentDatabase();
  const [choice, setChoice] = useState<BackupChoice>({
    database,
    schemas: null,
    includeData: true,
  });
  const [backup, setBackup] = useState<FinishedBackup | null>(null);
  const [isSaved, setSaved] = useState(false);
  const job = useJob();

  useEffect(() => () => backup?.file.discard(), [backup]);
  useLeaveGuard(backup ? !isSaved : job.progress !== null, {
    title: backup ? 'Leave without saving?' : 'Cancel the backup?',
    description: backup
      ? 'The app deletes its copy when you leave. If you shared the file, check that it arrived.'
      : 'No file will be kept.',
    action: 'Leave',
    cancel: 'Stay',
    destructive: true,
  });

  async function save({ file }: FinishedBackup) {
    if (await job.run('Saving the file', () => file.save())) setSaved(true);
  }

  async function start() {
    const taken = await job.run('Connecting', (control) =>
      takeBackup(connectionId, choice.database, choice, control),
    );
    if (!taken) return;
    setBackup(taken);
    await save(taken);
  }

  const footer = backup ? (
    <>
      <Button
        className="flex-1"
        label="Share"
        icon={Share}
        disabled={job.progress !== null}
        onPress={() => backup.file.share().catch(reportFailure('Could not share the file'))}
      />
      <Button
        className="flex-1"
        label="Save again"
        icon={Save}
        variant={isSaved ? 'outline' : 'main'}
        busy={job.progress !== null}
        onPress={() => save(backup)}
      />
    </>
  ) : job.progress ? (
    <Button className="flex-1" label="Cancel" onPress={job.cancel} />
  ) : (
    <Button
      className="flex-1"
      label="Back up"
      icon={DatabaseBackup}
      variant="main"
      disabled={choice.schemas?.length === 0}
      onPress={start}
    />
  );

  return (
    <Screen
      title="Back up"
      subtitle={connectionName(connectionId)}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Page>
        {job.progress && <JobProgressCard progress={job.progress} />}
        {job.failure !== null && (
          <Notice
            tone="danger"
            title={
              backup ? 'The file could not be saved' : 'The backup failed, and no file was kept'
            }
            detail={job.failure}
          />
        )}
        {backup && !job.progress && (
          <>
            <Notice
              tone={isSaved ? 'success' : 'accent'}
              title={isSaved ? 'Backup saved' : 'The backup is ready, but not saved yet'}
              detail={`${backup.fileName} · ${formatBytes(backup.bytes)}`}
            />
            <Notice
              tone="warning"
              title="This file may contain sensitive data"
              detail="It is plain text, with no encryption. Keep it where only you can read it."
            />
            <ListNotice tone="warning" title="Not in the backup" items={backup.omissions} />
          </>
        )}
        {!backup && !job.progress && <BackupForm choice={choice} onChange={setChoice} />}
      </Page>
    </Screen>
  );
}
