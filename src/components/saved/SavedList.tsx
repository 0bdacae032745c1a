import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { getRowEdges } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { VirtualList } from '@/components/ui/VirtualList';
import { useSavedItemRemoval, useSavedItems } from '@/hooks/saved/useSavedItems';
import { buildNoteHref } from '@/lib/saved/notes';
import type { SavedItem, SavedKind } from '@/lib/saved/savedItems';

import { SavedRow } from './SavedRow';

const EMPTY_STATES = {
  favourites: {
    icon: 'heart-outline',
    title: 'No favourites yet',
    message: 'Tap Favourite while reading to keep an Act, rule or case close to hand.',
  },
  bookmarks: {
    icon: 'bookmark-outline',
    title: 'No bookmarks yet',
    message: 'Tap Bookmark while reading to come straight back to that section.',
  },
  notes: {
    icon: 'create-outline',
    title: 'No notes yet',
    message: 'Tap Note while reading to write on a section. Notes stay on this phone.',
  },
  history: {
    icon: 'time-outline',
    title: 'No history yet',
    message: 'What you read is listed here, and reopens where you stopped.',
  },
} as const;

const LIBRARY_ACTION = { label: 'Open the Library', onPress: () => router.dismissTo('/library') };

function formatItemName({ title, sectionLabel }: SavedItem): string {
  return sectionLabel ? `${title}, ${sectionLabel}` : title;
}

type Props = { kind: SavedKind };

export function SavedList({ kind }: Props) {
  const query = useSavedItems(kind);
  const removeItem = useSavedItemRemoval(kind);

  const renderActions = (item: SavedItem) => (
    <>
      {kind === 'notes' && (
        <IconButton
          icon="create-outline"
          label={`Edit note on ${formatItemName(item)}`}
          size={20}
          color="primary"
          onPress={() =>
            router.push(buildNoteHref({ documentId: item.documentId, noteId: item.id }))
          }
        />
      )}
      <IconButton
        icon="trash-outline"
        label={`Remove ${formatItemName(item)}`}
        size={20}
        color="textSecondary"
        onPress={() => removeItem(item.id)}
      />
    </>
  );

  return (
    <QueryView query={query}>
      {(items) => (
        <VirtualList
          data={items}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={<EmptyState {...EMPTY_STATES[kind]} action={LIBRARY_ACTION} />}
          renderItem={({ item, index }) => (
            <SavedRow
              kind={kind}
              item={item}
              trailing={renderActions(item)}
              {...getRowEdges(index, items.length)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
