import { readFileSync } from 'node:fs';

import { button, chooseFromMenu, longPress, openWorkspaceTab, sheet, text } from '../support/app';
import { eventually } from '../support/postgres';
import {
  answerPrompt,
  cells,
  changeSetting,
  chooseFile,
  clipboard,
  drag,
  editorTabs,
  fromWorkspaceMenu,
  openLocalWorkspace,
  overrideDevice,
  result,
  runSql,
  see,
  setSql,
  sqlBox,
  startSql,
  storedIn,
  withApp,
} from '../support/steps';

const app = withApp();

beforeEach(() => openLocalWorkspace(app.page));

test('acceptance 5: a script gives one section for each statement', async () => {
  const { page } = app;
  await runSql(page, 'CREATE TABLE t(id int); INSERT INTO t VALUES (1),(2); SELECT * FROM t;');
  for (const number of [1, 2, 3]) expect(await result(page, number).innerText()).toMatch(/\d ms/);
  expect(await result(page, 2).innerText()).toContain('2 rows affected');
  expect(await result(page, 3).innerText()).toContain('2 rows returned');
  expect(await cells(page, 3)).toEqual(['1', '2']);
});

test('acceptance 6: an error shows its SQLSTATE and its place, and enters the history', async () => {
  const { page } = app;
  await runSql(page, 'SELECT * FROM missing;');
  await see(page, 'SQLSTATE 42P01 undefined_table');
  expect(await page.locator('.cm-error-spot').innerText()).toBe('missing');
  await openWorkspaceTab(page, 'History');
  await see(page, /error 42P01/);
});

test('acceptance 7: a table is the first suggestion after FROM', async () => {
  const { page } = app;
  await runSql(page, 'create table t (id int); create table tags ()');
  await setSql(page, 'SELECT * FROM ');
  await page.keyboard.type('t');
  const suggestions = page.getByRole('list', { name: 'Suggestions' }).getByRole('button');
  await eventually(async () =>
    expect((await suggestions.allTextContents()).slice(0, 3)).toEqual([
      't',
      'tags',
      expect.not.stringMatching(/^(t|tags|public)$/),
    ]),
  );
  await suggestions.nth(1).click();
  await button(page, 'Type ;').click();
  await eventually(async () => expect(await sqlBox(page).innerText()).toBe('SELECT * FROM tags;'));
});

test('Tab takes the first suggestion, and long lines wrap until that is switched off', async () => {
  const { page } = app;
  await setSql(page, `/* ${'long '.repeat(40)}*/ sel`);
  await page.keyboard.press('Tab');
  await eventually(async () => expect(await sqlBox(page).innerText()).toMatch(/ SELECT $/));
  const width = async () => (await sqlBox(page).boundingBox())!.width;
  expect(await width()).toBeLessThan(412);
  await fromWorkspaceMenu(page, 'Settings');
  await page.getByRole('switch', { name: 'Wrap long lines' }).click();
  await button(page, 'Back').click();
  await eventually(async () => expect(await width()).toBeGreaterThan(1000));
});

test('an arrow key repeats while it is held', async () => {
  const { page } = app;
  await setSql(page, 'select 1');
  await eventually(() => expect(storedIn(app, 'records')).toContain('cursor\\":8'));
  await button(page, 'Cursor left').hover();
  await page.mouse.down();
  await eventually(() => expect(storedIn(app, 'records')).toContain('cursor\\":0'));
  await page.mouse.up();
  await page.keyboard.type('explain ', { delay: 50 });
  expect(await sqlBox(page).innerText()).toBe('explain select 1');
});

test('a typed EXPLAIN is shown whole, with its indentation', async () => {
  const { page } = app;
  await runSql(page, 'explain select * from generate_series(1, 9) n order by -n');
  expect(await page.getByLabel('Query plan').innerText()).toMatch(
    /\n {2}-> {2}Function Scan on generate_series n .*width=\d+\)$/,
  );
});

