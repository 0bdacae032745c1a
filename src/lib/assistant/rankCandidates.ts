import type { Jurisdiction } from '@contracts/jurisdictions';

import type { Question } from './analyzeQuestion';
import { listDefinedTerms } from './definedTerms';
import { calculateCoverage, createTextMatcher, type TextMatcher } from './matchText';
import type { Candidate } from './retrieveCandidates';
import { calculateSupportFactor } from './supportFactor';
import { WEIGHTS } from './weights';

export type RankedCandidate = Candidate & { score: number };
type Features = typeof WEIGHTS.features;

/** Bounds the time spent on a long schedule. */
const MAXIMUM_COMPARED_LENGTH = 5_000;
const SUPPORTING_PASSAGE_COUNT = 4;
/** Splits a body before each line that has no indentation. */
const CLAUSE_BOUNDARY = /\n(?!\t)/;

/** Every feature is between 0 and 1. */
function calculateFeatures(
  { concepts, answerPattern, isDefinitionRequest }: Question,
  matchText: TextMatcher,
  { section, summary, keywords, frequency, coverage }: Candidate,
): Omit<Features, 'instrument'> {
  const body = section.body.slice(0, MAXIMUM_COMPARED_LENGTH);

  const phrases = [
    section.heading,
    ...keywords,
    ...(isDefinitionRequest ? listDefinedTerms(section.body) : []),
  ];
  const phraseMatches = phrases.map(matchText);
  const clauseMatches = [summary, ...body.split(CLAUSE_BOUNDARY)].map(matchText);
  const adjacentIndexes = new Set(
    [...phraseMatches, ...clauseMatches].flatMap((match) => match.adjacentIndexes),
  );
  const phraseStrengths = concepts.map((_, index) =>
    Math.max(0, ...phraseMatches.map((match) => (match.strengths[index] ?? 0) * match.precision)),
  );
  return {
    frequency,
    coverage,
    phraseCoverage: calculateCoverage(concepts, phraseStrengths),
    bestPhrase: Math.max(
      0,
      ...phraseMatches.map(
        (match) => calculateCoverage(concepts, match.strengths) * Math.sqrt(match.precision),
      ),
    ),
    proximity: Math.max(
      ...clauseMatches.map((match) => calculateCoverage(concepts, match.strengths)),
    ),
    adjacency: adjacentIndexes.size / Math.max(1, concepts.length - 1),
    answerKind: (answerPattern?.test(body) ?? true) ? coverage : 0,
  };
}

/** Returns the mean `frequency` of each document's best passages, which shows that it is on the subject. */
function calculateInstrumentMatches(candidates: Candidate[]): Map<string, number> {
  return new Map(
    candidates.map(({ document }) => {
      const frequencies = candidates
        .filter((candidate) => candidate.document === document)
        .map((candidate) => candidate.frequency)
        .sort((first, second) => second - first)
        .slice(0, SUPPORTING_PASSAGE_COUNT);
      return [
        document.id,
        frequencies.reduce((sum, value) => sum + value) / SUPPORTING_PASSAGE_COUNT,
      ];
    }),
  );
}

function calculateRelevance(features: Features): number {
  const names = Object.keys(features) as (keyof Features)[];
  return names.reduce((sum, name) => sum + WEIGHTS.features[name] * features[name], 0);
}

/** Maps a relevance from 0 to 1 onto the score, keeping 0 and 1 and sending the midpoint to 0.5. */
function calibrateScore(relevance: number): number {
  const weightedRelevance = relevance * (1 - WEIGHTS.midpoint);
  return weightedRelevance / (weightedRelevance + (1 - relevance) * WEIGHTS.midpoint);
}

const getRepetitionKey = ({ document, section }: Candidate) =>
  document.type === 'case' ? 'case' : section.heading.toLowerCase() || section.id;

const compareScores = (first: RankedCandidate, second: RankedCandidate) =>
  second.score - first.score;

/** Returns `candidates` with their scores from 0 to 1, best first. */
export function rankCandidates(
  question: Question,
  candidates: Candidate[],
  homeState: Jurisdiction | null,
): RankedCandidate[] {
  const matchText = createTextMatcher(question.concepts);
  const state = question.state ?? homeState;
  const instrumentMatches = calculateInstrumentMatches(candidates);
  const countsByKey = new Map<string, number>();
  const rankedCandidates = candidates
    .map((candidate) => {
      const { jurisdiction, type } = candidate.document;
      const isOtherState = state !== null && jurisdiction !== 'Federal' && jurisdiction !== state;
      const relevance = calculateRelevance({
        ...calculateFeatures(question, matchText, candidate),
        instrument: instrumentMatches.get(candidate.document.id) ?? 0,
      });
      // Everyday words that match only the text of a provision usually match by chance.
      const lacksGuide = !question.hasLegalWord && type !== 'case' && candidate.summary === '';
      const factor =
        candidate.prior *
        question.topicFactor *
        (lacksGuide ? WEIGHTS.unguidedProvision : 1) *
        (isOtherState ? WEIGHTS.otherState : 1);
      return { ...candidate, score: relevance * factor };
    })
    .sort(compareScores)
    .map((candidate) => {
      const key = getRepetitionKey(candidate);
      const repetitionCount = countsByKey.get(key) ?? 0;
      countsByKey.set(key, repetitionCount + 1);
      return { ...candidate, score: candidate.score * WEIGHTS.repetition ** repetitionCount };
    })
    .sort(compareScores);
  const supportFactor = calculateSupportFactor(question, matchText, rankedCandidates);
  return rankedCandidates.map((candidate) => ({
    ...candidate,
    score: calibrateScore(candidate.score * supportFactor),
  }));
}
