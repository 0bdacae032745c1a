import { getNextLetter } from './correctMarker';
import { calculateSortValue, readLeadingNumber } from './numbering';
import { HEADING_SIMILARITY_THRESHOLD, splitExpectedHeading } from './splitHeading';
import { isBackMatterStart, isSubsidiaryBanner } from './structuralLines';
import { calculateSimilarity, isOperativeText } from './text';
import type { ArrangementEntry, ProvisionStart, SourceLine } from './types';

const MAXIMUM_SKIPPED_CANDIDATE_COUNT = 150;
const MAXIMUM_MARGINAL_NOTE_DISTANCE = 60;
const CITATION_PATTERN = /(?<!["“])\bThis (?:Act|Decree) may be cited/;
const REFERENCE_END_PATTERN = /\b(?:sections?|rules?|Cap\.|No\.|paragraphs?|Order|Form|article)$/i;

type Candidate = ProvisionStart & {
  value: number;
  score: number;
  /** The heading beside or above the number is the arrangement's heading for that number. */
  isConfirmed: boolean;
  isListed: boolean;
  /** How many schedule headings and the like precede the line. */
  backMatterCount: number;
};

/** True when the numbering continues across `lines[index]`, so that it is a marginal note. */
function isNumberingContinued(lines: SourceLine[], index: number, lastValue: number): boolean {
  for (const line of lines.slice(index + 1, index + MAXIMUM_MARGINAL_NOTE_DISTANCE)) {
    const numbered = readLeadingNumber(line.text, line.headingLevel > 0);
    if (!numbered?.isWellFormed) continue;
    const step = calculateSortValue(numbered.number) - lastValue;
    return lastValue > 1 && step > 0 && step <= 1;
  }
  return false;
}

/** Returns the index of the subsidiary legislation's banner, or the line count. */
function findSubsidiaryIndex(lines: SourceLine[]): number {
  const firstTextIndex = lines.findIndex(({ text }) => isOperativeText(text));
  const index = lines.findIndex(
    (_, index) => index > firstTextIndex && isSubsidiaryBanner(lines, index),
  );
  return index < 0 ? lines.length : index;
}

function listCandidates(lines: SourceLine[], entries: ArrangementEntry[]): Candidate[] {
  const headings = new Map(entries.map(({ number, heading }) => [number, heading]));
  const candidates: Candidate[] = [];
  let backMatterCount = 0;
  let isAfterCitation = false;
  for (const [lineIndex, line] of lines.slice(0, findSubsidiaryIndex(lines)).entries()) {
    const lastValue = candidates.at(-1)?.value ?? 0;
    if (lastValue > 0 && isBackMatterStart(lines, lineIndex)) {
      if (!isNumberingContinued(lines, lineIndex, lastValue)) backMatterCount += 1;
      if (isAfterCitation && backMatterCount > 0) break;
    }
    const numbered = readLeadingNumber(line.text, line.headingLevel > 0);
    if (isAfterCitation && numbered?.number === '1') break;
    // An Act gives its short title either among its first sections or among its last.
    if (CITATION_PATTERN.test(line.text) && lastValue > 3) isAfterCitation = true;
    if (!numbered) continue;
    const { number, text, isWellFormed } = numbered;
    const previousText = lines[lineIndex - 1]?.text ?? '';
    const expectedHeading = headings.get(number);
    const isConfirmed =
      expectedHeading !== undefined &&
      (splitExpectedHeading(text, expectedHeading) !== null ||
        calculateSimilarity(previousText, expectedHeading) > HEADING_SIMILARITY_THRESHOLD);
    const isWrappedReference = line.headingLevel === 0 && REFERENCE_END_PATTERN.test(previousText);
    const hasText = isOperativeText(text) || isOperativeText(lines[lineIndex + 1]?.text ?? '');
    if (!isConfirmed && (isWrappedReference || (!isWellFormed && !hasText))) continue;
    // Two numbers together are a column of the margin, not the start of a provision.
    if (/^(?!1\.)\d{1,3}[.,](?: |$)/.test(text)) continue;
    const isListed = expectedHeading !== undefined;
    if (backMatterCount > 0 && entries.length > 0 && !isListed) continue;

    const score =
      (isWellFormed ? 1 : 0.4) +
      (isConfirmed ? 3 : 0) +
      (line.headingLevel > 0 ? 0.5 : 0) +
      (hasText ? 0.3 : 0) -
      (/^[a-z]/.test(text) ? 0.7 : 0);
    const value = calculateSortValue(number);
    candidates.push({
      lineIndex,
      number,
      text,
      value,
      score,
      isConfirmed,
      isListed,
      backMatterCount,
    });
  }
  return candidates;
}

/** Returns the penalty for `current` directly following `previous`. Infinity forbids it. */
function calculateLinkCost(
  previous: Candidate,
  current: Candidate,
  skippedCandidate: Candidate | undefined,
  hasArrangement: boolean,
): number {
  if (current.value <= previous.value) return Infinity;
  const gapSize = Math.max(0, Math.floor(current.value) - Math.floor(previous.value) - 1);
  const gapCost = gapSize === 0 ? 0 : Math.min(0.6 + gapSize * 0.25, 5);

  // The candidate continues a numbered list that the sequence skipped.
  const isListItem =
    skippedCandidate?.value === current.value - 1 &&
    skippedCandidate.backMatterCount === current.backMatterCount;
  if (current.backMatterCount > previous.backMatterCount) {
    const isExpected = current.isConfirmed || gapSize === 0;
    return isExpected && !isListItem ? 1 + gapCost : Infinity;
  }
  if (current.isConfirmed) return Math.min(gapCost, 2);
  // A lettered section far from its own number is quoted by an amending Act.
  if (gapSize > 1 && !Number.isInteger(current.value) && !current.isListed) return Infinity;
  if (isListItem && hasArrangement && !current.isListed) return Infinity;
  return gapCost + (isListItem ? 0.9 : 0);
}

/**
 * Chooses the numbered lines that start provisions: the ascending sequence with the highest
 * score. Numbered lists, quoted sections and schedule paragraphs fall outside that sequence.
 */
export function findProvisionStarts(
  lines: SourceLine[],
  entries: ArrangementEntry[],
): ProvisionStart[] {
  const candidates = listCandidates(lines, entries);
  const totals: number[] = [];
  const predecessorIndexes: number[] = [];
  let bestIndex = -1;

  candidates.forEach((current, index) => {
    const isOpeningNumber = current.value < 2 || Number.isInteger(current.value);
    const canOpen =
      current.backMatterCount === 0 ? isOpeningNumber : current.isConfirmed && current.value === 1;
    let bestTotal = canOpen ? -Math.min((current.value - 1) * 0.5, 3) - index * 0.01 : -Infinity;
    let predecessorIndex = -1;
    const firstIndex = Math.max(0, index - MAXIMUM_SKIPPED_CANDIDATE_COUNT);
    for (let previousIndex = firstIndex; previousIndex < index; previousIndex += 1) {
      const previous = candidates[previousIndex] as Candidate;
      const skippedCandidate = previousIndex < index - 1 ? candidates[index - 1] : undefined;
      const total =
        (totals[previousIndex] as number) -
        calculateLinkCost(previous, current, skippedCandidate, entries.length > 0);
      if (total > bestTotal) [bestTotal, predecessorIndex] = [total, previousIndex];
    }
    totals.push(bestTotal + current.score);
    predecessorIndexes.push(predecessorIndex);
    if (bestTotal + current.score > (totals[bestIndex] ?? 0)) bestIndex = index;
  });

  const starts: ProvisionStart[] = [];
  for (let index = bestIndex; index >= 0; index = predecessorIndexes[index] ?? -1) {
    const { lineIndex, number, text } = candidates[index] as Candidate;
    starts.push({ lineIndex, number, text });
  }
  return starts.reverse();
}

/** Returns the number of a section inserted after `start`: "97A" after 97, and "97B" after 97A. */
function getInsertedNumber(start: ProvisionStart | undefined): string | undefined {
  return start?.number.replace(/[A-Z]?$/, (letter) => (letter ? getNextLetter(letter) : 'A'));
}

/** Returns the numbered Markdown headings of a copy whose headings are reliable. */
export function findMarkedProvisionStarts(lines: SourceLine[]): ProvisionStart[] {
  const starts: ProvisionStart[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    if (line.headingLevel === 0) {
      // An inserted section can lack the markup: "319A." within section 319.
      const inserted = readLeadingNumber(line.text, false);
      if (inserted?.isWellFormed && inserted.number === getInsertedNumber(starts.at(-1))) {
        starts.push({ lineIndex, ...inserted });
      }
      continue;
    }
    if (starts.length > 0 && isBackMatterStart(lines, lineIndex)) break;
    const numbered = readLeadingNumber(line.text, true);
    if (numbered?.isWellFormed) starts.push({ lineIndex, ...numbered });
  }
  return starts;
}