test('acceptance 10: the timeout cancels a statement', async () => {
  const { page } = app;
  await changeSetting(page, 'Query timeout', '5');
  await runSql(page, 'SELECT pg_sleep(20);');
  await see(page, /5 s timeout/);
  await openWorkspaceTab(page, 'History');
  await see(page, /cancelled · \d{1,2},\d{3} ms/);
});

test('acceptance 12: tabs come back after a force-close', async () => {
  const { page } = app;
  await setSql(page, 'select 1 -- first');
  await button(page, 'New tab').click();
  await setSql(page, 'select 2 -- second');
  await eventually(() => expect(storedIn(app, 'records')).toContain('-- second'));
  await app.forceCloseAndReopen();
  await openLocalWorkspace(page);
  await see(page, '-- second');
  await editorTabs(page).first().click();
  await see(page, '-- first');
  expect(await editorTabs(page).count()).toBe(2);
});

test('tabs are renamed, keep their own undo, and a closed one can be brought back', async () => {
  const { page } = app;
  await setSql(page, 'select 1');
  await button(page, 'New tab').click();
  await setSql(page, 'select 2');
  await longPress(editorTabs(page).first());
  await chooseFromMenu(page, 'Rename');
  await answerPrompt(page, 'Mine', 'Rename');
  await longPress(editorTabs(page).last());
  await chooseFromMenu(page, 'Close tab');
  await text(page, 'Undo').click();
  await eventually(async () => expect(await sqlBox(page).innerText()).toBe('select 2'));
  await editorTabs(page).first().click();
  await see(page, 'select 1');
  await sqlBox(page).click();
  await page.keyboard.press('Control+z');
  await see(page, 'Write SQL');
  expect(await editorTabs(page).allInnerTexts()).toEqual(['Mine\npostgres', 'Query 2\npostgres']);
});

test('20 tabs run, and the first keeps its transaction', async () => {
  const { page } = app;
  await runSql(page, 'begin; create table t as select 1 as n');
  for (let tab = 2; tab <= 20; tab++) {
    await button(page, 'New tab').click();
    await see(page, 'Write SQL');
    await runSql(page, `select ${tab}`);
    await result(page)
      .getByRole('cell', { name: `${tab}`, exact: true })
      .waitFor();
  }
  await editorTabs(page).first().click();
  await see(page, 'Open transaction');
  await runSql(page, 'table t');
  expect(await cells(page)).toEqual(['1']);
});

test('writes that fail are reported, and a tab is saved once there is room', async () => {
  const { page } = app;
  let isFull = false;
  const refusal = { error: { message: 'The disk is full.' } };
  await overrideDevice(page, ({ method }) => isFull && method === 'setMany' && refusal);
  await openLocalWorkspace(page);
  isFull = true;
  await startSql(page, 'select 1');
  await see(page, 'History could not be saved');
  await setSql(page, 'select 2 -- precious');
  await see(page, 'A tab could not be saved');
  // The toasts lie over the tabs.
  await button(page, 'New tab').dispatchEvent('click');
  await see(page, 'Write SQL');
  expect(storedIn(app, 'records')).not.toContain('precious');
  isFull = false;
  await setSql(page, 'select 3');
  await eventually(() => expect(storedIn(app, 'records')).toContain('precious'));
});

test('the divider and the edge of a column follow a drag', async () => {
  const { page } = app;
  await runSql(page, "select 'a' as first, 'b' as second");
  const box = async () => (await result(page).getByRole('cell').first().boundingBox())!;
  const before = await box();
  await drag(page.getByRole('slider', { name: 'Resize first' }), 60, 0);
  await drag(page.getByRole('slider', { name: 'Resize the editor' }), 0, -100);
  await eventually(async () => {
    const after = await box();
    expect(after.width - before.width).toBeCloseTo(60, -1);
    expect(after.y - before.y).toBeCloseTo(-100, -1);
  });
});

