import { z } from 'zod';

import type { Jurisdiction } from './jurisdictions';

/** Stored as `PRAGMA user_version` of library.db. The app opens no other schema version. */
export const LIBRARY_SCHEMA_VERSION = 2;

export type DocumentType = 'act' | 'rule' | 'case' | 'note' | 'term';

/** There is no "in force" value, because no text has been compared with the Gazette. */
export type LegalStatus = 'amended' | 'repealed' | 'unverified';

export type InstrumentKind = 'constitution' | 'act' | 'decree' | 'state_law' | 'rules' | 'forms';

/**
 * `provision` is a numbered section or rule of the instrument itself. `subsidiary` is legislation
 * printed after an Act. `text` is an unnumbered passage of an instrument, case, note or term.
 */
export type SectionKind =
  'preamble' | 'provision' | 'schedule' | 'subsidiary' | 'text' | 'principle';

/** A row of `documents`: anything that the Reader opens. */
export type LibraryDocument = {
  id: string;
  type: DocumentType;
  title: string;
  /** For headers and results: "Constitution 1999", "CAMA 2020". */
  shortTitle: string;
  /** One line of metadata for lists: "CAMA · 1990 · Cap. C20". */
  subtitle: string;
  year: number | null;
  jurisdiction: Jurisdiction | null;
  status: LegalStatus | null;
  /** 0 when the library holds no text for the document. */
  sectionCount: number;
};

/** A row of `sections`. */
export type Section = {
  /** `<documentId>/<slug>`, derived from the printed number: `cama-2020/s-18`. */
  id: string;
  documentId: string;
  /** Zero-based reading order within the document. */
  position: number;
  kind: SectionKind;
  /** "36", "254C" or "Order 5 Rule 2". Null unless `kind` is `provision`. */
  number: string | null;
  /** "Section 36", "Order 5 Rule 2", "First Schedule", "Facts". */
  label: string;
  /** Empty when the source prints none. */
  heading: string;
  /** The enclosing divisions, outermost first, one a line: "Chapter IV · Fundamental Rights". */
  division: string;
  /** In the format that `parseSectionBody` reads. */
  body: string;
};

/** An instrument named by another one. `documentId` is null when it is not in the catalogue. */
export type RelatedInstrument = { documentId: string | null; title: string };

/** The JSON in `instruments.details`. */
export type InstrumentDetails = {
  officialSource: { name: string; url: string };
  /** As in the catalogue. */
  hasRomanOrders?: true;
  /** Why the instrument has its status, in the user's words. */
  statusNote: string;
  /** The held provision that repeals the instrument. */
  repealingSectionId: string | null;
  replacedBy: RelatedInstrument[];
  replaces: RelatedInstrument[];
  amendedBy: RelatedInstrument[];
  amends: RelatedInstrument[];
  /** Describes the copy whose text the library holds. Null when it holds none. */
  copy: {
    /** "31 December 2002", "2023". Null when the source gives no date. */
    textAsAt: string | null;
    sourceName: string;
    licence: string | null;
    isBill: boolean;
    isNoisy: boolean;
    isIncomplete: boolean;
    warnings: string[];
  } | null;
};

/** library.json, written beside library.db and its archive. */
export const libraryManifestSchema = z.object({
  version: z.int().positive(),
  schemaVersion: z.int().positive(),
  builtAt: z.iso.datetime(),
  databaseBytes: z.int().positive(),
  databaseMd5: z.string().length(32),
  archiveBytes: z.int().positive(),
});
export type LibraryManifest = z.infer<typeof libraryManifestSchema>;

/** The two files of a published edition. */
export const MANIFEST_FILE_NAME = 'library.json';
export const ARCHIVE_FILE_NAME = 'library.db.gz';
