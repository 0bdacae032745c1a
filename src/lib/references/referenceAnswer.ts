import type { Jurisdiction } from '@contracts/jurisdictions';
import type { LibraryDocument, Section } from '@contracts/library';

import type { DirectoryEntry } from './instrumentDirectory';

/** `section` is null when the reference names only an instrument. */
export type ReferenceTarget = {
  document: LibraryDocument;
  section: Section | null;
  pinpoint: string | null;
  /** The phrase at which the Reader opens, for a passage that has no pinpoint: "Article 7". */
  highlight?: string;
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

export const MAXIMUM_TARGET_COUNT = 20;
const MAXIMUM_LINKED_DOCUMENT_COUNT = 3;

export function buildGapAnswer(gap: ReferenceGap): ReferenceAnswer {
  return { targets: [], isAmbiguous: false, gaps: [gap] };
}

/** Returns the documents that a gap links to. */
export function listLinkedDocuments(entries: DirectoryEntry[]): LibraryDocument[] {
  return entries.slice(0, MAXIMUM_LINKED_DOCUMENT_COUNT).map((entry) => entry.document);
}
