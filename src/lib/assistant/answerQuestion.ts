import type { Jurisdiction } from '@contracts/jurisdictions';
import type { LibraryDocument, Section } from '@contracts/library';

import { formatJurisdiction } from '@/lib/library/labels';
import { describeGap } from '@/lib/references/describeGap';
import type { ReferenceAnswer } from '@/lib/references/referenceAnswer';
import type { SqlDatabase } from '@/services/types';

import { analyzeQuestion } from './analyzeQuestion';
import { findTypedReference } from './findTypedReference';
import { groupDuplicates } from './groupDuplicates';
import { findNamedCase, listLeadingPrinciples, type NamedCase } from './namedCase';
import { rankCandidates } from './rankCandidates';
import { retrieveCandidates } from './retrieveCandidates';
import { scoreClauses } from './scoreClauses';
import { type Extract, selectExtract, selectWholeExtract } from './selectExtract';
import type { Clause } from './splitClauses';

export const MAXIMUM_QUESTION_LENGTH = 500;
export const MAXIMUM_PASSAGE_COUNT = 5;
export const MINIMUM_SCORE = 0.3;

export type Passage = {
  /** The citation's number, from 1. */
  number: number;
  document: LibraryDocument;
  section: Section;
  /** From 0 to 1. */
  score: number;
  extract: Extract;
};

/** `passages` is empty when there is no supported answer. `notices` name gaps in the library. */
export type Answer = { passages: Passage[]; notices: string[] };

/** Numbers the passages in reading order, in which duplicates follow one another. */
function numberPassages(passages: Omit<Passage, 'number'>[]): Passage[] {
  return groupDuplicates(passages)
    .flat()
    .map((passage, index) => ({ ...passage, number: index + 1 }));
}

/** Warns when the answer leads with the law of a State other than the one that the user means. */
function listStateNotices(state: Jurisdiction | null, document?: LibraryDocument): string[] {
  const jurisdiction = document?.jurisdiction ?? 'Federal';
  if (state === null || jurisdiction === 'Federal' || jurisdiction === state) return [];
  return [
    `The best match is ${formatJurisdiction(jurisdiction)} law. ${formatJurisdiction(state)} law may differ.`,
  ];
}

function answerReference({ targets, gaps }: ReferenceAnswer): Answer {
  const passages = targets
    .flatMap(({ section, ...target }) => (section?.body ? [{ ...target, section }] : []))
    .slice(0, MAXIMUM_PASSAGE_COUNT)
    .map(({ document, section, pinpoint }) => {
      const isTarget = ({ blocks }: Clause) =>
        blocks.some((block) => block.type === 'paragraph' && block.pinpoint === pinpoint);
      const extract = pinpoint
        ? {
            ...selectExtract(section.body, (clauses) => clauses.map(isTarget).map(Number)),
            pinpoint,
          }
        : selectWholeExtract(section.body);
      return { document, section, score: 1, extract };
    });
  const notices = gaps
    .map(describeGap)
    .map(({ title, message, documents }, index) =>
      gaps[index]?.kind === 'provision' || documents.length === 0
        ? `${title}. ${message}`
        : `${title}.`,
    );
  return { passages: numberPassages(passages), notices };
}

async function answerNamedCase(library: SqlDatabase, namedCase: NamedCase): Promise<Answer> {
  const passages = (await listLeadingPrinciples(library, namedCase.documents))
    .slice(0, MAXIMUM_PASSAGE_COUNT)
    .map(({ document, section }) => ({
      document,
      section,
      score: 1,
      extract: selectWholeExtract(section.body),
    }));
  return { passages: numberPassages(passages), notices: namedCase.notices };
}

/** A question that names a case is never answered from a different case. */
function isOtherCase(document: LibraryDocument, namedCase: NamedCase | null): boolean {
  if (namedCase === null || document.type !== 'case') return false;
  return !namedCase.documents.some(({ id }) => id === document.id);
}

export async function answerQuestion(
  library: SqlDatabase,
  questionText: string,
  homeState: Jurisdiction | null,
): Promise<Answer> {
  const text = questionText.trim().replace(/\s+/g, ' ');
  if (text.length > MAXIMUM_QUESTION_LENGTH) {
    return {
      passages: [],
      notices: [`A question can have at most ${MAXIMUM_QUESTION_LENGTH} characters.`],
    };
  }
  const question = await analyzeQuestion(library, text);
  if (question.isAboutForeignLaw) {
    return { passages: [], notices: ['This library holds Nigerian law only.'] };
  }
  const reference = await findTypedReference(library, text, homeState);
  if (reference) return answerReference(reference);
  const namedCase = await findNamedCase(library, text);
  if (namedCase?.isWholeSubject) return answerNamedCase(library, namedCase);

  const passages = rankCandidates(question, await retrieveCandidates(library, question), homeState)
    .filter(({ score, document }) => score >= MINIMUM_SCORE && !isOtherCase(document, namedCase))
    .slice(0, MAXIMUM_PASSAGE_COUNT)
    .map((candidate) => ({
      document: candidate.document,
      section: candidate.section,
      score: candidate.score,
      extract: selectExtract(candidate.section.body, (clauses) =>
        scoreClauses(question, candidate, clauses),
      ),
    }));

  const notices = [
    ...(namedCase?.notices ?? []),
    ...question.notices,
    ...listStateNotices(question.state ?? homeState, passages[0]?.document),
  ];
  return { passages: numberPassages(passages), notices };
}
