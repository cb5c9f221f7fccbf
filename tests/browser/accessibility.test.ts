import type { Page } from 'playwright-core';

import { palettes } from '@/ui/tokens';

import { button, openWorkspaceTab, sizes } from '../support/app';
import { fromWorkspaceMenu, openLocalWorkspace, runSql, see, withApp } from '../support/steps';

describe('on a small phone', () => {
  const app = withApp({ viewport: sizes.small });

  const faultyControls = (page: Page) =>
    page
      .locator(
        '[role=button], [role=tab], [role=switch], [role=menuitem], [role=slider], [role=cell], [role=rowheader], input',
      )
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.getAttribute('aria-label') ?? control.textContent;
          return name && width >= 44 && height >= 44 ? [] : [`${name}: ${width} x ${height}`];
        }),
      );

  test('every control has a name and a 44-point target', async () => {
    const { page } = app;
    async function check(landmark: string | RegExp) {
      await see(page, landmark);
      expect(await faultyControls(page)).toEqual([]);
    }
    await check('No connections yet');
    await button(page, 'Add connection').click();
    await check('SSL mode');
    await button(page, 'Back').click();
    await openLocalWorkspace(page);
    await runSql(page, 'create table t (); begin; select 1; select nope');
    await check('Failed transaction');
    for (const [tab, landmark] of [
      ['Explorer', 'Tables'],
      ['History', /error 42703/],
      ['Info', 'Uptime'],
    ] as const) {
      await openWorkspaceTab(page, tab);
      await check(landmark);
    }
    for (const [item, landmark] of [
      ['Settings', 'Row limit'],
      ['Local server', 'Sample shop'],
    ]) {
      await fromWorkspaceMenu(page, item);
      await check(landmark);
      await button(page, 'Back').click();
    }
  });
});

test.each(Object.entries(palettes))(
  'text has a contrast of 4.5 in the %s theme',
  (_scheme, colors: any) => {
    const channels = (hex: string) =>
      [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
    const luminance = (rgb: number[]) =>
      rgb.reduce(
        (sum, c, i) =>
          sum +
          [0.2126, 0.7152, 0.0722][i] * (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4),
        0.05,
      );
    const tones = ['accent', 'danger', 'warning', 'success'];
    const plain = ['text', 'dim', 'keyword', 'string', 'number', 'comment', 'function', 'type'];
    const weak = ['page', 'card', 'bar'].flatMap((ground) =>
      [...plain, ...tones].filter((name) => {
        // A tone's text sits on the strongest tint of that tone, a button's.
        const tint = tones.includes(name) ? 0.15 : 0;
        const beneath = luminance(
          channels(colors[ground]).map((c, i) => c * (1 - tint) + channels(colors[name])[i] * tint),
        );
        const ink = luminance(channels(colors[tint ? `${name}Text` : name]));
        return Math.max(ink / beneath, beneath / ink) < 4.5;
      }),
    );
    expect(weak).toEqual([]);
  },
);
