import type { ZodType } from 'zod';

import type { KeyValueStore } from '../ports/key-value';
import { createQueue } from '../time';

export interface RecordFormat<Value> {
  /** Starts every key. Never changes once released. */
  name: string;
  version: number;
  schema: ZodType<Value>;
}

/** At three UTF-8 bytes a character, a part stays well under what Android can read back. */
const PART_LENGTH = 400_000;

interface Envelope {
  version: number;
  value?: unknown;
  /** The keys that hold the value's JSON, when it is too long for one. */
  parts?: string[];
}

function splitIntoParts(json: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    parts.push(json.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Versioned records of any size, a key each. Calls take effect in order. A record that is damaged,
 * or of a version that this release does not know, is passed over and left as it is.
 */
export class Records<Value> {
  private readonly inOrder = createQueue();
  private partKeys: Set<string> | null = null;
  private readonly prefix: string;
  private readonly partPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    private readonly format: RecordFormat<Value>,
  ) {
    this.prefix = `${format.name}/`;
    this.partPrefix = `${format.name}+part/`;
  }

  ids(): Promise<string[]> {
    return this.inOrder(async () =>
      (await this.keysUnder(this.prefix)).map((key) => key.slice(this.prefix.length)),
    );
  }

  async get(id: string): Promise<Value | null> {
    return (await this.getMany([id]))[0] ?? null;
  }

  getMany(ids: readonly string[]): Promise<(Value | null)[]> {
    return this.inOrder(async () => {
      if (ids.length === 0) return [];
      const texts = await this.store.getMany(ids.map((id) => this.prefix + id));
      return Promise.all(texts.map((text) => (text === null ? null : this.open(text))));
    });
  }

  async loadAll(): Promise<Value[]> {
    return (await this.getMany(await this.ids())).filter((value) => value !== null);
  }

  put(id: string, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    return this.inOrder(async () => {
      const stale = await this.partsOf([id]);
      const body =
        json.length <= PART_LENGTH
          ? `"value":${json}`
          : `"parts":${JSON.stringify(await this.writeParts(id, json))}`;
      await this.store.setMany([[this.prefix + id, `{"version":${this.format.version},${body}}`]]);
      await this.removeKeys(stale);
    });
  }

  remove(...ids: string[]): Promise<void> {
    return this.inOrder(async () =>
      this.removeKeys([...ids.map((id) => this.prefix + id), ...(await this.partsOf(ids))]),
    );
  }

  async clear(): Promise<void> {
    await this.remove(...(await this.ids()));
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.store.keys()).filter((key) => key.startsWith(prefix));
  }

  private async open(text: string): Promise<Value | null> {
    const envelope = parseJson(text) as Envelope | undefined;
    if (envelope?.version !== this.format.version) return null;
    const value = Array.isArray(envelope.parts)
      ? parseJson(await this.readParts(envelope.parts))
      : envelope.value;
    return this.format.schema.safeParse(value).data ?? null;
  }

  private async readParts(keys: string[]): Promise<string> {
    const parts = await this.store.getMany(keys);
    return parts.includes(null) ? '' : parts.join('');
  }

  /** Under new keys, so that the old value stays whole until the record points to the new one. */
  private async writeParts(id: string, json: string): Promise<string[]> {
    const stem = `${this.partPrefix}${id}/${Math.random().toString(36).slice(2)}`;
    const entries = splitIntoParts(json).map((part, n): [string, string] => [`${stem}.${n}`, part]);
    const keys = entries.map(([key]) => key);
    for (const key of keys) this.partKeys?.add(key);
    await this.store.setMany(entries);
    return keys;
  }

  private async partsOf(ids: string[]): Promise<string[]> {
    this.partKeys ??= new Set(await this.keysUnder(this.partPrefix));
    const owners = new Set(ids);
    return [...this.partKeys].filter((key) =>
      owners.has(key.slice(this.partPrefix.length, key.lastIndexOf('/'))),
    );
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.removeMany(keys);
    for (const key of keys) this.partKeys?.delete(key);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
