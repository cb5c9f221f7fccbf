// Photographs the app on the real engine, into .cache/screens. The README's pictures are among them.
import { runTool } from '../../tools/setup/run';
import { button, chooseFromMenu, launchApp, openWorkspaceTab, sheet, sizes } from './app';
import { fromWorkspaceMenu, result, runSql, see, setSql, sqlBox } from './steps';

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
    await runSql(page, 'SELECT nme FROM products;');
    await setSql(page, 'SELECT *\nFROM orders o\nJOIN customers c ON ');
    await shoot('completion');
    for (const tab of ['History', 'Info', 'Explorer']) {
      await openWorkspaceTab(page, tab);
      await shoot(tab.toLowerCase());
    }
    await button(page, 'orders').click();
    await shoot('table');
    await button(page, 'Close').click();
    await fromWorkspaceMenu(page, 'Settings');
    await shoot('settings');
  } finally {
    await app.close();
  }
}

runTool(async () => {
  for (const size of ['small', 'phone', 'tablet'] as const)
    await Promise.all([tour(size, 'dark'), tour(size, 'light')]);
});
