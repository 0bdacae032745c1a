import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import {
  type DeletedRow,
  deleteSavedItem,
  listSavedItems,
  type NewRecord,
  resolveSavedItems,
  restoreSavedItem,
  type SavedFilter,
  type SavedKind,
} from '@/lib/saved/savedItems';
import type { SqlDatabase } from '@/services/types';

const REMOVAL_MESSAGES: Record<SavedKind, string> = {
  favourites: 'Removed from favourites',
  bookmarks: 'Bookmark removed',
  notes: 'Note deleted',
  history: 'Removed from history',
};

const getSavedQueryKey = (kind: SavedKind) => ['user', 'saved', kind] as const;

export function useSavedItems(kind: SavedKind, filter: SavedFilter = {}) {
  const library = useLibrary();
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...getSavedQueryKey(kind), filter],
    queryFn: async () =>
      resolveSavedItems(library, await listSavedItems(userDatabase, kind, filter)),
  });
}

/** Runs `writeRecord` as a mutation, then refreshes every list of `kind`. */
export function useSavedMutation<Input = void, Result = void>(
  kind: SavedKind,
  writeRecord: (userDatabase: SqlDatabase, input: Input, record: NewRecord) => Promise<Result>,
) {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const { device } = useServices();
  return useMutation({
    mutationFn: (input: Input) =>
      writeRecord(userDatabase, input, { id: device.createUuid(), nowEpochMs: Date.now() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getSavedQueryKey(kind) }),
  });
}

/** Returns `removeItem`, which deletes the item with the given id and offers Undo. */
export function useSavedItemRemoval(kind: SavedKind) {
  const showToast = useToast();
  const { mutate: restoreRow } = useSavedMutation(kind, (userDatabase, row: DeletedRow) =>
    restoreSavedItem(userDatabase, kind, row),
  );
  const { mutate: removeItem } = useSavedMutation(kind, async (userDatabase, id: string) => {
    const row = await deleteSavedItem(userDatabase, kind, id);
    if (row === null) return;
    showToast({
      message: REMOVAL_MESSAGES[kind],
      action: { label: 'Undo', onPress: () => restoreRow(row) },
    });
  });
  return removeItem;
}
