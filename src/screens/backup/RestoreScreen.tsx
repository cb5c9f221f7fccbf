import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState } from 'react';

import type { RestoreReport } from '@/core/backup/restore/restore';
import { surveyFile, type Survey } from '@/core/backup/restore/survey';
import { agreeToRestore, runRestore, type RestoreRequest } from '@/features/backup/restore-job';
import { connectionName } from '@/features/connections/store';
import { openWorkspace } from '@/features/workspace/store';
import { useLeaveGuard } from '@/navigation/useLeaveGuard';
import { pickFile } from '@/platform/user-files';
import { Button, EmptyState, Notice, Page, reportFailure, Screen } from '@/ui';

import { FilePreview } from './FilePreview';
import { JobProgressCard } from './JobProgressCard';
import { RestoreForm } from './RestoreForm';
import { RestoreOutcome } from './RestoreOutcome';
import { useJob } from './useJob';
import { useRestoreForm } from './useRestoreForm';

export function RestoreScreen() {
  const navigation = useNavigation();
  const [survey, setSurvey] = useState<Survey | null>(null);
  const [report, setReport] = useState<RestoreReport | null>(null);
  const form = useRestoreForm(survey);
  const job = useJob();

  useEffect(() => () => survey?.file.release(), [survey]);
  useLeaveGuard(survey !== null && job.progress !== null, {
    title: 'Cancel the restore?',
    description: 'Leaving stops it, as Cancel does.',
    action: 'Leave',
    cancel: 'Stay',
    destructive: true,
  });

  async function choose() {
    const file = await pickFile().catch(reportFailure('Could not open the file'));
    if (!file) return;
    setSurvey(null);
    const found = await job.run('Checking the file', (control) => surveyFile(file, control));
    if (found) setSurvey(found);
    else file.release();
  }

  async function start(request: RestoreRequest) {
    const ended = await job.run('Checking the target', async (control) =>
      (await agreeToRestore(request)) ? runRestore(request, control) : null,
    );
    setReport(ended ?? null);
    form.databases.reload();
  }

  async function openDatabase(database: string) {
    await openWorkspace(form.connectionId, database);
    navigation.goBack();
  }

  const { request } = form;
  const footer = job.progress ? (
    <Button className="flex-1" label="Cancel" onPress={job.cancel} />
  ) : report ? (
    <>
      <Button className="flex-1" label="Back to options" onPress={() => setReport(null)} />
      {report.changes === 'kept' && (
        <Button
          className="flex-1"
          label="Open database"
          variant="main"
          onPress={() =>
            openDatabase(report.database).catch(reportFailure('Could not open the database'))
          }
        />
      )}
    </>
  ) : (
    survey && (
      <Button
        className="flex-1"
        label="Restore"
        icon={ArchiveRestore}
        variant="main"
        disabled={!request}
        onPress={() => request && start(request)}
      />
    )
  );

  function content() {
    if (job.progress) return <JobProgressCard progress={job.progress} />;
    if (report)
      return <RestoreOutcome report={report} server={connectionName(form.connectionId)} />;
    if (survey) {
      return (
        <>
          <FilePreview survey={survey} onReplace={choose} />
          <RestoreForm form={form} />
        </>
      );
    }
    return (
      <EmptyState
        icon={ArchiveRestore}
        title="Choose a file to restore"
        hint="A Tuskbench backup, a plain file from pg_dump, or any SQL script. You see what it is before anything changes."
      >
        <Button label="Choose file" variant="main" onPress={choose} />
      </EmptyState>
    );
  }

  return (
    <Screen title="Restore" onBack={navigation.goBack} footer={footer}>
      <Page>
        {job.failure !== null && (
          <Notice
            tone="danger"
            title={survey ? 'The restore could not start' : 'This file cannot be restored'}
            detail={job.failure}
          />
        )}
        {content()}
      </Page>
    </Screen>
  );
}
