import { checkedName, createDatabase, renameDatabase } from '@/core/server/databases';
import { SAMPLE_QUERIES, SAMPLE_SHOP } from '@/core/server/sample-shop';
import { LOCAL_CONNECTION_ID } from '@/core/server/supervisor';
import { execute, withSession } from '@/core/wire/select';
import { noteCatalogChanged } from '@/features/completion/store';
import { openClient } from '@/features/connections/open-client';
import { sessionOf } from '@/features/editor/runs';
import { addTab, changeTab, tabsOf } from '@/features/editor/tabs';
import { localServer } from '@/features/server/store';
import { prompt } from '@/ui';

import { vacate } from './actions';

interface NameQuestion {
  title: string;
  action: string;
  description?: string;
  initial?: string;
}

const askForName = (
  { initial, ...question }: NameQuestion,
  apply: (name: string) => Promise<void>,
) =>
  prompt({
    ...question,
    field: { label: 'Database name', defaultValue: initial },
    async submit(name) {
      checkedName(name);
      await apply(name).finally(noteCatalogChanged);
    },
  });

export const askToCreate = () =>
  askForName({ title: 'Create database', action: 'Create' }, (name) =>
    localServer.createDatabase(name),
  );

export const askToCreateSample = () =>
  askForName(
    {
      title: 'Sample shop',
      description:
        'Customers, products and 300 orders to practise on, with a tab of example queries.',
      action: 'Create',
      initial: 'shop',
    },
    async (database) => {
      await localServer.createDatabase(database);
      await withSession(openClient(LOCAL_CONNECTION_ID, database), (client) =>
        execute(client, SAMPLE_SHOP),
      );
      addTab({
        connectionId: LOCAL_CONNECTION_ID,
        database,
        title: 'Examples',
        sql: SAMPLE_QUERIES,
      });
    },
  );

export const askToCopy = (original: string) =>
  askForName(
    { title: `Copy "${original}"`, action: 'Copy', initial: `${original}_copy` },
    async (name) => {
      await vacate(original);
      await localServer.asOwner((client) => createDatabase(client, name, original), original);
    },
  );

export const askToRename = (name: string) =>
  askForName({ title: `Rename "${name}"`, action: 'Rename', initial: name }, async (database) => {
    await vacate(name);
    await localServer.asOwner((client) => renameDatabase(client, name, database), name);
    for (const tab of tabsOf(LOCAL_CONNECTION_ID).filter((open) => open.database === name)) {
      sessionOf(tab).target = { database, role: tab.role };
      changeTab(tab.id, { database });
    }
  });

export const askToDrop = (name: string) =>
  prompt({
    title: `Drop "${name}"?`,
    description: 'Everything in it is deleted for good.',
    action: 'Drop',
    destructive: true,
    mustType: name,
    field: { label: 'Type its name to confirm' },
    async submit() {
      await vacate(name);
      await localServer.dropDatabase(name).finally(noteCatalogChanged);
    },
  });
