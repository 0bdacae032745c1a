import type { Clause } from './splitClauses';
import { extractTerms } from './terms';

const SUMMARY_PART_BOUNDARY = /[.;]\s|, (?:and|but) /;

/** Returns the index of the term set that shares most with `terms`. A rarer term counts for more. */
function findClosestIndex(terms: string[], termSets: Set<string>[]): number {
  const overlaps = termSets.map((termSet) =>
    terms
      .filter((term) => termSet.has(term))
      .reduce((sum, term) => sum + 1 / termSets.filter((other) => other.has(term)).length, 0),
  );
  return overlaps.indexOf(Math.max(...overlaps));
}

/** Splits a guide's `summary` into parts, each with the index of the clause that it restates. */
export function alignSummary(summary: string, clauses: Clause[]) {
  if (summary === '') return [];
  const termSets = clauses.map(({ text }) => new Set(extractTerms(text)));
  return summary
    .split(SUMMARY_PART_BOUNDARY)
    .map((text) => ({ text, clauseIndex: findClosestIndex(extractTerms(text), termSets) }));
}
