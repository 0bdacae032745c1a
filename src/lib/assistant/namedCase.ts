import type { LibraryDocument, Section } from '@contracts/library';

import { VERSUS_PATTERN } from '@/lib/cases/caseNames';
import { getStanding } from '@/lib/cases/caseRecords';
import { resolveTypedCase } from '@/lib/cases/findCases';
import { describeTreatment } from '@/lib/cases/labels';
import { SECTION_COLUMNS } from '@/lib/library/documents';
import { describeGap } from '@/lib/references/describeGap';
import type { SqlDatabase } from '@/services/types';

import { isFramingTerm } from './framingTerms';
import { getPriors } from './readIndex';
import { extractTerms } from './terms';

export type NamedCase = {
  /** The held cases of that name. Empty when the library lacks it. */
  documents: LibraryDocument[];
  /** Says that the case is not held, or that it has later history. */
  notices: string[];
  /** True when the question asks about a held case as a whole, and names no point of law. */
  isWholeSubject: boolean;
};

/** Matches up to the last word that can introduce a case's name. */
const OPENING_WORDS_PATTERN =
  /^.*\b(?:in|about|under|does|did|is|was|explain|summari[sz]e|(?:case|facts|ratio|effect|summary) of)\s+/i;
const CLOSING_WORDS_PATTERN =
  /(?:\s+(?:say|decide|hold|establish|about|on|regarding|still|good law|case|overruled|reversed)\b|[?:]|,\s+(?:what|can|is|who|how)\b).*$/i;
/** "Federal court vs state court" compares two terms, where a party's name has a capital. */
const COMPARISON_PATTERN = /\s(?:vs|versus)\.?\s+[a-z]/;
/** Shows that a name is a case's, when no held case has either of its parties. */
const DECISION_PATTERN = /\b(held|hold|decided?|(case|facts|ratio) (of|in))\b/i;
const CASE_FRAMING_TERMS = new Set(
  extractTerms('appeal case court establish hold principle ratio summarise summary supreme'),
);

async function listTreatmentNotices(library: SqlDatabase, documents: LibraryDocument[]) {
  const notices: string[] = [];
  for (const { id, title, year } of documents) {
    const treatment = (await getStanding(library, id, null))?.laterTreatment;
    if (treatment) notices.push(`${title} (${year}): ${describeTreatment(treatment)}`);
  }
  return notices;
}

/** Resolves the case in a question such as "What was decided in Tortoise v Hare?". */
export async function findNamedCase(
  library: SqlDatabase,
  question: string,
): Promise<NamedCase | null> {
  const versusIndex = question.search(VERSUS_PATTERN);
  if (versusIndex === -1) return null;
  const name =
    question.slice(0, versusIndex).replace(OPENING_WORDS_PATTERN, '') +
    question.slice(versusIndex).replace(CLOSING_WORDS_PATTERN, '');
  const typedCase = await resolveTypedCase(library, name);
  // "Void v voidable" has the form of a name, but no word of any party.
  if (!typedCase || !(typedCase.hidesCases || DECISION_PATTERN.test(question))) return null;

  const { targets, gaps } = typedCase.answer;
  const documents = targets.map(({ document }) => document);
  if (documents.length === 0 && COMPARISON_PATTERN.test(name)) return null;
  const hasPointOfLaw = extractTerms(question.replace(name, '')).some(
    (term) => !isFramingTerm(term) && !CASE_FRAMING_TERMS.has(term),
  );
  return {
    documents,
    notices: [
      ...gaps.map((gap) => `${describeGap(gap).title}.`),
      ...(await listTreatmentNotices(library, documents)),
    ],
    isWholeSubject: documents.length > 0 && !hasPointOfLaw,
  };
}

/** Lists the quotable principles of `documents`, those that our notes cite most first. */
export async function listLeadingPrinciples(library: SqlDatabase, documents: LibraryDocument[]) {
  const priors = await getPriors(library);
  const rows = await library.getAll<Section & { rowId: number }>(
    `SELECT sections.row_id AS rowId, ${SECTION_COLUMNS} FROM sections
     WHERE document_id IN (SELECT value FROM json_each(?)) AND kind = 'principle'
     ORDER BY sections.row_id`,
    [JSON.stringify(documents.map(({ id }) => id))],
  );
  return documents
    .flatMap((document) =>
      rows
        .filter(({ documentId }) => documentId === document.id)
        .map(({ rowId, ...section }) => ({ document, section, prior: priors[rowId] ?? 0 })),
    )
    .filter(({ prior }) => prior > 0)
    .sort((first, second) => second.prior - first.prior);
}
