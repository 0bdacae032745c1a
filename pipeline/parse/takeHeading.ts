import {
  HEADING_SIMILARITY_THRESHOLD,
  type HeadingSplit,
  isHeadingEnd,
  isSentenceOpening,
  splitExpectedHeading,
  splitPrintedHeading,
} from './splitHeading';
import { readDivisionHeading } from './structuralLines';
import { calculateSimilarity, isOperativeText, isUppercase } from './text';
import type { ProvisionStart, SourceLine } from './types';

export const REPEAL_NOTE_PATTERN =
  /^[[(]? ?(?:Deleted|Repealed|Omitted|Spent|Inserted by)\b(?! (?:enactments?|Acts?|laws?))/i;

/** Reads the heading beside the number, and takes the rest of a wrapped one from `bodyLines`. */
export function takeInlineHeading(
  start: ProvisionStart,
  isMarked: boolean,
  bodyLines: SourceLine[],
  expectedHeading: string,
): HeadingSplit {
  const isWholeText = /^Th(?:e|is) .* (?:is (?:hereby )?repealed|may be cited)/.test(start.text);
  if (isWholeText || start.text.startsWith('(1)') || REPEAL_NOTE_PATTERN.test(start.text))
    return { heading: '', remainder: start.text };
  const nextText = bodyLines[0]?.text;
  if (nextText !== undefined && expectedHeading !== '') {
    const joinedText = `${start.text} ${nextText}`.trim();
    const joinedSplit = splitExpectedHeading(joinedText, expectedHeading);
    const isWrapped =
      joinedSplit !== null &&
      joinedSplit.heading.length > start.text.length &&
      calculateSimilarity(joinedSplit.heading, expectedHeading) >
        calculateSimilarity(start.text, expectedHeading) &&
      !nextText.startsWith('(') &&
      !isSentenceOpening(joinedSplit, expectedHeading);
    if (isWrapped) {
      bodyLines.shift();
      return joinedSplit;
    }
  }
  if (isHeadingEnd(start.text, nextText, bodyLines[1]?.text) && !isOperativeText(start.text)) {
    bodyLines.shift();
    return { heading: `${start.text} ${nextText}`, remainder: '' };
  }
  const isMarkedHeading =
    isMarked &&
    nextText !== undefined &&
    !/^\(|[—–:,;-]$/.test(start.text) &&
    !/^[a-z]/.test(nextText);
  if (isMarkedHeading && !isOperativeText(start.text))
    return { heading: start.text, remainder: '' };
  const expectedSplit = splitExpectedHeading(start.text, expectedHeading);
  if (expectedSplit && isSentenceOpening(expectedSplit, expectedHeading))
    return { heading: '', remainder: start.text };
  if (expectedSplit && isHeadingEnd(expectedSplit.heading, expectedSplit.remainder, nextText))
    return { heading: start.text, remainder: '' };
  const isSentenceStart = expectedSplit?.remainder === '' && /^[a-z]/.test(nextText ?? '');
  return expectedSplit && !isSentenceStart
    ? expectedSplit
    : splitPrintedHeading(start.text, nextText);
}

/** Returns an upper-case `heading` with its second line, which it removes from `bodyLines`. */
export function takeWrappedHeading(heading: string, bodyLines: SourceLine[]): string {
  const [nextText = '', followingText = ''] = bodyLines.slice(0, 2).map(({ text }) => text);
  const isWrapped =
    isUppercase(heading) && /^[A-Z /-]+$/.test(nextText) && followingText.startsWith('(1)');
  if (!isWrapped) return heading;
  bodyLines.shift();
  return `${heading} ${nextText}`;
}

/** Takes the heading printed above a provision's number from the end of `precedingLines`. */
export function takeHeadingAbove(precedingLines: SourceLine[], expectedHeading: string): string {
  const line = precedingLines.at(-1);
  if (!line || readDivisionHeading(line)) return '';
  const lineAbove = precedingLines.at(-2);
  const isDivisionTitle = lineAbove !== undefined && readDivisionHeading(lineAbove)?.title === '';
  const isHeading =
    calculateSimilarity(line.text, expectedHeading) > HEADING_SIMILARITY_THRESHOLD ||
    (line.headingLevel > 1 && !isDivisionTitle && !isOperativeText(line.text));
  if (isHeading) precedingLines.splice(lineAbove?.text === line.text ? -2 : -1);
  return isHeading ? line.text : '';
}

/** Removes the upper-case end of the Part heading in `lineAbove` from the start of `heading`. */
export function removeDivisionOverflow(heading: string, lineAbove: SourceLine | undefined): string {
  const overflow = /^(?:[A-Z]{2,} )+(?=[A-Z][a-z])/.exec(heading)?.[0];
  const isRepeated = overflow !== undefined && lineAbove?.text.endsWith(` ${overflow.trim()}`);
  return isRepeated ? heading.slice(overflow.length) : heading;
}
