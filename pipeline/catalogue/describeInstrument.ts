import type { CatalogueEntry, Copy } from '@contracts/catalogue';
import type { InstrumentDetails, LegalStatus } from '@contracts/library';

import type { NewDocument } from '../build/buildContext';
import { formatNumberList } from '../fidelity/formatNumberList';
import type { ParsedInstrument } from '../parse/types';

const ABBREVIATION_PATTERN = /^[A-Z]{3,}$/;

export function formatTitleWithYear({ title, year }: CatalogueEntry): string {
  return year === null ? title : `${title} ${year}`;
}

function getStatus(entry: CatalogueEntry): LegalStatus {
  if (entry.repeal) return 'repealed';
  return entry.amendments.length > 0 ? 'amended' : 'unverified';
}

function formatSubtitle(entry: CatalogueEntry, isRule: boolean): string {
  const [usualAlias = ''] = entry.aliases;
  return [
    ABBREVIATION_PATTERN.test(usualAlias) && usualAlias,
    isRule && entry.jurisdiction,
    entry.kind === 'state_law' && `${entry.jurisdiction} State law`,
    entry.year,
    entry.chapter && `Cap. ${entry.chapter}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeDocument(entry: CatalogueEntry): NewDocument {
  const isRule = entry.kind === 'rules' || entry.kind === 'forms';
  return {
    id: entry.id,
    type: isRule ? 'rule' : 'act',
    title: entry.title,
    shortTitle: entry.shortTitle ?? formatTitleWithYear(entry),
    subtitle: formatSubtitle(entry, isRule),
    year: entry.year,
    jurisdiction: entry.jurisdiction,
    status: getStatus(entry),
  };
}

/** Adds what the parser found to the catalogue's own description of the copy. */
export function describeCopy(copy: Copy, parsed: ParsedInstrument): InstrumentDetails['copy'] {
  const { textAsAt, sourceName, licence, isBill, isNoisy } = copy;
  const hasMissingNumbers = parsed.missingNumbers.length > 0;
  return {
    textAsAt,
    sourceName,
    licence,
    isBill,
    isNoisy,
    isIncomplete: copy.isIncomplete || hasMissingNumbers,
    warnings: [
      ...copy.warnings,
      ...(hasMissingNumbers
        ? [
            `These provisions were not found in this copy: ${formatNumberList(parsed.missingNumbers)}.`,
          ]
        : []),
      ...(parsed.isSplit ? [] : ['This copy is not divided into numbered provisions.']),
    ],
  };
}
