import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { columnsQuery } from '@/core/catalog/columns';
import {
  foldersOf,
  readChildren,
  readIndexes,
  treeRoots,
  type TreeNode,
} from '@/core/catalog/explorer';
import { readMetadata } from '@/core/catalog/metadata';
import { readServerInfo } from '@/core/catalog/server-info';
import { listings } from '@/core/run/describe-commands';
import { TabSession } from '@/core/run/tab-session';
import type { PgClient } from '@/core/wire/pg-client';
import { selectRecords } from '@/core/wire/select';

import { withPostgres } from '../../support/postgres';
import { corpusDirectory, describeWithCorpus } from '../../support/shared';
import { scriptRun, valuesOf } from '../../support/sql';

async function everything(
  client: PgClient,
  database: string,
  nodes = treeRoots,
): Promise<TreeNode[]> {
  const found: TreeNode[] = [];
  for (const node of nodes) {
    if (
      (node.kind === 'database' && node.name !== database) ||
      /^(pg_catalog|information_schema)$/.test(node.name)
    )
      continue;
    found.push(
      node,
      ...(await everything(
        client,
        database,
        foldersOf(node) ?? (await readChildren(client, node)),
      )),
    );
  }
  return found;
}

describe.each(['engine', 'stock-15'] as const)('on %s', (kind) => {
  const server = withPostgres(kind);
  let database: string;
  const as = (user: string, name = database) =>
    server.connect(name, user === 'nobody' ? { user, password: 'x' } : {});

  beforeAll(() => {
    database =
      server.newDatabase(`create role nobody login password 'x'; create schema "O'dd.""S"; set search_path = "O'dd.""S";
      create table "Ta.ble" (id int primary key, "No te" text default 'x') partition by range (id);
      create table part partition of "Ta.ble" for values from (1) to (9); create view v as select 1; create materialized view m as select 1;
      create sequence s; create type e as enum (); create procedure p() language sql as '';
      create function f() returns trigger language plpgsql as 'begin end'; create trigger g before insert on part execute function f();`);
  });

  test.each(['postgres', 'nobody'])(
    '%s sees every kind of object, whatever its name',
    async (user) => {
      const client = await as(user);
      const nodes = await everything(client, database);
      const expected = [
        'schema O\'dd."S',
        'table Ta.ble',
        'table part',
        'view v',
        'view m',
        'sequence s',
        'type e',
        'routine p',
        'routine f',
        'trigger g',
        'index Ta.ble_pkey',
        'extension plpgsql',
        'role nobody',
      ];
      expect(nodes.map((node) => `${node.kind} ${node.name}`)).toEqual(
        expect.arrayContaining(expected),
      );
      const { oid = 0 } = nodes.find(({ name }) => name === 'Ta.ble')!;
      expect((await selectRecords(client, columnsQuery(oid)))[1]).toEqual({
        Column: 'No te',
        Type: 'text',
        Nullable: 'nullable',
        Default: "'x'::text",
      });
      expect(await readIndexes(client, oid)).toHaveLength(1);
      expect((await readMetadata(client)).relations).toContainEqual({
        schema: 'O\'dd."S',
        name: 'Ta.ble',
        kind: 'table',
        columns: ['id', 'No te'],
      });
    },
  );

  test('only the rows that a role may not read are withheld', async () => {
    const withheld = async (user: string) =>
      Object.values(await readServerInfo(await as(user)))
        .flat()
        .filter(({ value }) => value === null)
        .map(({ label }) => label);
    expect(await withheld('postgres')).toEqual([]);
    expect(await withheld('nobody')).toEqual(['data_directory']);
  });

  test("psql's listing commands work, with patterns", async () => {
    const session = new TabSession({ database }, { open: (name) => server.connect(name) });
    const commands = [
      ...Object.keys(listings),
      'd "O\'dd.""S"."Ta.ble"',
      'dt "O\'dd.""S".T*',
      'dt *.P?rt',
    ];
    const results = await scriptRun(
      session,
      commands.map((command) => `\\${command}`).join('\n'),
    ).start();
    expect(results.map(({ error }) => error)).toEqual(commands.map(() => null));
    expect(results.slice(-3).map((result) => valuesOf(result).length)).toEqual([2, 0, 1]);
  });

  describeWithCorpus('on real schemas', () => {
    test.each(['pagila', 'sakila', 'northwind', 'iso-3166', 'danbooru-structure'])(
      'the tree lists every table of %s',
      async (name) => {
        const folder = join(corpusDirectory, name);
        const loaded = server.newDatabase();
        server.tool('psql', [
          '-Xq',
          server.url(loaded),
          '-f',
          join(
            folder,
            readdirSync(folder)
              .filter((file) => file.endsWith('.sql'))
              .sort()[0],
          ),
        ]);
        const tables = (await everything(await as('nobody', loaded), loaded)).filter(
          (node) => node.kind === 'table',
        );
        expect(tables).toHaveLength(
          readFileSync(join(folder, 'counts.tsv'), 'utf8').match(/\t\d+$/gm)!.length,
        );
      },
    );
  });
});
