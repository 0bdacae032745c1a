import type { Jurisdiction } from '@contracts/jurisdictions';
import type { LibraryDocument, Section } from '@contracts/library';

import type { SqlDatabase } from '@/services/types';

import { findDivision } from './findDivision';
import { formatProvision, type Provision, type ProvisionMention } from './findProvisions';
import { getInstrumentDirectory, type DirectoryEntry } from './instrumentDirectory';
import { isRules } from './matchInstruments';
import { parseTypedReference, type TypedReference } from './parseTypedReference';
import { findProvisionSections, listProvisionsBetween, locatePinpoint } from './provisionLookup';
import { namesInstrument, selectInstruments } from './selectInstruments';

/** `section` is null when the reference names only an instrument. */
export type ReferenceTarget = {
  document: LibraryDocument;
  section: Section | null;
  pinpoint: string | null;
};

/** Why a reference, or part of one, has no target. */
export type ReferenceGap =
  | { kind: 'provision'; label: string; documents: LibraryDocument[] }
  | { kind: 'subsection'; label: string; pinpoint: string }
  | { kind: 'text'; documents: LibraryDocument[] }
  | { kind: 'edition'; year: number; documents: LibraryDocument[] }
  | { kind: 'state'; state: Jurisdiction }
  | { kind: 'instrument' }
  | { kind: 'case' }
  /** The typed citation is that of a case with a different name. */
  | { kind: 'caseName' }
  /** The name is that of a held case, whose record does not show the typed citation. */
  | { kind: 'caseCitation' }
  /** Only the NWLR Part could be compared. */
  | { kind: 'casePage' };

export type ReferenceAnswer = {
  targets: ReferenceTarget[];
  /** True when the targets are alternatives from different instruments. */
  isAmbiguous: boolean;
  gaps: ReferenceGap[];
};

type LocatedProvision = { section: Section; pinpoint: string | null };

const MAXIMUM_TARGET_COUNT = 20;
const MAXIMUM_LINKED_DOCUMENT_COUNT = 3;
const LETTER_PINPOINT_PATTERN = /^\(([a-z])\)(.*)$/;

const reportGap = (gap: ReferenceGap): ReferenceAnswer => ({
  targets: [],
  isAmbiguous: false,
  gaps: [gap],
});

const listDocuments = (entries: DirectoryEntry[]) =>
  entries.slice(0, MAXIMUM_LINKED_DOCUMENT_COUNT).map((entry) => entry.document);

/** A located `pinpoint` of null means that the section lacks the subsection. */
async function locateProvision(
  library: SqlDatabase,
  documentIds: string[],
  provision: Provision,
): Promise<LocatedProvision[]> {
  const located = (await findProvisionSections(library, documentIds, provision)).map((section) => ({
    section,
    pinpoint: locatePinpoint(section.body, provision.pinpoint),
  }));
  if (located.some(({ pinpoint }) => pinpoint !== null)) {
    return located.filter(({ pinpoint }) => pinpoint !== null);
  }
  // Section 254C(1) is often written "254(C)(1)".
  const [, letter, pinpoint = ''] = LETTER_PINPOINT_PATTERN.exec(provision.pinpoint) ?? [];
  if (!letter) return located;
  const number = `${provision.number}${letter.toUpperCase()}`;
  const lettered = await locateProvision(library, documentIds, { ...provision, number, pinpoint });
  return lettered.length > 0 ? lettered : located;
}

async function resolveProvisions(
  library: SqlDatabase,
  candidates: DirectoryEntry[],
  provisions: ProvisionMention[],
): Promise<ReferenceAnswer> {
  const documentIds = candidates.map((entry) => entry.document.id);
  const found: LocatedProvision[] = [];
  const gaps: ReferenceGap[] = [];

  for (const provision of provisions) {
    const located = await locateProvision(library, documentIds, provision);
    const label = formatProvision({ ...provision, pinpoint: '' });
    const [first] = located;
    if (!first) gaps.push({ kind: 'provision', label, documents: listDocuments(candidates) });
    if (first?.pinpoint === null)
      gaps.push({ kind: 'subsection', label, pinpoint: provision.pinpoint });

    for (const { section, pinpoint } of located) {
      const rangeStart = found
        .filter((item) => item.section.documentId === section.documentId)
        .at(-1);
      if (provision.isRangeEnd && rangeStart) {
        const between = await listProvisionsBetween(
          library,
          rangeStart.section,
          section,
          MAXIMUM_TARGET_COUNT,
        );
        found.push(...between.map((innerSection) => ({ section: innerSection, pinpoint: null })));
      }
      found.push({ section, pinpoint });
    }
  }

  const targets = candidates.flatMap(({ document }) =>
    found
      .filter(({ section }) => section.documentId === document.id)
      .map(({ section, pinpoint }) => ({ document, section, pinpoint: pinpoint || null })),
  );
  return {
    targets: targets.slice(0, MAXIMUM_TARGET_COUNT),
    isAmbiguous: candidates.length > 1 && targets.length > 0,
    gaps,
  };
}

/** Returns null when the rest of the query is ordinary words, as in "section 36 fair hearing". */
function explainUnknownInstrument({ name, provisions, isBareNumber }: TypedReference) {
  if (isBareNumber)
    return /^[A-Z]/.test(name.chapter ?? '') ? reportGap({ kind: 'instrument' }) : null;
  if (name.state !== null) return reportGap({ kind: 'state', state: name.state });
  const isInstrument = name.category !== null || name.chapter !== null || provisions[0]?.order;
  return isInstrument ? reportGap({ kind: 'instrument' }) : null;
}

/** Returns null when `query` is not a reference. What is missing is reported and never replaced. */
export async function resolveTypedReference(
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
      ? reportGap({ kind: 'edition', year: name.year, documents: listDocuments(editions) })
      : null;
  }
  if (provisions.length === 0) {
    const targets = candidates.map(({ document }) => ({ document, section: null, pinpoint: null }));
    return { targets, isAmbiguous: targets.length > 1, gaps: [] };
  }
  // The articles of a treaty are in a schedule to its Act, where a text search finds them.
  const isTreatyArticle =
    provisions[0]?.unit === 'article' && candidates.every(({ kind }) => kind === 'act');
  if (isTreatyArticle) return null;
  const hasText = (entry: DirectoryEntry) => entry.document.sectionCount > 0;
  if (!candidates.some(hasText))
    return reportGap({ kind: 'text', documents: listDocuments(candidates) });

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
