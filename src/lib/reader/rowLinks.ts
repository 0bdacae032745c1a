import { getDocument } from '@/lib/library/documents';
import { parseContentLink } from '@/lib/library/readerLocation';
import { type CrossReference, findCrossReferences } from '@/lib/references/crossReferences';
import type { SqlDatabase } from '@/services/types';

import { listRowTexts, type ReaderRow } from './readerRows';

type StoredLink = { textIndex: number; start: number; end: number; link: string };

/**
 * Returns the links in each of the row's texts. A note or a term has only the links that its author
 * wrote. In any other document they are found in the text.
 */
export async function listRowLinks(
  library: SqlDatabase,
  row: ReaderRow,
): Promise<CrossReference[][]> {
  const { documentId, id: sectionId } = row.section;
  const texts = listRowTexts(row);
  const document = await getDocument(library, documentId);
  if (document?.type !== 'note' && document?.type !== 'term') {
    return findCrossReferences(library, { documentId, sectionId, texts });
  }
  const links = await library.getAll<StoredLink>(
    `SELECT text_index AS textIndex, start_offset AS start, end_offset AS "end", link
     FROM section_links WHERE section_id = ? AND row_index = ?`,
    [sectionId, row.rowIndex],
  );
  return texts.map((_, textIndex) =>
    links
      .filter((link) => link.textIndex === textIndex)
      .map(({ start, end, link }) => ({ start, end, location: parseContentLink(link) })),
  );
}
