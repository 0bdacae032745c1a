import { correctMarker, getNextLetter } from './correctMarker';
import { DEFINITION_PATTERN, joinParagraphs, type Paragraph } from './joinParagraphs';
import { parseNumeral } from './numbering';
import type { SourceLine } from './types';

type ListStyle = 'dotted' | 'arabic' | 'letter' | 'roman' | 'capital' | 'definition';
type OpenList = { style: ListStyle; label: string; depth: number };

/** How many paragraphs `correctMarker` may inspect, enough to pass a nested list. */
const MARKER_LOOKAHEAD_COUNT = 12;

function getLabel(marker: string | null | undefined): string {
  return marker?.replace(/[().]/g, '') ?? '';
}

function isNextLetter(previousLabel: string | undefined, label: string): boolean {
  return previousLabel?.length === label.length && getNextLetter(previousLabel) === label[0];
}

function findOpenLabel(openLists: OpenList[], style: ListStyle): string | undefined {
  return openLists.findLast((list) => list.style === style)?.label;
}

/** Decides whether "(i)", "(v)", "(x)" and "(l)" are letters or numerals from their neighbors. */
function classifyMarker(marker: string, openLists: OpenList[], nextLabel: string): ListStyle {
  const label = getLabel(marker);
  if (/^\d/.test(label)) return marker.startsWith('(') ? 'arabic' : 'dotted';
  const followsLetter = isNextLetter(findOpenLabel(openLists, 'letter'), label);
  if (/^[A-Z•]/.test(label)) return 'capital';
  const value = /^[ivxl]+$/.test(label) ? parseNumeral(label) : null;
  if (value === null || label === 'l') return 'letter';
  if (label === 'i') return followsLetter && nextLabel !== 'ii' ? 'letter' : 'roman';
  const followsNumeral = parseNumeral(findOpenLabel(openLists, 'roman') ?? '') === value - 1;
  return followsLetter && !followsNumeral ? 'letter' : 'roman';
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
      // An item that has lost its marker shows that the sequence of letters is unreliable.
      const following = paragraphs[index + 1];
      const isListDisordered =
        text.endsWith(';') && following?.marker === null && /^[a-z]/.test(following.text);
      const correctedMarker = correctMarker(marker, {
        previousLetter: isListDisordered ? undefined : findOpenLabel(openLists, 'letter'),
        innermostLabel: openLists.at(-1)?.label,
        followingLabels: paragraphs
          .slice(index + 1, index + MARKER_LOOKAHEAD_COUNT)
          .flatMap((next) => (next.marker === null ? [] : getLabel(next.marker))),
      });
      const style = classifyMarker(correctedMarker, openLists, nextLabel);
      const depth = enterList(openLists, style, getLabel(correctedMarker), baseDepth);
      return `${'\t'.repeat(depth)}${correctedMarker}\t${text}`;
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
