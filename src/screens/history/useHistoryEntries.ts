import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { errorMessage } from '@/core/error-message';
import type { HistoryEntry } from '@/core/history/history-log';
import { historyLog, useHistoryRevision } from '@/features/history/store';

const FIRST_BATCH = 200;

interface Reading {
  search: string;
  entries: HistoryEntry[];
  failure?: string;
}

/** The newest entries that contain `search`, read only while the screen is in view. */
export function useHistoryEntries(search: string) {
  const revision = useHistoryRevision();
  const focused = useIsFocused();
  const [request, setRequest] = useState({ search, limit: FIRST_BATCH });
  const [reading, setReading] = useState<Reading | null>(null);
  if (request.search !== search) setRequest({ search, limit: FIRST_BATCH });

  useEffect(() => {
    if (!focused) return;
    let stale = false;
    const wanted = request.search.trim().toLowerCase();
    const matches = (entry: HistoryEntry) => !wanted || entry.sql.toLowerCase().includes(wanted);
    historyLog
      .newest(request.limit, matches, () => stale)
      .then(
        (entries) => ({ entries }),
        (cause) => ({ entries: [], failure: errorMessage(cause) }),
      )
      .then((outcome) => stale || setReading({ search: request.search, ...outcome }));
    return () => {
      stale = true;
    };
  }, [request, revision, focused]);

  return {
    entries: reading?.entries ?? [],
    failure: reading?.failure,
    loading: reading?.search !== search,
    retry: () => setRequest({ ...request }),
    // Doubling keeps the total read in proportion to how far the user scrolls.
    readMore: () =>
      reading?.entries.length === request.limit && setRequest({ search, limit: request.limit * 2 }),
  };
}
