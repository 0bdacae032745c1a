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
  offTopic: 0.5,
  /** For a question with no legal wording. */
  withoutLegalCue: 0.62,
  /** For a question with a word from a field other than law, and no legal wording. */
  otherField: 0.5,
  /** For a question with a word that the library never uses. */
  unknownWord: 0.72,
  /** The relevance that gives a score of 0.5. */
  midpoint: 0.405,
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
