import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { addBookmark, addFavorite, type SavedTarget } from '@/lib/saved/savedItems';

import { useSavedItemRemoval, useSavedItems, useSavedMutation } from './useSavedItems';

const INSERT_FUNCTIONS = { favourites: addFavorite, bookmarks: addBookmark };

export function useSavedToggle(kind: keyof typeof INSERT_FUNCTIONS, target: SavedTarget) {
  const { device } = useServices();
  const showToast = useToast();
  const { data: items } = useSavedItems(kind, { documentId: target.document.id });
  const { mutate: addItem } = useSavedMutation(kind, INSERT_FUNCTIONS[kind]);
  const removeItem = useSavedItemRemoval(kind);
  const item = items?.find(({ sectionId }) => sectionId === (target.section?.id ?? null));

  function confirmSaving() {
    device.playHaptic('success');
    const { section } = target;
    showToast({ message: section ? `${section.label} bookmarked` : 'Added to favourites' });
  }

  return {
    isSaved: item !== undefined,
    toggleSaved: () => (item ? removeItem(item.id) : addItem(target, { onSuccess: confirmSaving })),
  };
}
