import { cleanHeading } from './splitHeading';
import { type DivisionType, readDivisionHeading } from './structuralLines';
import { convertToTitleCase, isOperativeText, isUppercase } from './text';
import type { SourceLine } from './types';

const MAXIMUM_HEADING_LINE_COUNT = 7;
/** OCR reads "PART" in small capitals as "Penr" or "PnHr", and can space out its numeral. */
const MISREAD_PART_PATTERN = /^(?:(.*) )?P[aenrl][nHr]r ([IVXl][IVXl ]*)([-—].*)$/;

/** The enclosing divisions, outermost first. */
export type DivisionStack = { type: DivisionType | 'Crossheading'; text: string }[];

export function formatDivision(label: string, title: string): string {
  const cleanTitle = convertToTitleCase(cleanHeading(title));
  return [label, cleanTitle].filter(Boolean).join(' · ');
}

/** Gives a misread Part heading that starts or ends `line` its label and a line of its own. */
export function restorePartHeading(line: SourceLine): SourceLine[] {
  const [, precedingText, numeral, title] = MISREAD_PART_PATTERN.exec(line.text) ?? [];
  if (numeral === undefined) return [line];
  const heading = { ...line, text: `PART ${numeral.replaceAll(' ', '')}${title}` };
  return precedingText === undefined ? [heading] : [{ ...line, text: precedingText }, heading];
}

function isTitleLine({ text }: SourceLine): boolean {
  return text.length <= 200 && !/^[[(|"“]|[;:]$/.test(text) && !isOperativeText(text);
}

function isCrossheading(line: SourceLine, previousLine: SourceLine | undefined): boolean {
  if (!isTitleLine(line)) return false;
  if (line.headingLevel > 0) return !/^\d/.test(line.text);
  const isAfterSentence = !previousLine || /[.\]]["”’)]?$/.test(previousLine.text);
  const isPhrase = /^[A-Z][^\d:]{2,110}(?:[a-zA-Z)]|etc\.)$/.test(line.text);
  return isAfterSentence && isPhrase;
}

/** Returns the index at which the headings above the next provision begin. */
export function findTrailingHeadingsIndex(lines: SourceLine[]): number {
  let headingsIndex = lines.length;
  const firstIndex = Math.max(0, lines.length - MAXIMUM_HEADING_LINE_COUNT);
  for (let index = lines.length - 1; index >= firstIndex; index -= 1) {
    const line = lines[index] as SourceLine;
    if (readDivisionHeading(line)) headingsIndex = index;
    else if (/^\[.*\]$/.test(line.text) && headingsIndex === lines.length) continue;
    else if (!isTitleLine(line)) break;
    else if (index === headingsIndex - 1 && isCrossheading(line, lines[index - 1])) {
      headingsIndex = index;
    }
  }
  return headingsIndex;
}

/** Returns the stack after `headingLines`. A heading closes the open division of its type. */
export function updateDivisions(stack: DivisionStack, headingLines: SourceLine[]): DivisionStack {
  let divisions = stack;
  const openDivision = (type: DivisionStack[number]['type'], text: string) => {
    const outerDivisions = divisions.filter((division) => division.type !== 'Crossheading');
    const index = outerDivisions.findIndex((division) => division.type === type);
    divisions = [...outerDivisions.slice(0, index < 0 ? undefined : index), { type, text }];
  };

  const remainingLines = headingLines
    .filter(({ text }) => !text.startsWith('['))
    .flatMap((line) => line.text.split(/ (?=DIVISION \d)/).map((text) => ({ ...line, text })));
  for (let line = remainingLines.shift(); line; line = remainingLines.shift()) {
    const heading = readDivisionHeading(line);
    let title = heading?.title ?? line.text;
    for (
      let next = remainingLines[0];
      next && !readDivisionHeading(next);
      next = remainingLines[0]
    ) {
      const isWrapped =
        /^[a-z]/.test(next.text) ||
        /(?:,|\b(?:of|the|and|to|for))$/i.test(title) ||
        (line.headingLevel === 0 && isUppercase(title) && isUppercase(next.text));
      if (title !== '' && !isWrapped) break;
      title = `${title} ${next.text}`.trim();
      remainingLines.shift();
    }
    const label = heading ? `${heading.type} ${heading.numeral}` : '';
    openDivision(heading?.type ?? 'Crossheading', formatDivision(convertNumberWord(label), title));
  }
  return divisions;
}

function convertNumberWord(label: string): string {
  return label.replace(/(?<= )[A-Z]*[ENOT][A-Z]*$/, (word) =>
    /^[IVXL]*E$/.test(word) && word !== 'FIVE' ? word : convertToTitleCase(word),
  );
}
