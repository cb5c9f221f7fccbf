import { create } from 'zustand';

import { defaultSettings, settingsSchema, type Settings } from '@/core/settings';
import { Records } from '@/core/storage/records';
import { keyValueStore } from '@/platform/key-value';

const records = new Records(keyValueStore, {
  name: 'settings',
  version: 1,
  schema: settingsSchema,
});

export const useSettings = create<Settings>(() => defaultSettings);

export async function loadSettings(): Promise<void> {
  useSettings.setState((await records.get('app')) ?? defaultSettings);
}

/** Takes effect at once; rejects when it could not be stored. */
export function changeSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(change);
  return records.put('app', useSettings.getState());
}
