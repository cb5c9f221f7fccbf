import { z } from 'zod';

import { HistoryLog } from '@/core/history/history-log';
import { parseSetting, settingsSchema } from '@/core/settings';
import { Records } from '@/core/storage/records';

import { memoryStore } from '../../support/fakes';

const format = { name: 'note', version: 1, schema: z.string() };

test('a value far over the limit of one key comes back whole, and leaves nothing when replaced', async () => {
  const store = memoryStore();
  const text = '😀'.repeat(1_500_000);
  await new Records(store, format).put('a', text);
  const reopened = new Records(store, format);
  expect((await reopened.get('a')) === text).toBe(true);
  await reopened.put('a', 'short');
  expect([...store.values.keys()]).toEqual(['note/a']);
});

test('a write that fails half way keeps the old value', async () => {
  const store = memoryStore();
  const records = new Records(store, format);
  await records.put('a', 'x'.repeat(900_000));
  const { setMany } = store;
  store.setMany = (entries) =>
    setMany(entries.slice(0, 1)).then(() => Promise.reject(new Error('disk full')));
  await expect(records.put('a', 'y'.repeat(900_000))).rejects.toThrow('disk full');
  expect(await records.get('a')).toMatch(/^x{900000}$/);
});

test('a damaged or newer record costs no other, and is left as it is', async () => {
  const store = memoryStore();
  await store.setMany([
    ['note/a', '{"version":1,"value":"kept"}'],
    ['note/b', '{"vers'],
    ['note/c', '{"version":2,"value":"new"}'],
    ['note/d', '{"version":1,"value":4}'],
  ]);
  expect(await new Records(store, format).loadAll()).toEqual(['kept']);
  expect(store.values.size).toBe(4);
});

test('settings keep to their ranges', () => {
  expect(settingsSchema.parse({ rowLimit: 99_999, timeoutSec: 5 })).toMatchObject({
    rowLimit: 1000,
    timeoutSec: 5,
  });
  expect(parseSetting('rowLimit', '10,000')).toBe(10_000);
  for (const typed of ['4', '601', '', '7.5'])
    expect(() => parseSetting('timeoutSec', typed)).toThrow('5 to 600');
});

describe('history', () => {
  const DAY = 86_400_000;
  const entry = (n: number, startedAt: number) => ({
    connectionId: `c${n % 2}`,
    database: 'd',
    sql: `select ${n}`,
    startedAt,
    durationMs: 1,
    status: 'ok' as const,
    rowCount: 1,
    errorCode: null,
  });
  const all = (log: HistoryLog) => log.newest(Infinity, () => true);

  test('50,000 entries are not read at launch, and come newest first', async () => {
    const store = memoryStore();
    await new HistoryLog(store).append(
      Array.from({ length: 50_000 }, (_, n) => entry(n, 100 * DAY + n)),
    );
    const log = new HistoryLog(store);
    await log.open(30, 101 * DAY);
    expect(store.reads).toBe(0);
    await log.append([entry(50_000, 101 * DAY)]);
    expect((await log.newest(2, () => true)).map(({ sql }) => sql)).toEqual([
      'select 50000',
      'select 49999',
    ]);
    expect(store.reads).toBeLessThan(5);
    await log.removeConnection('c1');
    expect(await all(log)).toHaveLength(25_001);
  });

  test('pruning is exact, and 0 days keeps all', async () => {
    const log = new HistoryLog(memoryStore());
    await log.append([entry(0, DAY), entry(1, 10.2 * DAY), entry(2, 10.8 * DAY)]);
    await log.open(0, 999 * DAY);
    expect(await all(log)).toHaveLength(3);
    await log.open(30, 40.5 * DAY);
    expect((await all(log)).map(({ sql }) => sql)).toEqual(['select 2']);
  });
});
