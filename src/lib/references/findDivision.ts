import type { Section } from '@contracts/library';

import { SECTION_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { cleanReferenceText } from './findProvisions';
import { getInstrumentDirectory } from './instrumentDirectory';
import { parseInstrumentName } from './instrumentName';
import type { ReferenceTarget } from './resolveTypedReference';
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
  const text = cleanReferenceText(query).replace(/ +/g, ' ');
  const match = DIVISION_PATTERN.exec(text);
  if (match === null) return null;
  const name = parseInstrumentName(text.replace(match[0], ' ').replace(SCHEDULE_ITEM_PATTERN, ' '));
  const reference = { provisions: [], name, isBareNumber: true };
  const directory = await getInstrumentDirectory(library);
  const [instrument, ...others] = selectInstruments(directory, reference, null).candidates;
  if (!instrument || others.length > 0) return null;

  // Only the outermost division counts, because "Part II" recurs within Chapters and Schedules.
  const section = await library.getFirst<Section>(
    `SELECT ${SECTION_COLUMNS} FROM sections, json_each(?) AS printed
     WHERE document_id = ?
       AND (kind = 'schedule' AND label LIKE printed.value
         OR kind = 'provision' AND replace(division, char(10), ' ') || ' ' LIKE printed.value || ' %')
     ORDER BY position LIMIT 1`,
    [JSON.stringify(listPrintedNames(match)), instrument.document.id],
  );
  return section && { document: instrument.document, section, pinpoint: null };
}
