import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import Star from 'lucide-react-native/icons/star';

import type { HistoryEntry } from '@/core/history/history-log';
import { connectionName } from '@/features/connections/store';
import {
  removeFavorite,
  saveFavorite,
  useFavorites,
  type Favorite,
} from '@/features/favorites/store';
import { useWorkspace } from '@/features/workspace/store';
import {
  confirm,
  copyText,
  formatCountOf,
  formatMilliseconds,
  IconButton,
  ListRow,
  oneLine,
  reportFailure,
  toast,
} from '@/ui';

import { useOpenInEditor } from '../workspace/useOpenInEditor';

const stripes = { ok: 'success', error: 'danger', cancelled: 'warning' } as const;

function describe(entry: HistoryEntry): string {
  const { status, errorCode, rowCount, startedAt } = entry;
  const outcome = [
    status === 'error' && errorCode !== null ? `error ${errorCode}` : status,
    formatMilliseconds(entry.durationMs),
    status === 'ok' && rowCount !== null && formatCountOf(rowCount, 'row'),
    format(startedAt, isToday(startedAt) ? 'HH:mm:ss' : 'd MMM yyyy HH:mm'),
  ];
  return `${outcome.filter(Boolean).join(' · ')}\n${connectionName(entry.connectionId)} / ${entry.database}`;
}

const nameFor = (sql: string) => [...oneLine(sql)].slice(0, 60).join('');

async function toggleStar({ id, sql }: HistoryEntry, favorite: Favorite | undefined) {
  // The entry's id doubles as the favorite's, so that a double tap cannot save it twice.
  if (!favorite) return saveFavorite({ id, name: nameFor(sql), sql, sourceHistoryId: id });
  const edited = favorite.name !== nameFor(sql) || favorite.tags.length > 0;
  const question = { title: `Remove "${favorite.name}" from favorites?`, action: 'Remove' };
  if (!edited || (await confirm(question))) await removeFavorite(favorite.id);
}

// The start of a statement can mean something else than the whole, so it never reaches the editor.
const explainCut = () =>
  toast.info('This statement was too long to keep. Only its start is listed.');

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const openInEditor = useOpenInEditor();
  const ranHere = useWorkspace(({ connectionId }) => connectionId === entry.connectionId);
  const favorite = useFavorites(({ favorites }) =>
    favorites.find(({ sourceHistoryId }) => sourceHistoryId === entry.id),
  );
  const open = () =>
    openInEditor({ sql: entry.sql, database: ranHere ? entry.database : undefined });
  return (
    <ListRow
      title={oneLine(entry.sql)}
      titleLines={2}
      detail={describe(entry)}
      stripe={stripes[entry.status]}
      onPress={entry.cut ? explainCut : open}
      onLongPress={entry.cut ? explainCut : () => copyText(entry.sql)}
      trailing={
        <IconButton
          icon={Star}
          label={favorite ? 'Remove from favorites' : 'Add to favorites'}
          tone={favorite ? 'accent' : 'dim'}
          filled={favorite !== undefined}
          disabled={entry.cut}
          onPress={() =>
            toggleStar(entry, favorite).catch(reportFailure('Favorites could not be saved'))
          }
        />
      }
    />
  );
}
