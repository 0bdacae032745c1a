import type { CaseEntry, JudgmentParagraph } from '@contracts/cases';

export type Judgment = { entry: CaseEntry; paragraphs: JudgmentParagraph[] };

/** `targetId` is a case id or a section id. */
export type CitingPassage = {
  caseId: string;
  targetId: string;
  lineNumber: number;
  excerpt: string | null;
};

const CONTEXT_LENGTH = 90;

/** Cuts the words around `range` at word boundaries. A withheld judgment yields no excerpt. */
export function buildCitingPassage(
  entry: CaseEntry,
  [lineNumber, , text]: JudgmentParagraph,
  range: { start: number; end: number },
  targetId: string,
): CitingPassage {
  const start = Math.max(0, range.start - CONTEXT_LENGTH);
  const end = range.end + CONTEXT_LENGTH;
  let excerpt = text.slice(start, end);
  if (start > 0) excerpt = excerpt.replace(/^\S*\s/, '…');
  if (end < text.length) excerpt = excerpt.replace(/\s\S*$/, '…');
  return {
    caseId: entry.id,
    targetId,
    lineNumber,
    excerpt: entry.identifiesProtectedPerson ? null : excerpt,
  };
}
