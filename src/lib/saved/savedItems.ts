import { z } from 'zod';

import type { LaterTreatment } from '@contracts/cases';
import type { LibraryDocument, LegalStatus, Section } from '@contracts/library';

import { parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase, SqlValue } from '@/services/types';

/** Each kind is also the name of its table in user.db. */
export const savedKindSchema = z.enum(['favourites', 'bookmarks', 'notes', 'history']);
export type SavedKind = z.infer<typeof savedKindSchema>;

export const savedItemSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  title: z.string(),
  sectionId: z.string().nullable(),
  sectionLabel: z.string().nullable(),
  body: z.string().nullable(),
  savedAtEpochMs: z.int(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

/** A saved item with what the current library says about its target. */
export type ResolvedSavedItem = SavedItem & {
  isDocumentAvailable: boolean;
  isSectionAvailable: boolean;
  status: LegalStatus | null;
  laterTreatment: LaterTreatment | null;
  sectionHeading: string | null;
};

export type SavedTarget = {
  document: Pick<LibraryDocument, 'id' | 'type' | 'shortTitle'>;
  section: Pick<Section, 'id' | 'label'> | null;
};

export type NewRecord = { id: string; nowEpochMs: number };

/** Every column of a deleted row, for `restoreSavedItem`. */
export type DeletedRow = Record<string, SqlValue>;

const SECTION_COLUMNS = 'section_id AS sectionId, section_label AS sectionLabel';
const COLUMNS_BY_KIND: Record<SavedKind, string> = {
  favourites: 'NULL AS sectionId, NULL AS sectionLabel, NULL AS body, created_at AS savedAtEpochMs',
  bookmarks: `${SECTION_COLUMNS}, NULL AS body, created_at AS savedAtEpochMs`,
  notes: `${SECTION_COLUMNS}, body, updated_at AS savedAtEpochMs`,
  history: `${SECTION_COLUMNS}, NULL AS body, opened_at AS savedAtEpochMs`,
};

export type SavedFilter = { documentId?: string; limit?: number };

/** Lists the newest item first. */
export async function listSavedItems(
  userDatabase: SqlDatabase,
  kind: SavedKind,
  { documentId, limit = -1 }: SavedFilter = {},
): Promise<SavedItem[]> {
  const rows = await userDatabase.getAll(
    `SELECT id, document_id AS documentId, title, ${COLUMNS_BY_KIND[kind]} FROM ${kind}
     ${documentId === undefined ? '' : 'WHERE document_id = ?'}
     ORDER BY savedAtEpochMs DESC, rowid DESC LIMIT ?`,
    documentId === undefined ? [limit] : [documentId, limit],
  );
  return parseReadableRows(savedItemSchema, rows);
}

export async function resolveSavedItems(
  library: SqlDatabase,
  items: SavedItem[],
): Promise<ResolvedSavedItem[]> {
  const targets = await library.getAll<{
    title: string | null;
    status: LegalStatus | null;
    laterTreatment: LaterTreatment | null;
    sectionHeading: string | null;
  }>(
    `SELECT documents.short_title AS title, documents.status, sections.heading AS sectionHeading,
       cases.later_treatment AS laterTreatment
     FROM json_each(?) AS item
     LEFT JOIN documents ON documents.id = item.value ->> 0
     LEFT JOIN cases ON cases.document_id = documents.id
     LEFT JOIN sections ON sections.id = item.value ->> 1
     ORDER BY item.key`,
    [JSON.stringify(items.map(({ documentId, sectionId }) => [documentId, sectionId]))],
  );
  return items.map((item, index) => {
    const {
      title = null,
      status = null,
      laterTreatment = null,
      sectionHeading = null,
    } = targets[index] ?? {};
    return {
      ...item,
      title: title ?? item.title,
      status,
      laterTreatment,
      sectionHeading,
      isDocumentAvailable: title !== null,
      isSectionAvailable: item.sectionId === null || sectionHeading !== null,
    };
  });
}

/** Returns the values of id, document_type, document_id, title, section_id and section_label. */
export function listTargetValues(id: string, { document, section }: SavedTarget): SqlValue[] {
  return [
    id,
    document.type,
    document.id,
    document.shortTitle,
    section?.id ?? null,
    section?.label ?? null,
  ];
}

export async function addFavorite(
  userDatabase: SqlDatabase,
  { document }: SavedTarget,
  { id, nowEpochMs }: NewRecord,
) {
  await userDatabase.run(
    `INSERT INTO favourites (id, document_type, document_id, title, created_at)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [id, document.type, document.id, document.shortTitle, nowEpochMs],
  );
}

export async function addBookmark(
  userDatabase: SqlDatabase,
  target: SavedTarget,
  { id, nowEpochMs }: NewRecord,
) {
  await userDatabase.run(
    `INSERT INTO bookmarks
       (id, document_type, document_id, title, section_id, section_label, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [...listTargetValues(id, target), nowEpochMs],
  );
}

/** Returns null when no row has `id`. */
export async function deleteSavedItem(userDatabase: SqlDatabase, kind: SavedKind, id: string) {
  const row = await userDatabase.getFirst<DeletedRow>(`SELECT * FROM ${kind} WHERE id = ?`, [id]);
  await userDatabase.run(`DELETE FROM ${kind} WHERE id = ?`, [id]);
  return row;
}

/** Does nothing when the same target has been saved again since the deletion. */
export async function restoreSavedItem(
  userDatabase: SqlDatabase,
  kind: SavedKind,
  row: DeletedRow,
) {
  const columns = Object.keys(row);
  await userDatabase.run(
    `INSERT INTO ${kind} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT DO NOTHING`,
    Object.values(row),
  );
}
