import type { BodyBlock } from '@/lib/reader/sectionBody';

import { type Clause, splitClauses } from './splitClauses';

export type Extract = {
  /** Runs of consecutive blocks, from the best clause on. Text is omitted between two runs. */
  runs: BodyBlock[][];
  /** The quoted clauses that precede `runs` in the provision. They are shown after them. */
  earlierRuns: BodyBlock[][];
  /** The subsection that answers best, where the Reader opens. */
  pinpoint: string | null;
  /** The subsections quoted. Empty when the provision is quoted whole. */
  quotedPinpoints: string[];
};

/** A provision this short is quoted whole. */
const MAXIMUM_WHOLE_LENGTH = 420;

/** One more clause is quoted when it scores this near the best and adds no more than this length. */
const RUNNER_UP_MARGIN = 0.12;
const MAXIMUM_RUNNER_UP_LENGTH = 800;

const SUBSECTION_REFERENCE_PATTERN =
  /\bsub-?\s?(?:section|rule|paragraph)s?\s*((?:\(\d+[A-Z]?\)(?:\s?\([a-z]+\))*(?:,|\s|and|or|to|-)*)+)(?!\s*of (?:section|rule) \d)/gi;
const EXCEPTION_PATTERN =
  /\b(nothing in|not apply|not be (construed|applicable)|notwithstanding|a defence|not (be )?(guilty|liable|convicted)|not commit|exempt\w*|not (extend|affect|prevent|preclude))\b/i;
const WHOLE_SECTION_PATTERN = /\b(?<!\) of )this (section|rule)\b|\b(foregoing|preceding)\b/i;
const CONTINUATION_PATTERN =
  /^(provided|but|however|except|save|unless|nevertheless|notwithstanding (that|the (foregoing|above)))\b/i;
/** Opens a clause that only sets the scope or the meaning of other clauses. */
const SCOPE_PATTERN =
  /^((this|the provisions of this) (section|rule) (shall )?(also )?appl|(in|for the purposes? of) (this (section|rule)|sub-?section))/i;
const BACK_REFERENCE_PATTERN =
  /^(\w+ ){0,3}such\b|\b(last )?(preceding|foregoing) (sub-?section|provision)|\baforesaid\b/i;

/** Lists the markers of the subsections that `text` refers to, with ranges expanded. */
function listReferencedPinpoints(text: string): string[] {
  return [...text.matchAll(SUBSECTION_REFERENCE_PATTERN)].flatMap(([, list = '']) => {
    const [, first = 0, last = 0] = (/\((\d\d?)\)\s*(?:to|-)\s*\((\d\d?)\)/.exec(list) ?? []).map(
      Number,
    );
    const range = Array.from({ length: last - first }, (_, offset) => `(${first + offset + 1})`);
    return [...(list.match(/\(\d+[A-Z]?\)/g) ?? []), ...range];
  });
}

const getOpeningWords = ({ text }: Clause) => text.split('\n', 1)[0] ?? '';

/** True when `clause` cannot be read without the clause before it. */
const needsPreviousClause = ({ text }: Clause) =>
  CONTINUATION_PATTERN.test(text) || BACK_REFERENCE_PATTERN.test(text);

/** True when `other` makes an exception to `clause`, or sets its scope. */
function isQualificationOf(other: Clause, clause: Clause, isNext: boolean): boolean {
  if (isNext && CONTINUATION_PATTERN.test(other.text)) return true;
  const openingWords = getOpeningWords(other);
  const pinpoints = listReferencedPinpoints(other.text);
  const setsScope =
    SCOPE_PATTERN.test(openingWords) && (pinpoints.length > 0 || /^th/i.test(openingWords));
  if (!setsScope && !EXCEPTION_PATTERN.test(openingWords)) return false;
  if (pinpoints.length > 0) return pinpoints.includes(clause.pinpoint ?? '');
  return WHOLE_SECTION_PATTERN.test(openingWords) || isNext;
}

