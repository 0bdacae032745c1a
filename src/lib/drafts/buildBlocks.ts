import type { Block, BlockStyleName, Run } from './documentModel';
import type { Segment } from './evaluateBody';
import { removeRepeatedWords } from './removeRepeatedWords';

const STYLES_BY_MARKER: Record<string, BlockStyleName> = {
  '#': 'title',
  '##': 'heading',
  '^^': 'banner',
  '^': 'centered',
  '=': 'party',
  '>': 'right',
  '|': 'lines',
  '>>': 'signature',
  '||': 'execution',
  '1.': 'numbered',
  'a.': 'numbered',
};
const MARKER_PATTERN = /^(?:(##?|\^\^?|=|>>?|\|\|?|1\.|a\.|\+|@) |(---|%|\+)$)/;
const LEADER_MARKER = ' :: ';
const LINE_BREAK: Run = { text: '\n', isBold: false, isMissing: false };

/** Splits at the line ends of the markup, and joins adjacent markup. */
function splitLines(segments: Segment[]): Segment[][] {
  let line: Segment[] = [];
  const lines = [line];
  for (const { kind, text } of segments) {
    for (const [index, piece] of (kind === 'markup' ? text.split('\n') : [text]).entries()) {
      if (index > 0) lines.push((line = []));
      const previousSegment = line.at(-1);
      if (kind === 'markup' && previousSegment?.kind === 'markup') previousSegment.text += piece;
      else if (piece !== '') line.push({ kind, text: piece });
    }
  }
  return lines.filter((segmentsOfLine) => segmentsOfLine.length > 0);
}

function buildRuns(line: Segment[]): Pick<Block, 'runs' | 'trailingRuns'> {
  const columns: [Run[], ...Run[][]] = [[]];
  let isBold = false;
  for (const { kind, text } of removeRepeatedWords(line)) {
    for (const piece of kind === 'markup' ? text.split(/(\*\*| :: )/) : [text]) {
      const runs = columns.at(-1) ?? [];
      if (kind === 'markup' && piece === '**') isBold = !isBold;
      else if (kind === 'markup' && piece === LEADER_MARKER) columns.push([]);
      else {
        // A value such as "Bello Ltd." already ends the sentence.
        const isFullStopTyped = kind === 'markup' && runs.at(-1)?.text.endsWith('.');
        const runText = isFullStopTyped ? piece.replace(/^\./, '') : piece;
        if (runText !== '') runs.push({ text: runText, isBold, isMissing: kind === 'missing' });
      }
    }
  }
  return { runs: columns[0], trailingRuns: columns[1] };
}

/** Returns Word's `lowerLetter` numbering: a, b, … z, aa, bb. */
function formatLetter(count: number): string {
  return String.fromCharCode(97 + ((count - 1) % 26)).repeat(Math.ceil(count / 26));
}

function createNumbering() {
  let listIndex = 0;
  let paragraphCount = 0;
  let subparagraphCount = 0;
  return {
    restartList() {
      if (paragraphCount + subparagraphCount > 0) listIndex += 1;
      paragraphCount = 0;
      subparagraphCount = 0;
    },
    createNextNumber(level: number): Block['numbering'] {
      if (level === 0) paragraphCount += 1;
      subparagraphCount = level === 0 ? 0 : subparagraphCount + 1;
      const label = level === 0 ? `${paragraphCount}.` : `(${formatLetter(subparagraphCount)})`;
      return { listIndex, level, label };
    },
  };
}

/** True for a heading, and for the block before a signature, so that neither is alone on a page. */
function shouldKeepWithNext(block: Block, nextBlock: Block | undefined): boolean {
  if (nextBlock === undefined || nextBlock.startsPage) return false;
  if (['title', 'heading', 'banner'].includes(block.style)) return true;
  return ['signature', 'execution'].includes(nextBlock.style) && block.style !== nextBlock.style;
}

export function buildBlocks(segments: Segment[]): Block[] {
  const blocks: Block[] = [];
  const { restartList, createNextNumber } = createNumbering();
  let pendingProperties: Pick<Block, 'partName' | 'startsPage'> = {};

  for (const line of splitLines(segments)) {
    const [firstSegment] = line as [Segment];
    const match = firstSegment.kind === 'markup' ? MARKER_PATTERN.exec(firstSegment.text) : null;
    const marker = match?.[1] ?? match?.[2] ?? '';
    firstSegment.text = firstSegment.text.slice(match?.[0].length);

    if (marker === '%' || marker === '#') restartList();
    if (marker === '@') pendingProperties.partName = firstSegment.text;
    else if (marker === '---') pendingProperties.startsPage = true;
    else if (marker === '+') blocks.at(-1)?.runs.push(LINE_BREAK, ...buildRuns(line).runs);
    else if (marker !== '%') {
      const style = STYLES_BY_MARKER[marker] ?? 'paragraph';
      const numbering =
        style === 'numbered' ? createNextNumber(marker === '1.' ? 0 : 1) : undefined;
      blocks.push({ style, numbering, ...buildRuns(line), ...pendingProperties });
      pendingProperties = {};
    }
  }
  return blocks.map((block, index) => ({
    ...block,
    keepsWithNext: shouldKeepWithNext(block, blocks[index + 1]),
  }));
}
