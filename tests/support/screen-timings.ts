// Times the app through its screens on large inputs. A benchmark, not a test.
import { join } from 'node:path';

import { HistoryLog } from '@/core/history/history-log';
import { createFileKeyValueStore } from '@/platform/node/key-value';

import { elapsedMs } from '../../tools/bench/harness';
import { runTool } from '../../tools/setup/run';
import { button, chooseFromMenu, launchApp, openWorkspaceTab } from './app';
import { openLocalWorkspace, runSql, see, setSql } from './steps';

runTool(async () => {
  // Without a JIT, as on a phone. Here that slows CodeMirror and the driver too.
  const app = await launchApp({}, ['--js-flags=--jitless']);
  const { page } = app;
  page.setDefaultTimeout(300_000);
  const time = async (what: string, work: () => Promise<unknown>, times = 1) =>
    console.log(`${what}: ${Math.round((await elapsedMs(work)) / times)} ms`);
  const launch = () => page.reload().then(() => see(page, 'No connections yet'));
  const keystroke = (what: string) =>
    time(
      `a keystroke with suggestions, ${what}`,
      () =>
        page.keyboard
          .type('select * from table_49')
          .then(() => page.getByLabel('table_49', { exact: true }).waitFor()),
      22,
    );
  const wide = (columns: number) =>
    `select ${Array.from({ length: columns }, (_, n) => `n + ${n}`).join()} from generate_series(1, 10000) n`;
  try {
    await time('launch, no history', launch);
    const entries = Array.from({ length: 50_000 }, (_, n) => ({
      connectionId: 'local',
      database: 'postgres',
      sql: `select * from orders where id = ${n};`,
      startedAt: Date.now(),
      durationMs: 1,
      status: 'ok' as const,
      rowCount: 1,
      errorCode: null,
    }));
    await app.forceCloseAndReopen(() =>
      new HistoryLog(createFileKeyValueStore(join(app.home, 'records'))).append(entries),
    );
    await time('launch, 50,000 history entries', launch);
    await openLocalWorkspace(page);
    await time('open History', () =>
      openWorkspaceTab(page, 'History').then(() => see(page, 'id = 49999')),
    );
    await time('search all of it', () =>
      page
        .getByLabel('Search history')
        .fill('id = 7;')
        .then(() => see(page, 'id = 7;')),
    );
    await openWorkspaceTab(page, 'Editor');

    await runSql(page, 'create table table_49 (id int)');
    await setSql(page, ' ');
    await keystroke('one table');
    await runSql(
      page,
      "do $$ begin for n in 50..5048 loop execute format('create table table_%s (a int, b int, c int)', n); if n % 500 = 0 then commit; end if; end loop; end $$",
    );
    await time('open the explorer, 5,000 tables', () =>
      openWorkspaceTab(page, 'Explorer').then(() => see(page, 'table_100')),
    );
    await openWorkspaceTab(page, 'Editor');
    await setSql(page, ' ');
    await keystroke('5,000 tables');
    await setSql(page, "insert into table_50 values (1, 2, 3); -- it's a row\n".repeat(20_000));
    await keystroke('5,000 tables and a 1 MB script');

    for (const count of [500, 5000])
      await time(`a script of ${count} statements`, () =>
        runSql(page, 'select 1;\n'.repeat(count)),
      );
    await time('10 million rows', () => runSql(page, 'select generate_series(1, 10000000)'));
    for (const columns of [20, 200]) {
      await time(`10,000 rows by ${columns} columns`, () => runSql(page, wide(columns)));
      const scroll = () =>
        page.evaluate(`(async () => { const rows = document.querySelector('[data-testid=grid-rows]');
          for (let step = 0; step < 100; step++) { rows.scrollTop += 64; await new Promise(requestAnimationFrame); } })()`);
      await time('  a frame of scrolling it', scroll, 100);
      await button(page, 'Copy or share the result').click();
      await time('  its CSV', () =>
        Promise.all([page.waitForEvent('download'), chooseFromMenu(page, 'Share as CSV')]),
      );
    }
  } finally {
    await app.close();
  }
});
