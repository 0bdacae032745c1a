import { useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import {
  addNote,
  type EditableNote,
  getEditableNote,
  type NoteLocation,
  updateNote,
} from '@/lib/saved/notes';

import { useSavedMutation } from './useSavedItems';

/**
 * The result is not cached, so the editor never starts from an outdated body. The key is outside
 * 'user' and 'library', so a content update does not remount the editor and discard typed text.
 */
export function useEditableNote(location: NoteLocation) {
  const library = useLibrary();
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: ['noteEditor', location],
    queryFn: () => getEditableNote({ library, userDatabase }, location),
    gcTime: 0,
  });
}

export function useNoteSaving(note: EditableNote) {
  return useSavedMutation('notes', (userDatabase, body: string, record) =>
    note.noteId === null
      ? addNote(userDatabase, { ...note.target, body }, record)
      : updateNote(userDatabase, body, { ...record, id: note.noteId }),
  );
}
