import { millisecondsInHour } from 'date-fns/constants';

import { recordHistory } from '@/lib/saved/history';
import { addNote } from '@/lib/saved/notes';
import { addBookmark, addFavorite, type SavedTarget } from '@/lib/saved/savedItems';
import type { SqlDatabase } from '@/services/types';

/** Saves each target as a favourite, a bookmark, a note and a history entry, the first as newest. */
export async function seedSavedItems(
  userDatabase: SqlDatabase,
  targets: [documentId: string, title: string, sectionNumber: string][],
) {
  for (const [index, [documentId, shortTitle, sectionNumber]] of targets.entries()) {
    const target: SavedTarget = {
      document: { id: documentId, type: 'act', shortTitle },
      section: { id: `${documentId}/s-${sectionNumber}`, label: `Section ${sectionNumber}` },
    };
    const record = {
      id: `record-${index}`,
      nowEpochMs: Date.now() - (index + 1) * millisecondsInHour,
    };
    await addFavorite(userDatabase, target, record);
    await addBookmark(userDatabase, target, record);
    await addNote(userDatabase, { ...target, body: 'Raise this before the next hearing.' }, record);
    await recordHistory(userDatabase, { ...target, rowIndex: 0 }, record);
  }
}
