import type { Question } from './analyzeQuestion';
import type { TextMatcher } from './matchText';
import type { Candidate } from './retrieveCandidates';
import { WEIGHTS } from './weights';

const PHRASE_CANDIDATE_COUNT = 5;
const DOCUMENT_CANDIDATE_COUNT = 10;

/** Counts all cases as one document, since many cases state the same principle. */
function calculateAgreementFactor(candidates: Candidate[]): number {
  const documentKeys = new Set(
    candidates
      .slice(0, DOCUMENT_CANDIDATE_COUNT)
      .map(({ document }) => (document.type === 'case' ? 'case' : document.id)),
  );
  return WEIGHTS.furtherDocument ** Math.max(0, documentKeys.size - 1);
}

function calculatePhraseFactor(
  { hasLegalWord, hasThesaurusPhrase }: Question,
  matchText: TextMatcher,
  candidates: Candidate[],
): number {
  const hasWholePhrase = candidates
    .slice(0, PHRASE_CANDIDATE_COUNT)
    .flatMap(({ section, keywords }) => [section.heading, ...keywords])
    .some((phrase) => matchText(phrase).precision === 1);
  if (hasWholePhrase) return 1;
  return hasLegalWord || hasThesaurusPhrase ? WEIGHTS.partialPhrase : WEIGHTS.withoutKnownPhrase;
}

/**
 * Rates from 0 to 1 how well `candidates`, best first, support an answer. Chance matches come from
 * many documents and cover only part of a heading or keyword. It scales every passage's score.
 */
export function calculateSupportFactor(
  question: Question,
  matchText: TextMatcher,
  candidates: Candidate[],
): number {
  return (
    calculateAgreementFactor(candidates) * calculatePhraseFactor(question, matchText, candidates)
  );
}
