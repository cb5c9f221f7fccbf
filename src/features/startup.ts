import { create } from 'zustand';

import { errorMessage } from '@/core/error-message';

import { loadFavorites } from './favorites/store';
import { loadHistory } from './history/store';
import { loadSettings } from './settings/store';

export const useStartup = create(() => ({ finished: false, failure: null as string | null }));

/** Fills every store from the device, replacing what it held. Runs at launch and after an erase. */
export async function loadStoredData(): Promise<void> {
  try {
    await Promise.all([
      // History is pruned by a setting.
      loadSettings().then(loadHistory),
      loadFavorites(),
    ]);
    useStartup.setState({ finished: true, failure: null });
  } catch (cause) {
    useStartup.setState({ finished: true, failure: errorMessage(cause) });
  }
}
