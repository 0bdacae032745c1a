import { useLocalSearchParams } from 'expo-router';

import { NoteEditor } from '@/components/saved/NoteEditor';
import { UnavailableItem } from '@/components/saved/UnavailableItem';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useEditableNote } from '@/hooks/saved/useNoteEditing';
import { noteLocationSchema } from '@/lib/saved/notes';

export default function NoteRoute() {
  const location = noteLocationSchema.catch({ documentId: '' }).parse(useLocalSearchParams());
  const query = useEditableNote(location);
  return (
    <ScreenFrame>
      <StackHeader title={location.noteId ? 'Edit note' : 'New note'} />
      <QueryView query={query}>
        {(note) => (note ? <NoteEditor note={note} /> : <UnavailableItem />)}
      </QueryView>
    </ScreenFrame>
  );
}
