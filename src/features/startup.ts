import { AppState } from 'react-native';
import { create } from 'zustand';

import { errorMessage } from '@/core/error-message';
import { removeTemporaryFiles } from '@/platform/user-files';

import { loadConnections } from './connections/store';
import { loadTabs, saveTabs } from './editor/tabs';
import { loadFavorites } from './favorites/store';
import { loadHistory } from './history/store';
import { loadSettings } from './settings/store';
import { probeEverything } from './workspace/store';

export const useStartup = create(() => ({ finished: false, failure: null as string | null }));

/** Fills every store from the device, replacing what it held. Runs at launch and after an erase. */
export async function loadStoredData(): Promise<void> {
  try {
    await Promise.all([
      // History is pruned by a setting.
      loadSettings().then(loadHistory),
      loadFavorites(),
      loadConnections(),
      loadTabs(),
    ]);
    removeTemporaryFiles();
    void probeEverything();
    useStartup.setState({ finished: true, failure: null });
  } catch (cause) {
    useStartup.setState({ finished: true, failure: errorMessage(cause) });
  }
}

// Timers stop in the background, and the app may never come back.
AppState.addEventListener('change', (state) => state !== 'active' && void saveTabs());
