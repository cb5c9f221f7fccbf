import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { BrowserContextOptions, Locator, Page } from 'playwright-core';

import { projectRoot } from '../../tools/setup/cache';
import { launchChromium } from '../../tools/setup/chromium';

export const sizes = {
  small: { width: 360, height: 640 },
  phone: { width: 412, height: 869 },
  tablet: { width: 1024, height: 768 },
};

/** `npm start`, on a data folder of the test's own. */
async function startPreview(home: string) {
  const args = ['tools/launch.mjs', 'tools/preview/main.ts', '--data', home];
  const host = spawn(process.execPath, args, {
    cwd: projectRoot,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(host, 'exit');
  let complaints = '';
  host.stderr.on('data', (text) => (complaints += text));
  for await (const line of createInterface(host.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url, stop: (signal: NodeJS.Signals) => (host.kill(signal), ended) };
  }
  throw new Error(`The preview did not start:\n${complaints}`);
}

export type App = Awaited<ReturnType<typeof launchApp>>;

/** A fresh install in Chromium, on the real engine. `close` fails if the page threw or called out. */
export async function launchApp(options: BrowserContextOptions = {}, chromiumFlags: string[] = []) {
  const home = mkdtempSync(join(tmpdir(), 'tuskbench-app-'));
  chmodSync(home, 0o711);
  let preview = await startPreview(home);
  const browser = await launchChromium(chromiumFlags);
  const context = await browser.newContext({
    viewport: sizes.phone,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.TUSKBENCH_PATIENCE_MS ?? 45_000));
  const page = await context.newPage();
  const faults: string[] = [];
  const checkAddress = (url: string) => {
    const isOurs = /^(data|blob):/.test(url) || new URL(url).host === new URL(preview.url).host;
    if (!isOurs) faults.push(`The page contacted ${url}`);
  };
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('request', (request) => checkAddress(request.url()));
  page.on('websocket', (link) => checkAddress(link.url()));
  await page.goto(preview.url);

  return {
    page,
    context,
    /** The folder that stands for the phone's private storage. */
    home,
    /** Kills the app and its host without warning, and opens it again on the same data. */
    async forceCloseAndReopen(whileClosed?: () => unknown) {
      await preview.stop('SIGKILL');
      await page.goto('about:blank');
      await whileClosed?.();
      preview = await startPreview(home);
      await page.goto(preview.url);
    },
    /** Saves .cache/screens/NAME.png. */
    screenshot: (name: string) =>
      page.screenshot({ path: join(projectRoot, '.cache', 'screens', `${name}.png`) }),
    async close() {
      await browser.close();
      await preview.stop('SIGTERM');
      rmSync(home, { recursive: true, force: true, maxRetries: 5 });
      if (faults.length > 0) throw new Error(faults.join('\n'));
    },
  };
}

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Visible text only: screens beneath the current one stay in the page. */
export const text = (scope: Page | Locator, content: string | RegExp) =>
  scope.getByText(content).filter({ visible: true }).first();

export const sheet = (page: Page) => page.getByRole('dialog');

export const chooseFromMenu = (page: Page, name: string | RegExp) =>
  page.getByRole('menuitem', { name }).click();

export const openWorkspaceTab = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Workspace' }).getByRole('tab', { name }).click();

export const longPress = (target: Locator) => target.click({ delay: 900 });
