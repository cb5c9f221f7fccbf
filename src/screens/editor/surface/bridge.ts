import { applyReplacements } from '@/core/sql/replacements';
import { finishesWithin } from '@/core/time';

import type { FromSurface, Selection, ToSurface } from './protocol';

const FLUSH_PATIENCE_MS = 5000;

export interface BridgeOwner {
  read(tabId: string): { sql: string; cursor: number } | undefined;
  write(tabId: string, change: { sql: string; cursor?: number }): void;
  onMessage(message: FromSurface): void;
}

/** Keeps the app's copy of each tab's text equal to the surface's, and can rebuild the surface from it. */
export class SurfaceBridge {
  revision = 0;
  selection: Selection = { from: 0, to: 0 };
  private transport: ((message: ToSurface) => void) | null = null;
  private ready = false;
  private tabId: string | undefined;
  private look: ToSurface | undefined;
  private readonly tabsOnSurface = new Set<string>();
  private readonly awaitingText = new Set<string>();
  private readonly flushes: (() => void)[] = [];

  constructor(private readonly owner: BridgeOwner) {}

  /** For a new surface, which is told nothing until it says that it is ready. */
  attach(transport: (message: ToSurface) => void): void {
    this.transport = transport;
  }

  detach(): void {
    this.ready = false;
  }

  post(message: ToSurface): void {
    if (message.type === 'look') this.look = message;
    if (this.ready) this.transport?.(message);
  }

  show(tabId: string | undefined): void {
    this.tabId = tabId;
    const tab = tabId === undefined ? undefined : this.owner.read(tabId);
    if (tabId === undefined || !tab) return;
    this.selection = { from: tab.cursor, to: tab.cursor };
    if (!this.ready) return;
    this.post({
      type: 'show',
      tabId,
      cursor: tab.cursor,
      text: this.tabsOnSurface.has(tabId) ? undefined : tab.sql,
    });
    this.tabsOnSurface.add(tabId);
  }

  /** Resolves once every keystroke made so far has reached the app's copy. */
  async flush(): Promise<void> {
    if (!this.ready) return;
    const answered = new Promise<void>((resolve) =>
      this.post({ type: 'flush', id: this.flushes.push(resolve) - 1 }),
    );
    if (!(await finishesWithin(FLUSH_PATIENCE_MS, answered)))
      throw new Error('The editor did not answer. Try again.');
    if (this.awaitingText.size > 0) await this.flush();
  }

  receive(message: FromSurface): void {
    if (message.type === 'ready') this.restore();
    else if (message.type === 'flushed') this.flushes[message.id]?.();
    else if (message.type === 'change') this.apply(message);
    else if (message.type === 'text') {
      this.awaitingText.delete(message.tabId);
      this.owner.write(message.tabId, { sql: message.text });
    }
    this.owner.onMessage(message);
  }

  private restore(): void {
    this.ready = true;
    this.revision = 0;
    this.tabsOnSurface.clear();
    this.awaitingText.clear();
    if (this.look) this.post(this.look);
    this.show(this.tabId);
  }

  private apply({
    tabId,
    revision,
    replacements,
    length,
    selection,
  }: Extract<FromSurface, { type: 'change' }>): void {
    const expected = this.revision + Math.sign(replacements.length);
    this.revision = revision;
    if (tabId === this.tabId) this.selection = selection;
    const tab = this.owner.read(tabId);
    if (!tab || this.awaitingText.has(tabId)) return;
    const sql = applyReplacements(tab.sql, replacements);
    if (revision === expected && sql.length === length)
      return this.owner.write(tabId, { sql, cursor: selection.to });
    this.awaitingText.add(tabId);
    this.post({ type: 'resend', tabId });
  }
}
