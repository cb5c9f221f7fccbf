import { readFileSync } from 'node:fs';

import { button, chooseFromMenu, sheet } from '../support/app';
import {
  cells,
  chooseFile,
  overrideDevice,
  fromWorkspaceMenu,
  openLocalWorkspace,
  runSql,
  see,
  withApp,
} from '../support/steps';

const app = withApp();

beforeEach(() => openLocalWorkspace(app.page));

const pick = (name: string, content: Buffer) =>
  chooseFile(app.page, name, content, () => button(app.page, 'Choose file').click());

const agree = (action: string) => button(sheet(app.page), action).click();

test('acceptance 9: a backup with data brings a dropped table back with its 2 rows', async () => {
  const { page } = app;
  await runSql(
    page,
    "create table t (id serial primary key, name text); insert into t (name) values ('a'), ('b')",
  );
  await fromWorkspaceMenu(page, 'Back up');
  const download = page.waitForEvent('download');
  await button(page, 'Back up').click();
  await see(page, 'Backup saved');
  await see(page, 'may contain sensitive data');
  const saved = await download;
  expect(saved.suggestedFilename()).toMatch(/^postgres-[\d-]+\.sql$/);
  await button(page, 'Back').click();

  await runSql(page, 'drop table t; create table kept ()');
  await fromWorkspaceMenu(page, 'Restore');
  await pick(saved.suggestedFilename(), readFileSync(await saved.path()));
  await see(page, 'schema and data');
  expect(await page.getByLabel('Name of the new database').inputValue()).toBe('postgres_2');
  await button(page, /^Database New database/).click();
  await chooseFromMenu(page, 'postgres');
  await button(page, 'Restore').click();
  await see(page, 'Restore into postgres on Local server?');
  await agree('Restore into it');
  await see(page, 'Restored into postgres on Local server');
  await button(page, 'Open database').click();

  await runSql(page, 'select name from t order by id');
  expect(await cells(page)).toEqual(['a', 'b']);
});

test('a script is restored after its warnings: not at all, or with a report of its errors', async () => {
  const { page } = app;
  await fromWorkspaceMenu(page, 'Restore');
  await pick('shop.dump', Buffer.from('PGDMP\x01'));
  await see(page, 'This is a pg_dump archive');
  await pick(
    'shop.sql',
    Buffer.from('create table t as select 7 n;\nalter table t owner to clerk;\nselect 1/0;\n'),
  );
  await see(page, 'Not a Tuskbench backup');
  const restore = async () => {
    await button(page, 'Restore').click();
    await agree('Run it');
    await see(page, 'The file needs clerk.');
    await agree('Create roles');
  };

  await restore();
  await see(page, 'Nothing was changed.');
  await button(page, 'Back to options').click();
  await page.getByRole('switch', { name: 'Stop on first error' }).click();
  await restore();
  // The name is free again, because the failed restore dropped the database that it had made.
  await see(page, 'Restored into shop on Local server, with 1 error');
  await see(page, 'Line 3');
  await see(page, '22012');
  await button(page, 'Open database').click();
  await runSql(page, 'select current_database(), n from t');
  expect(await cells(page)).toEqual(['shop', '7']);
});

test('a file that creates the database it is named after restores, and leaves no other', async () => {
  const { page } = app;
  await fromWorkspaceMenu(page, 'Restore');
  const script =
    'DROP DATABASE IF EXISTS Shop;\nCREATE DATABASE "shop";\n\\c shop\nCREATE TABLE t ();';
  await pick('shop.sql', Buffer.from(script));
  await button(page, 'Restore').click();
  await agree('Run it');
  await agree('Run it anyway');
  await see(page, 'Restored into shop on Local server');
  await button(page, 'Open database').click();
  await runSql(page, 'select datname from pg_database where not datistemplate order by 1');
  expect(await cells(page)).toEqual(['postgres', 'shop']);
});

test('a restore is blocked under 100 MB of free storage', async () => {
  const { page } = app;
  await overrideDevice(page, ({ method }) => method === 'freeBytes' && { result: 99 << 20 });
  await openLocalWorkspace(page);
  await fromWorkspaceMenu(page, 'Restore');
  await pick('shop.sql', Buffer.from('create table t ();'));
  await button(page, 'Restore').click();
  await see(page, 'Only 99 MB of storage is free');
});
