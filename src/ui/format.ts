export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** Such as "1 row" or "1,200 rows". */
export const formatCountOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;

export const formatMilliseconds = (ms: number): string =>
  `${ms < 10 ? Number(ms.toFixed(ms < 1 ? 2 : 1)) : formatCount(Math.round(ms))} ms`;

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** In steps of 1,024, as pg_size_pretty counts. */
export function formatBytes(bytes: number): string {
  const step = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), BYTE_UNITS.length - 1);
  const amount = bytes / 1024 ** step;
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${BYTE_UNITS[step]}`;
}

/** The start of a text on one line, for a list row. */
export const oneLine = (text: string): string => text.slice(0, 400).replace(/\s+/g, ' ').trim();
