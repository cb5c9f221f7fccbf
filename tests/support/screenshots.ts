// Photographs the app on the real engine, into .cache/screens. The README's pictures are among them.
import { readFileSync } from 'node:fs';

import { runTool } from '../../tools/setup/run';
import { button, chooseFromMenu, launchApp, openWorkspaceTab, sheet, sizes, text } from './app';
import {
  answerPrompt,
  chooseFile,
  fromWorkspaceMenu,
  result,
  runSql,
  see,
  setSql,
  sqlBox,
} from './steps';

const QUERY = `SELECT c.name, c.city,
  sum(t.total) AS spent
FROM customers c
JOIN order_totals t
  ON t.customer_id = c.id
GROUP BY c.id
ORDER BY spent DESC;`;

async function tour(size: keyof typeof sizes, colorScheme: 'dark' | 'light') {
  const app = await launchApp({ viewport: sizes[size], colorScheme, deviceScaleFactor: 1.5 });
  const { page } = app;
  async function shoot(name: string) {
    await page.waitForTimeout(400);
    await app.screenshot(`${size}-${colorScheme}-${name}`);
  }
  try {
    await see(page, 'No connections yet');
    await shoot('home');
    await button(page, 'Add connection').click();
    await button(page, 'Save').click();
    await shoot('form');
    await button(page, 'Back').click();
    await button(page, 'Start').click();
    await button(page, 'Sample shop').click();
    await button(sheet(page), 'Create').click();
    await button(page, /^shop /).waitFor();
    await shoot('server');
    await button(page, /^shop /).click();
    await runSql(page, QUERY);
    await sqlBox(page).blur();
    await shoot('editor');
    await result(page).getByRole('rowheader').first().click();
    await shoot('record');
    await button(page, 'Close').click();
    await button(page, 'Explain').click();
    await chooseFromMenu(page, 'Analyze');
    await see(page, 'In all');
    await shoot('plan');
    await button(page, 'Save to favorites').click();
    await sheet(page).getByLabel('Tags').fill('report, monthly');
    await answerPrompt(page, 'Best customers', 'Save');
    await see(page, 'Saved to favorites');
    await text(page, 'Saved to favorites').waitFor({ state: 'hidden' });
    await runSql(page, 'TABLE orders;');
    await setSql(page, 'SELECT *\nFROM orders o\nJOIN customers c ON ');
    await shoot('completion');
    await runSql(page, 'BEGIN;\nTABLE products;\nSELECT nme FROM products;');
    await shoot('error');
    for (const [tab, landmark] of [
      ['History', /error 42703/],
      ['Favorites', 'monthly'],
      ['Info', 'work_mem'],
      ['Explorer', 'Sequences'],
    ] as const) {
      await openWorkspaceTab(page, tab);
      await see(page, landmark);
      await shoot(tab.toLowerCase());
    }
    await button(page, 'orders').click();
    await shoot('table');
    await button(page, 'Close').click();
    await fromWorkspaceMenu(page, 'Back up');
    await shoot('backup');
    const download = page.waitForEvent('download');
    await button(page, 'Back up').click();
    await see(page, 'Backup saved');
    await shoot('backup-saved');
    await button(page, 'Back').click();
    await fromWorkspaceMenu(page, 'Restore');
    await chooseFile(page, 'shop.sql', readFileSync(await (await download).path()), () =>
      button(page, 'Choose file').click(),
    );
    await see(page, 'Name of the new database');
    await shoot('restore');
    await button(page, 'Back').click();
    await fromWorkspaceMenu(page, 'Settings');
    await shoot('settings');
    await button(page, /^About/).click();
    await shoot('about');
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await fromWorkspaceMenu(page, 'Local server');
    for (const [view, landmark] of [
      ['Sessions', /aborted/],
      ['Log', /ready to accept/],
    ] as const) {
      await page.getByRole('tab', { name: view }).click();
      await see(page, landmark);
      await shoot(view.toLowerCase());
    }
  } finally {
    await app.close();
  }
}

runTool(async () => {
  for (const size of ['small', 'phone', 'tablet'] as const)
    await Promise.all([tour(size, 'dark'), tour(size, 'light')]);
});
