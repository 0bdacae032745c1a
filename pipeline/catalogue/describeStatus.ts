import type { CatalogueEntry, Evidence } from '@contracts/catalogue';
import type { InstrumentDetails, RelatedInstrument } from '@contracts/library';

import { parseContentLink } from '@/lib/library/readerLocation';

import { formatTitleWithYear } from './describeInstrument';

type StatusDetails = Omit<InstrumentDetails, 'officialSource' | 'copy'>;

/** Returns "Section 869", or undefined when the library does not hold the section. */
type SectionLabelGetter = (sectionId: string) => string | undefined;

const titleListFormat = new Intl.ListFormat('en-GB');
const MAXIMUM_NAMED_AMENDMENTS = 3;

function selectRelated(entries: CatalogueEntry[], isRelated: (other: CatalogueEntry) => boolean) {
  return entries
    .filter(isRelated)
    .sort(
      (first, second) =>
        (first.year ?? 0) - (second.year ?? 0) ||
        first.title.localeCompare(second.title, 'en', { numeric: true }),
    )
    .map((other) => ({ documentId: other.id, title: formatTitleWithYear(other) }));
}

function formatTitles(instruments: RelatedInstrument[]): string {
  return titleListFormat.format(instruments.map(({ title }) => `the ${title}`));
}

function formatSecondarySource(subject: string, evidence: Evidence): string[] {
  if ('link' in evidence) return [];
  const { hostname } = new URL(evidence.url);
  return [`${subject} rests on a secondary source, ${evidence.secondarySource} (${hostname}).`];
}

function explainAmendments(entry: CatalogueEntry, amendedBy: RelatedInstrument[]): string[] {
  if (amendedBy.length === 0) {
    return [
      'This library confirms no repeal or amendment. That does not show that it is in force.',
    ];
  }
  const amendingTitles =
    amendedBy.length > MAXIMUM_NAMED_AMENDMENTS
      ? `${amendedBy.length} Acts known to this library`
      : formatTitles(amendedBy);
  return [
    `Amended by ${amendingTitles}.`,
    ...entry.amendments.flatMap(({ amendedBy: amendingId, evidence }) => {
      const title = formatTitles(amendedBy.filter(({ documentId }) => documentId === amendingId));
      return formatSecondarySource(`The amendment by ${title}`, evidence);
    }),
    'There may be other amendments, and the text may not include them all.',
  ];
}

function explainRepeal(
  { replacedBy, evidence }: NonNullable<CatalogueEntry['repeal']>,
  entries: CatalogueEntry[],
  getSectionLabel: SectionLabelGetter,
): { sentences: string[]; repealingSectionId: string | null } {
  if (!('link' in evidence)) {
    const titles = formatTitles(selectRelated(entries, ({ id }) => replacedBy.includes(id)));
    return {
      sentences: [`Reported as replaced by ${titles}.`, ...formatSecondarySource('This', evidence)],
      repealingSectionId: null,
    };
  }
  const { documentId, sectionId } = parseContentLink(evidence.link);
  const title = formatTitles(selectRelated(entries, ({ id }) => id === documentId));
  const label = sectionId && getSectionLabel(sectionId);
  return label
    ? { sentences: [`Repealed by ${title} (${label}).`], repealingSectionId: sectionId }
    : { sentences: [`Repealed by ${title}.`], repealingSectionId: null };
}

/** Explains an entry's status, and derives both directions of each repeal and amendment. */
export function describeStatus(
  entry: CatalogueEntry,
  entries: CatalogueEntry[],
  getSectionLabel: SectionLabelGetter,
): StatusDetails {
  const isAmendedBy = (principal: CatalogueEntry, amending: CatalogueEntry) =>
    principal.amendments.some(({ amendedBy }) => amendedBy === amending.id);
  const isReplacedBy = (repealed: CatalogueEntry, replacement: CatalogueEntry) =>
    repealed.repeal?.replacedBy.includes(replacement.id) ?? false;

  const amendedBy = selectRelated(entries, (other) => isAmendedBy(entry, other));
  const { sentences, repealingSectionId } = entry.repeal
    ? explainRepeal(entry.repeal, entries, getSectionLabel)
    : { sentences: explainAmendments(entry, amendedBy), repealingSectionId: null };
  return {
    statusNote: [...sentences, ...(entry.statusNote ? [entry.statusNote] : [])].join(' '),
    repealingSectionId,
    replacedBy: selectRelated(entries, (other) => isReplacedBy(entry, other)),
    replaces: selectRelated(entries, (other) => isReplacedBy(other, entry)),
    amendedBy,
    amends: selectRelated(entries, (other) => isAmendedBy(other, entry)),
  };
}
