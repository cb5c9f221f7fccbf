import { useKeepAwake } from 'expo-keep-awake';

import type { JobProgress } from '@/core/backup/long-job';
import { Card, formatBytes, Progress } from '@/ui';

/** Keeps the screen awake while it is shown, since a suspended app loses its link. */
export function JobProgressCard({ progress }: { progress: JobProgress }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { activity, bytes, fraction } = progress;
  return (
    <Card>
      <Progress
        fraction={fraction}
        status={bytes > 0 ? `${activity} · ${formatBytes(bytes)}` : activity}
      />
    </Card>
  );
}
