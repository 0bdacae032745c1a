import type { Section } from '@contracts/library';

import { SECTION_COLUMNS } from '@/lib/library/documents';
import { parseSectionBody } from '@/lib/reader/sectionBody';
import type { SqlDatabase } from '@/services/types';

import type { Provision } from './findProvisions';
import { formatRomanNumeral } from './romanNumerals';

/** The ways in which `sections.number` may print the provision. An Order opens at its Rule 1. */
export function listPrintedNumbers({ order, number }: Provision): string[] {
  if (order === null) return [`${number}`, `Rule ${number}`, `Article ${number}`];
  const orders = /^\d\d?$/.test(order) ? [order, formatRomanNumeral(Number(order))] : [order];
  return orders.flatMap((printedOrder) => [
    `Order ${printedOrder} Rule ${number ?? 1}`,
    ...(number === null ? [`Order ${printedOrder}`] : []),
  ]);
}

/** Returns the sections that are numbered as `provision` in any of `documentIds`. */
export function findProvisionSections(
  library: SqlDatabase,
  documentIds: string[],
  provision: Provision,
): Promise<Section[]> {
  return library.getAll<Section>(
    `SELECT ${SECTION_COLUMNS} FROM sections INDEXED BY sections_by_number
     WHERE number IN (SELECT value FROM json_each(?))
       AND document_id IN (SELECT value FROM json_each(?))
     ORDER BY position`,
    [JSON.stringify(listPrintedNumbers(provision)), JSON.stringify(documentIds)],
  );
}

/** Returns up to `limit` provisions that lie strictly between two sections of one document. */
export function listProvisionsBetween(
  library: SqlDatabase,
  first: Section,
  last: Section,
  limit: number,
): Promise<Section[]> {
  return library.getAll<Section>(
    `SELECT ${SECTION_COLUMNS} FROM sections
     WHERE document_id = ? AND position > ? AND position < ? AND kind = 'provision'
     ORDER BY position LIMIT ?`,
    [first.documentId, first.position, last.position, limit],
  );
}

/**
 * Returns the pinpoint of the paragraph of `body` that holds `pinpoint`, as the body prints it.
 * That is its parent when the last marker is printed inline, and null when there is none.
 */
export function locatePinpoint(body: string, pinpoint: string): string | null {
  if (pinpoint === '') return '';
  const paragraphs = parseSectionBody(body).filter((block) => block.type === 'paragraph');
  const exactParagraph = paragraphs.find((block) => block.pinpoint.toLowerCase() === pinpoint);
  if (exactParagraph) return exactParagraph.pinpoint;

  const lastMarker = pinpoint.slice(pinpoint.lastIndexOf('('));
  const parentPinpoint = pinpoint.slice(0, -lastMarker.length);
  const inlineMarkerPattern = /(?:^|[-–—:;] ?(?:and |or )?)(\(\w+\))/g;
  const parent = paragraphs.find(
    (block) =>
      block.pinpoint.toLowerCase() === parentPinpoint &&
      [...block.text.matchAll(inlineMarkerPattern)].some((match) => match[1] === lastMarker),
  );
  return parent?.pinpoint ?? null;
}
