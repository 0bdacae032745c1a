import type { Section } from '@contracts/library';

import { parseSectionBody } from '@/lib/reader/sectionBody';

import type { ResultType } from './indexLayout';
import type { SearchResult } from './types';

export const RESULT_TYPE_LABELS: Record<ResultType, string> = {
  act: 'Acts',
  rule: 'Court Rules',
  case: 'Cases',
  principle: 'Principles',
  note: 'Notes',
  term: 'Dictionary',
};

const joinParts = (...parts: (string | number | null | undefined)[]) =>
  [...new Set(parts)].filter(Boolean).join(' · ');

/** "Section 36(6)(c) · Right to fair hearing". */
export function formatSectionTitle(
  section: Pick<Section, 'label' | 'heading'>,
  pinpoint = '',
): string {
  return joinParts(section.label + pinpoint, section.heading);
}

/** Returns a result's title and the line that says where it is from. Either may be empty. */
export function describeResult({ type, document, section, snippet }: SearchResult): {
  title: string;
  source: string;
} {
  if (type === 'term') return { title: document.title, source: '' };
  if (type === 'case')
    return { title: document.title, source: joinParts('Summary', document.subtitle) };
  if (type === 'principle') {
    // The topic is shown only when nothing else explains the match.
    const title = snippet.ranges.length === 0 ? (section?.heading ?? '') : '';
    return { title, source: joinParts(document.title, document.year) };
  }
  if (section === null) return { title: document.title, source: document.subtitle };
  return { title: formatSectionTitle(section), source: document.shortTitle };
}

/** Returns the paragraph at `pinpoint` with its lead-in and sub-paragraphs, or all of `body` for null. */
export function extractPinpointText(body: string, pinpoint: string | null): string {
  const paragraphs = parseSectionBody(body).filter((block) => block.type === 'paragraph');
  const target = pinpoint ?? '';
  const targetIndex = paragraphs.findIndex((block) => block.pinpoint.startsWith(target));
  const parentPinpoint = target.slice(0, target.lastIndexOf('('));
  const leadIn = paragraphs
    .slice(0, targetIndex)
    .find((block) => block.pinpoint === parentPinpoint);
  return paragraphs
    .filter((block) => block === leadIn || block.pinpoint.startsWith(target))
    .map(({ marker, text }) => (marker === null ? text : `${marker} ${text}`))
    .join('\n');
}
