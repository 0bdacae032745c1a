import { DEFINITION_PATTERN, joinParagraphs, type Paragraph } from './joinParagraphs';
import { parseNumeral } from './numbering';
import type { SourceLine } from './types';

type ListStyle = 'dotted' | 'arabic' | 'letter' | 'roman' | 'capital' | 'definition';
type OpenList = { style: ListStyle; label: string; depth: number };

function getLabel(marker: string | null | undefined): string {
  return marker?.replace(/[().]/g, '') ?? '';
}

function isNextLetter(previousLabel: string | undefined, label: string): boolean {
  return (
    previousLabel?.length === label.length &&
    previousLabel.charCodeAt(0) + 1 === label.charCodeAt(0)
  );
}

/** Decides whether "(i)", "(v)", "(x)" and "(l)" are letters or numerals from their neighbours. */
function classifyMarker(marker: string, openLists: OpenList[], nextLabel: string): ListStyle {
  const label = getLabel(marker);
  // OCR prints the paragraph letter "l" as 1.
  const isAfterLetterK = openLists.some((list) => list.style === 'letter' && list.label === 'k');
  if (marker === '(1)' && isAfterLetterK) return 'letter';
  if (/^\d/.test(label)) return marker.startsWith('(') ? 'arabic' : 'dotted';
  const findLabel = (style: ListStyle) => openLists.findLast((list) => list.style === style)?.label;
  const followsLetter = isNextLetter(findLabel('letter'), label);
  // OCR prints the subsection number 1 as "l" or "I".
  if (/^[lI]$/.test(label) && !followsLetter && openLists.length === 0) return 'arabic';
  // OCR prints an italic "b" as "D".
  if (marker === '(D)' && openLists.at(-1)?.label === 'a') return 'letter';
  if (/^[A-Z•]/.test(label)) return 'capital';
  const value = /^[ivxl]+$/.test(label) ? parseNumeral(label) : null;
  if (value === null || label === 'l') return 'letter';
  if (label === 'i') return followsLetter && nextLabel !== 'ii' ? 'letter' : 'roman';
  const followsNumeral = parseNumeral(findLabel('roman') ?? '') === value - 1;
  return followsLetter && !followsNumeral ? 'letter' : 'roman';
}

function correctMarker(marker: string, style: ListStyle): string {
  if (style === 'arabic') return marker.replace(/^\([lI]\)$/, '(1)');
  return style === 'letter' ? marker.replace('(1)', '(l)').replace('(D)', '(b)') : marker;
}

/** Opens or continues the list of `style`, closes the lists inside it, and returns its depth. */
function enterList(openLists: OpenList[], style: ListStyle, label: string, baseDepth: number) {
  let index = openLists.findLastIndex((list) => list.style === style);
  if (index < 0 && style === 'dotted' && label !== '1') index = 0;
  if (index < 0 && style === 'arabic' && label !== '1' && openLists[0]?.style !== 'dotted')
    index = 0;
  if (index < 0 && style === 'letter' && label !== 'a' && openLists.at(-1)?.style === 'roman') {
    index = openLists.length - 1;
  }
  if (index >= 0) openLists.length = Math.min(index, openLists.length);
  const parent = openLists.at(-1);
  const outerDepth = style === 'arabic' || style === 'dotted' ? 0 : baseDepth;
  const depth = parent ? parent.depth + 1 : outerDepth;
  openLists.push({ style, label, depth });
  return depth;
}

/** Returns the depth of a proviso, closing words or another paragraph without a marker. */
function getUnmarkedDepth(openLists: OpenList[], text: string, nextLabel: string): number {
  const innermost = openLists.at(-1);
  if (!innermost) return 0;
  const isSubsection = ['arabic', 'dotted', 'definition'].includes(innermost.style);
  const isInsideList =
    isNextLetter(innermost.label, nextLabel) ||
    (innermost.style === 'roman' &&
      parseNumeral(nextLabel) === (parseNumeral(innermost.label) ?? 0) + 1);
  if (isSubsection || isInsideList || text.startsWith('[')) return innermost.depth;
  openLists.pop();
  const parent = openLists.at(-1);
  const isParentFinished = parent?.style === 'letter' && !isNextLetter(parent.label, nextLabel);
  if (isParentFinished) openLists.pop();
  return openLists.at(-1)?.depth ?? 0;
}

function formatParagraphs(paragraphs: Paragraph[]): string[] {
  const openLists: OpenList[] = [];
  let baseDepth = 0;
  return paragraphs.map(({ type, marker, text }, index) => {
    if (type === 'tableRow') return text;
    if (type === 'subheading') {
      openLists.length = 0;
      return `# ${text}`;
    }
    const nextParagraph = paragraphs
      .slice(index + 1, index + 4)
      .find((next) => next.marker !== null);
    const nextLabel = getLabel(nextParagraph?.marker);
    if (marker !== null) {
      const style = classifyMarker(marker, openLists, nextLabel);
      const printedMarker = correctMarker(marker, style);
      const depth = enterList(openLists, style, getLabel(printedMarker), baseDepth);
      return `${'\t'.repeat(depth)}${printedMarker}\t${text}`;
    }
    const depth = DEFINITION_PATTERN.test(text)
      ? enterList(openLists, 'definition', '', baseDepth)
      : getUnmarkedDepth(openLists, text, nextLabel);
    if (openLists.length === 0) baseDepth = 1;
    return '\t'.repeat(depth) + text.replace(/^#+ /, '');
  });
}

/** Formats source lines as a body that `parseSectionBody` reads. */
export function formatBody(lines: SourceLine[], isHardWrapped: boolean): string {
  return formatParagraphs(joinParagraphs(lines, isHardWrapped)).join('\n');
}
