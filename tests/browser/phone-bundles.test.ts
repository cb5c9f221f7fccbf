import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SurfaceBridge } from '@/screens/editor/surface/bridge';
import { palettes } from '@/ui/tokens';

import { ensurePhoneExport } from '../../tools/setup/app-export';
import { launchChromium } from '../../tools/setup/chromium';

let files: string[];

beforeAll(async () => {
  const folder = await ensurePhoneExport();
  files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) =>
    join(folder, file),
  );
}, 1_200_000);

test.each(['android', 'ios'])('the %s bundle holds no preview or fake code', (platform) => {
  const bundle = readFileSync(
    files.find((file) => file.includes(`/js/${platform}/`))!,
    'utf8',
  );
  expect(bundle.includes('PgSocket')).toBe(true);
  expect(
    ['preview host', '/host?token', 'FakePgClient', 'setpriv'].filter((marker) =>
      bundle.includes(marker),
    ),
  ).toEqual([]);
});

test("the editor's page keeps the app's text exact through a slow bridge, and survives being killed", async () => {
  const browser = await launchChromium();
  const tabs: Record<string, { sql: string; cursor: number }> = {
    a: { sql: 'select é😀', cursor: 10 },
    b: { sql: '', cursor: 0 },
  };
  const bridge = new SurfaceBridge({
    read: (id) => tabs[id],
    write: (id, change) => Object.assign(tabs[id], change),
    onMessage() {},
  });
  const requests: string[] = [];
  let dropNextChange = false;
  /** Delivers in order, but late. */
  const slowly = () => {
    let last: Promise<unknown> = Promise.resolve();
    return (deliver: () => unknown) =>
      void (last = last
        .then(() => new Promise((wake) => setTimeout(wake, 10)))
        .then(deliver)
        .catch(() => {}));
  };

  async function openWebView() {
    const page = await browser.newPage();
    const [toApp, toPage] = [slowly(), slowly()];
    page.on('request', (request) => requests.push(request.url()));
    await page.exposeFunction('postToApp', (json: string) => {
      const { type, data } = JSON.parse(json);
      if (type !== '$$native_action') return;
      if (dropNextChange && data.args[0].replacements?.length) dropNextChange = false;
      else toApp(() => bridge.receive(data.args[0]));
    });
    await page.addInitScript(`window.ReactNativeWebView = { postMessage: (json) => postToApp(json),
      injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names: ['send'], props: {} } }) }`);
    bridge.detach();
    bridge.attach((message) =>
      toPage(() =>
        page.evaluate(`window._domRefProxy.receive(${JSON.stringify(JSON.stringify(message))})`),
      ),
    );
    await page.goto(`file://${files.find((file) => /www\.bundle\/.*\.html$/.test(file))}`);
    return page;
  }

  try {
    bridge.post({ type: 'look', colors: palettes.dark, fontSize: 13, dark: true, wrapLines: true });
    bridge.show('a');
    const page = await openWebView();
    await page.getByText('é😀').click();
    await page.keyboard.press('End');
    await page.keyboard.type(" -- it's\nfrom t");
    await bridge.flush();
    expect(tabs.a.sql).toBe("select é😀 -- it's\nfrom t");
    dropNextChange = true;
    await page.keyboard.type('ab');
    await bridge.flush();
    expect(tabs.a.sql).toMatch(/from tab$/);

    await page.close();
    const revived = await openWebView();
    await revived.getByText('from tab').waitFor();
    expect((await revived.locator('.cm-editor').boundingBox())?.height).toBe(
      revived.viewportSize()?.height,
    );
    expect(requests.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
  } finally {
    await browser.close();
  }
});
