import { readLeadingNumber } from './numbering';
import { compactText } from './text';
import type { SourceLine } from './types';

const MINIMUM_HEADING_LENGTH = 5;
const MINIMUM_INTERRUPTION_LENGTH = 20;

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

/** Removes the headings that end a printed page. A removed running header leaves two spaces. */
function removeNotesBeforePageBreak(line: SourceLine, compactHeadings: string[]): SourceLine {
  const breakIndex = line.text.indexOf('  ');
  if (breakIndex < 0) return line;
  const pageText = line.text.slice(0, breakIndex);
  const noteStart = [...pageText.matchAll(/ (?=[A-Z])/g)].find(
    ({ index }) =>
      breakIndex - index >= MINIMUM_INTERRUPTION_LENGTH &&
      consistsOfHeadings(pageText.slice(index), compactHeadings),
  );
  const keptText = pageText.slice(0, noteStart?.index);
  // After "the", the first heading may be the sentence's own words, so nothing is removed.
  if (keptText.endsWith(' the')) return line;
  return { ...line, text: keptText + line.text.slice(breakIndex + 1) };
}

/**
 * Removes the Gazette's marginal notes, which PDF extraction leaves inside the text. Only exact
 * repetitions of `nearbyHeadings` are removed, as a whole line or at the end of a line or page.
 */
export function removeMarginalNotes(lines: SourceLine[], nearbyHeadings: string[]): SourceLine[] {
  const compactHeadings = ['Commencement', ...nearbyHeadings]
    .map(compactText)
    .filter((heading) => heading.length >= MINIMUM_HEADING_LENGTH)
    .sort((left, right) => right.length - left.length);

  const isNote = ({ text }: SourceLine) =>
    /^[A-Z]/.test(text) && consistsOfHeadings(text, compactHeadings);
  const keptLines = lines
    .filter((line) => line.headingLevel > 0 || !isNote(line))
    .map((line) => removeNotesBeforePageBreak(line, compactHeadings));

  return keptLines.map((line, lineIndex) => {
    const isSentenceContinued = /^(?!Provided)[A-Za-z]/.test(keptLines[lineIndex + 1]?.text ?? '');
    const offset = Math.max(0, line.text.length - 300);
    for (const { index } of line.text.slice(offset).matchAll(/ (?=[A-Z])/g)) {
      const text = line.text.slice(0, offset + index);
      const note = line.text.slice(offset + index);
      const isAfterSentence = /(?:[.;—]|; and|; or)$/.test(text.slice(-5));
      const isInterruption =
        isSentenceContinued &&
        note.length >= MINIMUM_INTERRUPTION_LENGTH &&
        note.endsWith('.') &&
        !text.endsWith(' the');
      if ((isAfterSentence || isInterruption) && consistsOfHeadings(note, compactHeadings)) {
        return { ...line, text };
      }
    }
    return line;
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

/** Removes, in place, the provision's `number` where its first line repeats it, alone or with `heading`. */
export function removeRepeatedNumber(lines: SourceLine[], number: string, heading: string): void {
  const numbered = readLeadingNumber(lines[0]?.text ?? '', false);
  if (numbered?.number !== number) return;
  if (numbered.text.startsWith('(1)')) lines[0] = { text: numbered.text, headingLevel: 0 };
  else if (compactText(numbered.text) === compactText(heading)) lines.shift();
}

/**
 * Removes a marginal note that repeats `heading`: at the end of a line, after a sentence or the
 * opening words of a list, or with its full stop in the middle of a sentence.
 */
export function removeInlineHeading(lines: SourceLine[], heading: string): SourceLine[] {
  if (heading.length < MINIMUM_HEADING_LENGTH) return lines;
  return lines.map((line) => {
    const text = line.text.replace(/\.$/, '');
    if (text.endsWith(`. ${heading}`) || line.text.endsWith(`- ${heading}.`)) {
      return { ...line, text: text.slice(0, -heading.length - 1) };
    }
    const [before = '', after = '', ...others] = line.text.split(` ${heading}. `);
    const isInterruption =
      others.length === 0 &&
      /^[a-z]/.test(after) &&
      /[a-z,]$/.test(before) &&
      !before.endsWith(' the');
    return isInterruption ? { ...line, text: `${before} ${after}` } : line;
  });
}
