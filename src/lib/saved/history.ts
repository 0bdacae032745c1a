import { z } from 'zod';

import type { SqlDatabase } from '@/services/types';

import { listTargetValues, type NewRecord, type SavedTarget } from './savedItems';

const resumePointSchema = z.object({ sectionId: z.string().nullable(), rowIndex: z.int() });

/** Keeps one entry per document. `rowIndex` is the Reader's row within the section. */
export async function recordHistory(
  userDatabase: SqlDatabase,
  target: SavedTarget & { rowIndex: number },
  { id, nowEpochMs }: NewRecord,
) {
  await userDatabase.run(
    `INSERT INTO history
       (id, document_type, document_id, title, section_id, section_label, row_index, opened_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (document_id) DO UPDATE SET title = excluded.title,
       section_id = excluded.section_id, section_label = excluded.section_label,
       row_index = excluded.row_index, opened_at = excluded.opened_at`,
    [...listTargetValues(id, target), target.rowIndex, nowEpochMs],
  );
}

export async function getResumePoint(userDatabase: SqlDatabase, documentId: string) {
  const row = await userDatabase.getFirst(
    'SELECT section_id AS sectionId, row_index AS rowIndex FROM history WHERE document_id = ?',
    [documentId],
  );
  return resumePointSchema.nullable().parse(row);
}

export async function clearHistory(userDatabase: SqlDatabase) {
  await userDatabase.run('DELETE FROM history');
}
