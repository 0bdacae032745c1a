import { MAXIMUM_PRIOR } from '@/lib/assistant/indexFormat';

import type { IndexedPassage } from './listPassages';

/** Each factor is between 0 and 1, and a passage's prior is the product of those that apply. */
const PRIOR_FACTORS = {
  uncitedPassage: 0.88,
  unconsultedInstrument: 0.8,
  unguidedProvision: 0.96,
  courtRule: 0.92,
  backMatter: 0.85,
  principle: 0.95,
  holding: 0.75,
  qualifiedPrinciple: 0.85,
  repealed: 0.85,
  replaced: 0.65,
};

/** The counts at which citations stop raising a prior. */
const SATURATING_PASSAGE_CITATION_COUNT = 12;
const SATURATING_INSTRUMENT_USE_COUNT = 200;

/** Rises logarithmically from `minimum` at a count of 0 to 1 at `saturatingCount`. */
function scaleByCount(minimum: number, count: number, saturatingCount: number): number {
  return minimum + (1 - minimum) * Math.min(1, Math.log1p(count) / Math.log1p(saturatingCount));
}

function calculateTypeFactor(passage: IndexedPassage, instrumentUseCount: number): number {
  if (passage.documentType === 'case') {
    if (passage.kind !== 'principle') return PRIOR_FACTORS.holding;
    return PRIOR_FACTORS.principle * (passage.isQualified ? PRIOR_FACTORS.qualifiedPrinciple : 1);
  }
  return (
    scaleByCount(
      PRIOR_FACTORS.unconsultedInstrument,
      instrumentUseCount,
      SATURATING_INSTRUMENT_USE_COUNT,
    ) *
    (passage.summary === null ? PRIOR_FACTORS.unguidedProvision : 1) *
    (passage.documentType === 'rule' ? PRIOR_FACTORS.courtRule : 1) *
    (passage.kind === 'provision' ? 1 : PRIOR_FACTORS.backMatter) *
    (passage.status === 'repealed' ? PRIOR_FACTORS.repealed : 1) *
    (passage.isReplaced ? PRIOR_FACTORS.replaced : 1)
  );
}

/** Returns one byte for each row id: how likely the passage is to govern a question that it matches. */
export function calculatePriors(passages: IndexedPassage[], citingTexts: Map<string, string[]>) {
  const countCitations = ({ id, citingCaseCount }: IndexedPassage) =>
    citingCaseCount + (citingTexts.get(id)?.length ?? 0);
  const useCounts = new Map<string, number>();
  for (const passage of passages) {
    const useCount = countCitations(passage) + (passage.summary === null ? 0 : 1);
    useCounts.set(passage.documentId, (useCounts.get(passage.documentId) ?? 0) + useCount);
  }

  const priors = new Uint8Array((passages.at(-1)?.rowId ?? 0) + 1);
  for (const passage of passages) {
    const prior =
      calculateTypeFactor(passage, useCounts.get(passage.documentId) ?? 0) *
      scaleByCount(
        PRIOR_FACTORS.uncitedPassage,
        countCitations(passage),
        SATURATING_PASSAGE_CITATION_COUNT,
      );
    priors[passage.rowId] = Math.round(prior * MAXIMUM_PRIOR);
  }
  return priors;
}
