import type { Concept } from './analyzeQuestion';
import type { PhraseMatch } from './findPhrases';
import { WEIGHTS } from './weights';

/** People ask what the law permits or requires in these forms. */
const PERMISSION_PATTERN =
  /\b(must|(can|may|fit)(?<!\b(how|where) can)|am i|have to|do i need|who (can|gets|owns|pays)|what happens (to|if|when))\b/i;

/** Rates from 0 to 1 how much a question reads as a legal one. It scales every passage's score. */
export function calculateTopicFactor(text: string, concepts: Concept[], phrases: PhraseMatch[]) {
  const topicality = concepts.reduce(
    (sum, { isTopical, weight }) => sum + (isTopical ? weight : 0),
    0,
  );
  const hasLegalWord = phrases.some(
    ({ field, instrumentRanges }) => field === 'law' || instrumentRanges,
  );
  const hasOtherField = phrases.some(({ field }) => field === 'other');
  const hasUnknownWord = concepts.some(({ alternatives }) => alternatives.length === 0);
  return (
    (1 - WEIGHTS.offTopic * (1 - topicality)) *
    (hasLegalWord || PERMISSION_PATTERN.test(text) ? 1 : WEIGHTS.withoutLegalCue) *
    (hasOtherField && !hasLegalWord ? WEIGHTS.otherField : 1) *
    (hasUnknownWord ? WEIGHTS.unknownWord : 1)
  );
}