/** Lists the clause at `index` with the clauses that it depends on and those that qualify it. */
function listRequiredIndexes(clauses: Clause[], index: number): number[] {
  const clause = clauses[index];
  if (!clause) return [];
  const referencedPinpoints = listReferencedPinpoints(clause.text);
  const openingWords = getOpeningWords(clause);
  const qualifiesSection =
    referencedPinpoints.length === 0 &&
    WHOLE_SECTION_PATTERN.test(openingWords) &&
    (EXCEPTION_PATTERN.test(openingWords) || SCOPE_PATTERN.test(openingWords));
  return clauses.flatMap((other, otherIndex) => {
    const isRequired =
      otherIndex === index ||
      otherIndex === clause.leadInIndex ||
      (otherIndex === index - 1 && needsPreviousClause(clause)) ||
      (qualifiesSection && otherIndex === 0) ||
      referencedPinpoints.includes(other.pinpoint ?? '') ||
      (other.leadInIndex === null && isQualificationOf(other, clause, otherIndex === index + 1));
    return isRequired ? [otherIndex] : [];
  });
}

/** A rule that is quoted because the best clause depends on it needs its own exceptions too. */
function listExtractIndexes(clauses: Clause[], bestIndex: number): number[] {
  const requiredIndexes = listRequiredIndexes(clauses, bestIndex);
  const rules = clauses.filter((_, index) => index < bestIndex && requiredIndexes.includes(index));
  return clauses.flatMap((other, index) => {
    const qualifiesRule =
      other.leadInIndex === null &&
      rules.some((rule) => isQualificationOf(other, rule, clauses[index - 1] === rule));
    return requiredIndexes.includes(index) || qualifiesRule ? [index] : [];
  });
}

function addRunnerUp(clauses: Clause[], scores: number[], indexes: number[]): number[] {
  const otherScores = scores.map((score, index) => (indexes.includes(index) ? -Infinity : score));
  const runnerUpScore = Math.max(...otherScores);
  if (runnerUpScore < Math.max(...scores) - RUNNER_UP_MARGIN) return indexes;
  const addedIndexes = listExtractIndexes(clauses, otherScores.indexOf(runnerUpScore)).filter(
    (index) => !indexes.includes(index),
  );
  const addedLength = addedIndexes.reduce(
    (sum, index) => sum + (clauses[index]?.text.length ?? 0),
    0,
  );
  if (addedLength > MAXIMUM_RUNNER_UP_LENGTH) return indexes;
  return [...indexes, ...addedIndexes].sort((first, second) => first - second);
}

/** Returns the index at which reading must start for the clause at `bestIndex` to make sense. */
function findStartIndex(clauses: Clause[], bestIndex: number): number {
  const clause = clauses[bestIndex];
  if (!clause?.pinpoint) return clause?.leadInIndex ?? 0;
  return needsPreviousClause(clause) ? bestIndex - 1 : bestIndex;
}

function listRuns(clauses: Clause[], indexes: number[]): BodyBlock[][] {
  const runs: BodyBlock[][] = [];
  for (const index of indexes) {
    if (!indexes.includes(index - 1)) runs.push([]);
    runs.at(-1)?.push(...(clauses[index]?.blocks ?? []));
  }
  return runs;
}

/** Quotes the clause of `body` that `scoreClauses` rates highest, first. A clause is never cut. */
export function selectExtract(
  body: string,
  scoreClauses: (clauses: Clause[]) => number[],
): Extract {
  if (body.length <= MAXIMUM_WHOLE_LENGTH) return selectWholeExtract(body);
  const clauses = splitClauses(body);
  const scores = scoreClauses(clauses);
  const bestIndex = scores.indexOf(Math.max(...scores));
  const indexes = addRunnerUp(clauses, scores, listExtractIndexes(clauses, bestIndex));
  const startIndex = findStartIndex(clauses, bestIndex);
  const earlierIndexes = indexes.filter((index) => index < startIndex);
  if (indexes.length === clauses.length && earlierIndexes.length === 0) {
    return selectWholeExtract(body);
  }
  return {
    runs: listRuns(clauses, indexes.slice(earlierIndexes.length)),
    earlierRuns: listRuns(clauses, earlierIndexes),
    pinpoint: clauses[bestIndex]?.pinpoint ?? null,
    quotedPinpoints: [...new Set(indexes.flatMap((index) => clauses[index]?.pinpoint ?? []))],
  };
}

export function selectWholeExtract(body: string): Extract {
  const blocks = splitClauses(body).flatMap((clause) => clause.blocks);
  return { runs: [blocks], earlierRuns: [], pinpoint: null, quotedPinpoints: [] };
}

/** Lists the runs of `extract` in the order in which they are shown. */
export function listShownRuns({ runs, earlierRuns }: Extract): BodyBlock[][] {
  return [...runs, ...earlierRuns];
}
