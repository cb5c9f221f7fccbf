import { useEffect, useEffectEvent, useState } from 'react';

import { errorMessage } from '@/core/error-message';

export interface Loaded<Value> {
  /** The last value stays in view while the next one loads. */
  value?: Value;
  failure?: string;
  loading: boolean;
  reload(): void;
}

/** Loads whenever `key` changes, and again every `everyMs`. A null key pauses it. */
export function useLoaded<Value>(
  key: string | null,
  load: () => Promise<Value>,
  everyMs?: number,
): Loaded<Value> {
  const [round, setRound] = useState(0);
  const [outcome, setOutcome] = useState<{ request?: string; value?: Value; failure?: string }>({});
  const request = key === null ? null : `${round}:${key}`;
  const loadNow = useEffectEvent(load);

  useEffect(() => {
    if (request === null) return;
    let stale = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attempt = async () => {
      const found = await loadNow().then(
        (value) => ({ value }),
        (cause) => ({ failure: errorMessage(cause) }),
      );
      if (stale) return;
      setOutcome({ request, ...found });
      if (everyMs) timer = setTimeout(attempt, everyMs);
    };
    void attempt();
    return () => {
      stale = true;
      clearTimeout(timer);
    };
  }, [request, everyMs]);

  return {
    ...outcome,
    loading: request !== null && outcome.request !== request,
    reload: () => setRound((last) => last + 1),
  };
}
