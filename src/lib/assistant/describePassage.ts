import type { LibraryDocument } from '@contracts/library';

import { formatJurisdiction } from '@/lib/library/labels';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { formatSectionTitle } from '@/lib/search/describeResult';

import type { Passage } from './answerQuestion';
import { type Extract, listShownRuns } from './selectExtract';
import { getBlockText } from './splitClauses';

export function formatExtract(extract: Extract): string {
  return listShownRuns(extract)
    .map((blocks) =>
      blocks
        .map((block) =>
          block.type === 'paragraph' && block.marker
            ? `${block.marker} ${block.text}`
            : getBlockText(block),
        )
        .join('\n'),
    )
    .join('\n…\n');
}

/** Returns the State whose law `document` is, or null for federal law and for cases. */
export function getStateLabel({ type, jurisdiction }: LibraryDocument): string | null {
  if (type === 'case' || jurisdiction === null || jurisdiction === 'Federal') return null;
  return formatJurisdiction(jurisdiction);
}

export function describePassage({ document, section, extract }: Passage) {
  if (document.type === 'case') {
    const label = `${document.title} (${document.year})`;
    return { label, title: `${document.title} · ${section.label}`, source: document.subtitle };
  }
  const pinpoint = extract.quotedPinpoints.join(', ');
  return {
    label: `${section.label}${pinpoint}, ${document.shortTitle}`,
    title: formatSectionTitle(section, pinpoint),
    source: [document.title, document.year].filter(Boolean).join(' '),
  };
}

export function getPassageLocation({ document, section, extract }: Passage): ReaderLocation {
  return { documentId: document.id, sectionId: section.id, pinpoint: extract.pinpoint };
}
