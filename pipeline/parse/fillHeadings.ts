import { cleanHeading } from './splitHeading';
import { calculateSimilarity, convertToTitleCase, splitWords } from './text';
import type { ArrangementEntry, Provision } from './types';

const NEIGHBOR_COUNT = 3;
/** The mean score by which a shifted alignment must win. */
const SHIFT_MARGIN = 0.1;
const STEM_LENGTH = 5;

function listStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => word.length >= 4)
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** Scores from 0 to 1 how well an arrangement heading describes a provision. */
function createHeadingScorer(provision: Provision): (heading: string) => number {
  if (provision.heading !== '') return (heading) => calculateSimilarity(provision.heading, heading);
  const text = provision.lines.map((line) => line.text).join(' ');
  const stems = new Set(listStems(text.slice(0, 1200)));
  return (heading) => {
    if (/^(?:short title|citation)/i.test(heading)) return Number(text.includes('cited as'));
    const headingStems = listStems(heading);
    return headingStems.filter((stem) => stems.has(stem)).length / (headingStems.length || 1);
  };
}

/**
 * Gives each provision without a printed heading the arrangement's. Where the surrounding
 * provisions fit the arrangement better one or two entries away, the two numberings disagree and
 * the heading stays empty.
 */
export function fillHeadings(provisions: Provision[], entries: ArrangementEntry[]): Provision[] {
  if (entries.length === 0 || provisions.every(({ heading }) => heading !== '')) return provisions;
  const offsets = [0, -2, -1, 1, 2];
  const entryIndexes = new Map(entries.map(({ number }, index) => [number, index]));
  const scoresByProvision = provisions.map((provision) => {
    const scoreHeading = createHeadingScorer(provision);
    const entryIndex = entryIndexes.get(provision.number) ?? NaN;
    return offsets.map((offset) => scoreHeading(entries[entryIndex + offset]?.heading ?? ''));
  });

  return provisions.map((provision, index) => {
    const entry = entries[entryIndexes.get(provision.number) ?? -1];
    if (provision.heading !== '' || !entry || /^\(1\)|^[\d.]+$|may be cited/.test(entry.heading))
      return provision;
    const neighbors = scoresByProvision.slice(
      Math.max(0, index - NEIGHBOR_COUNT),
      index + NEIGHBOR_COUNT + 1,
    );
    const [alignedTotal = 0, ...shiftedTotals] = offsets.map((_, offsetIndex) =>
      neighbors.reduce((total, scores) => total + (scores[offsetIndex] ?? 0), 0),
    );
    const [alignedScore = 0, ...shiftedScores] = scoresByProvision[index] ?? [];
    const isShifted =
      Math.max(...shiftedTotals) > alignedTotal + neighbors.length * SHIFT_MARGIN &&
      Math.max(...shiftedScores) >= alignedScore;
    // An arrangement that prints one heading twice has lost the second, unless that fits better.
    const isRepeated =
      entry.heading === entries[entries.indexOf(entry) - 1]?.heading &&
      alignedScore < 1 &&
      alignedScore <= (scoresByProvision[index - 1]?.[0] ?? 0);
    if (isShifted || isRepeated) return provision;
    return { ...provision, heading: convertToTitleCase(cleanHeading(entry.heading)) };
  });
}
