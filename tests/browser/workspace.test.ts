import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { button, chooseFromMenu, longPress, openWorkspaceTab, sheet, text } from '../support/app';
import { eventually } from '../support/postgres';
import {
  answerPrompt,
  cells,
  changeSetting,
  editorTabs,
  fromWorkspaceMenu,
  openLocalWorkspace,
  runSql,
  see,
  setSql,
  sqlBox,
  storedIn,
  withApp,
} from '../support/steps';

const app = withApp();

beforeEach(() => openLocalWorkspace(app.page));

test('acceptance 8: a starred entry is a favorite, which fills a new tab and outlives the history', async () => {
  const { page } = app;
  await runSql(page, "select 'starred'; select 'other'");
  await openWorkspaceTab(page, 'History');
  await page.getByLabel('Search history').fill('STARRED');
  await button(page, /^select 'other'/).waitFor({ state: 'hidden' });
  await button(page, 'Add to favorites').click();
  await button(page, 'Clear history').click();
  await button(sheet(page), 'Clear history').click();
  await see(page, 'No statement matches');
  await openWorkspaceTab(page, 'Favorites');
  await button(page, /^select 'starred'/).click();
  await eventually(async () => expect(await sqlBox(page).innerText()).toBe("select 'starred';"));
  expect(await editorTabs(page).count()).toBe(2);
});

test('a favorite is saved with tags, renamed and deleted', async () => {
  const { page } = app;
  await setSql(page, 'select 1');
  await button(page, 'Save to favorites').click();
  await sheet(page).getByLabel('Tags').fill('daily, report');
  await answerPrompt(page, 'One', 'Save');
  await openWorkspaceTab(page, 'Favorites');
  await longPress(button(page, /^One daily report/));
  await chooseFromMenu(page, 'Rename');
  await answerPrompt(page, 'Uno', 'Save');
  await button(page, 'Actions for Uno').click();
  await chooseFromMenu(page, 'Delete');
  await button(sheet(page), 'Delete').click();
  await see(page, 'No favorites yet');
});

test('the explorer follows DDL, shows a table and previews it', async () => {
  const { page } = app;
  await openWorkspaceTab(page, 'Explorer');
  await button(page, 'Tables none').waitFor();
  await openWorkspaceTab(page, 'Editor');
  await runSql(
    page,
    `create table "Odd.Name" (id int primary key default 7); insert into "Odd.Name" default values`,
  );
  await openWorkspaceTab(page, 'Explorer');
  await button(page, 'Odd.Name').click();
  for (const shown of ['integer', 'not null', 'default: 7', 'Odd.Name_pkey'])
    await text(sheet(page), shown).waitFor();
  await button(page, 'Preview 100 rows').click();
  await eventually(async () => expect(await cells(page)).toEqual(['7']));
  expect(await sqlBox(page).innerText()).toBe('SELECT *\nFROM public."Odd.Name"\nLIMIT 100;');
});

test('a table that a tab has locked holds up neither the explorer nor the way back to that tab', async () => {
  const { page } = app;
  await runSql(page, 'create table t (id serial primary key); begin; alter table t add n int');
  await openWorkspaceTab(page, 'Explorer');
  await button(page, 't').click();
  await sheet(page).waitFor();
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await openLocalWorkspace(page);
  await openWorkspaceTab(page, 'Explorer');
  await button(page, 't').click();
  await see(page, /locked by an open transaction/);
});

test('Info shows the server, and the switcher moves one tab alone', async () => {
  const { page } = app;
  await runSql(page, 'create database other');
  await button(page, 'New tab').click();
  await button(page, /Change database/).click();
  await chooseFromMenu(page, 'other');
  await eventually(async () =>
    expect(await editorTabs(page).allInnerTexts()).toEqual(['Query 1\npostgres', 'Query 2\nother']),
  );
  await openWorkspaceTab(page, 'Info');
  for (const label of [
    'Version',
    'Current user',
    'Database size',
    'Uptime',
    'Active sessions',
    'Encoding',
    'Time zone',
    'work_mem',
  ])
    await see(page, label);
});

test('settings take effect at once, and deleting all data leaves nothing', async () => {
  const { page } = app;
  await changeSetting(page, 'Row limit', '3');
  await changeSetting(page, 'Editor font size', '20');
  await runSql(page, 'create database mine');
  await runSql(page, 'select generate_series(1, 9)');
  expect(await cells(page)).toEqual(['1', '2', '3']);
  expect(await sqlBox(page).evaluate((box) => getComputedStyle(box).fontSize)).toBe('20px');
  await fromWorkspaceMenu(page, 'Settings');
  await button(page, /^Delete all app data/).click();
  await text(sheet(page), '• mine').waitFor();
  await answerPrompt(page, 'delete', 'Delete everything');
  await see(page, 'No connections yet');
  expect([
    storedIn(app, 'records'),
    storedIn(app, 'secrets'),
    existsSync(join(app.home, 'server/data')),
  ]).toEqual(['', '', false]);
});

test('About gives the privacy facts, both warnings and the licences', async () => {
  const { page } = app;
  await fromWorkspaceMenu(page, 'Settings');
  await button(page, /^About/).click();
  for (const fact of ['There is no account', 'sensitive data', 'sound security'])
    await see(page, fact);
  await button(page, /^PostgreSQL/).click();
  expect(await sheet(page).innerText()).toContain('PostgreSQL Global Development Group');
});
