import { listNumbersBetween, readLeadingNumber } from './numbering';
import { renumberLine, splitDamagedOpening } from './renumberLine';
import { splitExpectedHeading } from './splitHeading';
import { isBackMatterStart } from './structuralLines';
import { calculateSimilarity, isOperativeText } from './text';
import type { ArrangementEntry, ProvisionStart, SourceLine } from './types';

const UNNUMBERED_HEADING_THRESHOLD = 0.88;
const REFERENCE_END_PATTERN =
  /(?:\b(?:sections?|rules?|paragraphs?|Order|Form|Part|Cap\.?|No\.?|and|or|to)|["“])$/i;

/** Stands in for an arrangement: every number from 1 to the last start, without headings. */
function listSequenceEntries(starts: ProvisionStart[]): ArrangementEntry[] {
  return starts
    .flatMap(({ number }, index) => [
      ...listNumbersBetween(starts[index - 1]?.number ?? '0', number),
      number,
    ])
    .map((number) => ({ order: null, number, heading: '' }));
}

/** Splits "…of the Board. 7. Tenure of office" before the number. */
function splitRunInProvision(
  line: SourceLine,
  entry: ArrangementEntry,
  isMarked: boolean,
): SourceLine[] | null {
  const numberPattern = entry.number.replaceAll('1', '[1l]');
  const pattern = new RegExp(
    String.raw`(?<![\w(/,])(?<!\d[.-])${numberPattern} ?\.[ —–-]*(?=[A-Z(])`,
    'g',
  );
  for (const match of line.text.matchAll(pattern)) {
    const before = line.text.slice(0, match.index).trim();
    const after = line.text.slice(match.index + match[0].length);
    if ((before === '' && !isMarked) || REFERENCE_END_PATTERN.test(before)) continue;
    // The marginal note precedes the number, and the heading repeats it.
    if (isMarked && calculateSimilarity(before, after) === 1) {
      return [{ text: `${entry.number}. ${after}`, headingLevel: 3 }];
    }
    const isProvisionStart =
      isOperativeText(after.slice(0, 400)) ||
      /^(?:Whoever|The objectives of this Act) /.test(after) ||
      calculateSimilarity(before, entry.heading) > UNNUMBERED_HEADING_THRESHOLD ||
      splitExpectedHeading(after, entry.heading) !== null;
    if (!isProvisionStart) continue;
    const provisionLines = isMarked
      ? [
          { text: `${entry.number}.`, headingLevel: 3 },
          { text: after, headingLevel: 0 },
        ]
      : [{ text: line.text.slice(match.index), headingLevel: 0 }];
    return before === '' ? provisionLines : [{ ...line, text: before }, ...provisionLines];
  }
  return null;
}

/** Numbers a line that is the entry's heading, with its number lost or unreadable. */
function numberHeadingLine(
  line: SourceLine,
  nextLine: SourceLine | undefined,
  entry: ArrangementEntry,
): SourceLine[] | null {
  const text = line.text.replace(/^\S{1,3} ?[.,] ?(?=[A-Z])/, '');
  const split = splitExpectedHeading(text, entry.heading);
  if (!split || calculateSimilarity(split.heading, entry.heading) < UNNUMBERED_HEADING_THRESHOLD) {
    return null;
  }
  // A marginal note is followed by the middle of a provision, or by the next number.
  const firstText = split.remainder || (nextLine?.text ?? '');
  const isProvisionText =
    /^(?:\( ?[1lI] ?\)|[A-Z])/.test(firstText) &&
    !readLeadingNumber(firstText, false) &&
    (isOperativeText(firstText) || firstText.length > 60 || /[—–:-]$/.test(firstText));
  const hasLostNumber = text !== line.text || split.remainder === '';
  return isProvisionText && hasLostNumber ? [{ ...line, text: `${entry.number}. ${text}` }] : null;
}

/**
 * Looks for each expected number that has no start, between its neighbors only. Returns
 * `lines` with the recovered provisions on numbered lines of their own.
 */
export function restoreProvisionLines(
  lines: SourceLine[],
  arrangement: ArrangementEntry[],
  starts: ProvisionStart[],
  isMarked: boolean,
): SourceLine[] {
  const entries = arrangement.length > 0 ? arrangement : listSequenceEntries(starts);
  const startIndexes = new Map(starts.map(({ number, lineIndex }) => [number, lineIndex]));
  const usedIndexes = new Set(startIndexes.values());
  const replacements = new Map<number, SourceLine[]>();
  let searchIndex = 0;

  entries.forEach((entry, entryIndex) => {
    const startIndex = startIndexes.get(entry.number);
    if (startIndex !== undefined) {
      searchIndex = startIndex;
      return;
    }
    const nextEntry = entries.slice(entryIndex).find(({ number }) => startIndexes.has(number));
    const endIndex = startIndexes.get(nextEntry?.number ?? '') ?? lines.length;
    const isOnlyMissingNumber = [-1, 1].every((step) =>
      startIndexes.has(String(Number(entry.number) + step)),
    );
    for (let index = searchIndex; index < endIndex; index += 1) {
      if (!nextEntry && entryIndex > 0 && isBackMatterStart(lines, index)) break;
      const parts = replacements.get(index) ?? [lines[index] as SourceLine];
      const line = parts.at(-1) as SourceLine;
      const isNumbered = usedIndexes.has(index) || replacements.has(index);
      const replacement =
        splitRunInProvision(line, entry, isMarked) ??
        (isNumbered
          ? null
          : (numberHeadingLine(line, lines[index + 1], entry) ??
            renumberLine(lines, index, entry, { isMarked, isOnlyMissingNumber }) ??
            (isMarked ? null : splitDamagedOpening(line, entry.number, isOnlyMissingNumber))));
      if (replacement) {
        replacements.set(index, [...parts.slice(0, -1), ...replacement]);
        searchIndex = index;
        break;
      }
    }
  });
  return replacements.size === 0
    ? lines
    : lines.flatMap((line, index) => replacements.get(index) ?? [line]);
}
