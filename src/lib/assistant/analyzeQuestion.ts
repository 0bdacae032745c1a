import type { Jurisdiction } from '@contracts/jurisdictions';

import type { SqlDatabase } from '@/services/types';

import { findAnswerPattern, isDefinitionQuestion, isFailureQuestion } from './answerKinds';
import { findCorrections } from './correctSpelling';
import { findPhrases, type PhraseMatch } from './findPhrases';
import { isFramingTerm } from './framingTerms';
import { buildNumberTerm, type RowRange } from './indexFormat';
import { getPriors, type IndexedTerm, readTerms } from './readIndex';
import { listTokens, type Token } from './terms';
import { calculateTopicFactor, hasLegalPhrase } from './topicFactor';
import { WEIGHTS } from './weights';

/** One content word of the question, with the indexed terms that can stand for it. */
export type Concept = {
  word: string;
  /** The weights of a question's concepts add up to 1. */
  weight: number;
  /** True when a name, a heading, a guide or the thesaurus uses the word. */
  isTopical: boolean;
  /** True when the word only frames the question, as "allowed" does. */
  isFraming: boolean;
  alternatives: (IndexedTerm & { strength: number })[];
};

export type Question = {
  concepts: Concept[];
  topicFactor: number;
  hasLegalWord: boolean;
  hasThesaurusPhrase: boolean;
  answerPattern: RegExp | null;
  isDefinitionRequest: boolean;
  isAboutFailure: boolean;
  instrumentRanges: RowRange[];
  notices: string[];
  state: Jurisdiction | null;
  stateRanges: RowRange[];
  isAboutForeignLaw: boolean;
};

type QuestionWord = Token & { synonyms: string[]; isFraming: boolean; isName: boolean };

/** "US" is a country only in capitals among lower-case words, and "us" is dropped before phrases are matched. */
const UNITED_STATES_PATTERN =
  /\bU\.?S\b.*[a-z]|[a-z].*\bU\.?S\b|\bthe us\b|\bTHE US\b|\bus (federal|laws?|constitution|supreme court)\b/;
const NIGERIA_PATTERN = /\b(nigeria|naija|nigerian (court|law)|nigerian\b.*\bcitizenship|here)\b/i;

function listQuestionWords(tokens: Token[], phrases: PhraseMatch[]): QuestionWord[] {
  const words = new Map<string, QuestionWord>();
  tokens.forEach((token, index) => {
    const matches = phrases.filter(({ start, end }) => start <= index && index < end);
    const synonyms = matches.flatMap((match) => match.synonyms ?? []);
    if (/^(s|sec|section)$/.test(tokens[index - 1]?.word ?? ''))
      synonyms.push(buildNumberTerm(token.word));
    // A phrase such as "C of O" has no content word, so its first token stands for it.
    const isPhraseHead = matches.some(
      (match) =>
        match.synonyms &&
        match.start === index &&
        tokens.slice(match.start, match.end).every(({ isStopWord }) => isStopWord),
    );
    if ((token.isStopWord && !isPhraseHead) || words.has(token.term)) return;
    const name = matches.find((match) => match.instrumentRanges ?? match.state);
    // A case's name is the subject of a question, and an instrument's name only its scope.
    const isScope =
      name !== undefined && !tokens.slice(name.start, name.end).some(({ word }) => word === 'v');
    const isInSynonymPhrase = matches.some(
      (match) => match.synonyms && match.end > match.start + 1,
    );
    const isFraming = isScope || (isFramingTerm(token.term) && !isInSynonymPhrase);
    words.set(token.term, { ...token, synonyms, isFraming, isName: name !== undefined });
  });
  return [...words.values()];
}

function buildConcept(word: QuestionWord, terms: Map<string, IndexedTerm>, rowCount: number) {
  const literal = word.isStopWord ? undefined : terms.get(word.term);
  const synonyms = word.synonyms.flatMap((synonym) => terms.get(synonym) ?? []);
  const passageCount =
    (literal?.passageCount ?? 0) +
    WEIGHTS.synonymFrequency * Math.max(0, ...synonyms.map((term) => term.passageCount));
  const idf = Math.min(WEIGHTS.maximumIdf, Math.log(1 + rowCount / (passageCount + 1)));
  const isTopical = word.isName || synonyms.length > 0 || (literal?.topicCount ?? 0) > 0;
  return {
    word: word.word,
    isTopical,
    isFraming: word.isFraming && !word.isName,
    weight: idf * (word.isFraming ? WEIGHTS.framingWord : 1),
    alternatives: [
      ...(literal ? [{ ...literal, strength: 1 }] : []),
      ...synonyms.map((term) => ({ ...term, strength: WEIGHTS.synonym })),
    ],
  };
}

async function readCorrectedTokens(library: SqlDatabase, text: string) {
  const tokens = listTokens(text);
  const phrases = await findPhrases(library, tokens);
  const terms = await readTerms(
    library,
    tokens.map((token) => token.term),
  );
  const corrections = await findCorrections(
    library,
    tokens.filter(
      (token, index) =>
        !token.isStopWord &&
        !terms.has(token.term) &&
        !phrases.some(({ start, end }) => start <= index && index < end),
    ),
  );
  if (corrections.size === 0) return { tokens, phrases, isCorrected: false };
  const correctedTokens = tokens.map((token) => ({
    ...token,
    term: corrections.get(token.term) ?? token.term,
  }));
  return {
    tokens: correctedTokens,
    phrases: await findPhrases(library, correctedTokens),
    isCorrected: true,
  };
}

export async function analyzeQuestion(library: SqlDatabase, text: string): Promise<Question> {
  const { tokens, phrases, isCorrected } = await readCorrectedTokens(library, text);
  const words = listQuestionWords(tokens, phrases);
  const terms = await readTerms(
    library,
    words.flatMap((word) => [word.term, ...word.synonyms]),
  );
  const rowCount = (await getPriors(library)).length;
  const concepts = words
    .filter((word) => !word.isFraming || word.synonyms.length > 0 || terms.has(word.term))
    .map((word) => buildConcept(word, terms, rowCount));
  const totalWeight = concepts.reduce((sum, concept) => sum + concept.weight, 0);
  for (const concept of concepts) concept.weight /= totalWeight;

  const statePhrase = phrases.find((phrase) => phrase.state);
  const hasForeignJurisdiction =
    phrases.some((phrase) => phrase.isForeign) || UNITED_STATES_PATTERN.test(text);
  return {
    concepts,
    topicFactor:
      calculateTopicFactor(text, concepts, phrases) * (isCorrected ? WEIGHTS.correctedWord : 1),
    hasLegalWord: hasLegalPhrase(phrases),
    hasThesaurusPhrase: phrases.some((phrase) => phrase.synonyms),
    answerPattern: findAnswerPattern(text),
    isDefinitionRequest: isDefinitionQuestion(text),
    isAboutFailure: isFailureQuestion(text),
    instrumentRanges: phrases.flatMap((phrase) => phrase.instrumentRanges ?? []),
    notices: [...new Set(phrases.flatMap((phrase) => phrase.notice ?? []))],
    state: statePhrase?.state ?? null,
    stateRanges: statePhrase?.stateRanges ?? [],
    isAboutForeignLaw: hasForeignJurisdiction && !statePhrase && !NIGERIA_PATTERN.test(text),
  };
}
