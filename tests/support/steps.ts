import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { decodeFrame, encodeFrame, type HostCall } from '@/platform/preview-protocol';

import { button, launchApp, sheet, text, type App } from './app';

export const sqlBox = (page: Page) => page.getByRole('textbox', { name: 'SQL' });

export const result = (page: Page, number = 1) =>
  page.getByRole('region', { name: `Result ${number}`, exact: true });

export const editorTabs = (page: Page) =>
  page.getByRole('tablist', { name: 'Editor tabs' }).getByRole('tab');

/** From Home: tapping the card starts the server and opens the editor. */
export async function openLocalWorkspace(page: Page) {
  await button(page, /^Local server, /).click();
  await sqlBox(page).waitFor();
}

export async function setSql(page: Page, sql: string) {
  await sqlBox(page).click();
  await page.keyboard.press('Control+a');
  // As a paste: Chromium takes minutes to insert thousands of lines as typed text.
  await sqlBox(page).evaluate((box, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pasted);
    box.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, sql);
}

export async function startSql(page: Page, sql: string) {
  await setSql(page, sql);
  await button(page, 'Run').click();
}

/** Runs a script and waits for its end. */
export async function runSql(page: Page, sql: string) {
  const earlier = await page.getByRole('region').first().elementHandles();
  await startSql(page, sql);
  await earlier[0]?.waitForElementState('hidden');
  await page.getByRole('region').first().waitFor();
  // Thousands of statements can take minutes on a busy machine.
  await button(page, 'Run').waitFor({ timeout: 200_000 });
}

export const cells = (page: Page, number = 1) =>
  result(page, number).getByRole('cell').allTextContents();

export async function answerPrompt(page: Page, typed: string, action: string) {
  await sheet(page).getByRole('textbox').first().fill(typed);
  await button(sheet(page), action).click();
}

export async function fromWorkspaceMenu(page: Page, item: string) {
  await button(page, 'Workspace menu').click();
  await page.getByRole('menuitem', { name: item }).click();
}

export const see = (page: Page, content: string | RegExp) => text(page, content).waitFor();

/** Gives each test a fresh install. */
export function withApp(...args: Parameters<typeof launchApp>): App {
  const app = {} as App;
  beforeEach(async () => void Object.assign(app, await launchApp(...args)));
  afterEach(() => app.close());
  return app;
}

export async function changeSetting(page: Page, name: string, value: string) {
  await fromWorkspaceMenu(page, 'Settings');
  await button(page, new RegExp(`^${name}`)).click();
  await answerPrompt(page, value, 'Save');
  await sheet(page).waitFor({ state: 'hidden' });
  await button(page, 'Back').click();
}

export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** All that the app has stored, as text. */
export const storedIn = (app: App, folder: 'records' | 'secrets') =>
  readdirSync(join(app.home, folder))
    .filter((name) => name.endsWith('.json'))
    .map((name) => readFileSync(join(app.home, folder, name), 'utf8'))
    .join('\n');

/** Reloads the app with a stand-in for those calls to the device that `answer` gives a reply to. */
export async function overrideDevice(page: Page, answer: (call: HostCall) => object | false) {
  await page.routeWebSocket(/host/, (link) => {
    const host = link.connectToServer();
    link.onMessage((frame) => {
      const call = decodeFrame<HostCall>(frame as Buffer);
      const reply = answer(call);
      if (reply) link.send(Buffer.from(encodeFrame({ id: call.id, ...reply })));
      else host.send(frame);
    });
  });
  await page.reload();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
  open: () => Promise<unknown>,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function drag(handle: Locator, right: number, down: number) {
  const { mouse } = handle.page();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 4 });
  await mouse.up();
}
