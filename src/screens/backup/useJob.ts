import { useEffect, useRef, useState } from 'react';

import type { JobControl, JobProgress } from '@/core/backup/long-job';
import { describeFailure } from '@/core/wire/errors';

const REDRAW_MS = 100;

export interface Job {
  /** Null while nothing runs. */
  progress: JobProgress | null;
  failure: string | null;
  /** Gives undefined when the work failed or was cancelled. */
  run<Result>(
    activity: string,
    work: (control: JobControl) => Promise<Result>,
  ): Promise<Result | undefined>;
  cancel(): void;
}

/** One piece of long work at a time, which ends with the screen. */
export function useJob(): Job {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    progress,
    failure,
    cancel: () => running.current?.abort(),
    async run(activity, work) {
      if (running.current) return undefined;
      const { signal } = (running.current = new AbortController());
      let latest: JobProgress = { activity, bytes: 0 };
      const onProgress = (reported: JobProgress) => void (latest = reported);
      const redraw = setInterval(() => setProgress(latest), REDRAW_MS);
      setFailure(null);
      setProgress(latest);
      const result = await work({ signal, onProgress }).catch((cause: unknown) => {
        if (!signal.aborted) setFailure(describeFailure(cause));
        return undefined;
      });
      clearInterval(redraw);
      running.current = null;
      setProgress(null);
      return result;
    },
  };
}
