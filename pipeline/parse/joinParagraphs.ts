import { getNextLetter } from './correctMarker';
import { readDivisionHeading } from './structuralLines';
import { isUppercase } from './text';
import type { SourceLine } from './types';

const MARKER_PATTERN =
  /^(?:\( ?(\d{1,3}[A-Za-z]?|[a-z]{1,2}|[ivxl]{1,7}|[A-Z/]|[IVX]{1,5}) ?\)|(\d{1,3}[A-Z]?\.(?!\d|\.)|[a-z]\)|(?:[a-z]|[ivx]{2,4})\.(?= )|•))[ —–]*(.*)$/;
const REFERENCE_END_PATTERN =
  /\b(?:(?:sub-? ?)?(?:sections?|paragraphs?|rules?|regulations?|articles?|clauses?)(?: \d+[A-Z]?)?(?: ?\(\w{1,4}\),?)*(?:(?<=[\d),]) (?:and|or|to))?)$/i;
const REFERENCE_TAIL_PATTERN =
  /^(?:[,.;)]|of (?:this|that|the said) (?:sub-?)?(?:section|rule|paragraph|Act)\b|(?:above|hereof)\b|(?:and|or|to) \(\w{1,4}\))/;
/** Spaces before a paragraph, subsection, definition or proviso that shares a line. */
const INLINE_ITEM_PATTERN = new RegExp(
  [
    / (?=\((?:[a-zI/]|[ivx]{1,4})\) ?[a-z"“])(?<=(?:[;:—–]|[a-z] ?-|; (?:and|or)) )/,
    / (?=\(\d{1,2}\) [A-Z])(?<=(?:[a-z]{2}\.|\.\]) )/,
    /(?=\(\d{1,2}\) [A-Z][a-z])(?<=[a-z]{4}\.)/,
    / (?=["“][^"”]{2,50}["”],? (?:means|includes|has the|in relation)\b)(?<=[.;:—–\]-] )/,
    / (?=["“][^"”]{2,50}["”], for the purposes? of this \w+, means\b)(?<=[.;] )/,
    /(?="[a-z][^"]{2,50}" means\b)(?<=[a-z]-|;|;and)/,
    /(?=\((?:[b-z]|[ivx]{2,4})\) [a-z])(?<=[a-z]{2}[,;](?: and| or)?)/,
    / (?=\([a-z]\) ?[A-Z])(?<=(?:;|Illustrations\.) )/,
    / (?=Provided (?:that|further|always))(?<=[:;\]] )/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
);
const OPEN_LINE_PATTERN = / (?:the|of|to|an?|and|or|in|by|for|this|with|under|outside|within)$/;
const BROKEN_WORD_PATTERN = /[a-z]-$/;
const CLOSED_LINE_PATTERN = /(?:[.;:—–\]?-]["”’]?|[;,] ?(?:and|or|but))$/;

export const DEFINITION_PATTERN =
  /^["“‘'][^"”]{1,80}["”’'].{0,100}?\b(?:means?|includes?|ha(?:s|ve) the|shall (?:be|have)|refers?|in relation)\b/;

export type Paragraph = {
  type: 'text' | 'subheading' | 'tableRow';
  /** "(a)", "3." or null. */
  marker: string | null;
  text: string;
};

function splitMarker(text: string): { marker: string | null; text: string } {
  const [, bracketedLabel, bareMarker, remainder = ''] = MARKER_PATTERN.exec(text) ?? [];
  if (bracketedLabel !== undefined) return { marker: `(${bracketedLabel})`, text: remainder };
  return bareMarker === undefined
    ? { marker: null, text }
    : { marker: bareMarker, text: remainder };
}

/** True when `text` is the rest of `previous`, which the source wrapped. */
function isContinuation(previous: Paragraph, text: string, isHardWrapped: boolean): boolean {
  if (previous.type !== 'text') return false;
  const { marker, text: remainder } = splitMarker(text);
  const ending = previous.text.slice(-80);
  if (marker !== null) {
    if (previous.text === '') return false;
    const isOpen = !/[.;:—–-]$/.test(ending);
    return (
      REFERENCE_END_PATTERN.test(ending) ||
      (isOpen && REFERENCE_TAIL_PATTERN.test(remainder)) ||
      (/\d$/.test(ending) && remainder.startsWith('of the Act'))
    );
  }
  if (previous.text === '' || /^(?:and|or)$/.test(text)) return true;
  if (/^(?:\[|Provided\b)/i.test(text) || DEFINITION_PATTERN.test(text)) return false;
  if (/\b(?:No|Cap|etc)\.$/.test(ending) && /^[a-z\d)]/.test(text)) return true;
  if (REFERENCE_END_PATTERN.test(ending) && /^\d/.test(text)) return true;
  if (BROKEN_WORD_PATTERN.test(ending) && /^[a-z]/.test(text)) return true;
  // After a list item, the same ending can introduce closing words.
  const isListItem = /[a-z]/.test(previous.marker ?? '');
  if (!isListItem && /, (?:and|or)$/.test(ending) && /^[a-z]{2}/.test(text)) return true;
  if (CLOSED_LINE_PATTERN.test(ending)) return false;
  if (ending.endsWith(','))
    return isHardWrapped || previous.marker === null || /^[A-Z\d]/.test(text);
  if (/^[a-z]/.test(text) || OPEN_LINE_PATTERN.test(ending)) return true;
  return isHardWrapped && previous.text.length >= 55 && !isUppercase(text) && !isUppercase(ending);
}

function isSubheading(line: SourceLine): boolean {
  const isMarked = line.headingLevel > 0 && !MARKER_PATTERN.test(line.text);
  const isProminent = readDivisionHeading(line) !== null || /^FORM [\dA-Z]{1,4}\b/.test(line.text);
  return line.text.length <= 160 && (isMarked || isProminent);
}

function getNextMarker(marker: string): string {
  const label = marker.slice(1, -1);
  return `(${/^\d+$/.test(label) ? Number(label) + 1 : getNextLetter(label)})`;
}

/** Returns the marker that is absent between two paragraphs: "(b)" between "(a)" and "(c)". */
function findSkippedMarker(marker: string | null, nextMarker: string | null | undefined) {
  if (marker === null || !/^\((?:\d+|[a-z])\)$/.test(marker)) return null;
  if (/\d/.test(marker) && nextMarker === '(b)') return '(a)';
  const skippedMarker = getNextMarker(marker);
  return nextMarker === getNextMarker(skippedMarker) ? skippedMarker : null;
}

/** Matches a run-in `marker`, and after punctuation its misprints: "( c)", "c)" and "©". */
function createMarkerPattern(marker: string): RegExp {
  const label = marker.slice(1, -1);
  const misprints = [String.raw`(?:\( )?${label}\)`, ...(label === 'c' ? ['©'] : [])].join('|');
  return new RegExp(String.raw` \(${label}\)|(?<=[.;—-]|; (?:and|or)) (?:${misprints}) `);
}

/** Splits "(a) … (b) …" when the next paragraph is "(c)", which shows that "(b)" is no reference. */
function splitSkippedItem(paragraph: Paragraph, nextParagraph: Paragraph | undefined): Paragraph[] {
  const marker = findSkippedMarker(paragraph.marker, nextParagraph?.marker);
  if (marker === null) return [paragraph];
  const [before = '', after, ...others] = paragraph.text.split(createMarkerPattern(marker));
  if (after === undefined || others.length > 0) return [paragraph];
  const isReference =
    (REFERENCE_END_PATTERN.test(before.slice(-80)) && !/ this \w+$/.test(before)) ||
    (marker === '(a)' && /\d$/.test(before)) ||
    REFERENCE_TAIL_PATTERN.test(after.trim()) ||
    (/\d/.test(marker) && !/^ ?[A-Z]/.test(after));
  if (isReference) return [paragraph];
  return [
    { ...paragraph, text: before },
    { type: 'text', marker, text: after.trim() },
  ];
}

/** A copy is hard-wrapped when many lines of ordinary width stop in the middle of a sentence. */
export function detectHardWrapping(lines: SourceLine[]): boolean {
  const wrappedCount = lines.filter(
    ({ text }) => text.length >= 55 && text.length <= 120 && /[a-z]$/.test(text),
  ).length;
  const longCount = lines.filter(({ text }) => text.length > 140).length;
  return wrappedCount > 2 * longCount;
}

/** Rejoins wrapped lines, and gives each marker of "(1) (a)" a paragraph of its own. */
export function joinParagraphs(lines: SourceLine[], isHardWrapped: boolean): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const line of lines) {
    if (/^\|.*\|$/.test(line.text)) {
      paragraphs.push({ type: 'tableRow', marker: null, text: line.text });
      continue;
    }
    if (isSubheading(line) && !OPEN_LINE_PATTERN.test(paragraphs.at(-1)?.text.slice(-20) ?? '')) {
      paragraphs.push({ type: 'subheading', marker: null, text: line.text });
      continue;
    }
    for (const text of line.text.split(INLINE_ITEM_PATTERN)) {
      const previous = paragraphs.at(-1);
      if (previous && isContinuation(previous, text, isHardWrapped)) {
        const separator = BROKEN_WORD_PATTERN.test(previous.text.slice(-2)) ? '' : ' ';
        previous.text = `${previous.text}${separator}${text}`.trim();
        continue;
      }
      let split = splitMarker(text);
      while (split.marker !== null && /^\( ?(?:1|a|i) ?\)/.test(split.text)) {
        paragraphs.push({ type: 'text', marker: split.marker, text: '' });
        split = splitMarker(split.text);
      }
      paragraphs.push({ type: 'text', ...split });
    }
  }
  return paragraphs.flatMap((paragraph, index) =>
    splitSkippedItem(paragraph, paragraphs[index + 1]),
  );
}
