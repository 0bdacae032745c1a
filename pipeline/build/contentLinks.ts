import type { Database } from 'better-sqlite3';

import { parseContentLink } from '@/lib/library/readerLocation';
import { parseSectionBody } from '@/lib/reader/sectionBody';

import { throwContentErrors } from './contentFiles';

export type ContentLinkUse = { filePath: string; link: string };

const LINK_PATTERN = /^[a-z0-9-]+(\/[^\s/()]+(\([^\s()]+\))*)?$/;

/**
 * Returns why `link` does not resolve, or null when it does. Links are written against an
 * instrument's preferred copy, so the provision and pinpoint are checked only against that copy.
 */
export function findLinkError(database: Database, link: string): string | null {
  if (!LINK_PATTERN.test(link)) return 'expected the form "cama-2020" or "cama-2020/s-27(2)(a)"';
  const { documentId, sectionId, pinpoint } = parseContentLink(link);
  if (!database.prepare('SELECT 1 FROM documents WHERE id = ?').get(documentId)) {
    return `unknown documentId=${documentId}`;
  }
  const isPreferredCopyAbsent = database
    .prepare('SELECT 1 FROM absent_preferred_copies WHERE document_id = ?')
    .get(documentId);
  if (!sectionId || isPreferredCopyAbsent) return null;

  const section = database
    .prepare<[string], { body: string }>('SELECT body FROM sections WHERE id = ?')
    .get(sectionId);
  if (!section) return `unknown sectionId=${sectionId}`;
  if (!pinpoint) return null;
  const hasPinpoint = parseSectionBody(section.body).some(
    (block) => block.type === 'paragraph' && block.pinpoint.startsWith(pinpoint),
  );
  return hasPinpoint ? null : `sectionId=${sectionId} has no pinpoint=${pinpoint}`;
}

/** Throws a `ContentError` that lists every unresolved link with its file. */
export function checkContentLinks(database: Database, linkUses: ContentLinkUse[]): void {
  throwContentErrors(
    linkUses.flatMap(({ filePath, link }) => {
      const linkError = findLinkError(database, link);
      return linkError === null ? [] : [`${filePath}: link "${link}": ${linkError}`];
    }),
  );
}
