import { z } from 'zod';

import { getDocument, getSection } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { listSavedItems, listTargetValues, type NewRecord, type SavedTarget } from './savedItems';

export const MAXIMUM_NOTE_LENGTH = 5000;

/** Counts code points, as the CHECK constraint on notes.body does. */
export function countNoteCharacters(body: string): number {
  return Array.from(body.trim()).length;
}

export const noteFormSchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Write your note first.')
    .refine(
      (body) => countNoteCharacters(body) <= MAXIMUM_NOTE_LENGTH,
      'A note holds up to 5,000 characters. Shorten it to save.',
    ),
});
export type NoteForm = z.infer<typeof noteFormSchema>;

/** With `noteId` it identifies an existing note, and otherwise the target of a new one. */
export const noteLocationSchema = z.object({
  documentId: z.string(),
  sectionId: z.string().optional(),
  noteId: z.string().optional(),
});
export type NoteLocation = z.infer<typeof noteLocationSchema>;

export function buildNoteHref(params: NoteLocation) {
  return { pathname: '/note', params } as const;
}

export type EditableNote = { title: string; sectionLabel: string | null; body: string } & (
  { noteId: string } | { noteId: null; target: SavedTarget }
);

/** Returns null when the note, or the target of a new note, does not exist. */
export async function getEditableNote(
  { library, userDatabase }: { library: SqlDatabase; userDatabase: SqlDatabase },
  { documentId, sectionId, noteId }: NoteLocation,
): Promise<EditableNote | null> {
  if (noteId !== undefined) {
    const notes = await listSavedItems(userDatabase, 'notes', { documentId });
    const note = notes.find(({ id }) => id === noteId);
    return note ? { ...note, noteId, body: note.body ?? '' } : null;
  }
  const document = await getDocument(library, documentId);
  const section = sectionId === undefined ? null : await getSection(library, sectionId);
  if (!document || (sectionId !== undefined && section?.documentId !== documentId)) return null;
  return {
    noteId: null,
    target: { document, section },
    title: document.shortTitle,
    sectionLabel: section?.label ?? null,
    body: '',
  };
}

export async function addNote(
  userDatabase: SqlDatabase,
  note: SavedTarget & NoteForm,
  { id, nowEpochMs }: NewRecord,
) {
  await userDatabase.run(
    `INSERT INTO notes (id, document_type, document_id, title, section_id, section_label, body,
       created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listTargetValues(id, note), note.body, nowEpochMs, nowEpochMs],
  );
}

export async function updateNote(
  userDatabase: SqlDatabase,
  body: string,
  { id, nowEpochMs }: NewRecord,
) {
  const { changeCount } = await userDatabase.run(
    'UPDATE notes SET body = ?, updated_at = ? WHERE id = ?',
    [body, nowEpochMs, id],
  );
  if (changeCount === 0) throw new Error(`Note not found: id=${id}`);
}
