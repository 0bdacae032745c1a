import type { LibraryDocument, Section } from '@contracts/library';

import { getDocument, getInstrument, getSection } from '@/lib/library/documents';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import type { SqlDatabase } from '@/services/types';

import { cleanReferenceText, findProvisionLists, type Provision } from './findProvisions';
import { findReferences, type TextReference } from './findReferences';
import {
  getDirectoryEntry,
  getInstrumentDirectory,
  type DirectoryEntry,
} from './instrumentDirectory';
import { parseInstrumentName } from './instrumentName';
import {
  filterByCategory,
  filterByEdition,
  isRepealed,
  isRules,
  matchWholeName,
  namesEdition,
} from './matchInstruments';
import { findProvisionSections, locatePinpoint } from './provisionLookup';

export type CrossReference = { start: number; end: number; location: ReaderLocation };

type CitingContext = {
  /** Empty unless the text names an instrument. */
  directory: DirectoryEntry[];
  document: LibraryDocument;
  section: Section;
  /** Null in a case, a note or a term. */
  instrument: DirectoryEntry | null;
  amendedDocumentIds: (string | null)[];
};

const AMENDING_WORDS_PATTERN =
  /\b(?:is|are) (?:hereby |further )?amended\b|\bby (?:inserting|substituting|deleting)\b/i;
const NUMBERED_ORDER_PATTERN = /\b(?:[Oo]rder|ORDER) (?:\d|[IVXL]+\b)/;
/** A capitalised word and then "Act", as in "the Police Act" but not "This Act". */
const OTHER_INSTRUMENT_PATTERN =
  /\b(?!This|The |These|An )[A-Z][\w.]*\)? (?:Act|Decree|Ordinance|Code|Law|Rules)\b|\b(?:[Tt]he|that|said|repealed|former) (?:Act|Constitution|Convention)\b/;

/**
 * Returns the one edition that `printedName` can mean in `citingDocument`, or null. Without a year,
 * a text that is older than an edition cannot mean it, and may mean one that the catalogue lacks.
 */
export function resolveNamedInstrument(
  directory: DirectoryEntry[],
  printedName: string,
  citingDocument: Pick<LibraryDocument, 'type' | 'year'>,
): DirectoryEntry | null {
  const name = parseInstrumentName(printedName);
  const editions = matchWholeName(filterByCategory(directory, name), name);
  const selectOnly = (entries: DirectoryEntry[]) => (entries.length === 1 && entries[0]) || null;
  if (namesEdition(name)) return selectOnly(filterByEdition(editions, name));

  const current =
    selectOnly(editions) ?? selectOnly(editions.filter((entry) => !isRepealed(entry)));
  if (current === null) return null;
  if (citingDocument.type === 'note' || citingDocument.type === 'term') return current;
  // An appeal often turns on the edition that applied at the trial.
  const hasEarlierEdition = editions.length > 1 || current.kind === 'constitution';
  if (citingDocument.type === 'case' && hasEarlierEdition) return null;
  const yearDifference = (citingDocument.year ?? 0) - (current.document.year ?? 0);
  return yearDifference > 0 || (yearDifference === 0 && !hasEarlierEdition) ? current : null;
}

/** The nouns by which `instrument` calls its numbered provisions: "this Act", "this Code". */
function listSelfNouns(instrument: DirectoryEntry): string[] {
  if (isRules(instrument)) return ['rules', 'order'];
  if (instrument.kind === 'constitution') return ['constitution'];
  // A Code is scheduled to a short Act, which has sections of its own.
  if (/\bCode Act\b/.test(instrument.document.title)) return ['code'];
  return ['act', 'decree', 'law', 'bill'];
}

