import { z } from 'zod';

export const settingLimits = {
  fontSize: { min: 8, max: 32, initial: 13 },
  rowLimit: { min: 1, max: 10_000, initial: 1000 },
  timeoutSec: { min: 5, max: 600, initial: 60 },
  /** 0 keeps history for ever. */
  historyDays: { min: 0, max: 3650, initial: 30 },
};

export type NumericSetting = keyof typeof settingLimits;

function wholeNumber(name: NumericSetting) {
  const { min, max, initial } = settingLimits[name];
  return z.int().min(min).max(max).catch(initial);
}

/** A value that is missing or out of range takes its default, and the others stand. */
export const settingsSchema = z.object({
  fontSize: wholeNumber('fontSize'),
  rowLimit: wholeNumber('rowLimit'),
  timeoutSec: wholeNumber('timeoutSec'),
  historyDays: wholeNumber('historyDays'),
  wrapLines: z.boolean().catch(true),
  theme: z.enum(['system', 'dark', 'light']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = settingsSchema.parse({});

export function parseSetting(name: NumericSetting, typed: string): number {
  const { min, max } = settingLimits[name];
  const digits = /^\s*(\d+|\d{1,3}(,\d{3})+)\s*$/.test(typed);
  const value = digits ? Number(typed.replaceAll(',', '')) : NaN;
  if (value >= min && value <= max) return value;
  throw new Error(`Enter a whole number from ${min} to ${max}.`);
}
