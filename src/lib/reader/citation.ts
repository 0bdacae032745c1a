import type { LibraryDocument, Section } from '@contracts/library';

import { getInstrument } from '@/lib/library/documents';
import { formatJurisdiction } from '@/lib/library/labels';
import type { SqlDatabase } from '@/services/types';

import { formatExcerpt } from './excerpt';
import { summariseStatus } from './instrumentStatus';

/** `section` is null for a document without text. `pinpoint` is empty for a whole section. */
export type CitationTarget = {
  document: LibraryDocument;
  section: Section | null;
  pinpoint: string;
};

export type Citation = {
  /** The citation, with any status or caveat that must accompany it. */
  reference: string;
  /** The passage, in quotation marks only when it is the law's own words. Null without text. */
  passage: string | null;
};

export type CitationBuilder = (library: SqlDatabase, target: CitationTarget) => Promise<Citation>;

/** Only the 2004 edition of the Laws of the Federation numbers its chapters with a letter. */
const LFN_2004_CHAPTER_PATTERN = /^[A-Z]\d+$/;
const CONTINUATION_SUFFIX_PATTERN = / \(continued\)$/;

export function formatFullCitation({ passage, reference }: Citation): string {
  return passage === null ? reference : `${passage}\n\n${reference}`;
}

function formatInstrumentName(document: LibraryDocument, chapter: string | null): string {
  const { title, year, jurisdiction } = document;
  const isFederal = jurisdiction === 'Federal';
  const name = [
    title,
    year !== null && !title.endsWith(String(year)) && year,
    jurisdiction &&
      !isFederal &&
      !title.includes(jurisdiction === 'FCT' ? 'Federal Capital' : jurisdiction) &&
      `(${formatJurisdiction(jurisdiction)})`,
  ]
    .filter(Boolean)
    .join(' ');
  if (chapter === null) return name;
  const isLfn2004 = isFederal && LFN_2004_CHAPTER_PATTERN.test(chapter);
  return `${name}, Cap. ${chapter}${isLfn2004 ? ', Laws of the Federation of Nigeria 2004' : ''}`;
}

function formatProvisionReference({ section, pinpoint }: CitationTarget, name: string): string {
  const label = section?.label.replace(CONTINUATION_SUFFIX_PATTERN, '');
  switch (section?.kind) {
    case 'provision':
      return `${label}${pinpoint} of the ${name}`;
    case 'schedule':
      return `${label} to the ${name}`;
    case 'subsidiary':
      return `${section.heading || label} (subsidiary legislation printed with the ${name})`;
    case 'text':
      return `${name} (${label})`;
    default:
      return name;
  }
}

export const buildInstrumentCitation: CitationBuilder = async (library, target) => {
  const { document, section, pinpoint } = target;
  const instrument = await getInstrument(library, document.id);
  const name = formatInstrumentName(document, instrument?.chapter ?? null);
  const status = summariseStatus(document.status, instrument?.copy ?? null);
  return {
    reference: `${formatProvisionReference(target, name)} [${status}]`,
    passage: section?.body ? `“${formatExcerpt(section.body, pinpoint)}”` : null,
  };
};

/** Cites text written for Coram. It is prefixed with `passageLabel` and never put in quotation marks. */
export function buildEditorialCitation(
  { section }: CitationTarget,
  { reference, passageLabel }: { reference: string; passageLabel: string },
): Citation {
  return {
    reference,
    passage: section && `${passageLabel}\n${formatExcerpt(section.body, '')}`,
  };
}
