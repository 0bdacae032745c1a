import { compactText } from './text';
import type { SourceLine } from './types';

const MINIMUM_HEADING_LENGTH = 5;

function consistsOfHeadings(text: string, compactHeadings: string[]): boolean {
  let remainder = compactText(text);
  if (remainder === '') return false;
  while (remainder !== '') {
    const heading = compactHeadings.find((candidate) => remainder.startsWith(candidate));
    if (heading === undefined) return false;
    remainder = remainder.slice(heading.length);
  }
  return true;
}

/**
 * Removes the Gazette's marginal notes, which PDF extraction leaves inside the text. Only exact
 * repetitions of `nearbyHeadings` are removed, as a whole line or after a line's last sentence.
 */
export function removeMarginalNotes(lines: SourceLine[], nearbyHeadings: string[]): SourceLine[] {
  const compactHeadings = ['Commencement', ...nearbyHeadings]
    .map(compactText)
    .filter((heading) => heading.length >= MINIMUM_HEADING_LENGTH)
    .sort((left, right) => right.length - left.length);

  return lines.flatMap((line) => {
    if (line.headingLevel > 0 || line.text.startsWith('|')) return [line];
    if (/^[A-Z]/.test(line.text) && consistsOfHeadings(line.text, compactHeadings)) return [];
    const offset = Math.max(0, line.text.length - 300);
    for (const { index } of line.text.slice(offset).matchAll(/(?<=[.;—]|; and|; or) (?=[A-Z])/g)) {
      if (consistsOfHeadings(line.text.slice(offset + index), compactHeadings)) {
        return [{ ...line, text: line.text.slice(0, offset + index) }];
      }
    }
    return [line];
  });
}

/** Removes, in place, a marginal note that repeats `heading` after the first sub-rule's number. */
export function removeRepeatedHeading(lines: SourceLine[], heading: string): void {
  const [, marker, text = ''] = /^(\(\d+\)) (.*)$/.exec(lines[0]?.text ?? '') ?? [];
  const remainder = text.slice(heading.length);
  if (heading !== '' && text.startsWith(heading) && /^\.? [A-Z]/.test(remainder)) {
    lines[0] = { text: marker + remainder.replace(/^\./, ''), headingLevel: 0 };
  }
}
