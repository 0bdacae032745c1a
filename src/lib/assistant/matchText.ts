import type { Concept } from './analyzeQuestion';
import { extractTerms } from './terms';

export type TextMatch = {
  /** For each concept, the strength of its best alternative in the text, or 0. */
  strengths: number[];
  /** The share of the text's terms that match a concept. */
  precision: number;
  /** The index of each concept that stands next to the following concept in the text. */
  adjacentIndexes: number[];
};

export type TextMatcher = (text: string) => TextMatch;

export function createTextMatcher(concepts: Concept[]): TextMatcher {
  const usesByTerm = new Map<string, { index: number; strength: number; nextTerm?: string }[]>();
  concepts.forEach(({ alternatives }, index) => {
    for (const { term, strength } of alternatives) {
      const [firstTerm = '', nextTerm] = term.split(' ');
      usesByTerm.set(firstTerm, [
        ...(usesByTerm.get(firstTerm) ?? []),
        { index, strength, nextTerm },
      ]);
    }
  });

  return (text) => {
    const terms = extractTerms(text);
    const strengths = concepts.map(() => 0);
    const lastPositions = concepts.map(() => -Infinity);
    const matchedPositions = new Set<number>();
    const adjacentIndexes: number[] = [];
    terms.forEach((term, position) => {
      for (const { index, strength, nextTerm } of usesByTerm.get(term) ?? []) {
        if (nextTerm !== undefined && nextTerm !== terms[position + 1]) continue;
        strengths[index] = Math.max(strengths[index] ?? 0, strength);
        if (lastPositions[index - 1] === position - 1) adjacentIndexes.push(index - 1);
        if (lastPositions[index + 1] === position - 1) adjacentIndexes.push(index);
        const lastPosition = nextTerm === undefined ? position : position + 1;
        lastPositions[index] = lastPosition;
        matchedPositions.add(position).add(lastPosition);
      }
    });
    const precision = matchedPositions.size / Math.max(1, terms.length);
    return { strengths, precision, adjacentIndexes };
  };
}

/** Returns the weighted sum of `strengths`, from 0 to 1. */
export function calculateCoverage(concepts: Concept[], strengths: number[]): number {
  return concepts.reduce((sum, { weight }, index) => sum + weight * (strengths[index] ?? 0), 0);
}
