import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, chooseFromMenu, sheet } from '../support/app';
import { eventually } from '../support/postgres';
import {
  answerPrompt,
  cells,
  clipboard,
  editorTabs,
  fromWorkspaceMenu,
  openLocalWorkspace,
  runSql,
  see,
  startSql,
  storedIn,
  withApp,
} from '../support/steps';

const app = withApp();

test('acceptance 1: a fresh install shows the empty state and the stopped card', async () => {
  const { page } = app;
  await see(page, 'No connections yet');
  for (const name of ['Local server, stopped', 'Add connection', 'Start local server'])
    expect(await button(page, name).isVisible()).toBe(true);
});

test('acceptance 2: Start goes through starting to running, and the data survives a restart of everything', async () => {
  const { page } = app;
  // A step may show for only a moment, so all that appears is noted.
  const shown = await page.evaluateHandle(() => {
    const texts: string[] = [];
    new MutationObserver(() => texts.push(document.body.innerText)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  });
  await button(page, 'Start').click();
  await see(page, /^running$/);
  expect((await shown.jsonValue()).join()).toMatch(/starting[^]*Creating the data directory/);
  await button(page, /^postgres /).waitFor();
  await button(page, 'Create database').click();
  await answerPrompt(page, 'My "notes"', 'Create');
  await button(page, /^My "notes"/).click();
  await runSql(page, "create table t as select 'kept' as word");
  await eventually(() => expect(storedIn(app, 'records')).toMatch(/"tab\/.*as word/));

  await app.forceCloseAndReopen();
  await openLocalWorkspace(page);
  await runSql(
    page,
    "select word, current_database(), current_setting('server_version_num')::int / 10000 from t",
  );
  expect(await cells(page)).toEqual(['kept', 'My "notes"', '18']);
});

test('databases are copied, renamed, extended and dropped, closing their users when agreed', async () => {
  const { page } = app;
  const choose = async (database: string, action: string) => (
    await button(page, `Actions for ${database}`).click(),
    chooseFromMenu(page, action)
  );
  await button(page, 'Start local server').click();
  // The list of databases arrives while the finger is down.
  await button(page, 'Sample shop').click({ delay: 300 });
  await button(sheet(page), 'Create').click();
  await button(page, /^shop /).click();
  await button(page, 'Run').click();
  await see(page, 'Hand grinder');
  await button(page, 'Back').click();

  await choose('shop', 'Make a copy');
  await answerPrompt(page, 'x'.repeat(64), 'Copy');
  await see(page, /only 63 bytes/);
  await answerPrompt(page, 'second', 'Copy');
  await see(page, /postgres in shop \(Tuskbench/);
  await button(page, 'Close them').click();
  await choose('second', 'Rename');
  await answerPrompt(page, 'third', 'Rename');
  await choose('third', 'Extensions');
  await page.getByRole('switch', { name: 'citext' }).click();
  await page.getByRole('switch', { name: 'citext', checked: true }).waitFor();
  await button(page, 'Close').click();
  await choose('shop', 'Drop database');
  expect(await button(page, 'Drop').isDisabled()).toBe(true);
  await answerPrompt(page, 'shop', 'Drop');
  await button(page, /^shop /).waitFor({ state: 'hidden' });

  await button(page, 'Back').click();
  await button(page, 'Open').click();
  await button(page, 'Run').click();
  await see(page, 'database "shop" does not exist');
});

test('two tabs block each other, the server screen shows it, and Stop warns first', async () => {
  const { page } = app;
  await openLocalWorkspace(page);
  await runSql(page, 'create table t as select 1 as n; begin; update t set n = 2');
  await button(page, 'New tab').click();
  await startSql(page, 'update t set n = n * 10 returning n');
  await fromWorkspaceMenu(page, 'Local server');
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await see(page, /blocked by \d+/);
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByLabel('Search the log').fill('ready to');
  await see(page, /ready to accept/);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await button(page, 'Stop').click();
  await see(page, '2 open transactions will be rolled back');
  await button(sheet(page), 'Cancel').click();
  await button(page, 'Back').click();

  await editorTabs(page).first().click();
  await button(page, 'Commit').click();
  await editorTabs(page).last().click();
  await see(page, '1 row returned');
  expect(await cells(page)).toEqual(['20']);
});

test("Stop warns of a tab's transaction even when the server admits no new session", async () => {
  const { page } = app;
  await openLocalWorkspace(page);
  await runSql(page, "alter role postgres password 'forgotten'; begin; select 1");
  await fromWorkspaceMenu(page, 'Local server');
  await see(page, /could not log in/);
  await see(page, /FATAL: +password authentication failed/);
  await button(page, 'Stop').click();
  await see(page, '1 open transaction will be rolled back');
});

test("a session's statement is cancelled, and the session ended, from the server's screen", async () => {
  const { page } = app;
  await openLocalWorkspace(page);
  await startSql(page, 'select pg_sleep(50)');
  await fromWorkspaceMenu(page, 'Local server');
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await button(page, /active select pg_sleep/).click();
  await chooseFromMenu(page, 'Cancel its statement');
  await button(page, /idle select pg_sleep/).click();
  await chooseFromMenu(page, 'End the session');
  await button(page, /select pg_sleep/).waitFor({ state: 'hidden' });
  await button(page, 'Back').click();
  await see(page, 'SQLSTATE 57014');
  await runSql(page, 'select 1');
  await see(page, 'This tab has a new session');
});

test('a server that the system kills is reported, and comes back with what was committed', async () => {
  const { page } = app;
  await openLocalWorkspace(page);
  await runSql(page, 'create table t as select 7');
  const postmaster = readFileSync(join(app.home, 'server/data/postmaster.pid'), 'utf8');
  process.kill(parseInt(postmaster, 10), 'SIGKILL');
  await see(page, 'The system ended the server');
  await button(page, 'Retry').click();
  await see(page, /^connected$/);
  await runSql(page, 'table t');
  expect(await cells(page)).toEqual(['7']);
});

test('a changed password leads to a way back in, and erasing starts over', async () => {
  const { page } = app;
  await openLocalWorkspace(page);
  await runSql(page, "create table t (); alter role postgres password 'forgotten'");
  await fromWorkspaceMenu(page, 'Local server');
  await button(page, 'Reset access').click();
  await button(sheet(page), 'Reset access').click();
  await button(page, /^postgres /).waitFor();
  await button(page, /^Connection string/).click();
  await button(page, 'Copy').click();
  expect(await clipboard(page)).toMatch(
    /^postgresql:\/\/postgres:\w{48}@127\.0\.0\.1:\d+\/postgres$/,
  );
  await button(page, 'Close').click();
  const history = () =>
    storedIn(app, 'records')
      .match(/history.*/g)
      ?.join();
  await eventually(() => expect(history()).toContain('alter role'));
  expect(history()).not.toContain('forgotten');
  await button(page, /^Erase the server/).click();
  await answerPrompt(page, 'erase', 'Erase');
  await see(page, 'made at the first start');
});