test('Run takes the selection or the statement at the cursor, and offers to fix smart punctuation', async () => {
  const { page } = app;
  await setSql(page, 'select 1;\nselect 2;');
  await longPress(button(page, 'Run'));
  await eventually(async () => expect(await cells(page)).toEqual(['2']));
  await page.keyboard.press('Control+Home');
  await page.keyboard.press('Shift+End');
  await page.keyboard.press('Control+Enter');
  await eventually(async () => expect(await cells(page)).toEqual(['1']));
  await startSql(page, 'select ‘a’ —note');
  await chooseFromMenu(page, 'Fix and run');
  await eventually(async () => expect(await cells(page)).toEqual(['a']));
  expect(await sqlBox(page).innerText()).toBe("select 'a' --note");
});

test('Cancel, format, snippets, Explain, a file and \\copy', async () => {
  const { page } = app;
  await startSql(page, 'select pg_sleep(60)');
  await button(page, 'Cancel').click();
  await see(page, 'SQLSTATE 57014');
  await button(page, 'More editor actions').click();
  await chooseFromMenu(page, 'Format');
  await eventually(async () =>
    expect(await sqlBox(page).innerText()).toBe('select\n  pg_sleep(60)'),
  );

  await button(page, 'More editor actions').click();
  await chooseFile(
    page,
    'load.sql',
    "\ufeffcreate table t (n int);\r\n\\copy t from 'n.csv' csv\r\n",
    () => chooseFromMenu(page, 'Open a .sql file'),
  );
  await see(page, 'load.sql');
  await chooseFile(page, 'n.csv', '1\n2\n3\n', () => button(page, 'Run').click());
  await see(page, '3 rows affected');
  await setSql(page, 'delete from t');
  await button(page, 'Explain').click();
  await chooseFromMenu(page, 'Analyze');
  await see(page, 'Seq Scan on t');
  await runSql(page, 'select count(*) from t');
  expect(await cells(page)).toEqual(['3']);
  await button(page, 'Snippets').click();
  await chooseFromMenu(page, 'Create an index');
  await see(page, /CREATE INDEX ON notes/);
});

test('values open whole, and a result is exported', async () => {
  const { page } = app;
  await runSql(page, `select null as a, '' as b, 'NULL' as c, '{"n":9007199254740993}'::json as d`);
  expect([
    await page.getByLabel('no value').count(),
    await page.getByLabel('empty text').count(),
  ]).toEqual([1, 1]);
  await result(page).getByRole('cell').last().click();
  await text(sheet(page), '"n": 9007199254740993').waitFor();
  await button(page, 'Show the row').click();
  await button(page, 'Copy the row').click();
  expect(await clipboard(page)).toMatch(/^a\tb\tc\td\n\t""\tNULL\t/);
  await button(page, 'Close').click();
  await button(page, 'Copy or share the result').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseFromMenu(page, 'Share as JSON'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    '{"a": null, "b": "", "c": "NULL", "d": {"n":9007199254740993}}',
  );
});

test('10,000 rows by 200 columns scroll with a bounded number of views', async () => {
  const { page } = app;
  await runSql(
    page,
    `select ${Array.from({ length: 200 }, (_, n) => `n + ${n} as c${n}`).join()} from generate_series(1, 12000) n`,
  );
  await see(page, 'First 1,000 of 12,000 rows');
  for (let more = 0; more < 9; more++) await button(page, 'Load more').click();
  await see(page, /counted, not kept/);
  await page.getByTestId('grid-rows').evaluate((rows) => {
    rows.scrollTop = 1e9;
    rows.closest('[role=table]')!.firstElementChild!.scrollLeft = 1e9;
  });
  await page.getByRole('cell', { name: '10199', exact: true }).waitFor();
  expect(await page.getByRole('cell').count()).toBeLessThan(1500);
});

test('a 50 MB value is marked as cut, and a long script jumps to its error', async () => {
  const { page } = app;
  await runSql(page, "select repeat('x', 50000000)");
  await result(page).getByRole('cell').click();
  await see(page, /^Cut: only the start/);
  await button(page, 'Close').click();
  await runSql(page, `${'select 1;\n'.repeat(4999)}select nope;`);
  await see(page, 'Stopped at 5,000 of 5,000 statements');
  await see(page, 'SQLSTATE 42703');
  expect(await page.getByRole('region').count()).toBeLessThan(60);
});
