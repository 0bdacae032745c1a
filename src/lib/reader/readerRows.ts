import type { Section } from '@contracts/library';

import { SECTION_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { type BodyBlock, parseSectionBody } from './sectionBody';

/** Identifies a row. Within a section, row 0 is the heading and row N is the Nth block. */
export type RowAddress = { position: number; rowIndex: number };

/** The title block precedes the first section's heading. */
export const TITLE_ADDRESS: RowAddress = { position: 0, rowIndex: -1 };

type RowContent =
  | { type: 'title' }
  | { type: 'heading'; openedDivisions: string[] }
  | { type: 'block'; block: BodyBlock }
  | { type: 'sectionEnd' }
  | { type: 'documentEnd' };

export type ReaderRow = RowAddress & RowContent & { key: string; section: Section };

export type RowPageRequest = { direction: 'from' | 'before'; address: RowAddress };

/** `previousDivision` is null for the first section. `isLast` is an SQLite boolean. */
export type SectionInContext = Section & { previousDivision: string | null; isLast: number };

export const PAGE_ROW_COUNT = 30;
/** A section yields at least three rows unless its body is empty, so this fills a page. */
const PAGE_SECTION_COUNT = PAGE_ROW_COUNT / 3 + 1;

export function compareAddresses(first: RowAddress, second: RowAddress): number {
  return first.position - second.position || first.rowIndex - second.rowIndex;
}

export function getRowKey({ position, rowIndex }: RowAddress): string {
  return `${position}:${rowIndex}`;
}

/** Returns the strings that a row displays and that can hold a match or a link. */
export function listRowTexts(row: ReaderRow): string[] {
  if (row.type === 'heading') return [row.section.heading];
  if (row.type !== 'block') return [];
  return row.block.type === 'table' ? row.block.rows.flat() : [row.block.text];
}

function listOpenedDivisions({ division, previousDivision }: SectionInContext): string[] {
  const divisions = division.split('\n').filter(Boolean);
  const previousDivisions = previousDivision?.split('\n') ?? [];
  const changeIndex = divisions.findIndex((name, index) => name !== previousDivisions[index]);
  return changeIndex < 0 ? [] : divisions.slice(changeIndex);
}

export function buildSectionRows(section: SectionInContext): ReaderRow[] {
  const contents: RowContent[] = [
    { type: 'heading', openedDivisions: listOpenedDivisions(section) },
    ...parseSectionBody(section.body).map((block) => ({ type: 'block' as const, block })),
    { type: 'sectionEnd' },
  ];
  if (section.isLast) contents.push({ type: 'documentEnd' });

  const createRow = (content: RowContent, rowIndex: number): ReaderRow => {
    const { position } = section;
    return { position, rowIndex, key: getRowKey({ position, rowIndex }), section, ...content };
  };
  const rows = contents.map(createRow);
  if (section.position === 0) rows.unshift(createRow({ type: 'title' }, TITLE_ADDRESS.rowIndex));
  return rows;
}

/** Both positions are inclusive. */
export function listSections(
  library: SqlDatabase,
  documentId: string,
  firstPosition: number,
  lastPosition: number,
): Promise<SectionInContext[]> {
  return library.getAll<SectionInContext>(
    `SELECT ${SECTION_COLUMNS}, previous.division AS previousDivision,
       sections.position = documents.section_count - 1 AS isLast
     FROM sections
     JOIN documents ON documents.id = sections.document_id
     LEFT JOIN sections AS previous
       ON previous.document_id = sections.document_id AND previous.position = sections.position - 1
     WHERE sections.document_id = ? AND sections.position BETWEEN ? AND ?
     ORDER BY sections.position`,
    [documentId, firstPosition, lastPosition],
  );
}

/** Reads only the sections that one page needs, so its cost is independent of document length. */
export async function listRowPage(
  library: SqlDatabase,
  documentId: string,
  { direction, address }: RowPageRequest,
): Promise<ReaderRow[]> {
  const firstPosition = address.position - (direction === 'before' ? PAGE_SECTION_COUNT : 0);
  const lastPosition = firstPosition + PAGE_SECTION_COUNT;
  const sections = await listSections(library, documentId, firstPosition, lastPosition);
  const rows = sections.flatMap(buildSectionRows);
  return direction === 'before'
    ? rows.filter((row) => compareAddresses(row, address) < 0).slice(-PAGE_ROW_COUNT)
    : rows.filter((row) => compareAddresses(row, address) >= 0).slice(0, PAGE_ROW_COUNT);
}

export function getPreviousPageRequest([firstRow]: ReaderRow[]): RowPageRequest | null {
  if (!firstRow || firstRow.type === 'title') return null;
  return {
    direction: 'before',
    address: { position: firstRow.position, rowIndex: firstRow.rowIndex },
  };
}

export function getNextPageRequest(rows: ReaderRow[]): RowPageRequest | null {
  const lastRow = rows.at(-1);
  if (!lastRow || lastRow.type === 'documentEnd') return null;
  return {
    direction: 'from',
    address: { position: lastRow.position, rowIndex: lastRow.rowIndex + 1 },
  };
}
