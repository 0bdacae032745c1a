import type { Section } from '@contracts/library';

import { SECTION_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { cleanReferenceText, normalizeNumber } from './findProvisions';
import { getInstrumentDirectory } from './instrumentDirectory';
import { parseInstrumentName } from './instrumentName';
import type { ReferenceTarget } from './referenceAnswer';
import { formatRomanNumeral, parseRomanNumeral, ROMAN_NUMERAL_SOURCE } from './romanNumerals';
import { selectInstruments } from './selectInstruments';

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
export const DIVISION_PATTERN = new RegExp(
  `\\b(?:(${ORDINALS.join('|')}|\\d\\d?(?:st|nd|rd|th)) sch(?:edule)?` +
    `|(chapter|part|schedule) (\\d\\d?|${ROMAN_NUMERAL_SOURCE}))\\b`,
);

/** The paragraphs of a schedule have no ids, so a reference to one opens the schedule. */
const SCHEDULE_ITEM_PATTERN = /\b(?:paragraph|para|item)\.? ?\d+(?: ?\(\w+\))*/;

/** The "Part II" of "Part II of the Third Schedule". */
const SCHEDULE_PART_PATTERN = new RegExp(`\\bpart (\\d\\d?|${ROMAN_NUMERAL_SOURCE})\\b`);
const SCHEDULE_WORD_PATTERN = /\bsch(?:edule)?\b/;

/** Returns the ways in which a division may be printed: "chapter 4", "chapter iv". */
export function listPrintedNames([
  ,
  ordinal,
  noun = 'schedule',
  numeral = '',
]: RegExpExecArray): string[] {
  const value =
    parseInt(ordinal ?? numeral, 10) ||
    (ordinal ? ORDINALS.indexOf(ordinal) + 1 : parseRomanNumeral(numeral));
  return [
    `${noun} ${value}`,
    `${noun} ${formatRomanNumeral(value)}`,
    `${ORDINALS[value - 1]} ${noun}`,
  ];
}

/** Resolves "Chapter IV CFRN" or "Second Schedule to the Constitution" to its first section. */
export async function findDivision(
  library: SqlDatabase,
  query: string,
): Promise<ReferenceTarget | null> {
  const cleanedQuery = cleanReferenceText(query).replace(/ +/g, ' ');
  const [partText = '', partNumeral] =
    (SCHEDULE_WORD_PATTERN.test(cleanedQuery) && SCHEDULE_PART_PATTERN.exec(cleanedQuery)) || [];
  const text = cleanedQuery.replace(partText, '');
  const match = DIVISION_PATTERN.exec(text);
  if (match === null) return null;
  const name = parseInstrumentName(text.replace(match[0], ' ').replace(SCHEDULE_ITEM_PATTERN, ' '));
  const reference = { provisions: [], name, isBareNumber: true, hasRomanOrder: false };
  const directory = await getInstrumentDirectory(library);
  const [instrument, ...others] = selectInstruments(directory, reference, null).candidates;
  if (!instrument || others.length > 0) return null;

  // A schedule's first Part has no label of its own.
  const partNumber = partNumeral ? Number(normalizeNumber(partNumeral)) : 1;
  const partSuffix = partNumber === 1 ? '' : `, part ${formatRomanNumeral(partNumber)}`;
  const printedNames = listPrintedNames(match).map((printedName) => printedName + partSuffix);

  // Only the outermost division counts, because "Part II" recurs within Chapters and Schedules.
  const section = await library.getFirst<Section>(
    `SELECT ${SECTION_COLUMNS} FROM sections, json_each(?) AS printed
     WHERE document_id = ?
       AND (kind = 'schedule' AND label LIKE printed.value
         OR kind = 'provision' AND replace(division, char(10), ' ') || ' ' LIKE printed.value || ' %')
     ORDER BY position LIMIT 1`,
    [JSON.stringify(printedNames), instrument.document.id],
  );
  return section && { document: instrument.document, section, pinpoint: null };
}
