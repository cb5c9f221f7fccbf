import { listExtensions, switchExtension } from '@/core/server/extensions';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import type { PgClient } from '@/core/wire/pg-client';
import { withSession } from '@/core/wire/select';
import { noteCatalogChanged, useCatalogRevision } from '@/features/completion/store';
import { openClient } from '@/features/connections/open-client';
import { Await, reportFailure, Sheet, SwitchRow, useLoaded } from '@/ui';

export function ExtensionsSheet({ database, onClose }: { database: string; onClose: () => void }) {
  const inDatabase = <Result,>(work: (client: PgClient) => Promise<Result>) =>
    withSession(openClient(LOCAL_CONNECTION_ID, database), work);
  const extensions = useLoaded(String(useCatalogRevision()), () => inDatabase(listExtensions));
  const change = (name: string, on: boolean) =>
    inDatabase((client) => switchExtension(client, name, on)).then(
      noteCatalogChanged,
      reportFailure(`${name} stays ${on ? 'off' : 'on'}`),
    );
  return (
    <Sheet title={`Extensions in ${database}`} body="flush" onClose={onClose}>
      <Await loaded={extensions} what="the extensions">
        {(list) =>
          list.map(({ name, comment, installed }) => (
            <SwitchRow
              key={name}
              label={name}
              description={comment}
              value={installed}
              onChange={(on) => change(name, on)}
            />
          ))
        }
      </Await>
    </Sheet>
  );
}