function refersToOwnInstrument({ scope, unit, order }: TextReference, context: CitingContext) {
  const { instrument, section } = context;
  if (!instrument || unit !== (isRules(instrument) ? 'rule' : 'section')) return false;
  // Words that an amendment inserts speak from within the principal Act.
  if (instrument.isAmending || AMENDING_WORDS_PATTERN.test(section.body)) return false;
  if (scope.kind === 'this') {
    return section.kind !== 'subsidiary' && listSelfNouns(instrument).includes(scope.noun);
  }
  if (scope.kind !== 'implicit' || section.kind !== 'provision') return false;
  // A bare number is certain only where the section names nothing else that it could belong to.
  const namesOtherOrder = unit === 'rule' && NUMBERED_ORDER_PATTERN.test(section.body);
  return order !== null || !(namesOtherOrder || OTHER_INSTRUMENT_PATTERN.test(section.body));
}

function findTargetDocumentId(reference: TextReference, context: CitingContext): string | null {
  const { scope } = reference;
  if (scope.kind === 'named') {
    const target = resolveNamedInstrument(context.directory, scope.name, context.document);
    const isSameUnit = target !== null && reference.unit === (isRules(target) ? 'rule' : 'section');
    return isSameUnit ? target.document.id : null;
  }
  if (scope.kind === 'principal') {
    const [amendedId = null, ...otherIds] = context.amendedDocumentIds;
    return otherIds.length === 0 && reference.unit === 'section' ? amendedId : null;
  }
  return refersToOwnInstrument(reference, context) ? context.document.id : null;
}

/** Within an Order, a rule that names no Order belongs to the same one. */
function addEnclosingOrder(reference: TextReference, section: Section): Provision {
  const { scope, order } = reference;
  const isLocal = scope.kind === 'implicit' || (scope.kind === 'this' && scope.noun === 'order');
  if (order !== null || !isLocal) return reference;
  const [list] = findProvisionLists(cleanReferenceText(section.number ?? ''));
  return { ...reference, order: list?.mentions[0]?.order ?? null };
}

async function resolveReference(
  library: SqlDatabase,
  reference: TextReference,
  context: CitingContext,
): Promise<CrossReference[]> {
  const documentId = findTargetDocumentId(reference, context);
  if (documentId === null) return [];
  const provision = addEnclosingOrder(reference, context.section);
  const [target, ...duplicates] = await findProvisionSections(library, [documentId], provision);
  if (!target || duplicates.length > 0) return [];
  const pinpoint = locatePinpoint(target.body, reference.pinpoint);
  if (pinpoint === null || (pinpoint === '' && target.id === context.section.id)) return [];
  const location = { documentId, sectionId: target.id, pinpoint: pinpoint || null };
  return [{ start: reference.start, end: reference.end, location }];
}

/**
 * Returns the links in each of `texts`, which are passages of the section `sectionId`. A reference
 * is linked only when its target is certain and exists.
 */
export async function findCrossReferences(
  library: SqlDatabase,
  { documentId, sectionId, texts }: { documentId: string; sectionId: string; texts: string[] },
): Promise<CrossReference[][]> {
  const referencesByText = texts.map(findReferences);
  const noLinks = texts.map(() => []);
  if (referencesByText.every((references) => references.length === 0)) return noLinks;

  const namesInstrument = referencesByText.flat().some(({ scope }) => scope.kind === 'named');
  const [directory, instrument, document, section, details] = await Promise.all([
    namesInstrument ? getInstrumentDirectory(library) : [],
    getDirectoryEntry(library, documentId),
    getDocument(library, documentId),
    getSection(library, sectionId),
    getInstrument(library, documentId),
  ]);
  if (document === null || section === null) return noLinks;
  const context: CitingContext = {
    directory,
    document,
    section,
    instrument,
    amendedDocumentIds: details?.amends.map((amended) => amended.documentId) ?? [],
  };

  return Promise.all(
    referencesByText.map(async (references) => {
      const links = references.map((reference) => resolveReference(library, reference, context));
      return (await Promise.all(links)).flat();
    }),
  );
}
