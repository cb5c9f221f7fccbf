import { useState } from 'react';

import { errorMessage } from '@/core/error-message';
import { saveFavorite, type Favorite } from '@/features/favorites/store';
import { Field, oneLine, QuestionSheet, Text, toast } from '@/ui';

interface FavoriteSheetProps {
  /** A saved favorite to change, or just the SQL of a new one. */
  favorite: Pick<Favorite, 'sql'> & Partial<Favorite>;
  onClose: () => void;
}

const parseTags = (text: string) => [
  ...new Set(
    text
      .split(',')
      .map((tag) => tag.trim())
      .filter(Boolean),
  ),
];

export function FavoriteSheet({ favorite, onClose }: FavoriteSheetProps) {
  const [initial] = useState({ name: favorite.name ?? '', tags: favorite.tags?.join(', ') ?? '' });
  const [name, setName] = useState(initial.name);
  const [tags, setTags] = useState(initial.tags);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const isNew = favorite.id === undefined;

  async function save() {
    if (busy) return;
    if (name.trim() === '') return setError('Enter a name.');
    setBusy(true);
    try {
      await saveFavorite({ ...favorite, name: name.trim(), tags: parseTags(tags) });
      if (isNew) toast.success('Saved to favorites');
      onClose();
    } catch (cause) {
      setError(`Not saved: ${errorMessage(cause)}`);
      setBusy(false);
    }
  }

  const title = isNew ? 'Save to favorites' : 'Rename favorite';
  return (
    <QuestionSheet
      question={{ title, action: 'Save' }}
      busy={busy}
      onAgree={save}
      onClose={onClose}
    >
      <Text size="secondary" tone="dim" numberOfLines={2}>
        {oneLine(favorite.sql)}
      </Text>
      <Field
        label="Name"
        autoFocus
        maxLength={80}
        defaultValue={initial.name}
        error={error}
        onChangeText={(typed) => {
          setName(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Field
        label="Tags"
        hint="Optional. Separate them with commas."
        maxLength={200}
        defaultValue={initial.tags}
        onChangeText={setTags}
        onSubmitEditing={save}
      />
    </QuestionSheet>
  );
}
