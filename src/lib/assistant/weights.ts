/** Tuned on the tuning half of bench/assistant. docs/assistant.md explains the score. */
export const WEIGHTS = {
  /** A thesaurus term's match, relative to the question's own word. */
  synonym: 0.72,
  /** The share of a synonym's frequency that lowers the weight of the word that it stands for. */
  synonymFrequency: 0.2,
  /** Rarer words count no more than this, so that one incidental word cannot decide the answer. */
  maximumIdf: 8,
  /** For words that frame a question, and words of an instrument's or State's name. */
  framingWord: 0.38,

  /** For passages outside the instrument that the question names. */
  otherInstrument: 0.52,
  /** For passages outside the instruments of the State that the question names. */
  outsideState: 0.85,
  /** For the law of a State other than the named one or, failing that, the user's. */
  otherState: 0.8,
  /** For each better passage with the same heading, and each better principle. */
  repetition: 0.88,
  /** How far the score falls when no word of the question is a legal topic. */
  offTopic: 0.25,
  /** How steeply the score falls for a question with few topical words. */
  evidenceExponent: 0.41,
  /** For a question whose legal words all have an everyday sense too. */
  ambiguousWord: 0.77,
  /** For a question with no legal word. */
  withoutLegalWord: 0.71,
  /** Instead of `withoutLegalWord`, for a how-to or why question, or one about the assistant. */
  everydayForm: 0.52,
  /** For a provision without a guide, when the question has no unambiguous legal word. */
  unguidedProvision: 0.8,
  /** For a question that does not ask what is permitted or required. */
  withoutPermissionForm: 0.84,
  /** For a question with a word from a field other than law, and no legal wording. */
  otherField: 0.45,
  /** For a question with a word that the library never uses. */
  unknownWord: 0.72,
  /** For a question whose spelling was corrected, since the correction may be wrong. */
  correctedWord: 0.9,
  /** For each document after the first among the best candidates. */
  furtherDocument: 0.98,
  /** When the question matches no whole heading or guide keyword of the best candidates. */
  partialPhrase: 0.92,
  /** Instead of `partialPhrase`, for a question with no legal word and no thesaurus phrase. */
  withoutKnownPhrase: 0.78,
  /** The relevance that gives a score of 0.5. */
  midpoint: 0.312,
  /** These add up to 1. */
  features: {
    frequency: 0.54,
    coverage: 0.08,
    phraseCoverage: 0.11,
    bestPhrase: 0.09,
    proximity: 0.08,
    adjacency: 0.03,
    instrument: 0.04,
    answerKind: 0.03,
  },
};

/** A clause scores its coverage of the question, from 0 to 1, plus these. */
export const CLAUSE_WEIGHTS = {
  /** Multiplies the coverage of a word that the provision's heading also has. */
  headingWord: 0.5,
  /** Times the share of the clause's words that the question has. */
  precision: 0.5,
  /** For the definition of the term that the question asks about. */
  definedTerm: 0.5,
  /** For the clause that the guide restates first or, without a guide, the first clause. */
  mainClause: 0.03,
  /** For the main clause, times the coverage of the words that only the guide's keywords have. */
  keywords: 0.5,
  /** For a clause that the guide restates. */
  summarized: 0.05,
  /** For two words that are adjacent in both the question and the clause. */
  adjacency: 0.04,
  /** For the kind of answer sought, such as a period or a penalty. */
  answerKind: 0.12,
  /** For a clause about a failure or refusal, when the question reports one. */
  failure: 0.16,
  /** Subtracted, times the logarithm of a long clause's relative length. */
  length: 0.025,
};
