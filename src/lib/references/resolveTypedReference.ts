import type { Jurisdiction } from '@contracts/jurisdictions';

import type { SqlDatabase } from '@/services/types';

import { findDivision } from './findDivision';
import { getInstrumentDirectory, type DirectoryEntry } from './instrumentDirectory';
import { isRules } from './matchInstruments';
import {
  parseTypedReference,
  splitTypedReferences,
  type TypedReference,
} from './parseTypedReference';
import {
  buildGapAnswer,
  listLinkedDocuments,
  MAXIMUM_TARGET_COUNT,
  type ReferenceAnswer,
} from './referenceAnswer';
import { resolveProvisions } from './resolveProvisions';
import { resolveTreatyArticles } from './resolveTreatyArticles';
import { namesInstrument, selectInstruments } from './selectInstruments';

/** Returns null when the rest of the query is ordinary words, as in "section 36 fair hearing". */
function explainUnknownInstrument({ name, provisions, isBareNumber }: TypedReference) {
  if (isBareNumber)
    return /^[A-Z]/.test(name.chapter ?? '') ? buildGapAnswer({ kind: 'instrument' }) : null;
  if (name.state !== null) return buildGapAnswer({ kind: 'state', state: name.state });
  const isInstrument = name.category !== null || name.chapter !== null || provisions[0]?.order;
  return isInstrument ? buildGapAnswer({ kind: 'instrument' }) : null;
}

async function resolveOneReference(
  library: SqlDatabase,
  query: string,
  homeState: Jurisdiction | null,
): Promise<ReferenceAnswer | null> {
  const division = await findDivision(library, query);
  if (division !== null) return { targets: [division], isAmbiguous: false, gaps: [] };
  const reference = parseTypedReference(query);
  if (reference === null) return null;
  const directory = await getInstrumentDirectory(library);
  const { editions, candidates } = selectInstruments(directory, reference, homeState);
  const { name, provisions } = reference;

  if (editions.length === 0) return explainUnknownInstrument(reference);
  if (candidates.length === 0 && name.year !== null) {
    return namesInstrument(reference)
      ? buildGapAnswer({
          kind: 'edition',
          year: name.year,
          documents: listLinkedDocuments(editions),
        })
      : null;
  }
  if (provisions.length === 0) {
    const targets = candidates.map(({ document }) => ({ document, section: null, pinpoint: null }));
    return { targets, isAmbiguous: targets.length > 1, gaps: [] };
  }
  const isTreatyArticle =
    provisions[0]?.unit === 'article' && candidates.every(({ kind }) => kind === 'act');
  if (isTreatyArticle) return resolveTreatyArticles(library, candidates, provisions);
  const hasText = (entry: DirectoryEntry) => entry.document.sectionCount > 0;
  if (!candidates.some(hasText))
    return buildGapAnswer({ kind: 'text', documents: listLinkedDocuments(candidates) });

  const answer = await resolveProvisions(
    library,
    candidates,
    provisions.slice(0, MAXIMUM_TARGET_COUNT),
  );
  const lacksHomeRules =
    homeState !== null &&
    name.state === null &&
    answer.isAmbiguous &&
    candidates.every(isRules) &&
    !directory.some(
      (entry) => isRules(entry) && hasText(entry) && entry.document.jurisdiction === homeState,
    );
  return lacksHomeRules
    ? { ...answer, gaps: [...answer.gaps, { kind: 'state', state: homeState }] }
    : answer;
}

/** Returns null when `query` is not a reference. What is missing is reported and never replaced. */
export async function resolveTypedReference(
  library: SqlDatabase,
  query: string,
  homeState: Jurisdiction | null,
): Promise<ReferenceAnswer | null> {
  const resolvedParts = await Promise.all(
    splitTypedReferences(query).map((part) => resolveOneReference(library, part, homeState)),
  );
  const answers = resolvedParts.filter((answer) => answer !== null);
  // An answer to only some of the parts would omit the others without a gap.
  if (answers.length < resolvedParts.length) return null;
  return {
    targets: answers.flatMap(({ targets }) => targets),
    isAmbiguous: answers.some(({ isAmbiguous }) => isAmbiguous),
    gaps: answers.flatMap(({ gaps }) => gaps),
  };
}
