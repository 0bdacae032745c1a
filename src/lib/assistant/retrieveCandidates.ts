import type { LibraryDocument, Section } from '@contracts/library';

import { DOCUMENT_COLUMNS, SECTION_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import type { Question } from './analyzeQuestion';
import { decodePostings, MAXIMUM_IMPACT, MAXIMUM_PRIOR, type RowRange } from './indexFormat';
import { getPriors } from './readIndex';
import { WEIGHTS } from './weights';

export type Candidate = {
  document: LibraryDocument;
  section: Section;
  summary: string;
  keywords: string[];
  /** The weighted mean BM25F impact of the question's concepts, from 0 to 1. */
  frequency: number;
  /** The weight of the concepts that the passage matches at all, from 0 to 1. */
  coverage: number;
  /** The passage's prior, lowered when the question names another instrument or State. */
  prior: number;
};

const CANDIDATE_COUNT = 40;

const isOutside = (ranges: RowRange[], rowId: number) =>
  ranges.length > 0 && !ranges.some(([first, last]) => first <= rowId && rowId <= last);

function accumulateMatches({ concepts }: Question, rowCount: number) {
  const frequencies = new Float32Array(rowCount);
  const coverages = new Float32Array(rowCount);
  const rowIds: number[] = [];
  const bestImpacts = new Float32Array(rowCount);
  for (const { weight, alternatives } of concepts) {
    bestImpacts.fill(0);
    for (const { postings, strength } of alternatives) {
      decodePostings(postings, (rowId, storedImpact) => {
        const impact = (strength * storedImpact) / MAXIMUM_IMPACT;
        const previousImpact = bestImpacts[rowId] ?? 0;
        if (impact <= previousImpact) return;
        const coverage = coverages[rowId] ?? 0;
        if (coverage === 0) rowIds.push(rowId);
        if (previousImpact === 0) coverages[rowId] = coverage + weight * strength;
        frequencies[rowId] = (frequencies[rowId] ?? 0) + weight * (impact - previousImpact);
        bestImpacts[rowId] = impact;
      });
    }
  }
  return { rowIds, frequencies, coverages };
}

async function readPassages(library: SqlDatabase, rowIds: number[]) {
  const rowIdsJson = JSON.stringify(rowIds);
  const sections = await library.getAll<
    Section & { rowId: number; summary: string | null; keywords: string | null }
  >(
    `SELECT sections.row_id AS rowId, ${SECTION_COLUMNS}, guides.summary, guides.keywords
     FROM sections LEFT JOIN guides ON guides.section_id = sections.id
     WHERE sections.row_id IN (SELECT value FROM json_each(?))`,
    [rowIdsJson],
  );
  const documents = await library.getAll<LibraryDocument>(
    `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(sections.map((section) => section.documentId))],
  );
  return sections.flatMap(({ rowId, summary, keywords, ...section }) => {
    const document = documents.find(({ id }) => id === section.documentId);
    if (!document) return [];
    return {
      rowId,
      document,
      section,
      summary: summary ?? '',
      keywords: keywords?.split('\n') ?? [],
    };
  });
}

/** Returns the passages that the index ranks highest, in no particular order. */
export async function retrieveCandidates(
  library: SqlDatabase,
  question: Question,
): Promise<Candidate[]> {
  const priors = await getPriors(library);
  const { rowIds, frequencies, coverages } = accumulateMatches(question, priors.length);
  const calculatePrior = (rowId: number) =>
    ((priors[rowId] ?? 0) / MAXIMUM_PRIOR) *
    (isOutside(question.instrumentRanges, rowId) ? WEIGHTS.otherInstrument : 1) *
    (isOutside(question.stateRanges, rowId) ? WEIGHTS.outsideState : 1);

  const best: { rowId: number; score: number }[] = [];
  for (const rowId of rowIds) {
    const frequency = frequencies[rowId] ?? 0;
    const minimumScore = best[CANDIDATE_COUNT - 1]?.score ?? 0;
    if (frequency <= minimumScore) continue;
    const score = frequency * calculatePrior(rowId);
    if (score <= minimumScore) continue;
    const index = best.findIndex((entry) => entry.score < score);
    best.splice(index === -1 ? best.length : index, 0, { rowId, score });
    best.length = Math.min(best.length, CANDIDATE_COUNT);
  }

  const passages = await readPassages(
    library,
    best.map(({ rowId }) => rowId),
  );
  return passages.map(({ rowId, ...passage }) => ({
    ...passage,
    frequency: frequencies[rowId] ?? 0,
    coverage: coverages[rowId] ?? 0,
    prior: calculatePrior(rowId),
  }));
}
