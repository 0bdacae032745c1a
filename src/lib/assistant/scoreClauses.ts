import type { Question } from './analyzeQuestion';
import { listDefinedTerms } from './definedTerms';
import { calculateCoverage, createTextMatcher } from './matchText';
import type { Clause } from './splitClauses';
import { extractTerms } from './terms';

const ANSWER_KIND_BONUS = 0.25;
const PRECISION_BONUS = 0.2;
const SUMMARY_BONUS = 0.3;
const DEFINED_TERM_BONUS = 0.5;
/** A provision usually states its rule first. */
const FIRST_CLAUSE_BONUS = 0.1;
/** A long clause matches more words by chance. The penalty applies for each 1,000 characters. */
const LENGTH_PENALTY = 0.12;
const MAXIMUM_PENALIZED_LENGTH = 4_000;
const SUMMARY_PART_BOUNDARY = /[.;]\s|, (?:and|but) /;

/** Rates how well each clause of one provision answers `question`. */
export function scoreClauses(question: Question, summary: string, clauses: Clause[]): number[] {
  const { concepts, answerPattern, isDefinitionRequest } = question;
  const matchText = createTextMatcher(concepts);
  const matches = clauses.map((clause) => matchText(clause.text));
  // A word that every clause has cannot tell them apart.
  const distinctiveness = concepts.map((_, index) => {
    const matchCount = matches.filter(({ strengths }) => strengths[index]).length;
    return 1 - matchCount / (2 * clauses.length);
  });
  // The part of the guide that answers the question points to the clause that it summarises.
  const [summaryPart] = summary
    .split(SUMMARY_PART_BOUNDARY)
    .map((text) => ({ text, coverage: calculateCoverage(concepts, matchText(text).strengths) }))
    .sort((first, second) => second.coverage - first.coverage);
  const summaryTerms = summaryPart?.coverage ? extractTerms(summaryPart.text) : [];

  return clauses.map(({ text }, clauseIndex) => {
    const { strengths = [], precision = 0 } = matches[clauseIndex] ?? {};
    const terms = new Set(extractTerms(text));
    const summaryOverlap =
      summaryTerms.filter((term) => terms.has(term)).length / Math.max(1, summaryTerms.length);
    const [definedTerm = ''] = isDefinitionRequest ? listDefinedTerms(text) : [];
    return (
      calculateCoverage(
        concepts,
        strengths.map((strength, index) => strength * (distinctiveness[index] ?? 0)),
      ) +
      PRECISION_BONUS * precision +
      SUMMARY_BONUS * summaryOverlap +
      DEFINED_TERM_BONUS * matchText(definedTerm).precision +
      (answerPattern?.test(text) ? ANSWER_KIND_BONUS : 0) +
      (clauseIndex === 0 ? FIRST_CLAUSE_BONUS : 0) -
      (LENGTH_PENALTY * Math.min(text.length, MAXIMUM_PENALIZED_LENGTH)) / 1_000
    );
  });
}
