import { buildSectionRows, listRowTexts } from '@/lib/reader/readerRows';

import type { BuildContext, NewDocument, NewSection } from './buildContext';
import { ContentError } from './contentFiles';
import { checkContentLinks } from './contentLinks';

/** The bodies of `sections` may contain `[[link|text]]`, where `link` is a content link. */
export type LinkedDocument = { filePath: string; document: NewDocument; sections: NewSection[] };

/** `rowIndex` and `textIndex` address a text as the Reader does. The offsets are within that text. */
type SectionLink = {
  rowIndex: number;
  textIndex: number;
  start: number;
  end: number;
  link: string;
};

const MARKUP_PATTERN = /\[\[([^|[\]\s]+)\|([^|\t\n]+?)\]\](?!\])/g;
/** Private-use characters that delimit a link's text while the body is split into rows. */
const LINK_START = '\uE000';
const LINK_END = '\uE001';
const DELIMITED_TEXT_PATTERN = /\uE000([^\uE001]*)\uE001/g;
const MALFORMED_MARKUP_PATTERN = /.{0,30}(\[\[|\]\]).{0,30}/;

/** Returns the section's body as plain text, and the location of each of its links. */
export function extractSectionLinks(section: NewSection): { body: string; links: SectionLink[] } {
  const targets: string[] = [];
  const delimitedBody = section.body.replace(MARKUP_PATTERN, (_, link: string, text: string) => {
    targets.push(link);
    return LINK_START + text.trim() + LINK_END;
  });
  const rows = buildSectionRows({
    ...section,
    body: delimitedBody,
    documentId: '',
    position: 0,
    previousDivision: null,
    isLast: 0,
  });

  const links: SectionLink[] = [];
  for (const row of rows) {
    listRowTexts(row).forEach((text, textIndex) => {
      [...text.matchAll(DELIMITED_TEXT_PATTERN)].forEach((match, matchIndex) => {
        const start = match.index - matchIndex * (LINK_START + LINK_END).length;
        const end = start + (match[1] ?? '').length;
        const link = targets[links.length] ?? '';
        links.push({ rowIndex: row.rowIndex, textIndex, start, end, link });
      });
    });
  }
  return { body: delimitedBody.replace(DELIMITED_TEXT_PATTERN, '$1'), links };
}

/**
 * Inserts `documents` with plain bodies and stores their links in `section_links`. The links are
 * checked after the last insertion, so one may point at any of `documents`.
 */
export function insertLinkedDocuments(context: BuildContext, documents: LinkedDocument[]): void {
  const { database, insertDocument } = context;
  database.exec(`CREATE TABLE IF NOT EXISTS section_links (
    section_id TEXT NOT NULL REFERENCES sections (id),
    row_index INTEGER NOT NULL,
    text_index INTEGER NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    link TEXT NOT NULL,
    PRIMARY KEY (section_id, row_index, text_index, start_offset)
  ) WITHOUT ROWID`);
  const insertLink = database.prepare(
    'INSERT INTO section_links VALUES (@sectionId, @rowIndex, @textIndex, @start, @end, @link)',
  );

  const linkUses = documents.flatMap(({ filePath, document, sections }) => {
    const plainSections = sections.map((section) => ({
      ...section,
      ...extractSectionLinks(section),
    }));
    for (const { id, heading, body } of plainSections) {
      const [excerpt] = MALFORMED_MARKUP_PATTERN.exec(`${heading}\n${body}`) ?? [];
      if (excerpt) {
        throw new ContentError(`${filePath}: malformed link markup: sectionId=${id}: ${excerpt}`);
      }
    }
    insertDocument(document, plainSections);
    const links = plainSections.flatMap(({ id, links: sectionLinks }) =>
      sectionLinks.map((link) => ({ ...link, sectionId: id })),
    );
    for (const link of links) insertLink.run(link);
    return links.map(({ link }) => ({ filePath, link }));
  });
  checkContentLinks(database, linkUses);
}
