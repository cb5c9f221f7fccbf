import { useState } from 'react';

import type { Survey } from '@/core/backup/restore/survey';
import { errorMessage } from '@/core/error-message';
import { checkedName } from '@/core/server/databases';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { listTargets, suggestName } from '@/features/backup/restore-job';
import { useLoaded } from '@/ui';

const defaults = {
  connectionId: LOCAL_CONNECTION_ID as string,
  /** Null for a new database. */
  existing: null as string | null,
  /** Null until the user replaces the suggestion. */
  typedName: null as string | null,
  stopOnError: true,
  keepOwnership: true,
};

function faultOf(name: string, taken: string[]): string | undefined {
  if (taken.includes(name)) return 'The server has a database of this name already.';
  try {
    checkedName(name);
    return undefined;
  } catch (cause) {
    return errorMessage(cause);
  }
}

export type RestoreFormState = ReturnType<typeof useRestoreForm>;

export function useRestoreForm(survey: Survey | null) {
  const [values, setValues] = useState(defaults);
  const { connectionId, existing, typedName } = values;
  const databases = useLoaded(survey && connectionId, () => listTargets(connectionId));
  const taken = databases.value ?? [];
  const newName = typedName ?? (survey ? suggestName(survey, taken) : '');
  const isNew = existing === null;
  const nameFault = isNew ? faultOf(newName.trim(), taken) : undefined;
  const isReady = survey && databases.value && !databases.loading && nameFault === undefined;
  return {
    ...values,
    databases,
    newName,
    nameFault,
    change: (changed: Partial<typeof defaults>) => setValues((last) => ({ ...last, ...changed })),
    request: isReady ? { ...values, survey, isNew, database: existing ?? newName.trim() } : null,
  };
}
