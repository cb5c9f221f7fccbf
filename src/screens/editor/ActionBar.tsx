import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import Network from 'lucide-react-native/icons/network';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCode from 'lucide-react-native/icons/square-code';
import Star from 'lucide-react-native/icons/star';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { snippets } from '@/core/sql/snippets';
import { cancelRun, useRuns } from '@/features/editor/runs';
import { useFavorites } from '@/features/favorites/store';
import { Button, IconButton, oneLine, reportFailure, showMenu } from '@/ui';

import { FavoriteSheet } from '../favorites/FavoriteSheet';
import { bridge, chosenSql, format, openFile, run } from './editor-actions';

function offerSnippets(): void {
  const item = ({ name, sql }: { name: string; sql: string }) => ({
    label: name,
    description: oneLine(sql).slice(0, 80),
    onPress: () => bridge.post({ type: 'insert', text: `${sql}\n` }),
  });
  showMenu({
    title: 'Snippets',
    items: [
      ...useFavorites.getState().favorites.map((favorite) => ({ ...item(favorite), icon: Star })),
      ...snippets.map((snippet) => ({ ...item(snippet), icon: SquareCode })),
    ],
  });
}

const offerExplain = () =>
  showMenu({
    title: 'Explain the statement at the cursor',
    items: [
      {
        label: 'Show the plan',
        description: 'Estimates only. Nothing is run.',
        icon: Network,
        onPress: () => run('statement', 'plan'),
      },
      {
        label: 'Analyze',
        description: 'Runs it for real times, then rolls its writes back.',
        icon: Gauge,
        onPress: () => run('statement', 'analyze'),
      },
    ],
  });

const offerMore = () =>
  showMenu({
    title: 'Editor',
    items: [
      {
        label: 'Run the statement at the cursor',
        description: 'Or hold Run.',
        icon: Play,
        onPress: () => run('statement'),
      },
      {
        label: 'Find and replace',
        icon: Search,
        onPress: () => bridge.post({ type: 'command', name: 'find' }),
      },
      {
        label: 'Format',
        icon: WandSparkles,
        onPress: format,
      },
      {
        label: 'Open a .sql file',
        icon: FileUp,
        onPress: () => openFile().catch(reportFailure('Could not open the file')),
      },
    ],
  });

export function ActionBar({ tabId }: { tabId: string }) {
  const running = useRuns((runs) => runs[tabId]?.running);
  const [favoriteSql, setFavoriteSql] = useState<string>();
  const saveFavorite = () =>
    chosenSql('everything').then(
      (chosen) => setFavoriteSql(chosen?.sql),
      reportFailure('Nothing was saved'),
    );
  return (
    <View className="flex-row items-center border-t border-border bg-bar pl-2">
      {running ? (
        <Button
          label="Cancel"
          variant="danger"
          icon={Square}
          onPress={() => cancelRun(tabId)}
          className="min-w-24"
        />
      ) : (
        <Button
          label="Run"
          variant="main"
          icon={Play}
          onPress={run}
          onLongPress={() => run('statement')}
          className="min-w-24"
        />
      )}
      <View className="flex-1" />
      <IconButton icon={Network} label="Explain" disabled={running} onPress={offerExplain} />
      <IconButton icon={SquareCode} label="Snippets" onPress={offerSnippets} />
      <IconButton icon={Star} label="Save to favorites" onPress={saveFavorite} />
      <IconButton icon={Ellipsis} label="More editor actions" onPress={offerMore} />
      {favoriteSql !== undefined && (
        <FavoriteSheet favorite={{ sql: favoriteSql }} onClose={() => setFavoriteSql(undefined)} />
      )}
    </View>
  );
}
