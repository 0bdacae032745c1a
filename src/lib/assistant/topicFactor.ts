import type { Concept } from './analyzeQuestion';
import type { PhraseMatch } from './findPhrases';
import { WEIGHTS } from './weights';

/** People ask what the law permits or requires in these forms. "Can you" only makes a request. */
const PERMISSION_PATTERN =
  /\b(must|(can|may|fit)(?<!\b(how|where) can)(?! (you|u)\b)|am i|have to|do i need|who (can|gets|owns|pays)|what happens (to|if|when))\b/i;
/** Matches a how-to or why question, and one that ends by addressing the assistant. */
const EVERYDAY_FORM_PATTERN = /^(how (do|does|to)|why)\b|\b(you|your|u|ur)( \w+)?\W*$/i;

/** The count of topical words at which `calculateEvidenceFactor` reaches 1. */
const SATURATING_WORD_COUNT = 6;

/** Relevance is a mean over the words, so a question with few words reaches a high one by chance. */
function calculateEvidenceFactor(concepts: Concept[]): number {
  const wordCount = concepts.filter(({ isTopical, isFraming }) => isTopical && !isFraming).length;
  return Math.min(1, (wordCount + 1) / (SATURATING_WORD_COUNT + 1)) ** WEIGHTS.evidenceExponent;
}

export function hasLegalPhrase(phrases: PhraseMatch[]): boolean {
  return phrases.some(({ field, instrumentRanges }) => field === 'law' || instrumentRanges);
}

function calculateWordingFactor(text: string, phrases: PhraseMatch[]): number {
  if (hasLegalPhrase(phrases)) return 1;
  // A thesaurus phrase of several words, such as "pack out", is usually about a legal matter.
  const hasAmbiguousPhrase = phrases.some(
    ({ field, synonyms, start, end }) => field === 'ambiguous' || (synonyms && end > start + 1),
  );
  if (hasAmbiguousPhrase) return WEIGHTS.ambiguousWord;
  return EVERYDAY_FORM_PATTERN.test(text) ? WEIGHTS.everydayForm : WEIGHTS.withoutLegalWord;
}

/** Rates from 0 to 1 how much a question reads as a legal one. It scales every passage's score. */
export function calculateTopicFactor(text: string, concepts: Concept[], phrases: PhraseMatch[]) {
  const topicality = concepts.reduce(
    (sum, { isTopical, weight }) => sum + (isTopical ? weight : 0),
    0,
  );
  const hasOtherField = phrases.some(({ field }) => field === 'other');
  const hasUnknownWord = concepts.some(({ alternatives }) => alternatives.length === 0);
  return (
    calculateEvidenceFactor(concepts) *
    (1 - WEIGHTS.offTopic * (1 - topicality)) *
    calculateWordingFactor(text, phrases) *
    (PERMISSION_PATTERN.test(text) ? 1 : WEIGHTS.withoutPermissionForm) *
    (hasOtherField && !hasLegalPhrase(phrases) ? WEIGHTS.otherField : 1) *
    (hasUnknownWord ? WEIGHTS.unknownWord : 1)
  );
}
