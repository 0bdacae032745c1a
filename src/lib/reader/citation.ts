import type { LibraryDocument, Section } from '@contracts/library';

import { getInstrument } from '@/lib/library/documents';
import { formatJurisdiction } from '@/lib/library/labels';
import type { SqlDatabase } from '@/services/types';

import { formatExcerpt } from './excerpt';
import { summarizeStatus } from './instrumentStatus';
import { listProvisionWarnings } from './provisionWarnings';
import { removeContinuationSuffix } from './sectionLabels';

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
const LFN_YEAR = 2004;
/** The label of an instrument's text that the build could not split into provisions. */
const UNDIVIDED_TEXT_LABEL = 'Text';

export function formatFullCitation({ passage, reference }: Citation): string {
  return passage === null ? reference : `${passage}\n\n${reference}`;
}

function formatTitle({ title, year, jurisdiction }: LibraryDocument): string {
  const datedTitle = year === null || title.endsWith(String(year)) ? title : `${title} ${year}`;
  if (jurisdiction === null || jurisdiction === 'Federal') return datedTitle;
  const namesJurisdiction = title.replace('Federal Capital', 'FCT').includes(jurisdiction);
  return namesJurisdiction ? datedTitle : `${datedTitle} (${formatJurisdiction(jurisdiction)})`;
}

function formatInstrumentName(document: LibraryDocument, chapter: string | null): string {
  const title = formatTitle(document);
  if (chapter === null) return title;
  if (document.jurisdiction !== 'Federal' || !LFN_2004_CHAPTER_PATTERN.test(chapter)) {
    return `${title}, Cap. ${chapter}`;
  }
  // A later Act took its chapter in a supplement, and is not in the 2004 edition.
  if ((document.year ?? LFN_YEAR) > LFN_YEAR) return title;
  return `${title}, Cap. ${chapter}, Laws of the Federation of Nigeria ${LFN_YEAR}`;
}

function formatProvisionReference({ section, pinpoint }: CitationTarget, name: string): string {
  const label = removeContinuationSuffix(section?.label ?? '');
  switch (section?.kind) {
    case 'provision':
      return `${label}${pinpoint} of the ${name}`;
    case 'schedule':
      return `${label} to the ${name}`;
    case 'subsidiary':
      return section.heading
        ? `${section.heading} (subsidiary legislation printed with the ${name})`
        : `Subsidiary legislation printed with the ${name}`;
    case 'text':
      return label === UNDIVIDED_TEXT_LABEL ? name : `${name} (${label})`;
    default:
      return name;
  }
}

export const buildInstrumentCitation: CitationBuilder = async (library, target) => {
  const { document, section, pinpoint } = target;
  const instrument = await getInstrument(library, document.id);
  const name = formatInstrumentName(document, instrument?.chapter ?? null);
  const status = summarizeStatus(document.status, instrument?.copy ?? null);
  const warnings = section ? listProvisionWarnings(instrument?.copy?.warnings ?? [], section) : [];
  const caveat = warnings.length > 0 ? ' Check this provision against the Gazette.' : '';
  return {
    reference: `${formatProvisionReference(target, name)} [${status}${caveat}]`,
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
