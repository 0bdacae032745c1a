import { readLeadingNumber } from './numbering';
import type { SourceLine } from './types';

const MINIMUM_TABLE_ROW_COUNT = 4;
/** The remainder of a wrapped cell: a line that starts in lower case or holds only a number. */
const CELL_CONTINUATION_PATTERN = /^(?:[a-z]|\d+$)/;
const TITLE_CASE_SENTENCE_PATTERN = /^[A-Z][a-z]+(?: (?:[A-Z][a-z]+|and|of|to|the)){1,6}\.$/;

/** Returns the cell count of "Abia | Umuahia", or 0 when `line` is not such a row. */
function countCells({ text, headingLevel }: SourceLine): number {
  const isRow = headingLevel === 0 && text.includes(' | ') && !/^[|(]/.test(text);
  return isRow ? text.split(' | ').length : 0;
}

/**
 * Adds the outer pipes to each run of rows that have the same cell count. A run followed by the
 * remainder of a cell consists of wrapped lines, not rows, and is returned unchanged.
 */
export function markTableRows(lines: SourceLine[]): SourceLine[] {
  const runs: { cellCount: number; lines: SourceLine[] }[] = [];
  for (const line of lines) {
    const cellCount = countCells(line);
    const run = runs.at(-1);
    if (run?.cellCount === cellCount) run.lines.push(line);
    else runs.push({ cellCount, lines: [line] });
  }
  return runs.flatMap((run, index) => {
    const isTable =
      run.cellCount > 0 &&
      run.lines.length >= MINIMUM_TABLE_ROW_COUNT &&
      !CELL_CONTINUATION_PATTERN.test(runs[index + 1]?.lines[0]?.text ?? '');
    return isTable ? run.lines.map((line) => ({ ...line, text: `| ${line.text} |` })) : run.lines;
  });
}

/** Marks "Robbery and Brigandage." between a sentence and a provision's heading as a heading. */
export function markCrossheadings(lines: SourceLine[]): SourceLine[] {
  return lines.map((line, index) => {
    const nextLine = lines[index + 1];
    const isCrossheading =
      line.headingLevel === 0 &&
      TITLE_CASE_SENTENCE_PATTERN.test(line.text) &&
      /[a-z]{3}\.$/.test(lines[index - 1]?.text ?? '') &&
      nextLine !== undefined &&
      nextLine.headingLevel > 0 &&
      readLeadingNumber(nextLine.text, true) !== null;
    return isCrossheading ? { ...line, headingLevel: 2 } : line;
  });
}
