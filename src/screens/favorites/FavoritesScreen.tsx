import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { removeFavorite, useFavorites, type Favorite } from '@/features/favorites/store';
import {
  Badge,
  confirm,
  copyText,
  EmptyState,
  IconButton,
  ListRow,
  oneLine,
  reportFailure,
  SearchBar,
  showMenu,
} from '@/ui';

import { useOpenInEditor } from '../workspace/useOpenInEditor';
import { FavoriteSheet } from './FavoriteSheet';

async function confirmDelete({ id, name }: Favorite) {
  const question = { title: `Delete "${name}"?`, action: 'Delete', destructive: true };
  if (await confirm(question)) await removeFavorite(id).catch(reportFailure('Could not delete'));
}

export function FavoritesScreen() {
  const { favorites } = useFavorites();
  const openInEditor = useOpenInEditor();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Favorite | null>(null);

  if (favorites.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title="No favorites yet"
        hint="Save a statement from the editor, or star one in History."
      />
    );
  }

  const wanted = search.trim().toLowerCase();
  const shown = favorites.filter(({ name, sql, tags }) =>
    [name, ...tags, sql].some((text) => wanted === '' || text.toLowerCase().includes(wanted)),
  );
  const open = ({ sql, name }: Favorite) => openInEditor({ sql, title: name });
  const offerActions = (favorite: Favorite) =>
    showMenu({
      title: favorite.name,
      items: [
        { label: 'Open in a new tab', icon: SquareTerminal, onPress: () => open(favorite) },
        { label: 'Rename or tag', icon: Pencil, onPress: () => setEditing(favorite) },
        { label: 'Copy SQL', icon: Copy, onPress: () => copyText(favorite.sql) },
        { label: 'Delete', icon: Trash, destructive: true, onPress: () => confirmDelete(favorite) },
      ],
    });

  return (
    <View className="flex-1">
      <SearchBar label="Search favorites" value={search} onChangeText={setSearch} />
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon={SearchX} title="No favorite matches" />}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={oneLine(item.sql)}
            badges={item.tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
            onPress={() => open(item)}
            onLongPress={() => offerActions(item)}
            trailing={
              <IconButton
                icon={EllipsisVertical}
                label={`Actions for ${item.name}`}
                onPress={() => offerActions(item)}
              />
            }
          />
        )}
      />
      {editing && <FavoriteSheet favorite={editing} onClose={() => setEditing(null)} />}
    </View>
  );
}
