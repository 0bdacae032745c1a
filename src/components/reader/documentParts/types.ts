import type { ComponentType } from 'react';

import type { LibraryDocument, Section } from '@contracts/library';

import type { CitationBuilder } from '@/lib/reader/citation';

export type DocumentPartProps = { document: LibraryDocument };
export type SectionPartProps = DocumentPartProps & { section: Section };

/** The parts of the Reader that differ by document type. Each may run its own queries. */
export type DocumentParts = {
  /** Precedes the first section. */
  TitleBlock: ComponentType<DocumentPartProps>;
  /** Stays fixed below the header, so it is visible at every scroll position. */
  DocumentNotice: ComponentType<DocumentPartProps>;
  /** Sits between a section's heading and its text. */
  SectionIntro?: ComponentType<SectionPartProps>;
  /** Follows a section's text. */
  SectionFooter?: ComponentType<SectionPartProps>;
  /** Follows the last section. */
  DocumentEnd: ComponentType<DocumentPartProps>;
  buildCitation: CitationBuilder;
};
