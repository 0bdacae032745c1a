import type { BodyBlock } from '@/lib/reader/sectionBody';

import { type Clause, splitClauses } from './splitClauses';

export type Extract = {
  /** Runs of consecutive blocks. Text is omitted between one run and the next. */
  runs: BodyBlock[][];
  pinpoint: string | null;
  isWhole: boolean;
};

/** A provision this short is quoted whole. */
const MAXIMUM_WHOLE_LENGTH = 420;

const SUBSECTION_REFERENCE_PATTERN =
  /\bsub-?\s?(?:section|rule|paragraph)s?\s*((?:\(\d+[A-Z]?\)(?:\s?\([a-z]+\))*(?:,|\s|and|or|to|-)*)+)(?!\s*of (?:section|rule) \d)/gi;
const EXCEPTION_PATTERN =
  /\b(nothing in|not apply|not be (construed|applicable)|notwithstanding|a defence|not (be )?(guilty|liable|convicted)|not commit|exempt\w*|not (extend|affect|prevent|preclude))\b/i;
const WHOLE_SECTION_PATTERN = /\b(?<!\) of )this (section|rule)\b|\b(foregoing|preceding)\b/i;
const CONTINUATION_PATTERN =
  /^(provided|but|however|except|save|unless|nevertheless|notwithstanding (that|the (foregoing|above)))\b/i;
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

/** True when `other` makes an exception to `clause`. */
function isExceptionTo(other: Clause, clause: Clause, isNext: boolean): boolean {
  if (isNext && CONTINUATION_PATTERN.test(other.text)) return true;
  const openingWords = getOpeningWords(other);
  if (!EXCEPTION_PATTERN.test(openingWords)) return false;
  const pinpoints = listReferencedPinpoints(other.text);
  if (pinpoints.length > 0) return pinpoints.includes(clause.pinpoint ?? '');
  return WHOLE_SECTION_PATTERN.test(openingWords) || isNext;
}

/** Lists the clause at `index` with the clauses that it depends on and those that qualify it. */
function listRequiredIndexes(clauses: Clause[], index: number): number[] {
  const clause = clauses[index];
  if (!clause) return [];
  const referencedPinpoints = listReferencedPinpoints(clause.text);
  const needsPrevious =
    CONTINUATION_PATTERN.test(clause.text) || BACK_REFERENCE_PATTERN.test(clause.text);
  const openingWords = getOpeningWords(clause);
  const isSectionException =
    referencedPinpoints.length === 0 &&
    EXCEPTION_PATTERN.test(openingWords) &&
    WHOLE_SECTION_PATTERN.test(openingWords);
  return clauses.flatMap((other, otherIndex) => {
    const isRequired =
      otherIndex === index ||
      otherIndex === clause.leadInIndex ||
      (needsPrevious && otherIndex === index - 1) ||
      (isSectionException && otherIndex === 0) ||
      referencedPinpoints.includes(other.pinpoint ?? '') ||
      (other.leadInIndex === null && isExceptionTo(other, clause, otherIndex === index + 1));
    return isRequired ? [otherIndex] : [];
  });
}

/** Quotes the clause of `body` that `scoreClause` rates highest. A clause is never cut. */
export function selectExtract(
  body: string,
  scoreClause: (clause: Clause, index: number) => number,
): Extract {
  const clauses = splitClauses(body);
  const scores = clauses.map(scoreClause);
  const bestIndex = scores.indexOf(Math.max(...scores));
  const indexes =
    body.length <= MAXIMUM_WHOLE_LENGTH
      ? clauses.map((_, index) => index)
      : listRequiredIndexes(clauses, bestIndex);

  const runs: BodyBlock[][] = [];
  for (const index of indexes) {
    if (!indexes.includes(index - 1)) runs.push([]);
    runs.at(-1)?.push(...(clauses[index]?.blocks ?? []));
  }
  const isWhole = indexes.length === clauses.length;
  return { runs, pinpoint: isWhole ? null : (clauses[bestIndex]?.pinpoint ?? null), isWhole };
}

export function selectWholeExtract(body: string): Extract {
  const blocks = splitClauses(body).flatMap((clause) => clause.blocks);
  return { runs: [blocks], pinpoint: null, isWhole: true };
}
