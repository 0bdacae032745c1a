import type { DocumentType } from '@contracts/library';
import type { Database } from 'better-sqlite3';

import { parseContentLink } from '@/lib/library/readerLocation';

type Target = { type: DocumentType; shortTitle: string; sectionLabel: string | null };

/** Returns "Section 27(2), CAMA 2020". `link` must already have passed `checkContentLinks`. */
export function buildAuthorityLabel(database: Database, link: string): string {
  const { documentId, sectionId, pinpoint } = parseContentLink(link);
  const { type, shortTitle, sectionLabel } = database
    .prepare(
      `SELECT type, short_title AS shortTitle,
         (SELECT label FROM sections WHERE sections.id = ?) AS sectionLabel
       FROM documents WHERE id = ?`,
    )
    .get(sectionId, documentId) as Target;
  if (type === 'note') return `Study note: ${shortTitle}`;
  if (type === 'case' || sectionLabel === null) return shortTitle;
  return `${sectionLabel}${pinpoint ?? ''}, ${shortTitle}`;
}
