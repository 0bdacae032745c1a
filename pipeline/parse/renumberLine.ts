import { readLeadingNumber } from './numbering';
import { readDivisionHeading } from './structuralLines';
import { calculateSimilarity, isOperativeText } from './text';
import type { ArrangementEntry, SourceLine } from './types';

const HEADING_ABOVE_THRESHOLD = 0.88;
/** A number with a symbol among its digits: "¥34.". */
const GARBLED_NUMBER_PATTERN = /^[^\w\s("“'‘[]\d{1,3}\. ([A-Z].*)$/;
/** The characters that OCR prints for a digit. */
const MISREAD_DIGITS: Record<string, string> = {
  '0': '[0Oo]',
  '1': '[1lILtrf|]',
  '3': '[3J]',
  '5': '[5S$]',
  '8': '[8B]',
};

type SearchContext = {
  /** The copy marks every provision with a Markdown heading. */
  isMarked: boolean;
  /** The numbers before and after the entry's were both found. */
  isOnlyMissingNumber: boolean;
};

function createMisreadNumberSource(number: string): string {
  return [...number].map((digit) => MISREAD_DIGITS[digit] ?? digit).join(' ?');
}

/** Returns the text after `number` when the line starts with a misreading of it: "t4," for "14.". */
function removeMisreadNumber(text: string, number: string): string | null {
  const digits = createMisreadNumberSource(number);
  const opening = String.raw`[-—~ ]*(?=[A-Z][a-z]* ?[a-z]|[({<] ?[1lI] ?\))`;
  const match = new RegExp(String.raw`^['.·]? ?${digits} ?[.,'•][.,]?${opening}`).exec(text);
  return match && text.slice(match[0].length).replace(/^[({<] ?[1lI] ?\)/, '(1)');
}

/** Returns the text after a damaged number that can only be `number`: "$4. (1)" between 93 and 95. */
function removeDamagedNumber(text: string, number: string, isMarked: boolean): string | null {
  const [, printedNumber = '', remainder = null] = /^(\S{1,3})\.[ —]*(\(1\).*)$/.exec(text) ?? [];
  const differenceCount = [...number].filter(
    (digit, index) => digit !== printedNumber[index],
  ).length;
  const isSimilar = printedNumber.length === number.length && differenceCount === 1;
  return isMarked || (isSimilar && number.length > 1) ? remainder : null;
}

/** Returns the text after a neighbor's number, which the print repeats for the entry. */
function removeNeighborNumber(lines: SourceLine[], index: number, entry: ArrangementEntry) {
  const { text, headingLevel } = lines[index] as SourceLine;
  const numbered = readLeadingNumber(text, headingLevel > 0);
  if (!numbered || Math.abs(Number(numbered.number) - Number(entry.number)) !== 1) return null;
  const isProvisionStart =
    (headingLevel > 0 && numbered.text !== '' && entry.heading === '') ||
    calculateSimilarity(lines[index - 1]?.text ?? '', entry.heading) > HEADING_ABOVE_THRESHOLD;
  return isProvisionStart ? numbered.text : null;
}

/**
 * Splits `line` at a damaged print of "`number`.—(1)": "(15)(1)", "12.1)" or "I 5 L ( t )". With
 * `isOnlyMissingNumber`, the number may be unreadable: "U4.{ I )" between 113 and 115.
 */
export function splitDamagedOpening(
  line: SourceLine,
  number: string,
  isOnlyMissingNumber: boolean,
): SourceLine[] | null {
  const marker = String.raw`[-—~ ]*[({<] ?[1lIt] ?\)`;
  const openings = [
    String.raw`^(?:\(${number}\)|${createMisreadNumberSource(number)}[.,]*)${marker}`,
    String.raw`(?<!\S)${number}\.[14]?1 ?\)`,
    ...(isOnlyMissingNumber ? [String.raw`(?<!\S)(?:[A-Za-z]\d{1,2}|\|)\.${marker}`] : []),
  ];
  const match = new RegExp(`(?:${openings.join('|')}) ?(?=[A-Z])`).exec(line.text);
  if (!match) return null;
  const precedingText = line.text.slice(0, match.index).trim();
  const text = `${number}. (1) ${line.text.slice(match.index + match[0].length)}`;
  return [...(precedingText === '' ? [] : [{ ...line, text: precedingText }]), { ...line, text }];
}

/** True when `lines[index]` is a subsection (1) that follows another provision's last sentence. */
function isUnnumberedOpening(lines: SourceLine[], index: number): boolean {
  const previousIndex = readDivisionHeading(lines[index - 1] ?? { text: '', headingLevel: 0 })
    ? index - 2
    : index - 1;
  const previousText = lines[previousIndex]?.text ?? '';
  return (
    /^\(1\) [A-Z].* shall /.test(lines[index]?.text ?? '') &&
    previousText.endsWith('.') &&
    isOperativeText(previousText)
  );
}

/** Returns `lines[index]` with the entry's number when it carries a misread or misprinted one. */
export function renumberLine(
  lines: SourceLine[],
  index: number,
  entry: ArrangementEntry,
  { isMarked, isOnlyMissingNumber }: SearchContext,
): SourceLine[] | null {
  const line = lines[index] as SourceLine;
  let text = isMarked
    ? (GARBLED_NUMBER_PATTERN.exec(line.text)?.[1] ?? null)
    : removeMisreadNumber(line.text, entry.number);
  if (isOnlyMissingNumber) {
    text ??= removeDamagedNumber(line.text, entry.number, isMarked);
    text ??= removeNeighborNumber(lines, index, entry);
    if (entry.heading !== '' && isUnnumberedOpening(lines, index)) text ??= line.text;
  }
  if (text === null) return null;
  return isMarked
    ? [
        { text: `${entry.number}.`, headingLevel: 3 },
        { text, headingLevel: 0 },
      ]
    : [{ ...line, text: `${entry.number}. ${text}` }];
}
