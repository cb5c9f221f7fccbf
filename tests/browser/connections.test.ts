import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { button, chooseFromMenu, longPress, sheet } from '../support/app';
import { withPostgres } from '../support/postgres';
import {
  answerPrompt,
  cells,
  chooseFile,
  fromWorkspaceMenu,
  openLocalWorkspace,
  runSql,
  see,
  storedIn,
  withApp,
} from '../support/steps';
import { relayTo } from '../support/tls';

const app = withApp();
const server = withPostgres('stock-15');

const field = (name: string) => app.page.getByRole('textbox', { name, exact: true });

async function fillForm(port = server.options.port) {
  await button(app.page, 'New connection').click();
  await field('Name').fill('Staging');
  await field('Host').fill(
    `postgresql://postgres:stock%20password@127.0.0.1:${port}/postgres?sslmode=prefer`,
  );
}

async function save() {
  await button(app.page, 'Save').click();
  await button(app.page, /^Staging/).waitFor();
}

test('acceptance 3: port 70000 gives an inline error, and nothing is saved', async () => {
  const { page } = app;
  await fillForm();
  await field('Port').fill('70000');
  await button(page, 'Save').click();
  await see(page, 'Enter a whole number from 1 to 65535.');
  expect(storedIn(app, 'records')).toBe('');
  await field('Host').fill('db.example.com');
  await page.getByRole('tab', { name: 'disable' }).click();
  await see(page, 'SSL is off');
  await button(page, 'Back').click();
  await see(page, 'Discard your changes?');
});

test('acceptance 4: a password is stored only as cipher text and an IV, and asked again if its key is lost', async () => {
  const { page } = app;
  await fillForm();
  await button(page, 'Test').click();
  await see(page, /Connected to PostgreSQL 15/);
  await save();
  const secrets = storedIn(app, 'secrets');
  expect(secrets).toMatch(/cipherText.*iv/);
  expect(secrets + storedIn(app, 'records')).not.toMatch(
    new RegExp(`stock.{1,3}password|${btoa('stock password').slice(0, 16)}`),
  );

  await app.forceCloseAndReopen(() => rmSync(join(app.home, 'secrets'), { recursive: true }));
  await button(page, /^Staging/).click();
  await see(page, /saved password is missing/);
  await answerPrompt(page, 'stock password', 'Connect');
  await see(page, 'unencrypted');
});

test('acceptance 11: offline, remote cards are disabled and the local server works', async () => {
  const { page } = app;
  await fillForm();
  await save();
  // Going offline for real would also cut the link to the preview's host.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    dispatchEvent(new Event('offline'));
  });
  expect(await button(page, /^Staging no network/).isDisabled()).toBe(true);
  await openLocalWorkspace(page);
  await runSql(page, 'select 1');
  expect(await cells(page)).toEqual(['1']);
});

test('a lost link reconnects once, then offers Retry, and nothing is resent', async () => {
  const { page } = app;
  const relay = await relayTo(server.options.port);
  await fillForm(relay.port);
  await page.getByRole('switch', { name: 'Save password' }).click();
  await save();
  await button(page, /^Staging/).click();
  await answerPrompt(page, 'stock password', 'Connect');
  await runSql(page, 'create table t (n int); begin; insert into t values (1)');
  relay.refusing = true;
  relay.cut();
  await see(page, 'Connection lost');
  relay.refusing = false;
  await button(page, 'Retry').click();
  await see(page, /^connected$/);
  await runSql(page, 'insert into t values (2)');
  await see(page, /rolled back. Nothing was run/);
  expect([server.psql('postgres', 'select count(*) from t'), storedIn(app, 'secrets')]).toEqual([
    '0\n',
    '',
  ]);
  relay.close();
});

test('a connection is duplicated, and deleted with its secret, tabs and history', async () => {
  const { page } = app;
  await fillForm();
  await save();
  await button(page, /^Staging/).click();
  await runSql(page, 'select 424242');
  await button(page, 'Back').click();
  await longPress(button(page, /^Staging/));
  await chooseFromMenu(page, 'Duplicate');
  await button(page, 'Actions for Staging copy').waitFor();
  await button(page, 'Actions for Staging').click();
  await chooseFromMenu(page, 'Delete');
  await page.getByRole('switch', { name: 'Delete its history too' }).click();
  await button(sheet(page), 'Delete').click();
  // The sheet goes with its row, once all that belongs to it has left the disk.
  await sheet(page).waitFor({ state: 'detached' });
  expect(storedIn(app, 'records').match(/"connection\//g)).toHaveLength(1);
  expect(storedIn(app, 'records')).not.toContain('424242');
  expect(storedIn(app, 'secrets').match(/cipherText/g)).toHaveLength(1);
  await button(page, /^Staging copy/).click();
  await see(page, /^connected$/);
});

test('renaming a connection leaves its open transaction alone', async () => {
  const { page } = app;
  await fillForm();
  await save();
  await button(page, /^Staging/).click();
  await runSql(page, 'begin; create table renamed as select 5');
  await button(page, 'Back').click();
  await button(page, 'Actions for Staging').click();
  await chooseFromMenu(page, 'Edit');
  await field('Name').fill('Staging 2');
  await save();
  await button(page, /^Staging 2/).click();
  await see(page, 'Open transaction');
  await runSql(page, 'table renamed');
  expect(await cells(page)).toEqual(['5']);
});

test('a file is restored to the remote server when that is chosen', async () => {
  const { page } = app;
  await fillForm();
  await save();
  await button(page, /^Staging/).click();
  await fromWorkspaceMenu(page, 'Restore');
  await chooseFile(page, 'shop.sql', 'create table t as select 9;', () =>
    button(page, 'Choose file').click(),
  );
  await button(page, 'Server Local server').click();
  await chooseFromMenu(page, 'Staging');
  await button(page, 'Restore').click();
  await button(sheet(page), 'Run it').click();
  await see(page, 'Restored into shop on Staging');
  expect(server.psql('shop', 'table t')).toBe('9\n');
});
