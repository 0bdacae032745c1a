import type { Question } from '@contracts/questions';
import type { Database } from 'better-sqlite3';

import { parseContentLink } from '@/lib/library/readerLocation';
import { parseSectionBody } from '@/lib/reader/sectionBody';

type LinkRow = {
  link: string;
  type: string;
  title: string;
  heading: string;
  body: string;
  rowIndex: number;
  startOffset: number;
};

/** A note's link carries the words around it, up to this many characters on each side. */
const CONTEXT_LENGTH = 160;
/** Row 0 of a section is its heading. */
const FIRST_BLOCK_ROW_INDEX = 1;

function listLinkTexts(database: Database) {
  const rows = database
    .prepare<[], LinkRow>(
      `SELECT link, documents.type, documents.title, sections.heading, sections.body,
         row_index AS rowIndex, start_offset AS startOffset
       FROM section_links
       JOIN sections ON sections.id = section_links.section_id
       JOIN documents ON documents.id = sections.document_id`,
    )
    .all();
  return rows.map(({ link, type, title, heading, body, rowIndex, startOffset }) => {
    const block = parseSectionBody(body)[rowIndex - FIRST_BLOCK_ROW_INDEX];
    const context =
      block?.type === 'paragraph'
        ? block.text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset + CONTEXT_LENGTH)
        : '';
    return { link, text: `${type === 'term' ? title : heading}\n${context}` };
  });
}

function listQuestionTexts(database: Database) {
  const rows = database.prepare<[], string>('SELECT question FROM questions').pluck().all();
  return rows.flatMap((json) => {
    const { stem, options, correctIndex, authorities } = JSON.parse(json) as Question;
    return authorities.map(({ link }) => ({ link, text: `${stem}\n${options[correctIndex]}` }));
  });
}

/** Returns, by section id, the wording of the notes, terms and questions that cite the section. */
export function listCitingTexts(database: Database): Map<string, string[]> {
  const textsBySectionId = new Map<string, string[]>();
  for (const { link, text } of [...listLinkTexts(database), ...listQuestionTexts(database)]) {
    const { sectionId } = parseContentLink(link);
    if (sectionId)
      textsBySectionId.set(sectionId, [...(textsBySectionId.get(sectionId) ?? []), text]);
  }
  return textsBySectionId;
}
